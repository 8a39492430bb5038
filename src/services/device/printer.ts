import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Printer } from '../printer';

// In points. iOS takes its margins from here, and Android from the document's @page rule.
const A4_PAGE = { width: 595, height: 842, margins: { top: 45, right: 45, bottom: 45, left: 45 } };

export const printer: Printer = {
  printHtml: (html) => printAsync({ html, ...A4_PAGE }),
  async sharePdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE });
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },
};
