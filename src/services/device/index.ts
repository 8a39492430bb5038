import { createHttpServices } from '@/api/httpServices';

import type { Services } from '../types';
import { databaseFiles } from './databaseFiles';
import { DatePicker } from './DatePicker';
import { deviceAuthentication } from './deviceAuthentication';
import { healthStore } from './healthStore';
import { notifications } from './notifications';
import { printer } from './printer';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';

export function createDeviceServices(apiUrl: string): Services {
  return {
    ...createHttpServices(apiUrl),
    databaseFiles,
    DatePicker,
    deviceAuthentication,
    healthStore,
    notifications,
    printer,
    secureStorage,
    shareSheet,
  };
}
