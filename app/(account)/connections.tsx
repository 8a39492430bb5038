export { ConnectionsScreen as default } from '@/wearables/screens/ConnectionsScreen';
