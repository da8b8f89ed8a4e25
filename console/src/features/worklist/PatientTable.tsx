import { subtractExactly, type PatientOverview } from '@cleartide/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Table, type Column } from '../../components/Table';
import { TimeAgo } from '../../components/TimeAgo';
import { formatPatientAge, formatter, joinDetails } from '../../lib/format';
import { ReasonList } from './ReasonList';
import { hasReason } from './worklistFilters';

function renderFigure(value: ReactNode, caption: string) {
  return (
    <>
      {value}
      <span className="block text-caption font-normal normal-nums text-muted">{caption}</span>
    </>
  );
}

function formatDryWeightOffset(weightKg: number, dryWeightKg: number): string {
  const offsetKg = subtractExactly(weightKg, dryWeightKg);
  return `${offsetKg > 0 ? '+' : ''}${formatter.formatValue('weight', offsetKg)} vs dry`;
}

const COLUMNS: Column<PatientOverview>[] = [
  {
    header: 'Patient',
    className: 'w-[16%] min-w-40',
    renderCell: ({ patientId, displayName, birthDate, today, modality, closed }) =>
      renderFigure(
        <Link
          to={`/patients/${patientId}`}
          className="user-text rounded font-semibold hover:text-primary-text hover:underline"
        >
          {displayName}
        </Link>,
        joinDetails(formatPatientAge(birthDate, today), modality, closed && 'Account closed')
      ),
  },
  {
    header: 'Needs attention',
    className: 'min-w-80',
    renderCell: (patient) => <ReasonList patient={patient} />,
  },
  {
    header: 'Pressure',
    isNumeric: true,
    className: 'w-px xl:w-24',
    renderCell: ({ lastPressure }) =>
      lastPressure && renderFigure(formatter.formatPressure(lastPressure), 'mmHg'),
  },
  {
    header: 'Weight',
    isNumeric: true,
    className: 'w-px xl:w-24',
    renderCell: ({ lastWeightKg, dryWeightKg }) =>
      lastWeightKg &&
      renderFigure(
        formatter.formatMeasurement('weight', lastWeightKg),
        formatDryWeightOffset(lastWeightKg, dryWeightKg)
      ),
  },
  {
    header: 'Full-day UF',
    isNumeric: true,
    className: 'w-px xl:w-28',
    renderCell: ({ lastFullDayUf, today }) =>
      lastFullDayUf &&
      renderFigure(
        formatter.formatMeasurement('dailyUf', lastFullDayUf.ufMl),
        formatter.formatDay(lastFullDayUf.day, today)
      ),
  },
  {
    header: 'Last record',
    className: 'hidden w-36 text-right text-muted xl:table-cell',
    renderCell: ({ lastRecordAt }) => lastRecordAt && <TimeAgo instant={lastRecordAt} />,
  },
];

export function PatientTable({ label, patients }: { label: string; patients: PatientOverview[] }) {
  return (
    <Table
      label={label}
      columns={COLUMNS}
      rows={patients}
      getRowKey={({ patientId }) => patientId}
      getRowClassName={(patient) =>
        `align-top ${hasReason(patient, ['urgentAlert']) ? 'bg-urgent/10' : 'hover:bg-raised/40'}`
      }
    />
  );
}
