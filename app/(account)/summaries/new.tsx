export { SummaryEditorScreen as default } from '@/sharing/screens/SummaryEditorScreen';
