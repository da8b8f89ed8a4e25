import { LAB_TESTS } from '../clinical/labs';

export const VITAL_METRICS = [
  'systolic',
  'diastolic',
  'weight',
  'temperature',
  'pulse',
  'glucose',
] as const;

/** The metrics on which a clinic can set limits. */
export const THRESHOLD_METRICS = [...VITAL_METRICS, 'dailyUf', ...LAB_TESTS] as const;
export const METRICS = [...THRESHOLD_METRICS, 'effluent'] as const;

export type VitalMetric = (typeof VITAL_METRICS)[number];
export type ThresholdMetric = (typeof THRESHOLD_METRICS)[number];
export type Metric = (typeof METRICS)[number];

export const VITAL_METRIC_FIELDS = {
  systolic: 'systolic',
  diastolic: 'diastolic',
  weight: 'weightKg',
  temperature: 'tempC',
  pulse: 'pulse',
  glucose: 'glucoseMmol',
} as const satisfies Record<VitalMetric, string>;

/** An alert's `value` is a number, so effluent appearance is encoded. */
export const EFFLUENT_VALUES = { clear: 0, cloudy: 1, bloody: 2 } as const;

export function isUrgentMetric(metric: Metric): boolean {
  return metric === 'effluent';
}
