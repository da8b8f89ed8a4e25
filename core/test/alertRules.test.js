import {
  createFormatter,
  createLimitsSchema,
  DEFAULT_UNITS,
  describeAlert,
  extractReadings,
  findViolation,
  needsUrgentCard,
} from '@cleartide/core';
import fc from 'fast-check';
import { buildLabResult, buildSession, buildVitalRecord, DEFAULT_SETTINGS } from './builders';

const TIME = '2026-03-10T07:00+08:00';

const getRule = (reading, settings) =>
  findViolation(reading, { ...DEFAULT_SETTINGS, ...settings })?.rule ?? 'in range';

describe('default limits', () => {
  test.each([
    ['systolic', 160, 161, 'high'],
    ['systolic', 90, 89, 'low'],
    ['diastolic', 100, 101, 'high'],
    ['weight', 62, 62.01, 'high'],
    ['dailyUf', 0, -1, 'low'],
    ['temperature', 37.99, 38, 'high'],
    ['potassium', 5.5, 5.51, 'high'],
    ['potassium', 3.5, 3.49, 'low'],
    ['albumin', 30, 29.9, 'low'],
    ['hemoglobin', 100, 99.9, 'low'],
  ])('%s %d is in range and %d is %s', (metric, inRange, outOfRange, rule) => {
    const rules = [inRange, outOfRange].map((value) => getRule({ metric, value }));
    expect(rules).toEqual(['in range', rule]);
  });

  test.each('pulse glucose sodium phosphorus calcium creatinine urea pth ktv'.split(' '))(
    '%s has none',
    (metric) => {
      const rules = [0.01, 9999].map((value) => getRule({ metric, value }));
      expect(rules).toEqual(['in range', 'in range']);
    }
  );

  test('exactly 2.0 kg above any dry weight is in range', () => {
    const property = fc.property(fc.integer({ min: 200, max: 2480 }), (tenths) => {
      const reading = { metric: 'weight', value: (tenths + 20) / 10 };
      expect(getRule(reading, { dryWeightKg: tenths / 10 })).toBe('in range');
    });
    fc.assert(property, { seed: 1, numRuns: 500, examples: [[624]] });
  });
});

describe("a clinic's limits", () => {
  test('replace the default', () => {
    const thresholds = [{ metric: 'systolic', low: null, high: 140 }];
    const rules = [141, 80].map((value) => getRule({ metric: 'systolic', value }, { thresholds }));
    expect(rules).toEqual(['high', 'in range']);
  });

  test('on weight are kilograms above the dry weight', () => {
    const settings = { dryWeightKg: 60, thresholds: [{ metric: 'weight', low: null, high: 1 }] };
    expect(findViolation({ metric: 'weight', value: 61.1 }, settings)).toEqual({
      rule: 'high',
      limit: 61,
    });
  });

  test.each([
    ['systolic', { low: 150, high: 140 }],
    ['hemoglobin', { low: 10, high: null }],
    ['weight', { low: null, high: 62 }],
  ])('on %s cannot be %j', (metric, limits) => {
    expect(createLimitsSchema(metric).safeParse(limits).success).toBe(false);
  });
});

describe('the readings of a record', () => {
  const listRules = (record) => extractReadings(record).map((reading) => getRule(reading));

  test.each([
    [11.2, 'in range'],
    [10, 'in range'],
    [9.5, 'low'],
  ])('hemoglobin %d g/dL is %s', (value, rule) => {
    const lab = buildLabResult('2026-03-10', { test: 'hemoglobin', value, unit: 'g/dL' });
    expect(listRules(lab)).toEqual([rule]);
  });

  test.each([
    ['clear', ['in range']],
    ['cloudy', ['cloudy']],
    ['bloody', ['bloody']],
    [null, []],
  ])('effluent %s gives %j', (effluent, rules) => {
    expect(listRules(buildSession(TIME, { effluent }))).toEqual(rules);
  });

  test('omit the metrics that it lacks', () => {
    const readings = extractReadings(buildVitalRecord(TIME, { pulse: 72, urineMl: 500 }));
    expect(readings).toMatchObject([{ metric: 'pulse', value: 72 }]);
  });

  test('omit a lab that is not monitored', () => {
    expect(listRules(buildLabResult('2026-03-10', { test: 'Ferritin' }))).toEqual([]);
  });
});

test.each([
  [{ state: 'open' }, true],
  [{ state: 'resolved' }, true],
  [{ acknowledgedAt: TIME }, false],
  [{ retracted: true }, false],
  [{ urgent: false }, false],
])('needsUrgentCard with %j is %s', (fields, expected) => {
  const alert = { urgent: true, acknowledgedAt: null, retracted: false, ...fields };
  expect(needsUrgentCard(alert)).toBe(expected);
});

describe('describeAlert', () => {
  const negativeUf = { metric: 'dailyUf', rule: 'low', value: -100, limit: 0, measuredAt: TIME };

  test.each([
    ['2026-03-10', '−100 mL so far today'],
    ['2026-03-11', '−100 mL'],
  ])('words the daily UF of 10 March on %s as %j', (today, expected) => {
    expect(describeAlert(negativeUf, today, createFormatter('en')).value).toBe(expected);
  });

  test("uses the reader's units", () => {
    const fever = { metric: 'temperature', rule: 'high', value: 38.5, limit: 38, measuredAt: TIME };
    const formatter = createFormatter('en', { ...DEFAULT_UNITS, temperature: '°F' });
    expect(describeAlert(fever, '2026-03-10', formatter)).toEqual({
      title: 'Temperature is high',
      value: '101.3 °F',
      rule: 'At or above the limit of 100.4 °F',
    });
  });

  test("uses the reader's language", () => {
    const cloudy = { metric: 'effluent', rule: 'cloudy', value: 1, limit: null, measuredAt: TIME };
    expect(describeAlert(cloudy, '2026-03-10', createFormatter('es')).title).toBe('Líquido turbio');
  });
});
