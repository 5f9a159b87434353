export interface PickedFile {
  /** Known before the file is read, so that a large one can be refused at once. */
  sizeBytes: number;
  /** Can be called only once. */
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Opens the system's file chooser. Resolves to `null` if the user closes it. */
  pickFile(): Promise<PickedFile | null>;
}
