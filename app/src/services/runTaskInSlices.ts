import type { Task } from '@label-designer/generator/task/task';

/** The time after which a task gives the JS thread back: about one frame. */
export const SLICE_DURATION_MS = 12;

export class TaskCancelledError extends Error {
  override name = 'TaskCancelledError';
}

interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (completedFraction: number) => void;
}

/** Runs `task` in short slices. Rejects with `TaskCancelledError` once `signal` is aborted. */
export async function runTaskInSlices<Result>(
  task: Task<Result>,
  { signal, onProgress }: TaskOptions = {},
): Promise<Result> {
  let sliceEndTime = performance.now() + SLICE_DURATION_MS;
  let completedFraction: number | undefined;
  while (!signal?.aborted) {
    const step = task.next();
    if (step.done) return step.value;
    if (typeof step.value === 'number') completedFraction = step.value;
    if (performance.now() >= sliceEndTime) {
      if (completedFraction !== undefined) onProgress?.(completedFraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceEndTime = performance.now() + SLICE_DURATION_MS;
    }
  }
  throw new TaskCancelledError('The task was cancelled by its signal');
}
