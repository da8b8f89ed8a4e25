import {
  careRecordShape,
  checkCareRecord,
  createTypedNumberSchema,
  plannedExchangeSchema,
  type CareRecord,
  type CareRecordInput,
  type CareRecordType,
  type Medication,
  type PlannedExchange,
} from '@cleartide/core';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

export interface CareRecordFormValues {
  type: CareRecordType;
  body: string;
  regimen: string;
  exchanges: Record<keyof PlannedExchange, string>[];
  medications: Record<keyof Medication, string>[];
}

export type CareRecordControl = Control<CareRecordFormValues, unknown, CareRecordInput>;

export const EMPTY_PRESCRIPTION = { regimen: '', exchanges: [], medications: [] };

const exchangeRowSchema = plannedExchangeSchema.extend({
  strengthPct: createTypedNumberSchema('decimal', plannedExchangeSchema.shape.strengthPct),
  fillMl: createTypedNumberSchema('millilitres', plannedExchangeSchema.shape.fillMl),
});

/** Prescription fields keep their text while another type is chosen, but are not posted with it. */
export const careRecordFormSchema = z
  .custom<CareRecordFormValues>()
  .transform((values): unknown =>
    values.type === 'prescription' ? values : { ...values, ...EMPTY_PRESCRIPTION }
  )
  .pipe(
    z
      .object({
        ...careRecordShape,
        exchanges: z.array(exchangeRowSchema).pipe(careRecordShape.exchanges.unwrap()),
      })
      .superRefine(checkCareRecord)
  );

/** Copies the orders of a prescription. Its note is about that occasion, so it is not copied. */
export function copyPrescription({ regimen, exchanges, medications }: CareRecord) {
  return {
    regimen: regimen ?? '',
    exchanges: exchanges.map(({ time, strengthPct, fillMl }) => ({
      time,
      strengthPct: String(strengthPct),
      fillMl: String(fillMl),
    })),
    medications: medications.map((medication) => ({
      ...medication,
      route: medication.route ?? '',
    })),
  };
}
