import { z } from 'zod';
import { dateTimeSchema } from './dates';
import { accessCodeSchema, createRequiredTextSchema, idSchema } from './primitives';

export const INVITE_CODE_LENGTH = 6;

export const familyLinkSchema = z.object({
  id: idSchema,
  patientId: idSchema,
  familyUserId: idSchema.nullable(),
  familyName: z.string().nullable(),
  familyContact: z.string().nullable().describe("The relative's e-mail address or phone number."),
  relationship: z.string().nullable(),
  state: z.enum(['pending', 'active', 'revoked']),
  inviteCode: z.string().nullable().describe('Set while the link is pending.'),
  codeExpiresAt: dateTimeSchema,
});

export const familyLinkInputSchema = z.object({
  inviteCode: accessCodeSchema,
  relationship: createRequiredTextSchema(50),
});

export type FamilyLink = z.output<typeof familyLinkSchema>;
export type FamilyLinkInput = z.output<typeof familyLinkInputSchema>;
