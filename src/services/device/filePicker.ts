import { getDocumentAsync } from 'expo-document-picker';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { FilePicker, PickedFile } from '../filePicker';

export const filePicker: FilePicker = {
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
  takePhoto: async () => toPickedFiles(await launchCameraAsync({ mediaTypes: 'images' })),
  async pickImages(maxCount) {
    // The system's picker needs no permission.
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    return toPickedFiles(result);
  },
  async pickPdfs() {
    const { assets } = await getDocumentAsync({
      type: 'application/pdf',
      multiple: true,
      copyToCacheDirectory: true,
      base64: false,
    });
    return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
  },
};

function toPickedFiles({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? null }));
}
