import {
  getLocalDay,
  HOUR_MS,
  type Alert,
  type PatientOverview,
  type WorklistReason,
} from '@cleartide/core';
import { selectUnreviewedAlerts } from '../alerts/alertQueries';
import type { Database } from '../db/query';
import { selectPatientStatuses, type PatientStatus } from './worklistQueries';

const NO_RECORDS_TIMEOUT_MS = 48 * HOUR_MS;
/** A cycler uploads every morning, so this is one missed night. */
const NO_UPLOADS_TIMEOUT_MS = 36 * HOUR_MS;

const PRIORITY_ORDER: WorklistReason['type'][] = [
  'urgentAlert',
  'alert',
  'unansweredMessage',
  'negativeUf',
  'noRecords',
  'noUploads',
];

const nameCollator = new Intl.Collator('en');

/** Orders by priority, then longest wait first. */
function compareReasons(first: WorklistReason, second: WorklistReason): number {
  const priorityDifference =
    PRIORITY_ORDER.indexOf(first.type) - PRIORITY_ORDER.indexOf(second.type);
  return priorityDifference || Date.parse(first.since) - Date.parse(second.since);
}

function isOlderThan(time: string, ageMs: number): boolean {
  return Date.now() - Date.parse(time) > ageMs;
}

function listReasons(status: PatientStatus, alerts: Alert[]): WorklistReason[] {
  const reasons: WorklistReason[] = alerts.map((alert) => ({
    type: alert.urgent ? 'urgentAlert' : 'alert',
    since: alert.createdAt,
    alert,
  }));
  const { waitingSince, lastFullDayUf, machineSerial, machineSilentSince } = status;
  if (waitingSince) reasons.push({ type: 'unansweredMessage', since: waitingSince });
  // No more records are expected from a closed account.
  if (status.closed) return reasons;

  if (lastFullDayUf && lastFullDayUf.ufMl < 0) {
    const isAlerted = alerts.some(
      ({ metric, measuredAt }) =>
        metric === 'dailyUf' && getLocalDay(measuredAt) === lastFullDayUf.day
    );
    const since = new Date(lastFullDayUf.day).toISOString();
    if (!isAlerted) reasons.push({ type: 'negativeUf', since, ...lastFullDayUf });
  }
  const silentSince = status.lastRecordAt ?? status.joinedAt;
  if (isOlderThan(silentSince, NO_RECORDS_TIMEOUT_MS))
    reasons.push({ type: 'noRecords', since: silentSince });
  if (
    machineSerial &&
    machineSilentSince &&
    isOlderThan(machineSilentSince, NO_UPLOADS_TIMEOUT_MS)
  ) {
    reasons.push({ type: 'noUploads', since: machineSilentSince, machineSerial });
  }
  return reasons;
}

async function listOverviews(database: Database, clinicId: string): Promise<PatientOverview[]> {
  const [statuses, alerts] = await Promise.all([
    selectPatientStatuses(database, clinicId),
    selectUnreviewedAlerts(database, clinicId),
  ]);
  const alertsByPatient = new Map<string, Alert[]>();
  for (const alert of alerts) {
    alertsByPatient.set(alert.patientId, [...(alertsByPatient.get(alert.patientId) ?? []), alert]);
  }
  return statuses.map((status) => {
    const {
      joinedAt: _joinedAt,
      waitingSince: _waitingSince,
      machineSilentSince: _machineSilentSince,
      ...overview
    } = status;
    const reasons = listReasons(status, alertsByPatient.get(status.patientId) ?? []);
    return { ...overview, reasons: reasons.sort(compareReasons) };
  });
}

/** Returns the patients who need attention, most pressing first. */
export async function listWorklist(
  database: Database,
  clinicId: string
): Promise<PatientOverview[]> {
  return (await listOverviews(database, clinicId))
    .flatMap((overview) =>
      overview.reasons[0] ? [{ overview, topReason: overview.reasons[0] }] : []
    )
    .sort((first, second) => compareReasons(first.topReason, second.topReason))
    .map(({ overview }) => overview);
}

/** Ignores case, accents and punctuation, so that "obrien" finds "O’Brien" and "555-0142" a phone number. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}\s]/gu, '');
}

/** Returns, by name, the patients whose name, contact or machine serial has every word of `search`. */
export async function searchPatients(database: Database, clinicId: string, search: string) {
  const words = normalizeSearchText(search).split(/\s+/);
  return (await listOverviews(database, clinicId))
    .filter(({ displayName, email, phone, machineSerial }) => {
      const text = normalizeSearchText([displayName, email, phone, machineSerial].join(' '));
      return words.every((word) => text.includes(word));
    })
    .sort((first, second) => nameCollator.compare(first.displayName, second.displayName));
}
