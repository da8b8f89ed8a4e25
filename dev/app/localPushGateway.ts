import type { PushGateway, PushMessage } from '@cleartide/app/src/platform/pushGateway';
import type { Alert } from '@cleartide/core';
import { io } from 'socket.io-client';

const RECONNECT_DELAY_MS = 5000;

/** Stands in for a push vendor. Its messages come from its own socket and from `window.triggerPush`. */
export function createLocalPushGateway(): PushGateway {
  const listeners = new Set<(message: PushMessage) => void>();
  const deliverPush = (alertId: string) => listeners.forEach((listener) => listener({ alertId }));
  window.triggerPush = deliverPush;
  let unregister: (() => void) | undefined;

  return {
    register({ serverUrl, getAccessToken }) {
      unregister?.();
      const socket = io(serverUrl, {
        auth: (sendAuth) => sendAuth({ token: getAccessToken() }),
        transports: ['websocket'],
        forceNew: true,
      });
      socket.on('alert:new', (alert: Alert) => deliverPush(alert.id));
      // A socket that was refused for an expired token does not reconnect by itself.
      const timer = setInterval(() => socket.active || socket.connect(), RECONNECT_DELAY_MS);
      unregister = () => {
        clearInterval(timer);
        socket.disconnect();
      };
      return unregister;
    },
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    // This gateway shows no notice of its own. The notice display reports taps on those that the app shows.
    onOpen: () => () => undefined,
  };
}
