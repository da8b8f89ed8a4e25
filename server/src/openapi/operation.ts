import { POLICY } from '../access/policy';
import type { Route } from '../http/route';
import { buildErrorResponses } from './errorResponses';
import { capitalize, type JsonSchema, type SchemaConverter } from './schemaConverter';

/** How the summary of a creating route says that a repeated request answers 200, not 201. */
const REPEAT_CLAUSE = '; 200 when ';

/** `POST /alerts/:id/ack` is `postAlertsByIdAck`. */
function getOperationId({ method, path }: Route): string {
  return method.toLowerCase() + path.replaceAll(':', 'by-').split(/[/-]/).map(capitalize).join('');
}

function describeAccess({ action }: Route) {
  const rule = POLICY[action];
  if (rule.scope === 'public') return { security: [] };
  if (rule.scope === 'ingest') return { security: [{ ingestKey: [] }] };
  const roles = rule.roles.map((role) => role ?? 'none yet').join(', ');
  return { description: `Roles: ${roles}.`, security: [{ accessToken: [] }] };
}

function listFieldParameters(
  location: 'path' | 'query',
  schema: Route['query'],
  { expandSchema }: SchemaConverter
) {
  if (!schema) return [];
  const input = expandSchema(schema, 'input');
  // A parameter is sent as text, so its type and range are those of the parsed value.
  const parsedFields = expandSchema(schema, 'output').properties;
  return Object.entries(input.properties ?? {}).map(([name, inputField]) => {
    const { description, ...fieldSchema } = {
      ...(inputField as JsonSchema),
      ...(parsedFields?.[name] as JsonSchema),
    };
    const required = input.required?.includes(name) ?? false;
    return { name, in: location, required, description, schema: fieldSchema };
  });
}

function listParameters(route: Route, converter: SchemaConverter) {
  const takesPatientId = POLICY[route.action].scope === 'patient' && !route.findPatientId;
  return [
    ...listFieldParameters('path', route.params, converter),
    ...(takesPatientId ? [{ $ref: '#/components/parameters/PatientId' }] : []),
    ...listFieldParameters('query', route.query, converter),
  ];
}

function buildRequestBody({ body, multipart }: Route, { convertSchema }: SchemaConverter) {
  if (!body) return undefined;
  const contentType = multipart ? 'multipart/form-data' : 'application/json';
  return { required: true, content: { [contentType]: { schema: convertSchema(body, 'input') } } };
}

function buildReplyContent({ reply }: Route, { convertSchema }: SchemaConverter) {
  return typeof reply === 'string'
    ? { [reply]: { schema: { type: 'string', format: 'binary' } } }
    : { 'application/json': { schema: convertSchema(reply, 'output') } };
}

export function buildOperation(route: Route, converter: SchemaConverter) {
  const { status = 200 } = route;
  const [summary, repeatCondition] = route.summary.split(REPEAT_CLAUSE);
  const content = buildReplyContent(route, converter);
  return {
    operationId: getOperationId(route),
    tags: [route.path.split('/')[1]],
    summary,
    ...describeAccess(route),
    parameters: listParameters(route, converter),
    requestBody: buildRequestBody(route, converter),
    responses: {
      [status]: { description: status === 201 ? 'Created' : 'OK', content },
      ...(repeatCondition && { 200: { description: `OK, when ${repeatCondition}`, content } }),
      ...buildErrorResponses(route),
    },
  };
}
