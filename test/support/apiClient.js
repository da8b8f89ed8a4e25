import { io } from 'socket.io-client';

/** An HTTP and Socket.IO client for one caller. `token` and `headers` can be reassigned. */
export class ApiClient {
  constructor(url, token, headers = {}) {
    this.url = url;
    this.token = token;
    this.headers = headers;
  }

  /** Returns `{ status, body, headers }` whatever the status. A non-JSON body is a Buffer. */
  async request(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData || body instanceof Blob);
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...this.headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const content = Buffer.from(await response.arrayBuffer());
    const isJsonReply = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJsonReply ? JSON.parse(content) : content,
    };
  }

  /** Returns the body, and throws unless the status is 2xx. */
  async requestBody(method, path, body) {
    const reply = await this.request(method, path, body);
    if (reply.status >= 300) {
      throw new Error(
        `${method} ${path} failed: status=${reply.status} body=${JSON.stringify(reply.body)}`
      );
    }
    return reply.body;
  }

  /** Returns the status and the reply's `error` fields: `{ status, code, message, fields }`. */
  async requestError(method, path, body) {
    const reply = await this.request(method, path, body);
    return { status: reply.status, ...reply.body.error };
  }

  get = (path) => this.requestBody('GET', path);
  post = (path, body) => this.requestBody('POST', path, body);
  put = (path, body) => this.requestBody('PUT', path, body);
  patch = (path, body) => this.requestBody('PATCH', path, body);
  delete = (path) => this.requestBody('DELETE', path);
  listItems = async (path) => (await this.get(path)).items;

  /** Opens a socket. Its `received` property lists every event as `{ name, payload }`. */
  connectSocket(options) {
    const socket = io(this.url, {
      auth: { token: this.token },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
      ...options,
    });
    socket.received = [];
    socket.onAny((name, payload) => socket.received.push({ name, payload }));
    return new Promise((resolve, reject) => {
      socket.once('connect', () => resolve(socket)).once('connect_error', reject);
    });
  }
}
