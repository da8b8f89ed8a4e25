import {
  addDays,
  createPastDateSchema,
  createPastDateTimeSchema,
  dateTimeSchema,
  formatOffsetDateTime,
  getDayAtOffset,
  getLocalDay,
  getTrailingRange,
  getUtcOffsetMinutes,
  listDays,
  pastDateSchema,
} from '@cleartide/core';
import { jest } from '@jest/globals';
import fc from 'fast-check';

afterEach(() => jest.useRealTimers());

test.each(['2026-03-10T06:30+08:00', '2026-03-10T23:30-08:00', '2026-03-10'])(
  'the local day of %s is the date as written',
  (time) => {
    expect(getLocalDay(time)).toBe('2026-03-10');
  }
);

test('a formatted date-time keeps its instant and its offset', () => {
  const quarterHours = fc.integer({ min: -48, max: 56 });
  const property = fc.property(fc.nat(2_000_000_000), quarterHours, (seconds, quarterCount) => {
    const dateTime = dateTimeSchema.parse(formatOffsetDateTime(seconds * 1000, quarterCount * 15));
    expect(Date.parse(dateTime)).toBe(seconds * 1000);
    expect(getUtcOffsetMinutes(dateTime)).toBe(quarterCount * 15);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  [8 * 60, '2026-03-10'],
  [-7 * 60, '2026-03-09'],
])('at 22:30Z on 9 March, today at offset %d is %s', (offsetMinutes, expected) => {
  expect(getDayAtOffset(Date.parse('2026-03-09T22:30Z'), offsetMinutes)).toBe(expected);
});

test.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2026-01-01', -1, '2025-12-31'],
  ['2026-10-24', 9, '2026-11-02'],
])('%s plus %d days is %s', (day, dayCount, expected) => {
  expect(addDays(day, dayCount)).toBe(expected);
});

test('a trailing range includes its last day', () => {
  expect(listDays(getTrailingRange('2026-03-09', 3))).toEqual([
    '2026-03-07',
    '2026-03-08',
    '2026-03-09',
  ]);
});

test.each([
  '2026-03-10T06:30',
  '2026-03-10',
  '2026-02-30T06:30Z',
  '2026-03-10T24:00Z',
  '2026-03-10T06:30+15:00',
  '0001-01-01T00:00Z',
  'yesterday',
])('%j is not a date-time with an offset', (text) => {
  expect(dateTimeSchema.safeParse(text).success).toBe(false);
});

describe('not in the future', () => {
  const clock = { getNowMs: () => Date.parse('2026-03-10T12:00Z'), getToday: () => '2026-03-10' };

  test.each([
    ['2026-03-10T20:05+08:00', true],
    ['2026-03-10T20:05:01+08:00', false],
  ])('at 12:00Z, %s is accepted: %s', (dateTime, expected) => {
    expect(createPastDateTimeSchema(clock).safeParse(dateTime).success).toBe(expected);
  });

  test("the phone checks a date against the phone's own date", () => {
    const schema = createPastDateSchema(clock);
    const results = ['2026-03-10', '2026-03-11'].map((date) => schema.safeParse(date).success);
    expect(results).toEqual([true, false]);
  });

  test.each([
    ['2026-03-10T10:00Z', true],
    ['2026-03-10T09:50Z', false],
  ])('at %s the server accepts 11 March: %s', (now, expected) => {
    jest.useFakeTimers({ now: Date.parse(now) });
    expect(pastDateSchema.safeParse('2026-03-11').success).toBe(expected);
  });
});
