import type { ValidationProblem } from '../validation';

export type NumberFormat =
  /** A whole number, such as a pulse. */
  | 'integer'
  /** A number that never reaches 1,000, so that any separator is a decimal separator. */
  | 'decimal'
  /** Whole millilitres, so that any separator groups thousands. */
  | 'millilitres'
  /** A lab value, in which a separator can be either. */
  | 'lab';

export type ParsedNumber = { value: number } | { problem: ValidationProblem };

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([., '])\d{3}(\1\d{3})*$/;
const GROUPED_DECIMAL_PATTERN = /^([1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?!\2)[.,](\d+)$/;
const AMBIGUOUS_PATTERN = /^([1-9]\d{0,2})([.,])(\d{3})$/;

/** Maps full-width forms, Arabic-Indic digits and typographic signs to ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[。·٫]/g, '.')
    .replace(/[−–]/g, '-')
    .replace(/’/g, "'")
    .replace(/\p{Cf}/gu, '')
    .trim();
}

function removeSeparators(digits: string): string {
  return digits.replace(/\D/g, '');
}

function describeAmbiguity([, whole = '', separator = '', fraction = '']: string[]): ParsedNumber {
  // The decimal spelling must not have three fraction digits, or it would be ambiguous again.
  const unambiguousFraction = fraction.endsWith('0') ? fraction.slice(0, 2) : `${fraction}0`;
  const values = { whole: whole + fraction, decimal: whole + separator + unambiguousFraction };
  return { problem: { reason: 'ambiguousNumber', values } };
}

function parseUnsigned(digits: string, format: NumberFormat): ParsedNumber {
  const ambiguous = format === 'lab' && AMBIGUOUS_PATTERN.exec(digits);
  if (ambiguous) return describeAmbiguity(ambiguous);

  if (format === 'millilitres' || format === 'lab') {
    if (GROUPED_INTEGER_PATTERN.test(digits)) return { value: Number(removeSeparators(digits)) };
    const [, whole, , fraction] = GROUPED_DECIMAL_PATTERN.exec(digits) ?? [];
    if (whole) return { value: Number(`${removeSeparators(whole)}.${fraction}`) };
  }
  if (!DECIMAL_PATTERN.test(digits)) return { problem: { reason: 'notANumber' } };

  const value = Number(digits.replace(',', '.'));
  // "2.0" is a whole number, but whoever types it means litres.
  const isLitres = format === 'millilitres' && /[.,]\d/.test(digits) && value > 0 && value < 100;
  return isLitres ? { problem: { reason: 'enterMillilitres' } } : { value };
}

/** Parses a number as people type it. Ambiguous text is reported and never guessed. */
export function parseTypedNumber(text: string, format: NumberFormat): ParsedNumber {
  const normalized = normalizeDigits(text);
  const parsed = parseUnsigned(normalized.replace(/^[+-]\s*/, ''), format);
  if ('problem' in parsed) return parsed;

  if (!Number.isInteger(parsed.value)) {
    if (format === 'integer') return { problem: { reason: 'notAnInteger' } };
    if (format === 'millilitres') return { problem: { reason: 'enterMillilitres' } };
  }
  return { value: normalized.startsWith('-') ? 0 - parsed.value : parsed.value };
}
