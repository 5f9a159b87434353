import type { ExportFile } from '@label-designer/generator/export/exportFile';
import type { ExportFormat, ExportOptions } from '@label-designer/generator/export/options';
import { compareStructural, makeAutoObservable, observableRef, reaction, runInAction } from 'mobx';
import type { DeliveryTarget, FileDelivery } from '../../services/FileDelivery';
import { runTaskInSlices } from '../../services/runTaskInSlices';
import { isBlocked, type ExportEstimate, type ExportSource, type PrepareSource } from './exportSource';

/** `blocked` needs a change to the design, whereas `failed` may pass on another attempt. */
export type ExportState =
  | { status: 'building' | 'ready' | 'delivering' }
  | { status: 'writing'; fraction: number }
  | { status: 'done'; fileName: string; target: DeliveryTarget }
  | { status: 'blocked' | 'failed'; message: string };

/** The upload of the last written file: its job in the saved design's queue, or why it was not queued. */
export type Upload = { jobId: string } | { error: string };

export interface ExportDependencies {
  prepareSource: PrepareSource;
  getOptions: () => ExportOptions;
  fileDelivery: FileDelivery;
  /** Resolves to the id of the upload's job. `null` if the design is not saved. */
  queueUpload: ((file: ExportFile, format: ExportFormat, triangleCount: number) => Promise<string>) | null;
}

const BUILD_FAILURE_MESSAGE = 'The model could not be built. Your design is unchanged.';
export const DELIVERY_FAILURE_MESSAGE =
  'The file could not be saved. Check that there is free space, then try again.';

/** The work of one opening of an export sheet: it prepares the source, then writes, uploads and delivers files. */
export class ExportStore {
  upload: Upload | null = null;
  private source: ExportSource | null = null;
  private step: ExportState = { status: 'building' };
  /** Kept so that a second delivery with the same options neither writes nor uploads again. */
  private lastFile: { options: ExportOptions; file: ExportFile } | null = null;
  private controller = new AbortController();
  private readonly stopObserving: () => void;

  constructor(private readonly dependencies: ExportDependencies) {
    makeAutoObservable<this, 'source' | 'step' | 'dependencies' | 'lastFile' | 'controller'>(this, {
      upload: observableRef,
      source: observableRef,
      step: observableRef,
      dependencies: false,
      lastFile: false,
      controller: false,
    });
    this.stopObserving = reaction(dependencies.getOptions, () => this.clearOutcome());
    void this.prepareSource(this.controller.signal);
  }

  get state(): ExportState {
    const estimate = this.sourceEstimate;
    return estimate && isBlocked(estimate) ? { status: 'blocked', message: estimate.message } : this.step;
  }

  get estimate(): ExportEstimate | null {
    const estimate = this.sourceEstimate;
    return estimate && !isBlocked(estimate) ? estimate : null;
  }

  /** Never rejects: a failure becomes the state. */
  async exportTo(target: DeliveryTarget): Promise<void> {
    if (this.isBusy) return;
    const { signal } = this.controller;
    if (!this.source) await this.prepareSource(signal);
    if (!this.source || this.state.status === 'blocked') return;
    try {
      const file = await this.writeFile(this.source, signal);
      if (!file || signal.aborted) return;
      this.setStep({ status: 'delivering' });
      const outcome = await this.dependencies.fileDelivery.deliverFile(file, target);
      this.setStep(
        outcome === 'delivered' ? { status: 'done', fileName: file.name, target } : { status: 'ready' },
      );
    } catch (error) {
      if (!signal.aborted) this.reportFailure(DELIVERY_FAILURE_MESSAGE, error);
    }
  }

  cancelWriting(): void {
    if (this.step.status !== 'writing') return;
    this.controller.abort();
    this.controller = new AbortController();
    this.step = { status: 'ready' };
  }

  /** Cancels the work in progress. A queued upload continues. */
  dispose(): void {
    this.stopObserving();
    this.controller.abort();
  }

  private get sourceEstimate() {
    return this.source?.getEstimate(this.dependencies.getOptions());
  }

  private get isBusy(): boolean {
    return ['building', 'writing', 'delivering'].includes(this.step.status);
  }

  private async prepareSource(signal: AbortSignal): Promise<void> {
    this.setStep({ status: 'building' });
    try {
      const source = await this.dependencies.prepareSource(signal);
      if (isBlocked(source)) return this.setStep({ status: 'blocked', message: source.message });
      runInAction(() => {
        this.source = source;
        this.step = { status: 'ready' };
      });
    } catch (error) {
      if (!signal.aborted) this.reportFailure(BUILD_FAILURE_MESSAGE, error);
    }
  }

  /** Resolves to `null` if a mesh check blocks the export. */
  private async writeFile(source: ExportSource, signal: AbortSignal): Promise<ExportFile | null> {
    const options = this.dependencies.getOptions();
    this.setStep({ status: 'writing', fraction: 0 });
    if (this.lastFile && compareStructural(this.lastFile.options, options)) return this.lastFile.file;

    const onProgress = (fraction: number) => this.setStep({ status: 'writing', fraction });
    const result = await runTaskInSlices(source.writeFile(options), { signal, onProgress });
    if (!result.ok) {
      this.setStep({ status: 'blocked', message: result.message });
      return null;
    }

    const upload = await this.queueUpload(result.file, options.format, result.triangleCount);
    runInAction(() => (this.upload = upload));
    this.lastFile = upload && 'error' in upload ? null : { options, file: result.file };
    return result.file;
  }

  /** Never rejects, so that a file that cannot be uploaded is still delivered. */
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
    if (this.source && !this.isBusy) this.step = { status: 'ready' };
  }

  private reportFailure(message: string, error: unknown): void {
    console.warn('The export failed', error);
    this.step = { status: 'failed', message };
  }

  private setStep(step: ExportState): void {
    this.step = step;
  }
}
