import { waitUntil } from './waitUntil';

/** Waits until every due job has run, or has failed and is waiting for its retry. */
export async function runDueJobs(pool) {
  // This empty job wakes the worker, which otherwise finds the others only at its next poll.
  await pool.query(`SELECT FROM graphile_worker.add_job('checkOpenAlerts', '[]')`);
  await waitUntil(async () => {
    const { rowCount } = await pool.query('SELECT FROM graphile_worker.jobs WHERE run_at <= now()');
    return rowCount === 0;
  });
}

/** Runs the jobs that would run within `minutes`, by moving every `run_at` that much earlier. */
export async function advanceJobs(pool, minutes) {
  await pool.query(
    `SELECT graphile_worker.reschedule_jobs(ARRAY[id], run_at => run_at - $1 * interval '1 minute')
       FROM graphile_worker.jobs`,
    [minutes]
  );
  await runDueJobs(pool);
}
