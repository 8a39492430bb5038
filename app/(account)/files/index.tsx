export { FilesScreen as default } from '@/attachments/screens/FilesScreen';
