import { getAbsoluteLimits, type AlertSettings } from '../alerts/limits';
import { VITAL_METRIC_FIELDS, type Metric } from '../alerts/metrics';
import type { PatientRecords } from '../schemas/records';
import { getLocalDay, type DayRange } from '../time';
import { convertLabValue, isLabTest, LAB_DEFINITIONS, type LabTest } from './labs';
import { sumUfByDay } from './ultrafiltration';

export const TREND_DAY_COUNTS = [7, 30, 90] as const;

/** Anything with a numeric history: the alert metrics, less effluent, plus urine output. */
export type Measure = Exclude<Metric, 'effluent'> | 'urine';

/** The vital-sign charts and the lines in each. */
export const VITAL_CHARTS = {
  pressure: ['systolic', 'diastolic'],
  weight: ['weight'],
  pulse: ['pulse'],
  temperature: ['temperature'],
  urine: ['urine'],
  glucose: ['glucose'],
} as const satisfies Record<string, readonly Measure[]>;

export type VitalChart = keyof typeof VITAL_CHARTS;

export interface TrendPoint {
  /** A date-time as written; a date for a lab or a daily total. */
  time: string;
  /** In the storage unit. */
  value: number;
}

export interface ReferenceLine {
  kind: 'low' | 'high' | 'dryWeight';
  value: number;
}

export interface Trend {
  measure: Measure;
  /** Oldest first. A day without a reading has no point. */
  points: TrendPoint[];
  referenceLines: ReferenceLine[];
  statistics: { latest: number; average: number; min: number; max: number } | null;
  /** For a lab test, the unit of its latest result. Display every point in it. */
  labUnit: string | undefined;
}

/** Returns the unit in which `test` was last entered. `labs` is sorted newest first. */
export function getLastLabUnit(labs: PatientRecords['labs'], test: LabTest): string {
  return labs.find((lab) => lab.test === test)?.unit ?? LAB_DEFINITIONS[test].baseUnit;
}

function listPoints(measure: Measure, records: Partial<PatientRecords>): TrendPoint[] {
  const { vitals = [], exchanges = [], labs = [] } = records;
  if (measure === 'dailyUf') {
    return [...sumUfByDay(exchanges)]
      .map(([time, value]) => ({ time, value }))
      .sort((first, second) => (first.time < second.time ? 1 : -1));
  }
  if (isLabTest(measure)) {
    return labs
      .filter(({ test }) => test === measure)
      .map((lab) => ({
        time: lab.sampledOn,
        value: convertLabValue(measure, lab.value, lab.unit),
      }));
  }
  const field = measure === 'urine' ? 'urineMl' : VITAL_METRIC_FIELDS[measure];
  return vitals.flatMap((vital) => {
    const value = vital[field];
    return value === null ? [] : [{ time: vital.takenAt, value }];
  });
}

function listReferenceLines(measure: Measure, settings: AlertSettings): ReferenceLine[] {
  if (measure === 'urine') return [];
  const { low, high } = getAbsoluteLimits(measure, settings);
  const lines: ReferenceLine[] = [];
  if (low !== null) lines.push({ kind: 'low', value: low });
  if (high !== null) lines.push({ kind: 'high', value: high });
  if (measure === 'weight') lines.push({ kind: 'dryWeight', value: settings.dryWeightKg });
  return lines;
}

/** The total of `partialDay` would drag the average and range down, so they leave it out if they can. */
function computeStatistics(points: TrendPoint[], partialDay?: string): Trend['statistics'] {
  const latest = points.at(-1)?.value;
  if (latest === undefined) return null;
  const values = points
    .filter(({ time }) => time !== partialDay || points.length === 1)
    .map(({ value }) => value);
  const average = values.reduce((sum, value) => sum + value, 0) / values.length;
  return { latest, average, min: Math.min(...values), max: Math.max(...values) };
}

/** Builds the chart data of `measure` over `range`. Each list in `records` is newest first. */
export function buildTrend(
  measure: Measure,
  records: Partial<PatientRecords>,
  range: DayRange,
  settings: AlertSettings,
  today?: string
): Trend {
  const points = listPoints(measure, records)
    .filter(({ time }) => getLocalDay(time) >= range.from && getLocalDay(time) <= range.to)
    .reverse();
  return {
    measure,
    points,
    referenceLines: listReferenceLines(measure, settings),
    statistics: computeStatistics(points, measure === 'dailyUf' ? today : undefined),
    labUnit: isLabTest(measure) ? getLastLabUnit(records.labs ?? [], measure) : undefined,
  };
}
