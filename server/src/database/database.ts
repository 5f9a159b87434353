import { setTimeout as sleep } from 'node:timers/promises';

import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import type { Tables } from './tables';

/** A connection pool, or a transaction on it. */
export type Database = Kysely<Tables>;

const DEFAULT_POOL_SIZE = 10;
const DEFAULT_CHECKOUT_TIMEOUT_MS = 30_000;
const CONNECTION_TIMEOUT_MS = 4000;
/** Releases the row locks of an instance that died in the middle of a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

export interface PoolOptions {
  poolSize?: number;
  /** How long one query or transaction may hold a connection. `null` is no limit. */
  checkoutTimeoutMs?: number | null;
}

export function connectDatabase(
  databaseUrl: string,
  { poolSize = DEFAULT_POOL_SIZE, checkoutTimeoutMs = DEFAULT_CHECKOUT_TIMEOUT_MS }: PoolOptions = {},
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // A lost connection fails its own query and leaves the pool. Without these listeners, its `error`
  // event would also end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  if (checkoutTimeoutMs !== null) limitCheckoutDuration(pool, checkoutTimeoutMs);
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}

/**
 * Closes each connection that is not released within `timeoutMs`, which fails its query. The driver's
 * `query_timeout` would return the unresponsive connection to the pool, to block the next query too.
 */
function limitCheckoutDuration(pool: pg.Pool, timeoutMs: number): void {
  const timers = new WeakMap<pg.PoolClient, ReturnType<typeof setTimeout>>();
  pool.on('acquire', (client) =>
    timers.set(
      client,
      setTimeout(() => void client.end(), timeoutMs),
    ),
  );
  pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
}

/** A database that keeps its connections open but does not answer counts as unavailable too. */
export function isDatabaseAvailable(database: Database): Promise<boolean> {
  const probe = sql`select 1`.execute(database).then(
    () => true,
    () => false,
  );
  return Promise.race([probe, sleep(CONNECTION_TIMEOUT_MS, false, { ref: false })]);
}
