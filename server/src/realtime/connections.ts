import { randomUUID } from 'node:crypto';
import type { ClientEvents, MessageAcknowledgement } from '@cleartide/core';
import { authorizeRequest } from '../access/authorize';
import type { ServerContext } from '../context';
import { classifyError } from '../http/errorClassification';
import { executeRoute, type RawRequest } from '../http/executeRoute';
import { getRequestFormatter } from '../http/requestLanguage';
import type { Route } from '../http/route';
import type { SocketServer } from './socketServer';

export type SocketEvents = Record<keyof ClientEvents, Route>;

async function handleEvent(event: string, route: Route, request: RawRequest) {
  const { logger } = request.context;
  const requestId = randomUUID();
  let status = route.status ?? 200;
  try {
    return await executeRoute(route, request);
  } catch (error) {
    const apiError = classifyError(error, logger, requestId);
    status = apiError.status;
    return { status, ...apiError.toReply(request.formatter) };
  } finally {
    logger.info({ requestId, event, status }, 'socket event');
  }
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
      next(new Error(classifyError(error, context.logger, randomUUID()).code));
    }
  });

  io.on('connection', (socket) => {
    const { sessionId } = socket.data;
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
