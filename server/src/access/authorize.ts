import type { Role } from '@cleartide/core';
import { findClinicIdByIngestKey } from '../clinics/clinicQueries';
import type { ServerContext } from '../context';
import { ApiError, createFieldError } from '../http/errors';
import type { AccessFacts } from './accessQueries';
import { POLICY, type Action, type PartialGrant } from './policy';

type Credentials = { token?: string; sessionId?: string };

async function authorizeIngestKey({ pool, rateLimits }: ServerContext, ingestKey?: string) {
  const clinicId = ingestKey && (await findClinicIdByIngestKey(pool, ingestKey));
  if (!clinicId) throw new ApiError('unauthorized');
  await rateLimits.countRequest(clinicId);
  return { clinicId };
}

function isRelatedToPatient(facts: AccessFacts): boolean {
  if (facts.role === 'patient') return facts.patientId === facts.userId;
  if (facts.role === 'family') return facts.familyLinkState === 'active';
  return facts.role === 'clinician' && facts.staffClinicId === facts.patientClinicId;
}

function authorizePatient(facts: AccessFacts, isPatientNamed: boolean) {
  const { patientId, patientClinicId: clinicId, role } = facts;
  if (patientId && clinicId && isRelatedToPatient(facts)) return { patientId, clinicId };

  // A 401 would sign the relative out, and a 404 would not tell their app to wipe its cache.
  if (facts.familyLinkState === 'revoked') throw new ApiError('access_removed');
  if (isPatientNamed) throw new ApiError('not_found');
  if (role === 'clinician') throw createFieldError('patientId', { reason: 'required' });
  throw new ApiError(role === 'patient' ? 'profile_required' : 'forbidden');
}

/**
 * The one access check, for routes, socket events and files. A token proves identity only: the
 * session, family link and staff membership are read from the database on every call.
 */
export async function authorizeRequest(
  context: ServerContext,
  action: Action,
  credentials: Credentials,
  findPatientId?: () => Promise<string | undefined>
): Promise<PartialGrant> {
  const rule = POLICY[action];
  if (rule.scope === 'public') return {};
  if (rule.scope === 'ingest') return authorizeIngestKey(context, credentials.token);

  const sessionId =
    credentials.sessionId ?? (await context.tokens.verifyAccessToken(credentials.token));
  await context.rateLimits.countRequest(sessionId);
  const requestedPatientId = rule.scope === 'patient' ? await findPatientId?.() : undefined;
  const facts = await context.accessFacts.load({ sessionId, patientId: requestedPatientId });
  if (!facts) throw new ApiError('unauthorized');

  const allowedRoles: readonly (Role | null)[] = rule.roles;
  if (!allowedRoles.includes(facts.role)) throw new ApiError('forbidden');

  const actor = { userId: facts.userId, sessionId, role: facts.role };
  if (rule.scope === 'account') return { actor };
  if (rule.scope === 'clinic' && facts.staffClinicId)
    return { actor, clinicId: facts.staffClinicId };
  return { actor, ...authorizePatient(facts, requestedPatientId !== undefined) };
}
