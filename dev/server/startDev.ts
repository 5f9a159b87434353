import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

import { systemClock } from '@label-designer/server/clock';
import { createServer } from '@label-designer/server/createServer';
import { connectDatabase } from '@label-designer/server/database/database';
import { describeError } from '@label-designer/server/describeError';
import { migrateDatabase } from '@label-designer/server/migrations/migrateDatabase';

import { DEFAULT_DEV_SERVER_PORT } from '../devServerPort';
import { ConsoleMailer } from './ConsoleMailer';
import { createDatabase, findDatabaseUrl, isDatabasePresent } from './localPostgres';

/** Every interface, so that a phone on the same network reaches the API. */
const HOST = '0.0.0.0';
const DEV_SETTINGS = {
  tokenSecret: 'development-only-token-secret-0123456789',
  trustProxy: false,
  corsOrigins: [/^http:\/\//],
};

/** Resolves with a function that stops the API. */
async function startApi(port: number): Promise<() => Promise<void>> {
  const databaseUrl = await findDatabaseUrl();
  if (!(await isDatabasePresent(databaseUrl))) await createDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);
  const database = connectDatabase(databaseUrl);
  const server = await createServer({
    database,
    mailer: new ConsoleMailer(),
    clock: systemClock,
    settings: DEV_SETTINGS,
    logger: { level: 'warn' },
  });
  await server.listen({ port, host: HOST }).catch((error: unknown) => {
    throw new Error(`${describeError(error).message}\n  To use another port: PORT=${port + 1} npm run dev`);
  });
  return async () => {
    await server.close();
    await database.destroy();
  };
}

/** Runs `expo start` in this terminal with this command's arguments, and resolves with its exit code. */
async function runExpo(apiPort: number): Promise<number> {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [expoCliPath, 'start', ...process.argv.slice(2)], {
    cwd: new URL('..', import.meta.url),
    env: { ...process.env, PORT: undefined, EXPO_PUBLIC_SERVER_PORT: String(apiPort) },
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  await once(expo, 'exit');
  return expo.exitCode ?? 0;
}

try {
  const apiPort = Number(process.env.PORT ?? DEFAULT_DEV_SERVER_PORT);
  const stopApi = await startApi(apiPort);
  console.log(`The API is at http://localhost:${apiPort}. Email codes print in this terminal.`);
  process.exitCode = await runExpo(apiPort);
  await stopApi();
} catch (error) {
  console.error(describeError(error).message);
  console.error('  To run the app without a server: npm run dev:stand-ins');
  process.exit(1);
}
