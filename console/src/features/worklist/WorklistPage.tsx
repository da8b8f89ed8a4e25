import type { PatientOverview } from '@cleartide/core';
import { CircleCheck, ListFilter } from 'lucide-react';
import { useState } from 'react';
import { IconTile } from '../../components/Badge';
import { Button, LinkButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/QueryView';
import { SearchInput } from '../../components/SearchInput';
import { formatCount } from '../../lib/format';
import { useWorklist } from '../../queries/patients';
import { PatientSearchResults } from './PatientsPage';
import { PatientTable } from './PatientTable';
import { hasReason, WORKLIST_FILTERS, type WorklistFilter } from './worklistFilters';

function FilteredWorklist({ patients }: { patients: PatientOverview[] }) {
  const [activeFilter, setActiveFilter] = useState<WorklistFilter>();
  const applyFilter = ({ reasonTypes }: WorklistFilter) =>
    patients.filter((patient) => hasReason(patient, reasonTypes));
  const visiblePatients = activeFilter ? applyFilter(activeFilter) : patients;

  return (
    <>
      <div
        role="group"
        aria-label="Filter the worklist"
        className="grid grid-cols-[repeat(auto-fit,minmax(150px,1fr))] gap-3"
      >
        {WORKLIST_FILTERS.map((filter) => (
          <button
            key={filter.label}
            type="button"
            aria-pressed={filter === activeFilter}
            onClick={() => setActiveFilter(filter === activeFilter ? undefined : filter)}
            className="surface px-4 py-3 text-left hover:bg-raised aria-pressed:border-primary aria-pressed:bg-primary/10"
          >
            <span className="-mr-1 flex items-center justify-between text-title font-bold">
              {applyFilter(filter).length}
              <IconTile icon={filter.icon} tone={filter.tone} />
            </span>{' '}
            <span className="font-medium text-muted">{filter.label}</span>
          </button>
        ))}
      </div>
      <div className="surface">
        {activeFilter && (
          <div
            className={`flex items-center gap-3 py-2 pl-gutter pr-2 ${visiblePatients.length > 0 ? 'border-b' : ''}`}
          >
            <ListFilter size={16} className="text-primary-text" />
            <p role="status" className="flex-1">
              {activeFilter.label}: showing {visiblePatients.length} of{' '}
              {formatCount(patients.length, 'patient')}
            </p>
            <Button variant="quiet" size="small" onClick={() => setActiveFilter(undefined)}>
              Show all
            </Button>
          </div>
        )}
        {visiblePatients.length > 0 && <PatientTable label="Worklist" patients={visiblePatients} />}
      </div>
    </>
  );
}

export function WorklistPage() {
  const [search, setSearch] = useState('');
  const worklist = useWorklist();
  const patientCount = worklist.data?.length;

  return (
    <Page
      title="Worklist"
      description={
        patientCount
          ? `${formatCount(patientCount, 'patient')} to look at, most pressing first`
          : 'Who needs you now'
      }
      actions={<SearchInput label="Search all patients" value={search} onChange={setSearch} />}
    >
      {search.trim() ? (
        <PatientSearchResults search={search} />
      ) : (
        <QueryView
          query={worklist}
          subject="the worklist"
          empty={
            <div className="surface py-10">
              <EmptyState
                icon={CircleCheck}
                tone="good"
                title="Nobody is waiting"
                action={<LinkButton to="/patients">See all patients</LinkButton>}
              >
                New alerts, messages and gaps in recording appear here as they happen.
              </EmptyState>
            </div>
          }
        >
          {(patients) => <FilteredWorklist patients={patients} />}
        </QueryView>
      )}
    </Page>
  );
}
