import { buildTrend, type Measure } from '@cleartide/core';
import { attachToNext, createGap, layoutParagraph, type Block } from '../blocks';
import { createScales, drawAxes, drawReferenceLines, PLOT } from '../chartAxes';
import { drawBars, drawLine } from '../chartMarks';
import { drawText, measureText, type PdfDocument } from '../text';
import { COLORS, TEXT_STYLES } from '../theme';
import type { SectionContext } from './sectionContext';

const CHART_GAP = 12;
const PLOT_MARGIN = { top: 8, bottom: 16 };

const SERIES_COLORS = {
  dailyUf: { mark: COLORS.ufBar, limit: COLORS.muted },
  weight: { mark: COLORS.weight, limit: COLORS.urgent },
  systolic: { mark: COLORS.systolic, limit: COLORS.systolic },
  diastolic: { mark: COLORS.diastolic, limit: COLORS.diastolic },
} satisfies Partial<Record<Measure, object>>;

const CHARTS = [
  { name: 'dailyUf', measures: ['dailyUf'], drawMarks: drawBars, requiredValues: [0] },
  { name: 'weight', measures: ['weight'], drawMarks: drawLine, requiredValues: [] },
  {
    name: 'pressure',
    measures: ['systolic', 'diastolic'],
    drawMarks: drawLine,
    requiredValues: [],
  },
] as const;

/** Returns a measure's trend in the reader's unit, with its reference lines labelled. */
function buildSeries(context: SectionContext, measure: keyof typeof SERIES_COLORS) {
  const { translate, translateReport, convertValue, formatValue } = context.formatter;
  const trend = buildTrend(measure, context.records, context.range, context.profile);
  const name = translate(`measure.${measure}`);
  const colors = SERIES_COLORS[measure];
  return {
    name,
    color: colors.mark,
    points: trend.points.map(({ time, value }) => ({ time, value: convertValue(measure, value) })),
    referenceLines: trend.referenceLines.map(({ kind, value }) => {
      const isDryWeight = kind === 'dryWeight';
      const label = isDryWeight
        ? translate('dryWeight.label')
        : translateReport(`chart.${kind}`, { name });
      return {
        value: convertValue(measure, value),
        label: `${label} ${formatValue(measure, value)}`,
        color: isDryWeight ? COLORS.muted : colors.limit,
      };
    }),
  };
}

function drawLegend(document: PdfDocument, series: { name: string; color: string }[], top: number) {
  const style = { ...TEXT_STYLES.caption, lineHeight: TEXT_STYLES.subheading.lineHeight };
  let right = PLOT.right;
  for (const { name, color } of series.toReversed()) {
    const x = right - measureText(document, name, style);
    drawText(document, name, style, { x, top });
    document.fillColor(color);
    document.circle(x - 6, top + style.lineHeight / 2, 2.5).fill();
    right = x - 20;
  }
}

function layoutChart(context: SectionContext, chart: (typeof CHARTS)[number]): Block[] {
  const { document, range, formatter } = context;
  const series = chart.measures.map((measure) => buildSeries(context, measure));
  const points = series.flatMap(({ points }) => points);
  const referenceLines = series.flatMap(({ referenceLines }) => referenceLines);
  const name = formatter.translate(`measure.${chart.name}`);
  const title = `${name} (${formatter.getUnit(chart.measures[0])})`;

  function drawPlot(top: number) {
    const values = [...points, ...referenceLines].map(({ value }) => value);
    const scales = createScales(range, [...values, ...chart.requiredValues], top + PLOT_MARGIN.top);
    if (series.length > 1) drawLegend(document, series, top - TEXT_STYLES.subheading.lineHeight);
    drawAxes(document, scales, range, formatter);
    for (const { points, color } of series) chart.drawMarks(document, scales, points, color);
    drawReferenceLines(document, scales, referenceLines);
  }

  return [
    createGap(CHART_GAP),
    ...attachToNext(layoutParagraph(document, title, TEXT_STYLES.subheading)),
    ...(points.length > 0
      ? [{ height: PLOT_MARGIN.top + PLOT.height + PLOT_MARGIN.bottom, draw: drawPlot }]
      : layoutParagraph(document, formatter.translateReport('chart.empty'), TEXT_STYLES.mutedBody)),
  ];
}

export function* layoutCharts(context: SectionContext): Generator<Block> {
  for (const chart of CHARTS) yield* layoutChart(context, chart);
}
