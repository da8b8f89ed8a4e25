import {
  findLabTest,
  getLastLabUnit,
  isLabTest,
  LAB_TESTS,
  listLabUnits,
  type LabTest,
} from '@cleartide/core';
import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useRecordsReader } from '../../hooks/queries/useRecords';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import { ChevronDownIcon, XIcon } from '../../theme/icons';
import { FormChoiceField, FormTextField } from '../form';
import { Button, Callout, Card, Dialog, Field, PickerButton, RadioList, TextField } from '../ui';

const OTHER_TEST = 'other';
type TestChoice = LabTest | typeof OTHER_TEST;

interface TestPickerProps {
  value: TestChoice | undefined;
  error: string | undefined;
  onChange: (choice: TestChoice) => void;
}

function TestPicker({ value, error, onChange }: TestPickerProps) {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const options: { value: TestChoice; label: string }[] = [
    ...LAB_TESTS.map((test) => ({ value: test, label: t(`measure.${test}`) })),
    { value: OTHER_TEST, label: t('lab.other') },
  ];

  function chooseTest(choice: TestChoice) {
    setIsOpen(false);
    if (choice !== value) onChange(choice);
  }

  return (
    <Field label={t('lab.test')} error={error}>
      <PickerButton
        label={t('lab.test')}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={t('lab.chooseTest')}
        icon={ChevronDownIcon}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={t('lab.chooseTest')} onDismiss={() => setIsOpen(false)}>
          <RadioList label={t('lab.test')} options={options} value={value} onChange={chooseTest} />
          <Button variant="link" label={t('common.cancel')} onPress={() => setIsOpen(false)} />
        </Dialog>
      )}
    </Field>
  );
}

/** One test, value and unit of the lab form. */
export function LabRowFields({
  index,
  onRemove,
}: {
  index: number;
  onRemove: (() => void) | undefined;
}) {
  const t = useTranslate();
  const { formatLabUnit } = useFormatter();
  const readLabs = useRecordsReader('labs');
  const { setValue, clearErrors } = useFormContext();
  const unitName = `rows.${index}.unit`;
  const { field, fieldState } = useController({ name: `rows.${index}.test` });
  const unit = String(useWatch({ name: unitName }));
  const test = String(field.value);
  const testError = fieldState.error?.message;
  const [isOther, setIsOther] = useState(test !== '' && !isLabTest(test));

  const listedTest = !isOther && isLabTest(test) ? test : undefined;
  const suggestedTest = isOther ? findLabTest(test) : undefined;
  const units = listedTest ? listLabUnits(listedTest) : [];

  function chooseTest(choice: TestChoice) {
    setIsOther(choice === OTHER_TEST);
    field.onChange(choice === OTHER_TEST ? '' : choice);
    setValue(unitName, choice === OTHER_TEST ? '' : getLastLabUnit(readLabs().records, choice));
    clearErrors(unitName);
  }

  return (
    <Card className="gap-4">
      <TestPicker
        value={isOther ? OTHER_TEST : listedTest}
        error={isOther ? undefined : testError}
        onChange={chooseTest}
      />
      {isOther && (
        <TextField
          label={t('lab.testName')}
          hint={suggestedTest ? undefined : t('lab.notMonitoredHint')}
          error={testError}
          value={test}
          onChangeText={field.onChange}
        />
      )}
      {suggestedTest && (
        <Callout
          tone="primary"
          message={t('lab.listedTestHint', { name: t(`measure.${suggestedTest}`) })}
        >
          <Button
            label={t('lab.useListedTest', { name: t(`measure.${suggestedTest}`) })}
            onPress={() => chooseTest(suggestedTest)}
          />
        </Callout>
      )}
      <FormTextField
        name={`rows.${index}.value`}
        label={t('lab.value')}
        inputMode="decimal"
        unit={units.length === 1 ? formatLabUnit(unit) : undefined}
      />
      {units.length > 1 && (
        <FormChoiceField
          name={unitName}
          label={t('lab.unit')}
          options={units.map((value) => ({ value, label: value }))}
        />
      )}
      {isOther && (
        <FormTextField
          name={unitName}
          label={t('lab.unit')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {onRemove && (
        <Button variant="link" icon={XIcon} label={t('lab.removeRow')} onPress={onRemove} />
      )}
    </Card>
  );
}
