import { createDeployment } from '../support/deployment';
import { buildExchange, buildVitals } from '../support/inputs';
import { waitUntil } from '../support/waitUntil';
import { RECONNECTION_OPTIONS } from '../support/writeLoad';

let deployment, server, clinic, patient;

beforeEach(async () => {
  deployment = await createDeployment();
  server = await deployment.startServer();
  clinic = await server.createClinic();
  patient = await server.createPatient(clinic);
});
afterEach(() => deployment.close());

const raiseUrgentAlert = (caller) =>
  caller.post('/exchanges', buildExchange({ effluent: 'cloudy' }));

/** Leaves the urgent notices for the patient and the nurse in the middle of their delivery. */
async function startPausedDeliveries() {
  deployment.smtpProxy.pause();
  await raiseUrgentAlert(patient);
  await waitUntil(() => deployment.smtpProxy.pausedConnections.length === 2);
}

describe('a database outage', () => {
  test('makes requests and socket events answer 503 unavailable', async () => {
    const socket = await patient.connectSocket();
    const replies = await deployment.runDuringOutage(() =>
      Promise.all([
        patient.request('GET', '/health'),
        patient.request('POST', '/vitals', buildVitals()),
        patient.request('POST', '/auth/otp/request', { email: patient.email }),
        patient.request('POST', '/auth/refresh', { refreshToken: patient.refreshToken }),
        clinic.machine.request('POST', '/ingest/sessions', {}),
        socket.emitWithAck('message:send', {}).then((body) => ({ status: body.status, body })),
      ])
    );
    const outcomes = replies.map(({ status, body }) => `${status} ${body.error?.code}`);
    expect(outcomes).toEqual(Array(6).fill('503 unavailable'));
  });

  test('leaves a client that connects during it retrying until it ends', async () => {
    let connection;
    await deployment.runDuringOutage(async () => {
      connection = patient.connectSocket(RECONNECTION_OPTIONS);
      await server.waitForLogEntry('request failed');
    });
    const socket = await connection;
    expect(socket.connected).toBe(true);
    socket.close();
  });

  test('in the middle of a delivery does not stop later notices', async () => {
    await startPausedDeliveries();
    await deployment.runDuringOutage(async () => {
      deployment.smtpProxy.resume();
      await server.waitForLogEntry('job worker stopping');
    });
    const laterPatient = await server.createPatient(clinic);
    await raiseUrgentAlert(laterPatient);
    expect((await deployment.waitForAlertMail(laterPatient)).subject).toMatch(/^Urgent/);
  });

  test('does not prevent a clean stop', async () => {
    expect(await deployment.runDuringOutage(() => server.stop('SIGTERM'))).toBe(0);
  });
});

test('a notice whose process is killed during delivery is sent by the surviving process', async () => {
  await startPausedDeliveries();
  await server.stop('SIGKILL');
  deployment.smtpProxy.resume();
  await deployment.startServer();
  await deployment.ageJobs();
  expect((await deployment.waitForAlertMail(patient)).subject).toMatch(/^Urgent/);
});

describe('SIGTERM', () => {
  test('lets a write in progress finish', async () => {
    const lockHolder = await deployment.pool.connect();
    await lockHolder.query('BEGIN; SELECT FROM patients FOR UPDATE');
    const reply = patient.request('POST', '/vitals', buildVitals());
    const blockedSql = `SELECT FROM pg_stat_activity
                         WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    await waitUntil(async () => (await deployment.pool.query(blockedSql)).rowCount);

    const exitCode = server.stop('SIGTERM');
    await server.waitForLogEntry('server stopping');
    lockHolder.release(true);
    expect((await reply).status).toBe(201);
    expect(await exitCode).toBe(0);
  });

  test('lets a delivery in progress finish and removes its job', async () => {
    await startPausedDeliveries();
    const exitCode = server.stop('SIGTERM');
    await server.waitForLogEntry('server stopping');
    deployment.smtpProxy.resume();
    expect(await exitCode).toBe(0);
    expect(deployment.listAlertMails(patient)).toHaveLength(1);
    expect(await deployment.countQueuedDeliveries()).toBe(0);
  });

  test('closes sockets with a reason after which clients reconnect', async () => {
    const socket = await patient.connectSocket();
    const reason = new Promise((resolve) => socket.once('disconnect', resolve));
    await server.stop('SIGTERM');
    expect(await reason).toBe('transport close');
  });

  test('sent to npm start stops the server cleanly', async () => {
    const npmServer = await deployment.startServer({}, ['npm', 'start']);
    expect(await npmServer.stop('SIGTERM')).toBe(0);
    expect(npmServer.listLogEntries('server stopped')).toHaveLength(1);
  });
});
