import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { MIGRATIONS_DIRECTORY } from '../../server/src/paths';
import { createDeployment } from '../support/deployment';
import { buildExchange, buildVitals, createEmailAddress } from '../support/inputs';
import { waitForEvent, waitUntil } from '../support/waitUntil';

// Accounts call firstServer. Their sockets are on secondServer.
let deployment, firstServer, secondServer, clinic, patient, patientSocket;

beforeAll(async () => {
  deployment = await createDeployment();
  [firstServer, secondServer] = await Promise.all([
    deployment.startServer(),
    deployment.startServer(),
  ]);
  clinic = await firstServer.createClinic();
});
beforeEach(async () => {
  patient = await firstServer.createPatient(clinic);
  patientSocket = await connectToSecondServer(patient);
});
afterAll(() => deployment.close());

const connectToSecondServer = (caller) => secondServer.createClient(caller).connectSocket();
const raiseAlert = () => patient.post('/vitals', buildVitals({ systolic: 180 }));
const listPayloads = (socket, eventName) =>
  socket.received.filter(({ name }) => name === eventName).map(({ payload }) => payload);
const waitForAlertsReload = () =>
  waitUntil(() =>
    listPayloads(patientSocket, 'resource:changed').find(
      ({ resource, patientId }) => resource === 'alerts' && !patientId
    )
  );

async function postToBothServers(requestCount, path, body) {
  const replies = await Promise.all(
    Array.from({ length: requestCount }, (_, index) =>
      (index % 2 ? firstServer : secondServer).createClient().request('POST', path, body)
    )
  );
  return replies.map(({ status }) => status).sort();
}

test('servers that start together apply each migration once', async () => {
  const { rows } = await deployment.pool.query('SELECT name FROM migrations ORDER BY name');
  expect(rows.map(({ name }) => `${name}.sql`)).toEqual(readdirSync(MIGRATIONS_DIRECTORY).sort());
});

test('an alert reaches a socket on the other process', async () => {
  const record = await raiseAlert();
  expect(await waitForEvent(patientSocket, 'alert:new')).toMatchObject({ sourceId: record.id });
});

test.each([
  ['a short message', 'Hello'],
  ['a message too large for NOTIFY', '腹'.repeat(4000)],
])('%s reaches a socket on the other process', async (_description, text) => {
  const staffSocket = await clinic.staff.connectSocket();
  const message = await patientSocket.emitWithAck('message:send', { id: randomUUID(), text });
  expect(await waitForEvent(staffSocket, 'message:new')).toEqual(message);
});

describe('a relative revoked on one process', () => {
  let relative, relativeSocket;
  beforeEach(async () => {
    relative = await firstServer.createRelative(patient);
    relativeSocket = await connectToSecondServer(relative);
    await secondServer.createClient(relative).get('/vitals');
    await patient.delete(`/family/links/${relative.linkId}`);
  });

  test('is refused by the other', async () => {
    const reply = await secondServer.createClient(relative).request('GET', '/vitals');
    expect(reply).toMatchObject({ status: 403, body: { error: { code: 'access_removed' } } });
  });

  test('receives no alert on a socket that is open on the other', async () => {
    await raiseAlert();
    await waitForEvent(patientSocket, 'alert:new');
    await relativeSocket.emitWithAck('message:send', {});
    expect(listPayloads(relativeSocket, 'alert:new')).toEqual([]);
  });
});

test('signing a patient out closes their socket on the other process', async () => {
  const reason = new Promise((resolve) => patientSocket.once('disconnect', resolve));
  await clinic.staff.post(`/patients/${patient.id}/sign-out`);
  expect(await reason).toBe('io server disconnect');
});

test('the limit of ten code requests is shared', async () => {
  const statuses = await postToBothServers(12, '/auth/otp/request', {
    email: createEmailAddress(),
  });
  expect(statuses).toEqual([...Array(10).fill(200), 429, 429]);
});

test('the five attempts of a sign-in code are shared', async () => {
  const email = createEmailAddress();
  await firstServer.createClient().post('/auth/otp/request', { email });
  const code = firstServer.readSignInCode(email);
  await postToBothServers(5, '/auth/otp/verify', {
    email,
    code: code === '000000' ? '111111' : '000000',
  });
  expect(await postToBothServers(2, '/auth/otp/verify', { email, code })).toEqual([422, 422]);
});

test('each notice is sent by only one process', async () => {
  const patients = await Promise.all(
    Array.from({ length: 10 }, () => firstServer.createPatient(clinic))
  );
  await Promise.all(
    patients.map(({ post }) => post('/exchanges', buildExchange({ effluent: 'cloudy' })))
  );
  await waitUntil(async () => (await deployment.countQueuedDeliveries()) === 0);
  expect(patients.map((recipient) => deployment.listAlertMails(recipient).length)).toEqual(
    Array(10).fill(1)
  );
});

test('open sockets are told to read alerts again when another process starts', async () => {
  const thirdServer = await deployment.startServer();
  expect(await waitForAlertsReload()).toEqual({ resource: 'alerts', patientId: null });
  await thirdServer.stop('SIGTERM');
});

test('an alert crosses processes once after the LISTEN connections were lost three times', async () => {
  for (let count = 0; count < 3; count++) {
    await deployment.runDuringOutage(() => patientSocket.emitWithAck('message:send', {}));
    patientSocket.received.length = 0;
    await waitForAlertsReload();
  }
  await raiseAlert();
  await patient.post('/messages', { id: randomUUID(), text: 'Follows the alert' });
  await waitForEvent(patientSocket, 'message:new');
  expect(listPayloads(patientSocket, 'alert:new')).toHaveLength(1);
});
