import type { BatchList } from '@label-designer/generator/batch/batchList';
import { buildBed, buildPlannedModel } from '@label-designer/generator/batch/buildBed';
import { readLabelRows } from '@label-designer/generator/batch/labelRows';
import { planBatch, type BatchPlan } from '@label-designer/generator/batch/planBatch';
import type { DesignIssue } from '@label-designer/generator/design/issue';
import type { DesignParams } from '@label-designer/generator/design/params';
import type { PlacedLabel } from '@label-designer/generator/export/placedLabel';
import type { Model } from '@label-designer/generator/model/model';
import { checkPrint } from '@label-designer/generator/print/checkPrint';
import type { Printer } from '@label-designer/generator/print/printer';
import type { FontLibrary } from '@label-designer/generator/text/FontLibrary';
import { compareStructural, makeAutoObservable, observableRef, reaction, runInAction } from 'mobx';
import { runTaskInSlices } from '../../../services/runTaskInSlices';
import type { FontStore } from '../../fonts/FontStore';
import { loadRowFonts } from '../loadRowFonts';

export interface PlannedBatch {
  plan: BatchPlan;
  fonts: FontLibrary;
  /** The label with the smallest letters, which is the hardest to print. */
  sampleModel: Model;
}

/** `blocked` needs a change to the list, the design or the printer. `failed` may pass on another attempt. */
export type BedsState =
  | { status: 'building'; fraction: number }
  | { status: 'ready'; batch: PlannedBatch }
  | { status: 'blocked'; message: string }
  | { status: 'failed' };

export interface BedsDependencies {
  design: DesignParams;
  list: BatchList;
  fonts: Pick<FontStore, 'loadLibrary'>;
  getPrinter: () => Printer;
}

/** Lays out a list on the printer's beds, and holds the meshes of the one bed that is shown. */
export class BedsStore {
  state: BedsState = { status: 'building', fraction: 0 };
  bedIndex = 0;
  /** The labels of the bed at `bedIndex`, or `null` while they are built. */
  bedLabels: PlacedLabel[] | null = null;
  warnings: DesignIssue[] = [];
  private planController = new AbortController();
  private bedController = new AbortController();
  private readonly stopObserving: () => void;

  constructor(private readonly dependencies: BedsDependencies) {
    makeAutoObservable<this, 'dependencies' | 'planController' | 'bedController'>(this, {
      state: observableRef,
      bedLabels: observableRef,
      warnings: observableRef,
      dependencies: false,
      planController: false,
      bedController: false,
    });
    // The Export sheet can change the slicer, which does not affect the beds.
    this.stopObserving = reaction(
      () => ({ ...dependencies.getPrinter(), slicer: null }),
      () => void this.build(),
      { equals: compareStructural, fireImmediately: true },
    );
  }

  /** Never rejects: a failure becomes the state. */
  async build(): Promise<void> {
    this.cancelWork();
    const { signal } = this.planController;
    const { design, list } = this.dependencies;
    const printer = this.dependencies.getPrinter();
    this.state = { status: 'building', fraction: 0 };
    this.bedIndex = 0;
    this.bedLabels = null;
    this.warnings = [];
    try {
      const fonts = await loadRowFonts(this.dependencies.fonts, readLabelRows(list, design), design.fontId);
      const onProgress = (fraction: number) => this.setState({ status: 'building', fraction });
      const result = await runTaskInSlices(planBatch(design, list, printer, fonts), { signal, onProgress });
      if (!result.ok) return this.setState({ status: 'blocked', message: result.message });

      const { plan } = result;
      const sample = plan.beds
        .flat()
        .reduce((min, label) => (label.fontSizeMm < min.fontSizeMm ? label : min));
      const sampleModel = await runTaskInSlices(buildPlannedModel(sample, fonts), { signal });
      this.setState({ status: 'ready', batch: { plan, fonts, sampleModel } });
      await this.showBed(0);

      const { warnings } = await runTaskInSlices(checkPrint(sampleModel, printer, fonts), { signal });
      runInAction(() => (this.warnings = warnings));
    } catch (error) {
      if (!signal.aborted) this.reportFailure(error);
    }
  }

  /** Never rejects: a failure becomes the state. */
  async showBed(bedIndex: number): Promise<void> {
    if (this.state.status !== 'ready') return;
    const { plan, fonts } = this.state.batch;
    this.bedController.abort();
    this.bedController = new AbortController();
    const { signal } = this.bedController;
    this.bedIndex = bedIndex;
    this.bedLabels = null;
    try {
      const bedLabels = await runTaskInSlices(buildBed(plan.beds[bedIndex], fonts), { signal });
      runInAction(() => (this.bedLabels = bedLabels));
    } catch (error) {
      if (!signal.aborted) this.reportFailure(error);
    }
  }

  dispose(): void {
    this.stopObserving();
    this.cancelWork();
  }

  private cancelWork(): void {
    this.bedController.abort();
    this.planController.abort();
    this.planController = new AbortController();
  }

  private reportFailure(error: unknown): void {
    console.warn('Building the batch failed', error);
    this.state = { status: 'failed' };
  }

  private setState(state: BedsState): void {
    this.state = state;
  }
}
