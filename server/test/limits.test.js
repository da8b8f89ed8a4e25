import { randomUUID } from 'node:crypto';
import { ApiClient } from '../../test/support/apiClient';
import { createDatabaseSnapshot } from '../../test/support/databaseSnapshot';
import { buildExchange, buildLab, buildVitals, getTimeHoursAgo } from '../../test/support/inputs';
import { createImage, uploadPhoto } from '../../test/support/photos';
import { createRouteScenario } from '../../test/support/routeScenario';
import { startTestServer } from '../../test/support/testServer';
import { buildValidRequest, ROUTES_BY_NAME, sendRequest } from '../../test/support/validRequests';
import { executeRoute } from '../src/http/executeRoute';
import { createRateLimits } from '../src/http/rateLimits';

let server, scenario, snapshot, patient;

beforeAll(async () => {
  server = await startTestServer({ environment: { TRUST_PROXY: '1' } });
  scenario = await createRouteScenario(server);
  patient = scenario.callers.patient;
  await server.pool.query('DELETE FROM rate_limits');
  snapshot = await createDatabaseSnapshot(server.pool);
});
afterEach(() => snapshot.restore());
afterAll(() => server.close());

async function requestStatus(routeName, { body, query } = {}) {
  const { caller, request } = buildValidRequest(scenario, routeName);
  const reply = await sendRequest(caller, {
    ...request,
    query: { ...request.query, ...query },
    body: request.body && { ...request.body, ...body },
  });
  return reply.status;
}

const setAttemptCount = (pool, limitName, count) =>
  pool.query("UPDATE rate_limits SET points = $2 WHERE key LIKE $1 || ':%'", [limitName, count]);
const repeatInParallel = (length, call) =>
  Promise.all(Array.from({ length }, (_, index) => call(index)));

test("a month's offline entries sync at once", async () => {
  const socket = await patient.connectSocket();
  const getEntryTime = (index) => getTimeHoursAgo(index * 4);
  const writers = [
    [186, (index) => patient.post('/exchanges', buildExchange({ startedAt: getEntryTime(index) }))],
    [
      93,
      (index) =>
        patient.post('/vitals', buildVitals({ systolic: 170, takenAt: getEntryTime(index) })),
    ],
    [50, () => patient.post('/labs', buildLab())],
    [100, () => socket.emitWithAck('message:send', { id: randomUUID(), text: 'Hello' })],
    [
      31,
      async (index) => ({
        id: await uploadPhoto(patient, createImage({ width: index + 1 }).png()),
      }),
    ],
  ];
  for (const [count, write] of writers) {
    const storedIds = (await repeatInParallel(count, write)).flatMap(({ id }) => id ?? []);
    expect(new Set(storedIds).size).toBe(count);
  }
});

test.each([
  ['POST /auth/otp/request', 10, 'codeRequestsByAddress', {}],
  ['POST /auth/otp/request', 600, 'codeRequestsByCaller', {}],
  ['POST /family/link', 10, 'wrongGuessesBySubject', { inviteCode: '000000' }],
  ['POST /family/link', 100, 'wrongGuessesByCaller', { inviteCode: '000000' }],
  ['POST /family/invite', 30, 'invitesByUser', {}],
  ['POST /files', 500, 'uploadsByUser', {}],
  ['POST /messages', 3000, 'messagesByUser', {}],
  ['GET /reports/csv', 200, 'reportsByUser', {}],
])('%s allows %i an hour as %s', async (routeName, limit, limitName, body) => {
  await requestStatus(routeName, { body });
  await setAttemptCount(server.pool, limitName, limit - 1);
  expect(await requestStatus(routeName, { body })).toBeLessThan(429);
  expect(await requestStatus(routeName, { body })).toBe(429);
});

test('one caller can make 12,000 requests a minute', async () => {
  const { countRequest } = createRateLimits(server.pool);
  await repeatInParallel(12_000, () => countRequest('session'));
  await expect(countRequest('session')).rejects.toMatchObject({ status: 429 });
});

test.each(['POST /auth/refresh', 'POST /ingest/sessions'])(
  '%s counts against the IP address',
  async (routeName) => {
    const rateLimits = createRateLimits(server.pool);
    const clientAddress = '192.0.2.1';
    await repeatInParallel(12_000, () => rateLimits.countRequest(clientAddress));
    const result = executeRoute(ROUTES_BY_NAME.get(routeName), {
      context: { rateLimits },
      clientAddress,
    });
    await expect(result).rejects.toMatchObject({ status: 429 });
  }
);

