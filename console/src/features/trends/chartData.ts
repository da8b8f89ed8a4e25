import {
  addDays,
  DAY_MS,
  getClockTime,
  getLocalDay,
  getWallClockMs,
  isLabTest,
  listDays,
  type DayRange,
  type Trend,
} from '@cleartide/core';
import { formatter } from '../../lib/format';

const MAX_DAY_TICK_COUNT = 5;

interface ChartPoint {
  timeMs: number;
  time: string;
  /** In the displayed unit. `null` breaks the line. */
  value: number | null;
}

/** A value for a whole day is drawn at that day's noon. */
function getAxisPosition(time: string): number {
  return getWallClockMs(time) + (getClockTime(time) ? 0 : DAY_MS / 2);
}

/** Breaks the line at each missed day. Labs are not expected daily, so their line is continuous. */
function listChartPoints({ measure, points, labUnit }: Trend): ChartPoint[] {
  return points.flatMap(({ time, value }, index) => {
    const point = {
      time,
      timeMs: getAxisPosition(time),
      value: formatter.convertValue(measure, value, labUnit),
    };
    const nextPoint = points[index + 1];
    const nextDay = addDays(getLocalDay(time), 1);
    const isBeforeGap = nextPoint && getLocalDay(nextPoint.time) > nextDay && !isLabTest(measure);
    return isBeforeGap
      ? [point, { time: nextDay, timeMs: getAxisPosition(nextDay), value: null }]
      : [point];
  });
}

export function getTimeAxis(range: DayRange) {
  const days = listDays(range);
  const step = Math.ceil(days.length / MAX_DAY_TICK_COUNT);
  return {
    domain: [getWallClockMs(range.from), getWallClockMs(range.to) + DAY_MS],
    ticks: days.filter((_, index) => (days.length - 1 - index) % step === 0).map(getAxisPosition),
  };
}

export interface ChartRow {
  timeMs: number;
  time: string;
  /** One value for each trend of the chart. */
  values: (number | null)[];
}

/** Merges trends into rows on one time axis. Equal times share a row, as systolic and diastolic do. */
export function buildChartRows(trends: Trend[]): ChartRow[] {
  const rows: ChartRow[] = [];
  trends.forEach((trend, trendIndex) => {
    for (const { time, timeMs, value } of listChartPoints(trend)) {
      let row = rows.find(
        (candidate) => candidate.time === time && candidate.values[trendIndex] === null
      );
      if (!row) {
        row = { time, timeMs, values: trends.map(() => null) };
        rows.push(row);
      }
      row.values[trendIndex] = value;
    }
  });
  return rows.sort((first, second) => first.timeMs - second.timeMs);
}

/** Returns round ticks that enclose every value, with a margin. */
export function listValueTicks(values: number[]): number[] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const roughStep = (max - min || Math.abs(max) / 5 || 4) / 4;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = ([1, 2, 5].find((factor) => factor * magnitude >= roughStep) ?? 10) * magnitude;
  const firstIndex = min === 0 ? 0 : Math.floor(min / step - 0.05);
  const lastIndex = Math.ceil(max / step + 0.05);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    Number(((firstIndex + index) * step).toPrecision(10))
  );
}
