import fc from 'fast-check';
import { z } from 'zod';
import { ApiClient } from '../../test/support/apiClient';
import { createDatabaseSnapshot } from '../../test/support/databaseSnapshot';
import { fieldValueArbitrary, listExtremeValues } from '../../test/support/extremeValues';
import { createRouteScenario } from '../../test/support/routeScenario';
import { startTestServer } from '../../test/support/testServer';
import { buildValidRequest, ROUTES_BY_NAME, sendRequest } from '../../test/support/validRequests';
import { POLICY } from '../src/access/policy';

const PROPERTY_OPTIONS = { seed: 20_260_310, numRuns: 15 };
const ROUTE_NAMES = [...ROUTES_BY_NAME.keys()];

let server, scenario, snapshot;

beforeAll(async () => {
  server = await startTestServer();
  scenario = await createRouteScenario(server);
  snapshot = await createDatabaseSnapshot(server.pool);
});
afterAll(() => server.close());

function listNestedFields(value, path) {
  if (typeof value !== 'object') return [];
  return Object.entries(value)
    .filter(([, fieldValue]) => fieldValue !== undefined)
    .flatMap(([key, fieldValue]) => [
      { path: [...path, key], validValue: fieldValue },
      ...listNestedFields(fieldValue, [...path, key]),
    ]);
}

/** Lists the fields of `request`, and the optional ones that only its route's schemas have. */
function listFields(request) {
  const route = ROUTES_BY_NAME.get(request.routeName);
  const readsPatientId = POLICY[route.action].scope === 'patient' && !route.findPatientId;
  return ['params', 'query', 'body'].flatMap((part) => {
    const schema = route[part] ?? z.object({});
    const { properties } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
    const declaredFields = Object.fromEntries(Object.keys(properties).map((name) => [name, '']));
    const fields = { ...declaredFields, ...request[part] };
    if (!properties.patientId && !readsPatientId) delete fields.patientId;
    return listNestedFields(fields, [part]);
  });
}

function replaceField(container = {}, [key, ...remainingPath], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = remainingPath.length > 0 ? replaceField(container[key], remainingPath, value) : value;
  return copy;
}

/** Sends `request`, and undoes a successful write or a used-up limit so the next one is handled too. */
async function requestStatus(caller, request) {
  const { status, body } = await sendRequest(caller, request);
  const isWrite = status < 300 && !request.routeName.startsWith('GET');
  const isWrongGuess = ['code', 'inviteCode', 'clinicCode'].some(
    (name) => body.error?.fields?.[name]
  );
  if (isWrite || isWrongGuess) await snapshot.restore();
  expect(status).not.toBe(429);
  return status;
}

function hasInput(routeName) {
  const { params, query, body, action } = ROUTES_BY_NAME.get(routeName);
  return params || query || body || POLICY[action].scope === 'patient';
}

describe.each(ROUTE_NAMES.filter(hasInput))('%s', (routeName) => {
  test('answers no 5xx to an extreme value in any one field', async () => {
    const { caller, request } = buildValidRequest(scenario, routeName);
    const failures = [];
    for (const { path, validValue } of listFields(request)) {
      for (const value of listExtremeValues(path.at(-1), validValue)) {
        const status = await requestStatus(caller, replaceField(request, path, value));
        if (status >= 500) failures.push({ path, value, status });
      }
    }
    expect(failures).toEqual([]);
  });

  test('answers no 5xx to a random value in any one field', async () => {
    const { caller, request } = buildValidRequest(scenario, routeName);
    const fields = listFields(request);
    const property = fc.asyncProperty(
      fc.constantFrom(...fields),
      fieldValueArbitrary,
      async ({ path }, value) => {
        expect(await requestStatus(caller, replaceField(request, path, value))).toBeLessThan(500);
      }
    );
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 4 * fields.length });
  });
});

test('every text and list in a JSON body has a maximum length', async () => {
  const unboundedFields = [];
  for (const routeName of ROUTE_NAMES.filter((name) => !ROUTES_BY_NAME.get(name).multipart)) {
    const { caller, request } = buildValidRequest(scenario, routeName);
    for (const { path, validValue } of listFields(request)) {
      // A path parameter replaces the body field of the same name.
      if (path[0] !== 'body' || request.params?.[path[1]]) continue;
      const value = Array.isArray(validValue) ? Array(51).fill(validValue[0]) : 'x'.repeat(50_001);
      const status = await requestStatus(caller, replaceField(request, path, value));
      if (status !== 422) unboundedFields.push({ routeName, path, status });
    }
  }
  expect(unboundedFields).toEqual([]);
});

