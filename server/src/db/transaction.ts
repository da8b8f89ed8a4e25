import type { Pool, PoolClient } from 'pg';

/** Runs `work` in a transaction, which commits when `work` resolves and rolls back when it throws. */
export async function runTransaction<Result>(
  pool: Pool,
  work: (connection: PoolClient) => Promise<Result>
): Promise<Result> {
  const connection = await pool.connect();
  let isBroken = false;
  try {
    // BEGIN shares a round trip with the first statements of `work`.
    const [, result] = await Promise.all([connection.query('BEGIN'), work(connection)]);
    await connection.query('COMMIT');
    return result;
  } catch (error) {
    await connection.query('ROLLBACK').catch(() => (isBroken = true));
    throw error;
  } finally {
    connection.release(isBroken);
  }
}
