import { LAB_DEFINITIONS, LAB_TESTS, type LabTest } from '@cleartide/core';
import type { Dayjs } from 'dayjs';
import { createNumberGenerator, type DrawNumber } from './random';
import type { LabPanel, SamplePatient } from './types';

/** Typical results on peritoneal dialysis, in base units. */
const DISTRIBUTIONS: Record<LabTest, Parameters<DrawNumber>> = {
  potassium: [4.3, 0.3, 0.1],
  sodium: [137, 2],
  phosphorus: [1.55, 0.15, 0.01],
  calcium: [2.28, 0.08, 0.01],
  albumin: [36, 2],
  hemoglobin: [112, 4],
  creatinine: [760, 50],
  urea: [19, 2, 0.1],
  pth: [280, 50],
  ktv: [2, 0.12, 0.01],
};

const MONTHLY_PANELS: LabPanel[] = [{ daysAgo: 67 }, { daysAgo: 39 }, { daysAgo: 11 }];

export interface LabRow {
  sampledOn: string;
  test: LabTest;
  value: number;
  unit: string;
}

/** Generates each of the patient's lab panels, oldest first. */
export function generateLabPanels(
  { email, labPanels = MONTHLY_PANELS }: SamplePatient,
  now: Dayjs
) {
  const drawNumber = createNumberGenerator(`labs:${email}`);
  return labPanels.map(({ daysAgo, values, hasPhoto }) => {
    const sampledOn = now.subtract(daysAgo, 'day').format('YYYY-MM-DD');
    const rows = LAB_TESTS.map((test): LabRow => ({
      sampledOn,
      test,
      value: values?.[test] ?? drawNumber(...DISTRIBUTIONS[test]),
      unit: LAB_DEFINITIONS[test].baseUnit,
    }));
    return { sampledOn, rows, hasPhoto };
  });
}
