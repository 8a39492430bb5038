import type { SyncRow, TableName } from '@/api/generated/types.gen';

import { appointments } from './schema/appointments';
import { attachments } from './schema/attachments';
import { benefitAnswers } from './schema/benefitAnswers';
import { conditions } from './schema/conditions';
import { conflictCopies } from './schema/conflictCopies';
import { doseLogs } from './schema/doseLogs';
import { entries } from './schema/entries';
import { medications } from './schema/medications';
import { profiles } from './schema/profiles';
import { questions } from './schema/questions';
import { savedTrials } from './schema/savedTrials';
import type { tombstones } from './schema/tombstones';
import { trackers } from './schema/trackers';
import { treatments } from './schema/treatments';
import { wearableSamples } from './schema/wearableSamples';

type ContentByTable = { [Row in SyncRow as Row['table']]: NonNullable<Row['content']> };

/** The fields that users edit, as the server's schema defines them. */
export type RecordContent<Table extends TableName> = ContentByTable[Table];
export type SyncFields = Omit<typeof tombstones.$inferSelect, 'tableName'>;
export type StoredRecord<Table extends TableName> = SyncFields & RecordContent<Table>;

/** Parents come before their children. A column that differs from the API fails to compile. */
export const SYNCED_TABLES = {
  profiles,
  conditions,
  treatments,
  appointments,
  medications,
  doseLogs,
  trackers,
  entries,
  wearableSamples,
  savedTrials,
  benefitAnswers,
  questions,
  attachments,
  conflictCopies,
} satisfies { [Table in TableName]: { $inferSelect: StoredRecord<Table> } };

export const TABLE_NAMES = Object.keys(SYNCED_TABLES) as TableName[];
