import type { DesignFix } from '../design/issue';
import { formatLength, roundLength } from '../design/length';
import { LIMITS } from '../design/limits';
import type { Shape } from '../design/options';
import type { DesignParams } from '../design/params';
import { bisectWithTask } from '../content/bisect';
import type { Task } from '../task/task';
import { resizeDesign, widenDesign } from './layoutDesign';

const MAX_SIZE_MM = LIMITS.widthMm.max;

/** Growing one side alone would distort these. */
const CURVED_SHAPES: Shape[] = ['oval', 'heart'];

type SizeTest = (widthMm: number, heightMm: number) => Task<boolean>;

/** Returns a small valid size: wider if that is enough, else taller, else both. */
function* findSize(params: DesignParams, isValid: SizeTest): Task<[number, number] | null> {
  const { widthMm, heightMm } = params;
  const findWidth = (validWidthMm: number, fixedHeightMm: number) =>
    bisectWithTask(validWidthMm, Math.ceil(widthMm), (width) => isValid(width, fixedHeightMm));
  const findHeight = (fixedWidthMm: number, validHeightMm: number) =>
    bisectWithTask(validHeightMm, Math.ceil(heightMm), (height) => isValid(fixedWidthMm, height));

  const isCurved = CURVED_SHAPES.includes(params.shape);
  if (!isCurved && (yield* isValid(MAX_SIZE_MM, heightMm)))
    return [yield* findWidth(MAX_SIZE_MM, heightMm), heightMm];
  if (!isCurved && (yield* isValid(widthMm, MAX_SIZE_MM)))
    return [widthMm, yield* findHeight(widthMm, MAX_SIZE_MM)];
  if (!(yield* isValid(MAX_SIZE_MM, MAX_SIZE_MM))) return null;

  const growLength = (lengthMm: number, growthMm: number) =>
    Math.min(MAX_SIZE_MM, Math.ceil(lengthMm) + growthMm);
  const growthMm = yield* bisectWithTask(MAX_SIZE_MM, 0, (growth) =>
    isValid(growLength(widthMm, growth), growLength(heightMm, growth)),
  );
  const newHeightMm = yield* findHeight(growLength(widthMm, growthMm), growLength(heightMm, growthMm));
  return [yield* findWidth(growLength(widthMm, growthMm), newHeightMm), newHeightMm];
}

/** Returns a fix that enlarges the design until it passes `isValid`, or `undefined` if no size does. */
export function* findSizeFix(
  params: DesignParams,
  isValid: (resized: DesignParams) => Task<boolean>,
): Task<DesignFix | undefined> {
  const size = yield* findSize(widenDesign(params), (widthMm, heightMm) =>
    isValid(resizeDesign(params, { widthMm, heightMm })),
  );
  if (!size) return undefined;
  const { widthMm, heightMm } = resizeDesign(params, { widthMm: size[0], heightMm: size[1] });
  return params.autoWidth
    ? { label: `Make it ${formatLength(heightMm)} high`, patch: { heightMm } }
    : {
        label: `Resize to ${roundLength(widthMm)} × ${formatLength(heightMm)}`,
        patch: { widthMm, heightMm },
      };
}
