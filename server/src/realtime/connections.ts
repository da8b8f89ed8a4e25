import { randomUUID } from 'node:crypto';
import type { ClientEvents, MessageAcknowledgement } from '@cleartide/core';
import { authorizeRequest } from '../access/authorize';
import type { ServerContext } from '../context';
import { classifyError } from '../http/errorClassification';
import { ApiError } from '../http/errors';
import { executeRoute, type RawRequest } from '../http/executeRoute';
import { getRequestFormatter } from '../http/requestLanguage';
import type { Route } from '../http/route';
import type { SocketServer } from './socketServer';

const MAX_PENDING_EVENTS_PER_SOCKET = 500;

export type SocketEvents = Record<keyof ClientEvents, Route>;

/** Creates the handler of one socket's events. It runs them one at a time, in the order sent. */
function createEventHandler() {
  let previousResult: Promise<unknown> = Promise.resolve();
  let pendingCount = 0;

  return async function handleEvent(event: string, route: Route, request: RawRequest) {
    const { logger } = request.context;
    const requestId = randomUUID();
    let status = route.status ?? 200;
    pendingCount += 1;
    try {
      if (pendingCount > MAX_PENDING_EVENTS_PER_SOCKET) throw new ApiError('too_many_requests');
      const result = previousResult.then(() => executeRoute(route, request));
      previousResult = result.catch(() => undefined);
      return await result;
    } catch (error) {
      const apiError = classifyError(error, logger, requestId);
      status = apiError.status;
      return { status, ...apiError.toReply(request.formatter) };
    } finally {
      pendingCount -= 1;
      logger.info({ requestId, event, status }, 'socket event');
    }
  };
}

/** Authenticates sockets and runs their events through the same path as HTTP requests. */
export function acceptConnections(io: SocketServer, context: ServerContext, events: SocketEvents) {
  io.use(async (socket, next) => {
    try {
      const sessionId = await context.tokens.verifyAccessToken(socket.handshake.auth.token);
      await authorizeRequest(context, 'manageAccount', { sessionId });
      socket.data.sessionId = sessionId;
      next();
    } catch (error) {
      const { code, status } = classifyError(error, context.logger, randomUUID());
      // A client retries a closed transport by itself, but never a refused handshake.
      if (status >= 500) socket.conn.close();
      else next(new Error(code));
    }
  });

  io.on('connection', (socket) => {
    const { sessionId } = socket.data;
    const handleEvent = createEventHandler();
    void socket.join(sessionId);

    for (const event of Object.keys(events) as (keyof ClientEvents)[]) {
      socket.on(event, async (body, acknowledge) => {
        const reply = await handleEvent(event, events[event], {
          context,
          formatter: getRequestFormatter(socket.handshake.auth.language),
          clientAddress: socket.handshake.address,
          credentials: { sessionId },
          params: {},
          query: {},
          body,
        });
        // The client chooses whether to ask for an acknowledgement.
        if (typeof acknowledge === 'function') acknowledge(reply as MessageAcknowledgement);
      });
    }
  });
}
