import type { SignInResult } from '@cleartide/core';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

const STORAGE_KEY = 'cleartide.console.session';

export type SignOutReason = 'requested' | 'idle' | 'expired';

interface SessionState {
  session: SignInResult | null;
  signOutReason: SignOutReason | null;
}

/** Kept in localStorage, so that a link from an e-mail opens signed in and tabs sign out together. */
export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ session: null, signOutReason: null }), { name: STORAGE_KEY })
);

window.addEventListener('storage', ({ key }) => {
  if (key === STORAGE_KEY) void useSessionStore.persist.rehydrate();
});

export function getSession(): SignInResult | null {
  return useSessionStore.getState().session;
}

export function useCurrentUser() {
  return useSessionStore(({ session }) => session?.user);
}
