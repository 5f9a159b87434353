import { batchListSchema } from '@label-designer/generator/batch/batchList';
import { completeParams, storedParamsSchema } from '@label-designer/generator/design/completeParams';
import { type } from 'arktype';
import type { DesignContent, DesignRef } from '../designs/design/design';
import { designRefSchema } from '../designs/design/design';

const DRAFT_VERSION = 1;

/** The unsaved state of one document. */
export interface Draft {
  id: string;
  /** `null` for a guest's draft. */
  ownerId: string | null;
  /** The saved design that the draft changes, if any. */
  savedDesign: { ref: DesignRef; name: string } | null;
  content: DesignContent;
  updatedAt: string;
}

const storedDraftSchema = type('string.json.parse').to({
  version: type.unit(DRAFT_VERSION),
  id: 'string',
  ownerId: 'string | null',
  savedDesign: type({ ref: designRefSchema, name: 'string' }).or('null'),
  content: { templateId: 'string', params: storedParamsSchema, batchList: batchListSchema.or('null') },
  updatedAt: 'string.date.iso',
});

export function serializeDraft(draft: Draft): string {
  return JSON.stringify({ version: DRAFT_VERSION, ...draft });
}

/** Returns `null` if `json` is corrupt or has another version. */
export function parseDraft(json: string): Draft | null {
  const storedDraft = storedDraftSchema(json);
  if (storedDraft instanceof type.errors) return null;
  const { version, content, ...draft } = storedDraft;
  return { ...draft, content: { ...content, params: completeParams(content.templateId, content.params) } };
}
