import { formatOffsetDateTime, getDayAtOffset, getUtcOffsetMinutes } from '@cleartide/core';
import { LRUCache } from 'lru-cache';

/** Constructing a formatter costs about a hundred times as much as using one. */
const offsetFormatters = new LRUCache<string, Intl.DateTimeFormat>({
  max: 500,
  memoMethod: (timeZone) => new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }),
});

export function getZoneOffsetMinutes(timeZone: string, epochMs: number): number {
  const offset = /GMT([+-]\d\d:\d\d)/.exec(offsetFormatters.memo(timeZone).format(epochMs))?.[1];
  return offset ? getUtcOffsetMinutes(offset) : 0;
}

/** Formats an instant as an ISO 8601 date-time with the UTC offset that `timeZone` had then. */
export function formatInZone(timeZone: string, epochMs: number): string {
  return formatOffsetDateTime(epochMs, getZoneOffsetMinutes(timeZone, epochMs));
}

export function getTodayInZone(timeZone: string): string {
  const nowMs = Date.now();
  return getDayAtOffset(nowMs, getZoneOffsetMinutes(timeZone, nowMs));
}
