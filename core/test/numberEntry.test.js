import { parseTypedNumber } from '@cleartide/core';
import fc from 'fast-check';

const getReason = (text, format) => parseTypedNumber(text, format).problem?.reason;

describe('a decimal number', () => {
  test.each([
    '62.5',
    '62,5',
    ' 62.5 ',
    '６２．５',
    '６２，５',
    '62。5',
    '٦٢٫٥',
    '\u200e62.5',
    '62.500',
  ])('%j is 62.5', (text) => {
    expect(parseTypedNumber(text, 'decimal')).toEqual({ value: 62.5 });
  });

  test.each(['', 'abc', '62.5.1', '62,5,', '62 5', '6e1', '0x3e', '62½', 'Infinity', '--62', '.'])(
    '%j is not a number',
    (text) => {
      expect(getReason(text, 'decimal')).toBe('notANumber');
    }
  );

  test('has the same value with either separator', () => {
    const property = fc.property(fc.nat(99_999), fc.constantFrom('.', ','), (cents, separator) => {
      const value = cents / 100;
      expect(parseTypedNumber(String(value).replace('.', separator), 'decimal')).toEqual({ value });
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('millilitres', () => {
  test.each(['2150', '2,150', '2.150', '2 150', '2\u202f150', '2’150', '２，１５０', '2,150.0'])(
    '%j is 2150',
    (text) => {
      expect(parseTypedNumber(text, 'millilitres')).toEqual({ value: 2150 });
    }
  );

  test.each(['2.15', '2,15', '2.0', '0.500', '2150.5'])('%j asks for millilitres', (text) => {
    expect(getReason(text, 'millilitres')).toBe('enterMillilitres');
  });

  test.each(['-200', '−200', '－200'])('%j keeps its sign', (text) => {
    expect(parseTypedNumber(text, 'millilitres')).toEqual({ value: -200 });
  });
});

describe('a lab value', () => {
  test.each(['1,250', '1.250', '１，２５０', '999.000'])('%j is ambiguous', (text) => {
    expect(getReason(text, 'lab')).toBe('ambiguousNumber');
  });

  test.each([
    ['1,25', 1.25],
    ['1250', 1250],
    ['1 250', 1250],
    ['0,250', 0.25],
    ['1,250.5', 1250.5],
    ['1.250,5', 1250.5],
    ['1,250,000', 1_250_000],
  ])('%j is %d', (text, value) => {
    expect(parseTypedNumber(text, 'lab')).toEqual({ value });
  });

  test('is accepted in both spellings that the ambiguity message offers', () => {
    const property = fc.property(fc.integer({ min: 1000, max: 999_999 }), (value) => {
      const { values } = parseTypedNumber(value.toLocaleString('en-US'), 'lab').problem;
      expect(parseTypedNumber(values.whole, 'lab')).toEqual({ value });
      expect(parseTypedNumber(values.decimal, 'lab')).toEqual({ value: value / 1000 });
    });
    fc.assert(property, { seed: 1 });
  });
});

test('an integer with a fraction is refused, not truncated', () => {
  expect(getReason('120,5', 'integer')).toBe('notAnInteger');
});
