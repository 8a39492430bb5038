export { ParticipantDetailsScreen as default } from '@/trials/screens/ParticipantDetailsScreen';
