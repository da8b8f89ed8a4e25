import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { buildExchange, buildVitals, getTimeHoursAgo } from '../../support/inputs';
import { editRecord } from '../../support/records';
import { test } from '../support/appFixtures';
import {
  fillFields,
  getButton,
  getText,
  logExchange,
  logVitals,
  openRecords,
  openTab,
  pickDate,
  saveForm,
  sendMessage,
  tapButton,
  tapDialogButton,
} from '../support/appPage';

const DAY_MS = 86_400_000;

async function restartOffline(app) {
  await app.context().setOffline(true);
  await app.reload();
}

/** Saves vitals while the phone's clock is a day ahead, which the server then refuses. */
async function saveFutureVitals(app) {
  await app.context().setOffline(true);
  await app.clock.setSystemTime(Date.now() + DAY_MS);
  await logVitals(app, { Pulse: '72' });
  await app.context().setOffline(false);
  await tapButton(app, 'See why');
}

test('a cold start without a network opens Home, Alerts, Records and trends', async ({
  openApp,
  patient,
}) => {
  await patient.post('/vitals', buildVitals({ systolic: 170, diastolic: 90 }));
  const app = await openApp(patient);
  await restartOffline(app);

  await expect(getButton(app, /^Pressure 170\/90/)).toBeVisible();
  await tapButton(app, 'Alerts, 1 open');
  await expect(getButton(app, /^Systolic is high/)).toBeVisible();
  await tapButton(app, 'Back');
  await openRecords(app, 'Vitals');
  await expect(
    app.getByRole('img', { name: /^Blood pressure chart.*Latest 170 mmHg/ })
  ).toBeVisible();
  await expect(getButton(app, /170\/90 mmHg/)).toBeVisible();
});

test('care records and articles that were never opened read offline', async ({
  openApp,
  clinic,
  patient,
}) => {
  await clinic.staff.post('/care-records', {
    patientId: patient.id,
    type: 'advice',
    body: 'Use less salt.',
  });
  const article = await clinic.staff.post('/articles', {
    title: 'Travel',
    category: 'Life',
    bodyHtml: '<p>Order bags early.</p>',
  });
  await clinic.staff.put(`/articles/${article.id}/published`, { published: true });
  const app = await openApp(patient);
  await restartOffline(app);

  await openTab(app, 'Care');
  await expect(getText(app, 'Use less salt.')).toBeVisible();
  await openTab(app, 'Articles');
  await tapButton(app, /Travel/);
  await expect(app.frameLocator('iframe').getByText('Order bags early.')).toBeVisible();
});

