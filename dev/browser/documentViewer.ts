import type { DocumentViewer } from '@/services/documentViewer';

export const documentViewer: DocumentViewer = {
  openPdf: async (uri) => window.open(uri) !== null,
};
