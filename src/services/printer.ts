/** html is a complete document, in which the caller has escaped all of the user's text. */
export interface Printer {
  /** Opens the system's print dialog. Cancelling it is not an error. */
  printHtml(html: string): Promise<void>;
  /** Renders html to an A4 PDF called fileName, and opens the share sheet. */
  sharePdf(html: string, fileName: string): Promise<void>;
}
