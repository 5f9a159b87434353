import cors from '@fastify/cors';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';

import { accountRoutes } from './auth/accountRoutes';
import { AccountService } from './auth/AccountService';
import { authRoutes } from './auth/authRoutes';
import { CodeService } from './auth/CodeService';
import { RateLimiter } from './auth/RateLimiter';
import { requireSession } from './auth/requireSession';
import { SessionService } from './auth/SessionService';
import { Signer } from './auth/Signer';
import { TokenCodec } from './auth/TokenCodec';
import type { Clock } from './clock';
import { type Database, isDatabaseAvailable } from './database/database';
import { deleteExpiredRows } from './database/deleteExpiredRows';
import { describeError } from './describeError';
import { fileRoutes } from './files/fileRoutes';
import { FileService } from './files/FileService';
import { addResponseHeaders } from './http/addResponseHeaders';
import { disableBodyParsing } from './http/disableBodyParsing';
import { sendDatabaseUnavailable, sendError, setErrorHandlers } from './http/errorResponses';
import type { Mailer } from './mail/Mailer';
import { MailQueue } from './mail/MailQueue';

const MAX_JSON_BODY_BYTES = 16 * 1024;
const IDLE_SOCKET_TIMEOUT_MS = 60_000;
/** Long enough for the largest file on the slowest connection that the app waits for. */
const REQUEST_TIMEOUT_MS = 20 * 60_000;
const CLEANUP_INTERVAL_MS = 60 * 60_000;
const PREFLIGHT_CACHE_SECONDS = 2 * 60 * 60;

export interface ServerDependencies {
  database: Database;
  mailer: Mailer;
  clock: Clock;
  settings: { tokenSecret: string; trustProxy: boolean | string[]; corsOrigins: (string | RegExp)[] };
  logger?: FastifyServerOptions['logger'];
}

/** Returns the server, not yet listening. `database` must be migrated, and stays open when the server closes. */
export async function createServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { database, clock, settings, logger } = dependencies;
  const server = Fastify({
    logger,
    trustProxy: settings.trustProxy,
    bodyLimit: MAX_JSON_BODY_BYTES,
    connectionTimeout: IDLE_SOCKET_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: (_error, _request, reply) =>
      void sendError(reply, 'invalid_request', 'The URL is malformed'),
  });
  server.removeContentTypeParser('text/plain');
  setErrorHandlers(server, database);
  addResponseHeaders(server);
  await server.register(cors, {
    origin: settings.corsOrigins,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['ETag', 'Retry-After'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
  await registerRoutes(server, dependencies);
  scheduleCleanup(server, database, clock);
  return server;
}

async function registerRoutes(
  server: FastifyInstance,
  { database, mailer, clock, settings }: ServerDependencies,
): Promise<void> {
  const signer = new Signer(settings.tokenSecret);
  const rateLimiter = new RateLimiter(database, clock, signer);
  const sessions = new SessionService(database, clock, new TokenCodec(signer, clock));
  const codes = new CodeService(database, clock, signer);
  const mailQueue = new MailQueue(mailer, server.log);
  const accounts = new AccountService({ database, clock, codes, sessions, rateLimiter, mailQueue });
  server.addHook('onClose', () => mailQueue.close());

  server.get('/health', async (_request, reply) =>
    (await isDatabaseAvailable(database)) ? { status: 'ok' } : sendDatabaseUnavailable(reply),
  );
  await server.register(authRoutes, { accounts, sessions, rateLimiter });
  await server.register(async (scope) => {
    requireSession(scope, sessions);
    disableBodyParsing(scope);
    await scope.register(accountRoutes, { accounts });
    await scope.register(fileRoutes, { files: new FileService(database, clock) });
  });
}

function scheduleCleanup(server: FastifyInstance, database: Database, clock: Clock): void {
  const timer = setInterval(() => {
    deleteExpiredRows(database, clock.getCurrentDate()).catch((error: unknown) =>
      server.log.error({ error: describeError(error) }, 'Deleting expired rows failed'),
    );
  }, CLEANUP_INTERVAL_MS);
  server.addHook('onClose', () => clearInterval(timer));
}
