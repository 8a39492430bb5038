export { TrialSearchScreen as default } from '@/trials/screens/TrialSearchScreen';
