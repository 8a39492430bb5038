import type { ComponentType } from 'react';

import type { BenefitRules } from './benefitRules';
import type { ConditionSearch } from './conditionSearch';
import type { DatabaseFiles } from './databaseFiles';
import type { DatePickerProps } from './datePicker';
import type { DeviceAuthentication } from './deviceAuthentication';
import type { HealthStore } from './healthStore';
import type { Notifications } from './notifications';
import type { Printer } from './printer';
import type { SecureStorage } from './secureStorage';
import type { ShareSheet } from './shareSheet';
import type { SyncApi } from './syncApi';
import type { TrialSearch } from './trialSearch';

/** What differs between a phone, the browser preview and a test. An entry point builds it. */
export interface Services {
  apiUrl: string;
  benefitRules: BenefitRules;
  conditionSearch: ConditionSearch;
  databaseFiles: DatabaseFiles;
  DatePicker: ComponentType<DatePickerProps>;
  deviceAuthentication: DeviceAuthentication;
  healthStore: HealthStore;
  notifications: Notifications;
  printer: Printer;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
  syncApi: SyncApi;
  trialSearch: TrialSearch;
}
