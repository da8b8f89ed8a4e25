import { MINUTE_MS, STAFF_IDLE_TIMEOUT_MINUTES } from '@cleartide/core';

/** In localStorage, so that input in one tab counts for all of them. */
const STORAGE_KEY = 'cleartide.console.lastInputMs';

const WRITE_INTERVAL_MS = 1000;

function getMsSinceLastInput(): number {
  return Date.now() - (Number(localStorage.getItem(STORAGE_KEY)) || 0);
}

export function recordActivity(): void {
  if (Math.abs(getMsSinceLastInput()) < WRITE_INTERVAL_MS) return;
  localStorage.setItem(STORAGE_KEY, String(Date.now()));
}

/** Compares wall-clock times, because timers do not advance while the computer sleeps. */
export function getRemainingIdleMs(): number {
  return STAFF_IDLE_TIMEOUT_MINUTES * MINUTE_MS - getMsSinceLastInput();
}
