import { executeStatement, type Database } from '../db/query';

/** With a retry about every minute, a job outlasts an outage of a week. */
const MAX_ATTEMPTS = 10_000;

export interface JobOptions {
  delayMs?: number;
  /** A waiting job with the same key is replaced. Two array payloads are concatenated. */
  key?: string;
  /** Lower runs first. */
  priority?: number;
}

/** Adds a job. On a transaction's connection, the job exists only if that transaction commits. */
export async function addJob(
  database: Database,
  taskName: string,
  payload: unknown,
  { delayMs = 0, key, priority = 0 }: JobOptions = {}
): Promise<void> {
  await executeStatement(
    database,
    `SELECT FROM graphile_worker.add_job($1, $2::json, run_at => now() + $3 * interval '1 millisecond',
                                         job_key => $4, priority => $5, max_attempts => $6)`,
    [taskName, JSON.stringify(payload), delayMs, key, priority, MAX_ATTEMPTS]
  );
}
