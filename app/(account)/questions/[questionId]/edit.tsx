import { useLocalSearchParams } from 'expo-router';

import { QuestionEditorScreen } from '@/questions/screens/QuestionEditorScreen';

export default function EditQuestionRoute() {
  const { questionId, focus } = useLocalSearchParams<{ questionId: string; focus?: 'answer' }>();
  return <QuestionEditorScreen questionId={questionId} focusesAnswer={focus === 'answer'} />;
}
