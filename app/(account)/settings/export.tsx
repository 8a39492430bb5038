export { ExportScreen as default } from '@/settings/screens/ExportScreen';
