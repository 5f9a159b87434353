import { hasKnownHeadings, isNumberOrLink } from './header';
import { NO_DELIMITER } from './splitCells';

/** In order of preference: text often holds commas, and almost never tabs. */
const DELIMITERS = ['\t', ';', ','];

const SAMPLE_LINE_COUNT = 50;

/** A quoted cell or a Wi-Fi payload, whose punctuation is not a delimiter. */
const OPAQUE_TEXT = /(^|[\t;,]) *(?:"[^"]*(?:""[^"]*)*"|WIFI:.*?;;)/gm;

/** A comma as prose has it, in "O'Neil, Sam". A program writes none of the spaces, or pads both sides. */
const PROSE_COMMA = /[^\s",], +(?=[^\s",])/g;

/** Returns the first lines that hold any text, with each piece of opaque text emptied. */
function sampleLines(text: string): string[] {
  const lines = text.replace(OPAQUE_TEXT, (match, delimiter: string) =>
    // A quoted heading must stay recognisable.
    /[\t;,\n]/.test(match.slice(delimiter.length)) ? `${delimiter}"…"` : match,
  );
  return lines
    .split('\n')
    .filter((line) => /[^\s;,"]/.test(line))
    .slice(0, SAMPLE_LINE_COUNT);
}

function splitLine(line: string, delimiter: string): string[] {
  return line.split(delimiter).map((cell) => cell.replace(/"/g, '').trim());
}

/** Returns whether commas that are followed by a space still separate columns. */
function isTypedTable(rows: string[][]): boolean {
  const hasManyColumns =
    rows.length > 1 && rows.every((row) => row.length > 2 && row.length === rows[0].length);
  return hasManyColumns || rows.every((row) => row.some(isNumberOrLink));
}

/** Returns the number of `lines` that `delimiter` splits, or 0 if it seems to be part of the text. */
function scoreDelimiter(lines: string[], delimiter: string): number {
  const splitLines = lines.filter((line) => line.includes(delimiter));
  const rows = splitLines.map((line) => splitLine(line, delimiter));
  const filledRows = rows.filter((row) => row.filter((cell) => cell !== '').length > 1);
  // A row that is left with one cell, after a stray tab for example, is weaker evidence.
  const score = rows.length + filledRows.length;

  if (filledRows.slice(0, 2).some(hasKnownHeadings)) return score;
  if (2 * rows.length <= lines.length) return 0;
  const proseLines = splitLines.filter((line) => !line.replace(PROSE_COMMA, '').includes(','));
  const isProse = delimiter === ',' && 2 * proseLines.length > splitLines.length;
  return isProse && !isTypedTable(rows) ? 0 : score;
}

/** Returns the delimiter of `text`, or `NO_DELIMITER` for a list of one column. */
export function detectDelimiter(text: string): string {
  const lines = sampleLines(text);
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(lines, delimiter));
  const bestScore = Math.max(...scores);
  return bestScore === 0 ? NO_DELIMITER : DELIMITERS[scores.indexOf(bestScore)];
}
