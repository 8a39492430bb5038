import { useLocalSearchParams } from 'expo-router';

import { AnswerEditorScreen } from '@/benefits/screens/AnswerEditorScreen';

export default function EditBenefitAnswerRoute() {
  const { questionId } = useLocalSearchParams<{ questionId: string }>();
  return <AnswerEditorScreen questionId={questionId} />;
}
