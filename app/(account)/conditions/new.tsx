export { ConditionEditorScreen as default } from '@/conditions/screens/ConditionEditorScreen';
