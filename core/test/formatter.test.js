import { createFormatter, createPhoneUrl, DEFAULT_UNITS, MINUTE_MS } from '@cleartide/core';

const formatter = createFormatter('en');

test.each([
  [150, '+150 mL removed'],
  [-200, '−200 mL retained'],
  [1166, '+1166 mL removed'],
  [0, '0 mL'],
])('UF %d is %j', (ufMl, expected) => {
  expect(formatter.formatUf(ufMl)).toBe(expected);
});

test('an average that rounds to zero has no sign', () => {
  expect(formatter.formatMeasurement('dailyUf', -0.3)).toBe('0 mL');
});

test.each([
  ['weight', 62.5, 'lb', '137.8 lb'],
  ['temperature', 38, '°F', '100.4 °F'],
  ['glucose', 5.55, 'mg/dL', '100 mg/dL'],
])('%s %d in %s is %j', (measure, value, unit, expected) => {
  const { formatMeasurement } = createFormatter('en', { ...DEFAULT_UNITS, [measure]: unit });
  expect(formatMeasurement(measure, value)).toBe(expected);
});

test('Spanish has a decimal comma', () => {
  expect(createFormatter('es').formatMeasurement('weight', 62.5)).toBe('62,5 kg');
});

test.each([
  [64.4, '2 kg above dry weight'],
  [62.4, 'At dry weight'],
  [61.9, '0.5 kg below dry weight'],
])('%d kg against a dry weight of 62.4 is %j', (weightKg, expected) => {
  expect(formatter.formatWeightDifference(weightKg, 62.4)).toBe(expected);
});

test.each([
  [2.5, '2.27%'],
  [7.5, 'Icodextrin 7.5%'],
  [1.1, 'Amino acid 1.1%'],
])('the strength %d on UK bags is %j', (strengthPct, expected) => {
  const { formatBag } = createFormatter('en', { ...DEFAULT_UNITS, bagLabels: 'uk' });
  expect(formatBag(strengthPct)).toBe(expected);
});

test('a lab result is shown as typed', () => {
  expect(formatter.formatLabValue({ value: 0.0045, unit: 'ng/mL' })).toBe('0.0045 ng/mL');
});

test.each([
  ['en', '10 Mar 2026, 6:30 am'],
  ['es', '10 mar 2026, 6:30'],
  ['zh', '2026年3月10日 06:30'],
])("a time in %s is on the patient's clock, whatever the reader's zone", (language, expected) => {
  expect(createFormatter(language).formatDateTime('2026-03-10T06:30+08:00')).toBe(expected);
});

test.each([
  ['2026-03-10T23:30-08:00', 'Today'],
  ['2026-03-09', 'Yesterday'],
  ['2026-03-08', 'Sun 8 Mar'],
  ['2025-03-08', '8 Mar 2025'],
])('on 10 March 2026, %s is %j', (date, expected) => {
  expect(formatter.formatDay(date, '2026-03-10')).toBe(expected);
});

test.each([
  [-3, 'just now'],
  [1, '1 minute ago'],
  [47 * 60, '47 hours ago'],
  [72 * 60, '3 days ago'],
])('an age of %d minutes is %j', (minutes, expected) => {
  expect(formatter.formatAge(minutes * MINUTE_MS)).toBe(expected);
});

test.each([
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['(202) 555-0100', 'tel:2025550100'],
])('the clinic number %j is dialled as %s', (phone, expected) => {
  expect(createPhoneUrl(phone)).toBe(expected);
});
