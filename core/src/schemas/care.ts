import { z } from 'zod';
import { addProblem } from '../validation';
import { clockTimeSchema, dateTimeSchema } from './dates';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
} from './primitives';
import { exchangeShape } from './records';

export const CARE_RECORD_TYPES = ['followup', 'assessment', 'prescription', 'advice'] as const;

export const medicationSchema = z.object({
  name: createRequiredTextSchema(200),
  genericName: createTextSchema(200).default(''),
  dose: createRequiredTextSchema(100),
  frequency: createRequiredTextSchema(100),
  route: createOptionalTextSchema(50),
});

export const plannedExchangeSchema = z.object({
  time: clockTimeSchema,
  strengthPct: exchangeShape.strengthPct.describe('The bag that goes in at this time.'),
  fillMl: exchangeShape.fillMl,
});

export const careRecordShape = {
  type: z.enum(CARE_RECORD_TYPES),
  body: createTextSchema(10_000).default(''),
  regimen: createOptionalTextSchema(2000),
  medications: z.array(medicationSchema).max(50).default([]),
  exchanges: z.array(plannedExchangeSchema).max(12).default([]),
};

export type CareRecordInput = z.output<z.ZodObject<typeof careRecordShape>>;

export function checkCareRecord(record: CareRecordInput, context: z.RefinementCtx) {
  const prescriptionField = (['regimen', 'medications', 'exchanges'] as const).find(
    (field) => record[field]?.length
  );
  if (record.type !== 'prescription') {
    if (prescriptionField) addProblem(context, { reason: 'prescriptionOnly' }, prescriptionField);
    if (!record.body) addProblem(context, { reason: 'required' }, 'body');
  } else if (!prescriptionField && !record.body) {
    addProblem(context, { reason: 'emptyPrescription' }, 'regimen');
  }
  if (new Set(record.exchanges.map(({ time }) => time)).size < record.exchanges.length) {
    addProblem(context, { reason: 'duplicateTime' }, 'exchanges');
  }
}

export const careRecordInputSchema = z
  .object({
    id: idSchema.optional().describe('With an id, a repeated request stores the record once.'),
    ...careRecordShape,
  })
  .superRefine(checkCareRecord);

export const careRecordSchema = z.object({
  id: idSchema,
  patientId: idSchema,
  type: careRecordShape.type,
  authorName: z.string(),
  body: z.string(),
  regimen: z.string().nullable(),
  medications: z.array(medicationSchema.extend({ route: z.string().nullable() })),
  exchanges: z.array(plannedExchangeSchema).describe('Sorted by time.'),
  publishedAt: dateTimeSchema,
  withdrawnAt: dateTimeSchema.nullable().describe('Only staff are shown withdrawn records.'),
  hasWithdrawnSuccessor: z.boolean().describe('A later record of the same type was withdrawn.'),
  read: z
    .boolean()
    .describe('Whether the caller has opened it; for staff, whether the patient has.'),
});

export type CareRecord = z.output<typeof careRecordSchema>;
export type CareRecordType = CareRecord['type'];
export type Medication = z.output<typeof medicationSchema>;
export type PlannedExchange = z.output<typeof plannedExchangeSchema>;
