import { LANGUAGES } from '@cleartide/core';
import { expect } from '@playwright/test';
import { i18n } from '../support/appI18n';
import { listAccessibilityViolations } from '../support/accessibility';
import { test } from '../support/appFixtures';
import { openTab } from '../support/appPage';
import { fillPatientHistory, tourMainScreens, tourOnboarding } from '../support/appTour';
import { listLayoutFaults } from '../support/layoutFaults';

const LAYOUTS = {
  '320 wide': { viewport: { width: 320, height: 568 } },
  'text at 200%': { settings: { fontScale: 2 } },
};

test.describe.configure({ timeout: 300_000 });

/** Tours the whole app and returns what `listFaults(page)` finds, each line led by its screen. */
async function collectFaults({ openApp, server, clinic, patient }, language, options, listFaults) {
  const faults = [];
  const createInspector = (page) => async (screenName) => {
    faults.push(...(await listFaults(page)).map((fault) => `${screenName}: ${fault}`));
  };
  const newUserApp = await openApp(undefined, { ...options, locale: language });
  await tourOnboarding(newUserApp, server, language, createInspector(newUserApp));

  await fillPatientHistory({ server, clinic, patient });
  const patientApp = await openApp(patient, { ...options, locale: language });
  await tourMainScreens(patientApp, language, createInspector(patientApp));
  return faults;
}

test('axe finds no WCAG 2.2 AA violation on any screen', async ({
  openApp,
  server,
  clinic,
  patient,
}) => {
  expect(
    await collectFaults({ openApp, server, clinic, patient }, 'en', {}, listAccessibilityViolations)
  ).toEqual([]);
});

test("axe finds no violation on a relative's empty tabs", async ({ openApp, server, patient }) => {
  const app = await openApp(await server.createRelative(patient));
  for (const tabName of ['Home', 'Records', 'Care', 'Consult', 'Articles', 'Me']) {
    await openTab(app, tabName);
    expect(await listAccessibilityViolations(app), tabName).toEqual([]);
  }
});

test("axe finds no violation in an article's document", async ({ app, clinic }) => {
  const [article] = await clinic.staff.listItems('/articles');
  await clinic.staff.put(`/articles/${article.id}/published`, { published: true });
  await openTab(app, 'Articles');
  await app.getByRole('button', { name: article.title }).tap();
  const reader = await app.context().newPage();
  await reader.setContent(await app.locator('iframe').getAttribute('srcdoc'));
  expect(await listAccessibilityViolations(reader)).toEqual([]);
});

for (const language of LANGUAGES) {
  for (const [layoutName, options] of Object.entries(LAYOUTS)) {
    test(`nothing is cut or out of reach: ${language}, ${layoutName}`, async ({
      openApp,
      server,
      clinic,
      patient,
    }) => {
      const saveLabel = i18n.t('common.save', { lng: language });
      const listFaults = (page) => page.evaluate(listLayoutFaults, saveLabel);
      expect(
        await collectFaults({ openApp, server, clinic, patient }, language, options, listFaults)
      ).toEqual([]);
    });
  }
}
