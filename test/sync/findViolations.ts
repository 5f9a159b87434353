import { getExportKey, getFilePrefix, parseFileKey } from '@label-designer/api/fileKeys';
import { computeEtag } from '@label-designer/api/etag';
import type { DesignLibrary } from '@label-designer/app/src/features/designs/DesignLibrary';
import type { FileStore } from '@label-designer/app/src/services/FileStore';
import { USER_ID } from './createTestLibrary';
import { getVersion, type UserHistory } from './UserHistory';

export interface Violation {
  kind: 'diverged' | 'lostEdit' | 'returnedDesign' | 'falseConflict' | 'lostExport';
  detail: string;
}

/** Checks the state that the devices and the server reach once the faults have stopped. */
export async function findViolations(
  libraries: DesignLibrary[],
  server: FileStore,
  history: UserHistory,
): Promise<Violation[]> {
  const violations: Violation[] = [];
  const addViolations = (kind: Violation['kind'], details: string[]) =>
    violations.push(...details.map((detail) => ({ kind, detail })));

  const entries = await server.listFiles(USER_ID, getFilePrefix(USER_ID, 'designs'));
  const serverState = describeState(
    entries.filter(({ deleted }) => !deleted).map(({ key, etag }) => [parseFileKey(key).id, etag]),
  );
  libraries.forEach(({ records, unsyncedCount }, index) => {
    const state = describeState(
      records.map(({ id, body }) => [id, computeEtag(new TextEncoder().encode(body))]),
    );
    if (state !== serverState || unsyncedCount > 0) addViolations('diverged', [`device ${index}`]);
  });

  const designs = libraries.flatMap((library) => library.records.map(({ id }) => library.getDesign(id)));
  const versions = new Set(designs.map(getVersion));
  const designIds = new Set(designs.map(({ id }) => id));
  addViolations(
    'lostEdit',
    history.listExpectedVersions().filter((version) => !versions.has(version)),
  );
  addViolations(
    'returnedDesign',
    history.listExpectedDeletions().filter((id) => designIds.has(id)),
  );

  for (const design of designs) {
    for (const exportId of history.exportIds.get(design.id) ?? []) {
      const isListed = design.exports.some(({ id }) => id === exportId);
      const file = await server.getFile(USER_ID, getExportKey(USER_ID, exportId, 'stl'));
      if (!isListed || !file) addViolations('lostExport', [exportId]);
    }
  }
  return violations;
}

function describeState(idsAndEtags: string[][]): string {
  return idsAndEtags.map(String).sort().join(' ');
}
