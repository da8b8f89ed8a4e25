import { getRecordTime, type PatientRecords, type VitalRecord } from '../schemas/records';
import { getClockTime, getLocalDay, getWallClockMs } from '../time';
import { sumUfByDay } from './ultrafiltration';

export interface PatientSummary {
  /** `null` when the day has no sessions. */
  todayUfMl: number | null;
  todaySessionCount: number;
  /** The latest day before today that has sessions. */
  previousUf: { day: string; ufMl: number } | null;
  lastPressure: VitalRecord | undefined;
  lastWeight: VitalRecord | undefined;
  /** The time of the latest record of any kind; a date without a time for a lab. */
  lastRecordAt: string | undefined;
}

/** Compares instants, or the dates as written when either is a lab's, which has no clock time. */
function compareNewestFirst(first: string, second: string): number {
  const getTimeMs = getClockTime(first) && getClockTime(second) ? Date.parse : getWallClockMs;
  return getTimeMs(second) - getTimeMs(first);
}

/** Computes the latest figures. Each list in `records` must be sorted newest first. */
export function summarizeRecords(records: PatientRecords, today: string): PatientSummary {
  const { vitals, exchanges, labs } = records;
  const totals = sumUfByDay(exchanges);
  const previous = [...totals].find(([day]) => day < today);
  const latestTimes = [vitals[0], exchanges[0], labs[0]]
    .flatMap((record) => (record ? [getRecordTime(record)] : []))
    .sort(compareNewestFirst);

  return {
    todayUfMl: totals.get(today) ?? null,
    todaySessionCount: exchanges.filter(({ startedAt }) => getLocalDay(startedAt) === today).length,
    previousUf: previous ? { day: previous[0], ufMl: previous[1] } : null,
    lastPressure: vitals.find((vital) => vital.systolic !== null || vital.diastolic !== null),
    lastWeight: vitals.find((vital) => vital.weightKg !== null),
    lastRecordAt: latestTimes[0],
  };
}
