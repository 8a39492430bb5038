import { viewDocument } from '@react-native-documents/viewer';

import { documentViewer } from './documentViewer';

jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  isErrorWithCode: (error: object) => 'code' in error,
  viewDocument: jest.fn(),
}));

const uri = 'file:///letter.pdf';

it('opens the file as a PDF', async () => {
  expect(await documentViewer.openPdf(uri)).toBe(true);
  expect(viewDocument).toHaveBeenCalledWith({ uri, mimeType: 'application/pdf' });
});

it('resolves to false if no app opens PDFs', async () => {
  jest.mocked(viewDocument).mockRejectedValueOnce({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  expect(await documentViewer.openPdf(uri)).toBe(false);
});

it('rejects with any other error', async () => {
  jest.mocked(viewDocument).mockRejectedValueOnce(new Error('No activity'));

  await expect(documentViewer.openPdf(uri)).rejects.toThrow('No activity');
});
