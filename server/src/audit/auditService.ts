import type { PartialGrant } from '../access/policy';
import { ApiError } from '../http/errors';
import type { Route } from '../http/route';
import { deleteAuditEntry, insertAuditEntry } from './auditQueries';

type ValidatedRequest = Parameters<Route['handle']>[0] & PartialGrant;

function describeRequest(route: Route, request: ValidatedRequest) {
  if (route.auditView) return { action: 'viewed', description: route.auditView } as const;
  if (route.method !== 'GET') {
    return {
      action: 'changed',
      description: route.describeChange?.(request) ?? route.summary,
    } as const;
  }
  return request.patientId
    ? ({ action: 'viewed', description: 'Patient record' } as const)
    : undefined;
}

/**
 * Handles a request and, for staff, records it in the audit trail. The entry is written first, so
 * a crash cannot leave a change unrecorded; it is removed when the change is refused.
 */
export async function handleAudited(route: Route, request: ValidatedRequest): Promise<unknown> {
  const { context, actor, clinicId, patientId = null } = request;
  const activity = actor?.role === 'clinician' && describeRequest(route, request);
  if (!activity || !clinicId) return route.handle(request);

  const entryId = await insertAuditEntry(context.pool, {
    ...activity,
    clinicId,
    staffId: actor.userId,
    patientId,
  });
  try {
    return await route.handle(request);
  } catch (error) {
    const isRefusedChange = activity.action === 'changed' && error instanceof ApiError;
    if (entryId && isRefusedChange) await deleteAuditEntry(context.pool, entryId);
    throw error;
  }
}
