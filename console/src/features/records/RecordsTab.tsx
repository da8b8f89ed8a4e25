import { dateSchema, type RecordKind } from '@cleartide/core';
import { ClipboardList } from 'lucide-react';
import { useNavigate, useSearchParams } from 'react-router';
import { LinkButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SegmentedControl } from '../../components/SegmentedControl';
import { PagedTable } from '../../components/Table';
import { formatter } from '../../lib/format';
import { useRecordList } from '../../queries/records';
import { usePatient } from '../patient/PatientRoute';
import { RECORD_COLUMNS } from './recordColumns';
import { getRecordsPath } from './recordsPath';

const KINDS: RecordKind[] = ['exchanges', 'vitals', 'labs'];
const KIND_LABELS: Record<RecordKind, string> = {
  exchanges: 'Dialysis',
  vitals: 'Vitals',
  labs: 'Labs',
};

function RecordTable<Kind extends RecordKind>({
  kind,
  day,
}: {
  kind: Kind;
  day: string | undefined;
}) {
  const query = useRecordList(kind, usePatient().patientId, day);
  const empty = (
    <EmptyState icon={ClipboardList} title={day ? 'No records on this day' : 'No records yet'}>
      What the patient enters in the app appears here as soon as it is sent.
    </EmptyState>
  );
  return <PagedTable query={query} label="Records" columns={RECORD_COLUMNS[kind]} empty={empty} />;
}

export function RecordsTab() {
  const { patientId } = usePatient();
  const navigate = useNavigate();
  const [searchParams] = useSearchParams();
  const kind = KINDS.find((option) => option === searchParams.get('kind')) ?? 'exchanges';
  const day = dateSchema.safeParse(searchParams.get('day')).data;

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
      <RecordTable key={kind} kind={kind} day={day} />
    </>
  );
}
