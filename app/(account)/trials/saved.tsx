export { SavedTrialsScreen as default } from '@/trials/screens/SavedTrialsScreen';
