import {
  createVitalsFormSchema,
  listVitalsWarnings,
  VITAL_FIELDS,
  type Measure,
  type VitalField,
} from '@cleartide/core';
import { useFormContext } from 'react-hook-form';
import { useEditedRecord } from '../../components/entry/useEditedRecord';
import { useEntryForm } from '../../components/entry/useEntryForm';
import { useEntrySubmit } from '../../components/entry/useEntrySubmit';
import { FormDateTimeField, FormScreen, FormTextField } from '../../components/form';
import { Columns, Text } from '../../components/ui';
import { usePatient, useServices } from '../../hooks/contexts';
import { useRecordsReader } from '../../hooks/queries/useRecords';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import type { ScreenProps } from '../../navigation/routes';

const WHOLE_NUMBER_FIELDS: VitalField[] = ['systolic', 'diastolic', 'pulse', 'urineMl'];
const AUTO_ADVANCE_FIELDS: VitalField[] = ['systolic', 'diastolic', 'pulse'];
/** A pressure or pulse to which no further digit could be added. */
const COMPLETE_VALUE_PATTERN = /^([3-9]\d|[12]\d\d)$/;

function VitalInput({
  name,
  measure,
  autoFocus,
}: {
  name: VitalField;
  measure: Measure;
  autoFocus?: boolean;
}) {
  const t = useTranslate();
  const { getUnit } = useFormatter();
  const { setFocus, getValues } = useFormContext();
  const nextField = VITAL_FIELDS[VITAL_FIELDS.indexOf(name) + 1];
  const focusNextField = () => nextField && setFocus(nextField);

  function advanceWhenComplete(text: string) {
    const isTyping = text.length === String(getValues(name)).length + 1;
    if (isTyping && AUTO_ADVANCE_FIELDS.includes(name) && COMPLETE_VALUE_PATTERN.test(text))
      focusNextField();
  }

  return (
    <FormTextField
      name={name}
      label={t(`measure.${measure}`)}
      unit={getUnit(measure)}
      inputMode={WHOLE_NUMBER_FIELDS.includes(name) ? 'numeric' : 'decimal'}
      autoFocus={autoFocus}
      enterKeyHint={nextField ? 'next' : 'done'}
      submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={focusNextField}
      onChangeText={advanceWhenComplete}
    />
  );
}

export function VitalsEntryScreen({ route }: ScreenProps<'VitalsEntry'>) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { clock } = useServices();
  const { profile } = usePatient();
  const { original, rejectedFields, saveRecord } = useEditedRecord('vitals', route.params?.id);
  const readVitals = useRecordsReader('vitals');
  const getPreviousWeightKg = () =>
    original?.weightKg ??
    readVitals().records.find(({ weightKg }) => weightKg !== null)?.weightKg ??
    profile.dryWeightKg;

  const { formatInput } = formatter;
  const form = useEntryForm(
    () => createVitalsFormSchema(clock, formatter, original),
    () => ({
      takenAt: original?.takenAt ?? clock.getNow(),
      systolic: formatInput('systolic', original?.systolic),
      diastolic: formatInput('diastolic', original?.diastolic),
      pulse: formatInput('pulse', original?.pulse),
      weightKg: formatInput('weight', original?.weightKg),
      tempC: formatInput('temperature', original?.tempC),
      urineMl: formatInput('urine', original?.urineMl),
      glucoseMmol: formatInput('glucose', original?.glucoseMmol),
    })
  );
  const submission = useEntrySubmit(form, {
    rejectedFields,
    listWarnings: (values) => listVitalsWarnings(values, getPreviousWeightKg(), formatter),
    save: saveRecord,
  });

  return (
    <FormScreen
      title={t(original ? 'records.edit.vitals' : 'records.add.vitals')}
      form={form}
      submission={submission}
    >
      <Text tone="muted">{t('form.vitalsHint')}</Text>
      <Columns>
        <VitalInput name="systolic" measure="systolic" autoFocus={!original} />
        <VitalInput name="diastolic" measure="diastolic" />
      </Columns>
      <Columns>
        <VitalInput name="pulse" measure="pulse" />
        <VitalInput name="weightKg" measure="weight" />
      </Columns>
      <Columns>
        <VitalInput name="tempC" measure="temperature" />
        <VitalInput name="urineMl" measure="urine" />
      </Columns>
      <VitalInput name="glucoseMmol" measure="glucose" />
      <FormDateTimeField name="takenAt" />
    </FormScreen>
  );
}
