import { phone } from './phone';

export const AFTER_FIRST_UNLOCK = 0;

function openKeychain(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid secure store key=${key}`);
  if (phone.isKeychainLocked) throw new Error('User interaction is not allowed.');
  return phone.keychain;
}

export const getItemAsync = async (key) => openKeychain(key).get(key) ?? null;
export const setItemAsync = async (key, value) => void openKeychain(key).set(key, value);
export const deleteItemAsync = async (key) => void openKeychain(key).delete(key);
