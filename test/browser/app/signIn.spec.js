import { expect } from '@playwright/test';
import { createEmailAddress } from '../../support/inputs';
import { test } from '../support/appFixtures';
import {
  fillFields,
  getButton,
  getField,
  getText,
  listCacheKeys,
  logVitals,
  openMePage,
  signIn,
  signOut,
  tapButton,
  tapDialogButton,
  tapRadio,
} from '../support/appPage';

test('a patient registers by phone number', async ({ openApp, server }) => {
  const app = await openApp();
  await tapRadio(app, 'Phone');
  await fillFields(app, { 'Phone number': '+1 (202) 555-0177' });
  await tapButton(app, 'Send code');
  await getField(app, 'Six-digit code').waitFor();
  await fillFields(app, { 'Six-digit code': /\d{6}/.exec(server.smsMessages.at(-1).text)[0] });
  await expect(getText(app, 'Who is this account for?')).toBeVisible();
});

test('a wrong code shows an inline error', async ({ openApp, server, patient }) => {
  const app = await openApp();
  await fillFields(app, { 'E-mail address': patient.email });
  await tapButton(app, 'Send code');
  await getField(app, 'Six-digit code').waitFor();
  await fillFields(app, {
    'Six-digit code': server.readSignInCode(patient.email) === '000000' ? '111111' : '000000',
  });
  await expect(app.getByRole('alert')).toHaveText('That code is wrong or has expired.');
});

test('an unreachable server keeps the user on sign-in with a retry', async ({
  openApp,
  server,
}) => {
  const app = await openApp();
  await app.route(`${server.url}/auth/otp/request`, (route) => route.abort(), { times: 1 });
  await fillFields(app, { 'E-mail address': createEmailAddress() });
  await tapButton(app, 'Send code');
  await expect(app.getByRole('alert')).toContainText('Cannot reach the server');

  await tapButton(app, 'Try again');
  await expect(getField(app, 'Six-digit code')).toBeVisible();
});

test('an unknown invite code shows "Code not valid"', async ({ openApp, server }) => {
  const app = await openApp();
  await signIn(app, server, createEmailAddress());
  await tapButton(app, /^Family/);
  await fillFields(app, { 'Invite code': '000000', 'Your name': 'Ben Lee', Relationship: 'Son' });
  await tapButton(app, 'Link');
  await expect(app.getByRole('alert')).toHaveText('Code not valid');
});

test("the app follows the phone's language", async ({ openApp }) => {
  const app = await openApp(undefined, { locale: 'zh-CN' });
  await expect(getButton(app, '发送验证码')).toBeVisible();
});

test('a language chosen before sign-in becomes the language of notices', async ({
  openApp,
  server,
  patient,
}) => {
  const app = await openApp();
  await tapButton(app, 'Language: English');
  await tapRadio(app, 'Español');
  await signIn(app, server, patient.email);
  await expect(getButton(app, '+ Intercambio')).toBeVisible();
  await expect.poll(() => patient.get('/me')).toMatchObject({ language: 'es' });
});

test("the profile's time zone follows the patient's phone", async ({ openApp, patient }) => {
  await openApp(patient, { timezoneId: 'Asia/Tokyo' });
  await expect.poll(() => patient.get('/profile')).toMatchObject({ timeZone: 'Asia/Tokyo' });
});

test('signing out warns of unsent entries', async ({ app }) => {
  await app.context().setOffline(true);
  await logVitals(app, { Pulse: '72' });
  await openMePage(app, 'Sign out');
  await expect(app.getByRole('dialog')).toContainText('1 entry is not sent yet.');
});

test('signing out wipes the cache', async ({ app }) => {
  await signOut(app);
  expect(await listCacheKeys(app)).toEqual([]);
});

test("staff can sign out a patient's lost phone", async ({ app, clinic, patient }) => {
  await clinic.staff.post(`/patients/${patient.id}/sign-out`);
  await expect(getText(app, 'You were signed out.')).toBeVisible();
});

test('closing the account says that the clinic keeps its record, and ends sign-in', async ({
  app,
  patient,
}) => {
  await openMePage(app, 'Your data');
  await tapButton(app, 'Close account');
  await expect(app.getByRole('dialog')).toContainText('Your clinic keeps its clinical record');
  await tapDialogButton(app, 'Close account');

  await expect(getText(app, 'Welcome to Cleartide')).toBeVisible();
  expect((await patient.request('GET', '/me')).status).toBe(401);
});
