import closeWithGrace from 'close-with-grace';

import { systemClock } from './clock';
import { createServer } from './createServer';
import { connectDatabase } from './database/database';
import { describeError } from './describeError';
import { SmtpMailer } from './mail/SmtpMailer';
import { migrateDatabase } from './migrations/migrateDatabase';
import { parseSettings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function startServer(): Promise<void> {
  const settings = parseSettings(process.env);
  await migrateDatabase(settings.databaseUrl);
  const database = connectDatabase(settings.databaseUrl);
  const server = await createServer({
    database,
    mailer: new SmtpMailer(settings.smtpUrl, settings.mailFrom),
    clock: systemClock,
    settings,
    logger: true,
  });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err, signal }) => {
    if (err) server.log.fatal({ error: describeError(err) }, 'Shutting down after an uncaught error');
    else server.log.info({ signal }, 'Shutting down');
    await server.close();
    await database.destroy();
  });
  await server.listen({ port: settings.port, host: settings.host });
}

try {
  await startServer();
} catch (error) {
  console.error(`The server did not start:\n${describeError(error).message}`);
  process.exit(1);
}
