import { router } from 'expo-router';

import type { ParentType } from '@/api/generated/types.gen';

export function openNewQuestion(parentType: ParentType, parentId: string): void {
  router.push(`/questions/new?parentType=${parentType}&parentId=${parentId}`);
}
