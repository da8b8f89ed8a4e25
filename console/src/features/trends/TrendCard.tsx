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

/** The chart's content in words, for every reader. */
function TrendStatistics({ trend, isNamed }: { trend: Trend; isNamed: boolean }) {
  const { measure, statistics, referenceLines, labUnit } = trend;
  if (!statistics) return null;
  const formatValue = (value: number) => formatter.formatValue(measure, value, labUnit);

  return (
    <div className="flex flex-wrap items-baseline justify-between gap-x-4 text-caption text-muted">
      <p>
        <span
          className="mr-2 inline-block size-2 rounded-full"
          style={{ background: getSeriesColor(trend) }}
        />
        {isNamed ? `Latest ${formatter.translate(`measure.${measure}`).toLowerCase()}` : 'Latest'}{' '}
        <strong className="text-dense font-semibold text-foreground">
          {formatValue(statistics.latest)}
        </strong>
        {` · Average ${formatValue(statistics.average)} · Range ${formatValue(statistics.min)} to ${formatValue(statistics.max)}`}
      </p>
      <p className="pl-4">
        {joinDetails(
          ...referenceLines.map(
            ({ kind, value }) => `${REFERENCE_LABELS[kind]} ${formatValue(value)}`
          )
        )}
      </p>
    </div>
  );
}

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
  return (
    <Card title={title} actions={<span className="text-caption text-muted">{unit}</span>}>
      <TrendChart
        title={title}
        trends={trends}
        range={range}
        seriesColors={trends.map(getSeriesColor)}
      />
      <div className="mt-2 space-y-1.5">
        {trends.map((trend) => (
          <TrendStatistics key={trend.measure} trend={trend} isNamed={trends.length > 1} />
        ))}
      </div>
    </Card>
  );
}
