import { once } from 'node:events';
import { createServer, request as sendUpstream } from 'node:http';

/**
 * Starts an HTTP proxy to `serverUrl`. For each request, `proxy.chooseFault(request)` returns
 * nothing, an HTTP status to answer with, or one of "dropRequest", "dropReply", "loginPage" and
 * "expiredToken". `proxy.requests` lists every request as "METHOD /path".
 */
export async function startFaultProxy(serverUrl) {
  const proxy = { chooseFault: () => undefined, requests: [] };

  const server = createServer((request, response) => {
    if (request.url.startsWith('/socket.io')) return response.destroy();
    proxy.requests.push(`${request.method} ${request.url}`);
    const fault = proxy.chooseFault(request);
    if (fault === 'dropRequest') return response.destroy();
    if (fault === 'loginPage')
      return response.writeHead(200, { 'Content-Type': 'text/html' }).end('<h1>Wi-Fi</h1>');
    if (typeof fault === 'number') {
      const error = { code: 'unavailable', message: 'Injected fault' };
      return response
        .writeHead(fault, { 'Content-Type': 'application/json' })
        .end(JSON.stringify({ error }));
    }

    const headers = {
      ...request.headers,
      ...(fault === 'expiredToken' && { authorization: 'Bearer expired' }),
    };
    const upstream = sendUpstream(
      serverUrl + request.url,
      { method: request.method, headers },
      (reply) => {
        if (fault === 'dropReply') reply.resume().on('end', () => response.destroy());
        else reply.pipe(response.writeHead(reply.statusCode, reply.headers));
      }
    );
    upstream.on('error', () => response.destroy());
    request.on('error', () => upstream.destroy()).pipe(upstream);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(proxy, {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  });
}
