import { findCurrentPrescription } from '@cleartide/core';
import { LinkButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { QueryView } from '../../components/QueryView';
import { useCareRecords } from '../../queries/careRecords';
import { usePatient } from '../patient/PatientRoute';
import { CareRecordCard } from './CareRecordCard';

export function CurrentPrescription() {
  const query = useCareRecords(usePatient().patientId);
  return (
    <QueryView query={query} subject="the current prescription" isCompact>
      {(records) => {
        const prescription = findCurrentPrescription(records);
        if (prescription) return <CareRecordCard record={prescription} isCurrent />;
        return (
          <Card
            title="No prescription yet"
            description="A prescription gives the patient a daily plan in the app."
            actions={
              <LinkButton size="small" to="care/new?prescription">
                Write one
              </LinkButton>
            }
          />
        );
      }}
    </QueryView>
  );
}