describe('a limit by IP address', () => {
  async function requestAfterLimit({ url, pool }, firstForwardedFor, secondForwardedFor) {
    const { request } = buildValidRequest(scenario, 'POST /auth/otp/request');
    const requestCode = (forwardedFor) =>
      sendRequest(new ApiClient(url, undefined, { 'X-Forwarded-For': forwardedFor }), request);
    await requestCode(firstForwardedFor);
    await setAttemptCount(pool, 'codeRequestsByCaller', 600);
    return (await requestCode(secondForwardedFor)).status;
  }

  test.each([
    ['192.0.2.1', '192.0.2.2', 200],
    ['192.0.2.1', '192.0.2.2, 192.0.2.1', 429],
    ['192.0.2.1', '::ffff:192.0.2.1', 429],
    ['192.0.2.1:5000', '192.0.2.1:5001', 429],
    ['192.0.2.1:5000', '192.0.2.2:5000', 200],
    ['2001:db8:0:1::1', '2001:db8:0:1::2', 429],
    ['2001:db8:0:1::1', '2001:db8:0:2::1', 200],
  ])('used up by %s answers %s with %i', async (first, second, expectedStatus) => {
    expect(await requestAfterLimit(server, first, second)).toBe(expectedStatus);
  });

  test('ignores X-Forwarded-For without TRUST_PROXY', async () => {
    const directServer = await startTestServer();
    const status = requestAfterLimit(directServer, '192.0.2.1', '192.0.2.2');
    expect(await status.finally(directServer.close)).toBe(429);
  });
});

test.each([
  ['PATCH /me', 'displayName', 100],
  ['POST /exchanges', 'notes', 2000],
  ['POST /labs', 'test', 80],
  ['POST /messages', 'text', 4000],
  ['POST /family/link', 'relationship', 50],
  ['POST /care-records', 'body', 10_000],
  ['POST /care-records', 'regimen', 2000],
  ['POST /articles', 'title', 200],
  ['POST /articles', 'category', 60],
  ['POST /articles', 'bodyHtml', 50_000],
  ['PUT /patients/:id/machine', 'machineSerial', 64],
])('%s takes a %s of up to %i three-byte characters', async (routeName, field, limit) => {
  const sendText = (length) => requestStatus(routeName, { body: { [field]: '腹'.repeat(length) } });
  expect(await sendText(limit + 1)).toBe(422);
  expect(await sendText(limit)).toBeLessThan(300);
});

test('a page has up to 500 items', async () => {
  expect(await requestStatus('GET /vitals', { query: { limit: 500 } })).toBe(200);
  expect(await requestStatus('GET /vitals', { query: { limit: 501 } })).toBe(422);
});

test('a clinic has up to 200 staff', async () => {
  const { staff } = scenario.callers;
  await server.pool.query(
    "INSERT INTO users (role, staff_clinic_id) SELECT 'clinician', $1 FROM generate_series(1, $2)",
    [(await staff.get('/clinic')).id, 199 - (await staff.listItems('/clinic/staff')).length]
  );
  expect(await requestStatus('POST /clinic/staff')).toBe(201);
  expect(await requestStatus('POST /clinic/staff')).toBe(409);
});

test('a patient has up to 20 relatives', async () => {
  const linkCount = (await patient.listItems('/family/links')).length;
  for (let count = linkCount; count < 20; count++) await server.createRelative(patient);
  expect(await requestStatus('POST /family/invite')).toBe(409);
});

test('a socket event over 64 KB closes the socket', async () => {
  const socket = await patient.connectSocket();
  const reply = socket.emitWithAck('message:send', { text: 'x'.repeat(64 * 1024) });
  await expect(reply).rejects.toThrow('disconnected');
});

test('a socket has up to 500 unacknowledged events', async () => {
  const socket = await patient.connectSocket();
  const lockHolder = await server.pool.connect();
  await lockHolder.query('BEGIN; LOCK sessions');
  const replies = repeatInParallel(500, () => socket.emitWithAck('message:send', {}));
  const excessReply = await socket.emitWithAck('message:send', {});
  lockHolder.release(true);
  expect(excessReply.status).toBe(429);
  expect(new Set((await replies).map(({ status }) => status))).toEqual(new Set([422]));
});
