import {
  formatOffsetDateTime,
  FUTURE_TOLERANCE_MS,
  getLocalDay,
  MINUTE_MS,
  type Clock,
} from '@cleartide/core';
import type { LocalStore } from '../platform/types';

const CLOCK_ERROR_KEY = 'clockErrorMs';
/** A slower reply, as when the app was suspended meanwhile, says little about the current time. */
const MAX_ROUND_TRIP_MS = 10_000;
/** Smaller differences are network jitter. Following them would make the clock step backwards. */
const MIN_CORRECTION_MS = 2000;

export interface CorrectedClock extends Clock {
  /** Returns the current time with the phone's UTC offset. */
  getNow(): string;
  /** Returns an `updatedAt` that is later than that of the version being edited. */
  createUpdatedAt(previousUpdatedAt?: string): string;
  /** Call when a request starts, and call the result with the server's time from its reply. */
  startSample(): (serverTimeMs: number) => void;
}

export function getDeviceOffsetMinutes(epochMs: number): number {
  return -new Date(epochMs).getTimezoneOffset();
}

/** Creates a clock that corrects the phone's by the error learned from the server's replies. */
export function createCorrectedClock(
  deviceStore: LocalStore,
  readDeviceTimeMs = () => Date.now()
): CorrectedClock {
  let errorMs = Number(deviceStore.getString(CLOCK_ERROR_KEY) ?? 0);

  let lastDeviceOriginMs = readDeviceTimeMs() - performance.now();

  function setErrorMs(newErrorMs: number): void {
    errorMs = newErrorMs;
    deviceStore.set(CLOCK_ERROR_KEY, String(errorMs));
  }

  /** A jump of the phone's clock by its known error, seen on the monotonic clock, means that it was corrected. */
  function getNowMs(): number {
    const deviceTimeMs = readDeviceTimeMs();
    const deviceOriginMs = deviceTimeMs - performance.now();
    const jumpMs = deviceOriginMs - lastDeviceOriginMs;
    lastDeviceOriginMs = deviceOriginMs;
    if (Math.abs(errorMs) > FUTURE_TOLERANCE_MS && Math.abs(jumpMs - errorMs) < MINUTE_MS)
      setErrorMs(0);
    return deviceTimeMs + errorMs;
  }

  const getNow = () => formatOffsetDateTime(getNowMs(), getDeviceOffsetMinutes(getNowMs()));

  return {
    getNowMs,
    getNow,
    getToday: () => getLocalDay(getNow()),

    createUpdatedAt(previousUpdatedAt) {
      const earliestMs = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0;
      return new Date(Math.max(getNowMs(), earliestMs)).toISOString();
    },

    startSample() {
      const startMs = readDeviceTimeMs();
      return (serverTimeMs) => {
        const endMs = readDeviceTimeMs();
        const roundTripMs = Math.abs(endMs - startMs);
        const measuredErrorMs = serverTimeMs - endMs;
        if (roundTripMs > MAX_ROUND_TRIP_MS) return;
        if (Math.abs(measuredErrorMs - errorMs) < MIN_CORRECTION_MS + roundTripMs) return;
        setErrorMs(measuredErrorMs);
      };
    },
  };
}
