import { createTypedNumberSchema, listVitalsWarnings, weightSchema } from '@cleartide/core';
import { Weight } from 'lucide-react';
import { z } from 'zod';
import { IconTile } from '../../components/Badge';
import { DialogButton } from '../../components/DialogButton';
import { TextField } from '../../forms/fields';
import { FormDialog } from '../../forms/Form';
import { requireConfirmation, useSubmitForm } from '../../forms/useSubmitForm';
import { formatter } from '../../lib/format';
import { setDryWeight } from '../../queries/patients';
import { usePatient } from '../patient/PatientRoute';

const dryWeightFormSchema = z.object({
  dryWeightKg: createTypedNumberSchema('decimal', weightSchema),
});

/** A mistyped dry weight would silence the weight alert, so a large change is confirmed. */
async function confirmUnlikelyChange(weightKg: number, previousWeightKg: number): Promise<void> {
  const vitals = { weightKg, glucoseMmol: null, urineMl: null };
  const [message] = listVitalsWarnings(vitals, previousWeightKg, formatter);
  if (message)
    await requireConfirmation({ title: 'Is this right?', message, confirmLabel: 'Yes, save it' });
}

function DryWeightDialog({ onClose }: { onClose: () => void }) {
  const { patientId, profile } = usePatient();
  const form = useSubmitForm({
    schema: dryWeightFormSchema,
    defaultValues: { dryWeightKg: formatter.formatInput('weight', profile.dryWeightKg) },
    async save({ dryWeightKg }) {
      await confirmUnlikelyChange(dryWeightKg, profile.dryWeightKg);
      await setDryWeight(patientId, dryWeightKg);
    },
    successMessage: 'Dry weight saved.',
    onSaved: onClose,
  });

  return (
    <FormDialog
      form={form}
      title="Change dry weight"
      description="Once the clinic sets it, the patient can no longer change it. The latest weight is checked again when you save."
      submitLabel="Save dry weight"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="dryWeightKg"
        label="Dry weight"
        unit="kg"
        inputMode="decimal"
      />
    </FormDialog>
  );
}

export function DryWeightCard() {
  const { dryWeightKg, dryWeightSetBy } = usePatient().profile;
  return (
    <div className="surface flex flex-wrap items-center gap-4 px-gutter py-4">
      <IconTile icon={Weight} tone="good" isLarge />
      <div className="flex-1">
        <p className="text-caption font-medium text-muted">
          Dry weight, set by the {dryWeightSetBy}
        </p>
        <p className="text-title font-bold">{formatter.formatMeasurement('weight', dryWeightKg)}</p>
      </div>
      <DialogButton renderDialog={(onClose) => <DryWeightDialog onClose={onClose} />}>
        Change dry weight
      </DialogButton>
    </div>
  );
}
