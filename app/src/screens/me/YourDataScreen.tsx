import { ActionCard } from '../../components/me/ActionCard';
import { CloseAccountCard } from '../../components/me/CloseAccountCard';
import { UnsentRecordsWarning } from '../../components/me/UnsentRecordsWarning';
import { ListGroup, ListRow, ScrollScreen, useToast } from '../../components/ui';
import { useAccount, usePatient, useServices } from '../../hooks/contexts';
import { useEndFamilyLink, useFamilyLinks } from '../../hooks/queries/useFamilyLinks';
import { useTranslate } from '../../i18n/hooks';
import {
  DownloadIcon,
  SmartphoneIcon,
  StethoscopeIcon,
  UserIcon,
  UsersIcon,
  UserXIcon,
} from '../../theme/icons';

export function YourDataScreen() {
  const t = useTranslate();
  const showToast = useToast();
  const { platform } = useServices();
  const { api } = useAccount();
  const { user, profile, isPatient } = usePatient();
  const { activeLinks } = useFamilyLinks();
  const { mutateAsync: endFamilyLink } = useEndFamilyLink();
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
      <CloseAccountCard userRole={role} />
    </ScrollScreen>
  );
}
