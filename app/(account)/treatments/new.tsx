export { TreatmentEditorScreen as default } from '@/treatments/screens/TreatmentEditorScreen';
