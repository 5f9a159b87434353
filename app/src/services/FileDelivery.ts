import type { ExportFile, FileExtension } from '@label-designer/generator/export/exportFile';

/** The system's share sheet, the system's save picker, or the browser's downloads. */
export type DeliveryTarget = 'share' | 'save' | 'download';

/** A share sheet does not report what the user chose, so closing it counts as `delivered`. */
export type DeliveryOutcome = 'delivered' | 'cancelled';

/** Hands an exported file to the user. */
export interface FileDelivery {
  /** The targets that this platform offers, the primary one first. */
  readonly targets: readonly DeliveryTarget[];
  /** Rejects if the file cannot be written or the target cannot be opened. */
  deliverFile(file: ExportFile, target: DeliveryTarget): Promise<DeliveryOutcome>;
  /** Deletes the app's own copies of delivered files. */
  clearCache(): void;
}

export const MIME_TYPES: Record<FileExtension, string> = {
  '3mf': 'model/3mf',
  stl: 'model/stl',
  zip: 'application/zip',
};
