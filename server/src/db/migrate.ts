import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import type { Pool } from 'pg';
import { MIGRATIONS_DIRECTORY } from '../paths';

/** An arbitrary advisory lock key. It makes servers that start together migrate one at a time. */
const MIGRATION_LOCK_KEY = 7_401_220_001;

const discardLog = () => undefined;

/** Applies pending migrations of the application's schema and of the job queue's. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const connection = await pool.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`cannot connect to DATABASE_URL: ${cause.message || cause.code}`, { cause });
  });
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
