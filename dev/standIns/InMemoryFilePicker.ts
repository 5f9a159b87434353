import type { FilePicker, PickedFile } from '@label-designer/app/src/services/FilePicker';

/** Picks `fileBytes`, or acts as a closed chooser while that is `null`. */
export class InMemoryFilePicker implements FilePicker {
  fileBytes: Uint8Array | null = null;

  pickFile(): Promise<PickedFile | null> {
    const bytes = this.fileBytes;
    return Promise.resolve(bytes && { sizeBytes: bytes.length, readBytes: () => Promise.resolve(bytes) });
  }
}
