import dayjs from 'dayjs';
import 'dayjs/locale/es.js';
import 'dayjs/locale/zh-cn.js';
import {
  addDays,
  DAY_MS,
  getClockTime,
  getLocalDay,
  getWallClockMs,
  HOUR_MS,
  MINUTE_MS,
} from '../time';
import type { Language } from './languages';
import { getSharedTranslator } from './sharedTranslator';

const DATE_PATTERNS = {
  en: {
    locale: 'en',
    date: 'D MMM YYYY',
    shortDate: 'D MMM',
    weekday: 'ddd D MMM',
    time: 'h:mm a',
  },
  es: { locale: 'es', date: 'D MMM YYYY', shortDate: 'D MMM', weekday: 'ddd D MMM', time: 'H:mm' },
  zh: {
    locale: 'zh-cn',
    date: 'YYYY年M月D日',
    shortDate: 'M月D日',
    weekday: 'M月D日 ddd',
    time: 'HH:mm',
  },
} satisfies Record<Language, object>;

/** Every function shows the date and clock time as written, whatever the reader's own time zone. */
export function createDateFormatter(language: Language) {
  const translate = getSharedTranslator(language);
  const patterns = DATE_PATTERNS[language];

  const applyPattern = (dateOrDateTime: string, pattern: string) =>
    dayjs.utc(getWallClockMs(dateOrDateTime)).locale(patterns.locale).format(pattern);

  const formatDate = (date: string) => applyPattern(date, patterns.date);
  const formatShortDate = (date: string) => applyPattern(date, patterns.shortDate);
  const formatTime = (dateTime: string) => applyPattern(dateTime, patterns.time);
  const formatClockTime = (clockTime: string) => formatTime(`2000-01-01T${clockTime}`);

  /** "Today", "Yesterday", a weekday and date within the year of `today`, or else a full date. */
  function formatDay(date: string, today: string): string {
    const day = getLocalDay(date);
    if (day === today) return translate('time.today');
    if (day === addDays(today, -1)) return translate('time.yesterday');
    return applyPattern(
      day,
      day.slice(0, 4) === today.slice(0, 4) ? patterns.weekday : patterns.date
    );
  }

  /** Formats the day, relative to `today` when given, and the clock time when there is one. */
  function formatDateTime(dateOrDateTime: string, today?: string): string {
    const day = today ? formatDay(dateOrDateTime, today) : formatDate(dateOrDateTime);
    if (getClockTime(dateOrDateTime) === '') return day;
    return translate('time.dayAndTime', { day, time: formatTime(dateOrDateTime) });
  }

  /** "3 hours ago" */
  function formatAge(ageMs: number): string {
    if (ageMs < MINUTE_MS) return translate('time.justNow');
    if (ageMs < HOUR_MS)
      return translate('time.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
    if (ageMs < 2 * DAY_MS)
      return translate('time.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
    return translate('time.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
  }

  return {
    formatDate,
    formatShortDate,
    formatTime,
    formatClockTime,
    formatDay,
    formatDateTime,
    formatAge,
  };
}
