import { validateBrailleText } from '../braille/translateBraille';
import { validateQrParams } from '../qr/qrRules';
import { DEFAULT_FONT_ID, findLabelFont } from '../text/fontCatalog';
import { countCharacters, countLines, normalizeText, splitGraphemes } from '../text/normalizeText';
import { hasLetters } from './applicability';
import { snapBrickSize } from './brick';
import { getMountingDisabledReason } from './editDesign';
import type { DesignIssue } from './issue';
import { MAX_CHARACTER_COUNT, MAX_LINE_COUNT } from './limits';
import { PART_NAMES } from './options';
import type { DesignParams } from './params';
import { BASE_DEFAULTS } from './template';
import { validateLimits } from './validateLimits';
import { validateThickness } from './validateThickness';

const HEX_COLOR_PATTERN = /^#[0-9a-f]{6}$/i;

function truncateText(text: string): string {
  let characterCount = 0;
  return splitGraphemes(text)
    .filter((grapheme) => (grapheme === '\n' ? characterCount : ++characterCount) <= MAX_CHARACTER_COUNT)
    .join('')
    .trimEnd();
}

function joinExcessLines(text: string): string {
  const lines = text.split('\n');
  const lastLine = lines.slice(MAX_LINE_COUNT - 1).filter((line) => line !== '');
  return [...lines.slice(0, MAX_LINE_COUNT - 1), lastLine.join(' ')].join('\n');
}

function validateText(params: DesignParams): DesignIssue[] {
  const text = normalizeText(params.text);
  if (countLines(text) > MAX_LINE_COUNT) {
    const fix = { label: 'Join the last lines', patch: { text: joinExcessLines(text) } };
    return [{ field: 'text', message: `Use up to ${MAX_LINE_COUNT} lines`, fix }];
  }
  if (countCharacters(text) > MAX_CHARACTER_COUNT) {
    const fix = { label: `Keep the first ${MAX_CHARACTER_COUNT}`, patch: { text: truncateText(text) } };
    return [{ field: 'text', message: `Use up to ${MAX_CHARACTER_COUNT} characters`, fix }];
  }
  return params.embossMode === 'braille' ? validateBrailleText(text) : [];
}

function validateFont(params: DesignParams): DesignIssue[] {
  if (!hasLetters(params) || findLabelFont(params.fontId)) return [];
  const fix = { label: 'Use the standard font', patch: { fontId: DEFAULT_FONT_ID } };
  return [{ field: 'fontId', message: 'This font is not available', fix }];
}

function validateMounting(params: DesignParams): DesignIssue[] {
  const message = getMountingDisabledReason(params, params.mounting);
  if (message === null) return [];
  const fix: DesignIssue['fix'] =
    params.shape === 'brick'
      ? { label: 'Use studs', patch: { mounting: 'studs' } }
      : { label: 'Make it a brick', patch: { shape: 'brick' } };
  return [{ field: 'mounting', message, fix }];
}

function validateColors({ colors }: DesignParams): DesignIssue[] {
  const invalidParts = PART_NAMES.filter((part) => !HEX_COLOR_PATTERN.test(colors[part]));
  if (invalidParts.length === 0) return [];
  const validColors = { ...colors };
  for (const part of invalidParts) validColors[part] = BASE_DEFAULTS.colors[part];
  const fix = { label: 'Reset the colour', patch: { colors: validColors } };
  return [{ field: 'colors', message: 'A colour needs six hex digits, like #1E3A8A', fix }];
}

/** Returns the errors that need neither fonts nor geometry. `planDesign` adds the others. */
export function validateDesign(params: DesignParams): DesignIssue[] {
  const structureIssues = [...validateLimits(params), ...validateMounting(params)];
  const colorIssues = validateColors(params);
  return [
    ...validateText(params),
    ...validateFont(params),
    ...(structureIssues.length > 0 ? structureIssues : validateThickness(snapBrickSize(params))),
    ...(colorIssues.length === 0 && params.embossMode === 'qr' ? validateQrParams(params) : colorIssues),
  ];
}
