import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '@/services/databaseFiles';

import bundledMigrations from './migrations/migrations';

export type Db = SqliteRemoteDatabase;

export interface Database {
  db: Db;
  /** Inside action, use only its argument. A query on db waits for the transaction and deadlocks. */
  runTransaction<Result>(action: (db: Db) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** Migrates the database behind connection and serialises all access to it. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await applyMigrations(connection, Object.values(bundledMigrations.migrations));

  // There is one connection, so an unrelated query would otherwise join an open transaction.
  const mutex = new Mutex();
  const transactionDb = createDb(connection.execute);
  return {
    db: createDb((sql, parameters) =>
      mutex.runExclusive(() => connection.execute(sql, parameters)),
    ),
    runTransaction: (action) =>
      mutex.runExclusive(() => runAtomically(connection, () => action(transactionDb))),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}

/** Applies the scripts from index PRAGMA user_version onwards, each in its own transaction. */
export async function applyMigrations(connection: SqlConnection, scripts: string[]): Promise<void> {
  const [versionRow] = await connection.execute('PRAGMA user_version');
  const appliedCount = Number(versionRow?.[0]);
  for (const [index, script] of scripts.entries()) {
    if (index < appliedCount) continue;
    await runAtomically(connection, async () => {
      for (const statement of script.split('--> statement-breakpoint')) {
        await connection.execute(statement);
      }
      await connection.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

function createDb(execute: SqlConnection['execute']): Db {
  return drizzle(async (sql, parameters, method) => {
    const rows = await execute(sql, parameters);
    // For "get", drizzle expects the first row itself, or undefined.
    return { rows: method === 'get' ? rows[0]! : rows };
  });
}

async function runAtomically<Result>(
  connection: SqlConnection,
  action: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN');
  try {
    const result = await action();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    await connection.execute('ROLLBACK');
    throw error;
  }
}
