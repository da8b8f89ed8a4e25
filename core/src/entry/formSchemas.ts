import { z } from 'zod';
import { convertToStorageUnit, type DisplayUnit, type Quantity } from '../clinical/units';
import type { Formatter } from '../formatter';
import { addProblem } from '../validation';
import { checkProfileDates, profileShape } from '../schemas/profile';
import {
  checkVitals,
  exchangeShape,
  labShape,
  normalizeLab,
  vitalShape,
  type VitalRecord,
} from '../schemas/records';
import { createPastDateSchema, createPastDateTimeSchema, type Clock } from '../schemas/dates';
import { parseTypedNumber, type NumberFormat } from './numberEntry';

interface TypedNumberOptions {
  unit?: DisplayUnit;
  /** The stored value and its text. Unchanged text yields that value, without unit rounding. */
  original?: { text: string; value: number | null };
}

/** Creates a schema that parses typed text and validates the number with the wire `schema`. */
export function createTypedNumberSchema<Output>(
  format: NumberFormat,
  schema: z.ZodType<Output>,
  { unit, original }: TypedNumberOptions = {}
) {
  return z
    .string()
    .transform((text, context): unknown => {
      if (text.trim() === '') return null;
      if (original && text === original.text) return original.value;
      const parsed = parseTypedNumber(text, format);
      if ('problem' in parsed) return addProblem(context, parsed.problem);
      return unit ? convertToStorageUnit(parsed.value, unit) : parsed.value;
    })
    .pipe(schema);
}

function createQuantitySchema<Output>(
  quantity: Quantity,
  schema: z.ZodType<Output>,
  formatter: Formatter,
  value: number | null = null
) {
  return createTypedNumberSchema('decimal', schema, {
    unit: formatter.units[quantity],
    original: { text: formatter.formatInput(quantity, value), value },
  });
}

export function createVitalsFormSchema(clock: Clock, formatter: Formatter, original?: VitalRecord) {
  const { weightKg, tempC, glucoseMmol } = vitalShape;
  return z
    .object({
      takenAt: createPastDateTimeSchema(clock),
      systolic: createTypedNumberSchema('integer', vitalShape.systolic),
      diastolic: createTypedNumberSchema('integer', vitalShape.diastolic),
      pulse: createTypedNumberSchema('integer', vitalShape.pulse),
      weightKg: createQuantitySchema('weight', weightKg, formatter, original?.weightKg),
      tempC: createQuantitySchema('temperature', tempC, formatter, original?.tempC),
      urineMl: createTypedNumberSchema('millilitres', vitalShape.urineMl),
      glucoseMmol: createQuantitySchema('glucose', glucoseMmol, formatter, original?.glucoseMmol),
    })
    .superRefine(checkVitals);
}

export function createExchangeFormSchema(clock: Clock) {
  return z.object({
    ...exchangeShape,
    startedAt: createPastDateTimeSchema(clock),
    fillMl: createTypedNumberSchema('millilitres', exchangeShape.fillMl),
    drainMl: createTypedNumberSchema('millilitres', exchangeShape.drainMl),
  });
}

export function createLabFormSchema(clock: Clock) {
  const rowSchema = z
    .object({ ...labShape, value: createTypedNumberSchema('lab', labShape.value) })
    .transform(normalizeLab);
  return z.object({ sampledOn: createPastDateSchema(clock), rows: z.array(rowSchema).min(1) });
}

export function createProfileFormSchema(clock: Clock, formatter: Formatter, dryWeightKg?: number) {
  return z
    .object({
      ...profileShape,
      birthDate: createPastDateSchema(clock),
      dialysisStart: createPastDateSchema(clock),
      dryWeightKg: createQuantitySchema('weight', profileShape.dryWeightKg, formatter, dryWeightKg),
      // Only Profile Setup has this field.
      clinicCode: profileShape.clinicCode.optional(),
    })
    .superRefine(checkProfileDates);
}
