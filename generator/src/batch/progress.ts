import type { Task } from '../task/task';

/** Runs `task` as the part of a longer one from `startFraction` to `endFraction`. */
export function* mapProgress<Result>(
  task: Task<Result>,
  startFraction: number,
  endFraction: number,
): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield typeof step.value === 'number'
      ? startFraction + step.value * (endFraction - startFraction)
      : undefined;
    step = task.next();
  }
  return step.value;
}
