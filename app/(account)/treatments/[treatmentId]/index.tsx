import { useLocalSearchParams } from 'expo-router';

import { TreatmentScreen } from '@/treatments/screens/TreatmentScreen';

export default function TreatmentRoute() {
  const { treatmentId } = useLocalSearchParams<{ treatmentId: string }>();
  return <TreatmentScreen treatmentId={treatmentId} />;
}
