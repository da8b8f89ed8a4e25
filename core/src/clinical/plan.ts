import type { CareRecord, PlannedExchange } from '../schemas/care';
import type { DialysisSession } from '../schemas/records';
import { getClockTime, getLocalDay, getMinuteOfDay } from '../time';
import type { BagStrength } from './bags';

const MINUTES_PER_DAY = 24 * 60;
const HABIT_WINDOW_MINUTES = 120;
const HABIT_SAMPLE_SIZE = 5;
/** About two weeks of exchanges. Older ones may follow another regimen. */
const HABIT_HISTORY_SIZE = 60;

/** Returns the newest prescription that is not withdrawn. `careRecords` is sorted newest first. */
export function findCurrentPrescription(careRecords: readonly CareRecord[]) {
  return careRecords.find(({ type, withdrawnAt }) => type === 'prescription' && !withdrawnAt);
}

function getMinutesApart(firstClockTime: string, secondClockTime: string): number {
  return Math.abs(getMinuteOfDay(firstClockTime) - getMinuteOfDay(secondClockTime));
}

/** Like `getMinutesApart`, but wraps at midnight: 23:30 and 00:30 are 60 minutes apart. */
function getCyclicMinutesApart(firstClockTime: string, secondClockTime: string): number {
  const minutes = getMinutesApart(firstClockTime, secondClockTime);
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
 * Matches each manual exchange of `day` to the planned exchange nearest in clock time, or to the
 * following one when that is already matched. `plan` is sorted by time.
 */
export function computePlanProgress(
  plan: readonly PlannedExchange[],
  sessions: readonly DialysisSession[],
  day: string
): PlanProgress {
  const exchanges = plan.map((planned) => ({ ...planned, done: false }));
  const clockTimes = sessions
    .filter(({ source, startedAt }) => source === 'manual' && getLocalDay(startedAt) === day)
    .map(({ startedAt }) => getClockTime(startedAt))
    .sort();

  let nextIndex = 0;
  for (const clockTime of clockTimes) {
    const index = Math.max(findNearestIndex(plan, clockTime), nextIndex);
    const planned = exchanges[index];
    // An exchange just after midnight is the previous day's last one, done late.
    if (!planned || getMinutesApart(planned.time, clockTime) > MINUTES_PER_DAY / 2) continue;
    planned.done = true;
    nextIndex = index + 1;
  }

  const doneCount = exchanges.filter(({ done }) => done).length;
  return { exchanges, doneCount, next: plan[nextIndex] };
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
