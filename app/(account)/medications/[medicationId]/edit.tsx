import { useLocalSearchParams } from 'expo-router';

import { MedicationEditorScreen } from '@/medications/screens/MedicationEditorScreen';

export default function EditMedicationRoute() {
  const { medicationId } = useLocalSearchParams<{ medicationId: string }>();
  return <MedicationEditorScreen medicationId={medicationId} />;
}
