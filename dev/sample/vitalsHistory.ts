import type { Dayjs } from 'dayjs';
import { getLocalTime, listHistoryDays } from './calendar';
import { createNumberGenerator } from './random';
import type { SamplePatient } from './types';

/** Generates one vitals record a morning up to `now`, oldest first. */
export function generateVitals(patient: SamplePatient, now: Dayjs) {
  const drawNumber = createNumberGenerator(`vitals:${patient.email}`);
  const meanSystolic = drawNumber(132, 6);
  const meanDiastolic = drawNumber(79, 4);
  const meanUrineMl = drawNumber(745, 220);

  return listHistoryDays(patient.missedDaysAgo)
    .map((daysAgo) => getLocalTime(now, daysAgo, '07:50').add(drawNumber(0, 8), 'minute'))
    .filter((time) => time.isBefore(now))
    .map((time, index, times) => ({
      takenAt: time.format(),
      systolic: drawNumber(meanSystolic, 6),
      diastolic: drawNumber(meanDiastolic, 4),
      pulse: drawNumber(74, 5),
      weightKg: drawNumber(patient.profile.dryWeightKg + 0.3, 0.25, 0.1),
      tempC: drawNumber(36.6, 0.2, 0.1),
      urineMl: drawNumber(meanUrineMl, 90, 50),
      glucoseMmol: patient.hasDiabetes ? drawNumber(7.2, 0.8, 0.1) : null,
      ...patient.vitalOverrides?.[times.length - 1 - index],
    }));
}
