import { z } from 'zod';
import { addProblem, reportProblem } from '../validation';
import { thresholdSchema } from './alerts';
import { optionalDialledPhoneSchema } from './contact';
import { dateSchema, pastDateSchema } from './dates';
import { deviceLinkSchema } from './machines';
import { accessCodeSchema, createRequiredTextSchema, idSchema, nameSchema } from './primitives';
import { weightSchema } from './records';

export const SEXES = ['female', 'male', 'other'] as const;
export const MODALITIES = ['CAPD', 'APD'] as const;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const timeZoneSchema = createRequiredTextSchema(64).refine(
  isTimeZone,
  reportProblem({ reason: 'invalidTimeZone' })
);

export const profileShape = {
  displayName: nameSchema,
  birthDate: pastDateSchema,
  sex: z.enum(SEXES),
  modality: z.enum(MODALITIES),
  dialysisStart: pastDateSchema,
  dryWeightKg: weightSchema,
  clinicCode: accessCodeSchema,
  contactPhone: optionalDialledPhoneSchema
    .optional()
    .describe('For the care team to call. An empty string removes it.'),
};

export function checkProfileDates(
  { birthDate, dialysisStart }: { birthDate: string; dialysisStart: string },
  context: z.RefinementCtx
) {
  if (dialysisStart < birthDate) addProblem(context, { reason: 'beforeBirth' }, 'dialysisStart');
}

const profileFieldsSchema = z.object({ ...profileShape, timeZone: timeZoneSchema });

export const profileInputSchema = profileFieldsSchema.superRefine(checkProfileDates);
export const profilePatchSchema = profileFieldsSchema.omit({ clinicCode: true }).partial();
export const dryWeightInputSchema = profileFieldsSchema.pick({ dryWeightKg: true });
export const profileDatesSchema = profileFieldsSchema
  .pick({ birthDate: true, dialysisStart: true })
  .superRefine(checkProfileDates);

export const patientProfileSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable().describe('contactPhone, or else the number used to sign in.'),
  birthDate: dateSchema,
  sex: profileShape.sex,
  modality: profileShape.modality,
  dialysisStart: dateSchema,
  dryWeightKg: z.number(),
  dryWeightSetBy: z.enum(['patient', 'clinic']),
  clinicId: idSchema,
  careTeamId: idSchema.describe("A clinic's staff are one care team, so this equals clinicId."),
  clinicName: z.string(),
  clinicPhone: z.string(),
  timeZone: z.string(),
  utcOffsetMinutes: z.int().describe('The current offset of timeZone.'),
  thresholds: z.array(thresholdSchema),
  machine: deviceLinkSchema.nullable(),
  closed: z.boolean().describe('The patient closed the account.'),
});

export type ProfileInput = z.output<typeof profileInputSchema>;
export type ProfilePatch = z.output<typeof profilePatchSchema>;
export type PatientProfile = z.output<typeof patientProfileSchema>;
