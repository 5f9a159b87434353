import { area } from 'clipper2-ts';
import { formatLength } from '../design/length';
import { LIMITS } from '../design/limits';
import type { DesignParams } from '../design/params';
import { toMillimetres } from '../geometry/grid';
import type { Model } from '../model/model';
import type { Task } from '../task/task';
import { findLabelFont } from '../text/fontCatalog';
import { type FineDetail, findFineDetail, getGapRule, getStrokeRule } from './fineDetail';
import type { FeatureRule } from './narrowFeatures';
import type { Printer } from './printer';
import { type CandidateFix, type Problem, roundUpToStep } from './problem';

/** A fix aims this far past the limit, because auto-fit shrinks thickened text a little. */
const SAFETY_FACTOR = 1.1;
/** Enlarging can reveal features that were too short to count, so a larger size is tried as well. */
const ENLARGEMENT_FACTORS = [1, 1.5];
/** The narrowest feature can call for a huge scale, so these are tried first, with thickening for the rest. */
const MODEST_SCALES = [1.25, 1.5, 2];
const LINE_SPACING_INCREASE = 0.1;

/** What the narrowest feature of one kind lacks, as a width and as a scale. */
interface Shortfall {
  widthMm: number;
  scale: number;
}

export function* findLetterProblem(model: Model, { nozzleMm }: Printer): Task<Problem | null> {
  const details = yield* findFineDetail(model.letters, nozzleMm);
  const strokes = measureShortfall(details, 'thinStroke', getStrokeRule(nozzleMm));
  const gaps = measureShortfall(details, 'narrowGap', getGapRule(nozzleMm));
  if (!strokes && !gaps) return null;

  const nozzle = `your ${formatLength(nozzleMm)} nozzle`;
  const gapNote = gaps ? ', and some gaps may fill in' : '';
  const scale = Math.max(strokes?.scale ?? 1, gaps?.scale ?? 1);
  return {
    field: 'fontSizeMm',
    message: strokes
      ? `Some strokes are thinner than ${nozzle} and may not print${gapNote}`
      : `Some gaps in the text are too narrow for ${nozzle} and may fill in`,
    candidateFixes: [
      ...(strokes ? listThickeningFixes(model, strokes, nozzleMm) : []),
      ...(gaps && !strokes ? listOpeningFixes(model.params, gaps) : []),
      ...MODEST_SCALES.filter((modestScale) => modestScale < scale).flatMap((modestScale) =>
        listModestEnlargingFixes(model, modestScale, strokes, nozzleMm),
      ),
      ...ENLARGEMENT_FACTORS.flatMap((factor) => listEnlargingFixes(model.params, factor * scale)),
    ],
  };
}

function measureShortfall(
  details: FineDetail[],
  kind: FineDetail['kind'],
  rule: FeatureRule,
): Shortfall | null {
  const widths = details
    .filter((detail) => detail.kind === kind)
    .flatMap(({ features }) => features.map(({ minWidth }) => minWidth));
  if (widths.length === 0) return null;
  const minWidth = Math.max(1, Math.min(...widths));
  const targetWidth = SAFETY_FACTOR * rule.maxWidth;
  return { widthMm: toMillimetres(targetWidth - minWidth), scale: targetWidth / minWidth };
}

function listThickeningFixes(model: Model, strokes: Shortfall, nozzleMm: number): CandidateFix[] {
  const { params } = model;
  const strokeOffsetMm = roundUpToStep('strokeOffsetMm', params.strokeOffsetMm + strokes.widthMm / 2);
  const letterSpacingMm = roundUpToStep(
    'letterSpacingMm',
    Math.max(0, params.letterSpacingMm) + strokes.widthMm,
  );
  const isAcceptable = createCounterTest(model, nozzleMm);

  const fixes: CandidateFix[] = [{ label: 'Thicken the letters', patch: { strokeOffsetMm }, isAcceptable }];
  if (!hasJoinedLetters(params)) {
    const patch = { strokeOffsetMm, letterSpacingMm };
    fixes.push({ label: 'Thicken and space the letters', patch, isAcceptable });
  }
  return fixes;
}

