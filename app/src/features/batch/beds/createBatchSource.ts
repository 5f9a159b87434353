import { exportBatch } from '@label-designer/generator/batch/exportBatch';
import type { BatchPlan } from '@label-designer/generator/batch/planBatch';
import { estimateFileSize } from '@label-designer/generator/export/estimates';
import type { ExportSource } from '../../export/exportSource';
import type { PlannedBatch } from './BedsStore';

/** The STL files of several beds are compressed in their archive, to about this share of their size. */
const STL_COMPRESSION_RATIO = 0.25;

export function computeBatchTotals({ beds }: BatchPlan) {
  const labels = beds.flat();
  return {
    labelCount: labels.length,
    triangleCount: labels.reduce((total, label) => total + label.triangleCount, 0),
    weightGrams: labels.reduce((total, label) => total + label.weightGrams, 0),
  };
}

export function createBatchSource(title: string, { plan, fonts }: PlannedBatch): ExportSource {
  const { triangleCount, weightGrams } = computeBatchTotals(plan);
  return {
    getEstimate({ format, unit }) {
      const ratio = format === 'stl' && plan.beds.length > 1 ? STL_COMPRESSION_RATIO : 1;
      return { triangleCount, weightGrams, sizeBytes: ratio * estimateFileSize(format, triangleCount, unit) };
    },
    writeFile: (options) => exportBatch(title, plan, options, fonts),
  };
}
