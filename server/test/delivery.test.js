import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createSmtpMailer, createWebhookSmsSender } from '@cleartide/server';
import { CLINIC_PHONE, createAccountFactory } from '../../test/support/accounts';
import { advanceJobs, runDueJobs } from '../../test/support/advanceJobs';
import { ApiClient } from '../../test/support/apiClient';
import { buildExchange, buildProfile } from '../../test/support/inputs';
import { startSmtpServer } from '../../test/support/smtpServer';
import { startTestServer } from '../../test/support/testServer';

const PHONE = '+12025550142';

let server;

afterEach(() => server.close());

const requestCode = (contact) =>
  server.anonymous.requestError('POST', '/auth/otp/request', contact);
const saveCloudyBag = (patient) =>
  patient.post('/exchanges', buildExchange({ effluent: 'cloudy' }));

describe('e-mail over SMTP', () => {
  let mails, smtpServer, accounts;
  beforeEach(async () => {
    mails = [];
    smtpServer = await startSmtpServer(mails);
    server = await startTestServer({ mailer: createSmtpMailer(smtpServer.url, 'pd@example.org') });
    accounts = createAccountFactory({ ...server, mails });
  });
  afterEach(() => smtpServer.close());

  test('carries a working sign-in code from MAIL_FROM', async () => {
    const { user } = await accounts.signIn('ann@example.org');
    expect(mails).toMatchObject([{ from: 'pd@example.org', to: user.email }]);
  });

  test('tells the user when the code could not be sent', async () => {
    await smtpServer.close();
    const error = await requestCode({ email: 'ann@example.org' });
    expect(error).toMatchObject({ status: 503, code: 'delivery_failed' });
  });

  describe('with an urgent notice queued while the mail server is down', () => {
    let clinic, patient, relative;
    beforeEach(async () => {
      clinic = await accounts.createClinic();
      patient = await accounts.createPatient(clinic);
      relative = await accounts.createRelative(patient);
      await runDueJobs(server.pool);
      await smtpServer.close();
      await saveCloudyBag(patient);
      await runDueJobs(server.pool);
    });

    async function listRecipientsAfterOutage() {
      mails.length = 0;
      smtpServer = await startSmtpServer(mails, smtpServer.port);
      await runDueJobs(server.pool);
      await advanceJobs(server.pool, 5);
      return mails.map(({ to }) => to).sort();
    }

    test('sends it once the mail server is back, even across a restart', async () => {
      await server.restart();
      const expected = [patient, relative, clinic.staff].map(({ email }) => email);
      expect(await listRecipientsAfterOutage()).toEqual(expected.sort());
    });

    test('leaves out a relative who was revoked meanwhile', async () => {
      await patient.delete(`/family/links/${relative.linkId}`);
      expect(await listRecipientsAfterOutage()).toEqual([patient.email, clinic.staff.email].sort());
    });
  });
});

describe('SMS through the webhook', () => {
  let webhook, requests, replyStatus;
  beforeEach(async () => {
    requests = [];
    replyStatus = 200;
    webhook = createServer(async (request, response) => {
      const { method, url, headers } = request;
      requests.push({ method, url, headers, body: await json(request) });
      response.writeHead(replyStatus, { Connection: 'close' }).end();
    });
    await once(webhook.listen(0, '127.0.0.1'), 'listening');
    const webhookUrl = `http://clinic:p%40ss@127.0.0.1:${webhook.address().port}/send`;
    server = await startTestServer({ smsSender: createWebhookSmsSender(webhookUrl) });
  });
  afterEach(() => once(webhook.close(), 'close'));

  test("posts the number and text with the URL's credentials", async () => {
    await requestCode({ phone: '+1 (202) 555-0142' });
    expect(requests).toMatchObject([
      {
        method: 'POST',
        url: '/send',
        headers: { authorization: `Basic ${btoa('clinic:p@ss')}` },
        body: { to: PHONE, text: expect.stringMatching(/\b\d{6}\b/) },
      },
    ]);
  });

  test('tells the user when the webhook fails', async () => {
    replyStatus = 500;
    expect((await requestCode({ phone: PHONE })).code).toBe('delivery_failed');
  });

  test('carries the notices of a patient who registered by phone', async () => {
    await requestCode({ phone: PHONE });
    const [code] = /\d{6}/.exec(requests.pop().body.text);
    const { accessToken } = await server.anonymous.post('/auth/otp/verify', { phone: PHONE, code });
    const patient = new ApiClient(server.url, accessToken);
    await patient.post('/profile', buildProfile((await server.createClinic()).joinCode));
    await saveCloudyBag(patient);
    await runDueJobs(server.pool);
    const text = expect.stringContaining(`Call your clinic now on ${CLINIC_PHONE}`);
    expect(requests).toMatchObject([{ body: { to: PHONE, text } }]);
  });
});

describe('without an SMS webhook', () => {
  beforeEach(async () => {
    server = await startTestServer({ smsSender: undefined });
  });

  test('sign-in offers e-mail only', async () => {
    expect(await server.anonymous.get('/auth/options')).toEqual({ sms: false });
    expect((await requestCode({ phone: PHONE })).fields.phone).toContain('Use your e-mail');
  });
});
