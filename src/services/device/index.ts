import { createHttpSyncApi } from '@/api/httpSyncApi';

import type { Services } from '../types';
import { databaseFiles } from './databaseFiles';
import { DatePicker } from './DatePicker';
import { secureStorage } from './secureStorage';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    databaseFiles,
    DatePicker,
    secureStorage,
    syncApi: createHttpSyncApi(),
  };
}
