import dayjs, { type Dayjs } from 'dayjs';

export const HISTORY_DAY_COUNT = 90;

/** Returns the `HH:mm` time `clockTime` on an earlier day, in this computer's time zone. */
export function getLocalTime(now: Dayjs, daysAgo: number, clockTime: string): Dayjs {
  return dayjs(`${now.subtract(daysAgo, 'day').format('YYYY-MM-DD')}T${clockTime}`);
}

/** Lists the days of the history as days ago, oldest first. */
export function listHistoryDays(missedDaysAgo: number[] = []): number[] {
  return Array.from({ length: HISTORY_DAY_COUNT }, (_, daysAgo) => daysAgo)
    .filter((daysAgo) => !missedDaysAgo.includes(daysAgo))
    .reverse();
}
