import { useLocalSearchParams } from 'expo-router';

import { DoseHistoryScreen } from '@/medications/screens/DoseHistoryScreen';

export default function DoseHistoryRoute() {
  const { medicationId } = useLocalSearchParams<{ medicationId: string }>();
  return <DoseHistoryScreen medicationId={medicationId} />;
}
