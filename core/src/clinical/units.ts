import BigNumber from 'bignumber.js';

export const UNIT_OPTIONS = {
  weight: ['kg', 'lb'],
  temperature: ['°C', '°F'],
  glucose: ['mmol/L', 'mg/dL'],
  bagLabels: ['standard', 'uk', 'fresenius'],
} as const;

export type UnitPreferences = {
  -readonly [Key in keyof typeof UNIT_OPTIONS]: (typeof UNIT_OPTIONS)[Key][number];
};

/** A measurement that a user can display in another unit than the storage unit. */
export type Quantity = 'weight' | 'temperature' | 'glucose';
export type DisplayUnit = UnitPreferences[Quantity];

/** The storage units. */
export const DEFAULT_UNITS: UnitPreferences = {
  weight: 'kg',
  temperature: '°C',
  glucose: 'mmol/L',
  bagLabels: 'standard',
};

const STORAGE_DECIMAL_PLACES = 4;

/** stored = (displayed − zero) × multiplier ÷ divisor */
const CONVERSIONS = {
  kg: { zero: 0, multiplier: '1', divisor: 1, decimalPlaces: 2 },
  lb: { zero: 0, multiplier: '0.45359237', divisor: 1, decimalPlaces: 1 },
  '°C': { zero: 0, multiplier: '1', divisor: 1, decimalPlaces: 2 },
  '°F': { zero: 32, multiplier: '5', divisor: 9, decimalPlaces: 1 },
  'mmol/L': { zero: 0, multiplier: '1', divisor: 1, decimalPlaces: 2 },
  'mg/dL': { zero: 0, multiplier: '0.0555', divisor: 1, decimalPlaces: 0 },
} satisfies Record<DisplayUnit, object>;

export function convertToStorageUnit(value: number, unit: DisplayUnit): number {
  const { zero, multiplier, divisor } = CONVERSIONS[unit];
  return new BigNumber(value)
    .minus(zero)
    .times(multiplier)
    .div(divisor)
    .decimalPlaces(STORAGE_DECIMAL_PLACES)
    .toNumber();
}

/** Converts a stored value to `unit`, rounded to that unit's display precision. */
export function convertToDisplayUnit(
  storedValue: number,
  unit: DisplayUnit,
  roundingMode: BigNumber.RoundingMode = BigNumber.ROUND_HALF_UP
): number {
  const { zero, multiplier, divisor, decimalPlaces } = CONVERSIONS[unit];
  return new BigNumber(storedValue)
    .times(divisor)
    .div(multiplier)
    .plus(zero)
    .decimalPlaces(decimalPlaces, roundingMode)
    .toNumber();
}

/** Converts a stored range to `unit`, rounded inwards so that both displayed bounds are valid. */
export function convertRangeToDisplayUnit(min: number, max: number, unit: DisplayUnit) {
  return {
    min: convertToDisplayUnit(min, unit, BigNumber.ROUND_CEIL),
    max: convertToDisplayUnit(max, unit, BigNumber.ROUND_FLOOR),
  };
}

/** Subtracts in decimal arithmetic: 64.4 − 62.4 is 2, not 2.000000000000007. */
export function subtractExactly(minuend: number, subtrahend: number): number {
  return new BigNumber(minuend).minus(subtrahend).toNumber();
}

export function addExactly(first: number, second: number): number {
  return new BigNumber(first).plus(second).toNumber();
}
