import { convertLabValue, isLabTest } from '../clinical/labs';
import type { SourceType } from '../schemas/alerts';
import type { PatientRecord } from '../schemas/records';
import { getLocalDay } from '../time';
import { EFFLUENT_VALUES, VITAL_METRIC_FIELDS, VITAL_METRICS, type Metric } from './metrics';

/** One value of one metric, in the storage unit. */
export interface Reading {
  metric: Metric;
  value: number;
  sourceType: SourceType;
  sourceId: string;
  /** The source record's time as written; a date for a lab. */
  measuredAt: string;
  /** For a lab, the unit in which the result was entered. */
  labUnit?: string;
}

/** Returns the readings that one record carries. Daily UF spans records and is not among them. */
export function extractReadings(record: PatientRecord): Reading[] {
  if (record.deleted) return [];
  const sourceId = record.id;

  if ('takenAt' in record) {
    return VITAL_METRICS.flatMap((metric) => {
      const value = record[VITAL_METRIC_FIELDS[metric]];
      if (value === null) return [];
      return [{ metric, value, sourceType: 'vital', sourceId, measuredAt: record.takenAt }];
    });
  }
  if ('startedAt' in record) {
    if (record.effluent === null) return [];
    const value = EFFLUENT_VALUES[record.effluent];
    const measuredAt = record.startedAt;
    return [{ metric: 'effluent', value, sourceType: 'exchange', sourceId, measuredAt }];
  }
  const { test: metric, unit: labUnit, sampledOn: measuredAt } = record;
  if (!isLabTest(metric)) return [];
  const value = convertLabValue(metric, record.value, labUnit);
  return [{ metric, value, sourceType: 'lab', sourceId, measuredAt, labUnit }];
}

/**
 * Identifies what an alert is about, within its patient and metric: one value of one record, or
 * for daily UF one day. A subject has at most one alert.
 */
export function getAlertSubject(reading: Omit<Reading, 'labUnit'>): string {
  return reading.metric === 'dailyUf'
    ? getLocalDay(reading.measuredAt)
    : `${reading.sourceId}:${reading.value}`;
}
