import { useLocalSearchParams } from 'expo-router';

import { QuestionScreen } from '@/questions/screens/QuestionScreen';

export default function QuestionRoute() {
  const { questionId } = useLocalSearchParams<{ questionId: string }>();
  return <QuestionScreen questionId={questionId} />;
}
