export { LocationScreen as default } from '@/trials/screens/LocationScreen';
