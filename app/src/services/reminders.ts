import {
  addDays,
  computePlanProgress,
  listDays,
  type DialysisSession,
  type PlannedExchange,
} from '@cleartide/core';
import dayjs from 'dayjs';

/** iOS keeps at most 64 scheduled notices. */
const MAX_REMINDER_COUNT = 60;
const MAX_DAY_COUNT = 30;

interface Reminder {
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
  return listDays({ from: today, to: addDays(today, MAX_DAY_COUNT - 1) })
    .flatMap((day, dayIndex) => {
      // An exchange logged just before midnight can count for tomorrow.
      const exchanges =
        dayIndex > 1
          ? plan
          : computePlanProgress(plan, sessions, day).exchanges.filter(({ done }) => !done);
      return exchanges.map(({ time }) => ({
        clockTime: time,
        date: dayjs(`${day}T${time}`).toDate(),
      }));
    })
    .filter(({ date }) => date.getTime() > nowMs)
    .slice(0, MAX_REMINDER_COUNT);
}
