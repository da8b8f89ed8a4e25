import type { PatientRecord } from '@cleartide/core';
import { useNavigation } from '@react-navigation/native';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { RECORD_KIND_UI } from '../../components/records/recordKindUi';
import { RecordValues } from '../../components/records/RecordValues';
import { RejectionCallout } from '../../components/records/RejectionCallout';
import {
  Button,
  Callout,
  Card,
  EmptyState,
  List,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { useAccount } from '../../hooks/contexts';
import { useOutbox } from '../../hooks/useOutbox';
import { useTranslate } from '../../i18n/hooks';
import { listUnsentEntries, type PendingWrite } from '../../services/outbox/pendingWrite';
import { CircleCheckIcon, CloudUploadIcon, PencilIcon } from '../../theme/icons';

function RecordVersion({ title, record }: { title: string; record: PatientRecord }) {
  const t = useTranslate();
  return (
    <RecordValues
      title={record.deleted ? `${title} · ${t('records.deleted')}` : title}
      record={record}
    />
  );
}

/** Shows the loser of a conflict what was kept, and lets them put their own version back. */
function Conflict({
  write,
  serverRecord,
}: {
  write: PendingWrite<'record'>;
  serverRecord: PatientRecord;
}) {
  const t = useTranslate();
  const { outbox, recordWrites } = useAccount();
  const { kind, record } = write.payload;

  function restoreOwnVersion() {
    if (record.deleted) recordWrites.delete(kind, serverRecord);
    else recordWrites.update(kind, serverRecord, record);
    outbox.remove([write]);
  }

  return (
    <Card tone="warning">
      <Text variant="strong" tone="warning">
        {t('unsent.conflict')}
      </Text>
      <RecordVersion title={t('unsent.keptVersion')} record={serverRecord} />
      <RecordVersion title={t('unsent.ownVersion')} record={record} />
      <Button label={t('unsent.acceptKept')} onPress={() => outbox.remove([write])} />
      <Button variant="secondary" label={t('unsent.restoreOwn')} onPress={restoreOwnVersion} />
    </Card>
  );
}

function UnsentRecord({ write }: { write: PendingWrite<'record'> }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const { recordWrites } = useAccount();
  const { rejection } = write;
  const { kind, record } = write.payload;
  if (rejection?.serverRecord)
    return <Conflict write={write} serverRecord={rejection.serverRecord} />;
  return (
    <Section>
      <RecordVersion title={t(`records.detail.${kind}`)} record={record} />
      {rejection && (
        <RejectionCallout rejection={rejection} onDiscard={() => recordWrites.discard(record.id)}>
          {!record.deleted && (
            <Button
              icon={PencilIcon}
              label={t('common.edit')}
              onPress={() =>
                navigation.navigate(RECORD_KIND_UI[kind].entryScreen, { id: record.id })
              }
            />
          )}
        </RejectionCallout>
      )}
    </Section>
  );
}

function UnsentContent({ write }: { write: PendingWrite<'labPhoto' | 'message'> }) {
  const t = useTranslate();
  const { outbox } = useAccount();
  const photoTitle = t(write.hasImage ? 'lab.photo' : 'photo.remove');
  const title = write.entity === 'message' ? t('consult.message') : photoTitle;
  return (
    <Section title={title}>
      {write.hasImage && <PhotoThumbnail source={{ writeId: write.id }} label={title} />}
      {write.entity === 'message' && write.payload.text !== null && (
        <Card>
          <Text selectable>{write.payload.text}</Text>
        </Card>
      )}
      {write.rejection && (
        <RejectionCallout rejection={write.rejection} onDiscard={() => outbox.remove([write])}>
          <Button
            label={t('common.retry')}
            onPress={() => outbox.replace({ ...write, rejection: undefined })}
          />
        </RejectionCallout>
      )}
    </Section>
  );
}

export function UnsentScreen() {
  const t = useTranslate();
  const { resumeSync } = useAccount();
  const entries = listUnsentEntries(useOutbox((writes) => writes));
  const rejected = entries.filter(({ rejection }) => rejection);
  const waiting = entries.filter(({ rejection }) => !rejection);
  return (
    <Screen title={t('unsent.title')}>
      <List
        items={[...rejected, ...waiting]}
        query={{ data: entries, error: null, refetch: resumeSync }}
        keyExtractor={({ id }) => String(id)}
        getItemType={({ entity }) => entity}
        header={
          waiting.length > 0 && (
            <Callout tone="primary" icon={CloudUploadIcon} message={t('unsent.explanation')}>
              <Button variant="secondary" label={t('unsent.sendNow')} onPress={resumeSync} />
            </Callout>
          )
        }
        renderItem={(write) =>
          write.entity === 'record' ? (
            <UnsentRecord write={write} />
          ) : (
            <UnsentContent write={write} />
          )
        }
        emptyState={<EmptyState icon={CircleCheckIcon} title={t('unsent.empty')} />}
      />
    </Screen>
  );
}
