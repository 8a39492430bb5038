import { useLocalSearchParams } from 'expo-router';

import { MedicationScreen } from '@/medications/screens/MedicationScreen';

export default function MedicationRoute() {
  const { medicationId } = useLocalSearchParams<{ medicationId: string }>();
  return <MedicationScreen medicationId={medicationId} />;
}
