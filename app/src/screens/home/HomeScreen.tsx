import { needsUrgentCard, summarizeRecords } from '@cleartide/core';
import { useEffect, useMemo, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlertCard } from '../../components/alerts/AlertCard';
import { CallClinicButton } from '../../components/alerts/CallClinicButton';
import { UrgentAlertCard } from '../../components/alerts/UrgentAlertCard';
import { HomeHeader } from '../../components/home/HomeHeader';
import {
  LastRecordNotice,
  NotificationsDeniedNotice,
  UnsentNotice,
} from '../../components/home/HomeNotices';
import { PlanCard } from '../../components/home/PlanCard';
import { QuickActions } from '../../components/home/QuickActions';
import { SummaryCards } from '../../components/home/SummaryCards';
import {
  Callout,
  Card,
  EmptyState,
  QueryBoundary,
  Section,
  usePullToRefresh,
} from '../../components/ui';
import { usePatient } from '../../hooks/contexts';
import { useActiveAlerts } from '../../hooks/queries/useAlerts';
import { useRecords } from '../../hooks/queries/useRecords';
import { useTranslate } from '../../i18n/hooks';
import { DropletIcon } from '../../theme/icons';

function TodaySummary() {
  const t = useTranslate();
  const { today, isPatient, profile } = usePatient();
  const { records: vitals } = useRecords('vitals');
  const { records: exchanges, query } = useRecords('exchanges');
  const { records: labs } = useRecords('labs');
  const summary = useMemo(
    () => summarizeRecords({ vitals, exchanges, labs }, today),
    [vitals, exchanges, labs, today]
  );

  return (
    <QueryBoundary query={query}>
      {summary.lastRecordAt === undefined ? (
        <Card>
          <EmptyState
            icon={DropletIcon}
            title={
              isPatient ? t('home.empty') : t('home.emptyForFamily', { name: profile.displayName })
            }
          />
        </Card>
      ) : (
        <>
          {!isPatient && <LastRecordNotice lastRecordAt={summary.lastRecordAt} />}
          <SummaryCards summary={summary} />
        </>
      )}
      <PlanCard sessions={exchanges} />
    </QueryBoundary>
  );
}

export function HomeScreen() {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh();
  const { isPatient } = usePatient();
  const { alerts } = useActiveAlerts();
  const urgentAlerts = alerts.filter(needsUrgentCard);
  const openAlerts = alerts.filter((alert) => alert.state === 'open' && !needsUrgentCard(alert));
  const acknowledgedAlerts = alerts.filter(({ state }) => state === 'acknowledged');

  // A new alert appears at the top, which may have been scrolled out of view.
  const scrollView = useRef<ScrollView>(null);
  const newestAlertAt = alerts
    .map(({ createdAt }) => createdAt)
    .sort()
    .at(-1);
  useEffect(() => void scrollView.current?.scrollTo({ y: 0, animated: false }), [newestAlertAt]);

  return (
    <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
      <ScrollView ref={scrollView} refreshControl={refreshControl}>
        <View className="gap-3 px-gutter py-4">
          {urgentAlerts.map((alert) => (
            <UrgentAlertCard key={alert.id} alert={alert} />
          ))}
          <HomeHeader alertCount={urgentAlerts.length + openAlerts.length} />
          <UnsentNotice />
          {openAlerts.map((alert) => (
            <AlertCard key={alert.id} alert={alert} />
          ))}
          <TodaySummary />
          {acknowledgedAlerts.length > 0 && (
            <Section title={t('home.stillOutOfRange')}>
              {acknowledgedAlerts.map((alert) => (
                <AlertCard key={alert.id} alert={alert} />
              ))}
            </Section>
          )}
          <NotificationsDeniedNotice />
          <Callout message={t('safety.emergencyNote')}>
            <CallClinicButton variant="secondary" />
          </Callout>
        </View>
      </ScrollView>
      {isPatient && <QuickActions />}
    </View>
  );
}
