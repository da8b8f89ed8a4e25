import BigNumber from 'bignumber.js';
import {
  AMINO_ACID_STRENGTH,
  getPrintedStrength,
  ICODEXTRIN_STRENGTH,
  type BagStrength,
} from './clinical/bags';
import { convertLabValue, isLabTest, LAB_DEFINITIONS } from './clinical/labs';
import type { Measure } from './clinical/trends';
import {
  convertToDisplayUnit,
  DEFAULT_UNITS,
  subtractExactly,
  type Quantity,
  type UnitPreferences,
} from './clinical/units';
import { parseTypedNumber } from './entry/numberEntry';
import { createDateFormatter } from './i18n/dateFormatter';
import type { Language } from './i18n/languages';
import { getSharedTranslator } from './i18n/sharedTranslator';
import type { LabResult, VitalRecord } from './schemas/records';

const LAB_DECIMAL_PLACES = 2;

function isQuantity(measure: Measure): measure is Quantity {
  return measure === 'weight' || measure === 'temperature' || measure === 'glucose';
}

/** Creates the functions that turn stored values into text in one language and one set of units. */
export function createFormatter(language: Language, units: UnitPreferences = DEFAULT_UNITS) {
  const translate = getSharedTranslator(language);

  /** Thousands are never grouped, so that displayed numbers can be typed back unambiguously. */
  function formatNumber(value: number): string {
    const text = new BigNumber(value).toFixed().replace('-', '−');
    return language === 'es' ? text.replace('.', ',') : text;
  }

  function formatSignedNumber(value: number): string {
    return `${value > 0 ? '+' : ''}${formatNumber(value)}`;
  }

  function formatLabUnit(unit: string): string {
    return unit === LAB_DEFINITIONS.ktv.baseUnit ? translate('unit.perWeek') : unit;
  }

  function getUnit(measure: Measure, labUnit?: string): string {
    if (isQuantity(measure)) return units[measure];
    if (isLabTest(measure)) return formatLabUnit(labUnit ?? LAB_DEFINITIONS[measure].baseUnit);
    if (measure === 'pulse') return translate('unit.beatsPerMinute');
    return measure === 'systolic' || measure === 'diastolic' ? 'mmHg' : 'mL';
  }

  /** Converts a stored value to the reader's unit, or to `labUnit`, and rounds it for display. */
  function convertValue(measure: Measure, value: number, labUnit?: string): number {
    if (isQuantity(measure)) return convertToDisplayUnit(value, units[measure]);
    if (!isLabTest(measure)) return Math.round(value);
    const converted = convertLabValue(measure, value, LAB_DEFINITIONS[measure].baseUnit, labUnit);
    return new BigNumber(converted).decimalPlaces(LAB_DECIMAL_PLACES).toNumber();
  }

  function formatValue(measure: Measure, value: number, labUnit?: string): string {
    const converted = convertValue(measure, value, labUnit);
    return measure === 'dailyUf' ? formatSignedNumber(converted) : formatNumber(converted);
  }

  function formatMeasurement(measure: Measure, value: number, labUnit?: string): string {
    return `${formatValue(measure, value, labUnit)} ${getUnit(measure, labUnit)}`;
  }

  /** Returns the text with which a form field shows a stored value. */
  function formatInput(measure: Measure, value: number | null | undefined): string {
    return value === null || value === undefined ? '' : formatValue(measure, value);
  }

  /** Returns the text with which a form field shows a lab value. 1.234 is ambiguous; 1.2340 is not. */
  function formatLabInput(value: number): string {
    const text = formatNumber(value);
    return 'problem' in parseTypedNumber(text, 'lab') ? `${text}0` : text;
  }

  function formatPressure({ systolic, diastolic }: Pick<VitalRecord, 'systolic' | 'diastolic'>) {
    return `${systolic ?? '–'}/${diastolic ?? '–'}`;
  }

  /** "+150 mL removed", "−200 mL retained" or "0 mL". */
  function formatUf(ufMl: number): string {
    const amount = formatMeasurement('dailyUf', ufMl);
    if (ufMl === 0) return amount;
    return translate(ufMl > 0 ? 'uf.removed' : 'uf.retained', { amount });
  }

  function formatWeightDifference(weightKg: number, dryWeightKg: number): string {
    const difference = subtractExactly(weightKg, dryWeightKg);
    if (convertValue('weight', difference) === 0) return translate('dryWeight.at');
    const amount = formatMeasurement('weight', Math.abs(difference));
    return translate(difference > 0 ? 'dryWeight.above' : 'dryWeight.below', { amount });
  }

  function formatBag(strengthPct: BagStrength): string {
    const strength = `${formatNumber(getPrintedStrength(strengthPct, units.bagLabels))}%`;
    if (strengthPct === ICODEXTRIN_STRENGTH) return translate('bag.icodextrin', { strength });
    if (strengthPct === AMINO_ACID_STRENGTH) return translate('bag.aminoAcid', { strength });
    return strength;
  }

  function formatLabName(test: string): string {
    return isLabTest(test) ? translate(`measure.${test}`) : test;
  }

  /** Formats a lab result with its value and unit as entered. */
  function formatLabValue({ value, unit }: Pick<LabResult, 'value' | 'unit'>): string {
    return `${formatNumber(value)} ${formatLabUnit(unit)}`.trim();
  }

  return {
    language,
    units,
    translate,
    ...createDateFormatter(language),
    getUnit,
    convertValue,
    formatNumber,
    formatValue,
    formatMeasurement,
    formatInput,
    formatLabInput,
    formatPressure,
    formatUf,
    formatWeightDifference,
    formatBag,
    formatLabName,
    formatLabUnit,
    formatLabValue,
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
