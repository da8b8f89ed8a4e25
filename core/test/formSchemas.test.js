import {
  createErrorMap,
  createExchangeFormSchema,
  createFormatter,
  createLabFormSchema,
  createProfileFormSchema,
  createVitalsFormSchema,
  DEFAULT_UNITS,
  LANGUAGES,
  VITAL_FIELDS,
} from '@cleartide/core';
import fc from 'fast-check';
import { buildProfile } from '../../test/support/inputs';

const NOW = '2026-03-10T12:00+08:00';
const US_UNITS = { ...DEFAULT_UNITS, weight: 'lb', temperature: '°F', glucose: 'mg/dL' };

const clock = { getNowMs: () => Date.parse(NOW), getToday: () => '2026-03-10' };
const metricFormatter = createFormatter('en');
const usFormatter = createFormatter('en', US_UNITS);
const formatters = fc
  .tuple(fc.constantFrom(...LANGUAGES), fc.constantFrom(DEFAULT_UNITS, US_UNITS))
  .map(([language, units]) => createFormatter(language, units));

/** Returns the parsed `data`, and `errors` keyed by field path. */
function submitForm(schema, values, formatter = metricFormatter) {
  const { data, error } = schema.safeParse(values, { error: createErrorMap(formatter) });
  const entries = error?.issues.map(({ path, message }) => [path.join('.'), message]);
  return { data, errors: Object.fromEntries(entries ?? []) };
}

