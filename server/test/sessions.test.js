import { DAY_MS } from '@cleartide/core';
import { jest } from '@jest/globals';
import { ApiClient } from '../../test/support/apiClient';
import { startTestServer } from '../../test/support/testServer';
import { waitUntil } from '../../test/support/waitUntil';
import { createTokens } from '../src/auth/tokens';

let server, clinic, patient, otherDevice;

beforeAll(async () => {
  server = await startTestServer();
  clinic = await server.createClinic();
});
beforeEach(async () => {
  patient = await server.createPatient(clinic);
  otherDevice = await server.signIn(patient.email);
});
afterAll(() => server.close());

const refreshTokens = ({ refreshToken }) =>
  server.anonymous.request('POST', '/auth/refresh', { refreshToken });

/** Returns the statuses that a client's access token and refresh token get. */
async function getTokenStatuses(client) {
  return [(await client.request('GET', '/me')).status, (await refreshTokens(client)).status];
}

describe('a refresh', () => {
  test('returns a working pair of tokens', async () => {
    const { accessToken, refreshToken } = (await refreshTokens(patient)).body;
    const client = Object.assign(new ApiClient(server.url, accessToken), { refreshToken });
    expect(await getTokenStatuses(client)).toEqual([200, 200]);
  });

  test('whose reply was lost can be repeated', async () => {
    await refreshTokens(patient);
    await refreshTokens(patient);
    const { body } = await refreshTokens(patient);
    expect((await refreshTokens(body)).status).toBe(200);
  });

  test('is refused once the next refresh token has been used', async () => {
    await refreshTokens((await refreshTokens(patient)).body);
    expect((await refreshTokens(patient)).status).toBe(401);
  });
});

test('access and refresh tokens are not interchangeable', async () => {
  Object.assign(patient, { token: patient.refreshToken, refreshToken: patient.token });
  expect(await getTokenStatuses(patient)).toEqual([401, 401]);
});

test('an access token expires, also after it has been verified', async () => {
  const tokens = createTokens('0123456789abcdef'.repeat(2));
  const { accessToken } = await tokens.signTokenPair(patient.id, 0);
  await tokens.verifyAccessToken(accessToken);

  const timerNames = ['Timeout', 'Interval', 'Immediate'];
  const realTimers = timerNames.flatMap((name) => [`set${name}`, `clear${name}`]);
  const doNotFake = [...realTimers, 'nextTick', 'queueMicrotask', 'performance', 'hrtime'];
  jest.useFakeTimers({ now: Date.now() + DAY_MS, doNotFake });
  const verification = tokens.verifyAccessToken(accessToken).finally(() => jest.useRealTimers());
  await expect(verification).rejects.toMatchObject({ status: 401 });
});

describe('an hour without a refresh', () => {
  const ageSessions = ({ id }) =>
    server.pool.query(
      `UPDATE sessions SET expires_at = expires_at - interval '1 hour' WHERE user_id = $1`,
      [id]
    );

  test('signs staff out', async () => {
    const { staff } = await server.createClinic();
    await ageSessions(staff);
    expect(await getTokenStatuses(staff)).toEqual([401, 401]);
  });

  test('leaves a patient signed in', async () => {
    await ageSessions(patient);
    expect((await refreshTokens(patient)).status).toBe(200);
  });
});

describe('signing out', () => {
  test('ends the session of this device only', async () => {
    await patient.post('/auth/sign-out');
    expect(await getTokenStatuses(patient)).toEqual([401, 401]);
    expect(await getTokenStatuses(otherDevice)).toEqual([200, 200]);
  });

  test('other devices keeps this one signed in', async () => {
    await patient.post('/auth/sign-out-others');
    expect(await getTokenStatuses(otherDevice)).toEqual([401, 401]);
    expect(await getTokenStatuses(patient)).toEqual([200, 200]);
  });

  test('other devices closes their sockets', async () => {
    const socket = await otherDevice.connectSocket();
    const reasons = [];
    socket.on('disconnect', (reason) => reasons.push(reason));
    await patient.post('/auth/sign-out-others');
    expect(await waitUntil(() => reasons[0])).toBe('io server disconnect');
  });

  test("by staff ends all of a patient's sessions", async () => {
    await clinic.staff.post(`/patients/${patient.id}/sign-out`);
    const statuses = await Promise.all([patient, otherDevice].map(getTokenStatuses));
    expect(statuses.flat()).toEqual([401, 401, 401, 401]);
  });
});
