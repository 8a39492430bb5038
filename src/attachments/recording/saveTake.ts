import { eq } from 'drizzle-orm';

import { deriveId } from '@/db/ids';
import { recordings } from '@/db/schema/recordings';
import { t } from '@/i18n';
import { PART_DURATION_SEC, type TakePart } from '@/services/recorder';

import type { FileContext } from '../context';
import { buildWaveform } from './waveform';
import { addAttachment } from '../files/localFiles';

// Anything shorter is a double tap, or the moment it took to stop at the end of a part.
const MIN_PART_DURATION_SEC = 0.7;

type Recording = typeof recordings.$inferSelect;

/** Saves the rest of a take that has ended, then deletes it. Resolves to its number of parts. */
export async function saveTake(
  context: FileContext,
  takeName: string,
  levels: number[] = [],
): Promise<number> {
  const { recording, lastPart } = await saveFullParts(context, takeName, levels);
  const hasLastPart = lastPart !== null && lastPart.durationSec >= MIN_PART_DURATION_SEC;
  if (hasLastPart) await savePart(context, recording, lastPart, levels);
  await context.services.recorder.deleteTake(takeName);
  await context.database.db.delete(recordings).where(eq(recordings.takeName, takeName));
  context.onChange();
  return recording.savedPartCount + (hasLastPart ? 1 : 0);
}

/** Saves every part of a take but the last, which may still be growing. */
export async function saveFullParts(
  context: FileContext,
  takeName: string,
  levels: number[],
): Promise<{ recording: Recording; lastPart: TakePart | null }> {
  const { db } = context.database;
  const matchTake = eq(recordings.takeName, takeName);
  while (true) {
    const recording = await db.select().from(recordings).where(matchTake).get();
    if (!recording) throw new Error(`Recording not found: takeName=${takeName}`);
    const part = await context.services.recorder.readPart(takeName, recording.cursor);
    if (part === null || part.nextCursor === null) return { recording, lastPart: part };

    await savePart(context, recording, part, levels);
    await db
      .update(recordings)
      .set({ savedPartCount: recording.savedPartCount + 1, cursor: part.nextCursor })
      .where(matchTake);
  }
}

async function savePart(
  context: FileContext,
  recording: Recording,
  { bytes, mimeType, durationSec, nextCursor }: TakePart,
  levels: number[],
): Promise<void> {
  const { ownerId, takeName, title, savedPartCount: partIndex } = recording;
  const isOnlyPart = partIndex === 0 && nextCursor === null;
  const file = {
    kind: 'voice',
    title: isOnlyPart ? title : t('attachments:partTitle', { title, number: partIndex + 1 }),
    bytes,
    mimeType,
    durationSec: Math.round(durationSec),
    waveform: buildWaveform(levels, partIndex * PART_DURATION_SEC, durationSec),
  } as const;
  // The id is derived, so a part that is saved again after a crash is not duplicated.
  await addAttachment(context, recording, file, deriveId(ownerId, takeName, partIndex));
}
