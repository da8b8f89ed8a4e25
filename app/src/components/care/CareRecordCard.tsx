import { formatOffsetDateTime, type CareRecord } from '@cleartide/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { usePatient } from '../../hooks/contexts';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import { CalendarIcon, LightbulbIcon, PillIcon, StethoscopeIcon } from '../../theme/icons';
import { Badge, Card, IconTile, Row, Text } from '../ui';

const TYPE_TILES = {
  followup: { icon: CalendarIcon, tone: 'good' },
  assessment: { icon: StethoscopeIcon, tone: 'accent' },
  prescription: { icon: PillIcon, tone: 'primary' },
  advice: { icon: LightbulbIcon, tone: 'warning' },
} as const;

interface CareRecordProps {
  record: CareRecord;
  isCurrentPrescription: boolean;
}

export function CareRecordHeader({ record, isCurrentPrescription }: CareRecordProps) {
  const t = useTranslate();
  const { formatDay } = useFormatter();
  const { today, offsetMinutes } = usePatient();
  const isEarlierPrescription = record.type === 'prescription' && !isCurrentPrescription;
  const prescriptionTitle = t(
    isCurrentPrescription ? 'care.currentPrescription' : 'care.earlierPrescription'
  );
  const { icon, tone } = TYPE_TILES[record.type];
  const day = formatDay(formatOffsetDateTime(Date.parse(record.publishedAt), offsetMinutes), today);
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} tone={isEarlierPrescription ? 'muted' : tone} />
      <View className="flex-1">
        <Row isSpread>
          <Text variant="heading">
            {record.type === 'prescription' ? prescriptionTitle : t(`careType.${record.type}`)}
          </Text>
          {!record.read && <Badge tone="primary" label={t('care.unread')} />}
        </Row>
        <Text variant="caption" tone="muted">{`${record.authorName} · ${day}`}</Text>
      </View>
    </View>
  );
}

export function CareRecordCard(props: CareRecordProps) {
  const t = useTranslate();
  const navigation = useNavigation();
  const { id, regimen, body, medications, hasWithdrawnSuccessor } = props.record;
  const preview = regimen ?? (body || medications.map(({ name }) => name).join(', '));
  return (
    <Card
      tone={props.isCurrentPrescription ? 'primary' : 'neutral'}
      onPress={() => navigation.navigate('CareRecord', { id })}
    >
      <CareRecordHeader {...props} />
      {props.isCurrentPrescription && hasWithdrawnSuccessor && (
        <Text tone="warning">{t('care.reinstated')}</Text>
      )}
      {preview !== '' && <Text numberOfLines={2}>{preview}</Text>}
    </Card>
  );
}
