import type { ComponentType } from 'react';

import type { DatabaseFiles } from './databaseFiles';
import type { DatePickerProps } from './datePicker';
import type { SecureStorage } from './secureStorage';
import type { SyncApi } from './syncApi';

/** What differs between a phone, the browser preview and a test. An entry point builds it. */
export interface Services {
  apiUrl: string;
  databaseFiles: DatabaseFiles;
  DatePicker: ComponentType<DatePickerProps>;
  secureStorage: SecureStorage;
  syncApi: SyncApi;
}
