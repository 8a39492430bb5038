import { useLocalSearchParams } from 'expo-router';

import { TreatmentEditorScreen } from '@/treatments/screens/TreatmentEditorScreen';

export default function EditTreatmentRoute() {
  const { treatmentId } = useLocalSearchParams<{ treatmentId: string }>();
  return <TreatmentEditorScreen treatmentId={treatmentId} />;
}
