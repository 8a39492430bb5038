import type { Services } from '@/services/types';

import { createMemoryDatabaseFiles } from './databaseFiles';
import { DatePicker } from './DatePicker';
import { createMemorySecureStorage } from './secureStorage';
import { FakeSyncApi } from './syncApi';

export type TestServices = ReturnType<typeof createTestServices>;

export function createTestServices() {
  return {
    apiUrl: 'http://localhost',
    databaseFiles: createMemoryDatabaseFiles(),
    DatePicker,
    secureStorage: createMemorySecureStorage(),
    syncApi: new FakeSyncApi(),
  } satisfies Services;
}
