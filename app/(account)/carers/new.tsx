export { InvitationScreen as default } from '@/sharing/screens/InvitationScreen';
