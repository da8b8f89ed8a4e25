import { SERVER_TIME_HEADER } from '@cleartide/core';
import { createRoutes } from '../support/routes';
import { phone } from './phone';

/** `routes` maps "METHOD /path" to a function from the request to the reply's body. */
export const server = {};

export function resetServer() {
  Object.assign(server, { routes: createRoutes(), requests: [] });
}

export function listRequests(route) {
  return server.requests.filter((request) => request.route === route);
}

/** The part of XMLHttpRequest that axios uses, answered from `server.routes`. */
export class ServerRequest {
  onloadend = null;
  headers = {};

  open(method, address) {
    const { pathname, searchParams } = new URL(address);
    this.route = `${method} ${pathname}`;
    this.query = Object.fromEntries(searchParams);
  }

  setRequestHeader(name, value) {
    this.headers[name.toLowerCase()] = value;
  }

  getAllResponseHeaders() {
    return `${SERVER_TIME_HEADER}: ${Date.now()}`;
  }

  abort() {
    this.onloadend = null;
  }

  async send(body) {
    if (!phone.isOnline) return this.onerror();
    const { route, query, headers } = this;
    const request = {
      route,
      query,
      headers,
      body: typeof body === 'string' ? JSON.parse(body) : body,
    };
    server.requests.push(request);
    if (!server.routes[route]) return console.error(`The server double has no route=${route}`);

    this.response = await server.routes[route](request);
    this.responseText = JSON.stringify(this.response);
    this.status = 200;
    this.onloadend?.();
  }
}
