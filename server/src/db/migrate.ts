import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import type { Pool } from 'pg';
import { MIGRATIONS_DIRECTORY } from '../paths';

/** An arbitrary advisory lock key. It makes servers that start together migrate one at a time. */
const MIGRATION_LOCK_KEY = 7_401_220_001;

const discardLog = () => undefined;

async function openConnection(pool: Pool) {
  try {
    return await pool.connect();
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`cannot connect to DATABASE_URL: ${message || code}`, { cause });
  }
}

/** Applies pending migrations of the application's schema and of the job queue's. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const connection = await openConnection(pool);
  try {
    await connection.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_KEY]);
    await runner({
      dbClient: connection,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: discardLog,
    });
    await runMigrations({ pgPool: pool, logger: new Logger(() => discardLog) });
  } finally {
    // Closing the connection releases the lock.
    connection.release(true);
  }
}
