export interface DocumentViewer {
  /** Resolves to false if the phone has no app that shows PDFs. */
  openPdf(uri: string): Promise<boolean>;
}
