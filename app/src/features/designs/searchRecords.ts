import type { DesignRecord } from './storage/designRecord';

const foldedNames = new WeakMap<DesignRecord, string>();

/** The records whose name contains every word of `query`, ignoring case, accents and the kind of apostrophe. */
export function searchRecords(records: DesignRecord[], query: string): DesignRecord[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return records;
  return records.filter((record) => {
    const name = foldedNames.get(record) ?? foldText(record.name);
    foldedNames.set(record, name);
    return words.every((word) => name.includes(word));
  });
}

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/’/g, "'")
    .toLowerCase();
}
