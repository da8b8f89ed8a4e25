import { z } from 'zod';
import { normalizeDigits } from '../entry/numberEntry';
import { addProblem, reportProblem } from '../validation';
import { userSchema } from './account';
import { emailSchema, phoneSchema } from './contact';
import { createRequiredTextSchema, createTextSchema } from './primitives';

export const SIGN_IN_CODE_LENGTH = 6;

/** The console signs a staff member out after this long without input. */
export const STAFF_IDLE_TIMEOUT_MINUTES = 15;

const contactShape = { email: emailSchema.optional(), phone: phoneSchema.optional() };

export interface Contact {
  email?: string;
  phone?: string;
}

function checkOneContact({ email, phone }: Contact, context: z.RefinementCtx) {
  if ((email === undefined) === (phone === undefined)) {
    addProblem(context, { reason: 'oneContact' }, 'email');
  }
}

const signInCodeSchema = createTextSchema(20)
  .overwrite((code) => normalizeDigits(code).replace(/[\s-]/g, ''))
  .refine((code) => /^\d{6}$/.test(code), reportProblem({ reason: 'signInCodeFormat' }));

export const codeRequestSchema = z.object(contactShape).superRefine(checkOneContact);

export const codeVerificationSchema = z
  .object({ ...contactShape, code: signInCodeSchema })
  .superRefine(checkOneContact);

export const refreshInputSchema = z.object({ refreshToken: createRequiredTextSchema(2000) });

export const signInResultSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});

export const signInOptionsSchema = z.object({ sms: z.boolean() });

export type SignInResult = z.output<typeof signInResultSchema>;
export type SignInOptions = z.output<typeof signInOptionsSchema>;
