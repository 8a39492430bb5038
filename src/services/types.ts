import type { ComponentType } from 'react';

import type { Appearance } from '@/theme/useTheme';

import type { AttachmentApi } from './attachmentApi';
import type { AudioPlayer } from './audioPlayer';
import type { BenefitRules } from './benefitRules';
import type { ConditionSearch } from './conditionSearch';
import type { DatabaseFiles } from './databaseFiles';
import type { DatePickerProps } from './datePicker';
import type { DeviceAuthentication } from './deviceAuthentication';
import type { DocumentViewer } from './documentViewer';
import type { FilePicker } from './filePicker';
import type { FileStorage } from './fileStorage';
import type { HealthStore } from './healthStore';
import type { ImageEncoder } from './imageEncoder';
import type { Notifications } from './notifications';
import type { Printer } from './printer';
import type { Recorder } from './recorder';
import type { SecureStorage } from './secureStorage';
import type { ShareSheet } from './shareSheet';
import type { SyncApi } from './syncApi';
import type { TrialSearch } from './trialSearch';

/** What differs between a phone, the browser preview and a test. An entry point builds it. */
export interface Services {
  apiUrl: string;
  attachmentApi: AttachmentApi;
  audioPlayer: AudioPlayer;
  benefitRules: BenefitRules;
  conditionSearch: ConditionSearch;
  databaseFiles: DatabaseFiles;
  DatePicker: ComponentType<DatePickerProps>;
  deviceAuthentication: DeviceAuthentication;
  documentViewer: DocumentViewer;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  healthStore: HealthStore;
  imageEncoder: ImageEncoder;
  notifications: Notifications;
  printer: Printer;
  recorder: Recorder;
  secureStorage: SecureStorage;
  /** Makes the system's own pickers, menus and keyboard match the app. */
  setNativeAppearance(appearance: Appearance): void;
  shareSheet: ShareSheet;
  syncApi: SyncApi;
  trialSearch: TrialSearch;
}
