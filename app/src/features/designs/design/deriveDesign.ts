import { getThumbnailKey } from '@label-designer/api/fileKeys';
import { v5 as createNameBasedUuid } from 'uuid';
import {
  type Conflict,
  type Design,
  DESIGN_SCHEMA_VERSION,
  type DesignContent,
  type DesignExport,
} from './design';
import { createCopyName } from './designName';
import { computeRevision } from './revision';

/** Part of the protocol: every device must derive the same id for the same conflict copy. */
const CONFLICT_COPY_NAMESPACE = '7d0c5e0a-3b1f-4c57-9a44-6f2de81b90c3';

export function createDesign(
  { templateId, params, batchList }: DesignContent,
  { id, ownerId, name, createdAt }: Pick<Design, 'id' | 'ownerId' | 'name' | 'createdAt'>,
): Design {
  return {
    schemaVersion: DESIGN_SCHEMA_VERSION,
    id,
    ownerId,
    name,
    templateId,
    params,
    batchList,
    createdAt,
    updatedAt: createdAt,
    thumbnailKey: getThumbnailKey(ownerId, id),
    exports: [],
    conflict: null,
  };
}

/** The result is newer than `design` even if this device's clock is behind the one that saved it. */
export function editDesign(
  design: Design,
  changes: DesignContent | Pick<Design, 'name'>,
  currentTime: number,
): Design {
  const updatedAt = new Date(Math.max(currentTime, Date.parse(design.updatedAt) + 1)).toISOString();
  return { ...design, ...changes, updatedAt, conflict: null };
}

/** Depends on nothing but its arguments, so resolving a conflict twice makes one copy. */
export function createConflictCopy(loser: Design, cause: Conflict['cause']): Design {
  const copy = createDesign(loser, {
    id: createNameBasedUuid(`${loser.id}/${computeRevision(loser)}`, CONFLICT_COPY_NAMESPACE),
    ownerId: loser.ownerId,
    name: createCopyName(loser.name),
    createdAt: loser.updatedAt,
  });
  return { ...copy, conflict: { designId: loser.id, cause } };
}

/** Returns `design` itself if it already lists all of `exports`. */
export function addExports(design: Design, exports: DesignExport[]): Design {
  const listedIds = new Set(design.exports.map(({ id }) => id));
  const addedExports = exports.filter(({ id }) => !listedIds.has(id));
  return addedExports.length === 0 ? design : { ...design, exports: [...design.exports, ...addedExports] };
}
