import { Logger as WorkerLogger, run, type TaskList } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { deleteExpiredRows, recoverJobs } from './maintenanceQueries';

const CONCURRENCY = 3;
const POLL_INTERVAL_MS = 1000;
const RECOVERY_INTERVAL_MS = 15_000;

/** Runs queued jobs in this process. Any number of processes can share one queue. */
export async function startWorker(pool: Pool, logger: Logger, tasks: TaskList) {
  await recoverJobs(pool);
  const runner = await run({
    pgPool: pool,
    concurrency: CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    taskList: { ...tasks, deleteExpiredRows: () => deleteExpiredRows(pool) },
    crontab: '17 * * * * deleteExpiredRows',
    // The library's own messages quote errors, which can hold a recipient's address.
    logger: new WorkerLogger((scope) => (level, _message, metadata) => {
      if (String(level) !== 'error') return;
      logger.error({ scope: scope.label, error: metadata?.error }, 'job worker error');
    }),
  });

  const recoveryTimer = setInterval(() => {
    recoverJobs(pool).catch((error: unknown) => logger.warn({ error }, 'job recovery failed'));
  }, RECOVERY_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(recoveryTimer);
      await runner.stop();
    },
  };
}
