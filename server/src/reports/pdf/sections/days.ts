import {
  getLocalDay,
  getRecordTime,
  listDays,
  type DayRange,
  type PatientRecord,
} from '@cleartide/core';
import { layoutHeading, type Block } from '../blocks';
import { layoutTable, styleDetail, styleValue, type Cell, type Column } from '../table';
import { TEXT_STYLES } from '../theme';
import { buildEffluentCell, buildVitalCells, buildVolumeCells } from './dayCells';
import type { SectionContext } from './sectionContext';

/** A longer gap between records takes one row, instead of pages of blank ones. */
const MAX_BLANK_ROW_COUNT = 31;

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

/** Returns the days of each row: one day, or a long gap between records. */
function listRowRanges(range: DayRange, hasRecords: (day: string) => boolean): DayRange[] {
  const runs: DayRange[] = [];
  for (const day of listDays(range)) {
    const previous = runs.at(-1);
    if (previous && !hasRecords(previous.to) && !hasRecords(day)) previous.to = day;
    else runs.push({ from: day, to: day });
  }
  return runs.flatMap((run) => {
    const days = listDays(run);
    return days.length > MAX_BLANK_ROW_COUNT ? [run] : days.map((day) => ({ from: day, to: day }));
  });
}

function buildTotalRow(context: SectionContext): Cell[] | undefined {
  const { records, formatter } = context;
  if (records.exchanges.length === 0) return undefined;
  const totals = buildVolumeCells(context, records.exchanges)
    .flat()
    .map(({ text }) => text);
  const texts = [formatter.translateReport('days.total'), '', ...totals];
  return texts.map((text) => [{ text, style: TEXT_STYLES.boldCell }]);
}

export function* layoutDays(context: SectionContext): Generator<Block> {
  const { document, records, range, createdAt } = context;
  const { translateReport, formatDate, formatPeriod } = context.formatter;
  const sessionsByDay = groupByDay(records.exchanges);
  const vitalsByDay = groupByDay(records.vitals);

  function buildDayRow(day: string): Cell[] {
    const sessions = sessionsByDay.get(day) ?? [];
    const dateCell = [styleValue(formatDate(day))];
    if (day === getLocalDay(createdAt)) dateCell.push(styleDetail(translateReport('days.partDay')));
    return [
      dateCell,
      buildEffluentCell(context, sessions),
      ...buildVolumeCells(context, sessions),
      ...buildVitalCells(context, vitalsByDay.get(day) ?? []),
    ];
  }

  function buildGapRow(gap: DayRange): Cell[] {
    const value = translateReport('summary.missedDayCount', { count: listDays(gap).length });
    return [[styleDetail(translateReport('labelledValue', { label: formatPeriod(gap), value }))]];
  }

  yield* layoutHeading(document, translateReport('days.title'), translateReport('days.caption'));
  yield* layoutTable(
    document,
    listColumns(context),
    listRowRanges(range, (day) => sessionsByDay.has(day) || vitalsByDay.has(day)),
    (days) => (days.from === days.to ? buildDayRow(days.from) : buildGapRow(days)),
    buildTotalRow(context)
  );
}
