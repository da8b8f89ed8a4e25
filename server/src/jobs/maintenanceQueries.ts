import { executeStatement, type Database } from '../db/query';

/**
 * Overrides two defaults of the job library that are too slow for an urgent notice: it leaves the
 * job of a killed process locked for four hours, and its retry delay grows to six hours.
 * A lock older than 90 seconds is abandoned, because a stalled delivery times out sooner.
 */
export async function recoverJobs(database: Database): Promise<void> {
  await executeStatement(
    database,
    `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
       FROM graphile_worker.jobs WHERE locked_at < now() - interval '90 seconds' HAVING count(*) > 0`
  );
  await executeStatement(
    database,
    `SELECT FROM graphile_worker.reschedule_jobs(
       ARRAY(SELECT id FROM graphile_worker.jobs
              WHERE attempts > 0 AND locked_at IS NULL AND run_at > now() + interval '1 minute'),
       run_at => now() + interval '1 minute')`
  );
}

export async function deleteExpiredRows(database: Database): Promise<void> {
  await executeStatement(database, 'DELETE FROM sessions WHERE expires_at < now()');
  await executeStatement(database, 'DELETE FROM sign_in_codes WHERE expires_at < now()');
  await executeStatement(database, 'DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}
