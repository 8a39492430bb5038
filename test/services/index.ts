import type { Services } from '@/services/types';
import { createFakeBenefitRules } from '@dev/fakes/benefitRules';
import { createFakeConditionSearch } from '@dev/fakes/conditionSearch';
import { createFakeHealthStore } from '@dev/fakes/healthStore';
import { createFakeTrialSearch } from '@dev/fakes/trialSearch';

import { createFakeAttachmentApi } from './attachmentApi';
import { createMemoryDatabaseFiles } from './databaseFiles';
import { DatePicker } from './DatePicker';
import { createFakeDeviceAuthentication } from './deviceAuthentication';
import { FakeFileStorage } from './fileStorage';
import {
  createFakeAudioPlayer,
  createMockDocumentViewer,
  createMockFilePicker,
  createMockImageEncoder,
} from './media';
import { createFakeNotifications } from './notifications';
import { createMockPrinter } from './printer';
import { FakeRecorder } from './recorder';
import { createMemorySecureStorage } from './secureStorage';
import { createMockShareSheet } from './shareSheet';
import { FakeSyncApi } from './syncApi';

export type TestServices = ReturnType<typeof createTestServices>;

export function createTestServices() {
  const fileStorage = new FakeFileStorage();
  return {
    apiUrl: 'http://localhost',
    attachmentApi: createFakeAttachmentApi(),
    audioPlayer: createFakeAudioPlayer(),
    benefitRules: createFakeBenefitRules(),
    conditionSearch: createFakeConditionSearch(),
    databaseFiles: createMemoryDatabaseFiles(),
    DatePicker,
    deviceAuthentication: createFakeDeviceAuthentication(),
    documentViewer: createMockDocumentViewer(),
    filePicker: createMockFilePicker(),
    fileStorage,
    healthStore: createFakeHealthStore(),
    imageEncoder: createMockImageEncoder(fileStorage),
    notifications: createFakeNotifications(),
    printer: createMockPrinter(),
    recorder: new FakeRecorder(),
    secureStorage: createMemorySecureStorage(),
    setNativeAppearance: jest.fn(),
    shareSheet: createMockShareSheet(),
    syncApi: new FakeSyncApi(),
    trialSearch: createFakeTrialSearch(),
  } satisfies Services;
}
