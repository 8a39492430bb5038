export { AppearanceScreen as default } from '@/settings/screens/AppearanceScreen';
