import { openMemoryConnection } from '@test/services/databaseFiles';

import { applyMigrations, openDatabase } from './database';
import { readSetting, writeSetting } from './localSettings';

const SETTING = { key: 'setting', defaultValue: 'default' };

it('rolls back a transaction that throws', async () => {
  const database = await openDatabase(await openMemoryConnection());

  const transaction = database.runTransaction(async (db) => {
    await writeSetting(db, SETTING, 'written');
    throw new Error('Injected failure');
  });

  await expect(transaction).rejects.toThrow('Injected failure');
  expect(await readSetting(database.db, SETTING)).toBe('default');
});

it('keeps a concurrent write when a transaction rolls back', async () => {
  const database = await openDatabase(await openMemoryConnection());

  await Promise.allSettled([
    database.runTransaction(() => Promise.reject(new Error('Injected failure'))),
    writeSetting(database.db, SETTING, 'written'),
  ]);

  expect(await readSetting(database.db, SETTING)).toBe('written');
});

it('applies only the migrations that a database lacks', async () => {
  const connection = await openMemoryConnection();
  const scripts = ['CREATE TABLE numbers (value)', 'INSERT INTO numbers VALUES (1)'];
  await applyMigrations(connection, scripts);

  await applyMigrations(connection, [...scripts, 'INSERT INTO numbers VALUES (2)']);

  expect(await connection.execute('SELECT value FROM numbers')).toEqual([[1], [2]]);
});

it('leaves no part of a failed migration', async () => {
  const connection = await openMemoryConnection();
  const script = 'CREATE TABLE numbers (value) --> statement-breakpoint INVALID SQL';

  await expect(applyMigrations(connection, [script])).rejects.toThrow('syntax error');

  expect(await connection.execute('SELECT name FROM sqlite_schema')).toEqual([]);
});
