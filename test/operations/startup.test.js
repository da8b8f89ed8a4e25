import { createDeployment } from '../support/deployment';
import { buildExchange, createEmailAddress } from '../support/inputs';
import { SERVER_COMMAND } from '../support/serverProcess';
import { waitForEvent } from '../support/waitUntil';

const REQUIRED_SETTINGS = ['DATABASE_URL', 'AUTH_SECRET', 'SMTP_URL', 'MAIL_FROM'];

let deployment;

beforeAll(async () => {
  deployment = await createDeployment();
});
afterAll(() => deployment.close());

async function runToExit(commandLine, environment) {
  const command = deployment.runCommand(commandLine, environment);
  const exitCode = await command.waitForExit();
  return { exitCode, output: command.outputLines.join('\n'), lastLine: command.outputLines.at(-1) };
}

function runCreateClinic(staffEmail) {
  const options = ['--name=Harbour Renal Unit', '--phone=555 0100', '--staff-name=Ada Okafor'];
  return runToExit([
    'npm',
    'run',
    'admin',
    '--',
    'create-clinic',
    ...options,
    `--staff-email=${staffEmail}`,
    '--json',
  ]);
}

test('a new clinic goes from an empty database to its first alert', async () => {
  const staffEmail = createEmailAddress();
  const clinic = JSON.parse((await runCreateClinic(staffEmail)).lastLine);
  expect(Object.keys(clinic)).toEqual(['clinicId', 'joinCode', 'ingestKey']);

  const server = await deployment.startServer();
  const staff = await server.signIn(staffEmail);
  const staffSocket = await staff.connectSocket();
  const patient = await server.createPatient(clinic);
  await patient.post('/exchanges', buildExchange({ effluent: 'cloudy' }));

  expect(await waitForEvent(staffSocket, 'alert:new')).toMatchObject({
    patientId: patient.id,
    urgent: true,
  });
  expect((await deployment.waitForAlertMail(staff)).subject).toBe('Urgent alert in Cleartide');
});

test('create-clinic names an invalid option', async () => {
  expect(await runCreateClinic('not-an-address')).toMatchObject({
    exitCode: 1,
    output: expect.stringContaining('create-clinic failed: --staff-email'),
  });
});

test('missing settings stop the start and are all named', async () => {
  const environment = Object.fromEntries(REQUIRED_SETTINGS.map((name) => [name, '']));
  const { exitCode, output } = await runToExit(SERVER_COMMAND, environment);
  expect(exitCode).toBe(1);
  expect(output.match(/\w+(?= is not set)/g)).toEqual(REQUIRED_SETTINGS);
});

test.each([
  ['AUTH_SECRET', 'only-31-characters-0123456789ab'],
  ['AUTH_SECRET', 'ab'.repeat(20)],
  ['DATABASE_URL', 'postgres://user:pass#word@127.0.0.1:port/cleartide'],
  ['DATABASE_URL', 'postgres:///cleartide?host=/nonexistent'],
  ['SMTP_URL', 'smtp://user:pass#word@127.0.0.1'],
  ['SMS_WEBHOOK_URL', 'http://['],
  ['CORS_ORIGINS', '*'],
  ['TRUST_PROXY', 'true'],
])('%s=%s stops the start with its name and not its value', async (name, value) => {
  const { exitCode, output } = await runToExit(SERVER_COMMAND, { [name]: value });
  expect(exitCode).toBe(1);
  expect(output).toContain(name);
  expect(output).not.toContain(value);
});

test('a port in use stops the start and names PORT', async () => {
  const environment = { PORT: new URL(deployment.smtpProxy.url).port };
  expect(await runToExit(SERVER_COMMAND, environment)).toMatchObject({
    exitCode: 1,
    output: expect.stringContaining('PORT'),
  });
});

describe('a running server', () => {
  let client;
  beforeAll(async () => {
    client = (await deployment.startServer()).createClient();
  });

  test('answers /health with 200', async () => {
    expect(await client.request('GET', '/health')).toMatchObject({
      status: 200,
      body: { ok: true },
    });
  });

  test.each(['/console/', '/console/patients/1'])('serves the console at %s', async (path) => {
    expect(String(await client.get(path))).toMatch(/^<!doctype html>/i);
  });

  test.each(['/health', '/me', '/unknown', '/console/'])(
    'sets security headers on %s',
    async (path) => {
      const headers = Object.fromEntries((await client.request('GET', path)).headers);
      expect(headers).toMatchObject({
        'content-security-policy': expect.stringContaining("script-src 'self';"),
        'strict-transport-security': expect.stringContaining('max-age='),
        'x-content-type-options': 'nosniff',
        'x-frame-options': 'SAMEORIGIN',
        'referrer-policy': 'no-referrer',
      });
      expect(headers).not.toHaveProperty('x-powered-by');
    }
  );

  test('forbids caching of API replies', async () => {
    expect((await client.request('GET', '/health')).headers.get('cache-control')).toBe('no-store');
  });
});
