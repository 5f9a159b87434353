import type { BlockedExport } from '@label-designer/generator/export/checkLabels';
import type { ExportResult } from '@label-designer/generator/export/exportLabels';
import type { ExportOptions } from '@label-designer/generator/export/options';
import type { Task } from '@label-designer/generator/task/task';

export interface ExportEstimate {
  triangleCount: number;
  sizeBytes: number;
  weightGrams: number;
}

/** What is exported: one label, or the beds of a batch. */
export interface ExportSource {
  getEstimate(options: ExportOptions): ExportEstimate | BlockedExport;
  writeFile(options: ExportOptions): Task<ExportResult>;
}

export type PrepareSource = (signal: AbortSignal) => Promise<ExportSource | BlockedExport>;

export function isBlocked(value: ExportSource | ExportEstimate | BlockedExport): value is BlockedExport {
  return 'message' in value;
}
