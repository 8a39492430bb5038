import 'expo-router/testing-library';

import type { SqlValue } from '@/services/databaseFiles';

import { createMemoryDatabaseFiles } from '../services/databaseFiles';

const mockDatabaseFiles = createMemoryDatabaseFiles();
const mockKeychain = new Map<string, string>();

beforeEach(() => mockKeychain.clear());

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockKeychain.set(key, value),
}));

jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync(fileName: string) {
    const connection = await mockDatabaseFiles.open(fileName, '');
    const prepareAsync = async (sql: string) => ({
      executeForRawResultAsync: async (parameters: SqlValue[]) => ({
        getAllAsync: () => connection.execute(sql, parameters),
      }),
      finalizeAsync: jest.fn(),
    });
    return { execAsync: connection.execute, prepareAsync };
  },
}));

// jest-expo has no native module for these.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-documents/viewer', () => ({}));
jest.mock('expo-audio', () => ({}));
// HealthKit's native objects exist only on iOS.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject(name: string) {
      const { OS } = jest.requireActual('react-native').Platform;
      if (OS !== 'ios') throw new Error(`Hybrid object is not registered: name=${name}`);
      return new Proxy({}, { get: () => jest.fn() });
    },
  },
}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ granted: true, canAskAgain: true }),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

Object.assign(globalThis, { WebSocket: jest.fn(() => ({ close: jest.fn() })) });
