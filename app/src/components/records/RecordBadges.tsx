import {
  extractReadings,
  findViolation,
  isLabTest,
  isMachineSession,
  type PatientRecord,
} from '@cleartide/core';
import { usePatient } from '../../hooks/contexts';
import { useTranslate } from '../../i18n/hooks';
import type { SyncState } from '../../services/outbox/overlayRecords';
import {
  CircleAlertIcon,
  CloudUploadIcon,
  MonitorIcon,
  TriangleAlertIcon,
} from '../../theme/icons';
import { Badge } from '../ui';

export function RecordBadges({
  record,
  syncState,
}: {
  record: PatientRecord;
  syncState: SyncState | undefined;
}) {
  const t = useTranslate();
  const { profile } = usePatient();
  const isOutOfRange = extractReadings(record).some(
    (reading) => reading.metric !== 'effluent' && findViolation(reading, profile)
  );
  const effluent = 'effluent' in record ? record.effluent : null;
  return (
    <>
      {isMachineSession(record) && (
        <Badge tone="accent" icon={MonitorIcon} label={t('records.machine')} />
      )}
      {(effluent === 'cloudy' || effluent === 'bloody') && (
        <Badge tone="urgent" icon={TriangleAlertIcon} label={t(`effluent.${effluent}`)} />
      )}
      {isOutOfRange && (
        <Badge tone="warning" icon={CircleAlertIcon} label={t('records.outOfRange')} />
      )}
      {'test' in record && !isLabTest(record.test) && (
        <Badge tone="muted" label={t('lab.notMonitored')} />
      )}
      {syncState?.rejection && (
        <Badge tone="urgent" icon={CircleAlertIcon} label={t('unsent.needsFixing')} />
      )}
      {syncState && !syncState.rejection && (
        <Badge tone="warning" icon={CloudUploadIcon} label={t('unsent.pending')} />
      )}
    </>
  );
}
