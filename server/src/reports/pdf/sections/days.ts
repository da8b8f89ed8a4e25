import {
  extractReadings,
  findViolation,
  getLocalDay,
  getRecordTime,
  listDays,
  type DialysisSession,
  type Metric,
  type PatientRecord,
  type VitalMetric,
  type VitalRecord,
} from '@cleartide/core';
import { layoutHeading, type Block } from '../blocks';
import { createCell, layoutTable, type Cell, type Column } from '../table';
import { TEXT_STYLES } from '../theme';
import type { SectionContext } from './sectionContext';

function listColumns({ formatter }: SectionContext): Column[] {
  const { translate, translateReport, getUnit } = formatter;
  const createNumberColumn = (name: string, unit: string, width: number): Column => ({
    title: `${name}\n${unit}`,
    width,
    align: 'right',
  });
  return [
    { title: translateReport('column.date'), width: 68 },
    { title: translate('measure.effluent'), width: 52 },
    createNumberColumn(translateReport('column.exchanges'), '', 57),
    createNumberColumn(translateReport('column.fill'), 'mL', 44),
    createNumberColumn(translateReport('column.drain'), 'mL', 44),
    createNumberColumn(translateReport('column.uf'), 'mL', 44),
    createNumberColumn(translate('measure.weight'), getUnit('weight'), 39),
    createNumberColumn(translateReport('days.pressure'), getUnit('systolic'), 41),
    createNumberColumn(translate('measure.pulse'), getUnit('pulse'), 31),
    createNumberColumn(translateReport('days.temperature'), getUnit('temperature'), 33),
    createNumberColumn(translateReport('days.urine'), getUnit('urine'), 31),
    createNumberColumn(translateReport('days.glucose'), getUnit('glucose'), 39),
  ];
}

/** `records` is newest first, and each day's list is oldest first. */
function groupByDay<Item extends PatientRecord>(records: readonly Item[]): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const record of records.toReversed()) {
    const day = getLocalDay(getRecordTime(record));
    const group = groups.get(day) ?? [];
    group.push(record);
    groups.set(day, group);
  }
  return groups;
}

/** A cloudy or bloody bag outranks the day's clear ones. Missing effluent is not "clear". */
function buildEffluentCell({ formatter }: SectionContext, sessions: DialysisSession[]): Cell {
  const effluents = [...new Set(sessions.flatMap(({ effluent }) => effluent ?? []))];
  const abnormal = effluents.filter((effluent) => effluent !== 'clear');
  const isFlagged = abnormal.length > 0;
  const names = (isFlagged ? abnormal : effluents).map((name) =>
    formatter.translate(`effluent.${name}`)
  );
  return createCell(names, isFlagged);
}

/** Returns the count, fill, drain and UF of `sessions`, which are blank when there are none. */
function buildVolumeCells(
  { formatter, profile }: SectionContext,
  sessions: readonly DialysisSession[]
) {
  const sumField = (field: 'fillMl' | 'drainMl' | 'ufMl') =>
    sessions.reduce((sum, session) => sum + session[field], 0);
  const ufMl = sumField('ufMl');
  const isUfFlagged = findViolation({ metric: 'dailyUf', value: ufMl }, profile) !== null;
  const cells = [
    createCell([String(sessions.length)]),
    createCell([String(sumField('fillMl'))]),
    createCell([String(sumField('drainMl'))]),
    createCell([formatter.formatValue('dailyUf', ufMl)], isUfFlagged),
  ];
  return sessions.length > 0 ? cells : cells.map(() => createCell([]));
}

/** Each reading of the day has its own line, so that a later one never hides an earlier one. */
function buildVitalCells({ formatter, profile }: SectionContext, vitals: VitalRecord[]): Cell[] {
  const readings = vitals.flatMap(extractReadings);
  const listReadings = (metric: Metric) => readings.filter((reading) => reading.metric === metric);
  const isFlagged = (metric: Metric) =>
    listReadings(metric).some((reading) => findViolation(reading, profile));
  const buildMetricCell = (metric: VitalMetric) =>
    createCell(
      listReadings(metric).map(({ value }) => formatter.formatValue(metric, value)),
      isFlagged(metric)
    );
  const pressures = vitals
    .filter(({ systolic, diastolic }) => systolic ?? diastolic)
    .map(formatter.formatPressure);
  return [
    buildMetricCell('weight'),
    createCell(pressures, isFlagged('systolic') || isFlagged('diastolic')),
    buildMetricCell('pulse'),
    buildMetricCell('temperature'),
    createCell(vitals.flatMap(({ urineMl }) => urineMl?.toString() ?? [])),
    buildMetricCell('glucose'),
  ];
}

function buildTotalRow(context: SectionContext): Cell[] | undefined {
  const { records, formatter } = context;
  if (records.exchanges.length === 0) return undefined;
  const totals = buildVolumeCells(context, records.exchanges).map(({ text }) => text);
  const texts = [formatter.translateReport('days.total'), '', ...totals];
  return texts.map((text) => ({ text, style: TEXT_STYLES.boldCell }));
}

export function* layoutDays(context: SectionContext): Generator<Block> {
  const { document, records, range, createdAt } = context;
  const { translateReport, formatDate } = context.formatter;
  const sessionsByDay = groupByDay(records.exchanges);
  const vitalsByDay = groupByDay(records.vitals);

  function buildDayRow(day: string): Cell[] {
    const sessions = sessionsByDay.get(day) ?? [];
    const isPartDay = day === getLocalDay(createdAt) && sessions.length > 0;
    return [
      isPartDay ? `${formatDate(day)}\n${translateReport('days.partDay')}` : formatDate(day),
      buildEffluentCell(context, sessions),
      ...buildVolumeCells(context, sessions),
      ...buildVitalCells(context, vitalsByDay.get(day) ?? []),
    ];
  }

  yield* layoutHeading(document, translateReport('days.title'), translateReport('days.caption'));
  yield* layoutTable(
    document,
    listColumns(context),
    listDays(range),
    buildDayRow,
    buildTotalRow(context)
  );
}
