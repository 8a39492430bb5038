export { TrackerEditorScreen as default } from '@/trackers/screens/TrackerEditorScreen';
