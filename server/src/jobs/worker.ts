import { HOUR_MS } from '@cleartide/core';
import type { TaskList } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { deleteExpiredRows, recoverJobs } from './maintenanceQueries';
import { superviseWorkerPool } from './workerSupervisor';

const MAINTENANCE_TASKS = [
  { runTask: recoverJobs, intervalMs: 15_000 },
  { runTask: deleteExpiredRows, intervalMs: HOUR_MS },
];

/** Runs queued jobs and maintenance in this process. Any number of processes can share one queue. */
export function startWorker(pool: Pool, logger: Logger, tasks: TaskList) {
  const supervisor = superviseWorkerPool(pool, logger, tasks);
  const timers = MAINTENANCE_TASKS.map(({ runTask, intervalMs }) => {
    const runMaintenance = () =>
      void runTask(pool).catch((error: unknown) => logger.warn({ error }, 'maintenance failed'));
    runMaintenance();
    return setInterval(runMaintenance, intervalMs);
  });

  return {
    /** Waits for running jobs. */
    async stop() {
      timers.forEach(clearInterval);
      await supervisor.stop();
    },
  };
}
