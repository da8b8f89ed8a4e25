import { z } from 'zod';
import { UNIT_OPTIONS } from '../clinical/units';
import { findLanguage, LANGUAGES } from '../i18n/languages';
import { dateTimeSchema } from './dates';
import { createTextSchema, idSchema, nameSchema } from './primitives';

export const ROLES = ['patient', 'family', 'clinician'] as const;
export type Role = (typeof ROLES)[number];

const unitsSchema = z.object({
  weight: z.enum(UNIT_OPTIONS.weight),
  temperature: z.enum(UNIT_OPTIONS.temperature),
  glucose: z.enum(UNIT_OPTIONS.glucose),
  bagLabels: z.enum(UNIT_OPTIONS.bagLabels),
});

/** Which notices the server sends to the user by e-mail or SMS. */
const noticeSettingsSchema = z.object({
  urgentAlerts: z.boolean(),
  otherAlerts: z.boolean(),
  messages: z.boolean(),
});

export const userSchema = z.object({
  id: idSchema,
  role: z.enum(ROLES).nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  displayName: z.string(),
  language: z.enum(LANGUAGES),
  units: unitsSchema,
  notices: noticeSettingsSchema,
  createdAt: dateTimeSchema,
  patientId: idSchema
    .nullable()
    .describe("A patient's own id once the profile exists, or a relative's linked patient."),
  familyLinkId: idSchema.nullable().describe("A relative's active link."),
  accessRemoved: z.boolean().describe("The patient ended this relative's latest link."),
});

export const userPatchSchema = z
  .object({
    role: z.enum(['patient', 'family']),
    displayName: nameSchema,
    language: createTextSchema(35)
      .transform((languageTag) => findLanguage(languageTag) ?? languageTag)
      .pipe(z.enum(LANGUAGES)),
    units: unitsSchema.partial(),
    notices: noticeSettingsSchema.partial(),
  })
  .partial();

export type User = z.output<typeof userSchema>;
export type UserPatch = z.output<typeof userPatchSchema>;
export type NoticeSettings = User['notices'];
