import { BAG_STRENGTHS } from '@cleartide/core';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { SelectField, TextField } from '../../forms/fields';
import { formatter } from '../../lib/format';
import type { CareRecordControl } from './careRecordForm';
import { RowList } from './RowList';

export function ExchangeFields({ control }: { control: CareRecordControl }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'exchanges' });
  const lastExchange = useWatch({ control, name: 'exchanges' }).at(-1);
  const { errors } = useFormState({ control });

  return (
    <RowList
      title="The day’s exchanges"
      description="Optional. The app uses this list for today’s plan and reminders, and to fill in the bag and volume."
      rowName="Exchange"
      rows={fields}
      error={errors.exchanges}
      onAdd={() => append({ strengthPct: '', fillMl: '', ...lastExchange, time: '' })}
      onRemove={remove}
    >
      {(index) => (
        <div className="grid gap-3 sm:grid-cols-3">
          <TextField control={control} name={`exchanges.${index}.time`} label="Time" type="time" />
          <SelectField control={control} name={`exchanges.${index}.strengthPct`} label="Bag">
            <option value="">Choose a bag</option>
            {BAG_STRENGTHS.map((strength) => (
              <option key={strength} value={strength}>
                {formatter.formatBag(strength)}
              </option>
            ))}
          </SelectField>
          <TextField
            control={control}
            name={`exchanges.${index}.fillMl`}
            label="Fill"
            unit="mL"
            inputMode="numeric"
          />
        </div>
      )}
    </RowList>
  );
}
