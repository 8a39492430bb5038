import { openDatabaseAsync } from 'expo-sqlite';

import { databaseFiles } from './databaseFiles';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const statement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };
const database = { execAsync: jest.fn(), prepareAsync: async () => statement };

beforeEach(() => (openDatabaseAsync as jest.Mock).mockResolvedValue(database));

it('sets the key before any other statement', async () => {
  await databaseFiles.open('account.db', 'abcd');

  expect(database.execAsync).toHaveBeenNthCalledWith(1, `PRAGMA key = "x'abcd'"`);
});

it('finalises a statement that fails', async () => {
  statement.executeForRawResultAsync.mockRejectedValueOnce(new Error('Disk is full'));
  const connection = await databaseFiles.open('account.db', 'abcd');

  await expect(connection.execute('SELECT 1')).rejects.toThrow('Disk is full');

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
