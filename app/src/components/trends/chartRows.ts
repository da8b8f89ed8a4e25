import {
  DAY_MS,
  getClockTime,
  getLocalDay,
  getWallClockMs,
  listDays,
  type DayRange,
  type TrendPoint,
} from '@cleartide/core';

/** One position on the time axis. `time` is set only where there is a reading. */
export type ChartRow = { x: number; time?: string; first: number | null; second: number | null };

function getPosition(time: string): number {
  return getWallClockMs(time) + (getClockTime(time) ? 0 : DAY_MS / 2);
}

function createGap(x: number): ChartRow {
  return { x, first: null, second: null };
}

/** Adds a gap for each day without a reading, and one at each end so that the axis spans `range`. */
function addGaps(rows: ChartRow[], range: DayRange): ChartRow[] {
  const daysWithReadings = new Set(rows.map(({ time = '' }) => getLocalDay(time)));
  const gaps = listDays(range)
    .filter((day) => !daysWithReadings.has(day))
    .map((day) => createGap(getPosition(day)));
  return [
    createGap(Date.parse(range.from)),
    ...rows,
    ...gaps,
    createGap(Date.parse(range.to) + DAY_MS - 1),
  ].sort((first, second) => first.x - second.x);
}

/** Builds the rows of one or two lines. Readings of both lines at one time share a row. */
export function buildLineRows(
  firstLine: TrendPoint[],
  secondLine: TrendPoint[],
  range: DayRange
): ChartRow[] {
  const rows: ChartRow[] = firstLine.map(({ time, value }) => ({
    x: getPosition(time),
    time,
    first: value,
    second: null,
  }));
  for (const { time, value } of secondLine) {
    const row = rows.find((candidate) => candidate.time === time && candidate.second === null);
    if (row) row.second = value;
    else rows.push({ x: getPosition(time), time, first: null, second: value });
  }
  return addGaps(rows, range);
}

/**
 * Builds bars as vertical strokes from zero, because chart-kit's bar chart has neither a time axis
 * nor reference lines. `first` holds the bars at or above zero and `second` those below.
 */
export function buildBarRows(points: TrendPoint[], range: DayRange): ChartRow[] {
  const rows = points.flatMap(({ time, value }) => {
    const gap = createGap(getPosition(time));
    const series = value < 0 ? 'second' : 'first';
    return [{ ...gap, [series]: 0 }, { ...gap, time, [series]: value }, gap];
  });
  return addGaps(rows, range);
}

/** Returns the reading nearest to the row at `tappedIndex`, which can be a gap. */
export function findNearestReading(rows: ChartRow[], tappedIndex: number): ChartRow | undefined {
  const tappedX = rows[tappedIndex]?.x ?? 0;
  const distances = rows.map(({ x, time }) => (time ? Math.abs(x - tappedX) : Infinity));
  return rows[distances.indexOf(Math.min(...distances))];
}

/** Returns a value axis that holds every value with a margin, and has a height even when all are equal. */
export function getValueDomain(values: number[]) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const margin = (max - min || Math.abs(max) || 1000) * 0.05;
  return {
    min: min >= 0 ? Math.max(0, min - margin) : min - margin,
    max: max + margin,
    nice: true,
  };
}
