import type { CareRecord, PlannedExchange } from '../schemas/care';
import type { DialysisSession } from '../schemas/records';
import {
  addDays,
  getClockTime,
  getLocalDay,
  getMinuteOfDay,
  getWallClockMs,
  MINUTE_MS,
} from '../time';
import type { BagStrength } from './bags';

const MINUTES_PER_DAY = 24 * 60;
/** How long before midnight an exchange planned for the next day can be done. */
const EARLY_TOLERANCE_MINUTES = 120;
/** A second exchange near one planned time is an extra when it is this far ahead of the next. */
const MAX_LEAD_MINUTES = 180;
const HABIT_WINDOW_MINUTES = 120;
const HABIT_SAMPLE_SIZE = 5;
/** About two weeks of exchanges. Older ones may follow another regimen. */
const HABIT_HISTORY_SIZE = 60;

/** Returns the newest prescription that is not withdrawn. `careRecords` is sorted newest first. */
export function findCurrentPrescription(careRecords: readonly CareRecord[]) {
  return careRecords.find(({ type, withdrawnAt }) => type === 'prescription' && !withdrawnAt);
}

/** Wraps at midnight: 23:30 and 00:30 are 60 minutes apart. */
function getCyclicMinutesApart(firstClockTime: string, secondClockTime: string): number {
  const minutes = Math.abs(getMinuteOfDay(firstClockTime) - getMinuteOfDay(secondClockTime));
  return Math.min(minutes, MINUTES_PER_DAY - minutes);
}

function findNearestIndex(plan: readonly PlannedExchange[], clockTime: string): number {
  const distances = plan.map(({ time }) => getCyclicMinutesApart(time, clockTime));
  return distances.indexOf(Math.min(...distances));
}

export interface PlanProgress {
  exchanges: (PlannedExchange & { done: boolean })[];
  doneCount: number;
  /** The first planned exchange after the last one that is done. */
  next: PlannedExchange | undefined;
}

/**
 * Returns whether an exchange belongs to the plan of `day`. One at 00:30 can be the previous day's
 * last, done late, and one at 23:50 the next day's first, done early.
 */
function belongsToPlanDay(plan: readonly PlannedExchange[], startedAt: string, day: string) {
  const planned = plan[findNearestIndex(plan, getClockTime(startedAt))];
  if (!planned) return false;
  const minuteOfDay = (getWallClockMs(startedAt) - getWallClockMs(day)) / MINUTE_MS;
  const delayMinutes = minuteOfDay - getMinuteOfDay(planned.time);
  if (minuteOfDay < 0) return delayMinutes >= -EARLY_TOLERANCE_MINUTES;
  return Math.abs(delayMinutes) <= MINUTES_PER_DAY / 2;
}

/**
 * Matches the manual exchanges of `day` to the plan, in order: each to the planned exchange nearest
 * in clock time that leaves one for every later exchange. `plan` is sorted by time.
 */
export function computePlanProgress(
  plan: readonly PlannedExchange[],
  sessions: readonly DialysisSession[],
  day: string
): PlanProgress {
  const previousDay = addDays(day, -1);
  const clockTimes = sessions
    .filter(({ startedAt }) => getLocalDay(startedAt) >= previousDay)
    .filter(
      ({ source, startedAt }) => source === 'manual' && belongsToPlanDay(plan, startedAt, day)
    )
    .map(({ startedAt }) => startedAt)
    .sort()
    .slice(0, plan.length)
    .map(getClockTime);

  const doneIndexes = new Set<number>();
  let nextIndex = 0;
  for (const [position, clockTime] of clockTimes.entries()) {
    const nearestIndex = findNearestIndex(plan, clockTime);
    const maxIndex = plan.length - (clockTimes.length - position);
    const index = Math.min(Math.max(nearestIndex, nextIndex), maxIndex);
    const leadMinutes = getMinuteOfDay(plan[index]?.time ?? clockTime) - getMinuteOfDay(clockTime);
    const isExtra =
      index > nearestIndex && leadMinutes > MAX_LEAD_MINUTES && clockTimes.length < plan.length;
    if (isExtra) continue;
    doneIndexes.add(index);
    nextIndex = index + 1;
  }

  return {
    exchanges: plan.map((planned, index) => ({ ...planned, done: doneIndexes.has(index) })),
    doneCount: doneIndexes.size,
    next: plan[nextIndex],
  };
}

export interface BagSuggestion {
  strengthPct: BagStrength;
  fillMl: number;
  origin: 'prescription' | 'habit';
}

function suggestFromHabit(
  sessions: readonly DialysisSession[],
  clockTime: string
): BagSuggestion | undefined {
  const history = sessions.slice(0, HABIT_HISTORY_SIZE).filter(({ source }) => source === 'manual');
  const samples = history
    .filter(
      ({ startedAt }) =>
        getCyclicMinutesApart(getClockTime(startedAt), clockTime) <= HABIT_WINDOW_MINUTES
    )
    .slice(0, HABIT_SAMPLE_SIZE);
  const frequencies = samples.map(
    ({ strengthPct, fillMl }) =>
      samples.filter((other) => other.strengthPct === strengthPct && other.fillMl === fillMl).length
  );
  const usual = samples[frequencies.indexOf(Math.max(...frequencies))] ?? history[0];
  if (!usual?.strengthPct) return undefined;
  return { strengthPct: usual.strengthPct, fillMl: usual.fillMl, origin: 'habit' };
}

/**
 * Suggests the bag and fill of the dwell being drained at `clockTime`. An exchange drains first,
 * so that dwell went in at the previous planned exchange. Without a plan, the suggestion is the
 * most frequent recent entry near that time of day. `sessions` is sorted newest first.
 */
export function suggestBag(
  plan: readonly PlannedExchange[],
  sessions: readonly DialysisSession[],
  clockTime: string
): BagSuggestion | undefined {
  const previous = plan.at(findNearestIndex(plan, clockTime) - 1);
  if (!previous) return suggestFromHabit(sessions, clockTime);
  return { strengthPct: previous.strengthPct, fillMl: previous.fillMl, origin: 'prescription' };
}
