import {
  createExchangeFormSchema,
  EFFLUENTS,
  getClockTime,
  listExchangeWarnings,
  suggestBag,
} from '@cleartide/core';
import { useState } from 'react';
import { BagField, EffluentAdvice, LiveUf } from '../../components/entry/ExchangeFields';
import { useEditedRecord } from '../../components/entry/useEditedRecord';
import { useEntryForm } from '../../components/entry/useEntryForm';
import { useEntrySubmit } from '../../components/entry/useEntrySubmit';
import {
  FormChoiceField,
  FormDateTimeField,
  FormScreen,
  FormTextField,
} from '../../components/form';
import { Columns } from '../../components/ui';
import { useServices } from '../../hooks/contexts';
import { useExchangePlan } from '../../hooks/queries/useCareRecords';
import { useRecordsReader } from '../../hooks/queries/useRecords';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import type { ScreenProps } from '../../navigation/routes';

export function ExchangeEntryScreen({ route }: ScreenProps<'ExchangeEntry'>) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { clock } = useServices();
  const { original, rejectedFields, saveRecord } = useEditedRecord('exchanges', route.params?.id);
  const readSessions = useRecordsReader('exchanges');
  const plan = useExchangePlan();
  const getSuggestion = () =>
    original ? undefined : suggestBag(plan, readSessions().records, getClockTime(clock.getNow()));
  const [suggestion] = useState(getSuggestion);

  // Drain and effluent are what the patient has just observed, so they are never prefilled.
  function getDefaultValues() {
    const bag = original ?? getSuggestion();
    return {
      startedAt: original?.startedAt ?? clock.getNow(),
      strengthPct: bag?.strengthPct ?? undefined,
      fillMl: String(bag?.fillMl ?? ''),
      drainMl: String(original?.drainMl ?? ''),
      effluent: original?.effluent ?? undefined,
      notes: original?.notes ?? '',
    };
  }

  const form = useEntryForm(() => createExchangeFormSchema(clock), getDefaultValues);
  const submission = useEntrySubmit(form, {
    rejectedFields,
    listWarnings: (values) => listExchangeWarnings(values, formatter),
    save: saveRecord,
  });

  return (
    <FormScreen
      title={t(original ? 'records.edit.exchanges' : 'records.add.exchanges')}
      form={form}
      submission={submission}
    >
      <Columns>
        <FormTextField
          name="fillMl"
          label={t('exchange.fill')}
          unit="mL"
          inputMode="numeric"
          selectTextOnFocus
          autoFocus={!original && !suggestion}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('drainMl')}
        />
        <FormTextField
          name="drainMl"
          label={t('exchange.drain')}
          unit="mL"
          inputMode="numeric"
          autoFocus={suggestion !== undefined}
        />
      </Columns>
      <LiveUf />
      <FormChoiceField
        name="effluent"
        label={t('exchange.effluentQuestion')}
        options={EFFLUENTS.map((value) => ({ value, label: t(`effluent.${value}`) }))}
      />
      <EffluentAdvice />
      <BagField hint={suggestion && t(`exchange.origin.${suggestion.origin}`)} />
      <FormDateTimeField name="startedAt" />
      <FormTextField name="notes" label={t('exchange.notesOptional')} multiline />
    </FormScreen>
  );
}
