import { EventEmitter } from 'node:events';
import { HOUR_MS } from '@cleartide/core';
import {
  Logger as WorkerLogger,
  runTaskList,
  type TaskList,
  type WorkerEvents,
  type WorkerPool,
} from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { deleteExpiredRows, recoverJobs } from './maintenanceQueries';

const RECOVERY_INTERVAL_MS = 15_000;

const WORKER_OPTIONS: GraphileConfig.WorkerOptions = {
  concurrentJobs: 3,
  pollInterval: 1000,
  // Without batching, the library does not await the statement that stores a job's outcome: a lost
  // connection is then an unhandled rejection, and a shutdown can leave a finished job locked.
  completeJobBatchDelay: 0,
  failJobBatchDelay: 0,
};

/** The library's own messages quote errors, which can hold a recipient's address. */
function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, _message, metadata) => {
    if (String(level) !== 'error' || metadata?.failure) return;
    logger.warn({ error: metadata?.error ?? metadata?.fatalError }, 'job queue failed');
  });
}

/** Runs queued jobs in this process. Any number of processes can share one queue. */
export function startWorker(pool: Pool, logger: Logger, tasks: TaskList) {
  let isStopping = false;
  let workerPool = startWorkerPool();
  const timers = [
    scheduleMaintenance(recoverJobs, RECOVERY_INTERVAL_MS),
    scheduleMaintenance(deleteExpiredRows, HOUR_MS),
  ];

  function startWorkerPool(): WorkerPool {
    const events: WorkerEvents = new EventEmitter();
    events.on('worker:getJob:error', ({ error }) => logger.warn({ error }, 'job queue failed'));
    events.on('job:error', ({ job: { id, task_identifier: task, attempts }, error }) =>
      logger.error({ jobId: id, task, attempts, error }, 'job failed')
    );
    // A worker pool shuts itself down for good when it cannot store a job's outcome.
    events.once('pool:gracefulShutdown', () => {
      if (isStopping) return;
      logger.warn('job worker restarted');
      workerPool = startWorkerPool();
    });
    const preset = { worker: { ...WORKER_OPTIONS, events, logger: createWorkerLogger(logger) } };
    return runTaskList({ preset, noHandleSignals: true }, tasks, pool);
  }

  /** Runs `maintain` now and then every `intervalMs`. */
  function scheduleMaintenance(maintain: (database: Pool) => Promise<void>, intervalMs: number) {
    const runMaintenance = () =>
      void maintain(pool).catch((error: unknown) => logger.warn({ error }, 'maintenance failed'));
    runMaintenance();
    return setInterval(runMaintenance, intervalMs);
  }

  return {
    /** Waits for running jobs. */
    async stop() {
      isStopping = true;
      timers.forEach(clearInterval);
      await workerPool.gracefulShutdown();
    },
  };
}
