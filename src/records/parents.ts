import type { Href } from 'expo-router';

import type { ParentType } from '@/api/generated/types.gen';

const PARENT_ROUTES = {
  treatment: 'treatments',
  appointment: 'appointments',
  medication: 'medications',
  question: 'questions',
  entry: 'entries',
} as const;

/** The screen of the record that an attachment or a question belongs to. */
export function getParentHref(parentType: ParentType, parentId: string): Href {
  return `/${PARENT_ROUTES[parentType]}/${parentId}`;
}
