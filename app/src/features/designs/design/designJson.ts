import { getThumbnailKey } from '@label-designer/api/fileKeys';
import { batchListSchema } from '@label-designer/generator/batch/batchList';
import { completeParams, storedParamsSchema } from '@label-designer/generator/design/completeParams';
import { findTemplate } from '@label-designer/generator/design/templates';
import { type } from 'arktype';
import stringify from 'safe-stable-stringify';
import {
  conflictSchema,
  type Design,
  DESIGN_SCHEMA_VERSION,
  designExportSchema,
  timestampSchema,
} from './design';
import { DESIGN_MIGRATIONS, migrateDesign } from './migrateDesign';

/** `newer`: a later release of the app wrote the design. */
export type UnreadableCause = 'corrupt' | 'newer';

export type ParseResult =
  { ok: true; design: Design } | { ok: false; cause: UnreadableCause; name: string | null };

const versionedJsonSchema = type('string.json.parse').to({
  schemaVersion: 'number.integer >= 1',
  'name?': 'unknown',
});

const storedDesignSchema = type({
  name: 'string > 0',
  templateId: 'string',
  params: storedParamsSchema,
  updatedAt: timestampSchema,
  'createdAt?': timestampSchema,
  'batchList?': batchListSchema.or('null'),
  'exports?': designExportSchema.array(),
  'conflict?': conflictSchema.or('null'),
  'syncState?': 'unknown',
});

/** `id` and `ownerId` come from the key that `json` is stored under, and override its own. */
export function parseDesign(json: string, { id, ownerId }: Pick<Design, 'id' | 'ownerId'>): ParseResult {
  const versionedDocument = versionedJsonSchema(json);
  if (versionedDocument instanceof type.errors) return { ok: false, cause: 'corrupt', name: null };

  const name = typeof versionedDocument.name === 'string' ? versionedDocument.name : null;
  if (versionedDocument.schemaVersion > DESIGN_SCHEMA_VERSION) return { ok: false, cause: 'newer', name };

  const stored = storedDesignSchema(migrateDesign(versionedDocument, DESIGN_MIGRATIONS));
  if (stored instanceof type.errors) return { ok: false, cause: 'corrupt', name };
  if (!findTemplate(stored.templateId)) return { ok: false, cause: 'newer', name };

  // Undeclared fields are kept, so that a save does not remove what another client wrote.
  const { syncState, ...sharedFields } = stored;
  const design: Design = {
    ...sharedFields,
    schemaVersion: DESIGN_SCHEMA_VERSION,
    id,
    ownerId,
    params: completeParams(stored.templateId, stored.params),
    batchList: stored.batchList ?? null,
    createdAt: stored.createdAt ?? stored.updatedAt,
    thumbnailKey: getThumbnailKey(ownerId, id),
    exports: stored.exports ?? [],
    conflict: stored.conflict ?? null,
  };
  return { ok: true, design };
}

/** Sorts the keys, so that equal designs have equal ETags on every device. */
export function serializeDesign(design: Design): string {
  return stringify(design);
}
