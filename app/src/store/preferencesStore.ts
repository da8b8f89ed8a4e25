import type { Language } from '@cleartide/core';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { LocalStore } from '../platform/types';

interface Preferences {
  /** `null` follows the phone. */
  language: Language | null;
  /** Whether this phone shows exchange reminders, by user id. */
  remindersByUser: Record<string, boolean>;
}

/** Creates the store of the settings that belong to this phone and not to an account. */
export function createPreferencesStore(deviceStore: LocalStore) {
  return createStore<Preferences>()(
    persist((): Preferences => ({ language: null, remindersByUser: {} }), {
      name: 'preferences',
      storage: createJSONStorage(() => ({
        getItem: (key) => deviceStore.getString(key) ?? null,
        setItem: (key, value) => deviceStore.set(key, value),
        removeItem: (key) => deviceStore.remove(key),
      })),
    })
  );
}
