export { MedicationEditorScreen as default } from '@/medications/screens/MedicationEditorScreen';
