import type { BatchList } from '@label-designer/generator/batch/batchList';
import type { DesignParams } from '@label-designer/generator/design/params';
import { EXPORT_FORMATS } from '@label-designer/generator/export/options';
import { type } from 'arktype';

export const DESIGN_SCHEMA_VERSION = 1;

/** Accepts any form of ISO 8601 and returns the one that sorts as a string. */
export const timestampSchema = type('string')
  .narrow((text) => !Number.isNaN(Date.parse(text)))
  .pipe((text) => new Date(text).toISOString());

/** An exported file that is stored on the server. */
export const designExportSchema = type({
  id: /^[\w-]{1,64}$/,
  format: type.enumerated(...EXPORT_FORMATS),
  extension: "'stl' | '3mf' | 'zip'",
  fileName: 'string',
  triangles: 'number',
  bytes: 'number',
  createdAt: timestampSchema,
});
export type DesignExport = typeof designExportSchema.infer;

/** Marks a "(copy)" that sync made: `cause` is what happened to the design `designId` elsewhere. */
export const conflictSchema = type({ designId: 'string', cause: "'edited' | 'deleted' | 'unreadable'" });
export type Conflict = typeof conflictSchema.infer;

/** What the Editor changes. */
export interface DesignContent {
  templateId: string;
  params: DesignParams;
  batchList: BatchList | null;
}

export interface Design extends DesignContent {
  schemaVersion: number;
  id: string;
  ownerId: string;
  name: string;
  createdAt: string;
  updatedAt: string;
  thumbnailKey: string;
  exports: DesignExport[];
  conflict: Conflict | null;
}

/** Identifies a saved design, and the content that the Editor last read or wrote. */
export const designRefSchema = type({ id: 'string', ownerId: 'string', contentHash: 'string' });
export type DesignRef = typeof designRefSchema.infer;

export type SyncState = 'local' | 'syncing' | 'synced' | 'failed';
