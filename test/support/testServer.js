import { randomBytes } from 'node:crypto';
import { createLogger, createPool, readSettings, startServer } from '@cleartide/server';
import { createTemporaryDatabase } from '../../dev/backend/database';
import { createAccountFactory } from './accounts';
import { ApiClient } from './apiClient';

export function buildEnvironment(databaseUrl, overrides) {
  return {
    DATABASE_URL: databaseUrl,
    AUTH_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: 'smtp://127.0.0.1:1',
    MAIL_FROM: 'cleartide@example.org',
    PORT: '0',
    ...overrides,
  };
}

/**
 * Starts the real server in this process, on its own database. E-mail, SMS and log lines are
 * appended to `mails`, `smsMessages` and `logLines`. Other options replace a server dependency.
 */
export async function startTestServer({ environment, ...dependencies } = {}) {
  const database = await createTemporaryDatabase();
  const pool = createPool(database.url);
  const mails = [];
  const smsMessages = [];
  const logLines = [];

  const serverDependencies = {
    settings: readSettings(buildEnvironment(database.url, environment)),
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    pool,
    mailer: { sendMail: async (mail) => void mails.push(mail) },
    smsSender: { sendSms: async (sms) => void smsMessages.push(sms) },
    ...dependencies,
  };
  let server = await startServer(serverDependencies);

  return {
    url: server.url,
    databaseUrl: database.url,
    pool,
    mails,
    smsMessages,
    logLines,
    anonymous: new ApiClient(server.url),
    ...createAccountFactory({ url: server.url, pool, mails }),
    /** Stops the server and starts a new one on the same database and port. */
    async restart() {
      const settings = { ...serverDependencies.settings, port: Number(new URL(server.url).port) };
      await server.close();
      server = await startServer({ ...serverDependencies, settings });
    },
    async close() {
      await server.close();
      await pool.end();
      await database.drop();
    },
  };
}