/** Returns fixes that enlarge the letters by `scale`, and thicken them by what their `strokes` still lack. */
function listModestEnlargingFixes(
  model: Model,
  scale: number,
  strokes: Shortfall | null,
  nozzleMm: number,
): CandidateFix[] {
  const fixes = listEnlargingFixes(model.params, scale);
  if (!strokes || strokes.scale <= scale) return fixes;
  const remainderMm = (strokes.widthMm * (strokes.scale - scale)) / (strokes.scale - 1);
  const strokeOffsetMm = roundUpToStep(
    'strokeOffsetMm',
    scale * model.params.strokeOffsetMm + remainderMm / 2,
  );
  const isAcceptable = createCounterTest(model, nozzleMm);
  return fixes.map(({ label, patch }) => ({ label, patch: { ...patch, strokeOffsetMm }, isAcceptable }));
}

/** A counter that closes completely leaves no gap to warn about, so the test counts them. Only specks may close. */
function createCounterTest(model: Model, nozzleMm: number): (fixedModel: Model) => boolean {
  const counterCount = countHoles(model, getGapRule(nozzleMm).maxWidth ** 2);
  return (fixedModel) => countHoles(fixedModel, 0) >= counterCount;
}

function listOpeningFixes(params: DesignParams, gaps: Shortfall): CandidateFix[] {
  const fixes: CandidateFix[] = [];
  if (params.strokeOffsetMm > 0) {
    const strokeOffsetMm = Math.max(
      0,
      -roundUpToStep('strokeOffsetMm', gaps.widthMm / 2 - params.strokeOffsetMm),
    );
    fixes.push({ label: 'Thin the letters', patch: { strokeOffsetMm } });
    if (strokeOffsetMm > 0) fixes.push({ label: 'Thin the letters', patch: { strokeOffsetMm: 0 } });
  }
  if (params.letterSpacingMm < 0) {
    fixes.push({ label: 'Reset the letter spacing', patch: { letterSpacingMm: 0 } });
  }
  if (!hasJoinedLetters(params)) {
    const letterSpacingMm = roundUpToStep(
      'letterSpacingMm',
      Math.max(0, params.letterSpacingMm) + gaps.widthMm,
    );
    fixes.push({ label: 'Space the letters', patch: { letterSpacingMm } });
  }
  if (params.wordWrap || params.text.includes('\n')) {
    const lineSpacing = roundUpToStep('lineSpacing', Math.max(1, params.lineSpacing + LINE_SPACING_INCREASE));
    fixes.push({ label: 'Space the lines', patch: { lineSpacing } });
  }
  return fixes;
}

function listEnlargingFixes(params: DesignParams, scale: number): CandidateFix[] {
  const fontSizeMm = roundUpToStep('fontSizeMm', scale * params.fontSizeMm);
  const textScale = fontSizeMm / params.fontSizeMm;
  const heightMm = Math.min(LIMITS.heightMm.max, Math.ceil(textScale * params.heightMm));
  const widthMm = Math.min(LIMITS.widthMm.max, Math.ceil(textScale * params.widthMm));
  return [
    { label: 'Enlarge the text', patch: { fontSizeMm } },
    {
      label: 'Enlarge the label and its text',
      patch: params.autoWidth ? { fontSizeMm, heightMm } : { fontSizeMm, heightMm, widthMm },
    },
  ];
}

/** Letter spacing would break the joins of a script font. */
function hasJoinedLetters({ fontId }: DesignParams): boolean {
  return findLabelFont(fontId)?.category === 'script';
}

function countHoles({ letters }: Model, minArea: number): number {
  return letters.flatMap(({ region }) => region).filter((contour) => -area(contour) > minArea).length;
}
