import { deleteRecord } from '@/db/records';

import { type FileContext, getStore } from '../context';
import { type Attachment, countFreeSlots, type Parent } from '../repository';
import { addAttachment, readAttachment } from './localFiles';

/**
 * Replaces attachment with a copy under parent, because a row cannot change its sharing area.
 * Resolves to false, having changed nothing, if parent is full.
 */
export async function moveAttachment(
  context: FileContext,
  attachment: Attachment,
  parent: Parent,
): Promise<boolean> {
  const { ownerId, id } = attachment;
  const store = getStore(context, ownerId);
  if ((await countFreeSlots(store, parent.parentId)) === 0) return false;

  const bytes = await readAttachment(context, attachment);
  await addAttachment(context, { ...parent, ownerId }, { ...attachment, bytes });
  await context.database.runTransaction((db) => deleteRecord({ ...store, db }, 'attachments', id));
  context.onChange();
  return true;
}
