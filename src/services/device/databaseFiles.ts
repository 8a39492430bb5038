import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFiles, SqlValue } from '../databaseFiles';

export const databaseFiles: DatabaseFiles = {
  async open(fileName, hexKey) {
    const database = await openDatabaseAsync(fileName);
    // SQLCipher needs the key before any other statement. The x'…' form skips key derivation.
    await database.execAsync(`PRAGMA key = "x'${hexKey}'"`);
    await database.execAsync('PRAGMA journal_mode = WAL');
    return {
      async execute(sql, parameters = []) {
        const statement = await database.prepareAsync(sql);
        try {
          const result =
            await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },
  delete: (fileName) => deleteDatabaseAsync(fileName),
};
