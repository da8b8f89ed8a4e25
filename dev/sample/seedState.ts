import type { Pool } from 'pg';
import { SAMPLE_ADDRESSES } from './clinic';

export interface SampleClinic {
  joinCode: string;
  ingestKey: string;
}

/** Returns the sample clinic, or `undefined` when no seed has finished in this database. */
export async function findSampleClinic(pool: Pool): Promise<SampleClinic | undefined> {
  // One row for each attempt. clinic_id and ingest_key are set when the attempt finishes.
  await pool.query(`CREATE TABLE IF NOT EXISTS sample_seeds (
    id serial PRIMARY KEY,
    started_at timestamptz(3) NOT NULL DEFAULT now(),
    clinic_id uuid,
    ingest_key text
  )`);
  const { rows } = await pool.query<SampleClinic>(
    `SELECT join_code AS "joinCode", ingest_key AS "ingestKey"
       FROM sample_seeds JOIN clinics ON clinics.id = clinic_id`
  );
  return rows[0];
}

/**
 * Closes the accounts that an interrupted seed created, which frees their addresses and leaves
 * their clinic unreachable. No row is deleted and no other account changes.
 */
export async function closeInterruptedSeedAccounts(pool: Pool): Promise<void> {
  await pool.query(
    `UPDATE users SET email = NULL, closed_at = now()
      WHERE email = ANY($1) AND created_at >= (SELECT min(started_at) FROM sample_seeds)`,
    [SAMPLE_ADDRESSES]
  );
}

export async function isSampleAddressInUse(pool: Pool): Promise<boolean> {
  const { rows } = await pool.query('SELECT FROM users WHERE email = ANY($1)', [SAMPLE_ADDRESSES]);
  return rows.length > 0;
}

export async function recordSeedStart(pool: Pool): Promise<void> {
  await pool.query('INSERT INTO sample_seeds DEFAULT VALUES');
}

/** Discards the notices that the history queued, then marks the seed as finished. */
export async function recordSeedFinish(pool: Pool, clinicId: string, ingestKey: string) {
  await pool.query(`SELECT FROM graphile_worker.complete_jobs(ARRAY(
    SELECT id FROM graphile_worker.jobs WHERE created_at >= (SELECT min(started_at) FROM sample_seeds)
  ))`);
  await pool.query(
    `UPDATE sample_seeds SET clinic_id = $1, ingest_key = $2
      WHERE id = (SELECT max(id) FROM sample_seeds)`,
    [clinicId, ingestKey]
  );
}
