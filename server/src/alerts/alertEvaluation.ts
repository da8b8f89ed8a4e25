import {
  extractReadings,
  findViolation,
  getLocalDay,
  isUrgentMetric,
  reconcileAlerts,
  type Alert,
  type AlertChange,
  type AlertTrigger,
  type Metric,
  type PatientRecord,
  type Reading,
} from '@cleartide/core';
import { queueAlertNotices } from '../notices/noticeQueue';
import type { PatientTransaction } from '../patients/patientTransaction';
import { selectUnresolvedAlerts } from './alertQueries';
import {
  raiseAlert,
  resolveAlert,
  retractAlert,
  updateAlertTimes,
  upsertAlert,
} from './alertWrites';
import { selectDailyUfReadings, selectLatestReadings } from './readingQueries';

async function applyChange({ database, patient, emit }: PatientTransaction, change: AlertChange) {
  if (change.type === 'resolve') return resolveAlert(database, change.alertId, change.resolution);

  const resolution = change.type === 'archive' ? change.resolution : null;
  if (change.type === 'open' || (change.type === 'archive' && change.notify)) {
    const alert = await raiseAlert(database, patient.id, change.finding, resolution);
    await queueAlertNotices(database, alert);
    emit('alert:new', alert);
  } else {
    const alert = await upsertAlert(database, patient.id, change.finding, resolution);
    // A notice that was withheld for a part-day total is due once a machine session is added.
    if (alert.metric === 'dailyUf' && alert.state === 'open') {
      await queueAlertNotices(database, alert);
    }
  }
}

async function evaluateMetrics(
  transaction: PatientTransaction,
  trigger: AlertTrigger,
  metrics: Iterable<Metric>,
  writtenReadings: Reading[],
  unresolvedAlerts: Alert[]
): Promise<void> {
  const { database, patient } = transaction;
  const changes: AlertChange[] = [];

  for (const metric of metrics) {
    const unresolvedAlert = unresolvedAlerts.find((alert) => alert.metric === metric);
    const writtenReading = writtenReadings.find((reading) => reading.metric === metric);
    // Without an alert the latest reading is in range, and one more in range cannot change that.
    const isRoutine =
      trigger.type === 'created' &&
      !unresolvedAlert &&
      writtenReading &&
      !findViolation(writtenReading, patient);
    if (isRoutine) continue;

    const latestReadings = await selectLatestReadings(database, patient.id, metric);
    changes.push(
      ...reconcileAlerts({
        trigger,
        settings: patient,
        latestReadings,
        writtenReading,
        unresolvedAlert,
      })
    );
  }

  for (const change of changes) await applyChange(transaction, change);
  if (changes.length > 0) transaction.announceChange('alerts');
}

function subtractReadings(readings: Reading[], others: Reading[]): Reading[] {
  return readings.filter(
    ({ metric, value }) => !others.some((other) => other.metric === metric && other.value === value)
  );
}

/** Evaluates every metric that the previous or the stored version of a record carries. */
export async function evaluateRecordChange(
  transaction: PatientTransaction,
  previous: PatientRecord | undefined,
  record: PatientRecord,
  unresolvedAlerts: Alert[]
): Promise<void> {
  const { database, patient } = transaction;
  const previousReadings = previous ? extractReadings(previous) : [];
  const readings = extractReadings(record);
  const metrics = new Set([...previousReadings, ...readings].map(({ metric }) => metric));
  const writtenReadings = subtractReadings(readings, previousReadings);

  for (const removed of subtractReadings(previousReadings, readings)) {
    if (isUrgentMetric(removed.metric) && (await retractAlert(database, patient.id, removed))) {
      transaction.announceChange('alerts');
    }
  }
  if (previous && (await updateAlertTimes(database, record))) transaction.announceChange('alerts');
  if ('startedAt' in record) {
    metrics.add('dailyUf');
    writtenReadings.push(
      ...(await selectDailyUfReadings(database, patient.id, getLocalDay(record.startedAt)))
    );
  }

  const changeType = record.deleted ? 'deleted' : 'edited';
  const trigger: AlertTrigger = { type: previous ? changeType : 'created', sourceId: record.id };
  await evaluateMetrics(transaction, trigger, metrics, writtenReadings, unresolvedAlerts);
}

/** Evaluates the latest reading of `metric` against the new limits in `transaction.patient`. */
export async function evaluateLimitChange(
  transaction: PatientTransaction,
  metric: Metric
): Promise<void> {
  const unresolvedAlerts = await selectUnresolvedAlerts(
    transaction.database,
    transaction.patient.id
  );
  await evaluateMetrics(transaction, { type: 'limitsChanged' }, [metric], [], unresolvedAlerts);
}
