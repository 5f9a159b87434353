import { LRUCache } from 'lru-cache';
import type { DesignParams } from '../design/params';
import type { Printer } from '../print/printer';
import type { Task } from '../task/task';
import type { FontLibrary } from '../text/FontLibrary';
import { MAX_LABEL_COUNT, type LetterSizing } from './batchList';
import { checkContent, createLabelParams, type ContentCheck } from './checkContent';
import { getContentKey, type LabelRow } from './labelRows';

/** Checks rows against one design. It caches by content, so that editing a row checks only that row again. */
export class RowChecker {
  private readonly cache = new LRUCache<string, ContentCheck>({ max: 2 * MAX_LABEL_COUNT });

  constructor(
    private readonly design: DesignParams,
    private readonly letterSizing: LetterSizing,
    private readonly printer: Printer,
  ) {}

  /** Returns a check for each of `rows`, or `null` for one that makes no label or already has an error. */
  *checkRows(rows: LabelRow[], fonts: FontLibrary): Task<(ContentCheck | null)[]> {
    const checks: (ContentCheck | null)[] = [];
    for (const row of rows) {
      checks.push(row.quantity === 0 || row.error !== null ? null : yield* this.checkRow(row, fonts));
      yield checks.length / rows.length;
    }
    return checks;
  }

  private *checkRow({ content }: LabelRow, fonts: FontLibrary): Task<ContentCheck> {
    const key = getContentKey(content);
    const check =
      this.cache.get(key) ??
      (yield* checkContent(createLabelParams(this.design, content, this.letterSizing), this.printer, fonts));
    this.cache.set(key, check);
    return check;
  }
}
