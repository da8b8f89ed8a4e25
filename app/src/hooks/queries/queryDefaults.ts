/** Alerts and messages are also polled, in case a socket event is lost while the socket stays up. */
export const POLL_INTERVAL_MS = 25_000;

export const FIRST_PAGE_CURSOR = null as string | null;
