export { FollowUpsScreen as default } from '@/benefits/screens/FollowUpsScreen';
