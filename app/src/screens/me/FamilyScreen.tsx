import { formatOffsetDateTime, type FamilyLink } from '@cleartide/core';
import {
  Button,
  Callout,
  Card,
  ErrorCallout,
  QueryBoundary,
  ScrollScreen,
  Section,
  Text,
  useConfirm,
} from '../../components/ui';
import { usePatient, useServices } from '../../hooks/contexts';
import {
  useCreateInvite,
  useEndFamilyLink,
  useFamilyLinks,
} from '../../hooks/queries/useFamilyLinks';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import { PlusIcon, ShareIcon, UserXIcon, UsersIcon } from '../../theme/icons';

function InviteCard({ invite }: { invite: FamilyLink }) {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const { platform } = useServices();
  const { offsetMinutes } = usePatient();
  const cancellation = useEndFamilyLink();
  const code = invite.inviteCode ?? '';
  const expiry = formatDateTime(
    formatOffsetDateTime(Date.parse(invite.codeExpiresAt), offsetMinutes)
  );
  return (
    <Card tone="primary">
      <Text variant="label" tone="primary" className="text-center">
        {t('family.inviteCode')}
      </Text>
      <Text
        variant="figure"
        selectable
        maxFontSizeMultiplier={1.3}
        className="text-center tracking-widest"
      >
        {code}
      </Text>
      <Text className="text-center">{t('family.expires', { expiry })}</Text>
      <Button
        icon={ShareIcon}
        label={t('family.share')}
        onPress={() => platform.shareText(t('family.shareText', { code, expiry }))}
      />
      <ErrorCallout error={cancellation.error} />
      <Button
        variant="link"
        label={t('family.cancelInvite')}
        isBusy={cancellation.isPending}
        onPress={() => cancellation.mutate(invite.id)}
      />
    </Card>
  );
}

function RelativeCard({ link }: { link: FamilyLink }) {
  const t = useTranslate();
  const confirm = useConfirm();
  const revocation = useEndFamilyLink();
  const name = link.familyName ?? link.relationship ?? '';

  async function confirmRevoke() {
    const question = {
      title: t('family.revokeTitle', { name }),
      message: t('family.revokeMessage'),
      confirmLabel: t('family.revoke'),
    };
    if (await confirm(question)) revocation.mutate(link.id);
  }

  return (
    <Card>
      <Text variant="heading">{name}</Text>
      <Text tone="muted" className="-mt-2">
        {[link.relationship, link.familyContact].join('\n')}
      </Text>
      <ErrorCallout error={revocation.error} />
      <Button
        variant="destructive"
        icon={UserXIcon}
        label={t('family.revoke')}
        accessibilityLabel={`${t('family.revoke')}: ${name}`}
        isBusy={revocation.isPending}
        onPress={confirmRevoke}
      />
    </Card>
  );
}

export function FamilyScreen() {
  const t = useTranslate();
  const { activeLinks, pendingInvite, query } = useFamilyLinks();
  const invitation = useCreateInvite();
  return (
    <ScrollScreen
      title={t('family.title')}
      footer={
        <>
          <ErrorCallout error={invitation.error} />
          <Button
            variant={pendingInvite ? 'secondary' : 'primary'}
            icon={PlusIcon}
            label={t(pendingInvite ? 'family.newCode' : 'family.invite')}
            isBusy={invitation.isPending}
            onPress={invitation.mutate}
          />
        </>
      }
    >
      <Callout
        tone="neutral"
        icon={UsersIcon}
        title={t('family.visibilityTitle')}
        message={t('family.visibility')}
      />
      <QueryBoundary query={query}>
        {pendingInvite && <InviteCard invite={pendingInvite} />}
        <Section title={t('family.linked')}>
          {activeLinks.map((link) => (
            <RelativeCard key={link.id} link={link} />
          ))}
          {activeLinks.length === 0 && (
            <Text tone="muted" className="px-1">
              {t('family.nobody')}
            </Text>
          )}
        </Section>
      </QueryBoundary>
    </ScrollScreen>
  );
}
