import { readFileSync } from 'node:fs';
import { errorReplySchema, sharedCatalogs } from '@cleartide/core';
import { createDatabaseSnapshot } from '../../test/support/databaseSnapshot';
import { buildLabelRecord, importLabels } from '../../test/support/labelFiles';
import { createRouteScenario } from '../../test/support/routeScenario';
import { startTestServer } from '../../test/support/testServer';
import { buildValidRequest, ROUTES_BY_NAME, sendRequest } from '../../test/support/validRequests';
import { ApiError } from '../src/http/errors';
import { buildOpenApiDocument } from '../src/openapi/openApiDocument';
import { routes } from '../src/routes';

const PATIENT_ID_PARAMETER = { $ref: '#/components/parameters/PatientId' };

const openApiDocument = buildOpenApiDocument(routes);
const readDocsFile = (name) => readFileSync(new URL(`../../docs/${name}`, import.meta.url), 'utf8');

function getOperation(routeName) {
  const [method, path] = routeName.split(' ');
  return openApiDocument.paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
}

test('docs/openapi.json is up to date; `npm run docs:openapi` rewrites it', () => {
  expect(JSON.parse(readDocsFile('openapi.json'))).toEqual(openApiDocument);
});

test('docs/api.md lists every error code with its status', () => {
  const rows = readDocsFile('api.md').matchAll(/^\| (\d{3}) +\| `(\w+)`/gm);
  const codes = Object.keys(sharedCatalogs.en.error);
  expect(Array.from(rows, ([, status, code]) => `${status} ${code}`).sort()).toEqual(
    codes.map((code) => `${new ApiError(code).status} ${code}`).sort()
  );
});

describe('the OpenAPI document', () => {
  test('refers to exactly the components that it defines', () => {
    const definitions = ['parameters', 'responses', 'schemas'].flatMap((group) =>
      Object.keys(openApiDocument.components[group]).map((name) => `#/components/${group}/${name}`)
    );
    const references = JSON.stringify(openApiDocument).match(/(?<="\$ref":")[^"]+/g);
    expect(new Set(references)).toEqual(new Set(definitions));
  });

  test.each([...ROUTES_BY_NAME.keys()].filter((routeName) => routeName.includes(':')))(
    'declares the path parameters of %s',
    (routeName) => {
      const parameters = getOperation(routeName).parameters.filter(
        (parameter) => parameter.in === 'path'
      );
      expect(parameters.map(({ name }) => `:${name}`)).toEqual(routeName.match(/:\w+/g));
    }
  );

  test('has patientId on a patient-scoped route', () => {
    expect(getOperation('GET /vitals').parameters).toContainEqual(PATIENT_ID_PARAMETER);
  });

  test('has no patientId where the path identifies the patient', () => {
    expect(getOperation('GET /files/:id').parameters).not.toContainEqual(PATIENT_ID_PARAMETER);
  });

  test.each([
    ['GET /health', []],
    ['GET /me', [{ accessToken: [] }]],
    ['POST /ingest/sessions', [{ ingestKey: [] }]],
  ])('states the credentials of %s', (routeName, security) => {
    expect(getOperation(routeName).security).toEqual(security);
  });

  test('describes an upload as multipart', () => {
    const { schema } = getOperation('POST /files').requestBody.content['multipart/form-data'];
    expect(schema.properties).toEqual({ file: { type: 'string', format: 'binary' } });
  });
});

describe('real replies', () => {
  const listRoutes = (replyType) =>
    [...ROUTES_BY_NAME].filter(([, { reply }]) => typeof reply === replyType);
  let server, scenario, snapshot;

  beforeAll(async () => {
    server = await startTestServer();
    await importLabels(server.pool, [buildLabelRecord('AMLODIPINE BESYLATE')]);
    scenario = await createRouteScenario(server);
    snapshot = await createDatabaseSnapshot(server.pool);
  });
  afterEach(() => snapshot.restore());
  afterAll(() => server.close());

  function sendValidRequest(routeName, query) {
    const { caller, request } = buildValidRequest(scenario, routeName);
    return sendRequest(caller, { ...request, query: { ...request.query, ...query } });
  }

  test.each(listRoutes('object'))(
    '%s has its declared status and fields',
    async (routeName, route) => {
      // Without an end to the period or a cursor, each list of records has an item to check.
      const { status, body } = await sendValidRequest(routeName, {
        to: undefined,
        cursor: undefined,
      });
      // Parsing drops undeclared fields, so the comparison also finds those.
      expect({ status, body }).toEqual({
        status: route.status ?? 200,
        body: route.reply.parse(body),
      });
    }
  );

  test.each(listRoutes('string'))('%s has its declared content type', async (routeName, route) => {
    const { headers } = await sendValidRequest(routeName);
    expect(headers.get('content-type').split(';')[0]).toBe(route.reply);
  });

  test.each(['POST /vitals', 'POST /messages', 'POST /ingest/sessions'])(
    'a repeated %s has a declared status',
    async (routeName) => {
      const { caller, request } = buildValidRequest(scenario, routeName);
      await sendRequest(caller, request);
      const { status } = await sendRequest(caller, request);
      expect(getOperation(routeName).responses[status]).toHaveProperty('content');
    }
  );

  test('an error matches the error schema', async () => {
    const { body } = await scenario.callers.patient.request('POST', '/vitals', {});
    expect(errorReplySchema.parse(body)).toEqual(body);
  });
});
