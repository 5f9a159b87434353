import { makeAutoObservable, observableRef } from 'mobx';

export const MAX_UNDO_STEP_COUNT = 200;

/** Consecutive changes with the same `key` form one undo step, while they are under `timeoutMs` apart. */
export interface StepGroup {
  key: string;
  timeoutMs: number;
}

/** A value with undo and redo. States are immutable. */
export class UndoHistory<State> {
  present: State;
  private past: State[] = [];
  private future: State[] = [];
  private openStep: { key: string; expiryTime: number } | null = null;

  constructor(initialState: State) {
    this.present = initialState;
    makeAutoObservable<this, 'past' | 'future' | 'openStep'>(this, {
      present: observableRef,
      past: observableRef,
      future: observableRef,
      openStep: false,
    });
  }

  get canUndo(): boolean {
    return this.past.length > 0;
  }

  get canRedo(): boolean {
    return this.future.length > 0;
  }

  push(state: State, group?: StepGroup): void {
    const now = Date.now();
    const continuesStep = this.openStep && this.openStep.key === group?.key && now < this.openStep.expiryTime;
    if (!continuesStep) this.past = [...this.past, this.present].slice(-MAX_UNDO_STEP_COUNT);
    this.present = state;
    this.future = [];
    this.openStep = group ? { key: group.key, expiryTime: now + group.timeoutMs } : null;
  }

  /** Makes the next change start a new step. */
  endStep(): void {
    this.openStep = null;
  }

  undo(): void {
    const previousState = this.past.at(-1);
    if (previousState === undefined) return;
    this.future = [...this.future, this.present];
    this.past = this.past.slice(0, -1);
    this.present = previousState;
    this.endStep();
  }

  redo(): void {
    const nextState = this.future.at(-1);
    if (nextState === undefined) return;
    this.past = [...this.past, this.present];
    this.future = this.future.slice(0, -1);
    this.present = nextState;
  }
}
