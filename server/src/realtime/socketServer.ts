import { setImmediate } from 'node:timers/promises';
import type { ClientEvents, ServerEventPayloads, ServerEvents } from '@cleartide/core';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import type { ServerDependencies } from '../context';
import { createAdapterPool } from './adapterPool';
import { createEventRecovery } from './eventRecovery';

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

/** Creates the Socket.IO server, which reaches the other server processes through PostgreSQL. */
export async function createSocketServer({ settings, logger, pool }: ServerDependencies) {
  const adapterPool = createAdapterPool(settings.databaseUrl);
  // With an idle connection at hand, the adapter has sent LISTEN by the setImmediate below.
  await adapterPool.pool.query('SELECT 1');

  const recovery = createEventRecovery({
    pools: [pool, adapterPool.pool],
    confirmListening: adapterPool.confirmListening,
    announceChange: (resource) => io.emit('resource:changed', { resource, patientId: null }),
  });

  const io: SocketServer = new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_EVENT_BYTES,
    cors: { origin: settings.corsOrigins },
    adapter: createAdapter(adapterPool.pool, {
      errorHandler(error) {
        logger.warn({ error }, 'socket adapter failed');
        recovery.schedule();
      },
    }),
  });
  await setImmediate();
  // This process may be replacing one that died with events unpublished.
  await recovery.runNow();

  async function closeAdapter() {
    recovery.stop();
    await adapterPool.close();
  }
  return { io, closeAdapter, isAdapterBusy: () => adapterPool.pool.waitingCount > 0 };
}
