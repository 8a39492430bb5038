import { useLocalSearchParams } from 'expo-router';

import { CriteriaScreen } from '@/trials/screens/CriteriaScreen';

export default function CriteriaRoute() {
  const { trialId } = useLocalSearchParams<{ trialId: string }>();
  return <CriteriaScreen trialId={trialId} />;
}
