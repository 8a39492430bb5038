import type { Href } from 'expo-router';

import type { ParentType } from '@/api/generated/types.gen';
import { TABLE_BY_PARENT_TYPE } from '@/db/schema/attachments';

/** The screen of the record that an attachment or a question belongs to. */
export function getParentHref(parentType: ParentType, parentId: string): Href {
  return `/${TABLE_BY_PARENT_TYPE[parentType]}/${parentId}`;
}
