import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createAccessFactsLoader } from './access/accessQueries';
import { createTokens } from './auth/tokens';
import type { ServerContext, ServerDependencies } from './context';
import { migrateDatabase } from './db/migrate';
import { createPool } from './db/pool';
import { createExpressApp } from './http/expressApp';
import { createRateLimits } from './http/rateLimits';
import { startWorker } from './jobs/worker';
import { createNoticeTasks } from './notices/noticeTasks';
import { createPublisher } from './realtime/publisher';
import { acceptConnections } from './realtime/connections';
import { createSocketServer } from './realtime/socketServer';
import { routes, socketEvents } from './routes';

/** How long requests in progress may take to finish once the server is closing. */
const DRAIN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 50;
/** Longer than the 60 seconds for which common proxies reuse a connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  url: string;
  /** Finishes requests and jobs in progress. The caller ends the pool that it handed in. */
  close(): Promise<void>;
}

/** Migrates the database, then serves HTTP and Socket.IO and runs background jobs. */
export async function startServer(dependencies: ServerDependencies): Promise<RunningServer> {
  const { settings, pool, logger } = dependencies;
  // A migration can outlast the query timeout of `pool`.
  const migrationPool = createPool(settings.databaseUrl);
  await migrateDatabase(migrationPool).finally(() => migrationPool.end());

  const { io, closeAdapter, isAdapterBusy } = await createSocketServer(dependencies);
  const context: ServerContext = {
    ...dependencies,
    tokens: createTokens(settings.authSecret),
    accessFacts: createAccessFactsLoader(pool),
    rateLimits: createRateLimits(pool),
    publisher: createPublisher(io, isAdapterBusy),
  };
  acceptConnections(io, context, socketEvents);

  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createExpressApp(context, routes)
  );
  io.attach(httpServer);
  await once(httpServer.listen(settings.port, settings.host), 'listening').catch((cause: Error) => {
    throw new Error(`cannot listen on HOST and PORT: ${cause.message}`, { cause });
  });
  const worker = startWorker(pool, logger, createNoticeTasks(context));

  async function close() {
    // Node closes only the connections that are idle at this moment, so keep checking.
    const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const drainTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
    httpServer.prependListener('request', (_request, response) =>
      response.setHeader('Connection', 'close')
    );
    await io.close();
    clearInterval(idleTimer);
    clearTimeout(drainTimer);
    await worker.stop();
    context.publisher.flushRelayQueue();
    await closeAdapter();
  }

  const { address, family, port } = httpServer.address() as AddressInfo;
  return { url: `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`, close };
}
