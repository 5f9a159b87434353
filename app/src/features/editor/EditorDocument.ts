import type { BatchList } from '@label-designer/generator/batch/batchList';
import { applyEdit } from '@label-designer/generator/design/editDesign';
import type { DesignParams } from '@label-designer/generator/design/params';
import type { Template } from '@label-designer/generator/design/template';
import { findTemplate, getTemplate } from '@label-designer/generator/design/templates';
import type { Printer } from '@label-designer/generator/print/printer';
import { compareStructural, makeAutoObservable, observableRef } from 'mobx';
import type { Design, DesignContent } from '../designs/design/design';
import { createDesignRef } from '../designs/design/revision';
import type { Draft } from './draft';
import type { GeneratorClient } from './GeneratorClient';
import { PreviewStore } from './PreviewStore';
import { PrintCheckStore } from './PrintCheckStore';
import { UndoHistory } from './UndoHistory';

/** The pause after which typing starts a new undo step. */
export const TYPING_TIMEOUT_MS = 1000;

/** The template of a design whose own is unknown to this release. It locks no field. */
const FALLBACK_TEMPLATE_ID = 'nameplate';

export interface DocumentSource extends Omit<Draft, 'updatedAt'> {
  /** The content that counts as unchanged. `null` for a resumed draft, which is unsaved as it stands. */
  baseline: DesignContent | null;
}

/** The design that is open in the Editor. */
export class EditorDocument {
  /** The id of its draft. */
  readonly id: string;
  readonly template: Template;
  readonly history: UndoHistory<DesignParams>;
  readonly preview: PreviewStore;
  readonly printCheck: PrintCheckStore;
  ownerId: string | null;
  savedDesign: Draft['savedDesign'];
  batchList: BatchList | null;
  private readonly templateId: string;
  private baseline: DesignContent | null;

  constructor(source: DocumentSource, generator: GeneratorClient, getPrinter: () => Printer) {
    this.id = source.id;
    this.ownerId = source.ownerId;
    this.savedDesign = source.savedDesign;
    this.baseline = source.baseline;
    this.templateId = source.content.templateId;
    this.template = findTemplate(this.templateId) ?? getTemplate(FALLBACK_TEMPLATE_ID);
    this.batchList = source.content.batchList;
    this.history = new UndoHistory(source.content.params);
    this.preview = new PreviewStore(() => this.history.present, generator.buildDesign);
    this.printCheck = new PrintCheckStore(this.preview, getPrinter, generator.checkModel);
    makeAutoObservable<this, 'baseline'>(this, {
      template: false,
      savedDesign: observableRef,
      batchList: observableRef,
      baseline: observableRef,
    });
  }

  /** The parameters as typed, which may be invalid. */
  get params(): DesignParams {
    return this.history.present;
  }

  get content(): DesignContent {
    return { templateId: this.templateId, params: this.params, batchList: this.batchList };
  }

  get name(): string {
    return this.savedDesign?.name ?? this.template.name;
  }

  get designId(): string | null {
    return this.savedDesign?.ref.id ?? null;
  }

  get hasUnsavedChanges(): boolean {
    return !compareStructural(this.content, this.baseline);
  }

  /** Applies `patch` as one undo step. */
  update(patch: Partial<DesignParams>): void {
    this.applyPatch(patch);
  }

  /** Applies a keystroke. One burst of typing in a field is one undo step. */
  updateByTyping(patch: Partial<DesignParams>): void {
    this.applyPatch(patch, TYPING_TIMEOUT_MS);
  }

  /** Applies one value of a drag, which is one undo step until `history.endStep` is called. */
  updateByDragging(patch: Partial<DesignParams>): void {
    this.applyPatch(patch, Infinity);
  }

  setBatchList(batchList: BatchList | null): void {
    this.batchList = batchList;
  }

  setOwner(ownerId: string): void {
    this.ownerId = ownerId;
  }

  setSavedDesign(savedDesign: Draft['savedDesign']): void {
    this.savedDesign = savedDesign;
  }

  /** Makes the document equal to the saved `design`. A change of parameters can be undone. */
  loadDesign(design: Design): void {
    if (!compareStructural(design.params, this.params)) this.history.push(design.params);
    this.history.endStep();
    this.batchList = design.batchList;
    this.savedDesign = { ref: createDesignRef(design), name: design.name };
    this.baseline = this.content;
  }

  dispose(): void {
    this.printCheck.dispose();
    this.preview.dispose();
  }

  private applyPatch(patch: Partial<DesignParams>, stepTimeoutMs?: number): void {
    const params = applyEdit(this.params, patch);
    if (compareStructural(params, this.params)) return;
    const key = Object.keys(patch).join();
    this.history.push(params, stepTimeoutMs === undefined ? undefined : { key, timeoutMs: stepTimeoutMs });
  }
}
