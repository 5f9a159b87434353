import { userInfo } from 'node:os';

import { describeError } from '@label-designer/server/describeError';
import pg from 'pg';

const DEV_DATABASE_NAME = 'label_designer_dev';
/** Exists in every installation, so it is where other databases are created and dropped from. */
const MAINTENANCE_DATABASE_NAME = 'postgres';
const UNKNOWN_DATABASE_CODE = '3D000';
const CONNECTION_TIMEOUT_MS = 5000;

/**
 * Returns `DATABASE_URL`, or else the first localhost default that PostgreSQL accepts. The database that
 * it names may not exist yet. Throws an error that names the next command if there is no connection.
 */
export async function findDatabaseUrl(): Promise<string> {
  const candidateUrls = process.env.DATABASE_URL ? [process.env.DATABASE_URL] : getDefaultUrls();
  const errors: unknown[] = [];
  for (const url of candidateUrls) {
    try {
      await isDatabasePresent(url);
      return url;
    } catch (error) {
      errors.push(error);
    }
  }
  throw new Error(describeConnectionFailure(errors[0]));
}

export async function isDatabasePresent(databaseUrl: string): Promise<boolean> {
  try {
    await runStatement(databaseUrl, 'select 1');
    return true;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_CODE) return false;
    throw error;
  }
}

export async function createDatabase(databaseUrl: string): Promise<void> {
  try {
    await runMaintenanceStatement(databaseUrl, `create database ${getQuotedName(databaseUrl)}`);
  } catch (error) {
    throw new Error(
      `PostgreSQL did not create the database ${getQuotedName(databaseUrl)}: ${describeError(error).message}\n` +
        'Set DATABASE_URL to an address whose role may create databases.',
    );
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(databaseUrl, `drop database ${getQuotedName(databaseUrl)} with (force)`);
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Homebrew and Postgres.app make a role for the user, Docker has `postgres`, and Debian uses a socket. */
function getDefaultUrls(): string[] {
  const role = encodeURIComponent(userInfo().username);
  return [
    `postgres://${role}@localhost:5432/${DEV_DATABASE_NAME}`,
    `postgres://postgres@localhost:5432/${DEV_DATABASE_NAME}`,
    `postgres://${role}@localhost/${DEV_DATABASE_NAME}?host=/var/run/postgresql`,
  ];
}

function describeConnectionFailure(error: unknown): string {
  const address = process.env.DATABASE_URL ? 'DATABASE_URL' : 'localhost:5432';
  return [
    `Cannot connect to PostgreSQL at ${address}: ${describeError(error).message}`,
    '  To start it:        sudo service postgresql start   (macOS: brew services start postgresql)',
    '  To create a role:   sudo -u postgres createuser --createdb "$USER"',
    '  To use another one: export DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/DATABASE',
  ].join('\n');
}

function getQuotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  return runStatement(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), statement);
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}
