import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** How far ahead of the current time a timestamp may be and still count as "not in the future". */
export const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;

/** The UTC offset at which a date begins first (Line Islands). */
export const MAX_UTC_OFFSET_MINUTES = 14 * 60;

/** Returns the local day of an ISO 8601 date or date-time, which is the date as written. */
export function getLocalDay(dateTime: string): string {
  return dateTime.slice(0, 10);
}

/** Returns the `HH:mm` clock time of an ISO 8601 date-time, as written. */
export function getClockTime(dateTime: string): string {
  return dateTime.slice(11, 16);
}

/** Converts an `HH:mm` clock time to minutes after midnight. */
export function getMinuteOfDay(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3, 5));
}

export function getUtcOffsetMinutes(dateTime: string): number {
  if (dateTime.endsWith('Z')) return 0;
  const minutes = getMinuteOfDay(dateTime.slice(-5));
  return dateTime.at(-6) === '-' ? -minutes : minutes;
}

/** Returns the written date and clock time as if they were UTC, for display and chart axes. */
export function getWallClockMs(dateOrDateTime: string): number {
  const clockTime = getClockTime(dateOrDateTime) || '00:00';
  return Date.parse(`${getLocalDay(dateOrDateTime)}T${clockTime}:00Z`);
}

/** Formats an instant as an ISO 8601 date-time at `offsetMinutes` east of UTC. */
export function formatOffsetDateTime(epochMs: number, offsetMinutes: number): string {
  const wallClock = dayjs.utc(epochMs + offsetMinutes * MINUTE_MS).format('YYYY-MM-DDTHH:mm:ss');
  const offset = dayjs.utc(Math.abs(offsetMinutes) * MINUTE_MS).format('HH:mm');
  return `${wallClock}${offsetMinutes < 0 ? '-' : '+'}${offset}`;
}

export function getDayAtOffset(epochMs: number, offsetMinutes: number): string {
  return getLocalDay(new Date(epochMs + offsetMinutes * MINUTE_MS).toISOString());
}

export function addDays(day: string, dayCount: number): string {
  return getDayAtOffset(Date.parse(day) + dayCount * DAY_MS, 0);
}

/** An inclusive range of local days. */
export interface DayRange {
  from: string;
  to: string;
}

/** Returns the range of `dayCount` days that ends on `lastDay`. */
export function getTrailingRange(lastDay: string, dayCount: number): DayRange {
  return { from: addDays(lastDay, 1 - dayCount), to: lastDay };
}

export function listDays({ from, to }: DayRange): string[] {
  const dayCount = (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(from, index));
}
