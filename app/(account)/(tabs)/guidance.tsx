export { GuidanceScreen as default } from '@/guidance/GuidanceScreen';
