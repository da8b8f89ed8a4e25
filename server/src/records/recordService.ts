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
 */
export async function storeRecord<Stored extends PatientRecord>(
  transaction: PatientTransaction,
  kind: RecordKind,
  sent: Stored,
  stored?: Stored
): Promise<Stored> {
  const record = { ...sent, updatedAt: clampUpdatedAt(sent.updatedAt, stored) };
  if (stored && record.updatedAt <= stored.updatedAt) {
    if (isDeepStrictEqual({ ...record, updatedAt: stored.updatedAt }, { ...stored })) return stored;
    throw new ApiError('stale_write', { current: stored });
  }
  if ('photoFileId' in record) await requireOwnFile(transaction, record.photoFileId, 'photoFileId');

  const isStored = await upsertRecord(transaction.database, kind, record, sent.updatedAt);
  if (!isStored) throw new ApiError('not_found');
  await evaluateRecordChange(transaction, stored, record);
  transaction.emit('record:changed', { kind, record });
  return record;
}

async function findManualRecord(
  { database, patient }: PatientTransaction,
  kind: RecordKind,
  id: string
) {
  const stored = await selectRecord(database, kind, patient.id, id);
  if (stored && isMachineSession(stored)) throw new ApiError('machine_session');
  return stored;
}

export async function createRecord(
  transaction: PatientTransaction,
  kind: RecordKind,
  input: RecordInput
) {
  const stored = await findManualRecord(transaction, kind, input.id);
  // A repeat of the creating request must not undo an edit or deletion made since.
  if (stored && (await isFirstVersion(transaction.database, kind, input.id, input.updatedAt))) {
    return { record: stored, isNew: false };
  }
  const sent = buildRecord(kind, input, transaction.patient.id, stored);
  return { record: await storeRecord(transaction, kind, sent, stored), isNew: !stored };
}

export async function editRecord(
  transaction: PatientTransaction,
  kind: RecordKind,
  input: RecordInput
) {
  const stored = requireFound(await findManualRecord(transaction, kind, input.id));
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
  const stored = requireFound(await findManualRecord(transaction, kind, id));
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
