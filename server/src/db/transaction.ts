import pg, { type Pool, type PoolClient } from 'pg';

/** Returns whether `connection` can be used again. */
async function rollBackTransaction(connection: PoolClient, cause: unknown): Promise<boolean> {
  // When one of several pipelined statements fails, the code that awaits the others still runs.
  // After a ROLLBACK its next statement would commit alone, so the connection is closed instead.
  if (cause instanceof pg.DatabaseError) return false;
  return connection.query('ROLLBACK').then(
    () => true,
    () => false
  );
}

/** Runs `work` in a transaction, which commits when `work` resolves and rolls back when it throws. */
export async function runTransaction<Result>(
  pool: Pool,
  work: (connection: PoolClient) => Promise<Result>
): Promise<Result> {
  const connection = await pool.connect();
  let isReusable = true;
  try {
    // BEGIN shares a round trip with the first statements of `work`.
    const [, result] = await Promise.all([connection.query('BEGIN'), work(connection)]);
    // PostgreSQL answers the COMMIT of a failed transaction with ROLLBACK, not with an error.
    const { command } = await connection.query('COMMIT');
    if (command !== 'COMMIT') throw new Error(`Transaction did not commit: command=${command}`);
    return result;
  } catch (error) {
    isReusable = await rollBackTransaction(connection, error);
    throw error;
  } finally {
    connection.release(!isReusable);
  }
}
