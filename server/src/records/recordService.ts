import { isDeepStrictEqual } from 'node:util';
import {
  buildRecord,
  isMachineSession,
  type LabResult,
  type PatientRecord,
  type RecordInputByKind,
  type RecordKind,
} from '@cleartide/core';
import { evaluateRecordChange } from '../alerts/alertEvaluation';
import { selectUnresolvedAlerts } from '../alerts/alertQueries';
import type { Database } from '../db/query';
import { requireOwnFile } from '../files/fileService';
import { ApiError, requireFound } from '../http/errors';
import type { PatientTransaction } from '../patients/patientTransaction';
import { isFirstVersion, selectRecord, updateLabPhotos, upsertRecord } from './recordQueries';

type RecordInput = RecordInputByKind[RecordKind];

/** A future `updatedAt` counts as now, and so as later than the stored version. */
function clampUpdatedAt(sentUpdatedAt: string, stored: PatientRecord | undefined): string {
  const sentMs = Date.parse(sentUpdatedAt);
  const latestMs = Math.max(Date.now(), stored ? Date.parse(stored.updatedAt) + 1 : 0);
  return new Date(Math.min(sentMs, latestMs)).toISOString();
}

/**
 * Stores one version of a record, evaluates alerts and tells the patient's other clients.
 * The later `updatedAt` wins; repeating the stored version succeeds and changes nothing.
 * Returns `undefined`, and writes nothing, when `stored` is not given and the id is in use.
 */
async function tryStoreRecord<Stored extends PatientRecord>(
  transaction: PatientTransaction,
  kind: RecordKind,
  sent: Stored,
  stored?: Stored
): Promise<Stored | undefined> {
  const record = { ...sent, updatedAt: clampUpdatedAt(sent.updatedAt, stored) };
  if (stored && record.updatedAt <= stored.updatedAt) {
    if (isDeepStrictEqual({ ...record, updatedAt: stored.updatedAt }, { ...stored })) return stored;
    throw new ApiError('stale_write', { current: stored });
  }
  if ('photoFileId' in record) await requireOwnFile(transaction, record.photoFileId, 'photoFileId');

  // The two statements share a round trip.
  const [isStored, unresolvedAlerts] = await Promise.all([
    upsertRecord(transaction.database, kind, record, sent.updatedAt, stored !== undefined),
    selectUnresolvedAlerts(transaction.database, transaction.patient.id),
  ]);
  if (!isStored) return undefined;
  await evaluateRecordChange(transaction, stored, record, unresolvedAlerts);
  transaction.emit('record:changed', { kind, record });
  return record;
}

export async function storeRecord<Stored extends PatientRecord>(
  transaction: PatientTransaction,
  kind: RecordKind,
  sent: Stored,
  stored?: Stored
): Promise<Stored> {
  return requireFound(await tryStoreRecord(transaction, kind, sent, stored));
}

/** Returns a stored record. Throws 404 without one, and 403 for a machine session. */
export async function requireManualRecord(
  database: Database,
  kind: RecordKind,
  patientId: string,
  id: string
) {
  const stored = requireFound(await selectRecord(database, kind, patientId, id));
  if (isMachineSession(stored)) throw new ApiError('machine_session');
  return stored;
}

export async function createRecord(
  transaction: PatientTransaction,
  kind: RecordKind,
  input: RecordInput
) {
  // An id is nearly always new, so the insert comes before the look-up.
  const newRecord = buildRecord(kind, input, transaction.patient.id);
  const created = await tryStoreRecord(transaction, kind, newRecord);
  if (created) return { record: created, isNew: true };

  const stored = await requireManualRecord(
    transaction.database,
    kind,
    transaction.patient.id,
    input.id
  );
  // A repeat of the creating request must not undo an edit or deletion made since.
  if (await isFirstVersion(transaction.database, kind, input.id, input.updatedAt)) {
    return { record: stored, isNew: false };
  }
  const sent = buildRecord(kind, input, transaction.patient.id, stored);
  return { record: await storeRecord(transaction, kind, sent, stored), isNew: false };
}

export async function editRecord(
  transaction: PatientTransaction,
  kind: RecordKind,
  input: RecordInput
) {
  const stored = await requireManualRecord(
    transaction.database,
    kind,
    transaction.patient.id,
    input.id
  );
  return storeRecord(
    transaction,
    kind,
    buildRecord(kind, input, transaction.patient.id, stored),
    stored
  );
}

export async function deleteRecord(
  transaction: PatientTransaction,
  kind: RecordKind,
  id: string,
  updatedAt: string
) {
  const stored = await requireManualRecord(transaction.database, kind, transaction.patient.id, id);
  return storeRecord(transaction, kind, { ...stored, deleted: true, updatedAt }, stored);
}

export async function setLabPhoto(
  transaction: PatientTransaction,
  labIds: string[],
  photoFileId: string | null
): Promise<LabResult[]> {
  await requireOwnFile(transaction, photoFileId, 'photoFileId');
  const labs = await updateLabPhotos(
    transaction.database,
    transaction.patient.id,
    labIds,
    photoFileId
  );
  if (labs.length === 0) throw new ApiError('not_found');
  for (const record of labs) transaction.emit('record:changed', { kind: 'labs', record });
  return labs;
}
