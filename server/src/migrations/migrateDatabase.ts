import { type Migration, Migrator } from 'kysely';

import type { Database } from '../database/database';
import { describeError } from '../describeError';
import * as createTables from './0001-createTables';

/** Applied in the order of their names. A released migration is never edited: add another. */
const MIGRATIONS: Record<string, Migration> = { '0001-createTables': createTables };

/** The migrator holds an advisory lock, so instances that start together apply each migration once. */
export async function migrateDatabase(database: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) {
    throw new Error(`Migrating the database at DATABASE_URL failed: ${describeError(error).message}`);
  }
}
