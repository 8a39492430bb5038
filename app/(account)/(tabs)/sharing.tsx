export { SharingScreen as default } from '@/sharing/screens/SharingScreen';
