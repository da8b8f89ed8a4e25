import type { EventEmitter } from 'node:events';
import type { PoolClient } from 'pg';
import { createPool, QUERY_TIMEOUT_MS } from '../db/pool';

/** One connection listens, and one publishes, which keeps this process's events in order. */
const ADAPTER_POOL_SIZE = 2;

/**
 * Creates the pool of Socket.IO's PostgreSQL adapter and manages its LISTEN connection. The adapter
 * replaces a lost one but never releases it, and does not report when the new one is ready.
 */
export function createAdapterPool(databaseUrl: string) {
  const pool = createPool(databaseUrl, ADAPTER_POOL_SIZE, QUERY_TIMEOUT_MS);
  const checkedOut = new Set<PoolClient>();
  let listeningConnection: PoolClient | undefined;

  function destroyConnection(connection: PoolClient): void {
    if (checkedOut.has(connection)) connection.release(true);
  }

  /** The adapter reconnects from an "end" listener, so removing those ends `connection` for good. */
  function retireConnection(connection: PoolClient): void {
    connection.removeAllListeners('end');
    destroyConnection(connection);
  }

  pool.on('acquire', (connection) => checkedOut.add(connection));
  pool.on('release', (_error, connection) => {
    checkedOut.delete(connection);
    if (connection === listeningConnection) listeningConnection = undefined;
  });
  pool.on('connect', (connection) =>
    (connection as EventEmitter).on('newListener', (eventName: string) => {
      if (eventName !== 'notification') return;
      // A connection lost during LISTEN makes the adapter reconnect twice, which doubles events.
      if (listeningConnection) retireConnection(listeningConnection);
      listeningConnection = connection;
      connection.once('end', () => destroyConnection(connection));
    })
  );

  return {
    pool,

    /** Resolves once LISTEN is in effect, and rejects while the adapter is disconnected. */
    async confirmListening(): Promise<void> {
      if (!listeningConnection) throw new Error('The Socket.IO adapter has no LISTEN connection');
      await listeningConnection.query('SELECT 1');
    },

    async close(): Promise<void> {
      // pool.end() drops queued statements. This one is served after every queued NOTIFY.
      await pool.query('SELECT 1').catch(() => undefined);
      if (listeningConnection) retireConnection(listeningConnection);
      await pool.end();
    },
  };
}
