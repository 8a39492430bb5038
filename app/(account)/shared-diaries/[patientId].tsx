import { useLocalSearchParams } from 'expo-router';

import { SharedDiaryScreen } from '@/sharing/screens/SharedDiaryScreen';

export default function SharedDiaryRoute() {
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  return <SharedDiaryScreen patientId={patientId} />;
}
