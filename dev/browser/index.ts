import { createHttpSyncApi } from '@/api/httpSyncApi';
import { databaseFiles } from '@/services/device/databaseFiles';
import type { Services } from '@/services/types';

import { DatePicker } from './DatePicker';
import { secureStorage } from './secureStorage';

export function createBrowserServices(apiUrl: string): Services {
  return {
    apiUrl,
    databaseFiles,
    DatePicker,
    secureStorage,
    syncApi: createHttpSyncApi(),
  };
}
