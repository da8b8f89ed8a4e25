import { useEffect } from 'react';
import { CareRecordHeader } from '../../components/care/CareRecordCard';
import { describeDose } from '../../components/care/describeDose';
import {
  Callout,
  Card,
  EmptyState,
  ListGroup,
  ListRow,
  QueryBoundary,
  ScrollScreen,
  Text,
  ValueRow,
} from '../../components/ui';
import { useAccount } from '../../hooks/contexts';
import { useCareRecords } from '../../hooks/queries/useCareRecords';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { ClipboardListIcon, PillIcon } from '../../theme/icons';

export function CareRecordScreen({ route, navigation }: ScreenProps<'CareRecord'>) {
  const careRecordId = route.params.id;
  const t = useTranslate();
  const { formatClockTime, formatBag } = useFormatter();
  const { outbox } = useAccount();
  const { careRecords, currentPrescription, query } = useCareRecords();
  const record = careRecords.find(({ id }) => id === careRecordId);

  const isUnread = query.data?.find(({ id }) => id === careRecordId)?.read === false;
  useEffect(() => {
    if (isUnread) outbox.add('careRecordRead', { careRecordId });
  }, [isUnread, outbox, careRecordId]);

  if (!record) {
    return (
      <ScrollScreen title={t('care.recordTitle')}>
        <QueryBoundary query={query}>
          <EmptyState icon={ClipboardListIcon} title={t('care.withdrawn')} />
        </QueryBoundary>
      </ScrollScreen>
    );
  }

  const { type, regimen, exchanges, medications, body } = record;
  const isCurrentPrescription = record === currentPrescription;
  return (
    <ScrollScreen title={t('care.recordTitle')}>
      <CareRecordHeader record={record} isCurrentPrescription={isCurrentPrescription} />
      {type === 'prescription' && !isCurrentPrescription && (
        <Callout tone="warning" message={t('care.replaced')} />
      )}
      {isCurrentPrescription && record.hasWithdrawnSuccessor && (
        <Callout tone="warning" message={t('care.reinstated')} />
      )}
      {body !== '' && (
        <Card>
          <Text selectable>{body}</Text>
        </Card>
      )}
      {regimen !== null && (
        <ListGroup title={t('care.regimen')}>
          <Text selectable className="p-4">
            {regimen}
          </Text>
        </ListGroup>
      )}
      {exchanges.length > 0 && (
        <ListGroup title={t('care.exchanges')}>
          {exchanges.map(({ time, strengthPct, fillMl }) => (
            <ValueRow
              key={time}
              label={formatClockTime(time)}
              value={`${formatBag(strengthPct)} · ${fillMl} mL`}
            />
          ))}
        </ListGroup>
      )}
      {medications.length > 0 && (
        <ListGroup title={t('care.medications')}>
          {medications.map((medication, index) => (
            <ListRow
              key={index}
              icon={PillIcon}
              title={medication.name}
              description={describeDose(medication)}
              onPress={() => navigation.navigate('DrugInfo', medication)}
            />
          ))}
        </ListGroup>
      )}
    </ScrollScreen>
  );
}
