import type { Task } from '../task/task';

/**
 * Returns the integer nearest to `target` that passes `isValid`, searching from `validValue`, which
 * must pass. The result always passes, but is the nearest only if `isValid` is monotonic.
 */
export function bisect(
  validValue: number,
  target: number,
  isValid: (value: number) => boolean,
): Task<number> {
  return bisectWithTask(validValue, target, function* (value) {
    yield;
    return isValid(value);
  });
}

/** `bisect` for an `isValid` that takes several steps. */
export function* bisectWithTask(
  validValue: number,
  target: number,
  isValid: (value: number) => Task<boolean>,
): Task<number> {
  if (validValue === target || (yield* isValid(target))) return target;
  let valid = validValue;
  let invalid = target;
  while (Math.abs(valid - invalid) > 1) {
    const middle = Math.floor((valid + invalid) / 2);
    if (yield* isValid(middle)) valid = middle;
    else invalid = middle;
  }
  return valid;
}
