import type { Resource } from '@cleartide/core';
import { selectClinicAudience } from '../access/accessQueries';
import type { ServerContext } from '../context';

/** Tells a clinic's staff, patients and their family to read `resource` again. */
export async function announceClinicChange(
  { pool, publisher }: ServerContext,
  clinicId: string,
  resource: Resource
) {
  const sessionIds = await selectClinicAudience(pool, clinicId);
  publisher.publish(sessionIds, [['resource:changed', { resource, patientId: null }]]);
}
