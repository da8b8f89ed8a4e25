import {
  extractReadings,
  findViolation,
  getRecordTime,
  isLabTest,
  VITAL_METRIC_FIELDS,
  type DialysisSession,
  type LabResult,
  type PatientRecord,
  type RecordByKind,
  type RecordKind,
  type VitalMetric,
  type VitalRecord,
} from '@cleartide/core';
import { ArrowDown, ArrowUp } from 'lucide-react';
import { Badge } from '../../components/Badge';
import type { Column } from '../../components/Table';
import { formatter } from '../../lib/format';
import { usePatient } from '../patient/PatientRoute';
import { PatientTime } from '../patient/PatientTime';
import { PhotoButton } from '../photos/PhotoButtons';

const { translate } = formatter;

/** Shows a value, with an arrow when it is outside the patient's current limits. */
function ReadingValue({
  record,
  metric,
  text,
}: {
  record: PatientRecord;
  metric: string;
  text: string;
}) {
  const { profile } = usePatient();
  const reading = extractReadings(record).find((candidate) => candidate.metric === metric);
  const violation = reading && findViolation(reading, profile);
  if (!violation) return text;
  const Icon = violation.rule === 'high' ? ArrowUp : ArrowDown;
  return (
    <span className="font-semibold text-warning-text">
      <Icon size={14} strokeWidth={3} className="mr-1 inline align-[-2px]" />
      {text}
      <span className="sr-only"> ({violation.rule})</span>
    </span>
  );
}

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

const VITAL_COLUMNS: Column<VitalRecord>[] = [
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

const EXCHANGE_COLUMNS: Column<DialysisSession>[] = [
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

const LAB_COLUMNS: Column<LabResult>[] = [
  { ...TIME_COLUMN, header: 'Sampled', className: 'w-40' },
  {
    header: 'Test',
    className: 'user-text',
    renderCell: ({ test }) => (
      <>
        {formatter.formatLabName(test)} {!isLabTest(test) && <Badge>Not monitored</Badge>}
      </>
    ),
  },
  {
    header: 'Result',
    renderCell: (lab) => (
      <ReadingValue record={lab} metric={lab.test} text={formatter.formatLabValue(lab)} />
    ),
  },
  {
    header: 'Lab report',
    className: 'w-44 !py-1',
    renderCell: ({ photoFileId, sampledOn }) =>
      photoFileId && (
        <PhotoButton
          fileId={photoFileId}
          title={`Lab report of ${formatter.formatDate(sampledOn)}`}
        />
      ),
  },
];

export const RECORD_COLUMNS: { [Kind in RecordKind]: Column<RecordByKind[Kind]>[] } = {
  exchanges: EXCHANGE_COLUMNS,
  vitals: VITAL_COLUMNS,
  labs: LAB_COLUMNS,
};
