import { useMutation } from '@tanstack/react-query';
import { UnsentRecordsWarning } from '../../components/me/UnsentRecordsWarning';
import {
  Button,
  Card,
  ErrorCallout,
  ListGroup,
  ListRow,
  ScrollScreen,
  Text,
  useConfirm,
  useToast,
  type ButtonProps,
} from '../../components/ui';
import { useAccount, usePatient, useServices } from '../../hooks/contexts';
import { useEndFamilyLink, useFamilyLinks } from '../../hooks/queries/useFamilyLinks';
import { useOutbox } from '../../hooks/useOutbox';
import { useTranslate } from '../../i18n/hooks';
import { isUserEntry } from '../../services/outbox/pendingWrite';
import {
  DownloadIcon,
  SmartphoneIcon,
  StethoscopeIcon,
  TrashIcon,
  UserIcon,
  UsersIcon,
  UserXIcon,
} from '../../theme/icons';

interface ActionCardProps extends Pick<ButtonProps, 'label' | 'icon'> {
  message: string;
  /** With a title, the action is destructive and asks first. */
  confirmTitle?: string;
  runAction: () => Promise<unknown>;
}

function ActionCard({ message, confirmTitle, runAction, ...buttonProps }: ActionCardProps) {
  const confirm = useConfirm();
  const action = useMutation({ mutationFn: runAction });

  async function confirmAndRun() {
    if (
      !confirmTitle ||
      (await confirm({ title: confirmTitle, message, confirmLabel: buttonProps.label }))
    )
      action.mutate();
  }

  return (
    <Card>
      <Text>{message}</Text>
      <ErrorCallout error={action.error} />
      <Button
        {...buttonProps}
        variant={confirmTitle ? 'destructive' : 'secondary'}
        isBusy={action.isPending}
        onPress={confirmAndRun}
      />
    </Card>
  );
}

export function YourDataScreen() {
  const t = useTranslate();
  const showToast = useToast();
  const { platform, session } = useServices();
  const { api, outbox, socket } = useAccount();
  const { user, profile, isPatient } = usePatient();
  const { activeLinks } = useFamilyLinks();
  const { mutateAsync: endFamilyLink } = useEndFamilyLink();
  const hasUnsentEntries = useOutbox((writes) => writes.some(isUserEntry));
  const { familyLinkId } = user;
  const role = isPatient ? 'patient' : 'family';

  async function exportData() {
    const content = new Uint8Array(await api.downloadExport());
    await platform.shareFile({
      name: 'cleartide-export.zip',
      mimeType: 'application/zip',
      content,
    });
  }

  async function signOutOtherDevices() {
    await api.signOutOtherDevices();
    showToast(t('data.othersSignedOut'));
  }

  async function closeAccount() {
    // Otherwise the server would close the socket, which reads as being signed out from elsewhere.
    socket.disconnect();
    await api.closeAccount().catch((error: Error) => {
      socket.connect();
      throw error;
    });
    for (const { id } of outbox.listWrites()) outbox.remove(id);
    session.signOut();
  }

  const closeMessage = [
    t(`data.closeMessage.${role}`),
    ...(hasUnsentEntries ? [t('data.closeUnsent')] : []),
  ].join(' ');
  return (
    <ScrollScreen title={t('data.title')}>
      <ListGroup title={t('data.whoCanSee')}>
        <ListRow
          icon={StethoscopeIcon}
          tone="good"
          title={t('data.careTeam', { clinicName: profile.clinicName })}
          description={t(`data.careTeamSees.${role}`)}
        />
        {!isPatient && (
          <ListRow
            icon={UserIcon}
            title={profile.displayName}
            description={t('data.patientSees')}
          />
        )}
        {activeLinks.map(({ id, familyName, relationship }) => (
          <ListRow
            key={id}
            icon={UsersIcon}
            tone="warning"
            title={familyName ?? relationship ?? ''}
            description={t('data.familySees')}
          />
        ))}
      </ListGroup>
      <UnsentRecordsWarning />
      <ActionCard
        icon={DownloadIcon}
        label={t('data.export')}
        message={t('data.exportMessage')}
        runAction={exportData}
      />
      <ActionCard
        icon={SmartphoneIcon}
        label={t('data.signOutOthers')}
        message={t('data.signOutOthersMessage')}
        runAction={signOutOtherDevices}
      />
      {familyLinkId !== null && (
        <ActionCard
          icon={UserXIcon}
          label={t('data.unlink')}
          confirmTitle={t('data.unlinkTitle')}
          message={t('data.unlinkMessage', { name: profile.displayName })}
          runAction={() => endFamilyLink(familyLinkId)}
        />
      )}
      <ActionCard
        icon={TrashIcon}
        label={t('data.close')}
        confirmTitle={t('data.closeTitle')}
        message={closeMessage}
        runAction={closeAccount}
      />
    </ScrollScreen>
  );
}
