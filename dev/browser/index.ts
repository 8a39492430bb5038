import { createHttpServices } from '@/api/httpServices';
import { databaseFiles } from '@/services/device/databaseFiles';
import type { Services } from '@/services/types';

import { DatePicker } from './DatePicker';
import { deviceAuthentication } from './deviceAuthentication';
import { notifications } from './notifications';
import { printer } from './printer';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';
import { createFakeHealthStore } from '../fakes/healthStore';

export function createBrowserServices(apiUrl: string): Services {
  return {
    ...createHttpServices(apiUrl),
    databaseFiles,
    DatePicker,
    deviceAuthentication,
    healthStore: createFakeHealthStore(),
    notifications,
    printer,
    secureStorage,
    shareSheet,
  };
}
