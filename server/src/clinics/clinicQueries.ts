import { createHash } from 'node:crypto';
import type { Clinic, ClinicInput, StaffMember } from '@cleartide/core';
import {
  executeStatement,
  queryIds,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../db/query';

const CLINIC_COLUMNS = 'id, name, phone, join_code AS "joinCode"';
const STAFF_COLUMNS = 'id, display_name AS "displayName", email, created_at AS "createdAt"';

/** An ingest key is 256 random bits, so a fast unsalted hash protects it. */
function hashIngestKey(ingestKey: string): Buffer {
  return createHash('sha256').update(ingestKey).digest();
}

export function insertClinic(
  database: Database,
  { name, phone }: ClinicInput,
  joinCode: string,
  ingestKey: string
) {
  return queryRow<Clinic>(
    database,
    `INSERT INTO clinics (name, phone, join_code, ingest_key_hash) VALUES ($1, $2, $3, $4)
     RETURNING ${CLINIC_COLUMNS}`,
    [name, phone, joinCode, hashIngestKey(ingestKey)]
  );
}

export function selectClinic(database: Database, clinicId: string) {
  return queryRow<Clinic>(database, `SELECT ${CLINIC_COLUMNS} FROM clinics WHERE id = $1`, [
    clinicId,
  ]);
}

export async function lockClinic(database: Database, clinicId: string) {
  await executeStatement(database, 'SELECT FROM clinics WHERE id = $1 FOR NO KEY UPDATE', [
    clinicId,
  ]);
}

export function updateClinic(
  database: Database,
  clinicId: string,
  {
    name,
    phone,
    joinCode,
    ingestKey,
  }: Partial<ClinicInput & { joinCode: string; ingestKey: string }>
) {
  return queryRow<Clinic>(
    database,
    `UPDATE clinics
        SET name = coalesce($2, name), phone = coalesce($3, phone), join_code = coalesce($4, join_code),
            ingest_key_hash = coalesce($5, ingest_key_hash)
      WHERE id = $1 RETURNING ${CLINIC_COLUMNS}`,
    [clinicId, name, phone, joinCode, ingestKey && hashIngestKey(ingestKey)]
  );
}

export async function findClinicIdByJoinCode(
  database: Database,
  joinCode: string
): Promise<string | undefined> {
  return (await queryIds(database, 'SELECT id FROM clinics WHERE join_code = $1', [joinCode]))[0];
}

export async function findClinicIdByIngestKey(
  database: Database,
  ingestKey: string
): Promise<string | undefined> {
  const sql = 'SELECT id FROM clinics WHERE ingest_key_hash = $1';
  return (await queryIds(database, sql, [hashIngestKey(ingestKey)]))[0];
}

export function selectStaff(database: Database, clinicId: string) {
  return queryRows<StaffMember>(
    database,
    `SELECT ${STAFF_COLUMNS} FROM users WHERE staff_clinic_id = $1 ORDER BY created_at DESC, id`,
    [clinicId]
  );
}

/** Returns `undefined` when the user is already staff of a clinic. */
export function assignUserToClinic(
  database: Database,
  clinicId: string,
  userId: string,
  displayName: string
) {
  return queryOptionalRow<StaffMember>(
    database,
    `UPDATE users SET role = 'clinician', staff_clinic_id = $1, display_name = $3
      WHERE id = $2 AND staff_clinic_id IS NULL RETURNING ${STAFF_COLUMNS}`,
    [clinicId, userId, displayName]
  );
}
