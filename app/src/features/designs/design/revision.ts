import { computeEtag } from '@label-designer/api/etag';
import stringify from 'safe-stable-stringify';
import type { Design, DesignContent, DesignRef } from './design';

/** The SHA-256 of `value` as JSON, whatever the order of its keys. */
export function computeHash(value: object): string {
  return computeEtag(new TextEncoder().encode(stringify(value)));
}

export function computeContentHash({ templateId, params, batchList }: DesignContent): string {
  return computeHash({ templateId, params, batchList });
}

/** Identifies one save or rename. Unlike the ETag, it stays the same when an export is added. */
export function computeRevision({ name, updatedAt, templateId, params, batchList }: Design): string {
  return computeHash({ name, updatedAt, templateId, params, batchList });
}

export function createDesignRef(design: Design): DesignRef {
  return { id: design.id, ownerId: design.ownerId, contentHash: computeContentHash(design) };
}
