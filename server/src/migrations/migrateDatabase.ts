import { type Migration, Migrator } from 'kysely';

import { connectDatabase } from '../database/database';
import { describeError } from '../describeError';
import * as createTables from './0001-createTables';

/** Applied in the order of their names. A released migration is never edited: add another. */
const MIGRATIONS: Record<string, Migration> = { '0001-createTables': createTables };

/** The migrator holds an advisory lock, so instances that start together apply each migration once. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  // A migration, or the wait for another instance's, may take longer than any request.
  const database = connectDatabase(databaseUrl, { poolSize: 1, checkoutTimeoutMs: null });
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  await database.destroy();
  if (error) {
    throw new Error(`Migrating the database at DATABASE_URL failed: ${describeError(error).message}`);
  }
}
