import { describeAlert, type Alert } from '@cleartide/core';
import { usePatient } from '../../hooks/contexts';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import { TriangleAlertIcon } from '../../theme/icons';
import { Badge, Card, Row, Text } from '../ui';
import { AcknowledgeButton, AlertSourceLink } from './AlertActions';
import { CallClinicButton } from './CallClinicButton';

export function UrgentAlertCard({ alert }: { alert: Alert }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { today, isPatient } = usePatient();
  const patientAdvice = t(alert.rule === 'cloudy' ? 'safety.cloudyAdvice' : 'safety.bloodyAdvice');
  return (
    <Card tone="urgent">
      <AlertSourceLink alert={alert}>
        <Row isSpread>
          <Badge tone="urgent" icon={TriangleAlertIcon} label={t('alert.urgent')} />
          <Text variant="caption" tone="muted">
            {formatter.formatDateTime(alert.measuredAt, today)}
          </Text>
        </Row>
        <Text variant="title">{describeAlert(alert, today, formatter).title}</Text>
      </AlertSourceLink>
      <Text>{isPatient ? patientAdvice : t('safety.familyAdvice')}</Text>
      {alert.resolution === 'back_in_range' && <Text>{t('safety.laterClearBag')}</Text>}
      <CallClinicButton />
      <AcknowledgeButton alert={alert} />
      <Text variant="caption" tone="muted" className="text-center">
        {alert.reviewedBy
          ? t('alerts.reviewedBy', { name: alert.reviewedBy })
          : t('alerts.notReviewed')}
      </Text>
    </Card>
  );
}
