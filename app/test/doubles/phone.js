/** The state of the simulated phone, which every native module double reads and writes. */
export const phone = {};

/** Returns the phone to a fresh install. */
export function resetPhone() {
  Object.assign(phone, {
    keychain: new Map(),
    isKeychainLocked: false,
    /** `{ configuration, values }` by MMKV id. */
    mmkvFiles: new Map(),
    /** File content by URI. */
    files: new Map(),
    /** The permissions that the user refuses when asked. */
    deniedPermissions: new Set(),
    noticePromptCount: 0,
    noticeChannelIds: new Set(),
    scheduledNotices: [],
    shownNotices: [],
    lastNoticeResponse: null,
    isOnline: true,
    isMotionReduced: false,
  });
}

/** Creates an event source whose subscriptions have the shape that native modules return. */
export function createNativeEvent() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
  };
}
