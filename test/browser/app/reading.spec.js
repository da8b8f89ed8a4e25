import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { buildExchange, buildLab, buildVitals, getTimeHoursAgo } from '../../support/inputs';
import { test } from '../support/appFixtures';
import {
  getButton,
  getText,
  logExchange,
  openMePage,
  openRecords,
  openTab,
  sendMessage,
  tapButton,
  tapRadio,
} from '../support/appPage';

const MARKUP = '<img src=x onerror="window.hasRun=true">';
const getChart = (app) => app.getByRole('img', { name: /chart, last/ });

async function publishAllArticles({ staff }) {
  for (const { id } of await staff.listItems('/articles'))
    await staff.put(`/articles/${id}/published`, { published: true });
}

test.describe('alerts', () => {
  test('the urgent card stays after a clear bag, until it is acknowledged', async ({
    app,
    patient,
  }) => {
    await patient.post('/exchanges', buildExchange({ effluent: 'cloudy' }));
    await patient.post('/exchanges', buildExchange());
    await expect(
      getText(app, 'A clear bag since then does not rule out an infection.')
    ).toBeVisible();

    await tapButton(app, 'Acknowledge: Cloudy effluent');
    await expect(getText(app, 'Cloudy effluent')).toHaveCount(0);
  });

  test('a new alert shows at once on any screen', async ({ app, patient }) => {
    await openTab(app, 'Articles');
    await patient.post('/vitals', buildVitals({ tempC: 38 }));
    await expect(app.getByRole('alert')).toHaveText('New alert: Temperature is high');
  });

  test("the push gateway's test trigger opens its alert, even a resolved one", async ({
    app,
    patient,
  }) => {
    await patient.post('/vitals', buildVitals({ tempC: 38 }));
    await patient.post('/vitals', buildVitals({ tempC: 37, systolic: 170 }));
    const { id } = (await patient.listItems('/alerts')).find(
      ({ metric }) => metric === 'temperature'
    );
    await expect(getButton(app, /^Systolic is high/)).toBeVisible();
    await app.evaluate((alertId) => window.triggerPush(alertId), id);
    await tapButton(app, /^New Cleartide alert/);
    await expect(getButton(app, /is high/).first()).toContainText('Temperature is high');
  });

  test('a double tap acknowledges one alert', async ({ openApp, patient }) => {
    await patient.post('/vitals', buildVitals({ systolic: 170, diastolic: 110 }));
    const app = await openApp(patient);
    await getButton(app, /^Acknowledge/)
      .first()
      .dblclick();
    await expect(getButton(app, 'Alerts, 1 open')).toBeVisible();
  });

  test('Home says so when notifications are denied', async ({ openApp, patient }) => {
    const app = await openApp(patient, { settings: { deniedPermissions: ['notifications'] } });
    await expect(getText(app, 'alerts will only be visible in the app')).toBeVisible();
  });
});

test.describe('trends', () => {
  test('a lab test is charted in one unit, whatever was typed', async ({ app, patient }) => {
    const getDay = (hours) => getTimeHoursAgo(hours).slice(0, 10);
    await patient.post(
      '/labs',
      buildLab({ sampledOn: getDay(480), test: 'hemoglobin', value: 104, unit: 'g/L' })
    );
    await patient.post(
      '/labs',
      buildLab({ sampledOn: getDay(48), test: 'hemoglobin', value: 11.2, unit: 'g/dL' })
    );
    await openRecords(app, 'Labs');
    await expect(getChart(app)).toHaveAccessibleName(
      /Latest 11.2 g\/dL, Average 10.8 g\/dL, Range 10.4 to 11.2 g\/dL/
    );
  });

  test('a tap shows the nearest value, on a chart of all zeros too', async ({ app, patient }) => {
    await patient.post(
      '/exchanges',
      buildExchange({ startedAt: getTimeHoursAgo(24), drainMl: 2000 })
    );
    await openRecords(app, 'Dialysis');
    await getChart(app).tap();
    await expect(getText(app, 'Yesterday: 0 mL')).toBeVisible();
    expect(await getChart(app).innerHTML()).not.toContain('NaN');
  });
});

test.describe('a relative', () => {
  test('is told how old the last record is', async ({ openApp, server, patient }) => {
    await patient.post('/vitals', buildVitals({ pulse: 70, takenAt: getTimeHoursAgo(73) }));
    const app = await openApp(await server.createRelative(patient));
    await expect(app.getByRole('heading', { name: 'Ann Lee' })).toBeVisible();
    await expect(getText(app, 'Last record: 3 days ago')).toBeVisible();
  });

  test("in Los Angeles sees the patient's day and clock", async ({ openApp, server, patient }) => {
    await patient.post('/exchanges', buildExchange({ startedAt: '2026-03-10T06:30+08:00' }));
    const app = await openApp(await server.createRelative(patient), {
      timezoneId: 'America/Los_Angeles',
    });
    await openRecords(app, 'Dialysis');
    await expect(app.getByRole('heading', { name: '10 Mar' })).toBeVisible();
    await expect(getButton(app, /^6:30 am/)).toBeVisible();
  });

  test('still sees an urgent alert on top after the patient acknowledges it', async ({
    openApp,
    server,
    patient,
  }) => {
    await patient.post('/exchanges', buildExchange({ effluent: 'bloody' }));
    await patient.post(`/alerts/${(await patient.listItems('/alerts'))[0].id}/ack`);
    const app = await openApp(await server.createRelative(patient));
    await expect(getText(app, 'Check on them now')).toBeInViewport();
  });

  test('posts in the thread marked "family"', async ({ app, openApp, server, patient }) => {
    const relativeApp = await openApp(await server.createRelative(patient));
    await openTab(relativeApp, 'Consult');
    await sendMessage(relativeApp, 'Mum seems tired.');
    await openTab(app, 'Consult');
    await expect(getText(app, 'Ben Lee · family')).toBeVisible();
  });
});

