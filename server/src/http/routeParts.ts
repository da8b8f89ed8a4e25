import { idSchema } from '@cleartide/core';
import { z } from 'zod';
import { queryIds, type Database } from '../db/query';

export const OK = { ok: true } as const;

export const idParamsSchema = z.object({ id: idSchema });

/** The `findPatientId` of a route whose `:id` is the patient's own. */
export function findPatientIdInPath(_database: Database, id: string): Promise<string> {
  return Promise.resolve(id);
}

/** Creates the `findPatientId` of a route whose `:id` is a row of `table`. */
export function createOwnerLookup(table: 'alerts' | 'care_records' | 'family_links' | 'files') {
  return async (database: Database, id: string): Promise<string | undefined> => {
    const [patientId] = await queryIds(
      database,
      `SELECT patient_id AS id FROM ${table} WHERE id = $1`,
      [id]
    );
    return patientId;
  };
}
