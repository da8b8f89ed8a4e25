import type { Resource } from '@cleartide/core';
import type { PoolClient } from 'pg';
import { selectPatientAudience } from '../access/accessQueries';
import type { ServerContext } from '../context';
import { runTransaction } from '../db/transaction';
import type { ServerEvent } from '../realtime/socketServer';
import { lockPatient, type LockedPatient } from './patientQueries';

export interface PatientTransaction {
  database: PoolClient;
  patient: LockedPatient;
  /** Queues a socket event for everyone who can read the patient. It is sent after the commit. */
  emit: (...event: ServerEvent) => void;
  /** Tells those clients to read `resource` again. */
  announceChange: (resource: Resource) => void;
}

/**
 * Runs `work` with the patient's row locked, so that one patient's writes never interleave.
 * Every change to a patient's data goes through here.
 */
export async function runPatientTransaction<Result>(
  { pool, publisher }: ServerContext,
  patientId: string,
  work: (transaction: PatientTransaction) => Promise<Result>
): Promise<Result> {
  const events: ServerEvent[] = [];
  const emit = (...event: ServerEvent) => void events.push(event);
  const announceChange = (resource: Resource) => emit('resource:changed', { resource, patientId });

  const { result, sessionIds } = await runTransaction(pool, async (database) => {
    // The audience is read after the lock is held, so it reflects any earlier revocation.
    const [patient, sessionIds] = await Promise.all([
      lockPatient(database, patientId),
      selectPatientAudience(database, patientId),
    ]);
    return { sessionIds, result: await work({ database, patient, emit, announceChange }) };
  });

  publisher.publish(sessionIds, events);
  return result;
}
