import { useLocalSearchParams } from 'expo-router';

import { StarterQuestionsScreen } from '@/questions/screens/StarterQuestionsScreen';

export default function StarterQuestionsRoute() {
  const { appointmentId } = useLocalSearchParams<{ appointmentId?: string }>();
  return <StarterQuestionsScreen appointmentId={appointmentId ?? null} />;
}
