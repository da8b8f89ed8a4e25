import type { SignInResult } from '@cleartide/core';
import { createStore } from 'zustand/vanilla';
import {
  openAccount,
  type Account,
  type AccountDependencies,
} from '../services/account/openAccount';

const CREDENTIALS_KEY = 'credentials';
/**
 * Kept in the device store. It makes a sign-out hold while the keychain is locked, and keeps a
 * reinstalled app from resuming the session that iOS leaves in the keychain.
 */
const SIGNED_IN_KEY = 'signedIn';

type SessionState =
  | { status: 'loading' }
  /** The stored session could not be opened, as when the keychain is locked. It is not lost. */
  | { status: 'unavailable' }
  | { status: 'signedOut'; wasEndedByServer: boolean }
  | { status: 'signedIn'; account: Account };

export function createSessionStore(dependencies: AccountDependencies) {
  const { secureStore, deviceStore, notices } = dependencies.platform;
  const store = createStore<SessionState>(() => ({ status: 'loading' }));

  const saveCredentials = (credentials: SignInResult) =>
    secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));

  /** Wipes the account's caches. Its outbox stays on the phone for its next sign-in. */
  function endSession(wasEndedByServer: boolean): void {
    const state = store.getState();
    deviceStore.remove(SIGNED_IN_KEY);
    secureStore.removeItem(CREDENTIALS_KEY).catch(() => undefined);
    void notices.replaceSchedule([]);
    store.setState({ status: 'signedOut', wasEndedByServer }, true);
    if (state.status === 'signedIn') {
      state.account.close();
      state.account.wipeCaches();
    }
  }

  async function startSession(credentials: SignInResult): Promise<void> {
    const account = await openAccount(dependencies, {
      credentials,
      saveCredentials,
      onSessionEnded: () => endSession(true),
    });
    store.setState({ status: 'signedIn', account }, true);
  }

  return {
    store,

    async restore(): Promise<void> {
      store.setState({ status: 'loading' }, true);
      try {
        const json =
          deviceStore.getString(SIGNED_IN_KEY) && (await secureStore.getItem(CREDENTIALS_KEY));
        if (json) await startSession(JSON.parse(json) as SignInResult);
        else endSession(false);
      } catch {
        store.setState({ status: 'unavailable' }, true);
      }
    },

    async signIn(credentials: SignInResult): Promise<void> {
      await saveCredentials(credentials);
      deviceStore.set(SIGNED_IN_KEY, 'true');
      await startSession(credentials);
    },

    signOut: () => endSession(false),

    /** Stops the account without signing out. Android can remount the app while its JavaScript keeps running. */
    close(): void {
      const state = store.getState();
      if (state.status === 'signedIn') state.account.close();
    },
  };
}
