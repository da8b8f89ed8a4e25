import { formatOffsetDateTime, LANGUAGE_NAMES } from '@cleartide/core';
import { useState } from 'react';
import { useCallClinic } from '../../components/alerts/CallClinicButton';
import { LanguageDialog } from '../../components/me/LanguageDialog';
import { SignOutButton } from '../../components/me/SignOutButton';
import { ListGroup, ListRow, ScrollScreen } from '../../components/ui';
import { usePatient } from '../../hooks/contexts';
import { useFamilyLinks } from '../../hooks/queries/useFamilyLinks';
import { useOutbox } from '../../hooks/useOutbox';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import type { TabScreenProps } from '../../navigation/routes';
import { listUnsentEntries } from '../../services/outbox/pendingWrite';
import {
  BellIcon,
  CloudUploadIcon,
  FileTextIcon,
  LanguagesIcon,
  MonitorIcon,
  PhoneIcon,
  RulerIcon,
  ShieldCheckIcon,
  UserIcon,
  UsersIcon,
} from '../../theme/icons';

function MachineRow() {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const { profile, today, offsetMinutes } = usePatient();
  if (!profile.machine)
    return (
      <ListRow
        icon={MonitorIcon}
        tone="muted"
        title={t('me.machine')}
        description={t('me.noMachine')}
      />
    );

  const { machineSerial, lastUploadAt } = profile.machine;
  const time =
    lastUploadAt &&
    formatDateTime(formatOffsetDateTime(Date.parse(lastUploadAt), offsetMinutes), today);
  return (
    <ListRow
      icon={MonitorIcon}
      tone="accent"
      title={t('me.machineSerial', { machineSerial })}
      description={time ? t('me.lastUpload', { time }) : t('me.noUpload')}
    />
  );
}

export function MeScreen({ navigation }: TabScreenProps<'Me'>) {
  const t = useTranslate();
  const { language, units, formatMeasurement } = useFormatter();
  const { user, profile, isPatient } = usePatient();
  const callClinic = useCallClinic();
  const { activeLinks } = useFamilyLinks();
  const unsentCount = useOutbox((writes) => listUnsentEntries(writes).length);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  const summary = isPatient
    ? `${profile.modality} · ${t('dryWeight.label')} ${formatMeasurement('weight', profile.dryWeightKg)}`
    : t('me.familyOf', { name: profile.displayName });
  const familyNames = activeLinks
    .map(({ familyName, relationship }) => familyName ?? relationship)
    .join(', ');

  return (
    <ScrollScreen>
      <ListGroup>
        <ListRow
          icon={UserIcon}
          title={user.displayName}
          description={`${summary}\n${user.email ?? user.phone}`}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </ListGroup>
      <ListGroup title={t('me.careGroup')}>
        <ListRow
          icon={PhoneIcon}
          tone="good"
          title={profile.clinicName}
          description={profile.clinicPhone}
          onPress={callClinic}
        />
        <ListRow
          icon={FileTextIcon}
          title={t('report.title')}
          onPress={() => navigation.navigate('Report')}
        />
        {isPatient && (
          <ListRow
            icon={UsersIcon}
            tone="warning"
            title={t('family.title')}
            description={familyNames || t('family.invite')}
            onPress={() => navigation.navigate('Family')}
          />
        )}
        {(profile.machine !== null || profile.modality === 'APD') && <MachineRow />}
      </ListGroup>
      <ListGroup title={t('me.settingsGroup')}>
        <ListRow
          icon={BellIcon}
          tone="warning"
          title={t('notifications.title')}
          onPress={() => navigation.navigate('Notifications')}
        />
        <ListRow
          icon={LanguagesIcon}
          tone="accent"
          title={t('me.language')}
          description={LANGUAGE_NAMES[language]}
          onPress={() => setIsChoosingLanguage(true)}
        />
        <ListRow
          icon={RulerIcon}
          tone="good"
          title={t('units.title')}
          description={[units.weight, units.temperature, units.glucose].join(' · ')}
          onPress={() => navigation.navigate('Units')}
        />
      </ListGroup>
      <ListGroup title={t('me.accountGroup')}>
        {unsentCount > 0 && (
          <ListRow
            icon={CloudUploadIcon}
            tone="warning"
            title={t('unsent.waitingCount', { count: unsentCount })}
            onPress={() => navigation.navigate('Unsent')}
          />
        )}
        <ListRow
          icon={ShieldCheckIcon}
          title={t('data.title')}
          description={t('data.description')}
          onPress={() => navigation.navigate('YourData')}
        />
      </ListGroup>
      <SignOutButton variant="destructive" />
      {isChoosingLanguage && <LanguageDialog onClose={() => setIsChoosingLanguage(false)} />}
    </ScrollScreen>
  );
}
