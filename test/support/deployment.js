import { createPool } from '@cleartide/server';
import { createTemporaryDatabase } from '../../dev/backend/database';
import { startInbox } from '../../dev/backend/inbox';
import { createAccountFactory } from './accounts';
import { SERVER_COMMAND, spawnCommand, waitForServer } from './serverProcess';
import { startSmtpProxy } from './smtpProxy';
import { buildEnvironment } from './testServer';
import { waitUntil } from './waitUntil';

/** Its own application_name keeps this pool out of `terminateConnections`. */
function createTestPool(databaseUrl, pathname = new URL(databaseUrl).pathname) {
  const url = Object.assign(new URL(databaseUrl), { pathname });
  url.searchParams.set('application_name', 'cleartide_test');
  return createPool(url.href, 3);
}

function createDatabaseFaults(maintenancePool, databaseName) {
  const setConnectionsAllowed = (isAllowed) =>
    maintenancePool.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS ${isAllowed}`);
  const terminateConnections = () =>
    maintenancePool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = $1 AND application_name = 'cleartide'`,
      [databaseName]
    );

  return {
    terminateConnections,
    /** Runs `work` while the servers cannot reach the database. */
    async runDuringOutage(work) {
      await setConnectionsAllowed(false);
      try {
        await waitUntil(async () => (await terminateConnections()).rowCount === 0);
        return await work();
      } finally {
        await setConnectionsAllowed(true);
      }
    },
  };
}

/** Creates an empty database and an SMTP server, for any number of processes of the built server. */
export async function createDeployment() {
  const database = await createTemporaryDatabase();
  const pool = createTestPool(database.url);
  const maintenancePool = createTestPool(database.url, '/postgres');
  const mails = [];
  const inbox = await startInbox(0, (message) => mails.push(message));
  const smtpProxy = await startSmtpProxy(inbox.smtpUrl);
  const environment = buildEnvironment(database.url, {
    SMTP_URL: smtpProxy.url,
    SMS_WEBHOOK_URL: inbox.smsWebhookUrl,
    HOST: '127.0.0.1',
    DATABASE_POOL_SIZE: '6',
    LOG_LEVEL: 'info',
  });
  const commands = [];

  function runCommand(commandLine, overrides) {
    commands.push(spawnCommand(commandLine, { ...environment, ...overrides }));
    return commands.at(-1);
  }

  const listAlertMails = ({ email }) =>
    mails.filter(({ to, subject }) => to === email && /alert in Cleartide/.test(subject));

  return {
    databaseUrl: database.url,
    pool,
    mails,
    smtpProxy,
    runCommand,
    listAlertMails,
    waitForAlertMail: (recipient) => waitUntil(() => listAlertMails(recipient)[0], 40_000),
    ...createDatabaseFaults(maintenancePool, new URL(database.url).pathname.slice(1)),

    /** Returns the running process, with an account factory that calls it. */
    async startServer(overrides, commandLine = SERVER_COMMAND) {
      const server = await waitForServer(runCommand(commandLine, overrides));
      return { ...server, ...createAccountFactory({ url: server.url, pool, mails }) };
    },

    /** Moves every job's start time and lock five minutes into the past. */
    ageJobs: () =>
      pool.query(`UPDATE graphile_worker._private_jobs
                     SET run_at = run_at - interval '5 minutes',
                         locked_at = locked_at - interval '5 minutes'`),

    async countQueuedDeliveries() {
      const sql = "SELECT FROM graphile_worker.jobs WHERE task_identifier = 'deliverNotice'";
      return (await pool.query(sql)).rowCount;
    },

    async close() {
      await Promise.all(commands.map((command) => command.stop('SIGKILL')));
      smtpProxy.close();
      await Promise.all([inbox.close(), pool.end(), maintenancePool.end()]);
      await database.drop();
    },
  };
}
