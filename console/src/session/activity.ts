import { MINUTE_MS, STAFF_IDLE_TIMEOUT_MINUTES } from '@cleartide/core';

/** In localStorage, so that input in one tab counts for all of them. */
const STORAGE_KEY = 'cleartide.console.lastInputMs';

export function recordActivity(): void {
  localStorage.setItem(STORAGE_KEY, String(Date.now()));
}

/** Compares wall-clock times, because timers do not advance while the computer sleeps. */
export function getRemainingIdleMs(): number {
  const lastInputMs = Number(localStorage.getItem(STORAGE_KEY)) || 0;
  return lastInputMs + STAFF_IDLE_TIMEOUT_MINUTES * MINUTE_MS - Date.now();
}
