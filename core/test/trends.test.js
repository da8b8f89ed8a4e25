import { buildTrend, summarizeRecords } from '@cleartide/core';
import { buildLabResult, buildSession, buildVitalRecord, DEFAULT_SETTINGS } from './builders';

const exchanges = [
  buildSession('2026-03-10T12:00+08:00', { ufMl: 300 }),
  buildSession('2026-03-10T06:30+08:00', { ufMl: -100 }),
  buildSession('2026-03-08T23:30-08:00', { ufMl: 0 }),
];
const vitals = [
  buildVitalRecord('2026-03-11T00:10+08:00', { pulse: 70, weightKg: 70 }),
  buildVitalRecord('2026-03-10T23:50+08:00', { weightKg: 61 }),
  buildVitalRecord('2026-03-06T07:00+08:00', { systolic: 130, diastolic: 80 }),
  buildVitalRecord('2026-03-04T00:10+08:00', { weightKg: 63 }),
  buildVitalRecord('2026-03-03T23:50+08:00', { weightKg: 50 }),
];

describe('the trend of 4 to 10 March', () => {
  const getTrend = (measure, records) =>
    buildTrend(measure, records, { from: '2026-03-04', to: '2026-03-10' }, DEFAULT_SETTINGS);

  test('has the readings of those local days, oldest first', () => {
    expect(getTrend('weight', { vitals }).points.map(({ value }) => value)).toEqual([63, 61]);
  });

  test('has the latest value, the average and the range', () => {
    const { statistics } = getTrend('weight', { vitals });
    expect(statistics).toEqual({ latest: 61, average: 62, min: 61, max: 63 });
  });

  test('has no statistics without readings', () => {
    expect(getTrend('temperature', { vitals })).toMatchObject({ points: [], statistics: null });
  });

  test('has a point for a UF total of zero, and none for a day without sessions', () => {
    expect(getTrend('dailyUf', { exchanges }).points).toEqual([
      { time: '2026-03-08', value: 0 },
      { time: '2026-03-10', value: 200 },
    ]);
  });

  test('has a lab test in one unit, whatever was typed', () => {
    const labs = [
      buildLabResult('2026-03-09', { test: 'hemoglobin', value: 11.2, unit: 'g/dL' }),
      buildLabResult('2026-03-07', { test: 'potassium' }),
      buildLabResult('2026-03-05', { test: 'hemoglobin', value: 105, unit: 'g/L' }),
    ];
    expect(getTrend('hemoglobin', { labs })).toMatchObject({
      points: [{ value: 105 }, { value: 112 }],
      labUnit: 'g/dL',
    });
  });

  test('has the weight limit and the dry weight as reference lines', () => {
    expect(getTrend('weight', {}).referenceLines).toEqual([
      { kind: 'high', value: 62 },
      { kind: 'dryWeight', value: 60 },
    ]);
  });
});

describe('the summary', () => {
  const summarize = (records, today = '2026-03-10') =>
    summarizeRecords({ vitals: [], exchanges: [], labs: [], ...records }, today);

  test("sums today's UF by the date as written", () => {
    expect(summarize({ exchanges })).toMatchObject({ todayUfMl: 200, todaySessionCount: 2 });
  });

  test('has no UF total, rather than zero, for a day without sessions', () => {
    expect(summarize({ exchanges }, '2026-03-11').todayUfMl).toBeNull();
  });

  test('has the total of the latest earlier day with sessions', () => {
    expect(summarize({ exchanges }).previousUf).toEqual({ day: '2026-03-08', ufMl: 0 });
  });

  test('takes each figure from the latest record that has it', () => {
    expect(summarize({ vitals }, '2026-03-11')).toMatchObject({
      lastWeight: { weightKg: 70 },
      lastPressure: { systolic: 130 },
    });
  });

  test('finds the last record by instant when the patient has travelled', () => {
    const records = {
      vitals: [buildVitalRecord('2026-03-10T10:00+08:00', { pulse: 70 })],
      exchanges: [buildSession('2026-03-10T08:00-07:00')],
    };
    expect(summarize(records).lastRecordAt).toBe('2026-03-10T08:00-07:00');
  });

  test('counts a lab as a record', () => {
    const labs = [buildLabResult('2026-03-11')];
    expect(summarize({ exchanges, labs }, '2026-03-11').lastRecordAt).toBe('2026-03-11');
  });
});

test("the average and range of daily UF leave out today's partial total", () => {
  const range = { from: '2026-03-04', to: '2026-03-10' };
  const { statistics } = buildTrend('dailyUf', { exchanges }, range, DEFAULT_SETTINGS, range.to);
  expect(statistics).toEqual({ latest: 200, average: 0, min: 0, max: 0 });
});
