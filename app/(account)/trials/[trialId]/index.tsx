import { useLocalSearchParams } from 'expo-router';

import { TrialScreen } from '@/trials/screens/TrialScreen';

export default function TrialRoute() {
  const { trialId } = useLocalSearchParams<{ trialId: string }>();
  return <TrialScreen trialId={trialId} />;
}