test("today's total counts pending exchanges", async ({ app }) => {
  await logExchange(app, { drain: '2150' });
  await app.context().setOffline(true);
  await logExchange(app, { drain: '2300' });
  await expect(getButton(app, /^Today's UF \+450/)).toBeVisible();
});

test('"today" moves on at midnight', async ({ app }) => {
  await logExchange(app);
  await app.clock.install();
  await restartOffline(app);
  await expect(getButton(app, /^Today's UF \+150/)).toBeVisible();

  await app.clock.fastForward(DAY_MS);
  await expect(getButton(app, /No exchange yet today Yesterday: \+150 mL removed/)).toBeVisible();
});

test('a Wi-Fi login page shows as an unreachable server and leaves the entry pending', async ({
  app,
  server,
  patient,
}) => {
  const loginPage = { contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' };
  await app.route(`${server.url}/**`, (route) => route.fulfill(loginPage));
  await logVitals(app, { Pulse: '72' });
  await expect(getText(app, 'Server not reachable — alerts will check after sync')).toBeVisible();
  await expect(getButton(app, '1 entry is not sent yet')).toBeVisible();

  await app.unrouteAll();
  await expect.poll(() => patient.listItems('/vitals')).toHaveLength(1);
});

test('a refused entry shows its field error and can be fixed', async ({ app, patient }) => {
  await saveFutureVitals(app);
  await expect(getText(app, 'Needs fixing')).toBeVisible();
  await tapButton(app, 'Edit');
  await expect(app.getByRole('alert')).toHaveText('This cannot be in the future.');

  await pickDate(app, 'Date', getTimeHoursAgo(48).slice(0, 10));
  await saveForm(app);
  await expect(getText(app, 'Everything is sent')).toBeVisible();
  expect(await patient.listItems('/vitals')).toMatchObject([{ pulse: 72 }]);
});

test('a refused entry can be discarded', async ({ app }) => {
  await saveFutureVitals(app);
  await tapButton(app, 'Discard');
  await tapDialogButton(app, 'Discard');
  await expect(getText(app, 'Everything is sent')).toBeVisible();
});

test('the loser of a conflict is shown what was kept', async ({ app, patient }) => {
  const record = await patient.post('/vitals', buildVitals({ pulse: 70 }));
  await openRecords(app, 'Vitals');
  await tapButton(app, /70 bpm/);
  await app.context().setOffline(true);
  await tapButton(app, 'Edit');
  await fillFields(app, { Pulse: '75' });
  await saveForm(app);
  await editRecord(patient, 'vitals', record, { pulse: 90 });

  await app.context().setOffline(false);
  await tapButton(app, 'Back');
  await openTab(app, 'Home');
  await tapButton(app, 'See why');
  await expect(getText(app, 'What was kept').locator('..')).toContainText('90 bpm');
  await expect(getText(app, 'Your change').locator('..')).toContainText('75 bpm');
});

test('a second phone sees a new record live', async ({ app, openApp, patient }) => {
  const secondPhone = await openApp(patient);
  await logExchange(app);
  await expect(getButton(secondPhone, /^Today's UF \+150/)).toBeVisible();
});

test('a reply missed while away is there on return', async ({ app, clinic, patient }) => {
  await restartOffline(app);
  await clinic.staff.post('/messages', {
    id: randomUUID(),
    patientId: patient.id,
    text: 'Your results are in.',
  });
  await app.context().setOffline(false);

  await openTab(app, 'Consult, 1 unread');
  await expect(getText(app, 'Your results are in.')).toBeVisible();
  await expect(app.getByRole('tab', { name: 'Consult', exact: true })).toBeVisible();
});

test('the app catches up by itself after the server restarts', async ({ app, server, patient }) => {
  await server.restart();
  await expect(() => patient.post('/exchanges', buildExchange())).toPass();
  await expect(getButton(app, /^Today's UF \+150/)).toBeVisible();
});

test('a cloudy exchange saved offline keeps its advice on Home', async ({ app }) => {
  await app.context().setOffline(true);
  await logExchange(app, { effluent: 'Cloudy' });
  await expect(getText(app, 'your clinic has not received this')).toBeInViewport();
});

test('the advice for an unsent cloudy exchange is scrolled into view', async ({ app }) => {
  await app.setViewportSize({ width: 390, height: 500 });
  await getButton(app, 'Call clinic').scrollIntoViewIfNeeded();
  await app.context().setOffline(true);
  await logExchange(app, { effluent: 'Cloudy' });
  await expect(getButton(app, '+ Exchange')).toBeVisible();
  await expect(getText(app, 'Cloudy fluid can mean an infection')).toBeInViewport({ ratio: 1 });
});

test('a message is sent when only WebSocket is blocked', async ({ app, patient }) => {
  await app.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await app.reload();
  await openTab(app, 'Consult');
  await sendMessage(app, 'Hello');
  await expect.poll(() => patient.listItems('/messages')).toMatchObject([{ text: 'Hello' }]);
});

test('an unreadable cache entry does not keep the app from opening', async ({ app }) => {
  await app.context().setOffline(true);
  await app.evaluate(() =>
    localStorage.setItem(
      Object.keys(localStorage).find((key) => key.includes('articles')),
      '{'
    )
  );
  await app.reload();
  await expect(getButton(app, '+ Exchange')).toBeVisible();
});
