import { clinicInputSchema, type Clinic } from '@cleartide/core';
import { Card, DetailList } from '../../components/Card';
import { DialogButton } from '../../components/DialogButton';
import { TextField } from '../../forms/fields';
import { FormDialog } from '../../forms/Form';
import { useSubmitForm } from '../../forms/useSubmitForm';
import { saveClinic } from '../../queries/clinic';

function ClinicDialog({
  clinic: { name, phone },
  onClose,
}: {
  clinic: Clinic;
  onClose: () => void;
}) {
  const form = useSubmitForm({
    schema: clinicInputSchema,
    defaultValues: { name, phone },
    save: saveClinic,
    successMessage: 'Clinic saved.',
    onSaved: onClose,
  });
  return (
    <FormDialog
      form={form}
      title="Edit clinic"
      description="Patients and family see the change at once."
      submitLabel="Save"
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label="Clinic name" />
      <TextField
        control={form.control}
        name="phone"
        label="Phone number"
        type="tel"
        hint="Use a number that is answered day and night."
      />
    </FormDialog>
  );
}

export function ClinicCard({ clinic }: { clinic: Clinic }) {
  return (
    <Card
      title="Clinic"
      description="The app’s Call clinic button dials this number."
      actions={
        <DialogButton
          size="small"
          renderDialog={(onClose) => <ClinicDialog clinic={clinic} onClose={onClose} />}
        >
          Edit clinic
        </DialogButton>
      }
    >
      <DetailList details={{ Name: clinic.name, Phone: clinic.phone }} />
    </Card>
  );
}
