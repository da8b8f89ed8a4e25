import { z } from 'zod';
import { LIMIT_BOUNDS, type Limits } from '../alerts/limits';
import { METRICS, THRESHOLD_METRICS, type ThresholdMetric } from '../alerts/metrics';
import { addProblem } from '../validation';
import { dateTimeSchema } from './dates';
import { pageQuerySchema } from './paging';
import { createRangeSchema, idSchema } from './primitives';
import type { RecordKind } from './records';

export const alertSchema = z.object({
  id: idSchema,
  patientId: idSchema,
  metric: z.enum(METRICS),
  value: z.number().describe('In the storage unit. For effluent, 1 is cloudy and 2 is bloody.'),
  rule: z.enum(['high', 'low', 'cloudy', 'bloody']),
  limit: z.number().nullable().describe('The limit that was crossed, on the scale of value.'),
  labUnit: z.string().nullable().describe('The unit in which the lab result was entered.'),
  ruleText: z.string(),
  urgent: z.boolean(),
  sourceType: z.enum(['vital', 'exchange', 'lab']),
  sourceId: idSchema,
  measuredAt: z.string().describe("The source record's time as written; a date for a lab."),
  state: z.enum(['open', 'acknowledged', 'resolved']),
  resolution: z
    .enum(['back_in_range', 'replaced', 'record_deleted', 'record_edited', 'limits_changed'])
    .nullable(),
  retracted: z.boolean().describe('The reading of an urgent alert was deleted or corrected.'),
  acknowledgedAt: dateTimeSchema.nullable(),
  reviewedAt: dateTimeSchema.nullable(),
  reviewedBy: z.string().nullable().describe('The name of the staff member.'),
  createdAt: dateTimeSchema.describe('When the alert was last raised.'),
});

export type Alert = z.output<typeof alertSchema>;
export type AlertRule = Alert['rule'];
export type SourceType = Alert['sourceType'];
export type Resolution = NonNullable<Alert['resolution']>;

export const SOURCE_RECORD_KINDS: Record<SourceType, RecordKind> = {
  vital: 'vitals',
  exchange: 'exchanges',
  lab: 'labs',
};

export const alertQuerySchema = pageQuerySchema.extend({
  active: z
    .stringbool()
    .optional()
    .describe(
      'Only unresolved alerts, plus urgent ones neither acknowledged nor retracted (for staff, not yet reviewed).'
    ),
});

export const thresholdSchema = z.object({
  patientId: idSchema,
  metric: z.enum(THRESHOLD_METRICS),
  low: z.number().nullable(),
  high: z.number().nullable(),
  setBy: z.enum(['default', 'clinic']),
});

export type Threshold = z.output<typeof thresholdSchema>;

export function checkLimitOrder({ low, high }: Limits, context: z.RefinementCtx) {
  if (low !== null && high !== null && low >= high) {
    addProblem(context, { reason: 'lowNotBelowHigh' }, 'low');
  }
}

/** Creates the schema of one limit of `metric`. `null` means no limit on that side. */
export function createLimitSchema(metric: ThresholdMetric) {
  return createRangeSchema(LIMIT_BOUNDS[metric].min, LIMIT_BOUNDS[metric].max).nullable();
}

export function createLimitsSchema(metric: ThresholdMetric) {
  const limitSchema = createLimitSchema(metric);
  return z.object({ low: limitSchema, high: limitSchema }).superRefine(checkLimitOrder);
}
