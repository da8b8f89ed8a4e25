import {
  findViolation,
  VITAL_METRIC_FIELDS,
  type DialysisSession,
  type Metric,
  type VitalMetric,
  type VitalRecord,
} from '@cleartide/core';
import { styleValue, type StyledText } from '../table';
import type { SectionContext } from './sectionContext';

function isOutOfRange({ profile }: SectionContext, metric: Metric, value: number | null): boolean {
  return value !== null && findViolation({ metric, value }, profile) !== null;
}

/** A cloudy or bloody bag outranks the day's clear ones. Missing effluent is not "clear". */
export function buildEffluentCell({ formatter }: SectionContext, sessions: DialysisSession[]) {
  const effluents = [...new Set(sessions.flatMap(({ effluent }) => effluent ?? []))];
  return effluents
    .filter((effluent) => effluent !== 'clear' || effluents.length === 1)
    .map((effluent) =>
      styleValue(formatter.translate(`effluent.${effluent}`), effluent !== 'clear')
    );
}

/** Returns the count, fill, drain and UF of `sessions`, which are blank when there are none. */
export function buildVolumeCells(
  context: SectionContext,
  sessions: readonly DialysisSession[]
): StyledText[][] {
  const sumField = (field: 'fillMl' | 'drainMl' | 'ufMl') =>
    sessions.reduce((sum, session) => sum + session[field], 0);
  const ufMl = sumField('ufMl');
  return [
    styleValue(String(sessions.length)),
    styleValue(String(sumField('fillMl'))),
    styleValue(String(sumField('drainMl'))),
    styleValue(
      context.formatter.formatValue('dailyUf', ufMl),
      isOutOfRange(context, 'dailyUf', ufMl)
    ),
  ].map((value) => (sessions.length > 0 ? [value] : []));
}

/** Each reading of the day has its own line, so that a later one never hides an earlier one. */
export function buildVitalCells(context: SectionContext, vitals: VitalRecord[]): StyledText[][] {
  const { formatValue, formatPressure } = context.formatter;
  const buildMetricCell = (metric: VitalMetric) =>
    vitals
      .flatMap((vital) => vital[VITAL_METRIC_FIELDS[metric]] ?? [])
      .map((value) => styleValue(formatValue(metric, value), isOutOfRange(context, metric, value)));
  const pressureCell = vitals
    .filter(({ systolic, diastolic }) => systolic ?? diastolic)
    .map((vital) =>
      styleValue(
        formatPressure(vital),
        isOutOfRange(context, 'systolic', vital.systolic) ||
          isOutOfRange(context, 'diastolic', vital.diastolic)
      )
    );
  const urineCell = vitals
    .flatMap(({ urineMl }) => urineMl ?? [])
    .map((urineMl) => styleValue(formatValue('urine', urineMl)));
  return [
    buildMetricCell('weight'),
    pressureCell,
    buildMetricCell('pulse'),
    buildMetricCell('temperature'),
    urineCell,
    buildMetricCell('glucose'),
  ];
}
