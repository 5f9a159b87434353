import type { Task } from '../task/task';

/**
 * Returns the integer nearest to `target` that passes `isValid`, searching from `validValue`, which
 * must pass. The result always passes, but is the nearest only if `isValid` is monotonic.
 */
export function* bisect(
  validValue: number,
  target: number,
  isValid: (value: number) => boolean,
): Task<number> {
  if (validValue === target || isValid(target)) return target;
  let valid = validValue;
  let invalid = target;
  while (Math.abs(valid - invalid) > 1) {
    const middle = Math.floor((valid + invalid) / 2);
    if (isValid(middle)) valid = middle;
    else invalid = middle;
    yield;
  }
  return valid;
}
