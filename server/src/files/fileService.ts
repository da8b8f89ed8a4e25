import { createHash } from 'node:crypto';
import type { Database } from '../db/query';
import { createFieldError } from '../http/errors';
import type { PatientTransaction } from '../patients/patientTransaction';
import { insertFile, isPatientFile } from './fileQueries';

export async function storeImage(database: Database, patientId: string, upload: Buffer) {
  // libvips is large, so it is loaded by the first upload and not at start-up.
  const { encodeImage } = await import('./imageEncoder');
  const uploadHash = createHash('sha256').update(upload).digest();
  return insertFile(database, patientId, uploadHash, await encodeImage(upload));
}

/** Throws 422 on `field` unless `fileId` is null or one of the patient's own files. */
export async function requireOwnFile(
  { database, patient }: PatientTransaction,
  fileId: string | null,
  field: string
) {
  if (fileId && !(await isPatientFile(database, patient.id, fileId))) {
    throw createFieldError(field, { reason: 'unknownFile' });
  }
}
