import fc from 'fast-check';

const encodeCursor = (position) => Buffer.from(position).toString('base64url');
const UNKNOWN_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const WRONG_TYPES = [undefined, null, true, ['1', '2'], { toString: 1 }, 'a\0b'];
const TEXTS = [
  '',
  ' ',
  '\ud800',
  '__proto__',
  'constructor',
  "%_\\'",
  '\ufdfa'.repeat(60),
  '\u200b',
  7,
];
const NUMBERS = [0, -1, 0.5, 5e-324, 32_768, 2 ** 31, 1e9, 1e308, -1e308, 'NaN'];
const DATES = ['0000-01-01', '1900-01-01', '2026-02-30', '2999-12-31', '+275760-09-13', 'infinity'];
const DATE_TIMES = [
  '0000-01-01T00:00Z',
  '1900-01-01T00:00+14:00',
  '2026-02-30T00:00Z',
  '2026-03-10T24:00Z',
  '2026-03-10T23:59:60Z',
  '2026-03-10T23:59:59.999999999-14:00',
  '2026-03-10T00:00+99:00',
  '2999-12-31T23:59-14:00',
  'infinity',
];
const CURSORS = [
  '-1',
  '999999999',
  '9'.repeat(30),
  encodeCursor('2026-03-10T00:00Z \0'),
  ...DATE_TIMES.map((dateTime) => encodeCursor(`${dateTime} ${UNKNOWN_ID}`)),
];

/** Returns the values most likely to pass validation and then fail, for a field like `validValue`. */
export function listExtremeValues(fieldName, validValue) {
  const listValuesOfSameType = () => {
    if (typeof validValue === 'number') return NUMBERS;
    if (typeof validValue === 'object') return [[], {}, [null]];
    if (/^[\d-]{10}$/.test(validValue)) return DATES;
    if (/^[\d-]{10}T/.test(validValue)) return DATE_TIMES;
    if (/^[\da-f-]{36}$/.test(validValue)) return [UNKNOWN_ID, validValue.toUpperCase()];
    return fieldName === 'cursor' ? CURSORS : [...TEXTS, `${validValue}\0`, `${validValue}\udfff`];
  };
  return [...WRONG_TYPES, ...listValuesOfSameType()];
}

const dateTimeArbitrary = fc
  .date({ min: new Date('1890-01-01'), max: new Date('3010-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

export const fieldValueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.double(),
  fc.integer({ min: -10, max: 300 }),
  dateTimeArbitrary,
  dateTimeArbitrary.map((dateTime) => dateTime.slice(0, 10)),
  fc.uuid(),
  fc.constant('x'.repeat(12_000))
);
