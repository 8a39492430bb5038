import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Role, TrialDetails } from '@/api/generated/types.gen';

import { createSyncIndexes, syncColumns } from './syncedTable';

export const profiles = sqliteTable(
  'profiles',
  {
    ...syncColumns,
    displayName: text(),
    role: text().$type<Role>().notNull(),
    diagnosisText: text(),
    diagnosisCode: text(),
    diagnosisDate: text(),
    tumourType: text(),
    birthYear: integer(),
    country: text(),
    timeZone: text().notNull(),
    trialDetails: text({ mode: 'json' }).$type<TrialDetails>(),
    careTeamName: text(),
    careTeamPhone: text(),
    allergies: text(),
    seizurePlan: text(),
  },
  (table) => createSyncIndexes('profiles', table),
);
