export { SignOutScreen as default } from '@/settings/screens/SignOutScreen';
