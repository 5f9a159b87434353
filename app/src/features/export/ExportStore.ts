import { checkLabels, type LabelCheck } from '@label-designer/generator/export/checkLabels';
import { estimateFileSize, estimateWeightGrams } from '@label-designer/generator/export/estimates';
import type { ExportFile } from '@label-designer/generator/export/exportFile';
import { exportLabels } from '@label-designer/generator/export/exportLabels';
import type { ExportFormat, ExportOptions } from '@label-designer/generator/export/options';
import { centerLabel } from '@label-designer/generator/export/placedLabel';
import type { BuildResult, Model } from '@label-designer/generator/model/model';
import type { Task } from '@label-designer/generator/task/task';
import { compareStructural, makeAutoObservable, observableRef, reaction, runInAction } from 'mobx';
import type { DeliveryTarget, FileDelivery } from '../../services/FileDelivery';
import { runTaskInSlices } from '../../services/runTaskInSlices';
import { renderThumbnail } from '../thumbnail/renderThumbnail';

/** `blocked` needs a change to the design. `failed` may pass on another attempt. Messages are shown to the user. */
export type ExportState =
  | { status: 'building' | 'ready' | 'delivering' }
  | { status: 'writing'; fraction: number }
  | { status: 'done'; fileName: string; target: DeliveryTarget }
  | { status: 'blocked' | 'failed'; message: string };

/** The upload of the last written file: its job in the saved design's queue, or why it was not queued. */
export type Upload = { jobId: string } | { error: string };

export interface ExportEstimate {
  triangleCount: number;
  sizeBytes: number;
  weightGrams: number;
}

export interface ExportDependencies {
  /** The source of the file's name. */
  title: string;
  buildModel: () => Promise<BuildResult>;
  getOptions: () => ExportOptions;
  fileDelivery: FileDelivery;
  /** Resolves to the id of the upload's job. `null` if the design is not saved. */
  queueUpload: ((file: ExportFile, format: ExportFormat, triangleCount: number) => Promise<string>) | null;
}

interface CheckedModel {
  model: Model;
  checks: Record<ExportFormat, LabelCheck>;
  weightGrams: number;
  thumbnailPng: Uint8Array;
}

const BUILD_FAILURE_MESSAGE = 'The model could not be built. Your design is unchanged.';
export const DELIVERY_FAILURE_MESSAGE =
  'The file could not be saved. Check that there is free space, then try again.';

/** The work of one opening of the Export sheet: it checks the model, then writes, uploads and delivers files. */
export class ExportStore {
  checkedModel: CheckedModel | null = null;
  upload: Upload | null = null;
  private step: ExportState = { status: 'building' };
  /** Kept so that a second delivery with the same options neither writes nor uploads again. */
  private lastFile: { options: ExportOptions; file: ExportFile } | null = null;
  private readonly controller = new AbortController();
  private readonly stopObserving: () => void;

  constructor(private readonly dependencies: ExportDependencies) {
    makeAutoObservable<this, 'dependencies' | 'step' | 'lastFile' | 'controller'>(this, {
      checkedModel: observableRef,
      upload: observableRef,
      step: observableRef,
      dependencies: false,
      lastFile: false,
      controller: false,
    });
    this.stopObserving = reaction(dependencies.getOptions, () => this.clearOutcome());
    void this.prepareModel();
  }

  get state(): ExportState {
    const check = this.checkedModel?.checks[this.dependencies.getOptions().format];
    return check && !check.ok ? { status: 'blocked', message: check.message } : this.step;
  }

  get estimate(): ExportEstimate | null {
    if (!this.checkedModel) return null;
    const { format, unit } = this.dependencies.getOptions();
    const { checks, weightGrams, thumbnailPng } = this.checkedModel;
    const check = checks[format];
    if (!check.ok) return null;
    const thumbnailBytes = format === '3mf' ? thumbnailPng.length : 0;
    const sizeBytes = estimateFileSize(format, check.triangleCount, unit) + thumbnailBytes;
    return { triangleCount: check.triangleCount, sizeBytes, weightGrams };
  }

