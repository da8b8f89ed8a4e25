import { DAY_MS, getLocalDay, getWallClockMs, type TrendPoint } from '@cleartide/core';
import { PLOT, type Scales } from './chartAxes';
import type { PdfDocument } from './text';
import { COLORS } from './theme';

const MAX_BAR_WIDTH = 22;
/** With less than this width for a day, bars touch. */
const DENSE_DAY_WIDTH = 2;
/** With more readings than this, dots would overlap, so dots and lines are thinner. */
const DENSE_POINT_COUNT = 200;
/** Not zero, because a viewer that draws on an HTML canvas drops a line without length. */
const DOT_LENGTH = 0.01;

/** Draws one bar from zero for each day that has a total. */
export function drawBars(
  document: PdfDocument,
  scales: Scales,
  points: TrendPoint[],
  color: string
) {
  const dayWidth = scales.x(DAY_MS) - scales.x(0);
  const barWidth = dayWidth < DENSE_DAY_WIDTH ? dayWidth : Math.min(dayWidth * 0.7, MAX_BAR_WIDTH);
  const zeroY = scales.y(0);

  function fillBars(barPoints: TrendPoint[], barColor: string) {
    if (barPoints.length === 0) return;
    document.fillColor(barColor);
    for (const { time, value } of barPoints) {
      const left = scales.x(Date.parse(time)) + (dayWidth - barWidth) / 2;
      // The minimum height tells a total of 0 from a day without sessions.
      const height = Math.max(Math.abs(scales.y(value) - zeroY), 1.2);
      document.rect(left, value < 0 ? zeroY : zeroY - height, barWidth, height);
    }
    document.fill();
  }

  fillBars(
    points.filter(({ value }) => value >= 0),
    color
  );
  fillBars(
    points.filter(({ value }) => value < 0),
    COLORS.urgent
  );
  document.lineWidth(0.6).strokeColor(COLORS.muted);
  document.moveTo(PLOT.left, zeroY).lineTo(PLOT.right, zeroY).stroke();
}

/** Draws a dot for each reading, joined by a line that breaks at each day without one. */
export function drawLine(
  document: PdfDocument,
  scales: Scales,
  points: TrendPoint[],
  color: string
) {
  if (points.length === 0) return;
  const isDense = points.length > DENSE_POINT_COUNT;
  const dots = points.map(({ time, value }) => ({
    dayMs: Date.parse(getLocalDay(time)),
    x: scales.x(getWallClockMs(time)),
    y: scales.y(value),
  }));

  document.save().strokeColor(color).lineCap('round').lineJoin('round');
  document.lineWidth(isDense ? 0.3 : 1.1);
  let previousDayMs = -Infinity;
  for (const { dayMs, x, y } of dots) {
    if (dayMs - previousDayMs > DAY_MS) document.moveTo(x, y);
    else document.lineTo(x, y);
    previousDayMs = dayMs;
  }
  document.stroke();

  // A short line with round caps is a dot, at a fraction of the cost of a circle's curves.
  document.lineWidth(isDense ? 1.3 : 3.4);
  for (const { x, y } of dots) document.moveTo(x, y).lineTo(x + DOT_LENGTH, y);
  document.stroke().restore();
}
