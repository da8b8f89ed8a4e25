import type { Alert, Resolution } from '../schemas/alerts';
import type { AlertSettings } from './limits';
import { isUrgentMetric } from './metrics';
import { getAlertSubject, type Reading } from './readings';
import { findViolation, type Violation } from './rules';

/** An out-of-range reading. */
export type Finding = Reading & Violation;

export type AlertTrigger =
  { type: 'created' | 'edited' | 'deleted'; sourceId: string } | { type: 'limitsChanged' };

/** The state of one metric of one patient, after the write that `trigger` describes. */
export interface MetricState {
  trigger: AlertTrigger;
  settings: AlertSettings;
  /** Every reading at the latest measurement time. More than one is a tie. */
  latestReadings: Reading[];
  /** The reading that the write added or changed, if any. It can be older than the latest. */
  writtenReading: Reading | undefined;
  unresolvedAlert: Alert | undefined;
}

export type AlertChange =
  /** Open the alert of the finding's subject, or reopen it, and notify. */
  | { type: 'open'; finding: Finding }
  /** Store a new value or limit in an unresolved alert and keep its state. */
  | { type: 'update'; finding: Finding }
  | { type: 'resolve'; alertId: string; resolution: Resolution }
  /** Store an alert that a later reading has already resolved. */
  | { type: 'archive'; finding: Finding; resolution: Resolution; notify: boolean };

function createFinding(reading: Reading, settings: AlertSettings): Finding | undefined {
  const violation = findViolation(reading, settings);
  return violation ? { ...reading, ...violation } : undefined;
}

function getDeviation({ value, limit }: Pick<Finding, 'value' | 'limit'>): number {
  return limit === null ? 0 : Math.abs(value - limit);
}

function hasSameSubject(finding: Finding, other: Finding | Alert | undefined): boolean {
  return other !== undefined && getAlertSubject(finding) === getAlertSubject(other);
}

/** Among tied readings, selects the one furthest out of range, preferring the one already alerted. */
function selectFinding({ latestReadings, settings, unresolvedAlert }: MetricState) {
  const findings = latestReadings.flatMap((reading) => createFinding(reading, settings) ?? []);
  const maxDeviation = Math.max(...findings.map(getDeviation));
  const furthest = findings.filter((finding) => getDeviation(finding) === maxDeviation);
  return furthest.find((finding) => hasSameSubject(finding, unresolvedAlert)) ?? furthest[0];
}

function getResolution(alert: Alert, trigger: AlertTrigger, finding?: Finding): Resolution {
  if (trigger.type === 'limitsChanged') return 'limits_changed';
  // Any session of the day contributes to a daily total, not only the one the alert points at.
  const isSourceChanged = trigger.sourceId === alert.sourceId || alert.metric === 'dailyUf';
  if (isSourceChanged && trigger.type === 'deleted') return 'record_deleted';
  if (isSourceChanged && trigger.type === 'edited') return 'record_edited';
  return finding ? 'replaced' : 'back_in_range';
}

function reconcileSameSubject(alert: Alert, finding: Finding): AlertChange[] {
  const isWorse =
    finding.rule === 'low' ? finding.value < alert.value : finding.value > alert.value;
  // Whoever acknowledged or reviewed the alert has not seen the worse value.
  const isSeen = alert.state === 'acknowledged' || alert.reviewedAt !== null;
  if (finding.rule !== alert.rule || (isWorse && isSeen)) {
    return [{ type: 'open', finding }];
  }
  const fields = ['value', 'limit', 'labUnit', 'sourceId', 'measuredAt'] as const;
  const isUnchanged = fields.every((field) => (finding[field] ?? null) === alert[field]);
  return isUnchanged ? [] : [{ type: 'update', finding }];
}

/**
 * Returns the changes, in order, that leave a metric with exactly one unresolved alert when its
 * latest reading is out of range, and with none otherwise.
 */
export function reconcileAlerts(state: MetricState): AlertChange[] {
  const { unresolvedAlert, writtenReading, trigger, settings } = state;
  const finding = selectFinding(state);
  const changes: AlertChange[] = [];

  if (finding && unresolvedAlert && hasSameSubject(finding, unresolvedAlert)) {
    changes.push(...reconcileSameSubject(unresolvedAlert, finding));
  } else {
    if (unresolvedAlert) {
      const resolution = getResolution(unresolvedAlert, trigger, finding);
      changes.push({ type: 'resolve', alertId: unresolvedAlert.id, resolution });
    }
    if (finding) changes.push({ type: 'open', finding });
  }

  const writtenFinding = writtenReading && createFinding(writtenReading, settings);
  if (writtenFinding && !hasSameSubject(writtenFinding, finding)) {
    changes.push({
      type: 'archive',
      finding: writtenFinding,
      resolution: finding ? 'replaced' : 'back_in_range',
      notify: isUrgentMetric(writtenFinding.metric),
    });
  }
  return changes;
}

/** An urgent alert stays on top of Home until it is acknowledged, even after it is resolved. */
export function needsUrgentCard(alert: Alert): boolean {
  return alert.urgent && alert.acknowledgedAt === null && !alert.retracted;
}