const JSON_TYPE = 'application/json';
const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const buildFilePart = (name) =>
  `--b\r\nContent-Disposition: form-data; name="${name}"; filename="a.png"\r\n\r\nabc\r\n`;

test.each([
  ['truncated JSON', 422, JSON_TYPE, '{"id":'],
  ['JSON null', 422, JSON_TYPE, 'null'],
  ['deeply nested JSON', 422, JSON_TYPE, '['.repeat(50_000) + ']'.repeat(50_000)],
  ['invalid UTF-8', 422, JSON_TYPE, Buffer.from([0x7b, 0xff, 0xfe, 0])],
  ['an unknown charset', 422, `${JSON_TYPE}; charset=utf-99`, '{}'],
  ['JSON over 256 KB', 413, JSON_TYPE, JSON.stringify({ text: 'x'.repeat(256 * 1024) })],
  ['plain text', 422, 'text/plain', 'hello'],
  ['multipart without a boundary', 422, 'multipart/form-data', 'abc'],
  ['truncated multipart', 422, MULTIPART_TYPE, buildFilePart('file')],
  ['a malformed part header', 422, MULTIPART_TYPE, '--b\r\n \0:\r\n\r\nabc\r\n--b--'],
  ['a part without a name', 422, MULTIPART_TYPE, `${buildFilePart('')}--b--`],
  ['two file parts', 422, MULTIPART_TYPE, `${buildFilePart('file').repeat(2)}--b--`],
])(
  'every route with a body answers %s with %i',
  async (_description, expectedStatus, type, content) => {
    const rawBody = new Blob([content], { type });
    for (const routeName of ROUTE_NAMES.filter((name) => ROUTES_BY_NAME.get(name).body)) {
      const { caller, request } = buildValidRequest(scenario, routeName);
      const status = await requestStatus(caller, { ...request, rawBody });
      expect({ routeName, status }).toEqual({ routeName, status: expectedStatus });
    }
  }
);

test.each([
  'Authorization',
  'Accept-Language',
  'Content-Type',
  'Content-Encoding',
  'X-Forwarded-For',
])('a random %s header causes no 5xx', async (headerName) => {
  const valueArbitrary = fc.oneof(fc.string(), fc.constantFrom('constructor', 'gzip', 'Bearer ..'));
  const property = fc.asyncProperty(valueArbitrary, async (value) => {
    const { caller, request } = buildValidRequest(scenario, 'POST /vitals');
    const client = new ApiClient(server.url, caller.token, { [headerName]: value });
    expect(await requestStatus(client, request)).toBeLessThan(500);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  '/%',
  '/files/%00',
  '/console/%',
  '/console/assets/%00',
  '/console/assets/..%2f..%2fpackage.json',
])('the path %s is refused with 4xx', async (path) => {
  expect(String((await scenario.callers.patient.request('GET', path)).status)).toMatch(/^4/);
});

describe('message:send', () => {
  let socket;
  beforeEach(async () => (socket = await scenario.callers.patient.connectSocket()));

  const emitForStatus = async (payload) =>
    (await socket.emitWithAck('message:send', payload)).status ?? 201;

  test('answers no 5xx to an extreme value in any one field', async () => {
    const { body } = buildValidRequest(scenario, 'POST /messages').request;
    for (const [name, validValue] of Object.entries(body)) {
      for (const value of listExtremeValues(name, validValue)) {
        expect(await emitForStatus({ ...body, [name]: value })).toBeLessThan(500);
        await snapshot.restore();
      }
    }
  });

  test('answers 422 to a random payload', async () => {
    const property = fc.asyncProperty(
      fc.oneof(fc.jsonValue(), fc.uint8Array()),
      async (payload) => {
        expect(await emitForStatus(payload)).toBe(422);
      }
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('still works after unknown events and events without arguments', async () => {
    for (const eventName of ['error', 'deliver', '__proto__', 'message:send'])
      socket.emit(eventName);
    expect(await emitForStatus(buildValidRequest(scenario, 'POST /messages').request.body)).toBe(
      201
    );
  });
});
