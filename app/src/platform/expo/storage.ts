import { getRandomValues } from 'expo-crypto';
import * as ExpoSecureStore from 'expo-secure-store';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import type { LocalStore, SecureStore } from '../types';

/** 24 random bytes are 32 base64 characters, the longest key that MMKV accepts. */
const ENCRYPTION_KEY_BYTES = 24;

const keychainOptions = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK };

/** MMKV's default discards the whole file when its checksum fails, as after a power loss. */
const mmkvOptions = { recoveryStrategy: 'recover-on-error' } as const;

export const secureStore: SecureStore = {
  getItem: (key) => ExpoSecureStore.getItemAsync(key, keychainOptions),
  setItem: (key, value) => ExpoSecureStore.setItemAsync(key, value, keychainOptions),
  removeItem: (key) => ExpoSecureStore.deleteItemAsync(key, keychainOptions),
};

export function openDeviceStore(): LocalStore {
  return createMMKV({ ...mmkvOptions, id: 'device' });
}

/** A locked keychain rejects here, so an existing key is never mistaken for a missing one. */
export async function openEncryptedStore(id: string): Promise<LocalStore> {
  const keyName = `encryption-key.${id}`;
  let encryptionKey = await secureStore.getItem(keyName);
  if (encryptionKey === null) {
    // A file restored from a backup without its key is unreadable, and would corrupt new entries.
    deleteMMKV(id);
    encryptionKey = btoa(
      String.fromCharCode(...getRandomValues(new Uint8Array(ENCRYPTION_KEY_BYTES)))
    );
    await secureStore.setItem(keyName, encryptionKey);
  }
  return createMMKV({ ...mmkvOptions, id, encryptionKey, encryptionType: 'AES-256' });
}
