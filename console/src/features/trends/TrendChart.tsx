import { getDayAtOffset, listDays, type DayRange, type Trend } from '@cleartide/core';
import { colors } from '@cleartide/core/tokens';
import {
  Bar,
  CartesianGrid,
  ComposedChart,
  Line,
  Rectangle,
  ReferenceLine,
  Tooltip,
  XAxis,
  YAxis,
  type BarShapeProps,
} from 'recharts';
import { formatter } from '../../lib/format';
import { buildChartRows, getTimeAxis, listValueTicks, type ChartRow } from './chartData';

const AXIS_PROPS = { tick: { fill: colors.muted, fontSize: 12 }, tickLine: false, axisLine: false };
const BAR_WIDTH_PERCENT_OF_DAY = 64;

interface TrendChartProps {
  title: string;
  trends: Trend[];
  range: DayRange;
  /** One colour for each trend. */
  seriesColors: string[];
}

function ChartTooltip({ row, trends }: { row: ChartRow | undefined; trends: Trend[] }) {
  if (!row) return null;
  return (
    <div
      role="status"
      className="rounded-xl border border-outline/60 bg-raised px-3 py-2 shadow-xl"
    >
      <p className="text-caption text-muted">{formatter.formatDateTime(row.time)}</p>
      {trends.map(({ measure, labUnit }, index) => {
        const value = row.values[index] ?? null;
        return (
          <p key={measure} className="font-semibold">
            {formatter.translate(`measure.${measure}`)}:{' '}
            {value === null
              ? 'not recorded'
              : `${formatter.formatNumber(value)} ${formatter.getUnit(measure, labUnit)}`}
          </p>
        );
      })}
    </div>
  );
}

/** Today's total is partial, so its bar is fainter. */
function UfBar({ x, y, width, height, value, payload, today }: BarShapeProps & { today: string }) {
  return (
    <Rectangle
      x={x}
      y={y}
      width={width}
      height={height}
      radius={3}
      fillOpacity={(payload as ChartRow).time === today ? 0.5 : 1}
      fill={Number(value) < 0 ? colors.warning : colors.primary}
    />
  );
}

export function TrendChart({ title, trends, range, seriesColors }: TrendChartProps) {
  const rows = buildChartRows(trends);
  const hasBars = trends[0]?.measure === 'dailyUf';
  // With several series, each limit takes the colour of the series that it applies to.
  const limitColors = trends.length > 1 ? seriesColors : [colors['warning-text']];
  const referenceLines = trends.flatMap(({ measure, labUnit, referenceLines: lines }, index) =>
    lines.map(({ kind, value }) => ({
      measure,
      kind,
      color: kind === 'dryWeight' ? colors.muted : limitColors[index],
      value: formatter.convertValue(measure, value, labUnit),
    }))
  );
  const valueTicks = listValueTicks([
    ...rows.flatMap(({ values }) => values.filter((value) => value !== null)),
    ...referenceLines.map(({ value }) => value),
    ...(hasBars ? [0] : []),
  ]);

  return (
    <ComposedChart
      responsive
      width="100%"
      height={200}
      data={rows}
      aria-label={`${title} chart`}
      margin={{ top: 8, right: 16 }}
    >
      <CartesianGrid vertical={false} stroke={colors.hairline} />
      <XAxis
        {...AXIS_PROPS}
        {...getTimeAxis(range)}
        dataKey="timeMs"
        type="number"
        tickFormatter={(timeMs: number) => formatter.formatShortDate(getDayAtOffset(timeMs, 0))}
      />
      <YAxis
        {...AXIS_PROPS}
        width={46}
        ticks={valueTicks}
        interval={0}
        domain={[Math.min(...valueTicks), Math.max(...valueTicks)]}
        tickFormatter={formatter.formatNumber}
      />
      {referenceLines.map(({ measure, kind, color, value }) => (
        <ReferenceLine
          key={`${measure}-${kind}`}
          y={value}
          stroke={color}
          strokeDasharray={kind === 'dryWeight' ? '2 3' : '6 4'}
        />
      ))}
      <Tooltip
        isAnimationActive={false}
        filterNull={false}
        cursor={{ stroke: colors.outline }}
        content={({ payload }) => (
          <ChartTooltip row={payload[0]?.payload as ChartRow | undefined} trends={trends} />
        )}
      />
      {trends.map(({ measure }, index) =>
        hasBars ? (
          // A total of 0 gets a thin bar, so that it differs from a missed day.
          <Bar
            key={measure}
            dataKey={`values.${index}`}
            shape={(barProps: BarShapeProps) => <UfBar {...barProps} today={range.to} />}
            minPointSize={(_value, rowIndex) => (rows[rowIndex]?.values[index] === null ? 0 : 2)}
            barSize={`${BAR_WIDTH_PERCENT_OF_DAY / listDays(range).length}%`}
            isAnimationActive={false}
          />
        ) : (
          <Line
            key={measure}
            dataKey={`values.${index}`}
            stroke={seriesColors[index]}
            strokeWidth={2}
            dot={{ r: rows.length > 45 ? 1 : 2, fill: seriesColors[index] }}
            isAnimationActive={false}
          />
        )
      )}
    </ComposedChart>
  );
}
