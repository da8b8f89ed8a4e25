import type { AuditEntry } from '@cleartide/core';
import { History } from 'lucide-react';
import { Link } from 'react-router';
import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { PagedTable, type Column } from '../../components/Table';
import { formatInstant } from '../../lib/format';
import { useAuditTrail } from '../../queries/clinic';
import { usePatient } from '../patient/PatientRoute';

const COLUMNS: Column<AuditEntry>[] = [
  {
    header: 'When',
    className: 'w-52 whitespace-nowrap',
    renderCell: ({ createdAt }) => formatInstant(createdAt),
  },
  { header: 'Who', className: 'user-text', renderCell: ({ staffName }) => staffName },
  {
    header: 'Action',
    className: 'w-28',
    renderCell: ({ action }) =>
      action === 'changed' ? <Badge tone="primary">Changed</Badge> : <Badge>Viewed</Badge>,
  },
  { header: 'What', renderCell: ({ description }) => description },
];

const PATIENT_COLUMN: Column<AuditEntry> = {
  header: 'Patient',
  renderCell: ({ patientId, patientName }) =>
    patientId && (
      <Link to={`/patients/${patientId}/audit`} className="link user-text">
        {patientName}
      </Link>
    ),
};

function AuditTable({ patientId }: { patientId?: string }) {
  return (
    <PagedTable
      query={useAuditTrail(patientId)}
      label="Audit trail"
      columns={patientId ? COLUMNS : [...COLUMNS, PATIENT_COLUMN]}
      empty={
        <EmptyState icon={History} title="Nothing recorded yet">
          An entry is added whenever staff view or change something.
        </EmptyState>
      }
    />
  );
}

export function AuditTab() {
  return <AuditTable patientId={usePatient().patientId} />;
}

export function AuditPage() {
  return (
    <Page
      title="Audit trail"
      description="Who viewed or changed what. Repeated views are listed once every ten minutes."
    >
      <AuditTable />
    </Page>
  );
}
