import { isMachineSession, type PatientRecord, type RecordKind } from '@cleartide/core';
import { useNavigation } from '@react-navigation/native';
import { CallClinicButton } from '../../components/alerts/CallClinicButton';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { RecordBadges } from '../../components/records/RecordBadges';
import { RECORD_KIND_UI } from '../../components/records/recordKindUi';
import { RecordValues } from '../../components/records/RecordValues';
import { RejectionCallout } from '../../components/records/RejectionCallout';
import {
  Button,
  Callout,
  Columns,
  EmptyState,
  IconTile,
  QueryBoundary,
  Row,
  ScrollScreen,
  Text,
  useConfirm,
  useToast,
} from '../../components/ui';
import { useAccount, usePatient } from '../../hooks/contexts';
import { useLabPhoto } from '../../hooks/queries/usePhoto';
import { useRecord } from '../../hooks/queries/useRecords';
import { useTranslate } from '../../i18n/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { LockIcon, PencilIcon, TrashIcon } from '../../theme/icons';

function RecordActions({ kind, record }: { kind: RecordKind; record: PatientRecord }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { recordWrites } = useAccount();

  async function confirmDelete() {
    const isConfirmed = await confirm({
      title: t('records.deleteTitle'),
      message: t('records.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    recordWrites.delete(kind, record);
    showToast(t('records.deleted'));
    navigation.goBack();
  }

  return (
    <Columns>
      <Button
        variant="destructive"
        icon={TrashIcon}
        label={t('common.delete')}
        onPress={confirmDelete}
      />
      <Button
        icon={PencilIcon}
        label={t('common.edit')}
        onPress={() => navigation.navigate(RECORD_KIND_UI[kind].entryScreen, { id: record.id })}
      />
    </Columns>
  );
}

export function RecordDetailScreen({ route, navigation }: ScreenProps<'RecordDetail'>) {
  const { kind, id } = route.params;
  const t = useTranslate();
  const { recordWrites } = useAccount();
  const { isPatient } = usePatient();
  const { record, syncState, isDeleted, query } = useRecord(kind, id);
  const photo = useLabPhoto(record && 'test' in record ? record : undefined);
  const title = t(`records.detail.${kind}`);
  const { icon, tone } = RECORD_KIND_UI[kind];

  if (!record) {
    return (
      <ScrollScreen title={title}>
        {isDeleted ? (
          <EmptyState icon={TrashIcon} title={t('records.wasDeleted')} />
        ) : (
          <QueryBoundary query={query} />
        )}
      </ScrollScreen>
    );
  }

  function discardChanges() {
    recordWrites.discard(id);
    navigation.goBack();
  }

  return (
    <ScrollScreen
      title={title}
      footer={
        isPatient && !isMachineSession(record) && <RecordActions kind={kind} record={record} />
      }
    >
      <Row>
        <IconTile icon={icon} tone={tone} />
        <Text tone="muted" className="grow">
          {t(syncState ? 'records.onThisPhone' : 'records.stored')}
        </Text>
        <RecordBadges record={record} syncState={syncState?.rejection ? undefined : syncState} />
      </Row>
      {syncState?.rejection && (
        <RejectionCallout rejection={syncState.rejection} onDiscard={discardChanges} />
      )}
      <RecordValues record={record} />
      {photo && <PhotoThumbnail source={photo} label={t('lab.photo')} />}
      {photo && 'writeId' in photo && <Text tone="warning">{t('photo.notSentYet')}</Text>}
      {isMachineSession(record) && <Callout icon={LockIcon} message={t('records.machineNote')} />}
      {isPatient && 'effluent' in record && record.effluent === null && (
        <Callout message={t('safety.checkMachineFluid')}>
          <CallClinicButton variant="secondary" />
        </Callout>
      )}
    </ScrollScreen>
  );
}
