import { createHttpAttachmentApi } from '@/api/httpAttachmentApi';
import { createHttpServices } from '@/api/httpServices';

import type { Services } from '../types';
import { audioPlayer } from './audioPlayer';
import { databaseFiles } from './databaseFiles';
import { DatePicker } from './DatePicker';
import { deviceAuthentication } from './deviceAuthentication';
import { documentViewer } from './documentViewer';
import { filePicker } from './filePicker';
import { fileStorage } from './fileStorage';
import { healthStore } from './healthStore';
import { imageEncoder } from './imageEncoder';
import { setNativeAppearance } from './nativeAppearance';
import { notifications } from './notifications';
import { printer } from './printer';
import { recorder } from './recorder';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';
import { monitorTimeZone } from './timeZone';

export function createDeviceServices(apiUrl: string): Services {
  monitorTimeZone();
  return {
    ...createHttpServices(apiUrl),
    attachmentApi: createHttpAttachmentApi(),
    audioPlayer,
    databaseFiles,
    DatePicker,
    deviceAuthentication,
    documentViewer,
    filePicker,
    fileStorage,
    healthStore,
    imageEncoder,
    notifications,
    printer,
    recorder,
    secureStorage,
    setNativeAppearance,
    shareSheet,
  };
}
