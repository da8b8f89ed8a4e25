import {
  buildTrend,
  getTrailingRange,
  LAB_TESTS,
  TREND_DAY_COUNTS,
  VITAL_CHARTS,
  type DayRange,
  type Measure,
  type PatientRecords,
  type VitalChart,
} from '@cleartide/core';
import { ChartLine } from 'lucide-react';
import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatter } from '../../lib/format';
import { useRecordsInRange } from '../../queries/records';
import { usePatient } from '../patient/PatientRoute';
import { TrendCard } from './TrendCard';

const CHARTS: { name: Measure | VitalChart; measures: readonly Measure[] }[] = [
  { name: 'dailyUf', measures: ['dailyUf'] },
  ...(Object.keys(VITAL_CHARTS) as VitalChart[]).map((name) => ({
    name,
    measures: VITAL_CHARTS[name],
  })),
  ...LAB_TESTS.map((name) => ({ name, measures: [name] })),
];

function TrendGrid({ records, range }: { records: PatientRecords; range: DayRange }) {
  const { profile } = usePatient();
  const charts = CHARTS.map(({ name, measures }) => {
    const trends = measures.map((measure) =>
      buildTrend(measure, records, range, profile, range.to)
    );
    return {
      name,
      trends,
      title: formatter.translate(`measure.${name}`),
      isEmpty: trends.every(({ points }) => points.length === 0),
    };
  });
  const emptyTitles = charts.filter(({ isEmpty }) => isEmpty).map(({ title }) => title);

  if (emptyTitles.length === charts.length) {
    return (
      <div className="surface">
        <EmptyState icon={ChartLine} title="Nothing recorded in this period">
          Charts appear here once the patient logs an exchange, vitals or labs.
        </EmptyState>
      </div>
    );
  }
  return (
    <>
      <div className="grid gap-4 lg:grid-cols-2">
        {charts
          .filter(({ isEmpty }) => !isEmpty)
          .map(({ name, title, trends }) => (
            <div key={name} className={name === 'dailyUf' ? 'col-span-full grid' : 'grid'}>
              <TrendCard title={title} trends={trends} range={range} />
            </div>
          ))}
      </div>
      {emptyTitles.length > 0 && (
        <p className="text-caption text-muted">
          Not recorded in this period: {emptyTitles.join(', ')}.
        </p>
      )}
    </>
  );
}

export default function TrendsTab() {
  const { patientId, today } = usePatient();
  const [dayCount, setDayCount] = useState<number>(30);
  // The longest period is read once, so switching periods needs no request.
  const query = useRecordsInRange(
    patientId,
    getTrailingRange(today, Math.max(...TREND_DAY_COUNTS))
  );
  const range = getTrailingRange(today, dayCount);

  return (
    <>
      <div className="flex flex-wrap items-center justify-between gap-3">
        <SegmentedControl
          label="Period"
          options={TREND_DAY_COUNTS}
          value={dayCount}
          formatOption={(option) => `${option} days`}
          onChange={setDayCount}
        />
        <p className="text-muted">
          {formatter.formatDate(range.from)} to today. Dashed lines are this patient’s limits.
        </p>
      </div>
      <QueryView query={query} subject="the trends">
        {(records) => <TrendGrid records={records} range={range} />}
      </QueryView>
    </>
  );
}
