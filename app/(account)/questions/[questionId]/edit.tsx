import { useLocalSearchParams } from 'expo-router';

import { QuestionEditorScreen } from '@/questions/screens/QuestionEditorScreen';

export default function EditQuestionRoute() {
  const { questionId } = useLocalSearchParams<{ questionId: string }>();
  return <QuestionEditorScreen questionId={questionId} />;
}
