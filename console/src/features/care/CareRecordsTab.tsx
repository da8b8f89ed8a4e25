import { CARE_RECORD_TYPES, findCurrentPrescription, type CareRecord } from '@cleartide/core';
import { NotebookPen } from 'lucide-react';
import { useState } from 'react';
import { LinkButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatter } from '../../lib/format';
import { useCareRecords } from '../../queries/careRecords';
import { usePatient } from '../patient/PatientRoute';
import { CareRecordCard } from './CareRecordCard';

const TYPE_FILTERS = ['all', ...CARE_RECORD_TYPES] as const;
type TypeFilter = (typeof TYPE_FILTERS)[number];

/** Lists the current prescription first, then the other records, newest first. */
function CareRecordList({
  records,
  typeFilter,
}: {
  records: CareRecord[];
  typeFilter: TypeFilter;
}) {
  const currentPrescription = findCurrentPrescription(records);
  const visibleRecords = records
    .filter(({ type }) => typeFilter === 'all' || type === typeFilter)
    .sort(
      (first, second) =>
        Number(second === currentPrescription) - Number(first === currentPrescription)
    );

  if (visibleRecords.length === 0) {
    return (
      <div className="surface">
        <EmptyState
          icon={NotebookPen}
          title={typeFilter === 'all' ? 'No care records yet' : 'None of this type yet'}
          action={<LinkButton to="new">Write one</LinkButton>}
        >
          Follow-ups, assessments, prescriptions and advice appear in the patient’s app.
        </EmptyState>
      </div>
    );
  }
  return visibleRecords.map((record) => (
    <CareRecordCard key={record.id} record={record} isCurrent={record === currentPrescription} />
  ));
}

export function CareRecordsTab() {
  const query = useCareRecords(usePatient().patientId);
  const [typeFilter, setTypeFilter] = useState<TypeFilter>('all');
  return (
    <>
      <SegmentedControl
        label="Type of record"
        options={TYPE_FILTERS}
        value={typeFilter}
        formatOption={(option) =>
          option === 'all' ? 'All' : formatter.translate(`careType.${option}`)
        }
        onChange={setTypeFilter}
      />
      <QueryView query={query} subject="the care records">
        {(records) => <CareRecordList records={records} typeFilter={typeFilter} />}
      </QueryView>
    </>
  );
}
