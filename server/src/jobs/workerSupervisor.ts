import { EventEmitter } from 'node:events';
import {
  Logger as WorkerLogger,
  runTaskList,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createRetryTimer } from '../retryTimer';

const RESTART_DELAY_MS = 1000;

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
  return new WorkerLogger(() => (_level, _message, metadata = {}) => {
    const error = metadata.error ?? metadata.fatalError;
    if (error && !metadata.failure) logger.warn({ error }, 'job queue failed');
  });
}

/**
 * Keeps a graphile-worker pool running. A pool shuts itself down when it cannot store a job's
 * outcome, and never fetches a job if its first statement fails. So after any such error, it is
 * replaced as soon as the database answers.
 */
export function superviseWorkerPool(pool: Pool, logger: Logger, tasks: TaskList) {
  const events: WorkerEvents = new EventEmitter();
  const preset = { worker: { ...WORKER_OPTIONS, events, logger: createWorkerLogger(logger) } };
  const startWorkerPool = () => runTaskList({ preset, noHandleSignals: true }, tasks, pool);
  let workerPool = startWorkerPool();

  const restartTimer = createRetryTimer({
    delayMs: RESTART_DELAY_MS,
    checkReady: () => pool.query('SELECT 1'),
    onReady() {
      const failedPool = workerPool;
      workerPool = startWorkerPool();
      void failedPool.gracefulShutdown();
      logger.info('job worker restarted');
    },
  });

  events.on('job:error', ({ job: { id, task_identifier: task, attempts }, error }) =>
    logger.error({ jobId: id, task, attempts, error }, 'job failed')
  );
  events.on('worker:getJob:error', ({ error }) => {
    logger.warn({ error }, 'job queue failed');
    restartTimer.schedule();
  });
  events.on('pool:gracefulShutdown', (event) => {
    if (event.workerPool !== workerPool) return;
    logger.info('job worker stopping');
    restartTimer.schedule();
  });

  return {
    async stop() {
      restartTimer.stop();
      await workerPool.gracefulShutdown();
    },
  };
}
