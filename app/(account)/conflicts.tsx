export { ConflictsScreen as default } from '@/conflicts/ConflictsScreen';
