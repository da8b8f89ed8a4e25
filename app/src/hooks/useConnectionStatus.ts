import { useStore } from 'zustand';
import { useServices } from './contexts';

export function useConnectionStatus(): 'connected' | 'offline' | 'unreachable' {
  return useStore(useServices().connectivity, ({ isOnline, isServerReachable }) => {
    if (!isOnline) return 'offline';
    return isServerReachable ? 'connected' : 'unreachable';
  });
}
