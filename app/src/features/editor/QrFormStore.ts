import {
  createEmptyQrContent,
  encodeQrPayload,
  parseQrPayload,
  type QrContent,
  type QrKind,
} from '@label-designer/generator/qr/qrPayload';
import { makeAutoObservable, observableRef } from 'mobx';
import type { EditorDocument } from './EditorDocument';

/** The QR forms' fields, which hold more than the payload does: a half-filled form, and the other forms. */
export class QrFormStore {
  private typedContent: QrContent | null = null;
  private readonly contentByKind: Partial<Record<QrKind, QrContent>> = {};

  constructor(private readonly document: Pick<EditorDocument, 'params' | 'update' | 'updateByTyping'>) {
    makeAutoObservable<this, 'typedContent' | 'contentByKind' | 'document'>(this, {
      typedContent: observableRef,
      contentByKind: false,
      document: false,
    });
  }

  /** The form as typed or, if the payload has changed in another way such as undo, the payload parsed. */
  get content(): QrContent {
    const { typedContent, payload } = this;
    return typedContent && encodeQrPayload(typedContent) === payload ? typedContent : parseQrPayload(payload);
  }

  private get payload(): string {
    return this.document.params.qrPayload ?? '';
  }

  setContent(content: QrContent): void {
    this.typedContent = content;
    this.document.updateByTyping({ qrPayload: encodeQrPayload(content) });
  }

  selectKind(kind: QrKind): void {
    this.contentByKind[this.content.kind] = this.content;
    this.typedContent = this.contentByKind[kind] ?? createEmptyQrContent(kind);
    this.document.update({ qrPayload: encodeQrPayload(this.typedContent) });
  }
}
