export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** The recipient sees the last segment of uri as the file's name. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}
