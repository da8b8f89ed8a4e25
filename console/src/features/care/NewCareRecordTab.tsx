import { CARE_RECORD_TYPES, findCurrentPrescription, type CareRecord } from '@cleartide/core';
import { useWatch } from 'react-hook-form';
import { useNavigate, useSearchParams } from 'react-router';
import { Button, LinkButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { SegmentedControl } from '../../components/SegmentedControl';
import { showToast } from '../../components/Toasts';
import { TextAreaField } from '../../forms/fields';
import { Form, FormError, SubmitButton } from '../../forms/Form';
import { useIdempotencyKey } from '../../forms/useIdempotencyKey';
import { useSubmitForm } from '../../forms/useSubmitForm';
import { formatInstant, formatter } from '../../lib/format';
import { postCareRecord, useCareRecords } from '../../queries/careRecords';
import { PatientAside } from '../patient/PatientAside';
import { usePatient } from '../patient/PatientRoute';
import { careRecordFormSchema, copyPrescription, EMPTY_PRESCRIPTION } from './careRecordForm';
import { ExchangeFields } from './ExchangeFields';
import { MedicationFields } from './MedicationFields';

/** With `?prescription` in the address, the form opens as a copy of `currentPrescription`. */
function CareRecordForm({ currentPrescription }: { currentPrescription: CareRecord | undefined }) {
  const { patientId, profile } = usePatient();
  const navigate = useNavigate();
  const opensAsPrescription = useSearchParams()[0].has('prescription');
  const sendOnce = useIdempotencyKey();
  const listPath = `/patients/${patientId}/care`;

  const form = useSubmitForm({
    schema: careRecordFormSchema,
    defaultValues: {
      type: opensAsPrescription ? 'prescription' : 'followup',
      body: '',
      ...(opensAsPrescription && currentPrescription
        ? copyPrescription(currentPrescription)
        : EMPTY_PRESCRIPTION),
    },
    save: (record) => sendOnce(record, (id) => postCareRecord(patientId, { ...record, id })),
    onSaved({ type }) {
      showToast(`${formatter.translate(`careType.${type}`)} posted for ${profile.displayName}.`);
      void navigate(listPath, { replace: true });
    },
    draftKey: `careRecord/${patientId}`,
  });
  const { control } = form;
  const [type, regimen, exchanges, medications] = useWatch({
    control,
    name: ['type', 'regimen', 'exchanges', 'medications'],
  });
  const isPrescription = type === 'prescription';
  const hasOrders = regimen !== '' || exchanges.length + medications.length > 0;

  function startFromPrescription(prescription: CareRecord) {
    form.reset(
      { ...form.getValues(), ...copyPrescription(prescription) },
      { keepDefaultValues: true }
    );
  }

  return (
    <Form form={form}>
      <SegmentedControl
        label="Type of record"
        options={CARE_RECORD_TYPES}
        value={type}
        formatOption={(option) => formatter.translate(`careType.${option}`)}
        onChange={(option) => form.setValue('type', option)}
      />
      {isPrescription && currentPrescription && (
        <Notice
          tone="primary"
          action={
            !hasOrders && (
              <Button size="small" onClick={() => startFromPrescription(currentPrescription)}>
                Start from the current one
              </Button>
            )
          }
        >
          This will replace the current prescription (
          {formatInstant(currentPrescription.publishedAt)}).
        </Notice>
      )}
      {isPrescription && (
        <>
          <TextAreaField control={control} name="regimen" label="Regimen" rows={2} />
          <ExchangeFields control={control} />
          <MedicationFields control={control} />
          <hr />
        </>
      )}
      <TextAreaField
        control={control}
        name="body"
        label="Note"
        rows={isPrescription ? 3 : 10}
        placeholder={isPrescription ? 'Optional. Say what changed and why.' : undefined}
      />
      <FormError form={form} />
      <div className="flex justify-end gap-2">
        <LinkButton to={listPath}>Cancel</LinkButton>
        <SubmitButton form={form}>
          Post {formatter.translate(`careType.${type}`).toLowerCase()}
        </SubmitButton>
      </div>
    </Form>
  );
}

export function NewCareRecordTab() {
  const query = useCareRecords(usePatient().patientId);
  // A cached list may predate a colleague's prescription, so the form waits for a fresh one.
  const freshQuery = { ...query, data: query.isFetchedAfterMount ? query.data : undefined };
  return (
    <div className="grid items-start gap-4 xl:grid-cols-[minmax(0,1fr)_260px]">
      <Card
        title="New care record"
        description="The patient and their linked family can read it as soon as you post it."
      >
        <QueryView query={freshQuery} subject="the current prescription">
          {(records) => <CareRecordForm currentPrescription={findCurrentPrescription(records)} />}
        </QueryView>
      </Card>
      <div className="xl:sticky xl:top-[138px]">
        <PatientAside />
      </div>
    </div>
  );
}
