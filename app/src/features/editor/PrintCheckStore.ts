import type { DesignIssue } from '@label-designer/generator/design/issue';
import type { Model } from '@label-designer/generator/model/model';
import type { PrintCheck, PrintMark } from '@label-designer/generator/print/printCheck';
import type { Printer } from '@label-designer/generator/print/printer';
import { makeAutoObservable, observableRef, reaction } from 'mobx';
import type { PreviewStore } from './PreviewStore';

/** The time that the viewport gets to draw a new model before the check starts. */
export const CHECK_DELAY_MS = 100;

export type CheckFunction = (model: Model, printer: Printer, signal: AbortSignal) => Promise<PrintCheck>;

type ModelCheck = PrintCheck & { model: Model };

/** Checks each previewed model against the printer. An edit cancels the check, so no build waits for it. */
export class PrintCheckStore {
  /** Whether the last check threw, as when a font file cannot be read. */
  hasFailed = false;
  private lastCheck: ModelCheck | null = null;
  private controller?: AbortController;
  private delayTimer?: ReturnType<typeof setTimeout>;
  private readonly stopObserving: () => void;

  constructor(
    private readonly preview: Pick<PreviewStore, 'model' | 'isPending'>,
    private readonly getPrinter: () => Printer,
    private readonly checkModel: CheckFunction,
  ) {
    makeAutoObservable<this, 'lastCheck' | 'preview' | 'getPrinter' | 'controller' | 'delayTimer'>(this, {
      lastCheck: observableRef,
      preview: false,
      getPrinter: false,
      controller: false,
      delayTimer: false,
    });
    this.stopObserving = reaction(
      () => ({ model: preview.isPending ? null : preview.model, printer: getPrinter() }),
      ({ model, printer }) => this.scheduleCheck(model, printer),
    );
  }

  /** `null` until a check completes. The previous warnings stay during an edit, so that they do not flicker. */
  get warnings(): DesignIssue[] | null {
    return this.lastCheck?.warnings ?? null;
  }

  /** The marks on the previewed model, once it has been checked. */
  get marks(): PrintMark[] | undefined {
    return this.lastCheck?.model === this.preview.model ? this.lastCheck?.marks : undefined;
  }

  retry(): void {
    this.hasFailed = false;
    this.scheduleCheck(this.preview.model, this.getPrinter());
  }

  dispose(): void {
    this.stopObserving();
    this.cancelCheck();
  }

  private scheduleCheck(model: Model | null, printer: Printer): void {
    this.cancelCheck();
    if (model) this.delayTimer = setTimeout(() => void this.runCheck(model, printer), CHECK_DELAY_MS);
  }

  private async runCheck(model: Model, printer: Printer): Promise<void> {
    this.controller = new AbortController();
    const { signal } = this.controller;
    try {
      const check = await this.checkModel(model, printer, signal);
      if (!signal.aborted) this.completeCheck({ ...check, model });
    } catch (error) {
      if (!signal.aborted) this.failCheck(error);
    }
  }

  private cancelCheck(): void {
    clearTimeout(this.delayTimer);
    this.controller?.abort();
  }

  private completeCheck(check: ModelCheck): void {
    this.lastCheck = check;
    this.hasFailed = false;
  }

  private failCheck(error: unknown): void {
    console.error('The print check failed', error);
    this.lastCheck = null;
    this.hasFailed = true;
  }
}
