import {
  createLogger,
  createPool,
  createSmtpMailer,
  createWebhookSmsSender,
  readSettings,
  startServer,
} from './src';
import { QUERY_TIMEOUT_MS } from './src/db/pool';
import { exitWithError } from './src/exitWithError';

/** Covers the requests in progress and then the slowest delivery. */
const SHUTDOWN_TIMEOUT_MS = 60_000;

try {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.logLevel);
  // Node would print the error's message and properties, which can quote a row or an address.
  process.on('uncaughtException', (error) => {
    logger.fatal({ error }, 'server crashed');
    process.exit(1);
  });

  const pool = createPool(settings.databaseUrl, settings.databasePoolSize, QUERY_TIMEOUT_MS);
  const server = await startServer({
    settings,
    logger,
    pool,
    mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
    smsSender: settings.smsWebhookUrl ? createWebhookSmsSender(settings.smsWebhookUrl) : undefined,
  });
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  logger.info({ url: server.url }, 'server started');

  logger.info({ signal: await stopSignal }, 'server stopping');
  setTimeout(() => {
    logger.fatal({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await server.close();
  await pool.end();
  logger.info('server stopped');
  // After a database outage, the Socket.IO adapter's reconnection timer never ends.
  process.exit(0);
} catch (error) {
  exitWithError('Cleartide server failed', error);
}
