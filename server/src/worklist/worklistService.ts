import {
  getLocalDay,
  HOUR_MS,
  type Alert,
  type PageQuery,
  type PatientOverviewPage,
  type WorklistReason,
} from '@cleartide/core';
import { selectUnreviewedAlerts } from '../alerts/alertQueries';
import type { Database } from '../db/query';
import { slicePage } from '../http/paging';
import { selectLatestReadings, selectPatientStatuses, type PatientStatus } from './worklistQueries';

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

interface AssessedPatient {
  status: PatientStatus;
  reasons: WorklistReason[];
}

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
  const { waitingSince, lastFullDayUf, silentSince, machineSerial, machineSilentSince } = status;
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
  if (silentSince && isOlderThan(silentSince, NO_RECORDS_TIMEOUT_MS))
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

async function listPatients(database: Database, clinicId: string): Promise<AssessedPatient[]> {
  const [statuses, alerts] = await Promise.all([
    selectPatientStatuses(database, clinicId, new Date(Date.now() - NO_RECORDS_TIMEOUT_MS)),
    selectUnreviewedAlerts(database, clinicId),
  ]);
  const alertsByPatient = new Map<string, Alert[]>();
  for (const alert of alerts) {
    alertsByPatient.set(alert.patientId, [...(alertsByPatient.get(alert.patientId) ?? []), alert]);
  }
  return statuses.map((status) => ({
    status,
    reasons: listReasons(status, alertsByPatient.get(status.patientId) ?? []).sort(compareReasons),
  }));
}

/** The latest readings are only displayed, so they are loaded for the requested page alone. */
async function buildOverviewPage(
  database: Database,
  patients: AssessedPatient[],
  pageQuery: PageQuery
): Promise<PatientOverviewPage> {
  const { items, nextCursor } = slicePage(patients, pageQuery);
  const patientIds = items.map(({ status }) => status.patientId);
  const readingRows = await selectLatestReadings(database, patientIds);
  const overviews = items.map(({ status, reasons }, index) => {
    const readings = readingRows[index];
    if (!readings) throw new Error(`selectLatestReadings returned no row at index ${index}`);
    const {
      silentSince: _silentSince,
      waitingSince: _waitingSince,
      machineSilentSince: _machineSilentSince,
      ...details
    } = status;
    return { ...details, ...readings, reasons };
  });
  return { items: overviews, nextCursor, totalCount: patients.length };
}

/** Returns the patients who need attention, most pressing first. */
export async function listWorklist(database: Database, clinicId: string, pageQuery: PageQuery) {
  const patients = (await listPatients(database, clinicId))
    .flatMap((patient) => (patient.reasons[0] ? [{ patient, topReason: patient.reasons[0] }] : []))
    .sort((first, second) => compareReasons(first.topReason, second.topReason))
    .map(({ patient }) => patient);
  return buildOverviewPage(database, patients, pageQuery);
}

/** Ignores case, accents and punctuation, so that "obrien" finds "O’Brien" and "555-0142" a phone number. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}\s]/gu, '');
}

/** Returns, by name, the patients whose name, contact or machine serial has every word of `search`. */
export async function searchPatients(
  database: Database,
  clinicId: string,
  { search, ...pageQuery }: PageQuery & { search: string }
) {
  const words = normalizeSearchText(search).split(/\s+/);
  const patients = (await listPatients(database, clinicId))
    .filter(({ status: { displayName, email, phone, machineSerial } }) => {
      const text = normalizeSearchText([displayName, email, phone, machineSerial].join(' '));
      return words.every((word) => text.includes(word));
    })
    .sort((first, second) =>
      nameCollator.compare(first.status.displayName, second.status.displayName)
    );
  return buildOverviewPage(database, patients, pageQuery);
}