test("today's plan counts a logged exchange", async ({ app, clinic, patient }) => {
  const exchanges = [0, 12].map((hours) => ({
    time: getTimeHoursAgo(hours).slice(11, 16),
    strengthPct: 1.5,
    fillMl: 2000,
  }));
  await clinic.staff.post('/care-records', {
    patientId: patient.id,
    type: 'prescription',
    exchanges,
  });
  await expect(getText(app, '0 of 2 done')).toBeVisible();
  await logExchange(app);
  await expect(getText(app, '1 of 2 done')).toBeVisible();
});

test('older records load on scroll', async ({ openApp, patient }) => {
  for (let index = 0; index < 60; index++) {
    await patient.post(
      '/vitals',
      buildVitals({ pulse: 100 + index, takenAt: getTimeHoursAgo(24 * (100 + index)) })
    );
  }
  const app = await openApp(patient);
  await openRecords(app, 'Vitals');
  await app.mouse.move(200, 600);
  await expect(async () => {
    await app.mouse.wheel(0, 3000);
    expect(await getButton(app, /159 bpm/).isVisible()).toBe(true);
  }).toPass();
});

test('older messages load on scroll', async ({ openApp, patient }) => {
  for (let index = 1; index <= 60; index++)
    await patient.post('/messages', { id: randomUUID(), text: `Message ${index}.` });
  const app = await openApp(patient);
  await openTab(app, 'Consult');
  await expect(getText(app, 'Message 60.')).toBeInViewport();
  await app.mouse.move(200, 400);
  await expect(async () => {
    await app.mouse.wheel(0, -3000);
    expect(await getText(app, 'Message 1.').isVisible()).toBe(true);
  }).toPass();
});

test('article search looks in the text', async ({ app, clinic }) => {
  await publishAllArticles(clinic);
  await openTab(app, 'Articles');
  await app.getByRole('searchbox').fill('SCISSORS');
  await expect(app.getByRole('button')).toHaveText([/Looking after your exit site/]);
});

test('a bookmarked article is listed under Bookmarks', async ({ app, clinic }) => {
  await publishAllArticles(clinic);
  await openTab(app, 'Articles');
  await tapButton(app, /Cloudy fluid/);
  await tapButton(app, 'Bookmark');
  await tapButton(app, 'Back');
  await tapRadio(app, 'Bookmarks');
  await expect(app.getByRole('button')).toHaveText([/Cloudy fluid/]);
});

test('markup in a name, note or article runs nowhere', async ({ openApp, clinic, patient }) => {
  await patient.patch('/me', { displayName: MARKUP });
  await patient.post('/exchanges', buildExchange({ notes: MARKUP }));
  const { id } = await clinic.staff.post('/articles', {
    title: MARKUP,
    category: 'Test',
    bodyHtml: `<p>Text</p>${MARKUP}`,
  });
  await clinic.staff.put(`/articles/${id}/published`, { published: true });
  const app = await openApp(patient);

  await expect(getText(app, MARKUP)).toBeVisible();
  await openRecords(app, 'Dialysis');
  await tapButton(app, /2150 out/);
  await expect(getText(app, MARKUP)).toBeVisible();
  await tapButton(app, 'Back');
  await openTab(app, 'Articles');
  await tapButton(app, /^Test/);
  await expect(app.frameLocator('iframe').getByRole('heading')).toHaveText(MARKUP);
  await expect(app.frameLocator('iframe').locator('img')).toHaveCount(0);
  expect(await app.evaluate(() => window.hasRun)).toBeUndefined();
});

for (const [format, expectedContent] of [
  ['PDF', '%PDF-'],
  ['CSV', '2150'],
]) {
  test(`the app makes a ${format} report`, async ({ app, patient }) => {
    await patient.post('/exchanges', buildExchange());
    await openMePage(app, 'Report');
    await tapRadio(app, new RegExp(`^${format}`));
    const download = app.waitForEvent('download');
    await tapButton(app, 'Create report');
    expect(await readFile(await (await download).path(), 'latin1')).toContain(expectedContent);
  });
}

test('Me exports the data', async ({ app }) => {
  await openMePage(app, 'Your data');
  const download = app.waitForEvent('download');
  await tapButton(app, 'Export my data');
  expect(await readFile(await (await download).path(), 'latin1')).toContain('data.json');
});

test("on APD, Home leads with last night's UF", async ({ app, patient }) => {
  await patient.patch('/profile', { modality: 'APD' });
  await patient.post('/exchanges', buildExchange({ startedAt: getTimeHoursAgo(24) }));
  await expect(getButton(app, /^Last night's UF \+150/)).toBeVisible();
});

test('withdrawing a prescription marks the earlier one as new and says why', async ({
  app,
  clinic,
  patient,
}) => {
  const postPrescription = (regimen) =>
    clinic.staff.post('/care-records', { patientId: patient.id, type: 'prescription', regimen });
  await patient.post(`/care-records/${(await postPrescription('Three a day')).id}/read`);
  await clinic.staff.post(`/care-records/${(await postPrescription('Four a day')).id}/withdraw`);
  await openTab(app, 'Care');
  await expect(
    getButton(app, /^Current prescription New.*withdrew a newer.*Three a day/)
  ).toBeVisible();
});
