import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

const PORT_SETTINGS = {
  server: { variable: 'PORT', defaultPort: 4000 },
  inbox: { variable: 'INBOX_PORT', defaultPort: 4001 },
  app: { variable: 'APP_PORT', defaultPort: 8081 },
};

type Service = keyof typeof PORT_SETTINGS;

export function readPort(service: Service): number {
  const { variable, defaultPort } = PORT_SETTINGS[service];
  const port = Number(process.env[variable] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${variable} must be an integer from 1 to 65535.`);
  }
  return port;
}

/** Returns the port on which `server` listens. With `port` 0, the OS chooses one. */
export async function listenOnLoopback(server: Server, port: number, host = LOOPBACK_HOST) {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Returns the port of `service`, or throws an error that names the variable to set. */
export async function readAvailablePort(service: Service): Promise<number> {
  const port = readPort(service);
  // Expo binds "localhost", which can resolve to the IPv6 loopback address.
  for (const host of [LOOPBACK_HOST, 'localhost']) {
    const probe = createServer();
    await listenOnLoopback(probe, port, host).catch((cause: NodeJS.ErrnoException) => {
      const problem = cause.code === 'EADDRINUSE' ? 'is in use' : `is unavailable (${cause.code})`;
      const { variable } = PORT_SETTINGS[service];
      throw new Error(`Port ${port} ${problem}: free it, or set ${variable} to another port.`, {
        cause,
      });
    });
    await once(probe.close(), 'close');
  }
  return port;
}
