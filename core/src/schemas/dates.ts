import { z } from 'zod';
import {
  FUTURE_TOLERANCE_MS,
  getDayAtOffset,
  getLocalDay,
  getUtcOffsetMinutes,
  MAX_UTC_OFFSET_MINUTES,
} from '../time';
import { reportProblem } from '../validation';

/** What "not in the future" is measured against. */
export interface Clock {
  getNowMs(): number;
  getToday(): string;
}

/** The server's clock. It accepts any date that has begun somewhere on Earth. */
export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  getToday: () => getDayAtOffset(Date.now() + FUTURE_TOLERANCE_MS, MAX_UTC_OFFSET_MINUTES),
};

const MIN_DATE = '1900-01-01';
const MAX_DATE = '2999-12-31';
const CLOCK_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const DATE_TIME_PATTERN =
  /^.{10}T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-]\d\d:[0-5]\d)$/;

function isValidDate(date: string): boolean {
  return z.regexes.date.test(date) && date >= MIN_DATE && date <= MAX_DATE;
}

function isValidDateTime(dateTime: string): boolean {
  return (
    DATE_TIME_PATTERN.test(dateTime) &&
    isValidDate(getLocalDay(dateTime)) &&
    Math.abs(getUtcOffsetMinutes(dateTime)) <= MAX_UTC_OFFSET_MINUTES
  );
}

export const dateSchema = z
  .string()
  .min(1, { abort: true })
  .refine(isValidDate, reportProblem({ reason: 'invalidDate' }))
  .meta({ format: 'date' });

/** An ISO 8601 date-time with a UTC offset. Seconds are optional. */
export const dateTimeSchema = z
  .string()
  .min(1, { abort: true })
  .refine(isValidDateTime, reportProblem({ reason: 'invalidDateTime' }))
  .meta({ format: 'date-time' });

export const clockTimeSchema = z
  .string()
  .refine((time) => CLOCK_TIME_PATTERN.test(time), reportProblem({ reason: 'invalidClockTime' }))
  .meta({ pattern: CLOCK_TIME_PATTERN.source });

export function createPastDateSchema(clock: Clock) {
  return dateSchema.refine(
    (date) => date <= clock.getToday(),
    reportProblem({ reason: 'inFuture' })
  );
}

export function createPastDateTimeSchema(clock: Clock) {
  return dateTimeSchema.refine(
    (dateTime) => Date.parse(dateTime) <= clock.getNowMs() + FUTURE_TOLERANCE_MS,
    reportProblem({ reason: 'inFuture' })
  );
}

export const pastDateSchema = createPastDateSchema(systemClock);
export const pastDateTimeSchema = createPastDateTimeSchema(systemClock);
