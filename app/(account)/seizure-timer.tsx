export { SeizureTimerScreen as default } from '@/trackers/screens/SeizureTimerScreen';
