import { familyLinkInputSchema, nameSchema } from '@cleartide/core';
import {
  FormScreen,
  FormTextField,
  useLeaveGuard,
  useSchemaForm,
  useSubmit,
} from '../../components/form';
import { CloseAccountCard } from '../../components/me/CloseAccountCard';
import { SignOutButton } from '../../components/me/SignOutButton';
import { NameField } from '../../components/profile/ProfileFields';
import { IconTile, ScreenIntro } from '../../components/ui';
import { useAccount } from '../../hooks/contexts';
import { useUser } from '../../hooks/queries/useUser';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslate } from '../../i18n/hooks';
import { KeyRoundIcon, UserXIcon } from '../../theme/icons';
import { useFinishOnboarding } from './useFinishOnboarding';

const linkFormSchema = familyLinkInputSchema.extend({ displayName: nameSchema });

export function LinkPatientScreen() {
  const t = useTranslate();
  const { api } = useAccount();
  const { displayName, accessRemoved, role } = useUser();
  const finishOnboarding = useFinishOnboarding();
  useAnnouncement(accessRemoved ? t('error.access_removed') : undefined);

  const form = useSchemaForm(() => linkFormSchema, {
    inviteCode: '',
    displayName,
    relationship: '',
  });
  useLeaveGuard(form.formState.isDirty);
  const submission = useSubmit(form, async (values) => {
    await api.updateUser({ displayName: values.displayName });
    await finishOnboarding(api.linkToPatient(values));
  });

  return (
    <FormScreen
      title={t('link.title')}
      submitLabel={t('link.submit')}
      form={form}
      submission={submission}
    >
      {accessRemoved ? (
        <ScreenIntro
          picture={<IconTile icon={UserXIcon} tone="warning" isLarge />}
          title={t('error.access_removed')}
          message={t('link.removedMessage')}
        />
      ) : (
        <ScreenIntro
          picture={<IconTile icon={KeyRoundIcon} isLarge />}
          title={t('link.heading')}
          message={t('link.message')}
        />
      )}
      <FormTextField
        name="inviteCode"
        label={t('family.inviteCode')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <NameField />
      <FormTextField
        name="relationship"
        label={t('link.relationship')}
        hint={t('link.relationshipHint')}
      />
      {role === 'family' && <SignOutButton variant="link" />}
      {role === 'family' && <CloseAccountCard userRole={role} />}
    </FormScreen>
  );
}
