import { getDataRows, MAX_LABEL_COUNT, type BatchList } from '@label-designer/generator/batch/batchList';
import { createLabelParams, type ContentCheck } from '@label-designer/generator/batch/checkContent';
import { countLabels, readLabelRows, type LabelRow } from '@label-designer/generator/batch/labelRows';
import { RowChecker } from '@label-designer/generator/batch/RowChecker';
import type { DesignIssue } from '@label-designer/generator/design/issue';
import type { DesignParams } from '@label-designer/generator/design/params';
import type { Printer } from '@label-designer/generator/print/printer';
import { computedStruct, makeAutoObservable, observableRef, reaction } from 'mobx';
import { runTaskInSlices } from '../../../services/runTaskInSlices';
import type { EditorDocument } from '../../editor/EditorDocument';
import type { FontStore } from '../../fonts/FontStore';
import { loadRowFonts } from '../loadRowFonts';

export type RowFilter = 'all' | 'errors' | 'duplicates';

export interface RowView {
  index: number;
  cells: string[];
  quantity: number;
  duplicateOfIndex: number | null;
  error: Pick<DesignIssue, 'message' | 'fix'> | null;
}

export interface ListDependencies {
  document: Pick<EditorDocument, 'params' | 'batchList'>;
  fonts: Pick<FontStore, 'loadLibrary'>;
  getPrinter: () => Printer;
}

/** The rows of a document's list, each checked against the design as it is edited. */
export class ListStore {
  /** Whether the last check threw, as when a font file cannot be read. */
  hasCheckFailed = false;
  isChecking = true;
  /** By row index. They lag behind an edit until its check completes, so that errors do not flicker. */
  private checks: (ContentCheck | null)[] = [];
  private requestedFilter: RowFilter = 'all';
  /** The row that was edited last. It stays visible under a filter that it no longer matches. */
  private activeRowIndex: number | null = null;
  private controller = new AbortController();
  private readonly stopObserving: () => void;

  constructor(private readonly dependencies: ListDependencies) {
    makeAutoObservable<this, 'dependencies' | 'checks' | 'controller'>(this, {
      checks: observableRef,
      sampleParams: computedStruct,
      dependencies: false,
      controller: false,
    });
    this.stopObserving = reaction(
      () => [this.labelRows, this.checker],
      () => void this.checkRows(),
      { fireImmediately: true },
    );
  }

  get rows(): RowView[] {
    const dataRows = this.list ? getDataRows(this.list) : [];
    return this.labelRows.map(({ quantity, duplicateOfIndex, error }, index) => {
      const check = this.checks[index];
      const checkError = check && !check.ok ? check.error : null;
      return {
        index,
        cells: dataRows[index],
        quantity,
        duplicateOfIndex,
        error: error ? { message: error } : checkError,
      };
    });
  }

  get errorRows(): RowView[] {
    return this.rows.filter((row) => row.error !== null);
  }

  get duplicateRows(): RowView[] {
    return this.rows.filter((row) => row.duplicateOfIndex !== null);
  }

  get filter(): RowFilter {
    const isEmpty = this.selectRows(this.requestedFilter).length === 0 && this.activeRowIndex === null;
    return isEmpty ? 'all' : this.requestedFilter;
  }

  get visibleRows(): RowView[] {
    const matchingRows = new Set(this.selectRows(this.filter));
    return this.rows.filter((row) => matchingRows.has(row) || row.index === this.activeRowIndex);
  }

  get labelCount(): number {
    return countLabels(this.labelRows);
  }

  get isOverLimit(): boolean {
    return this.labelCount > MAX_LABEL_COUNT;
  }

  /** The smallest and largest font sizes among the rows that fit, or `null` if there are none. */
  get fontSizeRange(): { minMm: number; maxMm: number } | null {
    const sizes = this.checks.flatMap((check) => (check?.ok ? check.fontSizeMm : []));
    if (sizes.length === 0) return null;
    const minMm = Math.min(...sizes);
    return { minMm, maxMm: this.letterSizing === 'same' ? minMm : Math.max(...sizes) };
  }

  /** The parameters of the first label that can be built, or else the design's own. */
  get sampleParams(): DesignParams {
    const { params } = this.dependencies.document;
    const row = this.labelRows[this.checks.findIndex((check) => check?.ok)] as LabelRow | undefined;
    if (!row) return params;
    const fontSizeMm = this.fontSizeRange?.maxMm ?? params.fontSizeMm;
    return { ...createLabelParams(params, row.content, this.letterSizing), fontSizeMm };
  }

  setFilter(filter: RowFilter): void {
    this.requestedFilter = filter;
    this.activeRowIndex = null;
  }

  setActiveRow(rowIndex: number | null): void {
    // A filter that has run out of rows must not return with the edit.
    this.requestedFilter = this.filter;
    this.activeRowIndex = rowIndex;
  }

  retryCheck(): void {
    void this.checkRows();
  }

  dispose(): void {
    this.stopObserving();
    this.controller.abort();
  }

  private get list(): BatchList | null {
    return this.dependencies.document.batchList;
  }

  private get letterSizing(): BatchList['letterSizing'] {
    return this.list?.letterSizing ?? 'same';
  }

  private get labelRows(): LabelRow[] {
    return this.list ? readLabelRows(this.list, this.dependencies.document.params) : [];
  }

  private get checker(): RowChecker {
    return new RowChecker(
      this.dependencies.document.params,
      this.letterSizing,
      this.dependencies.getPrinter(),
    );
  }

  private selectRows(filter: RowFilter): RowView[] {
    return { all: this.rows, errors: this.errorRows, duplicates: this.duplicateRows }[filter];
  }

  private async checkRows(): Promise<void> {
    const { labelRows: rows, checker } = this;
    this.controller.abort();
    this.controller = new AbortController();
    const { signal } = this.controller;
    this.isChecking = true;
    try {
      const fonts = await loadRowFonts(
        this.dependencies.fonts,
        rows,
        this.dependencies.document.params.fontId,
      );
      const checks = await runTaskInSlices(checker.checkRows(rows, fonts), { signal });
      if (!signal.aborted) this.completeCheck(checks);
    } catch (error) {
      if (signal.aborted) return;
      console.warn('Checking the rows failed', error);
      this.completeCheck(null);
    }
  }

  private completeCheck(checks: (ContentCheck | null)[] | null): void {
    this.checks = checks ?? [];
    this.hasCheckFailed = checks === null;
    this.isChecking = false;
  }
}
