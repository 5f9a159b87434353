import { createBatchList } from '@label-designer/generator/batch/createBatchList';
import { assertListSize } from '@label-designer/generator/batch/decodeList';
import { setColumnRole } from '@label-designer/generator/batch/editBatchList';
import { ListError } from '@label-designer/generator/batch/ListError';
import {
  expandRange,
  parseRangePhrase,
  type NumberedRange,
} from '@label-designer/generator/batch/numberedRange';
import { parseListFile, parseListText, type ListTable } from '@label-designer/generator/batch/parseList';
import { makeAutoObservable, observableRef } from 'mobx';
import type { FilePicker } from '../../../services/FilePicker';
import type { EditorDocument } from '../../editor/EditorDocument';

export type SourceKind = 'list' | 'range';

type Document = Pick<EditorDocument, 'params' | 'setBatchList'>;

const UNREADABLE_FILE_MESSAGE =
  'That file could not be read. Try again, or copy its cells and paste them here.';

/** The fields from which a document's list is made. */
export class SourceForm {
  kind: SourceKind = 'list';
  text = '';
  range: NumberedRange = { prefix: 'Table', first: '1', last: '12', linkPrefix: '' };
  textError: string | null = null;
  fileError: string | null = null;

  constructor(private readonly document: Document) {
    makeAutoObservable<this, 'document'>(this, { range: observableRef, document: false });
  }

  get rangeResult(): ListTable | ListError {
    const linkPrefix = this.document.params.embossMode === 'qr' ? this.range.linkPrefix : '';
    return catchListError(() => expandRange({ ...this.range, linkPrefix }));
  }

  get canSubmit(): boolean {
    return this.kind === 'list' ? this.text.trim() !== '' : !(this.rangeResult instanceof ListError);
  }

  setKind(kind: SourceKind): void {
    this.kind = kind;
  }

  setText(text: string): void {
    this.text = text;
    this.textError = null;
    this.fileError = null;
  }

  updateRange(patch: Partial<NumberedRange>): void {
    this.range = { ...this.range, ...patch };
  }

  submit(): void {
    const result = this.kind === 'list' ? catchListError(() => parseTypedList(this.text)) : this.rangeResult;
    if (result instanceof ListError) return this.setTextError(result.message);
    const list = createBatchList(result, this.document.params);
    // The second column of a range is its link, whatever that looks like.
    const hasLinkColumn = this.kind === 'range' && list.columnRoles.length === 2;
    this.document.setBatchList(hasLinkColumn ? setColumnRole(list, 1, 'qrPayload') : list);
    if (this.kind === 'list') this.text = '';
  }

  /** Never rejects: a failure becomes `fileError`. */
  async importFile(filePicker: FilePicker): Promise<void> {
    this.setFileError(null);
    try {
      const file = await filePicker.pickFile();
      if (!file) return;
      assertListSize(file.sizeBytes);
      const table = parseListFile(await file.readBytes());
      this.document.setBatchList(createBatchList(table, this.document.params));
    } catch (error) {
      this.setFileError(error instanceof ListError ? error.message : UNREADABLE_FILE_MESSAGE);
    }
  }

  private setTextError(message: string): void {
    this.textError = message;
  }

  private setFileError(message: string | null): void {
    this.fileError = message;
  }
}

function parseTypedList(text: string): ListTable {
  const range = parseRangePhrase(text);
  return range ? expandRange(range) : parseListText(text);
}

function catchListError(readTable: () => ListTable): ListTable | ListError {
  try {
    return readTable();
  } catch (error) {
    if (error instanceof ListError) return error;
    throw error;
  }
}

const formByDocument = new WeakMap<Document, SourceForm>();

/** Returns the same form for as long as `document` is open, so that leaving the screen loses no typed text. */
export function getSourceForm(document: Document): SourceForm {
  const form = formByDocument.get(document) ?? new SourceForm(document);
  formByDocument.set(document, form);
  return form;
}
