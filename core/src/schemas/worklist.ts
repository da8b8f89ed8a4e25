import { z } from 'zod';
import { alertSchema } from './alerts';
import { dateSchema, dateTimeSchema } from './dates';
import { createPageSchema } from './paging';
import { idSchema } from './primitives';
import { MODALITIES } from './profile';
import { dailyUfSchema } from './records';

const worklistReasonSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('urgentAlert'), since: dateTimeSchema, alert: alertSchema }),
  z.object({ type: z.literal('alert'), since: dateTimeSchema, alert: alertSchema }),
  z.object({ type: z.literal('unansweredMessage'), since: dateTimeSchema }),
  z.object({ type: z.literal('negativeUf'), since: dateTimeSchema, ...dailyUfSchema.shape }),
  z.object({ type: z.literal('noRecords'), since: dateTimeSchema }),
  z.object({ type: z.literal('noUploads'), since: dateTimeSchema, machineSerial: z.string() }),
]);

export const patientOverviewSchema = z.object({
  patientId: idSchema,
  displayName: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  birthDate: dateSchema,
  modality: z.enum(MODALITIES),
  dryWeightKg: z.number(),
  machineSerial: z.string().nullable(),
  closed: z.boolean(),
  today: dateSchema.describe("The patient's current local day."),
  lastRecordAt: dateTimeSchema.nullable(),
  lastPressure: z
    .object({ systolic: z.int().nullable(), diastolic: z.int().nullable() })
    .nullable()
    .describe('Within the last 7 days.'),
  lastWeightKg: z.number().nullable().describe('Within the last 7 days.'),
  lastFullDayUf: dailyUfSchema.nullable().describe('The latest day before today with sessions.'),
  reasons: z.array(worklistReasonSchema).describe('Most pressing first.'),
});

export const patientOverviewPageSchema = createPageSchema(patientOverviewSchema).extend({
  totalCount: z.int(),
});

export type WorklistReason = z.output<typeof worklistReasonSchema>;
export type PatientOverview = z.output<typeof patientOverviewSchema>;
export type PatientOverviewPage = z.output<typeof patientOverviewPageSchema>;
