import { convertLabValue, isLabTest, LAB_DEFINITIONS } from '../clinical/labs';
import { computeUf } from '../clinical/ultrafiltration';
import { subtractExactly } from '../clinical/units';
import type { Formatter } from '../formatter';
import type { LabResult, VitalRecord } from '../schemas/records';

// Each function returns one sentence per value that is valid but more likely a typing error.

const PLAUSIBLE_UF_ML = { min: -1000, max: 1500 };
const MIN_PLAUSIBLE_VOLUME_ML = 10;
const MAX_PLAUSIBLE_WEIGHT_CHANGE_KG = 5;
const PLAUSIBLE_GLUCOSE_MMOL = { min: 2, max: 33 };

function listVolumeWarnings(volumes: (number | null)[], { translate }: Formatter): string[] {
  return [...new Set(volumes)]
    .filter((volume) => volume !== null && volume > 0 && volume < MIN_PLAUSIBLE_VOLUME_ML)
    .map((volume) => translate('unlikely.volume', { volume }));
}

export function listExchangeWarnings(
  exchange: { fillMl: number; drainMl: number },
  formatter: Formatter
): string[] {
  const { fillMl, drainMl } = exchange;
  const ufMl = computeUf(exchange);
  if (ufMl < PLAUSIBLE_UF_ML.min || ufMl > PLAUSIBLE_UF_ML.max || drainMl < fillMl / 2) {
    return [formatter.translate('unlikely.drain', { fillMl, drainMl })];
  }
  return listVolumeWarnings([fillMl, drainMl], formatter);
}

export function listWeightWarnings(
  weightKg: number,
  previousWeightKg: number,
  { translate, formatMeasurement }: Formatter
): string[] {
  if (Math.abs(subtractExactly(weightKg, previousWeightKg)) <= MAX_PLAUSIBLE_WEIGHT_CHANGE_KG)
    return [];
  const weight = formatMeasurement('weight', weightKg);
  return [
    translate('unlikely.weight', {
      weight,
      previous: formatMeasurement('weight', previousWeightKg),
    }),
  ];
}

/** `previousWeightKg` is the last recorded weight, or else the dry weight. */
export function listVitalsWarnings(
  { weightKg, glucoseMmol, urineMl }: Pick<VitalRecord, 'weightKg' | 'glucoseMmol' | 'urineMl'>,
  previousWeightKg: number,
  formatter: Formatter
): string[] {
  const { translate, formatMeasurement } = formatter;
  const warnings = listVolumeWarnings([urineMl], formatter);
  if (weightKg !== null)
    warnings.push(...listWeightWarnings(weightKg, previousWeightKg, formatter));
  if (
    glucoseMmol !== null &&
    (glucoseMmol < PLAUSIBLE_GLUCOSE_MMOL.min || glucoseMmol > PLAUSIBLE_GLUCOSE_MMOL.max)
  ) {
    const value = formatMeasurement('glucose', glucoseMmol);
    warnings.push(translate('unlikely.value', { name: translate('measure.glucose'), value }));
  }
  return warnings;
}

export function listLabWarnings(
  lab: Pick<LabResult, 'test' | 'value' | 'unit'>,
  { translate, formatLabName, formatLabValue }: Formatter
): string[] {
  if (!isLabTest(lab.test)) return [];
  const baseValue = convertLabValue(lab.test, lab.value, lab.unit);
  const [min, max] = LAB_DEFINITIONS[lab.test].plausibleRange;
  if (baseValue >= min && baseValue <= max) return [];
  return [
    translate('unlikely.value', { name: formatLabName(lab.test), value: formatLabValue(lab) }),
  ];
}
