import { getDayAtOffset, type PatientProfile } from '@cleartide/core';
import { create } from 'zustand';

const TICK_INTERVAL_MS = 10_000;

let serverOffsetMs = 0;

/** Returns the server's current time, so that a wrong workstation clock distorts no age or date. */
export function getNowMs(): number {
  return Date.now() + serverOffsetMs;
}

/** Returns `getNowMs()` and re-renders the caller every `TICK_INTERVAL_MS`. */
export const useNowMs = create<number>(getNowMs);

function publishTime(): void {
  useNowMs.setState(getNowMs());
}

setInterval(publishTime, TICK_INTERVAL_MS);

export function synchronizeClock(serverTimeMs: number): void {
  serverOffsetMs = serverTimeMs - Date.now();
  if (Math.abs(serverTimeMs - useNowMs.getState()) > TICK_INTERVAL_MS) publishTime();
}

export function usePatientToday({ utcOffsetMinutes }: PatientProfile): string {
  return useNowMs((nowMs) => getDayAtOffset(nowMs, utcOffsetMinutes));
}
