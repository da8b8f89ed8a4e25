import { z } from 'zod';
import { findReleaseFormInName } from '../clinical/releaseForms';
import type { Medication } from './care';
import { dateSchema } from './dates';
import { createOptionalTextSchema, createRequiredTextSchema } from './primitives';

/** openFDA's section names, in display order. */
export const LABEL_SECTIONS = [
  'boxed_warning',
  'purpose',
  'indications_and_usage',
  'information_for_patients',
  'spl_medguide',
  'spl_patient_package_insert',
  'dosage_and_administration',
  'contraindications',
  'do_not_use',
  'warnings_and_cautions',
  'warnings',
  'precautions',
  'ask_doctor',
  'ask_doctor_or_pharmacist',
  'when_using',
  'stop_use',
  'adverse_reactions',
  'drug_interactions',
  'use_in_specific_populations',
  'overdosage',
] as const;

export const drugLabelSchema = z.object({
  genericName: z.string(),
  route: z.string(),
  effectiveDate: dateSchema,
  sections: z.array(z.object({ key: z.enum(LABEL_SECTIONS), text: z.string() })),
});

export const labelQuerySchema = z.object({
  name: createRequiredTextSchema(200),
  route: createOptionalTextSchema(50),
});

export type DrugLabel = z.output<typeof drugLabelSchema>;
export type LabelQuery = z.output<typeof labelQuerySchema>;

/**
 * Returns the look-up for a medication. The app and the console's preview both use it. A release
 * form in the name alone ("Procardia XL") is added to the generic name, since it has its own label.
 */
export function getLabelQuery({
  name,
  genericName,
  route,
}: Pick<Medication, 'name' | 'genericName' | 'route'>): LabelQuery {
  if (!genericName) return { name, route };
  const missingForm = !findReleaseFormInName(genericName) && findReleaseFormInName(name);
  return { name: missingForm ? `${genericName} ${missingForm} release` : genericName, route };
}
