import { createHttpAttachmentApi } from '@/api/httpAttachmentApi';
import { createHttpServices } from '@/api/httpServices';
import { databaseFiles } from '@/services/device/databaseFiles';
import { filePicker } from '@/services/device/filePicker';
import { imageEncoder } from '@/services/device/imageEncoder';
import type { Services } from '@/services/types';

import { audioPlayer } from './audioPlayer';
import { DatePicker } from './DatePicker';
import { deviceAuthentication } from './deviceAuthentication';
import { documentViewer } from './documentViewer';
import { fileStorage } from './fileStorage';
import { healthStore } from './healthStore';
import { notifications } from './notifications';
import { printer } from './printer';
import { recorder } from './recorder';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';

export function createBrowserServices(apiUrl: string): Services {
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
    setNativeAppearance(appearance) {
      document.documentElement.style.colorScheme = appearance === 'system' ? '' : appearance;
    },
    shareSheet,
  };
}
