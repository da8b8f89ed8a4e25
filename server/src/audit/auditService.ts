import type { PartialGrant } from '../access/policy';
import type { Database } from '../db/query';
import { ApiError } from '../http/errors';
import type { Route } from '../http/route';
import { deleteAuditEntry, insertAuditEntry } from './auditQueries';

function describeRequest(route: Route, patientId: string | null) {
  if (route.auditView) return { action: 'viewed', description: route.auditView } as const;
  if (route.method !== 'GET') return { action: 'changed', description: route.summary } as const;
  return patientId ? ({ action: 'viewed', description: 'Patient record' } as const) : undefined;
}

/**
 * Runs `handle` and, for staff, records it in the audit trail. The entry is written first, so a
 * crash cannot leave a change unrecorded; it is removed when the change is refused.
 */
export async function runAudited<Result>(
  database: Database,
  route: Route,
  { actor, clinicId, patientId }: PartialGrant,
  handle: () => Promise<Result>
): Promise<Result> {
  if (actor?.role !== 'clinician' || !clinicId) return handle();
  const request = describeRequest(route, patientId ?? null);
  if (!request) return handle();

  const entry = { ...request, clinicId, staffId: actor.userId, patientId: patientId ?? null };
  const entryId = await insertAuditEntry(database, entry);
  try {
    return await handle();
  } catch (error) {
    if (entryId && entry.action === 'changed' && error instanceof ApiError)
      await deleteAuditEntry(database, entryId);
    throw error;
  }
}
