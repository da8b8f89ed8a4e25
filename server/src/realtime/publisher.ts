import type { Delivery, ServerEvent, SocketServer } from './socketServer';

/** Events for the other processes are collected for this long and share one NOTIFY. */
const RELAY_INTERVAL_MS = 10;

/**
 * Sends events to sessions. Each socket is in one room, named by its session id, and callers read
 * the permitted sessions from the database for every event, so no subscription outlives access.
 */
export interface Publisher {
  publish(sessionIds: string[], events: ServerEvent[]): void;
  disconnect(sessionIds: string[]): void;
  /** Sends the events collected for the other processes now. */
  flushRelayQueue(): void;
}

export function createPublisher(io: SocketServer, isAdapterBusy: () => boolean): Publisher {
  let relayQueue: Delivery[] = [];

  function deliverLocally({ sessionIds, events }: Delivery): void {
    for (const [name, payload] of events) io.local.to(sessionIds).emit(name, payload as never);
  }

  function flushRelayQueue(): void {
    if (relayQueue.length > 0) io.serverSideEmit('deliver', relayQueue);
    relayQueue = [];
  }

  /** While the adapter is behind, the batch grows instead of the adapter's queue. */
  function scheduleFlush(): void {
    setTimeout(() => (isAdapterBusy() ? scheduleFlush() : flushRelayQueue()), RELAY_INTERVAL_MS);
  }

  io.on('deliver', (deliveries) => deliveries.forEach(deliverLocally));

  // Socket.IO treats an empty list of rooms as every socket, hence the length checks.
  return {
    publish(sessionIds, events) {
      if (sessionIds.length === 0 || events.length === 0) return;
      deliverLocally({ sessionIds, events });
      if (relayQueue.length === 0) scheduleFlush();
      relayQueue.push({ sessionIds, events });
    },
    disconnect(sessionIds) {
      if (sessionIds.length > 0) io.in(sessionIds).disconnectSockets(true);
    },
    flushRelayQueue,
  };
}
