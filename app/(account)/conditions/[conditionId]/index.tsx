import { useLocalSearchParams } from 'expo-router';

import { ConditionScreen } from '@/conditions/screens/ConditionScreen';

export default function ConditionRoute() {
  const { conditionId } = useLocalSearchParams<{ conditionId: string }>();
  return <ConditionScreen conditionId={conditionId} />;
}
