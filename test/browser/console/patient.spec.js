import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { buildExchange, buildLab, buildVitals, getTimeHoursAgo } from '../../support/inputs';
import { uploadPhoto } from '../../support/photos';
import { fillFields, getButton, openConsolePath, pressDialogButton } from '../support/consolePage';
import { test } from './fixtures';

function getNoonOfLastMonth(dayOfMonth) {
  const now = new Date();
  return new Date(
    Date.UTC(now.getUTCFullYear(), now.getUTCMonth() - 1, dayOfMonth, 12)
  ).toISOString();
}

async function downloadReport(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressDialogButton(page, 'Download'),
  ]);
  return readFile(await download.path(), 'utf8');
}

test('shows how to reach the patient and their family', async ({ page, server, patient }) => {
  const relative = await server.createRelative(patient);
  await openConsolePath(page, `patients/${patient.id}`);
  await expect(page.getByRole('link', { name: patient.email })).toHaveAttribute(
    'href',
    `mailto:${patient.email}`
  );
  await expect(page.getByRole('region', { name: 'Family' })).toContainText(
    `Ben Lee · Son${relative.email}`
  );
});

test("does not find another clinic's patient", async ({ page, server }) => {
  const otherPatient = await server.createPatient(await server.createClinic());
  await openConsolePath(page, `patients/${otherPatient.id}`);
  await expect(page.getByText('Patient not found')).toBeVisible();
});

test('tells a missed day from a total of zero on the month sheet', async ({ page, patient }) => {
  await patient.post(
    '/exchanges',
    buildExchange({ startedAt: getNoonOfLastMonth(10), drainMl: 2000 })
  );
  await openConsolePath(page, `patients/${patient.id}`);
  await getButton(page, 'Previous month').click();
  await expect(page.getByRole('link', { name: /^10 \w+ \d+: 0 mL$/ })).toBeVisible();
  await expect(page.getByRole('cell', { name: /^11 ?: nothing recorded/ })).toBeVisible();
});

test("opens a day's exchanges from the month sheet", async ({ page, patient }) => {
  await patient.post('/exchanges', buildExchange({ startedAt: getNoonOfLastMonth(10) }));
  await patient.post('/exchanges', buildExchange({ drainMl: 2400 }));
  await openConsolePath(page, `patients/${patient.id}`);
  await page.getByRole('link', { name: '+400 mL removed' }).click();
  await expect(page.getByRole('table', { name: 'Records' }).getByRole('rowheader')).toHaveText([
    /^Today/,
  ]);
});

test("lists records on the patient's clock", async ({ page, patient }) => {
  await openConsolePath(page, `patients/${patient.id}/records`);
  await patient.post('/exchanges', buildExchange({ startedAt: '2025-03-10T06:30+08:00' }));
  await expect(page.getByRole('rowheader')).toHaveText('10 Mar 2025, 6:30 am');
});

test.describe('trends', () => {
  test.beforeEach(async ({ page, patient }) => {
    const weightsByAgeInDays = { 60: 58, 3: 60, 2: 60.5, 0: 61 };
    for (const [ageInDays, weightKg] of Object.entries(weightsByAgeInDays)) {
      await patient.post(
        '/vitals',
        buildVitals({ weightKg, takenAt: getTimeHoursAgo(ageInDays * 24) })
      );
    }
    await openConsolePath(page, `patients/${patient.id}/trends`);
  });

  test('cover the chosen period', async ({ page }) => {
    const chart = page.getByRole('region', { name: 'Weight' });
    await expect(chart).toContainText('Latest 61 · Average 60.5 · Range 60 to 61');
    await page.getByRole('radio', { name: '90 days' }).check();
    await expect(chart).toContainText('Range 58 to 61');
  });

  test("state the patient's limits", async ({ page }) => {
    await expect(page.getByText('High limit 62 · Dry weight 60')).toBeVisible();
  });

  test('break the line at a missed day', async ({ page }) => {
    await expect(page.locator('.recharts-line-curve')).toHaveAttribute('d', /^M[^M]+M[^M]+$/);
  });
});

test('opens a lab photo and zooms it', async ({ page, patient }) => {
  await patient.post('/labs', buildLab({ photoFileId: await uploadPhoto(patient) }));
  await openConsolePath(page, `patients/${patient.id}/records?kind=labs`);
  await getButton(page, 'View photo').click();
  const photo = page.getByRole('img', { name: 'Lab report' });
  await expect(photo).toHaveJSProperty('naturalWidth', 40);
  const { width: fittedWidth } = await photo.boundingBox();
  await getButton(page, 'Zoom in').click();
  expect((await photo.boundingBox()).width / fittedWidth).toBeCloseTo(1.5, 1);
});

test("signs out the patient's devices", async ({ page, patient }) => {
  await openConsolePath(page, `patients/${patient.id}`);
  await getButton(page, 'Sign out devices').click();
  await pressDialogButton(page, 'Sign out devices');
  await expect.poll(async () => (await patient.request('GET', '/me')).status).toBe(401);
});

test('lists only this patient in their audit trail', async ({ page, server, clinic, patient }) => {
  const otherPatient = await server.createPatient(clinic);
  await clinic.staff.put(`/patients/${otherPatient.id}/thresholds/pulse`, { high: 120 });
  await clinic.staff.put(`/patients/${patient.id}/dry-weight`, { dryWeightKg: 61 });
  await openConsolePath(page, `patients/${patient.id}/audit`);
  await expect(page.getByRole('row', { name: 'Changed' })).toHaveText([/Nurse Okafor.*dry weight/]);
});

test.describe('report', () => {
  test.beforeEach(async ({ page, patient }) => {
    await openConsolePath(page, `patients/${patient.id}`);
    await getButton(page, 'Report').click();
  });

  test('downloads as a PDF', async ({ page }) => {
    expect(await downloadReport(page)).toMatch(/^%PDF-/);
  });

  test('downloads the chosen period as a CSV', async ({ page, patient }) => {
    await patient.post(
      '/exchanges',
      buildExchange({ startedAt: '2025-03-10T08:00Z', notes: 'In March' })
    );
    await patient.post(
      '/exchanges',
      buildExchange({ startedAt: '2025-04-10T08:00Z', notes: 'In April' })
    );
    await page.getByRole('radio', { name: 'CSV' }).check();
    await fillFields(page, { From: '2025-03-01', To: '2025-03-31' });
    expect((await downloadReport(page)).match(/In (March|April)/g)).toEqual(['In March']);
  });

  test('refuses a reversed period', async ({ page }) => {
    await fillFields(page, { From: '2025-03-31', To: '2025-03-01' });
    await pressDialogButton(page, 'Download');
    await expect(page.getByText('The end cannot be before the start.')).toBeVisible();
  });
});
