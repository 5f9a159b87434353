import { getUserPrefix } from '@label-designer/api/fileKeys';
import { type } from 'arktype';
import { createAtom } from 'mobx';
import type { KeyValueStore } from '../../../services/KeyValueStore';
import type { Conflict, Design } from '../design/design';
import { createConflictCopy } from '../design/deriveDesign';
import { parseDesign, type ParseResult } from '../design/designJson';
import {
  createPendingRecord,
  createUnreadableRecord,
  type DesignRecord,
  designRecordSchema,
} from './designRecord';

const storedRecordSchema = type('string.json.parse').to(designRecordSchema);

/** One user's design records, observable. A write reaches memory only after it has reached storage. */
export class DesignRepository {
  private readonly atom = createAtom('designRecords');
  private readonly keyPrefix: string;
  private readonly parseCache = new Map<string, { body: string; result: ParseResult }>();
  /** The stored text of each record that could not be read, by design id. */
  private readonly damagedRecords = new Map<string, string>();
  private loadedRecords: Map<string, DesignRecord> | undefined;

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly userId: string,
  ) {
    this.keyPrefix = `${getUserPrefix(userId)}designs/`;
  }

  listRecords(): DesignRecord[] {
    return [...this.records.values()];
  }

  getRecord(id: string): DesignRecord | undefined {
    return this.records.get(id);
  }

  /** Returns undefined if the design is absent, deleted or unreadable. */
  getDesign(id: string): Design | undefined {
    const record = this.getRecord(id);
    if (!record || record.pendingOperation === 'delete') return undefined;
    const result = this.parseBody(record);
    return result.ok ? result.design : undefined;
  }

  parseBody({ id, body }: DesignRecord): ParseResult {
    const cached = this.parseCache.get(id);
    if (cached?.body === body) return cached.result;
    const result = parseDesign(body, { id, ownerId: this.userId });
    this.parseCache.set(id, { body, result });
    return result;
  }

  /** Throws if the device's storage fails. */
  writeRecord(record: DesignRecord): void {
    const { records } = this;
    this.backUpDamagedRecord(record.id);
    this.keyValueStore.setString(this.keyPrefix + record.id, JSON.stringify(record));
    records.set(record.id, record);
    this.atom.reportChanged();
  }

  /** Call this before overwriting `loser`. Returns the id of the copy, which may exist already. */
  writeConflictCopy(loser: Design, cause: Conflict['cause']): string {
    const copy = createConflictCopy(loser, cause);
    if (!this.getRecord(copy.id)) this.writeRecord(createPendingRecord(copy));
    return copy.id;
  }

  removeRecord(id: string): void {
    this.keyValueStore.remove(this.keyPrefix + id);
    this.records.delete(id);
    this.parseCache.delete(id);
    this.atom.reportChanged();
  }

  /** Read on first use, so that the app starts without it. */
  private get records(): Map<string, DesignRecord> {
    this.atom.reportObserved();
    this.loadedRecords ??= this.readRecords();
    return this.loadedRecords;
  }

  private readRecords(): Map<string, DesignRecord> {
    const records = new Map<string, DesignRecord>();
    for (const key of this.keyValueStore.listKeys()) {
      if (!key.startsWith(this.keyPrefix)) continue;
      const id = key.slice(this.keyPrefix.length);
      const text = this.keyValueStore.getString(key) ?? '';
      const record = storedRecordSchema(text);
      const isDamaged = record instanceof type.errors;
      if (isDamaged) this.damagedRecords.set(id, text);
      records.set(id, isDamaged ? createUnreadableRecord(id, '') : record);
    }
    return records;
  }

  /** The server's version repairs a damaged record, whose text may hold the only copy of an edit. */
  private backUpDamagedRecord(id: string): void {
    const text = this.damagedRecords.get(id);
    if (text === undefined) return;
    this.keyValueStore.setString(`${getUserPrefix(this.userId)}damagedDesigns/${id}`, text);
    this.damagedRecords.delete(id);
  }
}
