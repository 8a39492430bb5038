import { printAsync, printToFileAsync } from 'expo-print';

import type { Printer } from '../printer';
import { fileStorage } from './fileStorage';
import { shareSheet } from './shareSheet';

// In points. iOS takes its margins from here, and Android from the document's @page rule.
const A4_PAGE = { width: 595, height: 842, margins: { top: 45, right: 45, bottom: 45, left: 45 } };

export const printer: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ html, ...A4_PAGE });
    } catch (error) {
      // iOS rejects with this code when the user cancels the print dialog.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
  async sharePdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE });
    const bytes = await fileStorage.readTemporaryFile(uri);
    await fileStorage.deleteTemporaryFile(uri);
    // Signing out deletes the outgoing file, so no copy of the document outlives the account.
    const outgoingUri = await fileStorage.writeOutgoingFile(fileName, bytes);
    await shareSheet.shareFile(outgoingUri, 'application/pdf');
  },
};
