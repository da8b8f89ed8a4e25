import { createFormatter, getLocalDay } from '@cleartide/core';
import dayjs from 'dayjs';
import { getNowMs } from './clock';

export const formatter = createFormatter('en');

/** Writes an instant in this computer's time zone. Measurements use the patient's clock instead. */
export function toLocalDateTime(instant: string | number): string {
  return dayjs(instant).format();
}

function getToday(): string {
  return getLocalDay(toLocalDateTime(getNowMs()));
}

export function formatInstant(instant: string | number): string {
  return formatter.formatDateTime(toLocalDateTime(instant), getToday());
}

export function formatInstantDay(instant: string): string {
  return formatter.formatDay(toLocalDateTime(instant), getToday());
}

export function formatInstantTime(instant: string): string {
  return formatter.formatTime(toLocalDateTime(instant));
}

export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatPatientAge(birthDate: string, today: string): string {
  return formatCount(dayjs(today).diff(birthDate, 'year'), 'year');
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
