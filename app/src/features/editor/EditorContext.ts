import type { DesignIssue } from '@label-designer/generator/design/issue';
import type { DesignField, DesignParams } from '@label-designer/generator/design/params';
import { compareStructural, computed } from 'mobx';
import { createContext, useContext } from 'react';
import type { EditorDocument } from './EditorDocument';
import type { EditorViewStore } from './EditorViewStore';
import type { QrFormStore } from './QrFormStore';
import type { SavedDesignLink } from './SavedDesignLink';

export interface EditorContextValue {
  document: EditorDocument;
  link: SavedDesignLink;
  view: EditorViewStore;
  qrForm: QrFormStore;
}

export const EditorContext = createContext<EditorContextValue | null>(null);

export function useEditor(): EditorContextValue {
  const value = useContext(EditorContext);
  if (!value) throw new Error('useEditor was called outside an EditorContext provider');
  return value;
}

/** Subscribes the calling observer to the result of `select` alone, so other edits do not re-render it. */
export function useDocumentValue<Value>(select: (document: EditorDocument) => Value): Value {
  const { document } = useEditor();
  return computed(() => select(document), { equals: compareStructural }).get();
}

export function useParam<Field extends DesignField>(field: Field): DesignParams[Field] {
  return useDocumentValue(({ params }) => params[field]);
}

export function useFieldErrors(field: DesignField): DesignIssue[] {
  return useDocumentValue(({ preview }) => preview.errors.filter((error) => error.field === field));
}
