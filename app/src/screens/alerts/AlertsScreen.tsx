import { needsUrgentCard, type Alert } from '@cleartide/core';
import { AlertCard } from '../../components/alerts/AlertCard';
import { UrgentAlertCard } from '../../components/alerts/UrgentAlertCard';
import { EmptyState, Heading, List, Screen } from '../../components/ui';
import { useActiveAlerts, useAlertHistory } from '../../hooks/queries/useAlerts';
import { useTranslate } from '../../i18n/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { BellIcon } from '../../theme/icons';

function createSection(heading: string, alerts: Alert[]): (string | Alert)[] {
  return alerts.length > 0 ? [heading, ...alerts] : [];
}

function renderItem(item: string | Alert) {
  if (typeof item === 'string') return <Heading className="px-1 pt-2">{item}</Heading>;
  return needsUrgentCard(item) ? <UrgentAlertCard alert={item} /> : <AlertCard alert={item} />;
}

export function AlertsScreen({ route }: ScreenProps<'Alerts'>) {
  const t = useTranslate();
  const { alerts: activeAlerts } = useActiveAlerts();
  const { alerts: history, query } = useAlertHistory();
  const alerts = [
    ...activeAlerts,
    ...history.filter(({ id }) => !activeAlerts.some((active) => active.id === id)),
  ];

  // The alert of a tapped notice comes first, whatever its state.
  const isRequested = (alert: Alert) => alert.id === route.params?.alertId;
  const isCurrent = (alert: Alert) =>
    isRequested(alert) || alert.state !== 'resolved' || needsUrgentCard(alert);
  const current = alerts
    .filter(isCurrent)
    .sort((first, second) => Number(isRequested(second)) - Number(isRequested(first)));
  const earlier = alerts.filter((alert) => !isCurrent(alert));

  return (
    <Screen title={t('alerts.title')}>
      <List
        items={[
          ...createSection(t('alerts.current'), current),
          ...createSection(t('alerts.earlier'), earlier),
        ]}
        query={query}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            icon={BellIcon}
            title={t('alerts.empty')}
            message={t('alerts.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
