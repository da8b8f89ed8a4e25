import { SearchX, Users } from 'lucide-react';
import { useState } from 'react';
import { LinkButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/QueryView';
import { SearchInput } from '../../components/SearchInput';
import { formatCount } from '../../lib/format';
import { useDebouncedValue } from '../../lib/useDebouncedValue';
import { usePatientSearch } from '../../queries/patients';
import { PatientTable } from './PatientTable';

export function PatientSearchResults({ search }: { search: string }) {
  const debouncedSearch = useDebouncedValue(search.trim());
  const query = usePatientSearch(debouncedSearch);
  const empty = debouncedSearch ? (
    <EmptyState icon={SearchX} title={`No patient matches “${debouncedSearch}”`}>
      Try part of a name, an e-mail address, a phone number or a machine serial.
    </EmptyState>
  ) : (
    <EmptyState
      icon={Users}
      title="No patients yet"
      action={<LinkButton to="/settings">Show the join code</LinkButton>}
    >
      Patients appear here once they enter your clinic’s join code in the app.
    </EmptyState>
  );

  return (
    <div className="surface">
      <p role="status" className="sr-only">
        {query.data && `${formatCount(query.data.length, 'patient')} found`}
      </p>
      <QueryView query={query} subject="the patients" empty={empty}>
        {(patients) => <PatientTable label="Patients" patients={patients} />}
      </QueryView>
    </div>
  );
}

export function PatientsPage() {
  const [search, setSearch] = useState('');
  return (
    <Page
      title="Patients"
      description="Everyone at your clinic, by name"
      actions={<SearchInput label="Search all patients" value={search} onChange={setSearch} />}
    >
      <PatientSearchResults search={search} />
    </Page>
  );
}