describe('the vitals form', () => {
  function submitVitals(fields, formatter = metricFormatter, original = undefined) {
    const blankFields = Object.fromEntries(VITAL_FIELDS.map((field) => [field, '']));
    const schema = createVitalsFormSchema(clock, formatter, original);
    return submitForm(schema, { takenAt: NOW, ...blankFields, ...fields }, formatter);
  }

  test('accepts one measurement and leaves the others null', () => {
    expect(submitVitals({ weightKg: '62,5' }).data).toMatchObject({ weightKg: 62.5, pulse: null });
  });

  test('counts a urine output of 0 as a measurement', () => {
    expect(submitVitals({ urineMl: '0' }).data.urineMl).toBe(0);
  });

  test('requires one measurement', () => {
    expect(submitVitals({ pulse: ' ' }).errors).toEqual({
      systolic: 'Enter at least one measurement.',
    });
  });

  test.each(['130', '120'])('reports 120 over %s on the diastolic field', (diastolic) => {
    expect(submitVitals({ systolic: '120', diastolic }).errors).toEqual({
      diastolic: 'Diastolic must be lower than systolic.',
    });
  });

  test('reports a mistyped systolic on that field only', () => {
    expect(submitVitals({ systolic: '12o', diastolic: '80' }).errors).toEqual({
      systolic: 'Enter a number, using digits only.',
    });
  });

  describe.each([
    ['systolic', 60, 260, ''],
    ['diastolic', 30, 160, ''],
    ['pulse', 30, 220, ''],
    ['weightKg', 20, 250, ' kg'],
    ['tempC', 34, 42, ' °C'],
    ['weightKg', 44.1, 551.1, ' lb'],
    ['tempC', 93.2, 107.6, ' °F'],
  ])('%s from %d to %d%s', (field, min, max, unit) => {
    const formatter = /lb|F/.test(unit) ? usFormatter : metricFormatter;
    const step = unit ? 0.1 : 1;
    const getError = (value) =>
      submitVitals({ [field]: value.toFixed(1) }, formatter).errors[field];

    test('accepts both bounds', () => {
      expect([min, max].map(getError)).toEqual([undefined, undefined]);
    });

    test("states the range in the user's unit just outside them", () => {
      const message = `Enter a value from ${min} to ${max}${unit}.`;
      expect([min - step, max + step].map(getError)).toEqual([message, message]);
    });
  });

  test("words an error in the user's language", () => {
    expect(submitVitals({ tempC: '38' }, createFormatter('es', US_UNITS)).errors).toEqual({
      tempC: 'Escriba un valor entre 93,2 y 107,6 °F.',
    });
  });

  test('stores 100.4 °F as exactly 38 °C', () => {
    expect(submitVitals({ tempC: '100.4' }, usFormatter).data.tempC).toBe(38);
  });

  test('refuses a time in the future', () => {
    expect(submitVitals({ pulse: '70', takenAt: '2026-03-10T12:06+08:00' }).errors).toEqual({
      takenAt: 'This cannot be in the future.',
    });
  });

  test('changes nothing when a record is opened and saved, in any language and units', () => {
    const storedValues = (min, max) =>
      fc.integer({ min: min * 10_000, max: max * 10_000 }).map((value) => value / 10_000);
    const records = fc.record({
      weightKg: storedValues(20, 250),
      tempC: storedValues(34, 42),
      glucoseMmol: storedValues(1, 60),
      urineMl: fc.nat(10_000),
    });
    const property = fc.property(records, formatters, (record, formatter) => {
      const fields = {
        weightKg: formatter.formatInput('weight', record.weightKg),
        tempC: formatter.formatInput('temperature', record.tempC),
        glucoseMmol: formatter.formatInput('glucose', record.glucoseMmol),
        urineMl: formatter.formatInput('urine', record.urineMl),
      };
      expect(submitVitals(fields, formatter, record).data).toMatchObject(record);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('the exchange form', () => {
  const validFields = { strengthPct: 1.5, fillMl: '2000', drainMl: '2,150', effluent: 'clear' };
  const submitExchange = (fields) =>
    submitForm(createExchangeFormSchema(clock), { startedAt: NOW, ...validFields, ...fields });

  test('reads grouped millilitres', () => {
    expect(submitExchange().data).toMatchObject({ fillMl: 2000, drainMl: 2150 });
  });

  test.each([1.5, 2.5, 4.25, 7.5, 1.1])('accepts the strength %d', (strengthPct) => {
    expect(submitExchange({ strengthPct }).errors).toEqual({});
  });

  test.each([
    ['drainMl', '2.15', 'Enter millilitres, such as 2150, not litres.'],
    ['drainMl', '', 'This is required.'],
    ['drainMl', '5001', 'Enter a value from 0 to 5000.'],
    ['fillMl', '-1', 'Enter a value from 0 to 5000.'],
    ['effluent', undefined, 'Choose one.'],
  ])('refuses %s %j', (field, value, message) => {
    expect(submitExchange({ [field]: value }).errors).toEqual({ [field]: message });
  });
});

describe('the lab form', () => {
  function submitLab(row, sampledOn = '2026-03-10') {
    const rows = [{ test: 'potassium', value: '4,5', unit: 'mmol/L', ...row }];
    return submitForm(createLabFormSchema(clock), { sampledOn, rows });
  }

  test('steers an "other" lab that names a listed test to that test', () => {
    expect(submitLab({ test: 'K', unit: 'meq/l' }).data.rows).toEqual([
      { test: 'potassium', value: 4.5, unit: 'mEq/L' },
    ]);
  });

  test('keeps the name and unit of a lab that is not monitored', () => {
    const row = { test: 'Ferritin', unit: 'µg/L' };
    expect(submitLab(row).data.rows).toMatchObject([row]);
  });

  test.each([
    [{ value: '1,250' }, 'value', 'This could be 1250 or 1,25. Type the one you mean.'],
    [{ value: '0' }, 'value', 'Enter a number above zero.'],
    [{ value: '-4' }, 'value', 'Enter a number above zero.'],
    [{ unit: 'mg/dL' }, 'unit', 'Choose one of these units: mmol/L, mEq/L.'],
    [{ test: 'urea', unit: 'mg/dL' }, 'unit', expect.stringContaining('BUN or urea')],
    [{ test: ' ' }, 'test', 'This is required.'],
  ])('refuses %j on the %s field', (row, field, message) => {
    expect(submitLab(row).errors).toEqual({ [`rows.0.${field}`]: message });
  });

  test("refuses a date after the phone's own", () => {
    expect(submitLab({}, '2026-03-11').errors).toEqual({
      sampledOn: 'This cannot be in the future.',
    });
  });

  test('changes nothing when a result is opened and saved, in any language', () => {
    const values = fc.integer({ min: 1, max: 2_000_000 }).map((thousandths) => thousandths / 1000);
    const property = fc.property(values, formatters, (value, formatter) => {
      expect(submitLab({ value: formatter.formatLabInput(value) }).data.rows[0].value).toBe(value);
    });
    fc.assert(property, { seed: 1, examples: [[1.234, metricFormatter]] });
  });
});

describe('the profile form', () => {
  function submitProfile(fields, storedDryWeightKg) {
    const schema = createProfileFormSchema(clock, usFormatter, storedDryWeightKg);
    return submitForm(schema, buildProfile('ACEF3479', { dryWeightKg: '132.3', ...fields }));
  }

  test('converts a dry weight typed in pounds', () => {
    expect(submitProfile().data.dryWeightKg).toBe(60.0103);
  });

  test('keeps the stored dry weight when its text is unchanged', () => {
    expect(submitProfile({}, 60).data.dryWeightKg).toBe(60);
  });

  test('refuses a dialysis start before the birth date', () => {
    expect(submitProfile({ dialysisStart: '1950-01-01' }).errors).toEqual({
      dialysisStart: 'This cannot be before the birth date.',
    });
  });
});
