import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { filePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const uri = 'file:///cache/copy';

beforeEach(() => {
  for (const launchPicker of [getDocumentAsync, launchCameraAsync, launchImageLibraryAsync]) {
    (launchPicker as jest.Mock).mockResolvedValue({ canceled: true, assets: null });
  }
});

it.each(['takePhoto', 'pickImages', 'pickPdfs'] as const)(
  '%s resolves to no files if the user cancels',
  async (method) => {
    expect(await filePicker[method](1)).toEqual([]);
  },
);

it('limits the library selection to maxCount', async () => {
  await filePicker.pickImages(3);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
  );
});

it('returns a photo that has no name', async () => {
  (launchCameraAsync as jest.Mock).mockResolvedValue({ assets: [{ uri }] });

  expect(await filePicker.takePhoto()).toEqual([{ uri, name: null }]);
});

it('asks for a copy of a PDF, because the importer deletes what it is given', async () => {
  await filePicker.pickPdfs();

  expect(getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ copyToCacheDirectory: true }),
  );
});
