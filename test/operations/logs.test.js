import { randomUUID } from 'node:crypto';
import { createDeployment } from '../support/deployment';
import { buildExchange, buildVitals } from '../support/inputs';

const PHONE = '+12025550143';
const NAME = 'Zebedee';
const NOTE = 'abdominal-pain';
const WEIGHT_KG = 77.125;

let deployment, server, clinic, patient, failedReply;

async function causeErrors() {
  await patient.request(
    'POST',
    '/vitals',
    new Blob([`{"notes": ${NOTE}`], { type: 'application/json' })
  );
  await patient.request('GET', `/unknown/${patient.email}`);

  // PostgreSQL and the mail server both quote private values in their error messages.
  await deployment.pool.query(
    'ALTER TABLE vitals ADD CHECK (weight_kg::text::integer > 0) NOT VALID'
  );
  failedReply = await patient.request('POST', '/vitals', buildVitals({ weightKg: WEIGHT_KG }));
  deployment.smtpProxy.rejectWith(`<${patient.email}> is unknown`);
  await patient.request('POST', '/auth/otp/request', { email: patient.email });
  await patient.post('/exchanges', buildExchange({ effluent: 'cloudy', notes: NOTE }));
  await server.waitForLogEntry('job failed');
  await deployment.runDuringOutage(() => patient.request('GET', '/me'));
}

beforeAll(async () => {
  deployment = await createDeployment();
  server = await deployment.startServer();
  clinic = await server.createClinic();
  patient = await server.createPatient(clinic, { displayName: NAME });

  await patient.post('/auth/otp/request', { phone: PHONE });
  await patient.post('/auth/refresh', { refreshToken: patient.refreshToken });
  await patient.post('/vitals', buildVitals({ weightKg: WEIGHT_KG }));
  await clinic.staff.get(`/patients?search=${NAME}`);
  await clinic.machine.request('POST', '/ingest/sessions', {});
  await (
    await patient.connectSocket()
  ).emitWithAck('message:send', { id: randomUUID(), text: NOTE });
  await causeErrors();
  await server.stop('SIGTERM');
});
afterAll(() => deployment.close());

test('every line of output is JSON with a level, time and message', () => {
  for (const line of server.outputLines) {
    expect(JSON.parse(line)).toMatchObject({
      level: expect.any(Number),
      time: expect.any(Number),
      msg: expect.any(String),
    });
  }
});

test('every request and socket event has its own id', () => {
  const entries = ['request', 'socket event'].flatMap(server.listLogEntries);
  const requestIds = new Set(entries.flatMap(({ requestId }) => requestId ?? []));
  expect(requestIds.size).toBe(entries.length);
});

test("a reply's x-request-id finds its request and its error", () => {
  const findEntry = (message) =>
    server
      .listLogEntries(message)
      .find(({ requestId }) => requestId === failedReply.headers.get('x-request-id'));
  expect(findEntry('request')).toMatchObject({ method: 'POST', route: '/vitals', status: 500 });
  expect(findEntry('request failed').error.code).toBe('22P02');
});

test('no token, key, contact detail or health value is logged', () => {
  const secrets = [patient.token, patient.refreshToken, clinic.ingestKey, clinic.joinCode];
  const personalValues = ['@example.org', PHONE.slice(1), NAME, NOTE, 'cloudy', String(WEIGHT_KG)];
  const output = server.outputLines.join('\n');
  expect([...secrets, ...personalValues].filter((value) => output.includes(value))).toEqual([]);
});

test('no sign-in code is logged', () => {
  const codes = deployment.mails.flatMap(({ signInCode }) => signInCode ?? []);
  expect(codes).toHaveLength(3);
  expect(server.outputLines.join('\n')).not.toMatch(new RegExp(`\\b(${codes.join('|')})\\b`));
});
