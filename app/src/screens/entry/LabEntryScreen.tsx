import { createLabFormSchema, listLabWarnings, MAX_LAB_ROWS } from '@cleartide/core';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { LabPhotoField } from '../../components/entry/LabPhotoField';
import { LabRowFields } from '../../components/entry/LabRowFields';
import { useEditedRecord } from '../../components/entry/useEditedRecord';
import { useEntryForm } from '../../components/entry/useEntryForm';
import { useEntrySubmit } from '../../components/entry/useEntrySubmit';
import { FormDateField, FormScreen } from '../../components/form';
import { Button } from '../../components/ui';
import { useAccount, usePatient, useServices } from '../../hooks/contexts';
import { useLabPhoto } from '../../hooks/queries/usePhoto';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { PlusIcon } from '../../theme/icons';

const EMPTY_ROW = { test: '', value: '', unit: '' };

/** The server names the fields of one lab. In the form they belong to its first row. */
function mapToFormFields(fields: Record<string, string>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(fields).map(([name, message]) => [
      name === 'sampledOn' ? name : `rows.0.${name}`,
      message,
    ])
  );
}

export function LabEntryScreen({ route }: ScreenProps<'LabEntry'>) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { clock } = useServices();
  const { outbox } = useAccount();
  const patientId = usePatient().profile.userId;
  const { original, rejectedFields, saveRecord } = useEditedRecord('labs', route.params?.id);
  const originalPhoto = useLabPhoto(original);
  const [photoChange, setPhotoChange] = useState<{ dataUri: string | undefined }>();
  // Kept between attempts, so that saving again after a partial failure doubles no row.
  const rowIds = useRef(original ? [original.id] : []);

  const form = useEntryForm(
    () => createLabFormSchema(clock),
    () => ({
      sampledOn: original?.sampledOn ?? clock.getToday(),
      rows: [
        original
          ? {
              test: original.test,
              value: formatter.formatLabInput(original.value),
              unit: original.unit,
            }
          : EMPTY_ROW,
      ],
    })
  );
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'rows' });

  const submission = useEntrySubmit(form, {
    rejectedFields: rejectedFields && mapToFormFields(rejectedFields),
    hasOtherChanges: photoChange !== undefined,
    listWarnings: ({ rows }) => rows.flatMap((row) => listLabWarnings(row, formatter)),
    save({ sampledOn, rows }) {
      const labIds = rows.map((_row, index) => (rowIds.current[index] ??= randomUUID()));
      rows.forEach((row, index) => saveRecord({ ...row, sampledOn }, labIds[index]));
      if (photoChange) outbox.add('labPhoto', { patientId, labIds }, photoChange.dataUri);
    },
  });

  const changedPhoto = photoChange?.dataUri ? { dataUri: photoChange.dataUri } : undefined;
  return (
    <FormScreen
      title={t(original ? 'records.edit.labs' : 'records.add.labs')}
      form={form}
      submission={submission}
    >
      <FormDateField name="sampledOn" label={t('lab.sampleDate')} />
      {fields.map(({ id }, index) => (
        <LabRowFields
          key={id}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {!original && fields.length < MAX_LAB_ROWS && (
        <Button
          variant="secondary"
          icon={PlusIcon}
          label={t('lab.addRow')}
          onPress={() => append(EMPTY_ROW, { shouldFocus: false })}
        />
      )}
      <LabPhotoField
        photo={photoChange ? changedPhoto : originalPhoto}
        onChange={(dataUri) => setPhotoChange({ dataUri })}
      />
    </FormScreen>
  );
}
