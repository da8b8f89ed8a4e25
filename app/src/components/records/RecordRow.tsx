import { getRecordTime, type PatientRecord, type RecordKind } from '@cleartide/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import type { SyncState } from '../../services/outbox/overlayRecords';
import { Card, Row, Text } from '../ui';
import { listRecordValues } from './describeRecord';
import { RecordBadges } from './RecordBadges';

function RecordSummary({ record }: { record: PatientRecord }) {
  const t = useTranslate();
  const formatter = useFormatter();

  if ('startedAt' in record) {
    const volumes = t('records.volumes', { fillMl: record.fillMl, drainMl: record.drainMl });
    return (
      <View>
        <Text variant="heading" tone={record.ufMl < 0 ? 'warning' : 'neutral'}>
          {formatter.formatUf(record.ufMl)}
        </Text>
        <Text tone="muted">
          {record.strengthPct ? `${formatter.formatBag(record.strengthPct)} · ${volumes}` : volumes}
        </Text>
      </View>
    );
  }
  return listRecordValues(record, formatter, t).map(({ label, value }, index) => (
    <Row key={index} isSpread>
      <Text tone={'test' in record ? 'neutral' : 'muted'}>{label}</Text>
      <Text variant="heading">{value}</Text>
    </Row>
  ));
}

interface RecordRowProps {
  kind: RecordKind;
  record: PatientRecord;
  syncState: SyncState | undefined;
}

export const RecordRow = memo(function RecordRow({ kind, record, syncState }: RecordRowProps) {
  const { formatTime } = useFormatter();
  const navigation = useNavigation();
  return (
    <Card
      className="gap-0.5"
      onPress={() => navigation.navigate('RecordDetail', { kind, id: record.id })}
    >
      <Row>
        {kind !== 'labs' && (
          <Text variant="label" tone="primary" className="grow">
            {formatTime(getRecordTime(record))}
          </Text>
        )}
        <RecordBadges record={record} syncState={syncState} />
      </Row>
      <RecordSummary record={record} />
    </Card>
  );
});
