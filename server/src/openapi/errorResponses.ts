import { errorReplySchema, sharedCatalogs, type ErrorCode } from '@cleartide/core';
import { POLICY } from '../access/policy';
import { ApiError } from '../http/errors';
import type { Route } from '../http/route';
import type { SchemaConverter } from './schemaConverter';

const RETRY_HEADERS = {
  'Retry-After': { description: 'Seconds until the limit resets.', schema: { type: 'integer' } },
};

function listErrorCodes(): { code: ErrorCode; status: number }[] {
  const codes = Object.keys(sharedCatalogs.en.error) as ErrorCode[];
  return codes.map((code) => ({ code, status: new ApiError(code).status }));
}

/** Returns the statuses with which the access check, validation or flood guard refuses `route`. */
function listRefusalStatuses(route: Route): number[] {
  const { scope } = POLICY[route.action];
  const statuses = scope === 'public' ? [] : [401, 429];
  if (scope !== 'public' && scope !== 'ingest') statuses.push(403);
  if (route.params || scope === 'patient') statuses.push(404);
  if (route.body) statuses.push(413);
  if (route.body || route.query || (scope === 'patient' && !route.findPatientId))
    statuses.push(422);
  return statuses;
}

/** Builds a shared response for each status that `routes` refer to, and one for any other error. */
export function buildErrorComponents(routes: Route[], { convertSchema }: SchemaConverter) {
  const content = { 'application/json': { schema: convertSchema(errorReplySchema, 'output') } };
  const refusalStatuses = [...new Set(routes.flatMap(listRefusalStatuses))].sort();

  function describeCodes(isIncluded: (status: number) => boolean): string {
    return listErrorCodes()
      .filter(({ status }) => isIncluded(status))
      .map(({ code, status }) => `- ${status} \`${code}\`: ${sharedCatalogs.en.error[code]}`)
      .join('\n');
  }

  const refusals = refusalStatuses.map((refusalStatus) => {
    const description = describeCodes((status) => status === refusalStatus);
    const headers = refusalStatus === 429 ? RETRY_HEADERS : undefined;
    return [`Error${refusalStatus}`, { description, headers, content }] as const;
  });
  const otherCodes = describeCodes((status) => !refusalStatuses.includes(status));
  return {
    ...Object.fromEntries(refusals),
    OtherError: { description: `Any other error, such as:\n${otherCodes}`, content },
  };
}

export function buildErrorResponses(route: Route) {
  const createReference = (name: string) => ({ $ref: `#/components/responses/${name}` });
  return {
    ...Object.fromEntries(
      listRefusalStatuses(route).map((status) => [status, createReference(`Error${status}`)])
    ),
    default: createReference('OtherError'),
  };
}