  get isBusy(): boolean {
    return ['building', 'writing', 'delivering'].includes(this.step.status);
  }

  /** Never rejects: a failure becomes the state. */
  async exportTo(target: DeliveryTarget): Promise<void> {
    if (this.isBusy) return;
    if (!this.checkedModel) await this.prepareModel();
    if (!this.checkedModel || this.state.status === 'blocked') return;
    try {
      const file = await this.writeFile(this.checkedModel);
      if (this.controller.signal.aborted) return;
      this.setStep({ status: 'delivering' });
      const outcome = await this.dependencies.fileDelivery.deliverFile(file, target);
      this.setStep(
        outcome === 'delivered' ? { status: 'done', fileName: file.name, target } : { status: 'ready' },
      );
    } catch (error) {
      this.reportFailure(DELIVERY_FAILURE_MESSAGE, error);
    }
  }

  /** Cancels the work in progress. A queued upload continues. */
  dispose(): void {
    this.stopObserving();
    this.controller.abort();
  }

  private async prepareModel(): Promise<void> {
    this.setStep({ status: 'building' });
    try {
      const result = await this.dependencies.buildModel();
      if (!result.ok) return this.setStep({ status: 'blocked', message: result.errors[0].message });
      const checkedModel = await runTaskInSlices(checkModel(result.model), {
        signal: this.controller.signal,
      });
      runInAction(() => {
        this.checkedModel = checkedModel;
        this.step = { status: 'ready' };
      });
    } catch (error) {
      this.reportFailure(BUILD_FAILURE_MESSAGE, error);
    }
  }

  private async writeFile({ model, thumbnailPng }: CheckedModel): Promise<ExportFile> {
    const { title, getOptions } = this.dependencies;
    const options = getOptions();
    this.setStep({ status: 'writing', fraction: 0 });
    if (this.lastFile && compareStructural(this.lastFile.options, options)) return this.lastFile.file;

    const labels = [centerLabel(title, model, options.printer)];
    const result = await runTaskInSlices(exportLabels(title, labels, { ...options, thumbnailPng }), {
      signal: this.controller.signal,
      onProgress: (fraction) => this.setStep({ status: 'writing', fraction }),
    });
    if (!result.ok) throw new Error(`A checked model was blocked: ${result.message}`);

    const upload = await this.queueUpload(result.file, options.format, result.triangleCount);
    runInAction(() => (this.upload = upload));
    if (upload === null || 'jobId' in upload) this.lastFile = { options, file: result.file };
    return result.file;
  }

  /** A file that cannot be uploaded is still delivered. */
  private async queueUpload(
    file: ExportFile,
    format: ExportFormat,
    triangleCount: number,
  ): Promise<Upload | null> {
    if (!this.dependencies.queueUpload) return null;
    try {
      return { jobId: await this.dependencies.queueUpload(file, format, triangleCount) };
    } catch (error) {
      return { error: error instanceof Error ? error.message : String(error) };
    }
  }

  private clearOutcome(): void {
    if (this.checkedModel && !this.isBusy) this.step = { status: 'ready' };
  }

  private reportFailure(message: string, error: unknown): void {
    if (this.controller.signal.aborted) return;
    console.warn('The export failed', error);
    this.setStep({ status: 'failed', message });
  }

  private setStep(step: ExportState): void {
    this.step = step;
  }
}

/** Checks every format at once, so that choosing another one shows its figures with no wait. */
function* checkModel(model: Model): Task<CheckedModel> {
  const labels = [{ name: '', model }];
  const checks = {
    '3mf': yield* checkLabels(labels, '3mf'),
    stl: yield* checkLabels(labels, 'stl'),
    obj: yield* checkLabels(labels, 'obj'),
  };
  return {
    model,
    checks,
    weightGrams: estimateWeightGrams(model),
    thumbnailPng: yield* renderThumbnail(model),
  };
}
