import type { Services } from '@/services/types';
import { createFakeBenefitRules } from '@dev/fakes/benefitRules';
import { createFakeConditionSearch } from '@dev/fakes/conditionSearch';
import { createFakeHealthStore } from '@dev/fakes/healthStore';
import { createFakeTrialSearch } from '@dev/fakes/trialSearch';

import { createMemoryDatabaseFiles } from './databaseFiles';
import { DatePicker } from './DatePicker';
import { createFakeDeviceAuthentication } from './deviceAuthentication';
import { createFakeNotifications } from './notifications';
import { createMockPrinter } from './printer';
import { createMemorySecureStorage } from './secureStorage';
import { createMockShareSheet } from './shareSheet';
import { FakeSyncApi } from './syncApi';

export type TestServices = ReturnType<typeof createTestServices>;

export function createTestServices() {
  return {
    apiUrl: 'http://localhost',
    benefitRules: createFakeBenefitRules(),
    conditionSearch: createFakeConditionSearch(),
    databaseFiles: createMemoryDatabaseFiles(),
    DatePicker,
    deviceAuthentication: createFakeDeviceAuthentication(),
    healthStore: createFakeHealthStore(),
    notifications: createFakeNotifications(),
    printer: createMockPrinter(),
    secureStorage: createMemorySecureStorage(),
    shareSheet: createMockShareSheet(),
    syncApi: new FakeSyncApi(),
    trialSearch: createFakeTrialSearch(),
  } satisfies Services;
}
