import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { listenOnLoopback, LOOPBACK_HOST } from '../../dev/backend/ports';

/** Starts a TCP proxy to the SMTP server at `smtpUrl` that can delay or reject deliveries. */
export async function startSmtpProxy(smtpUrl) {
  const pausedConnections = [];
  const forwardConnection = (socket) =>
    pipeline(socket, connect(new URL(smtpUrl).port, LOOPBACK_HOST), socket, () => socket.destroy());
  let handleConnection = forwardConnection;

  const server = createServer((socket) =>
    handleConnection(socket.on('error', () => socket.destroy()))
  );
  return {
    url: `smtp://${LOOPBACK_HOST}:${await listenOnLoopback(server, 0)}`,
    pausedConnections,
    pause() {
      handleConnection = (socket) => pausedConnections.push(socket);
    },
    rejectWith(reason) {
      handleConnection = (socket) => socket.resume().end(`554 ${reason}\r\n`);
    },
    resume() {
      handleConnection = forwardConnection;
      pausedConnections.splice(0).forEach(forwardConnection);
    },
    close() {
      pausedConnections.forEach((socket) => socket.destroy());
      server.close();
    },
  };
}
