import {
  buildTrend,
  getTrailingRange,
  TREND_DAY_COUNTS,
  type Measure,
  type RecordKind,
} from '@cleartide/core';
import { useMemo, useState } from 'react';
import { usePatient } from '../../hooks/contexts';
import { useRecords } from '../../hooks/queries/useRecords';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import { ChartLineIcon } from '../../theme/icons';
import { Card, EmptyState, Heading, Row, SegmentedControl, Text } from '../ui';
import { TrendChart, type ChartTrends } from './TrendChart';
import { listTrendStatistics, TrendStatistics } from './TrendStatistics';

interface TrendCardProps {
  kind: RecordKind;
  title: string;
  measure: Measure;
  secondMeasure?: Measure;
}

export function TrendCard({ kind, title, measure, secondMeasure }: TrendCardProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { profile, today } = usePatient();
  const { records } = useRecords(kind);
  // Labs are drawn about monthly, so a week of them is usually empty.
  const [dayCount, setDayCount] = useState<number>(kind === 'labs' ? 90 : 7);

  const range = useMemo(() => getTrailingRange(today, dayCount), [today, dayCount]);
  const trends = useMemo((): ChartTrends | undefined => {
    const [first, ...others] = (secondMeasure ? [measure, secondMeasure] : [measure])
      .map((lineMeasure) => buildTrend(lineMeasure, { [kind]: records }, range, profile, range.to))
      .filter(({ points }) => points.length > 0);
    return first && [first, ...others];
  }, [measure, secondMeasure, kind, records, range, profile]);

  const unit = trends ? formatter.getUnit(measure, trends[0].labUnit) : '';
  const accessibilitySummaries = (trends ?? []).map((trend) =>
    [
      t(`measure.${trend.measure}`),
      ...listTrendStatistics(trend, formatter, t).map(
        ({ label, value }) => `${label} ${value} ${unit}`
      ),
    ].join(', ')
  );

  return (
    <Card>
      <Row isSpread>
        <Heading>{title}</Heading>
        <Text tone="muted">{unit}</Text>
      </Row>
      <SegmentedControl
        label={t('trend.period')}
        options={TREND_DAY_COUNTS.map((days) => ({
          value: days,
          label: t('trend.days', { days }),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
      {trends ? (
        <TrendChart
          trends={trends}
          range={range}
          accessibilityLabel={[
            t('trend.chartLabel', { title, days: dayCount }),
            ...accessibilitySummaries,
          ].join('. ')}
        />
      ) : (
        <EmptyState icon={ChartLineIcon} title={t('trend.empty', { days: dayCount })} />
      )}
      {trends?.map((trend) => (
        <TrendStatistics key={trend.measure} trend={trend} isNamed={secondMeasure !== undefined} />
      ))}
      {measure === 'dailyUf' && trends && trends[0].points.length > 1 && (
        <Text variant="caption" tone="muted">
          {t('trend.fullDaysOnly')}
        </Text>
      )}
    </Card>
  );
}
