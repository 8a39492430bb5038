export { DeleteAccountScreen as default } from '@/settings/screens/DeleteAccountScreen';
