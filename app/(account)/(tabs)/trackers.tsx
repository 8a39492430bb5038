export { TrackersScreen as default } from '@/trackers/screens/TrackersScreen';
