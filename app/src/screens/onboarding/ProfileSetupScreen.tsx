import { createProfileFormSchema, UNIT_OPTIONS } from '@cleartide/core';
import {
  FormScreen,
  FormTextField,
  useLeaveGuard,
  useSchemaForm,
  useSubmit,
} from '../../components/form';
import { DryWeightField, ProfileFields } from '../../components/profile/ProfileFields';
import { ChoiceButtons, Field } from '../../components/ui';
import { useAccount, useServices } from '../../hooks/contexts';
import { useDeviceTimeZone } from '../../hooks/useDeviceTimeZone';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import { useFinishOnboarding } from './useFinishOnboarding';

export function ProfileSetupScreen() {
  const t = useTranslate();
  const formatter = useFormatter();
  const timeZone = useDeviceTimeZone();
  const { clock } = useServices();
  const { api, outbox } = useAccount();
  const finishOnboarding = useFinishOnboarding();

  const form = useSchemaForm(() => createProfileFormSchema(clock, formatter), {
    displayName: '',
    contactPhone: '',
    birthDate: '',
    dialysisStart: '',
    dryWeightKg: '',
    clinicCode: '',
  });
  useLeaveGuard(Object.keys(form.formState.dirtyFields).length > 0);
  const submission = useSubmit(form, ({ clinicCode = '', ...values }) =>
    finishOnboarding(api.createProfile({ ...values, clinicCode, timeZone }))
  );

  return (
    <FormScreen title={t('profile.setupTitle')} form={form} submission={submission}>
      <ProfileFields />
      <Field label={t('units.weightUnit')}>
        <ChoiceButtons
          label={t('units.weightUnit')}
          options={UNIT_OPTIONS.weight.map((value) => ({ value, label: value }))}
          value={formatter.units.weight}
          onChange={(weight) => outbox.add('settings', { units: { weight } })}
        />
      </Field>
      <DryWeightField />
      <FormTextField
        name="clinicCode"
        label={t('profile.clinicCode')}
        hint={t('profile.clinicCodeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
