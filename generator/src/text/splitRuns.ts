import bidiFactory from 'bidi-js';
import type { FontFace } from './FontFace';
import { splitGraphemes } from './normalizeText';
import { COMMON_SCRIPT, getGraphemeScript, listVisibleCodePoints } from './unicode';

const bidi = bidiFactory();

/** A part of a line that has one font, one script and one direction. */
export interface Run {
  /** In logical order, with brackets mirrored if the run is right-to-left. */
  text: string;
  face: FontFace;
  script: string;
  /** The bidirectional embedding level: odd for right-to-left. */
  level: number;
}

/** Splits `line` into runs, and returns them from left to right. */
export function splitRuns(line: string, selectFace: (grapheme: string) => FontFace): Run[] {
  const graphemes = splitGraphemes(line);
  const bidiText = graphemes.map(getBidiRepresentative).join('');
  const embedding = bidi.getEmbeddingLevels(bidiText);

  const runsByFirstIndex = new Map<number, Run>();
  let run: Run | undefined;
  for (const [index, grapheme] of graphemes.entries()) {
    if (listVisibleCodePoints(grapheme).length === 0) continue;
    const face = selectFace(grapheme);
    const script = getGraphemeScript(grapheme);
    const level = embedding.levels[index];
    if (!run || run.face !== face || run.level !== level || !canShareRun(run.script, script)) {
      run = { text: '', face, script, level };
      runsByFirstIndex.set(index, run);
    }
    if (script !== COMMON_SCRIPT) run.script = script;
    run.text += isRightToLeft(run) ? mirrorGrapheme(grapheme, face) : grapheme;
  }
  return bidi.getReorderedIndices(bidiText, embedding).flatMap((index) => runsByFirstIndex.get(index) ?? []);
}

export function isRightToLeft(run: Run): boolean {
  return run.level % 2 === 1;
}

/**
 * Returns one UTF-16 code unit with the bidirectional type of `grapheme`. bidi-js reads code units,
 * so it would take an emoji's surrogates for left-to-right letters.
 */
function getBidiRepresentative(grapheme: string): string {
  const [firstCharacter] = grapheme;
  if (firstCharacter.length === 1) return firstCharacter;
  return bidi.getBidiCharTypeName(firstCharacter) === 'L' ? 'a' : '*';
}

function canShareRun(runScript: string, script: string): boolean {
  return runScript === script || runScript === COMMON_SCRIPT || script === COMMON_SCRIPT;
}

function mirrorGrapheme(grapheme: string, face: FontFace): string {
  const mirroredGrapheme = bidi.getMirroredCharacter(grapheme);
  return mirroredGrapheme !== null && face.coversGrapheme(mirroredGrapheme) ? mirroredGrapheme : grapheme;
}
