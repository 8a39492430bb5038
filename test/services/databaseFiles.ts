import initSqlJs, { type Database } from 'sql.js';

import type { DatabaseFiles, SqlConnection } from '@/services/databaseFiles';

const sqlJs = initSqlJs();

/** Real SQLite in memory. A file's contents outlive its connection, as they do on a phone. */
export function createMemoryDatabaseFiles(): DatabaseFiles & { files: Map<string, Database> } {
  const files = new Map<string, Database>();
  return {
    files,
    async open(fileName) {
      const database = files.get(fileName) ?? new (await sqlJs).Database();
      files.set(fileName, database);
      return createConnection(database);
    },
    delete: async (fileName) => void files.delete(fileName),
  };
}

export function openMemoryConnection(): Promise<SqlConnection> {
  return createMemoryDatabaseFiles().open('test.db', '');
}

function createConnection(database: Database): SqlConnection {
  return {
    execute: async (sql, parameters) => database.exec(sql, parameters)[0]?.values ?? [],
    close: async () => {},
  };
}
