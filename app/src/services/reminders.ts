import {
  addDays,
  computePlanProgress,
  type DialysisSession,
  type PlannedExchange,
} from '@cleartide/core';
import dayjs from 'dayjs';

/** iOS keeps at most 64 scheduled notices. */
const MAX_REMINDER_COUNT = 60;
const MAX_DAY_COUNT = 30;

export interface Reminder {
  clockTime: string;
  date: Date;
}

/**
 * Lists the coming planned exchanges that are not logged yet. Each date is built from its own day
 * and clock time in the phone's zone, so 07:00 stays 07:00 when the clocks change.
 */
export function listReminders(
  plan: readonly PlannedExchange[],
  sessions: readonly DialysisSession[],
  nowMs: number
): Reminder[] {
  const today = dayjs(nowMs).format('YYYY-MM-DD');
  const remainingToday = computePlanProgress(plan, sessions, today).exchanges.filter(
    ({ done }) => !done
  );

  return Array.from({ length: MAX_DAY_COUNT }, (_, dayIndex) =>
    (dayIndex === 0 ? remainingToday : plan).map(({ time }) => ({
      clockTime: time,
      date: dayjs(`${addDays(today, dayIndex)}T${time}`).toDate(),
    }))
  )
    .flat()
    .filter(({ date }) => date.getTime() > nowMs)
    .slice(0, MAX_REMINDER_COUNT);
}
