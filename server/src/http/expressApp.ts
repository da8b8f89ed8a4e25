import { randomUUID } from 'node:crypto';
import { pipeline } from 'node:stream/promises';
import { SERVER_TIME_HEADER } from '@cleartide/core';
import cors from 'cors';
import express, { type ErrorRequestHandler, type RequestHandler, type Response } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { ServerContext } from '../context';
import { normalizeClientAddress } from './clientAddress';
import { createConsoleRouter } from './consoleRouter';
import { classifyError } from './errorClassification';
import { ApiError } from './errors';
import { executeRoute } from './executeRoute';
import { readMultipartFile } from './multipart';
import { getRequestFormatter } from './requestLanguage';
import { FileReply, StatusReply, type Route } from './route';

const MAX_JSON_BODY_SIZE = '256kb';
const REQUEST_ID_HEADER = 'x-request-id';

/** Logs the route's pattern and never its URL, whose query can hold a name or a medication. */
function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const startMs = performance.now();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.on('close', () => {
      const route = (request.route as { path: string } | undefined)?.path;
      const durationMs = Math.round(performance.now() - startMs);
      const status = response.headersSent ? response.statusCode : 'aborted';
      logger.info({ requestId, method: request.method, route, status, durationMs }, 'request');
    });
    next();
  };
}

function setApiHeaders(response: Response): void {
  response.setHeader(SERVER_TIME_HEADER, Date.now());
  response.setHeader('Cache-Control', 'no-store');
}

function createRouteHandler(context: ServerContext, route: Route): RequestHandler {
  return async (request, response) => {
    const reply = await executeRoute(route, {
      context,
      formatter: getRequestFormatter(request.headers['accept-language']),
      clientAddress: normalizeClientAddress(request.ip),
      credentials: { token: /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] },
      params: request.params,
      query: request.query,
      body: request.body,
      readUpload: () => readMultipartFile(request, response),
    });

    setApiHeaders(response);
    if (reply instanceof FileReply) {
      if (reply.fileName) response.attachment(reply.fileName);
      response.type(route.reply as string);
      if (Buffer.isBuffer(reply.content)) response.send(reply.content);
      // A failure destroys the connection, which is how the client learns of it.
      else
        await pipeline(reply.content, response).catch((error: unknown) =>
          context.logger.warn({ error }, 'download interrupted')
        );
    } else if (reply instanceof StatusReply) {
      response.status(reply.status).json(reply.body);
    } else {
      response.status(route.status ?? 200).json(reply);
    }
  };
}

function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const apiError = classifyError(error, logger, String(response.getHeader(REQUEST_ID_HEADER)));
    // Express's default handler would also print the error's message.
    if (response.headersSent) return void response.destroy();
    const { retryAfterSeconds } = apiError.details;
    if (retryAfterSeconds) response.setHeader('Retry-After', retryAfterSeconds);
    setApiHeaders(response);
    const formatter = getRequestFormatter(request.headers['accept-language']);
    response.status(apiError.status).json(apiError.toReply(formatter));
  };
}

export function createExpressApp(context: ServerContext, routes: Route[]) {
  const { settings, logger } = context;
  const app = express();
  app.set('trust proxy', settings.trustedProxyCount);
  // API replies are never cached, so hashing each one for an ETag is wasted work.
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  app.use(
    helmet({
      contentSecurityPolicy: {
        directives: {
          imgSrc: ["'self'", 'blob:', 'data:'],
          fontSrc: ["'self'"],
          styleSrc: ["'self'", "'unsafe-inline'"],
          upgradeInsecureRequests: null,
        },
      },
    })
  );
  if (settings.corsOrigins.length > 0) {
    app.use(
      cors({ origin: settings.corsOrigins, exposedHeaders: [SERVER_TIME_HEADER], maxAge: 600 })
    );
  }
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));

  for (const route of routes) {
    const method = route.method.toLowerCase() as Lowercase<Route['method']>;
    app[method](route.path, createRouteHandler(context, route));
  }
  app.use(createConsoleRouter());
  app.use((_request, _response, next) => next(new ApiError('not_found')));
  app.use(createErrorHandler(logger));
  return app;
}
