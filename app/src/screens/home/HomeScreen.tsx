import { needsUrgentCard, summarizeRecords } from '@cleartide/core';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlertCard } from '../../components/alerts/AlertCard';
import { CallClinicButton } from '../../components/alerts/CallClinicButton';
import { UrgentAlertCard } from '../../components/alerts/UrgentAlertCard';
import { HomeHeader } from '../../components/home/HomeHeader';
import {
  LastRecordNotice,
  NotificationsDeniedNotice,
  UnsentEffluentNotice,
  UnsentNotice,
} from '../../components/home/HomeNotices';
import { PlanCard } from '../../components/home/PlanCard';
import { QuickActions } from '../../components/home/QuickActions';
import { ReadingTiles, UfCard } from '../../components/home/SummaryCards';
import {
  Callout,
  Card,
  EmptyState,
  QueryBoundary,
  Section,
  usePullToRefresh,
  type QueryState,
} from '../../components/ui';
import { usePatient } from '../../hooks/contexts';
import { useActiveAlerts } from '../../hooks/queries/useAlerts';
import { useRecords } from '../../hooks/queries/useRecords';
import { useTranslate } from '../../i18n/hooks';
import { DropletIcon } from '../../theme/icons';

function TodaySummary({ alertsQuery }: { alertsQuery: QueryState }) {
  const t = useTranslate();
  const { today, isPatient, profile } = usePatient();
  const { records: vitals, query: vitalsQuery } = useRecords('vitals');
  const { records: exchanges, query: exchangesQuery } = useRecords('exchanges');
  const { records: labs, query: labsQuery } = useRecords('labs');
  const summary = useMemo(
    () => summarizeRecords({ vitals, exchanges, labs }, today),
    [vitals, exchanges, labs, today]
  );
  // A summary of data that has not loaded would read as "no reading" or "no alerts".
  const unloadedQuery = [exchangesQuery, vitalsQuery, labsQuery].find(({ data }) => !data);

  return (
    <QueryBoundary query={unloadedQuery ?? alertsQuery}>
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
          <UfCard summary={summary} />
        </>
      )}
      <PlanCard sessions={exchanges} />
      {summary.lastRecordAt !== undefined && (
        <ReadingTiles lastPressure={summary.lastPressure} lastWeight={summary.lastWeight} />
      )}
    </QueryBoundary>
  );
}

export function HomeScreen() {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh();
  const { isPatient, profile } = usePatient();
  const { alerts, query: alertsQuery } = useActiveAlerts();
  // The patient's acknowledgement must not move an unresolved alert out of a relative's sight.
  const topAlerts = alerts.filter(
    (alert) =>
      needsUrgentCard(alert) || (isPatient ? alert.state === 'open' : alert.state !== 'resolved')
  );
  const urgentAlerts = topAlerts.filter(({ urgent }) => urgent);
  const openAlerts = topAlerts.filter(({ urgent }) => !urgent);
  const acknowledgedAlerts = isPatient
    ? alerts.filter(({ state }) => state === 'acknowledged')
    : [];

  // A new alert appears at the top, which may have been scrolled out of view.
  const scrollView = useRef<ScrollView>(null);
  const newestAlertAt = alerts
    .map(({ createdAt }) => createdAt)
    .sort()
    .at(-1);
  const scrollToTop = useCallback(
    () => void scrollView.current?.scrollTo({ y: 0, animated: false }),
    []
  );
  useEffect(scrollToTop, [scrollToTop, newestAlertAt]);

  return (
    <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
      <ScrollView ref={scrollView} refreshControl={refreshControl}>
        <View className="gap-3 px-gutter py-4">
          {urgentAlerts.map((alert) => (
            <UrgentAlertCard key={alert.id} alert={alert} />
          ))}
          <UnsentEffluentNotice onLayout={scrollToTop} />
          <HomeHeader alertCount={topAlerts.length} />
          <UnsentNotice />
          {openAlerts.map((alert) => (
            <AlertCard key={alert.id} alert={alert} />
          ))}
          <TodaySummary alertsQuery={alertsQuery} />
          {acknowledgedAlerts.length > 0 && (
            <Section title={t('home.stillOutOfRange')}>
              {acknowledgedAlerts.map((alert) => (
                <AlertCard key={alert.id} alert={alert} />
              ))}
            </Section>
          )}
          <NotificationsDeniedNotice />
          {isPatient && profile.machine && (
            <Callout icon={DropletIcon} message={t('safety.checkMachineFluid')} />
          )}
          <Callout message={t('safety.emergencyNote')}>
            <CallClinicButton variant="secondary" />
          </Callout>
        </View>
      </ScrollView>
      {isPatient && <QuickActions />}
    </View>
  );
}
