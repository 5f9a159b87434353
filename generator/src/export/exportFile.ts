import type { ExportFormat } from './options';

export type FileExtension = '3mf' | 'stl' | 'zip';

export interface ExportFile {
  /** The file name, with its extension. */
  name: string;
  extension: FileExtension;
  bytes: Uint8Array;
}

/** OBJ is exported as a ZIP archive, with its MTL file. */
export function getFileExtension(format: ExportFormat): FileExtension {
  return format === 'obj' ? 'zip' : format;
}
