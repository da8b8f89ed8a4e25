import type { ServerEvents } from '@cleartide/core';
import { useEffect, useState } from 'react';
import { io, type Socket } from 'socket.io-client';
import { refreshAllQueries, refreshResource } from '../queries/queryClient';
import { refreshSession } from '../session/sessionService';
import { getSession } from '../session/sessionStore';

const RECONNECT_DELAY_MS = 3000;
/** A socket that a proxy closes before the handshake is reported only after this timeout. */
const HANDSHAKE_TIMEOUT_MS = 5000;

export type ConnectionState = 'connecting' | 'connected' | 'disconnected';

function subscribeToChanges(socket: Socket<ServerEvents>): void {
  const refreshMessages = ({ channelId }: { channelId: string }) =>
    refreshResource('messages', channelId);
  socket.on('alert:new', ({ patientId }) => refreshResource('alerts', patientId));
  socket.on('record:changed', ({ record }) => refreshResource('records', record.patientId));
  socket.on('message:new', refreshMessages);
  socket.on('message:state', refreshMessages);
  socket.on('resource:changed', ({ resource, patientId }) =>
    refreshResource(resource, patientId ?? undefined)
  );
}

/** Holds the socket open while mounted, and refetches whatever the server reports as changed. */
export function useLiveConnection(): ConnectionState {
  const [state, setState] = useState<ConnectionState>('connecting');

  useEffect(() => {
    let handshakeSession = getSession();
    let reconnectTimeoutId: number | undefined;
    const socket: Socket<ServerEvents> = io({
      transports: ['websocket'],
      forceNew: true,
      timeout: HANDSHAKE_TIMEOUT_MS,
      auth(sendCredentials) {
        handshakeSession = getSession();
        sendCredentials({ token: handshakeSession?.accessToken });
      },
    });

    function handleConnectionLoss() {
      setState('disconnected');
      // Socket.IO retries by itself unless the server refused or closed the connection.
      if (socket.active || !handshakeSession) return;
      // A refused refresh signs out. After any other failure the next attempt refreshes again.
      refreshSession(handshakeSession).catch(() => undefined);
      reconnectTimeoutId = window.setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
    }

    socket.on('connect', () => {
      setState('connected');
      void refreshAllQueries();
    });
    socket.on('disconnect', handleConnectionLoss);
    socket.on('connect_error', handleConnectionLoss);
    subscribeToChanges(socket);

    return () => {
      clearTimeout(reconnectTimeoutId);
      socket.off().disconnect();
    };
  }, []);

  return state;
}
