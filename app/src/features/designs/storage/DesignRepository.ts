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
  hasUnsyncedEdits,
} from './designRecord';

const storedRecordSchema = type('string.json.parse').to(designRecordSchema);

/** One user's design records, observable. A write reaches memory only after it has reached storage. */
export class DesignRepository {
  private readonly atom = createAtom('designRecords');
  private readonly keyPrefix: string;
  private readonly parseCache = new Map<string, { body: string; result: ParseResult }>();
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
    this.preserveStoredRecord(record.id, record);
    this.keyValueStore.setString(this.keyPrefix + record.id, JSON.stringify(record));
    this.records.set(record.id, record);
    this.atom.reportChanged();
  }

  /** Call this before overwriting `loser`. Returns the id of the copy, which may exist already. */
  writeConflictCopy(loser: Design, cause: Conflict['cause']): string {
    const copy = createConflictCopy(loser, cause);
    if (!this.getRecord(copy.id)) this.writeRecord(createPendingRecord(copy));
    return copy.id;
  }

  removeRecord(id: string): void {
    this.preserveStoredRecord(id);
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
      const record = storedRecordSchema(this.keyValueStore.getString(key));
      records.set(id, record instanceof type.errors ? createUnreadableRecord(id, '') : record);
    }
    return records;
  }

  /**
   * Keeps work that is in storage but not in memory, before it is overwritten: the text of a damaged
   * record, or an unsynced edit that another browser tab has saved and that `replacement` does not hold.
   */
  private preserveStoredRecord(id: string, replacement?: DesignRecord): void {
    const text = this.keyValueStore.getString(this.keyPrefix + id);
    if (text === undefined) return;
    const storedRecord = storedRecordSchema(text);
    if (storedRecord instanceof type.errors) {
      this.keyValueStore.setString(`${getUserPrefix(this.userId)}damagedDesigns/${id}`, text);
      return;
    }
    const isKnown = [this.getRecord(id)?.body, replacement?.body].includes(storedRecord.body);
    if (isKnown || !hasUnsyncedEdits(storedRecord)) return;
    const result = this.parseBody(storedRecord);
    if (result.ok) this.writeConflictCopy(result.design, 'edited');
  }
}
