import { idSchema } from '@cleartide/core';
import { z } from 'zod';
import { authorizeRequest } from '../access/authorize';
import { handleAudited } from '../audit/auditService';
import { ApiError, parseInput } from './errors';
import type { RequestInfo, Route } from './route';

/** Matches no patient. An unknown resource is then refused exactly like someone else's. */
const UNKNOWN_PATIENT_ID = '00000000-0000-0000-0000-000000000000';

const patientSelectorSchema = z.object({ patientId: idSchema.optional() });

/** A request as HTTP or Socket.IO delivers it, before any validation. */
export interface RawRequest extends RequestInfo {
  /** A bearer token, or for a socket the session that its handshake authenticated. */
  credentials: { token: string | undefined } | { sessionId: string };
  params: Record<string, unknown>;
  query: Record<string, unknown>;
  body: unknown;
  readUpload?: () => Promise<unknown>;
}

async function findRequestedPatientId(route: Route, request: RawRequest) {
  if (route.findPatientId) {
    const resourceId = idSchema.safeParse(request.params.id).data;
    const patientId = resourceId && (await route.findPatientId(request.context.pool, resourceId));
    return patientId ?? UNKNOWN_PATIENT_ID;
  }
  const body = Object(request.body) as Record<string, unknown>;
  const patientId = request.query.patientId ?? body.patientId;
  return parseInput(patientSelectorSchema, { patientId }, request.formatter).patientId;
}

/** Path parameters override body fields, so the `id` of a PUT is the one in its path. */
function readBody(route: Route, { body, params, readUpload }: RawRequest): unknown {
  if (route.multipart) return readUpload?.();
  return typeof body === 'object' && !Array.isArray(body) ? { ...body, ...params } : body;
}

/** Such a request has no session to count against. */
function isAnonymousWrite({ action, method }: Route): boolean {
  return method !== 'GET' && (action === 'public' || action === 'ingest');
}

/** Authorizes, validates, audits and handles one request. */
export async function executeRoute(route: Route, request: RawRequest): Promise<unknown> {
  const { context, formatter, clientAddress, credentials } = request;
  if (isAnonymousWrite(route)) await context.rateLimits.countRequest(clientAddress);
  const grant = await authorizeRequest(context, route.action, credentials, () =>
    findRequestedPatientId(route, request)
  );

  const params = route.params?.safeParse(request.params);
  if (params?.error) throw new ApiError('not_found');
  const grantedRequest = { context, formatter, clientAddress, ...grant, params: params?.data };
  await route.checkResource?.(grantedRequest);
  const query = route.query && parseInput(route.query, request.query, formatter);
  const body = route.body && parseInput(route.body, await readBody(route, request), formatter);
  return handleAudited(route, { ...grantedRequest, query, body });
}
