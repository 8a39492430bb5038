import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';

import type { DocumentViewer } from '../documentViewer';

/** Quick Look on iOS, and the user's PDF app on Android. */
export const documentViewer: DocumentViewer = {
  async openPdf(uri) {
    try {
      await viewDocument({ uri, mimeType: 'application/pdf' });
      return true;
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
        return false;
      }
      throw error;
    }
  },
};
