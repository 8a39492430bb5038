import type { Services } from '@/services/types';

let openScreenCount = 0;

/** Android reports the app as in the background while it waits for one of these screens. */
export function isSystemScreenOpen(): boolean {
  return openScreenCount > 0;
}

/** Returns services whose camera, pickers, print dialog and share sheet report to isSystemScreenOpen. */
export function trackSystemScreens(services: Services): Services {
  const { filePicker, printer, shareSheet } = services;
  return {
    ...services,
    filePicker: {
      ...filePicker,
      takePhoto: trackCalls(filePicker.takePhoto),
      pickImages: trackCalls(filePicker.pickImages),
      pickPdfs: trackCalls(filePicker.pickPdfs),
    },
    printer: { printHtml: trackCalls(printer.printHtml), sharePdf: trackCalls(printer.sharePdf) },
    shareSheet: {
      shareText: trackCalls(shareSheet.shareText),
      shareFile: trackCalls(shareSheet.shareFile),
    },
  };
}

function trackCalls<Arguments extends unknown[], Result>(
  openScreen: (...values: Arguments) => Promise<Result>,
): typeof openScreen {
  return async (...values) => {
    openScreenCount += 1;
    try {
      return await openScreen(...values);
    } finally {
      openScreenCount -= 1;
    }
  };
}
