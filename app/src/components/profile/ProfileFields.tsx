import { MODALITIES, SEXES } from '@cleartide/core';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import { FormChoiceField, FormDateField, FormTextField } from '../form';

/** Where the birth date picker opens, so that most patients need not scroll back decades. */
const INITIAL_BIRTH_DATE = '1960-01-01';

export function NameField() {
  const t = useTranslate();
  return (
    <FormTextField
      name="displayName"
      label={t('profile.name')}
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}

export function ProfileFields() {
  const t = useTranslate();
  return (
    <>
      <NameField />
      <FormTextField
        name="contactPhone"
        label={t('profile.contactPhone')}
        hint={t('profile.contactPhoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
      <FormDateField
        name="birthDate"
        label={t('profile.birthDate')}
        initialValue={INITIAL_BIRTH_DATE}
      />
      <FormChoiceField
        name="sex"
        label={t('profile.sex')}
        options={SEXES.map((value) => ({ value, label: t(`sex.${value}`) }))}
      />
      <FormDateField name="dialysisStart" label={t('profile.dialysisStart')} />
      <FormChoiceField
        name="modality"
        label={t('profile.modality')}
        options={MODALITIES.map((value) => ({ value, label: t(`profile.modalities.${value}`) }))}
      />
    </>
  );
}

export function DryWeightField({ isLocked = false }: { isLocked?: boolean }) {
  const t = useTranslate();
  const { units } = useFormatter();
  return (
    <FormTextField
      name="dryWeightKg"
      label={t('dryWeight.label')}
      unit={units.weight}
      inputMode="decimal"
      readOnly={isLocked}
      hint={t(isLocked ? 'error.dry_weight_locked' : 'profile.dryWeightHint')}
    />
  );
}
