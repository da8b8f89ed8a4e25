import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { createAccountFactory } from '../../test/support/accounts';
import { ApiClient } from '../../test/support/apiClient';
import { buildLabelRecord, importLabels } from '../../test/support/labelFiles';
import { createTemporaryDatabase } from '../backend/database';
import { startBackend } from '../backend/startBackend';
import { seedSampleLabels } from '../sample/labels';

const mails = [];
let database;
let backend;
let signIn;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  backend = await startBackend({
    databaseUrl: database.url,
    onMessage: (message) => mails.push(message),
  });
  ({ signIn } = createAccountFactory({ url: backend.serverUrl, pool: backend.pool, mails }));
});

afterAll(async () => {
  await backend?.close();
  await database.drop();
});

test('the sample history sends and queues no notice', async () => {
  const { rows } = await backend.pool.query(
    `SELECT task_identifier FROM graphile_worker.jobs WHERE task_identifier <> 'deleteExpiredRows'`
  );

  expect(rows).toEqual([]);
  expect(mails.filter(({ signInCode }) => !signInCode)).toEqual([]);
});

test.each([
  ['email', { email: 'new-patient@example.org' }],
  ['sms', { phone: '+12025550188' }],
])('a sign-in code that arrives in the inbox by %s works', async (channel, contact) => {
  const client = new ApiClient(backend.serverUrl);
  await client.post('/auth/otp/request', contact);
  const [message] = await new ApiClient(backend.inbox.url).get('/messages');

  const { user } = await client.post('/auth/otp/verify', { ...contact, code: message.signInCode });

  expect(message.channel).toBe(channel);
  expect(user).toMatchObject(contact);
});

test('the worklist shows every kind of reason', async () => {
  const nurse = await signIn('nurse@example.org');

  const reasons = (await nurse.listItems('/worklist')).flatMap((patient) => patient.reasons);

  expect(new Set(reasons.map(({ type }) => type))).toEqual(
    new Set(['urgentAlert', 'alert', 'unansweredMessage', 'negativeUf', 'noRecords', 'noUploads'])
  );
});

test('the main patient has one open alert and three resolved ones', async () => {
  const patient = await signIn('margaret@example.org');

  const alerts = await patient.listItems('/alerts');

  expect(alerts.map(({ state }) => state)).toEqual(['open', 'resolved', 'resolved', 'resolved']);
});

test('a past alert carries the time of its reading', async () => {
  const patient = await signIn('margaret@example.org');

  const alert = (await patient.listItems('/alerts')).find(({ metric }) => metric === 'weight');

  expect(Date.parse(alert.createdAt)).toBe(Date.parse(alert.measuredAt));
});

test("the main patient has not read her son's question or its answer", async () => {
  const patient = await signIn('margaret@example.org');

  expect(await patient.get('/messages/unread')).toEqual({ count: 2 });
});

test("the relative can open the main patient's lab report photo", async () => {
  const relative = await signIn('daniel@example.org');
  const [{ photoFileId }] = await relative.listItems('/labs');

  const { headers } = await relative.request('GET', `/files/${photoFileId}`);

  expect(headers.get('content-type')).toBe('image/jpeg');
});

test('the simulator uploads a night for the APD patient', async () => {
  const patient = await signIn('robert@example.org');
  const commandArguments = ['--drain', '11166', '--started-at', new Date().toISOString()];

  await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'dev/machineSimulator.ts', ...commandArguments],
    {
      env: { ...process.env, DATABASE_URL: database.url, PORT: new URL(backend.serverUrl).port },
    }
  );

  const [session] = await patient.listItems('/exchanges');
  expect(session).toMatchObject({ source: 'machine', ufMl: 1166 });
});

test('a second start keeps the sample clinic and accepts earlier tokens', async () => {
  const nurse = await signIn('nurse@example.org');
  const restarted = await startBackend({ databaseUrl: database.url });

  const clinic = await new ApiClient(restarted.serverUrl, nurse.token)
    .get('/clinic')
    .finally(restarted.close);

  expect(restarted.sampleClinic.joinCode).toBe(clinic.joinCode);
});

test('an import replaces the sample labels, and they do not return', async () => {
  const patient = await signIn('margaret@example.org');
  expect((await patient.get('/labels?name=amlodipine')).sections[0].text).toContain('Sample text');

  await importLabels(backend.pool, [buildLabelRecord('ATENOLOL')]);
  await seedSampleLabels(backend.pool);

  expect((await patient.request('GET', '/labels?name=amlodipine')).status).toBe(404);
});
