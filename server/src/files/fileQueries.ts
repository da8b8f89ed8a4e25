import { executeStatement, queryRow, type Database } from '../db/query';

/** Returns the id of the stored file, which for a repeated upload is the earlier one. */
export function insertFile(
  database: Database,
  patientId: string,
  uploadHash: Buffer,
  jpeg: Buffer
) {
  return queryRow<{ id: string }>(
    database,
    `INSERT INTO files (patient_id, upload_hash, jpeg) VALUES ($1, $2, $3)
     ON CONFLICT (patient_id, upload_hash) DO UPDATE SET created_at = files.created_at
     RETURNING id`,
    [patientId, uploadHash, jpeg]
  );
}

export async function selectFileContent(database: Database, fileId: string): Promise<Buffer> {
  return (
    await queryRow<{ jpeg: Buffer }>(database, 'SELECT jpeg FROM files WHERE id = $1', [fileId])
  ).jpeg;
}

export async function isPatientFile(database: Database, patientId: string, fileId: string) {
  const sql = 'SELECT FROM files WHERE id = $1 AND patient_id = $2';
  return (await executeStatement(database, sql, [fileId, patientId])) === 1;
}
