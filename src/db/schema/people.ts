import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Area, Permission } from '@/api/generated/types.gen';

/** Patients who share with the signed-in account. */
export const sharedPatients = sqliteTable('sharedPatients', {
  id: text().primaryKey(),
  displayName: text(),
  areas: text({ mode: 'json' }).$type<Area[]>().notNull(),
  permission: text().$type<Permission>().notNull(),
});

/** The signed-in account's carers, past and present, for naming the author of an entry. */
export const carers = sqliteTable('carers', {
  id: text().primaryKey(),
  displayName: text(),
});

export const pullPositions = sqliteTable('pullPositions', {
  ownerId: text().primaryKey(),
  cursor: integer().notNull(),
  epoch: text().notNull(),
  grantVersion: integer().notNull(),
});
