import { type } from 'arktype';
import type { Design } from '../design/design';
import { type ParseResult, serializeDesign } from '../design/designJson';
import { computeRevision } from '../design/revision';

export const designRecordSchema = type({
  version: '1',
  id: 'string',
  /** The design JSON, as saved or downloaded. It is parsed on first use. */
  body: 'string',
  /** Repeated from `body`, so that the list is sorted and searched without parsing every design. */
  name: 'string',
  updatedAt: 'string',
  /** The ETag of the server's version that `body` is based on. Null if none was acknowledged. */
  baseEtag: 'string | null',
  /** The request that the server has yet to acknowledge. */
  pendingOperation: "'put' | 'delete' | null",
  /**
   * The revisions that edits on this device have replaced since the last acknowledgement, oldest first.
   * Any of them may be on the server, because a response can be lost.
   */
  replacedRevisions: 'string[]',
  /** What the user has yet to be told: that this design is a conflict copy, or that its deletion was undone. */
  notice: "'conflictCopy' | 'restored' | null",
});

/** One design on the device. It is written in one operation, so a crash cannot leave half of a change. */
export type DesignRecord = typeof designRecordSchema.infer;

/** A design as the server holds it. */
export interface RemoteDesign {
  id: string;
  body: string;
  etag: string;
  parseResult: ParseResult;
}

const UNREADABLE_NAME = 'Unreadable design';
/** Sorts an unreadable design to the top of the list, where the user will see it. */
const UNREADABLE_UPDATED_AT = '9999';

export function createPendingRecord(design: Design): DesignRecord {
  return {
    ...getBodyFields(design),
    version: 1,
    id: design.id,
    baseEtag: null,
    pendingOperation: 'put',
    replacedRevisions: [],
    notice: design.conflict ? 'conflictCopy' : null,
  };
}

export function createSyncedRecord({ id, body, etag, parseResult }: RemoteDesign): DesignRecord {
  const record = { ...createUnreadableRecord(id, body), baseEtag: etag };
  if (!parseResult.ok) return { ...record, name: parseResult.name || record.name };
  return { ...record, name: parseResult.design.name, updatedAt: parseResult.design.updatedAt };
}

export function createUnreadableRecord(id: string, body: string): DesignRecord {
  return {
    version: 1,
    id,
    body,
    name: UNREADABLE_NAME,
    updatedAt: UNREADABLE_UPDATED_AT,
    baseEtag: null,
    pendingOperation: null,
    replacedRevisions: [],
    notice: null,
  };
}

/** Queues `design` for upload, unless the record is being deleted. */
export function replaceBody(record: DesignRecord, design: Design): DesignRecord {
  return { ...record, ...getBodyFields(design), pendingOperation: record.pendingOperation ?? 'put' };
}

export function applyEdit(record: DesignRecord, previousDesign: Design, editedDesign: Design): DesignRecord {
  const replacedRevisions = [...record.replacedRevisions, computeRevision(previousDesign)];
  return { ...replaceBody(record, editedDesign), replacedRevisions, notice: null };
}

/** Bases the record on the server's version, which holds the record's own or a replaced revision. */
export function rebaseRecord(record: DesignRecord, etag: string, revision: string): DesignRecord {
  const index = record.replacedRevisions.indexOf(revision);
  return {
    ...record,
    baseEtag: etag,
    replacedRevisions: index < 0 ? [] : record.replacedRevisions.slice(index),
  };
}

/**
 * Whether the record holds a save that the server's version may not include. The first revision of a
 * design does not count: every other device's version descends from it.
 */
export function hasUnsyncedEdits(record: DesignRecord): boolean {
  return record.pendingOperation === 'put' && record.replacedRevisions.length > 0;
}

function getBodyFields(design: Design): Pick<DesignRecord, 'body' | 'name' | 'updatedAt'> {
  return { body: serializeDesign(design), name: design.name, updatedAt: design.updatedAt };
}
