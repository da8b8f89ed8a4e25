import {
  getRecordTime,
  VITAL_METRIC_FIELDS,
  type DialysisSession,
  type PatientRecord,
  type VitalMetric,
  type VitalRecord,
} from '@cleartide/core';
import { Badge } from '../../components/Badge';
import type { Column } from '../../components/Table';
import { formatter } from '../../lib/format';
import { PatientTime } from '../patient/PatientTime';
import { ReadingValue } from './ReadingValue';

const { translate } = formatter;

const TIME_COLUMN: Column<PatientRecord> = {
  header: 'Patient’s time',
  renderCell: (record) => <PatientTime time={getRecordTime(record)} />,
};

function createVitalColumn(metric: VitalMetric): Column<VitalRecord> {
  return {
    header: translate(`measure.${metric}`),
    unit: formatter.getUnit(metric),
    isNumeric: true,
    renderCell(record) {
      const value = record[VITAL_METRIC_FIELDS[metric]];
      return value === null ? null : (
        <ReadingValue record={record} metric={metric} text={formatter.formatValue(metric, value)} />
      );
    },
  };
}

export const VITAL_COLUMNS: Column<VitalRecord>[] = [
  TIME_COLUMN,
  ...(['systolic', 'diastolic', 'pulse', 'weight', 'temperature', 'glucose'] as const).map(
    createVitalColumn
  ),
  {
    header: 'Urine',
    unit: formatter.getUnit('urine'),
    isNumeric: true,
    renderCell: ({ urineMl }) => urineMl,
  },
];

export const EXCHANGE_COLUMNS: Column<DialysisSession>[] = [
  TIME_COLUMN,
  {
    header: 'Bag',
    renderCell: ({ strengthPct }) => strengthPct && formatter.formatBag(strengthPct),
  },
  { header: 'Fill', unit: 'mL', isNumeric: true, renderCell: ({ fillMl }) => fillMl },
  { header: 'Drain', unit: 'mL', isNumeric: true, renderCell: ({ drainMl }) => drainMl },
  {
    header: 'UF',
    isNumeric: true,
    renderCell: ({ ufMl }) => (
      <span className={ufMl < 0 ? 'font-semibold text-warning-text' : undefined}>
        {formatter.formatUf(ufMl)}
      </span>
    ),
  },
  {
    header: 'Effluent',
    className: 'xl:pl-8',
    renderCell({ effluent }) {
      if (!effluent) return null;
      const text = translate(`effluent.${effluent}`);
      return effluent === 'clear' ? text : <Badge tone="urgent">{text}</Badge>;
    },
  },
  {
    header: 'Notes',
    className: 'user-text w-1/4',
    renderCell: ({ source, notes }) =>
      source === 'machine' ? <Badge tone="primary">Machine</Badge> : notes,
  },
];
