import { DAY_MS, getLocalDay, listDays, type DayRange, type Formatter } from '@cleartide/core';
import { scaleLinear, scaleUtc } from 'd3-scale';
import { drawHairline } from './blocks';
import { drawText, type PdfDocument } from './text';
import { COLORS, PAGE, TEXT_STYLES } from './theme';

/** The margins hold the value labels on the left and the reference labels on the right. */
export const PLOT = { left: PAGE.margin + 28, right: PAGE.width - PAGE.margin - 82, height: 104 };

const VALUE_TICK_COUNT = 4;
const DAY_TICK_COUNT = 8;
/** A longer period is labelled with the year, at the starts of months or years. */
const MAX_SHORT_PERIOD_DAYS = 120;
const LONG_PERIOD_TICK_COUNT = 4;
const REFERENCE_LABEL_SPACING = 9;
const { caption } = TEXT_STYLES;

export type Scales = ReturnType<typeof createScales>;

export interface LabelledLine {
  value: number;
  label: string;
  color: string;
}

/** Maps wall-clock time to x, and a rounded span that holds all of `values` to y. */
export function createScales({ from, to }: DayRange, values: number[], top: number) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const padding = min === max ? 2 : 0;
  const bottom = top + PLOT.height;
  return {
    bottom,
    x: scaleUtc([Date.parse(from), Date.parse(to) + DAY_MS], [PLOT.left, PLOT.right]),
    y: scaleLinear([min - padding, max + padding], [bottom, top]).nice(VALUE_TICK_COUNT),
  };
}

function listDayTicks(scales: Scales, range: DayRange, formatter: Formatter) {
  if (Date.parse(range.to) - Date.parse(range.from) > MAX_SHORT_PERIOD_DAYS * DAY_MS) {
    return scales.x
      .ticks(LONG_PERIOD_TICK_COUNT)
      .map((date) => getLocalDay(date.toISOString()))
      .filter((day) => day <= range.to)
      .map((day) => ({ day, label: formatter.formatDate(day) }));
  }
  return listDays(range)
    .filter((_, index, days) => index % Math.ceil(days.length / DAY_TICK_COUNT) === 0)
    .map((day) => ({ day, label: formatter.formatShortDate(day) }));
}

export function drawAxes(
  document: PdfDocument,
  scales: Scales,
  range: DayRange,
  formatter: Formatter
) {
  for (const value of scales.y.ticks(VALUE_TICK_COUNT)) {
    const y = scales.y(value);
    drawHairline(document, y, PLOT.left, PLOT.right);
    drawText(document, formatter.formatNumber(value), caption, {
      x: PLOT.left - 5,
      top: y - caption.lineHeight / 2,
      align: 'right',
    });
  }
  for (const { day, label } of listDayTicks(scales, range, formatter)) {
    const x = scales.x(Date.parse(day) + DAY_MS / 2);
    const tickEnd = scales.bottom + 3;
    document.lineWidth(0.5).strokeColor(COLORS.muted);
    document.moveTo(x, scales.bottom).lineTo(x, tickEnd).stroke();
    drawText(document, label, caption, { x, top: tickEnd + 1, align: 'center' });
  }
}

/** Draws dashed lines, and moves a label down where it would overlap the one above. */
export function drawReferenceLines(document: PdfDocument, scales: Scales, lines: LabelledLine[]) {
  let labelTop = -Infinity;
  for (const { value, label, color } of lines.toSorted(
    (first, second) => second.value - first.value
  )) {
    const y = scales.y(value);
    document.save().strokeColor(color).lineWidth(0.6).dash(3, { space: 2.5 });
    document.moveTo(PLOT.left, y).lineTo(PLOT.right, y).stroke().restore();
    labelTop = Math.max(y - caption.lineHeight / 2, labelTop + REFERENCE_LABEL_SPACING);
    drawText(document, label, { ...caption, color }, { x: PLOT.right + 5, top: labelTop });
  }
}
