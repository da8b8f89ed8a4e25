import { useId } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { TextField } from '../../forms/fields';
import type { CareRecordControl } from './careRecordForm';
import { LabelPreview } from './LabelPreview';
import { RowList } from './RowList';

const COMMON_ROUTES = [
  'oral',
  'topical',
  'subcutaneous',
  'intravenous',
  'intraperitoneal',
  'nasal',
];
const EMPTY_MEDICATION = { name: '', genericName: '', dose: '', frequency: '', route: '' };

function MedicationRow({ control, index }: { control: CareRecordControl; index: number }) {
  const path = `medications.${index}` as const;
  const medication = useWatch({ control, name: 'medications' })[index] ?? EMPTY_MEDICATION;
  const routeListId = useId();

  return (
    <div className="space-y-3">
      <div className="grid gap-3 sm:grid-cols-2">
        <TextField control={control} name={`${path}.name`} label="Name" />
        <TextField
          control={control}
          name={`${path}.genericName`}
          label="Generic name"
          placeholder="With its salt and release form"
        />
      </div>
      <div className="grid gap-3 sm:grid-cols-3">
        <TextField control={control} name={`${path}.dose`} label="Dose" />
        <TextField control={control} name={`${path}.frequency`} label="Frequency" />
        <TextField
          control={control}
          name={`${path}.route`}
          label="Route"
          placeholder="Optional"
          list={routeListId}
        />
      </div>
      <datalist id={routeListId}>
        {COMMON_ROUTES.map((route) => (
          <option key={route} value={route} />
        ))}
      </datalist>
      <div role="status" className="flex items-baseline gap-2 text-caption">
        <span className="shrink-0 text-muted">Opens in the app:</span>
        <LabelPreview medication={medication} />
      </div>
    </div>
  );
}

export function MedicationFields({ control }: { control: CareRecordControl }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'medications' });
  const { errors } = useFormState({ control });
  return (
    <RowList
      title="Medications"
      description="List everything the patient should take. For the right label, give the salt and release form in the generic name, as in “metoprolol succinate” or “nifedipine ER”."
      rowName="Medication"
      rows={fields}
      error={errors.medications}
      onAdd={() => append(EMPTY_MEDICATION)}
      onRemove={remove}
    >
      {(index) => <MedicationRow control={control} index={index} />}
    </RowList>
  );
}
