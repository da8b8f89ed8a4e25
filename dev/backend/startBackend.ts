import {
  createLogger,
  createPool,
  createSmtpMailer,
  createWebhookSmsSender,
  migrateDatabase,
  readSettings,
  startServer,
} from '@cleartide/server';
import { seedSampleLabels } from '../sample/labels';
import { seedSampleOnce } from '../sample/seedSample';
import { loadAuthSecret } from './authSecret';
import { createDatabaseIfMissing } from './database';
import { startInbox, type InboxMessage } from './inbox';
import { LOOPBACK_HOST } from './ports';

export interface BackendOptions {
  databaseUrl: string;
  /** The OS chooses a port that is omitted. */
  serverPort?: number;
  inboxPort?: number;
  corsOrigins?: string[];
  onMessage?: (message: InboxMessage) => void;
  onSeedStart?: () => void;
}

async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot open the database (${cause.message || cause.code}): start PostgreSQL, or set ` +
        'DATABASE_URL to an address such as postgres://user:password@localhost:5432/cleartide_dev.',
      { cause }
    );
  });
}

/** Creates, migrates and seeds the database, then starts the inbox and the server on loopback. */
export async function startBackend(options: BackendOptions) {
  const { databaseUrl, serverPort = 0, inboxPort = 0, corsOrigins = [] } = options;
  await prepareDatabase(databaseUrl);
  const inbox = await startInbox(inboxPort, options.onMessage);
  const pool = createPool(databaseUrl);
  const closeDependencies = () => Promise.all([inbox.close(), pool.end()]);

  try {
    const settings = readSettings({
      DATABASE_URL: databaseUrl,
      AUTH_SECRET: loadAuthSecret(),
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: 'Cleartide <cleartide@example.org>',
      SMS_WEBHOOK_URL: inbox.smsWebhookUrl,
      HOST: LOOPBACK_HOST,
      PORT: String(serverPort),
      PUBLIC_URL: serverPort ? `http://${LOOPBACK_HOST}:${serverPort}` : undefined,
      CORS_ORIGINS: corsOrigins.join(','),
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    });
    const dependencies = { settings, pool, logger: createLogger(settings.logLevel) };
    await migrateDatabase(pool);
    await seedSampleLabels(pool);
    const sampleClinic = await seedSampleOnce(dependencies, options.onSeedStart);
    const server = await startServer({
      ...dependencies,
      mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
      smsSender: createWebhookSmsSender(inbox.smsWebhookUrl),
    });
    const close = () => server.close().finally(closeDependencies);
    return { serverUrl: server.url, inbox, pool, sampleClinic, close };
  } catch (error) {
    await closeDependencies();
    throw error;
  }
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
