import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { utf8toString } from '@exodus/bytes/utf8.js';
import { ListError } from './ListError';

const MAX_LIST_BYTES = 1_000_000;

/** The starts of PDF, RTF, HTML and XML files, which decode as text but are not lists. */
const DOCUMENT_SIGNATURE = /^\s*(?:%PDF-|\{\\rtf|<\?xml|<!doctype|<html|<table)/i;

/** Throws a `ListError` if `byteCount` is over the limit. */
export function assertListSize(byteCount: number): void {
  if (byteCount > MAX_LIST_BYTES) {
    throw new ListError('A list can be up to 1 MB. Keep only the rows and columns that you need.');
  }
}

/** Excel saves "CSV" as Windows-1252, and "CSV UTF-8" and "Unicode Text" with a byte order mark. */
function decodeText(bytes: Uint8Array): string {
  try {
    return utf8toString(bytes);
  } catch {
    return legacyHookDecode(bytes, 'windows-1252');
  }
}

/** Returns the text of a list file. Throws a `ListError` if it is too large or is not plain text. */
export function decodeList(bytes: Uint8Array): string {
  assertListSize(bytes.length);
  const text = decodeText(bytes);
  if (text.includes('\0') || DOCUMENT_SIGNATURE.test(text)) {
    throw new ListError(
      'This is a workbook or another file that isn’t plain text. Save it as CSV (UTF-8), or copy its cells and paste them here.',
    );
  }
  return text;
}
