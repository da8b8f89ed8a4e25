import { randomUUID } from 'node:crypto';
import { computeUf, type DialysisSession, type MachineSessionInput } from '@cleartide/core';
import type { ServerContext } from '../context';
import type { Database } from '../db/query';
import { ApiError } from '../http/errors';
import { runPatientTransaction } from '../patients/patientTransaction';
import { formatInZone } from '../patients/timeZones';
import { selectRecord } from '../records/recordQueries';
import { storeRecord } from '../records/recordService';
import { insertUpload, lockMachineLinkAt, selectUpload } from './machineQueries';

async function findStoredSession(
  database: Database,
  clinicId: string,
  machineSerial: string,
  startedAt: string
) {
  const upload = await selectUpload(database, clinicId, machineSerial, startedAt);
  return upload && selectRecord(database, 'exchanges', upload.patientId, upload.exchangeId);
}

/** Stores a machine's session for whoever held the serial when the session started. */
export async function ingestSession(
  context: ServerContext,
  clinicId: string,
  { machineSerial, ...input }: MachineSessionInput
): Promise<{ session: DialysisSession; isNew: boolean }> {
  const startedAt = new Date(input.startedAt).toISOString();
  const link = await lockMachineLinkAt(context.pool, clinicId, machineSerial, startedAt);
  if (!link) {
    // The link that a stored session arrived through can have been shortened since.
    const stored = await findStoredSession(context.pool, clinicId, machineSerial, startedAt);
    if (stored) return { session: stored, isNew: false };
    throw new ApiError('machine_not_linked', { field: 'machineSerial' });
  }

  return runPatientTransaction(context, link.patientId, async (transaction) => {
    const { database, patient } = transaction;
    // The machine can have changed hands while this request waited for the patient's lock.
    const lockedLink = await lockMachineLinkAt(database, clinicId, machineSerial, startedAt);
    if (lockedLink?.id !== link.id) throw new ApiError('unavailable');

    const stored = await findStoredSession(database, clinicId, machineSerial, startedAt);
    if (stored) return { session: stored, isNew: false };

    const session = await storeRecord<DialysisSession>(transaction, 'exchanges', {
      ...input,
      id: randomUUID(),
      patientId: patient.id,
      // Rewritten in the patient's zone, so that the date as written is the patient's day.
      startedAt: formatInZone(patient.timeZone, Date.parse(startedAt)),
      source: 'machine',
      ufMl: computeUf(input),
      notes: null,
      updatedAt: new Date().toISOString(),
      deleted: false,
    });
    await insertUpload(database, link.id, startedAt, session.id);
    transaction.announceChange('profile');
    return { session, isNew: true };
  });
}
