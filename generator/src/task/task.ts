/**
 * A computation that yields between steps, so that its caller can keep the JS thread responsive
 * or cancel it. A step may yield the completed fraction of the task, from 0 to 1.
 */
export type Task<Result> = Generator<number | void, Result, void>;

/** Runs `task` to completion without pausing. */
export function runTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Calls `processRange` for consecutive ranges of `itemCount` items, and yields between the calls. */
export function* runInSteps(
  itemCount: number,
  itemsPerStep: number,
  processRange: (start: number, end: number) => void,
): Task<void> {
  for (let start = 0; start < itemCount; start += itemsPerStep) {
    if (start > 0) yield;
    processRange(start, Math.min(start + itemsPerStep, itemCount));
  }
}
