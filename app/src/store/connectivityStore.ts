import { createStore } from 'zustand/vanilla';

export type ConnectivityStore = ReturnType<typeof createConnectivityStore>;

export function createConnectivityStore() {
  return createStore(() => ({
    /** The phone has a network connection. */
    isOnline: true,
    /** The last request was answered by a working server. */
    isServerReachable: true,
  }));
}
