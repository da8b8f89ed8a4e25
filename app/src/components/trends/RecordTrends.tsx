import { LAB_TESTS, VITAL_CHARTS, type LabTest, type VitalChart } from '@cleartide/core';
import { useState } from 'react';
import { useRecords } from '../../hooks/queries/useRecords';
import { useTranslate } from '../../i18n/hooks';
import { FilterChips } from '../ui';
import { TrendCard } from './TrendCard';

const VITAL_CHART_NAMES = Object.keys(VITAL_CHARTS) as VitalChart[];

export function VitalsTrend({
  chart,
  onChangeChart,
}: {
  chart: VitalChart;
  onChangeChart: (chart: VitalChart) => void;
}) {
  const t = useTranslate();
  const [measure, secondMeasure] = VITAL_CHARTS[chart];
  const options = VITAL_CHART_NAMES.map((value) => ({ value, label: t(`measure.${value}`) }));
  return (
    <>
      <FilterChips
        label={t('trend.chart')}
        options={options}
        value={chart}
        onChange={onChangeChart}
      />
      <TrendCard
        kind="vitals"
        title={t(`measure.${chart}`)}
        measure={measure}
        secondMeasure={secondMeasure}
      />
    </>
  );
}

export function DialysisTrend() {
  return <TrendCard kind="exchanges" title={useTranslate()('measure.dailyUf')} measure="dailyUf" />;
}

export function LabTrend() {
  const t = useTranslate();
  const { records } = useRecords('labs');
  const [chosenTest, setChosenTest] = useState<LabTest>();
  const recordedTests = LAB_TESTS.filter((test) => records.some((lab) => lab.test === test));
  const test = recordedTests.find((recorded) => recorded === chosenTest) ?? recordedTests[0];
  if (!test) return null;
  const options = recordedTests.map((value) => ({ value, label: t(`measure.${value}`) }));
  return (
    <>
      <FilterChips
        label={t('trend.chart')}
        options={options}
        value={test}
        onChange={setChosenTest}
      />
      <TrendCard kind="labs" title={t(`measure.${test}`)} measure={test} />
    </>
  );
}
