import {
  createLogger,
  createPool,
  createSmtpMailer,
  createWebhookSmsSender,
  readSettings,
  startServer,
} from './src';
import { exitWithError } from './src/exitWithError';

try {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.logLevel);
  const pool = createPool(settings.databaseUrl, settings.databasePoolSize);
  const server = await startServer({
    settings,
    logger,
    pool,
    mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
    smsSender: settings.smsWebhookUrl ? createWebhookSmsSender(settings.smsWebhookUrl) : undefined,
  });
  logger.info({ url: server.url }, 'server started');

  const signal = await new Promise((resolve) =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve)
  );
  logger.info({ signal }, 'server stopping');
  await server.close();
  await pool.end();
  logger.info('server stopped');
} catch (error) {
  exitWithError('Cleartide server failed', error);
}
