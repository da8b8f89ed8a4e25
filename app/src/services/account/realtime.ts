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
/** How long a message waits for the socket. Socket.IO reports a stalled handshake only after 20 seconds. */
const SOCKET_WAIT_TIMEOUT_MS = 3000;
/** Attempts are about five seconds apart, so this is about once a minute. */
const FAILURES_PER_CATCH_UP = 12;

export type Realtime = ReturnType<typeof connectRealtime>;

/** Opens the account's socket and keeps it connected. */
export function connectRealtime(
  serverUrl: string,
  client: AuthorizedClient,
  getLanguage: () => Language
) {
  const socket: Socket<ServerEvents, ClientEvents> = io(serverUrl, {
    auth: (sendAuth) => sendAuth({ token: client.getAccessToken(), language: getLanguage() }),
    // Long polling would need sticky sessions behind a proxy.
    transports: ['websocket'],
    forceNew: true,
  });
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;
  let failureCount = 0;
  let disconnectedAtMs = performance.now();
  socket.on('disconnect', () => (disconnectedAtMs = performance.now()));
  socket.on('connect', () => (failureCount = 0));
  socket.on('connect_error', () => (failureCount += 1));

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

  return {
    socket,

    /** Calls `listener` at each connection, and periodically while there is none. */
    onEventsMissed(listener: () => void): void {
      socket.on('connect', listener);
      socket.on('connect_error', () => failureCount % FAILURES_PER_CATCH_UP === 1 && listener());
    },

    /** Uses HTTP once connecting has failed or stalled, because some networks block only WebSocket. */
    async sendMessage(input: MessageInput): Promise<ConsultMessage> {
      const isStalled =
        !socket.connected && performance.now() - disconnectedAtMs > SOCKET_WAIT_TIMEOUT_MS;
      if (failureCount > 0 || isStalled)
        return client.sendRequest({ method: 'POST', url: '/messages', data: input });
      // Socket.IO would buffer the event and later send it out of order.
      if (!socket.connected) throw new UnreachableError('the socket is still connecting');

      const reply = (await socket
        .timeout(REQUEST_TIMEOUT_MS)
        .emitWithAck('message:send', input)) as MessageAcknowledgement;
      if ('error' in reply) throw new ServerError(reply.status, reply.error);
      return reply;
    },

    /** Replaces the connection, which can be half-open after a suspension or a network change. */
    reconnect(): void {
      failureCount = 0;
      disconnectedAtMs = performance.now();
      socket.disconnect().connect();
    },

    close(): void {
      isClosed = true;
      clearTimeout(reconnectTimer);
      socket.off().disconnect();
    },
  };
}
