import type { ClientEvents, ServerEventPayloads, ServerEvents } from '@cleartide/core';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { PoolClient } from 'pg';
import { Server } from 'socket.io';
import type { ServerDependencies } from '../context';
import { createPool } from '../db/pool';

const ADAPTER_POOL_SIZE = 3;
const MAX_EVENT_BYTES = 64 * 1024;

export type ServerEvent = {
  [Name in keyof ServerEventPayloads]: [name: Name, payload: ServerEventPayloads[Name]];
}[keyof ServerEventPayloads];

export interface Delivery {
  sessionIds: string[];
  events: ServerEvent[];
}

export type SocketServer = Server<
  ClientEvents,
  ServerEvents,
  { deliver: (deliveries: Delivery[]) => void },
  { sessionId: string }
>;

/**
 * The adapter holds one connection for LISTEN. When that connection is lost it takes another and
 * never releases the first, so this pool releases it; otherwise the pool would run dry.
 */
function createAdapterPool(databaseUrl: string) {
  const pool = createPool(databaseUrl, ADAPTER_POOL_SIZE);
  const checkedOut = new Set<PoolClient>();
  pool.on('acquire', (connection) => checkedOut.add(connection));
  pool.on('release', (_error, connection) => checkedOut.delete(connection));
  pool.on('connect', (connection) =>
    connection.once('end', () => checkedOut.has(connection) && connection.release(true))
  );
  return pool;
}

/** Creates the Socket.IO server, which reaches the other server processes through PostgreSQL. */
export function createSocketServer({ settings, logger }: ServerDependencies) {
  const adapterPool = createAdapterPool(settings.databaseUrl);
  const io: SocketServer = new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_EVENT_BYTES,
    cors: { origin: settings.corsOrigins },
    adapter: createAdapter(adapterPool, {
      errorHandler: (error) => logger.warn({ error }, 'socket adapter failed'),
    }),
  });
  return { io, closeAdapter: () => adapterPool.end() };
}
