export { QuestionEditorScreen as default } from '@/questions/screens/QuestionEditorScreen';
