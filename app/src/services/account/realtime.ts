import type {
  ClientEvents,
  ConsultMessage,
  Language,
  MessageAcknowledgement,
  MessageInput,
  ServerEvents,
} from '@cleartide/core';
import { io, type Socket } from 'socket.io-client';
import type { AuthorizedClient } from '../http/authorizedClient';
import { REQUEST_TIMEOUT_MS } from '../http/httpClient';
import { ServerError, UnreachableError } from '../http/requestError';

const RECONNECT_DELAY_MS = 2000;

export type Realtime = ReturnType<typeof connectRealtime>;

/** Opens the account's socket and keeps it connected. */
export function connectRealtime(
  serverUrl: string,
  client: AuthorizedClient,
  getLanguage: () => Language
) {
  const socket: Socket<ServerEvents, ClientEvents> = io(serverUrl, {
    auth: (sendAuth) => sendAuth({ token: client.getAccessToken(), language: getLanguage() }),
    // Long polling is the fallback on networks that block WebSocket.
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    forceNew: true,
  });
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  /**
   * Socket.IO reconnects by itself, except when the server refused or ended the connection. Then
   * the token has expired, or the session has ended and the refresh signs the user out.
   */
  async function recoverFromRefusal(): Promise<void> {
    if (socket.active || isClosed) return;
    await client.refreshTokens().catch(() => undefined);
    clearTimeout(reconnectTimer);
    if (!isClosed) reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
  }
  socket.on('connect_error', recoverFromRefusal);
  socket.on('disconnect', (reason) => reason === 'io server disconnect' && recoverFromRefusal());

  /** Throws without a connection, because Socket.IO would buffer the event and send it out of order. */
  function requireConnection(): void {
    if (!socket.connected) throw new UnreachableError('the socket is disconnected');
  }

  return {
    socket,
    requireConnection,

    async sendMessage(input: MessageInput): Promise<ConsultMessage> {
      requireConnection();
      const reply = (await socket
        .timeout(REQUEST_TIMEOUT_MS)
        .emitWithAck('message:send', input)) as MessageAcknowledgement;
      if ('error' in reply) throw new ServerError(reply.status, reply.error);
      return reply;
    },

    /** Replaces the connection, which after a suspension or a network change can be dead unnoticed. */
    reconnect: () => void socket.disconnect().connect(),

    close(): void {
      isClosed = true;
      clearTimeout(reconnectTimer);
      socket.off().disconnect();
    },
  };
}
