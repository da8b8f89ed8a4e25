import type { UnitPreferences } from './units';

export const GLUCOSE_STRENGTHS = [1.5, 2.5, 4.25] as const;
export const ICODEXTRIN_STRENGTH = 7.5;
export const AMINO_ACID_STRENGTH = 1.1;
export const OTHER_STRENGTHS = [ICODEXTRIN_STRENGTH, AMINO_ACID_STRENGTH] as const;
export const BAG_STRENGTHS = [...GLUCOSE_STRENGTHS, ...OTHER_STRENGTHS] as const;

export type BagStrength = (typeof BAG_STRENGTHS)[number];

const PRINTED_STRENGTHS: Record<
  UnitPreferences['bagLabels'],
  Partial<Record<BagStrength, number>>
> = {
  standard: {},
  uk: { 1.5: 1.36, 2.5: 2.27, 4.25: 3.86 },
  fresenius: { 2.5: 2.3 },
};

/** Returns the percentage that the patient's own bags print for a stored strength. */
export function getPrintedStrength(
  strengthPct: BagStrength,
  bagLabels: UnitPreferences['bagLabels']
): number {
  return PRINTED_STRENGTHS[bagLabels][strengthPct] ?? strengthPct;
}
