import { BAG_STRENGTHS, buildTrend, getLocalDay, listDays, type TrendPoint } from '@cleartide/core';
import { layoutParagraph, type Block } from '../blocks';
import { drawText, type PdfDocument } from '../text';
import { COLORS, CONTENT_WIDTH, PAGE, TEXT_STYLES } from '../theme';
import type { SectionContext } from './sectionContext';

const TILE = { height: 53, gap: 6, radius: 7, paddingX: 10, paddingY: 6 };

interface Tile {
  label: string;
  figure: string;
  detail: string;
  color: string;
}

function buildEmptyTile({ formatter }: SectionContext, label: string): Tile {
  const detail = formatter.translateReport('summary.notRecorded');
  return { label, figure: '–', detail, color: COLORS.muted };
}

/** A day before dialysis began, or after today, is not a missed day. */
function countDialysisDays({ range, profile, createdAt }: SectionContext, totals: TrendPoint[]) {
  const expectedDays = listDays(range).filter(
    (day) => day >= profile.dialysisStart && day <= getLocalDay(createdAt)
  );
  return new Set([...expectedDays, ...totals.map(({ time }) => time)]).size;
}

function buildDialysisTiles(context: SectionContext): Tile[] {
  const { records, range, profile } = context;
  const { translateReport, formatMeasurement, formatValue } = context.formatter;
  const { points, statistics } = buildTrend('dailyUf', records, range, profile);
  const dayCount = countDialysisDays(context, points);
  const averageLabel = translateReport('summary.averageUf');
  const totalLabel = translateReport('summary.totalUf');
  const daysTile = {
    label: translateReport('summary.recordedDays'),
    figure: translateReport('summary.dayRatio', { recordedCount: points.length, dayCount }),
    detail: translateReport('summary.missedDayCount', { count: dayCount - points.length }),
    color: COLORS.text,
  };
  if (!statistics) {
    return [buildEmptyTile(context, averageLabel), buildEmptyTile(context, totalLabel), daysTile];
  }

  const totalUfMl = points.reduce((sum, { value }) => sum + value, 0);
  const averageTile = {
    label: averageLabel,
    figure: formatMeasurement('dailyUf', statistics.average),
    detail: translateReport('range', {
      from: formatValue('dailyUf', statistics.min),
      to: formatMeasurement('dailyUf', statistics.max),
    }),
    color: COLORS.primary,
  };
  const totalTile = {
    label: totalLabel,
    figure: formatMeasurement('dailyUf', totalUfMl),
    detail: translateReport('summary.exchangeCount', { count: records.exchanges.length }),
    color: COLORS.primary,
  };
  return [averageTile, totalTile, daysTile];
}

function buildWeightTile(context: SectionContext): Tile {
  const { records, range, profile, formatter } = context;
  const label = formatter.translateReport('summary.latestWeight');
  const latest = buildTrend('weight', records, range, profile).points.at(-1);
  if (!latest) return buildEmptyTile(context, label);
  return {
    label: `${label} · ${formatter.formatDate(latest.time)}`,
    figure: formatter.formatMeasurement('weight', latest.value),
    detail: formatter.formatWeightDifference(latest.value, profile.dryWeightKg),
    color: COLORS.weight,
  };
}

function buildPressureTile(context: SectionContext): Tile {
  const { records, range, profile, formatter } = context;
  const label = formatter.translateReport('summary.averagePressure');
  const count = records.vitals.filter(({ systolic, diastolic }) => systolic ?? diastolic).length;
  if (count === 0) return buildEmptyTile(context, label);

  function getAverage(measure: 'systolic' | 'diastolic') {
    const { statistics } = buildTrend(measure, records, range, profile);
    return statistics && formatter.convertValue(measure, statistics.average);
  }
  const average = { systolic: getAverage('systolic'), diastolic: getAverage('diastolic') };
  return {
    label,
    figure: `${formatter.formatPressure(average)} ${formatter.getUnit('systolic')}`,
    detail: formatter.translateReport('summary.readingCount', { count }),
    color: COLORS.systolic,
  };
}

function buildAlertTile({ alerts, formatter }: SectionContext): Tile {
  const urgentCount = alerts.filter(({ urgent }) => urgent).length;
  const unresolvedCount = alerts.filter(({ state }) => state !== 'resolved').length;
  return {
    label: formatter.translateReport('alerts.title'),
    figure: String(alerts.length),
    detail: formatter.translateReport('summary.alertCounts', { urgentCount, unresolvedCount }),
    color: urgentCount > 0 ? COLORS.urgent : COLORS.text,
  };
}

function layoutTileRow(document: PdfDocument, tiles: Tile[]): Block {
  const width = (CONTENT_WIDTH + TILE.gap) / tiles.length - TILE.gap;

  function drawTile({ label, figure, detail, color }: Tile, left: number, tileTop: number) {
    document.fillColor(COLORS.panel);
    document.roundedRect(left, tileTop, width, TILE.height, TILE.radius).fill();
    const lines = [
      { text: label, style: TEXT_STYLES.columnTitle },
      { text: figure, style: { ...TEXT_STYLES.figure, color } },
      { text: detail, style: TEXT_STYLES.caption },
    ];
    let top = tileTop + TILE.paddingY;
    for (const { text, style } of lines) {
      drawText(document, text, style, { x: left + TILE.paddingX, top });
      top += style.lineHeight;
    }
  }

  return {
    height: TILE.height + TILE.gap,
    draw: (top) =>
      tiles.forEach((tile, index) => drawTile(tile, PAGE.margin + index * (width + TILE.gap), top)),
  };
}

function layoutBagCounts({ document, records, formatter }: SectionContext): Block[] {
  const counts = BAG_STRENGTHS.flatMap((strength) => {
    const count = records.exchanges.filter(({ strengthPct }) => strengthPct === strength).length;
    return count > 0 ? [`${formatter.formatBag(strength)} × ${count}`] : [];
  });
  if (counts.length === 0) return [];
  const text = formatter.translateReport('labelledValue', {
    label: formatter.translateReport('summary.bags'),
    value: counts.join('  ·  '),
  });
  return layoutParagraph(document, text, TEXT_STYLES.cell);
}

export function* layoutSummary(context: SectionContext): Generator<Block> {
  yield layoutTileRow(context.document, buildDialysisTiles(context));
  yield layoutTileRow(context.document, [
    buildWeightTile(context),
    buildPressureTile(context),
    buildAlertTile(context),
  ]);
  yield* layoutBagCounts(context);
}
