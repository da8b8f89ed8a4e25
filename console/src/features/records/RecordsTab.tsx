import { dateSchema, type RecordKind } from '@cleartide/core';
import { ClipboardList } from 'lucide-react';
import type { ReactNode } from 'react';
import { useNavigate, useSearchParams } from 'react-router';
import { LinkButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SegmentedControl } from '../../components/SegmentedControl';
import { PagedTable } from '../../components/Table';
import { formatter } from '../../lib/format';
import { useRecordList } from '../../queries/records';
import { usePatient } from '../patient/PatientRoute';
import { groupLabPanels, LAB_PANEL_COLUMNS } from './labPanels';
import { EXCHANGE_COLUMNS, VITAL_COLUMNS } from './recordColumns';
import { getRecordsPath } from './recordsPath';

const KINDS: RecordKind[] = ['exchanges', 'vitals', 'labs'];
const KIND_LABELS: Record<RecordKind, string> = {
  exchanges: 'Dialysis',
  vitals: 'Vitals',
  labs: 'Labs',
};

interface RecordTableProps {
  patientId: string;
  day: string | undefined;
  label: string;
  empty: ReactNode;
}

function ExchangeTable({ patientId, day, ...tableProps }: RecordTableProps) {
  const query = useRecordList('exchanges', patientId, day);
  return <PagedTable {...tableProps} query={query} columns={EXCHANGE_COLUMNS} />;
}

function VitalTable({ patientId, day, ...tableProps }: RecordTableProps) {
  const query = useRecordList('vitals', patientId, day);
  return <PagedTable {...tableProps} query={query} columns={VITAL_COLUMNS} />;
}

function LabTable({ patientId, day, ...tableProps }: RecordTableProps) {
  const query = useRecordList('labs', patientId, day);
  const panelQuery = { ...query, data: query.data && groupLabPanels(query.data) };
  return <PagedTable {...tableProps} query={panelQuery} columns={LAB_PANEL_COLUMNS} />;
}

const TABLES_BY_KIND = { exchanges: ExchangeTable, vitals: VitalTable, labs: LabTable };

export function RecordsTab() {
  const { patientId } = usePatient();
  const navigate = useNavigate();
  const [searchParams] = useSearchParams();
  const kind = KINDS.find((option) => option === searchParams.get('kind')) ?? 'exchanges';
  const day = dateSchema.safeParse(searchParams.get('day')).data;
  const RecordTable = TABLES_BY_KIND[kind];
  const empty = (
    <EmptyState icon={ClipboardList} title={day ? 'No records on this day' : 'No records yet'}>
      What the patient enters in the app appears here as soon as it is sent.
    </EmptyState>
  );

  return (
    <>
      <div className="flex flex-wrap items-center justify-between gap-3">
        <SegmentedControl
          label="Kind of record"
          options={KINDS}
          value={kind}
          formatOption={(option) => KIND_LABELS[option]}
          onChange={(option) =>
            navigate(getRecordsPath(patientId, option, day), { replace: true, flushSync: true })
          }
        />
        {day && (
          <p className="flex items-center gap-3 font-medium">
            Only {formatter.formatDate(day)}
            <LinkButton size="small" to={getRecordsPath(patientId, kind)}>
              Show all days
            </LinkButton>
          </p>
        )}
      </div>
      <RecordTable patientId={patientId} day={day} label="Records" empty={empty} />
    </>
  );
}
