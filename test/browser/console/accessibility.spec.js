import { expect } from '@playwright/test';
import { buildExchange, buildLab, buildVitals } from '../../support/inputs';
import { buildLabelRecord, importLabels } from '../../support/labelFiles';
import { uploadPhoto } from '../../support/photos';
import { listAccessibilityViolations } from '../support/accessibility';
import { getButton, openConsolePath } from '../support/consolePage';
import { matchPath, raiseUrgentAlert, sendMessage, test } from './fixtures';

/** The path of each screen, with the buttons that open its dialogs. */
const DIALOG_BUTTONS_BY_PATH = {
  '': [/^Mark reviewed.*Cloudy/],
  patients: [],
  'patients/:id': ['Report', 'Link machine', 'Sign out devices'],
  'patients/:id/trends': [],
  'patients/:id/records': [],
  'patients/:id/records?kind=vitals': [],
  'patients/:id/records?kind=labs': ['View photo'],
  'patients/:id/alerts': [],
  'patients/:id/care': [/^furosemide/i],
  'patients/:id/care/new?prescription': [],
  'patients/:id/messages': [],
  'patients/:id/limits': ['Edit Weight limits', 'Change dry weight'],
  'patients/:id/audit': [],
  inbox: [],
  'inbox/:id': [],
  articles: [],
  'articles/new': ['Link'],
  audit: [],
  settings: ['Edit clinic', 'Add staff'],
  unknown: [],
};

async function populateRecord(server, clinic, patient) {
  const photoFileId = await uploadPhoto(patient);
  await server.createRelative(patient);
  await importLabels(server.pool, [buildLabelRecord('FUROSEMIDE')]);
  await patient.post('/exchanges', buildExchange({ drainMl: 1500 }));
  await raiseUrgentAlert(patient);
  await patient.post('/vitals', buildVitals({ systolic: 170, diastolic: 90, weightKg: 61 }));
  await patient.post('/labs', buildLab({ value: 6.1, photoFileId }));
  await sendMessage(clinic.staff, 'How are you?', { patientId: patient.id });
  await sendMessage(patient, 'See the photo', { imageFileId: photoFileId });
  await clinic.staff.post('/care-records', {
    patientId: patient.id,
    type: 'prescription',
    exchanges: [{ time: '07:00', strengthPct: 1.5, fillMl: 2000 }],
    medications: [{ name: 'Furosemide', dose: '40 mg', frequency: 'Daily' }],
  });
}

async function expectAccessible(page) {
  await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
  expect(await listAccessibilityViolations(page)).toEqual([]);
}

for (const [pathPattern, dialogButtons] of Object.entries(DIALOG_BUTTONS_BY_PATH)) {
  test(`/${pathPattern} meets WCAG 2.2 AA, empty and full`, async ({
    page,
    server,
    clinic,
    patient,
  }) => {
    const path = pathPattern.replace(':id', patient.id);
    await openConsolePath(page, path);
    await expectAccessible(page);

    await populateRecord(server, clinic, patient);
    await openConsolePath(page, path);
    await expectAccessible(page);

    for (const name of dialogButtons) {
      await getButton(page, name).click();
      await page.getByRole('dialog').waitFor();
      await expectAccessible(page);
      await page.keyboard.press('Escape');
    }
  });
}

test('both sign-in steps meet WCAG 2.2 AA', async ({ page, clinic }) => {
  await getButton(page, 'Sign out').click();
  await page.getByLabel('Work e-mail').fill(clinic.staff.email);
  await expectAccessible(page);
  await getButton(page, 'Send code').click();
  await getButton(page, 'Sign in').click();
  await page.getByText('Enter the six digits').waitFor();
  await expectAccessible(page);
});

test('a screen that failed to load meets WCAG 2.2 AA', async ({ page }) => {
  await page.route(matchPath('/worklist'), (route) => route.abort());
  await page.reload();
  await page.getByText('Could not load the worklist').waitFor();
  await expectAccessible(page);
});
