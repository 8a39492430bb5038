import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { fileStorage } from './fileStorage';
import { printer } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('./fileStorage');

const HTML = '<p>Can I drive?</p>';

describe('printHtml', () => {
  it('prints on A4', async () => {
    await printer.printHtml(HTML);

    expect(printAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html: HTML, width: 595, height: 842 }),
    );
  });

  it('resolves when the user cancels the iOS dialog', async () => {
    jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

    await expect(printer.printHtml(HTML)).resolves.toBeUndefined();
  });

  it('rejects when the print job fails', async () => {
    const error = { code: 'ERR_PRINTING_JOB_FAILED' };
    jest.mocked(printAsync).mockRejectedValueOnce(error);

    await expect(printer.printHtml(HTML)).rejects.toBe(error);
  });
});

describe('sharePdf', () => {
  const renderedUri = 'file:///cache/Print/1234.pdf';
  const bytes = new Uint8Array([1, 2, 3]);

  beforeEach(async () => {
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: renderedUri, numberOfPages: 1 });
    jest.mocked(fileStorage.readTemporaryFile).mockResolvedValue(bytes);
    jest.mocked(fileStorage.writeOutgoingFile).mockResolvedValue('file:///outgoing/Questions.pdf');
    await printer.sharePdf(HTML, 'Questions.pdf');
  });

  it('shares the rendered bytes under fileName', () => {
    expect(fileStorage.writeOutgoingFile).toHaveBeenCalledWith('Questions.pdf', bytes);
    expect(shareAsync).toHaveBeenCalledWith(
      'file:///outgoing/Questions.pdf',
      expect.objectContaining({ mimeType: 'application/pdf' }),
    );
  });

  it('deletes the file that expo-print rendered', () => {
    expect(fileStorage.deleteTemporaryFile).toHaveBeenCalledWith(renderedUri);
  });
});
