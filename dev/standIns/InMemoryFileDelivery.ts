import type { ExportFile } from '@label-designer/generator/export/exportFile';
import type {
  DeliveryOutcome,
  DeliveryTarget,
  FileDelivery,
} from '@label-designer/app/src/services/FileDelivery';

/** Records delivered files instead of opening a share sheet. */
export class InMemoryFileDelivery implements FileDelivery {
  deliveries: { file: ExportFile; target: DeliveryTarget }[] = [];

  constructor(readonly targets: readonly DeliveryTarget[] = ['share']) {}

  deliverFile(file: ExportFile, target: DeliveryTarget): Promise<DeliveryOutcome> {
    this.deliveries.push({ file, target });
    return Promise.resolve('delivered');
  }

  clearCache(): void {
    this.deliveries = [];
  }
}
