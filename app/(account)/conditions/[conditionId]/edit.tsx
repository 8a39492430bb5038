import { useLocalSearchParams } from 'expo-router';

import { ConditionEditorScreen } from '@/conditions/screens/ConditionEditorScreen';

export default function EditConditionRoute() {
  const { conditionId } = useLocalSearchParams<{ conditionId: string }>();
  return <ConditionEditorScreen conditionId={conditionId} />;
}
