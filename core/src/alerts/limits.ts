import { addExactly } from '../clinical/units';
import type { Threshold } from '../schemas/alerts';
import type { ThresholdMetric } from './metrics';

export interface Limits {
  low: number | null;
  high: number | null;
}

/** The patient's inputs to the alert rules. A `PatientProfile` satisfies this type. */
export interface AlertSettings {
  dryWeightKg: number;
  /** A metric without an entry uses its default limits. */
  thresholds: readonly Pick<Threshold, 'metric' | 'low' | 'high'>[];
}

/** In storage units. Weight limits are kilograms above the dry weight. */
const DEFAULT_LIMITS: Partial<Record<ThresholdMetric, Limits>> = {
  systolic: { low: 90, high: 160 },
  diastolic: { low: null, high: 100 },
  weight: { low: null, high: 2 },
  dailyUf: { low: 0, high: null },
  temperature: { low: null, high: 38 },
  potassium: { low: 3.5, high: 5.5 },
  albumin: { low: 30, high: null },
  hemoglobin: { low: 100, high: null },
};

/**
 * The values that a clinic can set as a limit. The bounds refuse a limit typed in another unit
 * (hemoglobin 10, or a body weight as the weight limit), which would disable the alert.
 */
export const LIMIT_BOUNDS: Record<ThresholdMetric, { min: number; max: number }> = {
  systolic: { min: 60, max: 260 },
  diastolic: { min: 30, max: 160 },
  weight: { min: -15, max: 15 },
  temperature: { min: 34, max: 42 },
  pulse: { min: 30, max: 220 },
  glucose: { min: 1, max: 40 },
  dailyUf: { min: -5000, max: 10_000 },
  potassium: { min: 1, max: 10 },
  sodium: { min: 100, max: 180 },
  phosphorus: { min: 0.1, max: 4 },
  calcium: { min: 1, max: 4 },
  albumin: { min: 10, max: 70 },
  hemoglobin: { min: 30, max: 220 },
  creatinine: { min: 30, max: 3000 },
  urea: { min: 1, max: 60 },
  pth: { min: 1, max: 5000 },
  ktv: { min: 0.1, max: 6 },
};

export function getDefaultLimits(metric: ThresholdMetric): Limits {
  return DEFAULT_LIMITS[metric] ?? { low: null, high: null };
}

/** Returns the limits on the scale of a reading: for weight, the dry weight is added. */
export function getAbsoluteLimits(metric: ThresholdMetric, settings: AlertSettings): Limits {
  const { low, high } =
    settings.thresholds.find((threshold) => threshold.metric === metric) ??
    getDefaultLimits(metric);
  if (metric !== 'weight') return { low, high };
  return {
    low: low === null ? null : addExactly(settings.dryWeightKg, low),
    high: high === null ? null : addExactly(settings.dryWeightKg, high),
  };
}
