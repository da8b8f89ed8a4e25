import { expect } from '@playwright/test';
import { buildExchange, buildVitals, getTimeHoursAgo } from '../../support/inputs';
import { getButton, openConsolePath, pressDialogButton } from '../support/consolePage';
import {
  matchPath,
  openSection,
  raiseUrgentAlert,
  raiseWeightAlert,
  sendMessage,
  setTabVisibility,
  test,
} from './fixtures';

test('lists patients live, most pressing first', async ({ page, server, clinic }) => {
  const createPatient = (displayName) => server.createPatient(clinic, { displayName });
  await (
    await createPatient('Silent')
  ).post('/vitals', buildVitals({ pulse: 70, takenAt: getTimeHoursAgo(72) }));
  await (
    await createPatient('Retaining')
  ).post('/exchanges', buildExchange({ drainMl: 1800, startedAt: getTimeHoursAgo(24) }));
  await sendMessage(await createPatient('Asking'), 'Hello');
  await createPatient('Well');
  await raiseUrgentAlert(await createPatient('Cloudy'));

  await expect(page.getByRole('rowheader').getByRole('link')).toHaveText([
    'Cloudy',
    'Retaining',
    'Asking',
    'Silent',
  ]);
});

test('filters by the kind of need', async ({ page, server, clinic, patient }) => {
  await raiseWeightAlert(patient);
  await sendMessage(await server.createPatient(clinic, { displayName: 'Bo Chen' }), 'Hello');
  await getButton(page, '1 Awaiting reply').click();
  await expect(page.getByRole('rowheader').getByRole('link')).toHaveText(['Bo Chen']);
});

test('finds a patient who needs nothing', async ({ page, server, clinic, patient }) => {
  await raiseWeightAlert(patient);
  await server.createPatient(clinic, { displayName: 'Zoë O’Brien' });
  await page.getByRole('searchbox').fill('zoe obrien');
  await expect(page.getByRole('rowheader').getByRole('link')).toHaveText(['Zoë O’Brien']);
});

test('records who reviewed an alert, and when', async ({ page, patient }) => {
  await raiseWeightAlert(patient);
  await page.getByRole('button', { name: 'Mark reviewed' }).click();
  await expect(page.getByText('Nobody is waiting')).toBeVisible();
  await openConsolePath(page, `patients/${patient.id}/alerts`);
  await expect(page.getByText(/Reviewed by Nurse Okafor Today, \d+:\d\d/)).toBeVisible();
});

test('confirms the review of an urgent alert by name', async ({ page, patient }) => {
  await raiseUrgentAlert(patient);
  await page.getByRole('button', { name: 'Mark reviewed' }).click();
  await expect(page.getByRole('dialog')).toHaveAccessibleName('Mark reviewed for Ann Lee?');
  await pressDialogButton(page, 'Mark reviewed');
  await expect(page.getByRole('alert', { name: 'Urgent alerts' })).toBeEmpty();
});

test('reports a review that failed', async ({ page, patient }) => {
  await raiseWeightAlert(patient);
  await page.route('**/review?*', (route) => route.abort());
  await page.getByRole('button', { name: 'Mark reviewed' }).click();
  await expect(page.getByText('“Mark reviewed” did not go through')).toBeVisible();
});

test('keeps an urgent alert after a clear bag', async ({ page, patient }) => {
  await raiseUrgentAlert(patient);
  await patient.post('/exchanges', buildExchange());
  await expect(page.getByRole('row', { name: 'Cloudy effluent' })).toContainText(
    'A later bag was clear'
  );
});

test('announces an urgent alert on another page', async ({ page, patient }) => {
  await openSection(page, 'Articles');
  await raiseUrgentAlert(patient);
  await expect(page.getByRole('alert', { name: 'Urgent alerts' })).toContainText(
    'Ann Lee. Cloudy effluent'
  );
  await expect(page).toHaveTitle('(1 urgent) Articles · Cleartide');
});

test('announces an urgent alert inside an open dialog', async ({ page, patient }) => {
  await openSection(page, 'Settings');
  await getButton(page, 'Add staff').click();
  await raiseUrgentAlert(patient);
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(
    'New urgent alert for Ann Lee.'
  );
});

test('sends a desktop notification without a name while unfocused', async ({ page, patient }) => {
  await page.evaluate(() => {
    document.hasFocus = () => false;
    window.notificationBodies = [];
    window.Notification = class {
      static permission = 'granted';
      constructor(_title, { body }) {
        window.notificationBodies.push(body);
      }
    };
  });
  await raiseUrgentAlert(patient);
  await expect
    .poll(() => page.evaluate(() => window.notificationBodies))
    .toEqual(['An urgent alert needs review.']);
});

test('announces an urgent alert in a hidden tab after a failed request', async ({
  page,
  patient,
}) => {
  await page.getByText('Nobody is waiting').waitFor();
  await setTabVisibility(page, 'hidden');
  await page.route(matchPath('/worklist'), (route) => route.abort(), { times: 1 });
  await raiseUrgentAlert(patient);
  await expect(page).toHaveTitle(/^\(1 urgent\)/);
});

test('is not live while the worklist cannot be read', async ({ page, patient }) => {
  await openSection(page, 'Articles');
  await page.route(matchPath('/worklist'), (route) => route.fulfill({ status: 502 }));
  await raiseUrgentAlert(patient);
  await expect(page.getByText('Live updates are down')).toBeVisible();
});

test.describe('with the socket down', () => {
  let isSocketBlocked;

  test.beforeEach(async ({ page }) => {
    isSocketBlocked = true;
    await page.routeWebSocket(/socket\.io/, (socket) =>
      isSocketBlocked ? socket.close() : socket.connectToServer()
    );
    await page.clock.install();
    await page.reload();
    await expect(page.getByText('Live updates are down')).toBeVisible();
    await expect(page.getByText('Nobody is waiting')).toBeVisible();
  });

  test('polls every 30 seconds', async ({ page, patient }) => {
    await raiseWeightAlert(patient);
    await page.clock.fastForward('00:30');
    await expect(page.getByText('Weight is high: 62.5 kg')).toBeVisible();
  });

  test('catches up on reconnecting', async ({ page, patient }) => {
    await raiseUrgentAlert(patient);
    isSocketBlocked = false;
    await expect(page.getByRole('row', { name: 'Cloudy effluent' })).toBeVisible();
    await expect(page.getByText('Live updates are down')).toBeHidden();
  });
});
