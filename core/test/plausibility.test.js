import {
  createFormatter,
  DEFAULT_UNITS,
  listExchangeWarnings,
  listLabWarnings,
  listVitalsWarnings,
} from '@cleartide/core';
import { buildVitalRecord } from './builders';

const formatter = createFormatter('en');

test.each([
  [2000, 215, ['A drain of 215 mL is far from the fill of 2000 mL.']],
  [200, 2150, ['A drain of 2150 mL is far from the fill of 200 mL.']],
  [1000, 110, ['A drain of 110 mL is far from the fill of 1000 mL.']],
  [2, 2, ['2 mL is very little. One litre is 1000 mL.']],
  [2000, 2150, []],
  [2000, 1800, []],
  [2000, 3000, []],
])('fill %d and drain %d warn %j', (fillMl, drainMl, expected) => {
  expect(listExchangeWarnings({ fillMl, drainMl }, formatter)).toEqual(expected);
});

describe('vitals after a weight of 60 kg', () => {
  const listWarnings = (fields, reader = formatter) =>
    listVitalsWarnings(buildVitalRecord('2026-03-10T07:00Z', fields), 60, reader);

  test.each([
    [{ weightKg: 70 }, ['70 kg is a big change from 60 kg.']],
    [{ weightKg: 50 }, ['50 kg is a big change from 60 kg.']],
    [{ glucoseMmol: 55 }, [expect.stringContaining('55 mmol/L is unusual')]],
    [{ urineMl: 1 }, [expect.stringContaining('1 mL is very little')]],
    [{ weightKg: 62.5, glucoseMmol: 5.5, urineMl: 0 }, []],
  ])('%j warn %j', (fields, expected) => {
    expect(listWarnings(fields)).toEqual(expected);
  });

  test("warn in the user's unit", () => {
    const poundFormatter = createFormatter('en', { ...DEFAULT_UNITS, weight: 'lb' });
    expect(listWarnings({ weightKg: 70 }, poundFormatter)).toEqual([
      '154.3 lb is a big change from 132.3 lb.',
    ]);
  });
});

test.each([
  ['hemoglobin', 11, 'g/L', 1],
  ['hemoglobin', 110, 'g/dL', 1],
  ['hemoglobin', 11, 'g/dL', 0],
  ['albumin', 3.5, 'g/L', 1],
  ['potassium', 45, 'mmol/L', 1],
  ['potassium', 6.5, 'mmol/L', 0],
  ['Ferritin', 90_000, 'µg/L', 0],
])('%s %d %s has %d warnings', (labTest, value, unit, warningCount) => {
  expect(listLabWarnings({ test: labTest, value, unit }, formatter)).toHaveLength(warningCount);
});
