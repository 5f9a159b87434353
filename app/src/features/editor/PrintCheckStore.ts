import type { DesignIssue } from '@label-designer/generator/design/issue';
import type { Model } from '@label-designer/generator/model/model';
import type { PrintCheck, PrintMark } from '@label-designer/generator/print/printCheck';
import type { Printer } from '@label-designer/generator/print/printer';
import { makeAutoObservable, observableRef, reaction } from 'mobx';
import type { PreviewStore } from './PreviewStore';

/** The time that the viewport gets to draw a new model before the check starts. */
export const CHECK_DELAY_MS = 100;

export type CheckFunction = (model: Model, printer: Printer, signal: AbortSignal) => Promise<PrintCheck>;

/** Checks each previewed model against the printer. An edit cancels the check, so no build waits for it. */
export class PrintCheckStore {
  private lastCheck: (PrintCheck & { model: Model }) | null = null;
  private controller?: AbortController;
  private delayTimer?: ReturnType<typeof setTimeout>;
  private readonly stopObserving: () => void;

  constructor(
    private readonly preview: Pick<PreviewStore, 'model' | 'isPending'>,
    getPrinter: () => Printer,
    private readonly checkModel: CheckFunction,
  ) {
    makeAutoObservable<this, 'lastCheck' | 'preview' | 'controller' | 'delayTimer'>(this, {
      lastCheck: observableRef,
      preview: false,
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
      if (!signal.aborted) this.setLastCheck({ ...check, model });
    } catch (error) {
      if (signal.aborted) return;
      console.error('The print check failed', error);
      this.setLastCheck(null);
    }
  }

  private cancelCheck(): void {
    clearTimeout(this.delayTimer);
    this.controller?.abort();
  }

  private setLastCheck(check: (PrintCheck & { model: Model }) | null): void {
    this.lastCheck = check;
  }
}
