import { randomBytes } from 'node:crypto';

import { createDatabase, dropDatabase, findDatabaseUrl, replaceDatabaseName } from './localPostgres';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database for one test file or benchmark, beside the development database. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const url = replaceDatabaseName(
    await findDatabaseUrl(),
    `label_designer_test_${randomBytes(8).toString('hex')}`,
  );
  await createDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}
