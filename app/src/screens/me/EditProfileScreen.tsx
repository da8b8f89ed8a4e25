import { createProfileFormSchema, listWeightWarnings, nameSchema } from '@cleartide/core';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import {
  FormScreen,
  useConfirmWarnings,
  useLeaveGuard,
  useSchemaForm,
  useSubmit,
} from '../../components/form';
import { DryWeightField, NameField, ProfileFields } from '../../components/profile/ProfileFields';
import { useToast } from '../../components/ui';
import { useAccount, usePatient, useServices } from '../../hooks/contexts';
import { useFormatter, useTranslate } from '../../i18n/hooks';

const relativeFormSchema = z.object({ displayName: nameSchema });

function useProfileSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
  listWarnings: (values: Output) => string[] = () => []
) {
  const t = useTranslate();
  const showToast = useToast();
  const confirmWarnings = useConfirmWarnings();
  const { api, cacheUpdates } = useAccount();
  const { leaveAfterSave } = useLeaveGuard(form.formState.isDirty);
  return useSubmit(form, async (values) => {
    if (!(await confirmWarnings(listWarnings(values)))) return;
    await save(values);
    await cacheUpdates.applyUser(await api.getUser());
    showToast(t('form.saved'));
    leaveAfterSave();
  });
}

function PatientProfileForm() {
  const t = useTranslate();
  const formatter = useFormatter();
  const { clock } = useServices();
  const { api, cacheUpdates } = useAccount();
  const {
    displayName,
    phone,
    birthDate,
    sex,
    modality,
    dialysisStart,
    dryWeightKg,
    dryWeightSetBy,
  } = usePatient().profile;
  const form = useSchemaForm(() => createProfileFormSchema(clock, formatter, dryWeightKg), {
    displayName,
    contactPhone: phone ?? '',
    birthDate,
    sex,
    modality,
    dialysisStart,
    dryWeightKg: formatter.formatInput('weight', dryWeightKg),
  });
  const submission = useProfileSubmit(
    form,
    async (values) => cacheUpdates.applyProfile(await api.updateProfile(values)),
    (values) => listWeightWarnings(values.dryWeightKg, dryWeightKg, formatter)
  );
  return (
    <FormScreen title={t('profile.editTitle')} form={form} submission={submission}>
      <ProfileFields />
      <DryWeightField isLocked={dryWeightSetBy === 'clinic'} />
    </FormScreen>
  );
}

function RelativeProfileForm() {
  const t = useTranslate();
  const { api } = useAccount();
  const form = useSchemaForm(() => relativeFormSchema, {
    displayName: usePatient().user.displayName,
  });
  const submission = useProfileSubmit(form, api.updateUser);
  return (
    <FormScreen title={t('profile.editTitle')} form={form} submission={submission}>
      <NameField />
    </FormScreen>
  );
}

export function EditProfileScreen() {
  return usePatient().isPatient ? <PatientProfileForm /> : <RelativeProfileForm />;
}
