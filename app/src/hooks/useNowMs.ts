import { formatOffsetDateTime, getClockTime, MINUTE_MS } from '@cleartide/core';
import { useEffect, useState } from 'react';
import { usePatient, useServices } from './contexts';
import { useOnForeground } from './useOnForeground';

/** Returns the corrected time, and renders again at the start of every minute. */
export function useNowMs(): number {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(clock.getNowMs);

  useOnForeground(() => setNowMs(clock.getNowMs()));
  useEffect(() => {
    const timer = setTimeout(() => setNowMs(clock.getNowMs()), MINUTE_MS - (nowMs % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [clock, nowMs]);
  return nowMs;
}

/** Returns the current `HH:mm` on the patient's clock. */
export function usePatientClockTime(): string {
  return getClockTime(formatOffsetDateTime(useNowMs(), usePatient().offsetMinutes));
}
