import { createStore } from 'zustand/vanilla';
import type { LocalStore } from '../platform/types';
import {
  OUTBOX_FORMAT_VERSION,
  type Entity,
  type PendingWrite,
  type WritePayloads,
} from '../services/outbox/pendingWrite';

const VERSION_KEY = 'formatVersion';
const WRITE_KEY_PREFIX = 'write:';

// Each write has its own key, so saving one costs the same however many are waiting.
const getWriteKey = (id: number) => `${WRITE_KEY_PREFIX}${id}`;
const getImageKey = (id: number) => `image:${id}`;

/** An unreadable write stays in storage, and must not keep the others from being sent. */
function readWrite(storage: LocalStore, key: string): PendingWrite | undefined {
  try {
    return JSON.parse(storage.getString(key) ?? '') as PendingWrite;
  } catch {
    return undefined;
  }
}

function loadWrites(storage: LocalStore): PendingWrite[] {
  const formatVersion = storage.getString(VERSION_KEY);
  if (formatVersion === undefined) {
    storage.set(VERSION_KEY, String(OUTBOX_FORMAT_VERSION));
  } else if (Number(formatVersion) !== OUTBOX_FORMAT_VERSION) {
    throw new Error(
      `Unsupported outbox formatVersion=${formatVersion}; expected ${OUTBOX_FORMAT_VERSION}`
    );
  }
  return storage
    .getAllKeys()
    .filter((key) => key.startsWith(WRITE_KEY_PREFIX))
    .flatMap((key) => readWrite(storage, key) ?? [])
    .sort((first, second) => first.id - second.id);
}

export type Outbox = ReturnType<typeof createOutboxStore>;

/** Opens one account's outbox. Every change reaches `storage` before it shows in `store`. */
export function createOutboxStore(storage: LocalStore) {
  const store = createStore(() => ({ writes: loadWrites(storage) }));
  const listWrites = () => store.getState().writes;
  let lastId = listWrites().at(-1)?.id ?? 0;

  return {
    store,
    listWrites,

    /** Stores a write, with an optional JPEG data URI. Throws when the phone cannot store it. */
    add<Name extends Entity>(
      entity: Name,
      payload: WritePayloads[Name],
      imageDataUri?: string
    ): void {
      lastId += 1;
      const write = {
        id: lastId,
        entity,
        payload,
        attempts: 0,
        hasImage: Boolean(imageDataUri),
      } as PendingWrite;
      if (imageDataUri) storage.set(getImageKey(write.id), imageDataUri);
      storage.set(getWriteKey(write.id), JSON.stringify(write));
      store.setState({ writes: [...listWrites(), write] });
    },

    /** Replaces the write that has the same id, unless it has been removed meanwhile. */
    replace(replacement: PendingWrite): void {
      if (!listWrites().some(({ id }) => id === replacement.id)) return;
      storage.set(getWriteKey(replacement.id), JSON.stringify(replacement));
      store.setState({
        writes: listWrites().map((write) => (write.id === replacement.id ? replacement : write)),
      });
    },

    /** One state change, so that the sender cannot start one of these writes while the others are removed. */
    remove(removedWrites: readonly { id: number }[]): void {
      const ids = removedWrites.map(({ id }) => id);
      for (const id of [...ids].reverse()) {
        storage.remove(getWriteKey(id));
        storage.remove(getImageKey(id));
      }
      store.setState({ writes: listWrites().filter(({ id }) => !ids.includes(id)) });
    },

    readImage: (writeId: number) => storage.getString(getImageKey(writeId)),
  };
}
