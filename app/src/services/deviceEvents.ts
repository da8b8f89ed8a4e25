import { focusManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { AppServices } from './appServices';

/** Has the session catch up whenever the network or the app comes back. Returns a function that stops it. */
export function subscribeToDeviceEvents({ session, connectivity }: AppServices): () => void {
  function resumeSession() {
    const state = session.store.getState();
    if (state.status === 'signedIn') state.account.resumeSync();
    if (state.status === 'unavailable') void session.restore();
  }

  function handleNetworkState({ isConnected = true }: NetworkState) {
    const wasOnline = connectivity.getState().isOnline;
    connectivity.setState({ isOnline: isConnected });
    if (!isConnected || wasOnline) return;
    // Requests that failed for lack of a network say nothing about the server.
    connectivity.setState({ isServerReachable: true });
    resumeSession();
  }

  void getNetworkStateAsync().then(handleNetworkState);
  const subscriptions = [
    addNetworkStateListener(handleNetworkState),
    AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState !== 'active') return;
      void getNetworkStateAsync().then(handleNetworkState);
      resumeSession();
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
