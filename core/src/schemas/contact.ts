import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { normalizeDigits } from '../entry/numberEntry';
import { addProblem, reportProblem } from '../validation';
import { createRequiredTextSchema, createTextSchema } from './primitives';

export const emailSchema = createRequiredTextSchema(254)
  .normalize('NFKC')
  .toLowerCase()
  .refine((email) => z.regexes.email.test(email), reportProblem({ reason: 'invalidEmail' }))
  .meta({ format: 'email' });

/** Yields E.164, so that every spelling of a number is one account. */
export const phoneSchema = createRequiredTextSchema(40).transform((text, context) => {
  const international = normalizeDigits(text).replace(/^\(?(\+|00)/, '+');
  const phoneNumber = parsePhoneNumberFromString(international, { extract: false });
  if (!phoneNumber?.isPossible()) return addProblem(context, { reason: 'invalidPhone' });
  return String(phoneNumber.number);
});

/** A number that is shown as written and only ever dialled, so a local one is valid. It may be empty. */
export const optionalDialledPhoneSchema = createTextSchema(40)
  .overwrite(normalizeDigits)
  .refine(
    (phone) =>
      phone === '' || (/^\(?\+?[\d\s().-]+$/.test(phone) && phone.replace(/\D/g, '').length >= 3),
    reportProblem({ reason: 'invalidDialledPhone' })
  );

export const clinicPhoneSchema = optionalDialledPhoneSchema.min(1);

/** Returns the `tel:` URL of a number as written. "+44 (0)20" is dialled without the zero. */
export function createPhoneUrl(phone: string): string {
  const international = parsePhoneNumberFromString(phone)?.number;
  return `tel:${international ?? phone.replace(/[^\d+]/g, '')}`;
}
