import { suggestBag, type BagStrength, type MachineSessionInput } from '@cleartide/core';
import type { Dayjs } from 'dayjs';
import { getLocalTime, listHistoryDays } from './calendar';
import { listPrescriptions } from './prescriptions';
import { createNumberGenerator } from './random';
import type { SamplePatient } from './types';

/** A standard day then totals about 600 mL. */
const MEAN_UF_ML: Record<BagStrength, number> = { 1.1: 60, 1.5: 80, 2.5: 310, 4.25: 650, 7.5: 380 };
const MEAN_RETAINED_ML = -110;

export const NIGHT_DURATION_HOURS = 8;
export const NIGHT_FILL_ML = 10_000;

/** Generates a CAPD patient's manual exchanges up to `now`, oldest first. */
export function generateExchanges(patient: SamplePatient, now: Dayjs) {
  const drawNumber = createNumberGenerator(`exchanges:${patient.email}`);
  const prescriptions = listPrescriptions(patient);

  function generateDay(daysAgo: number) {
    const plan = prescriptions.findLast((record) => record.daysAgo > daysAgo)?.exchanges ?? [];
    return plan.map((planned) => {
      const { strengthPct, fillMl } = suggestBag(plan, [], planned.time) ?? planned;
      const isRetaining = daysAgo === 1 && patient.hadNegativeUfYesterday;
      const ufMl = drawNumber(isRetaining ? MEAN_RETAINED_ML : MEAN_UF_ML[strengthPct], 50, 10);
      const startedAt = getLocalTime(now, daysAgo, planned.time)
        .add(drawNumber(10, 9), 'minute')
        .format();
      return { startedAt, strengthPct, fillMl, drainMl: fillMl + ufMl, effluent: 'clear' };
    });
  }

  return listHistoryDays(patient.missedDaysAgo)
    .flatMap(generateDay)
    .filter(({ startedAt }) => now.isAfter(startedAt))
    .map((exchange, index, exchanges) =>
      index === exchanges.length - 1
        ? { ...exchange, ...patient.latestExchangeOverrides }
        : exchange
    );
}

/** Generates the nights that a cycler has finished by `now`, oldest first. */
export function generateNights(machineSerial: string, now: Dayjs): MachineSessionInput[] {
  const drawNumber = createNumberGenerator(`nights:${machineSerial}`);
  const latestStart = now.subtract(NIGHT_DURATION_HOURS, 'hour');
  return listHistoryDays()
    .map((daysAgo): MachineSessionInput => ({
      machineSerial,
      startedAt: getLocalTime(now, daysAgo, '22:15').add(drawNumber(0, 20), 'minute').format(),
      fillMl: NIGHT_FILL_ML,
      drainMl: NIGHT_FILL_ML + drawNumber(780, 210),
      strengthPct: 1.5,
      effluent: null,
    }))
    .filter(({ startedAt }) => latestStart.isAfter(startedAt));
}
