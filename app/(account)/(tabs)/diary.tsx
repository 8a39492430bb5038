export { DiaryScreen as default } from '@/diary/screens/DiaryScreen';
