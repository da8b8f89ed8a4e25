import type { Resource } from '@cleartide/core';
import type { Pool } from 'pg';
import { isDatabaseUnavailable } from '../db/connectionErrors';
import { createRetryTimer } from '../retryTimer';

const RETRY_DELAY_MS = 500;

const RESOURCES = Object.keys({
  alerts: true,
  records: true,
  messages: true,
  profile: true,
  careRecords: true,
  family: true,
  articles: true,
} satisfies Record<Resource, true>) as Resource[];

interface EventRecoveryOptions {
  /** A connection lost by any of these starts a recovery. */
  pools: Pool[];
  /** Rejects while events cannot travel between processes. */
  confirmListening: () => Promise<void>;
  /** Tells every client of every process to read `resource` again. */
  announceChange: (resource: Resource) => void;
}

/**
 * A committed change loses its socket event when the process dies before publishing it, when the
 * reply to COMMIT is lost, or while a LISTEN connection is down. Clients stay connected in all
 * three cases, so they are told to read everything again once the database is back.
 */
export function createEventRecovery({
  pools,
  confirmListening,
  announceChange,
}: EventRecoveryOptions) {
  const recovery = createRetryTimer({
    delayMs: RETRY_DELAY_MS,
    checkReady: confirmListening,
    onReady: () => RESOURCES.forEach(announceChange),
  });
  for (const pool of pools) {
    pool.on('release', (error) => error && isDatabaseUnavailable(error) && recovery.schedule());
    pool.on('connect', (connection) => connection.on('error', recovery.schedule));
  }
  return recovery;
}
