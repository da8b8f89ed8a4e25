import type { DialysisSession } from '../schemas/records';
import { getLocalDay } from '../time';

export function computeUf({ fillMl, drainMl }: { fillMl: number; drainMl: number }): number {
  return drainMl - fillMl;
}

/** Sums UF by local day. A day without sessions has no entry, which differs from a total of 0. */
export function sumUfByDay(
  sessions: readonly Pick<DialysisSession, 'startedAt' | 'ufMl'>[]
): Map<string, number> {
  const totals = new Map<string, number>();
  for (const { startedAt, ufMl } of sessions) {
    const day = getLocalDay(startedAt);
    totals.set(day, (totals.get(day) ?? 0) + ufMl);
  }
  return totals;
}
