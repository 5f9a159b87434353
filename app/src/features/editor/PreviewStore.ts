import type { DesignIssue } from '@label-designer/generator/design/issue';
import type { DesignParams } from '@label-designer/generator/design/params';
import type { BuildResult, Model } from '@label-designer/generator/model/model';
import { makeAutoObservable, observableRef, reaction } from 'mobx';

export const BUILD_DEBOUNCE_MS = 150;
export const SPINNER_DELAY_MS = 300;

export type BuildFunction = (params: DesignParams, signal: AbortSignal) => Promise<BuildResult>;

interface Build {
  params: DesignParams;
  controller: AbortController;
  result: Promise<BuildResult>;
}

/** Keeps a model in step with the parameters that `getParams` returns. */
export class PreviewStore {
  /** The last valid model. It is stale while `errors` is not empty or a build is pending. */
  model: Model | null = null;
  /** The errors of the last completed build. */
  errors: DesignIssue[] = [];
  /** Whether the running build has taken longer than `SPINNER_DELAY_MS`. */
  isSlow = false;
  /** Whether the last build threw, as when a font file cannot be read. */
  hasFailed = false;
  /** Whether an edit is still waiting for its build. */
  isPending = true;
  /** The font size of `model` if auto-fit reduced it. */
  fittedFontSizeMm: number | null = null;

  private latestBuild: Build | null = null;
  private debounceTimer?: ReturnType<typeof setTimeout>;
  private spinnerTimer?: ReturnType<typeof setTimeout>;
  private readonly stopObserving: () => void;

  constructor(
    private readonly getParams: () => DesignParams,
    private readonly buildDesign: BuildFunction,
  ) {
    makeAutoObservable<this, 'latestBuild' | 'debounceTimer' | 'spinnerTimer' | 'getParams'>(this, {
      model: observableRef,
      errors: observableRef,
      latestBuild: false,
      debounceTimer: false,
      spinnerTimer: false,
      getParams: false,
    });
    this.stopObserving = reaction(getParams, () => this.scheduleBuild());
    this.startBuild();
  }

  /** Returns the result for the parameters that are current when the promise resolves. */
  async getCurrentResult(): Promise<BuildResult> {
    const build = this.latestBuild ?? this.startBuild();
    await Promise.allSettled([build.result]);
    return build.controller.signal.aborted ? this.getCurrentResult() : build.result;
  }

  retry(): void {
    this.startBuild();
  }

  dispose(): void {
    this.stopObserving();
    this.cancelBuild();
  }

  private scheduleBuild(): void {
    this.cancelBuild();
    this.debounceTimer = setTimeout(() => this.startBuild(), BUILD_DEBOUNCE_MS);
  }

  private startBuild(): Build {
    this.cancelBuild();
    const params = this.getParams();
    const controller = new AbortController();
    const build = { params, controller, result: this.buildDesign(params, controller.signal) };
    this.latestBuild = build;
    this.hasFailed = false;
    this.spinnerTimer = setTimeout(() => this.markSlow(), SPINNER_DELAY_MS);
    build.result.then(
      (result) => this.completeBuild(build, result),
      (error: unknown) => this.failBuild(build, error),
    );
    return build;
  }

  private cancelBuild(): void {
    clearTimeout(this.debounceTimer);
    clearTimeout(this.spinnerTimer);
    this.latestBuild?.controller.abort();
    this.latestBuild = null;
    this.isPending = true;
  }

  private markSlow(): void {
    this.isSlow = true;
  }

  private completeBuild(build: Build, result: BuildResult): void {
    if (build !== this.latestBuild) return;
    this.endBuild();
    this.errors = result.ok ? [] : result.errors;
    if (!result.ok) return;
    const { fontSizeMm } = result.model.params;
    this.model = result.model;
    this.fittedFontSizeMm = fontSizeMm < build.params.fontSizeMm ? fontSizeMm : null;
  }

  private failBuild(build: Build, error: unknown): void {
    if (build !== this.latestBuild) return;
    console.error('The preview build failed', error);
    this.endBuild();
    this.latestBuild = null;
    this.errors = [];
    this.hasFailed = true;
  }

  private endBuild(): void {
    clearTimeout(this.spinnerTimer);
    this.isSlow = false;
    this.isPending = false;
  }
}
