import {
  convertLabValue,
  convertToDisplayUnit,
  convertToStorageUnit,
  findLabTest,
  findLabUnit,
  getPrintedStrength,
} from '@cleartide/core';
import fc from 'fast-check';

describe('vital-sign units', () => {
  test.each([
    [100.4, '°F', 38],
    [98.6, '°F', 37],
    [100, 'lb', 45.3592],
    [100, 'mg/dL', 5.55],
    [62.5, 'kg', 62.5],
  ])('%d %s is stored as %d', (value, unit, expected) => {
    expect(convertToStorageUnit(value, unit)).toBe(expected);
  });

  test.each([
    ['lb', { min: 441, max: 5511 }, 10],
    ['°F', { min: 932, max: 1076 }, 10],
    ['mg/dL', { min: 10, max: 1081 }, 1],
  ])('a value typed in %s is displayed as typed', (unit, range, divisor) => {
    const property = fc.property(fc.integer(range), (steps) => {
      const typed = steps / divisor;
      expect(convertToDisplayUnit(convertToStorageUnit(typed, unit), unit)).toBe(typed);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('lab units', () => {
  test.each([
    ['potassium', 5.6, 'mEq/L', 5.6],
    ['sodium', 138, 'mEq/L', 138],
    ['phosphorus', 10, 'mg/dL', 3.229],
    ['calcium', 10, 'mg/dL', 2.495],
    ['albumin', 2.9, 'g/dL', 29],
    ['hemoglobin', 11.2, 'g/dL', 112],
    ['hemoglobin', 10, 'mmol/L', 161.1],
    ['creatinine', 10, 'mg/dL', 884],
    ['urea', 100, 'mg/dL (BUN)', 35.7],
    ['urea', 100, 'mg/dL (urea)', 16.65],
    ['pth', 300, 'ng/L', 300],
    ['pth', 10, 'pmol/L', 94.25],
    ['ktv', 1.7, 'per week', 1.7],
  ])('%s %d %s is %d in the base unit', (labTest, value, unit, expected) => {
    expect(convertLabValue(labTest, value, unit)).toBe(expected);
  });

  test.each(['umol/l', 'μmol/L', 'µmol / L'])('%j is the listed µmol/L', (unit) => {
    expect(findLabUnit('creatinine', unit)).toBe('µmol/L');
  });

  test('plain mg/dL is not a unit of urea', () => {
    expect(findLabUnit('urea', 'mg/dL')).toBeUndefined();
  });
});

describe('lab names', () => {
  const namesByTest = {
    potassium: [
      ...['K', 'k+', 'Ｋ', 'POTASSIUM', 'Potassium (K+)', 'Potassium K+', 'Serum potassium level'],
      ...['Potassium, plasma', 'Potassium (mmol/L)', 'S-K', 'P-Kalium', 'Potasio en suero'],
      ...['Potasio sérico', '血钾', '血清钾', '钾（K）', '钾 K', '钾离子'],
    ],
    hemoglobin: ['Haemoglobin', 'Hb', 'Hb/Hgb', 'Hemoglobin g/dL', 'Hemoglobina', '血红蛋白'],
    phosphorus: ['P', 'Phosphate', 'Fósforo'],
    calcium: ['Ca²⁺', 'Total calcium'],
    albumin: ['Albúmina', '血清白蛋白'],
    creatinine: ['Creatinine (µmol/L)'],
    urea: ['BUN', 'Blood urea nitrogen (BUN)'],
    pth: ['iPTH', 'P.T.H.', 'Parathyroid hormone'],
    ktv: ['Kt/V', 'Total Kt/V', 'Weekly Kt/V'],
  };

  describe.each(Object.entries(namesByTest))('%s', (labTest, names) => {
    test.each(names)('is also written %j', (name) => {
      expect(findLabTest(name)).toBe(labTest);
    });
  });

  test.each([
    ...['Potassium (urine)', 'Urine potassium', '尿钾', 'Vitamin K', 'HbA1c', 'Hemoglobin A1c'],
    ...['糖化血红蛋白', 'CA 19-9', 'Ca x P', 'Ionized calcium', '离子钙', 'D/P creatinine'],
    ...['Albumin/creatinine', 'Prealbumin', 'Ferritin', 'Serum', ''],
  ])('%j is not a listed test', (name) => {
    expect(findLabTest(name)).toBeUndefined();
  });
});

test.each([
  ['standard', [1.5, 2.5, 4.25, 7.5]],
  ['uk', [1.36, 2.27, 3.86, 7.5]],
  ['fresenius', [1.5, 2.3, 4.25, 7.5]],
])('%s bags print the strengths %j', (bagLabels, expected) => {
  const printed = [1.5, 2.5, 4.25, 7.5].map((strength) => getPrintedStrength(strength, bagLabels));
  expect(printed).toEqual(expected);
});
