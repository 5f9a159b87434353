import { MAX_LABEL_COUNT } from './batchList';
import { ListError, TOO_MANY_LABELS_MESSAGE } from './ListError';
import type { ListTable } from './parseList';

/** The fields of the range form, as typed. */
export interface NumberedRange {
  prefix: string;
  /** Leading zeros set the least number of digits: "007" is followed by "008". */
  first: string;
  last: string;
  /** If not empty, each row gets a second cell: this link with the number at its end. */
  linkPrefix: string;
}

const WHOLE_NUMBER = /^\d{1,9}$/;
const RANGE_PHRASE = /^(.{0,120}?)(\d{1,9}) to (?:\1)?(\d{1,9})$/i;

/** A word is followed by a space ("Table 1"), but a single letter or a sign is not ("A1", "B-1", "#1"). */
function addSeparator(prefix: string): string {
  return /[^\s\d#/-]{2}$/.test(prefix) ? `${prefix} ` : prefix;
}

/** Returns a row for each number, counting up or down. Throws a `ListError` if `range` is invalid. */
export function expandRange({ prefix, first, last, linkPrefix }: NumberedRange): ListTable {
  const [firstDigits, lastDigits] = [first.trim(), last.trim()];
  if (!WHOLE_NUMBER.test(firstDigits) || !WHOLE_NUMBER.test(lastDigits)) {
    throw new ListError('Enter a whole number in From and in To.');
  }
  const difference = Number(lastDigits) - Number(firstDigits);
  const rowCount = Math.abs(difference) + 1;
  if (rowCount > MAX_LABEL_COUNT) throw new ListError(TOO_MANY_LABELS_MESSAGE);

  const minDigitCount = [firstDigits, lastDigits].find((digits) => /^0\d/.test(digits))?.length ?? 1;
  const textPrefix = addSeparator(prefix.trimStart());
  const link = linkPrefix.trim();
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const digits = String(Number(firstDigits) + Math.sign(difference) * index).padStart(minDigitCount, '0');
    return link === '' ? [textPrefix + digits] : [textPrefix + digits, link + digits];
  });
  return { skippedRows: [], rows, hasHeader: false };
}

/** Returns the range that `text` spells out, such as "Table 1 to 12", or `null` if it is anything else. */
export function parseRangePhrase(text: string): NumberedRange | null {
  const match = RANGE_PHRASE.exec(text.trim());
  return match && { prefix: match[1], first: match[2], last: match[3], linkPrefix: '' };
}
