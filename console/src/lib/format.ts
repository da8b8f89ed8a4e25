import { createFormatter, getLocalDay } from '@cleartide/core';
import dayjs from 'dayjs';
import { getNowMs } from './clock';

export const formatter = createFormatter('en');

/** Formats an instant in this computer's time zone. Measurements use the patient's clock instead. */
export function formatInstant(instant: string | number): string {
  return formatter.formatDateTime(dayjs(instant).format(), getLocalDay(dayjs(getNowMs()).format()));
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
