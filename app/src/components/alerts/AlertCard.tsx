import { describeAlert, type Alert } from '@cleartide/core';
import { usePatient } from '../../hooks/contexts';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import { CheckIcon, CircleAlertIcon, CircleCheckIcon } from '../../theme/icons';
import { Badge, Card, Row, Text } from '../ui';
import { AcknowledgeButton, AlertSourceLink } from './AlertActions';

const STATE_BADGES = {
  open: { tone: 'warning', icon: CircleAlertIcon },
  acknowledged: { tone: 'primary', icon: CheckIcon },
  resolved: { tone: 'good', icon: CircleCheckIcon },
} as const;

export function AlertCard({ alert }: { alert: Alert }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { today, isPatient } = usePatient();
  const { title, value, rule } = describeAlert(alert, today, formatter);
  const time = formatter.formatDateTime(alert.measuredAt, today);
  return (
    <Card tone={alert.state === 'open' ? 'warning' : 'neutral'}>
      <AlertSourceLink alert={alert}>
        <Row isSpread>
          <Text variant="strong">{title}</Text>
          <Row>
            {alert.urgent && <Badge tone="urgent" label={t('alert.urgent')} />}
            <Badge {...STATE_BADGES[alert.state]} label={t(`alertState.${alert.state}`)} />
          </Row>
        </Row>
        {value !== null && <Text variant="title">{value}</Text>}
        <Text tone="muted">{rule}</Text>
        <Text variant="caption" tone="muted">
          {alert.resolution ? `${time} · ${t(`resolution.${alert.resolution}`)}` : time}
        </Text>
      </AlertSourceLink>
      {alert.state === 'open' && isPatient && alert.metric !== 'dailyUf' && (
        <Text>{t('alerts.advice')}</Text>
      )}
      {alert.state === 'open' && <AcknowledgeButton alert={alert} />}
    </Card>
  );
}
