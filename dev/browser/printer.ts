import type { Printer } from '@/services/printer';

async function openDocument(html: string): Promise<void> {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));
}

/** Opens the document in a new tab, where the browser can print it or save it as a PDF. */
export const printer: Printer = { printHtml: openDocument, sharePdf: openDocument };
