import type { DayRange, Measure, ReferenceLine, Trend } from '@cleartide/core';
import { colors } from '@cleartide/core/tokens';
import { Card } from '../../components/Card';
import { formatter, joinDetails } from '../../lib/format';
import { TrendChart } from './TrendChart';

const REFERENCE_LABELS: Record<ReferenceLine['kind'], string> = {
  low: 'Low limit',
  high: 'High limit',
  dryWeight: 'Dry weight',
};
const MEASURE_COLORS: Partial<Record<Measure, string>> = {
  systolic: colors['accent-text'],
  weight: colors['good-text'],
};

function getSeriesColor({ measure }: Trend): string {
  return MEASURE_COLORS[measure] ?? colors['primary-text'];
}

function describeReferenceLines(
  { measure, labUnit, referenceLines }: Trend,
  isNamed: boolean
): string {
  const text =
    joinDetails(
      ...referenceLines.map(
        ({ kind, value }) =>
          `${REFERENCE_LABELS[kind]} ${formatter.formatValue(measure, value, labUnit)}`
      )
    ) || 'No limits set';
  return isNamed ? `${formatter.translate(`measure.${measure}`)}: ${text.toLowerCase()}` : text;
}

/** The chart's content in words, for every reader. */
function TrendStatistics({ trend, latestLabel }: { trend: Trend; latestLabel: string }) {
  const { measure, statistics, labUnit } = trend;
  if (!statistics) return null;
  const formatValue = (value: number) => formatter.formatValue(measure, value, labUnit);

  return (
    <p className="text-caption text-muted">
      <span
        className="mr-2 inline-block size-2 rounded-full"
        style={{ background: getSeriesColor(trend) }}
      />
      {latestLabel}{' '}
      <strong className="text-dense font-semibold text-foreground">
        {formatValue(statistics.latest)}
      </strong>
      {` · Average ${formatValue(statistics.average)} · Range ${formatValue(statistics.min)} to ${formatValue(statistics.max)}`}
    </p>
  );
}

/** `range` ends on the patient's current day. */
export function TrendCard({
  title,
  trends,
  range,
}: {
  title: string;
  trends: Trend[];
  range: DayRange;
}) {
  const [unit] = trends.map(({ measure, labUnit }) => formatter.getUnit(measure, labUnit));
  const hasSeveralSeries = trends.length > 1;

  function getLatestLabel({ measure, points }: Trend): string {
    if (measure === 'dailyUf' && points.at(-1)?.time === range.to) return 'So far today';
    return hasSeveralSeries
      ? `Latest ${formatter.translate(`measure.${measure}`).toLowerCase()}`
      : 'Latest';
  }

  return (
    <Card
      title={title}
      description={trends
        .map((trend) => describeReferenceLines(trend, hasSeveralSeries))
        .join('. ')}
      actions={<span className="text-caption text-muted">{unit}</span>}
    >
      <TrendChart
        title={title}
        trends={trends}
        range={range}
        seriesColors={trends.map(getSeriesColor)}
      />
      <div className="mt-2 space-y-1">
        {trends.map((trend) => (
          <TrendStatistics key={trend.measure} trend={trend} latestLabel={getLatestLabel(trend)} />
        ))}
      </div>
    </Card>
  );
}
