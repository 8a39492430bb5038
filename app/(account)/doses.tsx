export { DosesScreen as default } from '@/medications/screens/DosesScreen';
