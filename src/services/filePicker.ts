/** A temporary copy of what the user chose. */
export interface PickedFile {
  uri: string;
  name: string | null;
}

/** Each picker resolves to an empty list if the user cancels. */
export interface FilePicker {
  requestCameraPermission(): Promise<boolean>;
  takePhoto(): Promise<PickedFile[]>;
  pickImages(maxCount: number): Promise<PickedFile[]>;
  pickPdfs(): Promise<PickedFile[]>;
}
