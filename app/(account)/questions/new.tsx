import { useLocalSearchParams } from 'expo-router';

import type { ParentType } from '@/api/generated/types.gen';
import { QuestionEditorScreen } from '@/questions/screens/QuestionEditorScreen';

export default function NewQuestionRoute() {
  const { parentType, parentId } = useLocalSearchParams<{
    parentType?: ParentType;
    parentId?: string;
  }>();
  return <QuestionEditorScreen parentType={parentType} parentId={parentId} />;
}
