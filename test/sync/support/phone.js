import { createCorrectedClock } from '../../../app/src/services/clock';
import { createHttpClient } from '../../../app/src/services/http/httpClient';
import { createConnectivityStore } from '../../../app/src/store/connectivityStore';
import { createSessionStore } from '../../../app/src/store/sessionStore';
import { waitUntil } from '../../support/waitUntil';

export function createMemoryStore(entries = {}) {
  const values = new Map(Object.entries(entries));
  return {
    getString: (key) => values.get(key),
    getAllKeys: () => [...values.keys()],
    set: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
    clearAll: () => values.clear(),
  };
}

/** The app's real session, outbox, HTTP client and socket, on storage that outlives `restart`. */
export class Phone {
  clockErrorMs = 0;
  isKeychainLocked = false;
  #secrets = new Map();
  #stores = new Map();

  constructor(serverUrl) {
    const openKeychain = async () => {
      if (this.isKeychainLocked) throw new Error('The keychain is locked');
      return this.#secrets;
    };
    this.platform = {
      serverUrl,
      deviceStore: createMemoryStore(),
      secureStore: {
        getItem: async (key) => (await openKeychain()).get(key) ?? null,
        setItem: async (key, value) => void (await openKeychain()).set(key, value),
        removeItem: async (key) => void (await openKeychain()).delete(key),
      },
      openEncryptedStore: async (id) => {
        if (!this.#stores.has(id)) this.#stores.set(id, createMemoryStore());
        return this.#stores.get(id);
      },
      notices: { replaceSchedule: async () => undefined },
      deleteTemporaryFiles: () => undefined,
    };
  }

  get status() {
    return this.session.store.getState().status;
  }

  get account() {
    return this.session.store.getState().account;
  }

  /** Drops everything in memory, requests in flight included, and starts again from storage. */
  async restart() {
    this.session?.close();
    const { platform } = this;
    this.clock = createCorrectedClock(platform.deviceStore, () => Date.now() + this.clockErrorMs);
    const shared = {
      clock: this.clock,
      connectivity: createConnectivityStore(),
      getLanguage: () => 'en',
    };
    const sendRequest = createHttpClient({ ...shared, serverUrl: platform.serverUrl });
    this.session = createSessionStore({ ...shared, platform, sendRequest });
    await this.session.restore();
  }

  /** `client` is an account from the test server. */
  async signIn(client) {
    await this.restart();
    await this.session.signIn({
      accessToken: client.token,
      refreshToken: client.refreshToken,
      user: await client.get('/me'),
    });
  }

  /** Skips retry delays until `condition` holds for the outbox's writes; by default, until there are none. */
  waitForOutbox(condition = (writes) => writes.length === 0) {
    return waitUntil(async () => {
      await this.account.synchronizeData();
      return condition(this.account.outbox.listWrites());
    }, 120_000);
  }
}
