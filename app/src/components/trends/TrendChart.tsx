import {
  getDayAtOffset,
  listDays,
  type DayRange,
  type Formatter,
  type Trend,
} from '@cleartide/core';
import { colors } from '@cleartide/core/tokens';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { LineChart, type LineChartDotRenderProps } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';
import { usePatient } from '../../hooks/contexts';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import {
  CHART_THEME,
  getReferenceLineTone,
  getSeriesTone,
  REFERENCE_LINE_STYLES,
} from '../../theme/chart';
import { TONES } from '../../theme/tones';
import { Text } from '../ui';
import {
  buildBarRows,
  buildLineRows,
  findNearestReading,
  getValueDomain,
  type ChartRow,
} from './chartRows';

const CHART_HEIGHT = 200;
/** The share of the chart's width that all bars together cover. */
const BAR_COVERAGE = 0.52;
const MAX_DOTTED_READINGS = 35;

/** One trend, or two that share a unit. Each has at least one point. */
export type ChartTrends = [Trend, ...Trend[]];

function buildChartModel(trends: ChartTrends, range: DayRange, formatter: Formatter) {
  const [{ measure, labUnit }] = trends;
  const convertValue = (value: number) => formatter.convertValue(measure, value, labUnit);
  const [firstLine = [], secondLine = []] = trends.map(({ points }) =>
    points.map(({ time, value }) => ({ time, value: convertValue(value) }))
  );
  const rows =
    measure === 'dailyUf'
      ? buildBarRows(firstLine, range)
      : buildLineRows(firstLine, secondLine, range);
  const referenceLines = trends.flatMap((trend) =>
    trend.referenceLines.map(({ kind, value }) => ({
      y: convertValue(value),
      color: TONES[getReferenceLineTone(trend.measure, kind)].color,
      ...REFERENCE_LINE_STYLES[kind],
    }))
  );
  const values = rows
    .flatMap(({ first, second }) => [first, second])
    .filter((value) => value !== null);
  const yDomain = getValueDomain([...values, ...referenceLines.map(({ y }) => y)]);
  return {
    // chart-kit ignores a tap nearest to a gap, so an invisible series has a value in every row.
    rows: rows.map((row) => ({ ...row, tapTarget: yDomain.min })),
    referenceLines,
    yDomain,
    dayLabels: new Map(listDays(range).map((day) => [day, formatter.formatShortDate(day)])),
  };
}

function renderSelectedDot({ x, y, seriesKey }: LineChartDotRenderProps) {
  return seriesKey === 'tapTarget' ? null : <Circle cx={x} cy={y} r={6} fill={colors.foreground} />;
}

export function TrendChart({
  trends,
  range,
  accessibilityLabel,
}: {
  trends: ChartTrends;
  range: DayRange;
  accessibilityLabel: string;
}) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { today } = usePatient();
  const [width, setWidth] = useState(0);
  const [tappedRow, setTappedRow] = useState<ChartRow>();
  const { rows, referenceLines, yDomain, dayLabels } = useMemo(
    () => buildChartModel(trends, range, formatter),
    [trends, range, formatter]
  );
  const [{ measure, labUnit, points }] = trends;
  const isBarChart = measure === 'dailyUf';

  /** A long line gets dots only where a reading would otherwise be invisible; bars only at zero. */
  function renderDot({
    x,
    y,
    value,
    color,
    dataIndex,
    seriesKey,
  }: LineChartDotRenderProps<ChartRow>) {
    if (seriesKey === 'tapTarget') return null;
    const neighbours = [rows[dataIndex - 1], rows[dataIndex + 1]];
    const isIsolated = neighbours.every((row) => row?.[seriesKey as keyof ChartRow] === null);
    const isShown = isBarChart
      ? value === 0 && rows[dataIndex]?.time
      : isIsolated || points.length <= MAX_DOTTED_READINGS;
    return isShown ? <Circle cx={x} cy={y} r={isIsolated ? 4.5 : 3} fill={color} /> : null;
  }

  const stroke = isBarChart
    ? ({ strokeWidth: (width * BAR_COVERAGE) / dayLabels.size, strokeLinecap: 'butt' } as const)
    : { strokeWidth: 2.5 };
  const selectedIndex = rows.findIndex((row) => row === tappedRow);
  const selection = rows[selectedIndex];
  const selectedValues = [selection?.first, selection?.second]
    .flatMap((value) => value ?? [])
    .map((value) =>
      isBarChart ? formatter.formatValue(measure, value) : formatter.formatNumber(value)
    );
  const selectionText =
    selection?.time &&
    `${formatter.formatDateTime(selection.time, today)}: ${selectedValues.join('/')} ${formatter.getUnit(measure, labUnit)}`;
  useAnnouncement(selectionText);

  return (
    <View className="-mx-2 gap-1" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <View style={{ height: CHART_HEIGHT }}>
        {width > 0 && (
          <LineChart
            data={rows}
            xKey="x"
            series={[
              { yKey: 'first', color: TONES[getSeriesTone(measure)].color, ...stroke },
              {
                yKey: 'second',
                color: colors[isBarChart ? 'warning-text' : 'accent-text'],
                ...stroke,
              },
              { yKey: 'tapTarget', strokeOpacity: 0 },
            ]}
            width={width}
            height={CHART_HEIGHT}
            theme={CHART_THEME}
            legend={false}
            tooltip={false}
            decimation={false}
            crosshair
            showHorizontalGridLines
            labelMinGap={16}
            yDomain={yDomain}
            referenceLines={referenceLines}
            renderDot={renderDot}
            renderActiveDot={renderSelectedDot}
            formatXLabel={(x) => dayLabels.get(getDayAtOffset(Number(x), 0)) ?? ''}
            formatYLabel={(value) => formatter.formatNumber(Number(value.toFixed(2)))}
            selectedIndex={selectedIndex}
            interaction={{
              mode: 'tap',
              selectionPersistence: 'none',
              onSelect: ({ index }) => setTappedRow(findNearestReading(rows, index)),
            }}
            accessibilityLabel={accessibilityLabel}
          />
        )}
      </View>
      <Text
        variant={selection ? 'strong' : 'body'}
        tone={selection ? 'neutral' : 'muted'}
        aria-live="polite"
        className="text-center"
      >
        {selectionText ?? t('trend.tapHint')}
      </Text>
    </View>
  );
}
