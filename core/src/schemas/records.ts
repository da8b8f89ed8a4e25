import { z } from 'zod';
import { BAG_STRENGTHS } from '../clinical/bags';
import { findLabTest, findLabUnit, listLabUnits } from '../clinical/labs';
import { addProblem, reportProblem } from '../validation';
import { dateSchema, dateTimeSchema, pastDateSchema, pastDateTimeSchema } from './dates';
import { pageQuerySchema } from './paging';
import {
  createIntegerRangeSchema,
  createOptionalTextSchema,
  createRangeSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
} from './primitives';

export const RECORD_KINDS = ['vitals', 'exchanges', 'labs'] as const;
export const EFFLUENTS = ['clear', 'cloudy', 'bloody'] as const;
export const MAX_NOTES_LENGTH = 2000;

export type RecordKind = (typeof RECORD_KINDS)[number];
export type Effluent = (typeof EFFLUENTS)[number];

const versionShape = { id: idSchema, updatedAt: dateTimeSchema };
const storedShape = { ...versionShape, patientId: idSchema, deleted: z.boolean() };

export const weightSchema = createRangeSchema(20, 250, 'weight');

export const vitalShape = {
  systolic: createIntegerRangeSchema(60, 260).nullable().default(null),
  diastolic: createIntegerRangeSchema(30, 160).nullable().default(null),
  pulse: createIntegerRangeSchema(30, 220).nullable().default(null),
  weightKg: weightSchema.nullable().default(null),
  tempC: createRangeSchema(34, 42, 'temperature').nullable().default(null),
  urineMl: createIntegerRangeSchema(0, 10_000).nullable().default(null),
  glucoseMmol: createRangeSchema(0.5, 60, 'glucose').nullable().default(null),
};

export type VitalField = keyof typeof vitalShape;
export const VITAL_FIELDS = Object.keys(vitalShape) as VitalField[];

export function checkVitals(vitals: Record<VitalField, number | null>, context: z.RefinementCtx) {
  const { systolic, diastolic } = vitals;
  if (VITAL_FIELDS.every((field) => vitals[field] === null)) {
    addProblem(context, { reason: 'noMeasurement' }, 'systolic');
  }
  if (systolic !== null && diastolic !== null && systolic <= diastolic) {
    addProblem(context, { reason: 'diastolicTooHigh' }, 'diastolic');
  }
}

export const vitalInputSchema = z
  .object({ ...versionShape, takenAt: pastDateTimeSchema, ...vitalShape })
  .superRefine(checkVitals);

export const vitalRecordSchema = z.object({
  ...storedShape,
  takenAt: dateTimeSchema,
  ...vitalShape,
  source: z.literal('manual'),
});

export const exchangeShape = {
  strengthPct: z.literal(BAG_STRENGTHS),
  fillMl: createIntegerRangeSchema(0, 5000),
  drainMl: createIntegerRangeSchema(0, 5000),
  effluent: z.enum(EFFLUENTS),
  notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
};

export const exchangeInputSchema = z.object({
  ...versionShape,
  startedAt: pastDateTimeSchema,
  ...exchangeShape,
});

export const dialysisSessionSchema = z.object({
  ...storedShape,
  startedAt: dateTimeSchema,
  source: z.enum(['manual', 'machine']),
  strengthPct: exchangeShape.strengthPct.nullable(),
  fillMl: z.int(),
  drainMl: z.int(),
  ufMl: z.int(),
  effluent: exchangeShape.effluent.nullable(),
  notes: z.string().nullable(),
});

export const labShape = {
  test: createRequiredTextSchema(80),
  value: z
    .number()
    .max(1_000_000_000)
    .refine((value) => value > 0, reportProblem({ reason: 'notPositive' })),
  unit: createTextSchema(30),
};

/** Maps another name of a listed test to that test, and requires one of that test's units. */
export function normalizeLab<Lab extends { test: string; unit: string }>(
  lab: Lab,
  context: z.RefinementCtx
): Lab {
  const test = findLabTest(lab.test);
  if (!test) return lab;
  const unit = findLabUnit(test, lab.unit);
  if (unit) return { ...lab, test, unit };

  const isAmbiguous = test === 'urea' && lab.unit.toLowerCase() === 'mg/dl';
  const reason = isAmbiguous ? 'ambiguousUreaUnit' : 'unknownUnit';
  return addProblem(
    context,
    { reason, values: { options: listLabUnits(test).join(', ') } },
    'unit'
  );
}

export const labInputSchema = z
  .object({
    ...versionShape,
    sampledOn: pastDateSchema,
    ...labShape,
    photoFileId: idSchema.nullish().describe('Omit to keep the stored photo; null removes it.'),
  })
  .transform(normalizeLab);

export const labResultSchema = z.object({
  ...storedShape,
  sampledOn: dateSchema,
  ...labShape,
  photoFileId: idSchema.nullable(),
});

export const MAX_LAB_ROWS = 50;

export const labPhotoInputSchema = z.object({
  labIds: z.array(idSchema).min(1).max(MAX_LAB_ROWS),
  photoFileId: idSchema.nullable(),
});

export function checkDayRange(
  { from, to }: { from?: string; to?: string },
  context: z.RefinementCtx
) {
  if (from && to && to < from) addProblem(context, { reason: 'rangeReversed' }, 'to');
}

export const recordQuerySchema = pageQuerySchema
  .extend({ from: dateSchema.optional(), to: dateSchema.optional() })
  .superRefine(checkDayRange);

export const dailyUfSchema = z.object({ day: dateSchema, ufMl: z.int() });

export type VitalRecord = z.output<typeof vitalRecordSchema>;
export type DialysisSession = z.output<typeof dialysisSessionSchema>;
export type LabResult = z.output<typeof labResultSchema>;
export type RecordQuery = z.output<typeof recordQuerySchema>;
export type DailyUf = z.output<typeof dailyUfSchema>;

export interface RecordByKind {
  vitals: VitalRecord;
  exchanges: DialysisSession;
  labs: LabResult;
}

export interface RecordInputByKind {
  vitals: z.output<typeof vitalInputSchema>;
  exchanges: z.output<typeof exchangeInputSchema>;
  labs: z.output<typeof labInputSchema>;
}

export type PatientRecord = RecordByKind[RecordKind];
export type PatientRecords = { [Kind in RecordKind]: readonly RecordByKind[Kind][] };

/** Returns the measurement time as written: a date-time, or for a lab a date. */
export function getRecordTime(record: PatientRecord | RecordInputByKind[RecordKind]): string {
  if ('takenAt' in record) return record.takenAt;
  return 'startedAt' in record ? record.startedAt : record.sampledOn;
}

export function isMachineSession(record: PatientRecord): boolean {
  return 'source' in record && record.source === 'machine';
}
