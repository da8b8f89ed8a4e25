import {
  createPastDateTimeSchema,
  machineLinkInputSchema,
  systemClock,
  type MachineLinkInput,
} from '@cleartide/core';
import { z } from 'zod';
import { TextField } from '../../forms/fields';
import { FormDialog } from '../../forms/Form';
import { requireConfirmation, useSubmitForm } from '../../forms/useSubmitForm';
import { getNowMs } from '../../lib/clock';
import { formatInstant, formatter, toLocalDateTime } from '../../lib/format';
import { findMachineHolder, setMachine } from '../../queries/patients';
import { usePatient } from './PatientRoute';

const machineFormSchema = machineLinkInputSchema.extend({
  since: z
    .string()
    .transform((text) => (text ? toLocalDateTime(text) : null))
    .pipe(createPastDateTimeSchema({ ...systemClock, getNowMs }).nullable()),
});

export function MachineDialog({ onClose }: { onClose: () => void }) {
  const { patientId, profile } = usePatient();

  /** Asks before taking the serial from another patient. The server requires `since` for that. */
  async function confirmHandover(link: MachineLinkInput): Promise<MachineLinkInput> {
    const holder = await findMachineHolder(link.machineSerial);
    if (!holder || holder.patientId === patientId) return link;

    const since = link.since ?? new Date(getNowMs()).toISOString();
    await requireConfirmation({
      title: `Take this machine from ${holder.displayName}?`,
      message: `${holder.machineSerial} is linked to ${holder.displayName}, born ${formatter.formatDate(holder.birthDate)}. Sessions that start after the handover (${formatInstant(since)}) will go to ${profile.displayName} instead.`,
      confirmLabel: 'Hand over machine',
      isDestructive: true,
    });
    return { ...link, since };
  }

  const form = useSubmitForm({
    schema: machineFormSchema,
    defaultValues: { machineSerial: '', since: '' },
    save: async (link) => setMachine(patientId, await confirmHandover(link)),
    successMessage: 'Machine linked.',
    onSaved: onClose,
  });

  return (
    <FormDialog
      form={form}
      title="Link a machine"
      description={`Its sessions will go to the record of ${profile.displayName}.`}
      submitLabel="Link machine"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="machineSerial"
        label="Serial number"
        spellCheck={false}
      />
      <TextField
        control={form.control}
        name="since"
        type="datetime-local"
        label="In use since"
        hint="Optional, on your clock. Left empty, the last 24 hours count, or a handover takes effect now."
      />
    </FormDialog>
  );
}
