export interface VersionedDocument {
  schemaVersion: number;
}

export type Migration = (document: VersionedDocument) => object;

/** The entry at index `n - 1` converts a document of schema version `n` to version `n + 1`. */
export const DESIGN_MIGRATIONS: Migration[] = [];

export function migrateDesign(document: VersionedDocument, migrations: Migration[]): VersionedDocument {
  let migratedDocument = document;
  for (const migrate of migrations.slice(document.schemaVersion - 1)) {
    migratedDocument = { ...migrate(migratedDocument), schemaVersion: migratedDocument.schemaVersion + 1 };
  }
  return migratedDocument;
}
