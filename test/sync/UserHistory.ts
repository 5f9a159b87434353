import type { Design } from '@label-designer/app/src/features/designs/design/design';

/** Every save has a unique text and every name a unique first word, so the pair identifies a version. */
export function getVersion({ name, params }: Design): string {
  return `${name.split(' ')[0]}:${params.text}`;
}

/** What the user did and saw. It is the oracle, and knows nothing of the protocol. */
export class UserHistory {
  /** The ids of the queued exports, by design id. */
  readonly exportIds = new Map<string, string[]>();
  private readonly savedVersions = new Map<string, string[]>();
  private readonly parentVersions = new Map<string, string>();
  private readonly discardedVersions = new Set<string>();
  private readonly deletions: { designId: string; version: string }[] = [];

  /** `replacedDesign` is the version that the user knowingly saved over. */
  recordSave(design: Design, replacedDesign?: Design): void {
    const version = getVersion(design);
    appendValue(this.savedVersions, design.id, version);
    if (!replacedDesign) return;
    this.parentVersions.set(version, getVersion(replacedDesign));
    this.discardedVersions.add(getVersion(replacedDesign));
  }

  recordDeletion(design: Design): void {
    this.deletions.push({ designId: design.id, version: getVersion(design) });
    this.discardedVersions.add(getVersion(design));
  }

  recordExport(designId: string, exportId: string): void {
    appendValue(this.exportIds, designId, exportId);
  }

  /** The versions that no user saved over or deleted while looking at them. */
  listExpectedVersions(): string[] {
    return [...this.savedVersions.values()].flat().filter((version) => !this.discardedVersions.has(version));
  }

  /** The designs that were deleted with knowledge of all their edits. Any other deletion may yield. */
  listExpectedDeletions(): string[] {
    return this.deletions
      .filter(({ designId, version }) => {
        const knownVersions = new Set<string>();
        for (let known = version; known; known = this.parentVersions.get(known)) knownVersions.add(known);
        return (this.savedVersions.get(designId) ?? []).every((saved) => knownVersions.has(saved));
      })
      .map(({ designId }) => designId);
  }
}

function appendValue(valuesByKey: Map<string, string[]>, key: string, value: string): void {
  valuesByKey.set(key, [...(valuesByKey.get(key) ?? []), value]);
}
