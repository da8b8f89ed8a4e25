import type { DeviceLink } from '@cleartide/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../db/query';

const LINK_COLUMNS = `id, patient_id AS "patientId", machine_serial AS "machineSerial", since,
  last_upload_at AS "lastUploadAt"`;

export interface MachineHolding extends DeviceLink {
  until: string | null;
}

export function selectCurrentMachineLink(database: Database, patientId: string) {
  return queryOptionalRow<DeviceLink>(
    database,
    `SELECT ${LINK_COLUMNS} FROM machine_links WHERE patient_id = $1 AND until IS NULL`,
    [patientId]
  );
}

/** Returns the link that covers the instant `startedAt`. Within a transaction, it also locks it. */
export function lockMachineLinkAt(
  database: Database,
  clinicId: string,
  machineSerial: string,
  startedAt: string
) {
  return queryOptionalRow<DeviceLink>(
    database,
    `SELECT ${LINK_COLUMNS} FROM machine_links
      WHERE clinic_id = $1 AND upper(machine_serial) = upper($2)
        AND since <= $3 AND $3 < coalesce(until, 'infinity')
        FOR NO KEY UPDATE`,
    [clinicId, machineSerial, startedAt]
  );
}

/** Locks and returns every link of a serial, latest first. */
export function lockMachineHistory(database: Database, clinicId: string, machineSerial: string) {
  return queryRows<MachineHolding>(
    database,
    `SELECT ${LINK_COLUMNS}, until FROM machine_links
      WHERE clinic_id = $1 AND upper(machine_serial) = upper($2)
      ORDER BY until DESC NULLS FIRST FOR NO KEY UPDATE`,
    [clinicId, machineSerial]
  );
}

/** Returns the start time of the last session uploaded through a link. */
export async function selectLastSessionStart(database: Database, linkId: string) {
  const { startedAt } = await queryRow<{ startedAt: string | null }>(
    database,
    'SELECT max(started_at) AS "startedAt" FROM machine_uploads WHERE machine_link_id = $1',
    [linkId]
  );
  return startedAt;
}

/** Creates the patient's link, or moves the start of the current one. */
export function upsertMachineLink(
  database: Database,
  clinicId: string,
  patientId: string,
  machineSerial: string,
  since: Date
) {
  return queryRow<DeviceLink>(
    database,
    `INSERT INTO machine_links (clinic_id, patient_id, machine_serial, since) VALUES ($1, $2, $3, $4)
     ON CONFLICT (patient_id) WHERE until IS NULL DO UPDATE SET since = excluded.since
     RETURNING ${LINK_COLUMNS}`,
    [clinicId, patientId, machineSerial, since.toISOString()]
  );
}

export async function endPatientMachineLink(
  database: Database,
  patientId: string,
  until = new Date()
) {
  await executeStatement(
    database,
    'UPDATE machine_links SET until = greatest(since, $2) WHERE patient_id = $1 AND until IS NULL',
    [patientId, until.toISOString()]
  );
}

/** Returns the stored session of a serial and start time, whichever link it arrived through. */
export function selectUpload(
  database: Database,
  clinicId: string,
  machineSerial: string,
  startedAt: string
) {
  return queryOptionalRow<{ patientId: string; exchangeId: string }>(
    database,
    `SELECT patient_id AS "patientId", exchange_id AS "exchangeId"
       FROM machine_uploads JOIN machine_links ON machine_links.id = machine_link_id
      WHERE clinic_id = $1 AND upper(machine_serial) = upper($2) AND started_at = $3`,
    [clinicId, machineSerial, startedAt]
  );
}

export async function insertUpload(
  database: Database,
  linkId: string,
  startedAt: string,
  exchangeId: string
) {
  await executeStatement(
    database,
    'INSERT INTO machine_uploads (machine_link_id, started_at, exchange_id) VALUES ($1, $2, $3)',
    [linkId, startedAt, exchangeId]
  );
  await executeStatement(
    database,
    'UPDATE machine_links SET last_upload_at = now() WHERE id = $1',
    [linkId]
  );
}
