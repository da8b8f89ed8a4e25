import { z } from 'zod';
import type { Quantity } from '../clinical/units';
import { reportProblem } from '../validation';

/** PostgreSQL cannot store a NUL byte or an unpaired surrogate. */
const UNSTORABLE_PATTERN = /[\0\p{Surrogate}]/u;

export const idSchema = z.guid().toLowerCase();

/** Creates a schema for trimmed text that may be empty. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, { abort: true })
    .refine(
      (text) => !UNSTORABLE_PATTERN.test(text),
      reportProblem({ reason: 'invalidCharacters' })
    );
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).min(1, { abort: true });
}

/** Creates a schema that yields `null` for missing or blank text. */
export function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .nullish()
    .transform((text) => text || null);
}

export const nameSchema = createRequiredTextSchema(100).overwrite((name) =>
  name.replace(/\s+/g, ' ')
);

export function createRangeSchema(min: number, max: number, quantity?: Quantity) {
  return z
    .number()
    .refine(
      (value) => value >= min && value <= max,
      reportProblem({ reason: 'outOfRange', range: { min, max, quantity } })
    )
    .meta({ minimum: min, maximum: max });
}

export function createIntegerRangeSchema(min: number, max: number) {
  return createRangeSchema(min, max)
    .refine(Number.isInteger, reportProblem({ reason: 'notAnInteger' }))
    .meta({ type: 'integer', minimum: min, maximum: max });
}

/** Invite and clinic codes ignore case, spaces, hyphens and full-width forms. */
export function normalizeAccessCode(code: string): string {
  return code
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '');
}

export const accessCodeSchema = createRequiredTextSchema(40).overwrite(normalizeAccessCode);

export const okSchema = z.object({ ok: z.literal(true) });
