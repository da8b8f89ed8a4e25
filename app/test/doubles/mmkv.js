import { phone } from './phone';

const MAX_KEY_LENGTHS = { 'AES-128': 16, 'AES-256': 32 };

export function createMMKV(configuration) {
  const { id, encryptionKey, encryptionType = 'AES-128' } = configuration;
  if (encryptionKey?.length > MAX_KEY_LENGTHS[encryptionType])
    throw new Error(`encryptionKey is too long for encryptionType=${encryptionType}`);

  if (!phone.mmkvFiles.has(id)) phone.mmkvFiles.set(id, { configuration, values: new Map() });
  const file = phone.mmkvFiles.get(id);
  if (file.configuration.encryptionKey !== encryptionKey)
    throw new Error(`The file with id=${id} was written with another encryptionKey`);

  return {
    getString: (key) => file.values.get(key),
    getAllKeys: () => [...file.values.keys()],
    set: (key, value) => void file.values.set(key, value),
    remove: (key) => file.values.delete(key),
    clearAll: () => file.values.clear(),
  };
}

export const deleteMMKV = (id) => phone.mmkvFiles.delete(id);
