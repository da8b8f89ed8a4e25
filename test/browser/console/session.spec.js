import { expect } from '@playwright/test';
import { ApiClient } from '../../support/apiClient';
import {
  getButton,
  openConsolePath,
  submitSignIn,
  waitForLiveConnection,
} from '../support/consolePage';
import {
  getSignInHeading,
  matchPath,
  openSection,
  recordRequests,
  test,
  UNREACHABLE_MESSAGE,
} from './fixtures';

const STORAGE_KEY = 'cleartide.console.session';

async function createSessionClient(page, server) {
  const { state } = JSON.parse(
    await page.evaluate((key) => localStorage.getItem(key), STORAGE_KEY)
  );
  return new ApiClient(server.url, state.session.accessToken);
}

function expectSessionRevoked(client) {
  return expect.poll(async () => (await client.request('GET', '/me')).status).toBe(401);
}

function invalidateAccessToken(page) {
  return page.evaluate((key) => {
    const stored = JSON.parse(localStorage.getItem(key));
    stored.state.session.accessToken = 'expired';
    localStorage.setItem(key, JSON.stringify(stored));
  }, STORAGE_KEY);
}

test.describe('sign-in', () => {
  test.beforeEach(async ({ page }) => {
    await getButton(page, 'Sign out').click();
    await getSignInHeading(page).waitFor();
  });

  test("refuses a patient's account", async ({ page, server, patient }) => {
    await submitSignIn(page, server, patient.email);
    await expect(page.getByRole('alert')).toContainText('not a staff account');
  });

  test('shows a wrong code beside its field', async ({ page, server, clinic }) => {
    const readSignInCode = (email) =>
      server.readSignInCode(email) === '000000' ? '111111' : '000000';
    await submitSignIn(page, { readSignInCode }, clinic.staff.email);
    await expect(page.getByLabel('Code')).toHaveAccessibleDescription(
      'That code is wrong or has expired.'
    );
  });

  test('says when the server is unreachable', async ({ page, clinic }) => {
    await page.context().setOffline(true);
    await page.getByLabel('Work e-mail').fill(clinic.staff.email);
    await getButton(page, 'Send code').click();
    await expect(page.getByRole('alert')).toContainText(UNREACHABLE_MESSAGE);
  });

  test('opens the linked patient afterwards', async ({ page, server, clinic, patient }) => {
    await page.goto(`${server.url}/console/patients/${patient.id}`);
    await submitSignIn(page, server, clinic.staff.email);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Ann Lee');
  });
});

test.describe('session', () => {
  test('survives a reload', async ({ page }) => {
    await page.reload();
    await expect(page.getByText('Nobody is waiting')).toBeVisible();
  });

  test('is revoked on the server by signing out', async ({ page, server }) => {
    const client = await createSessionClient(page, server);
    await getButton(page, 'Sign out').click();
    await expectSessionRevoked(client);
  });

  test('ends in every tab at once', async ({ page }) => {
    const secondTab = await page.context().newPage();
    await secondTab.goto(page.url());
    await getButton(secondTab, 'Sign out').click();
    await expect(getSignInHeading(page)).toBeVisible();
  });

  test('ends when the server revokes it', async ({ page, clinic }) => {
    await clinic.staff.post('/auth/sign-out-others');
    await expect(page.getByText('Your session has ended')).toBeVisible();
  });

  test('shares one refresh among simultaneous 401 replies', async ({ page, patient }) => {
    await invalidateAccessToken(page);
    const refreshRequests = recordRequests(page, 'POST', '/auth/refresh');
    await openConsolePath(page, `patients/${patient.id}`);
    await expect(page.getByText('No prescription yet')).toBeVisible();
    expect(refreshRequests).toHaveLength(1);
  });

  test('outlives a refresh that fails without a refusal', async ({ page }) => {
    await invalidateAccessToken(page);
    await page.route(matchPath('/auth/refresh'), (route) => route.fulfill({ status: 502 }));
    await page.reload();
    await expect(page.getByText('Could not load the worklist')).toBeVisible();
    await page.unrouteAll();
    await expect(page.getByText('Nobody is waiting')).toBeVisible();
  });
});

test.describe('idle timeout', () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.install();
    await openConsolePath(page, '');
  });

  test('warns first, and restarts when the nurse stays', async ({ page }) => {
    await page.clock.fastForward('13:10');
    await getButton(page, 'Stay signed in').click();
    await page.clock.fastForward('10:00');
    await openSection(page, 'Patients');
    await expect(page.getByText('No patients yet')).toBeVisible();
  });

  test('restarts on input', async ({ page }) => {
    await page.clock.fastForward('10:00');
    await page.keyboard.press('Shift');
    await page.clock.fastForward('10:00');
    await openSection(page, 'Inbox');
    await expect(page.getByText('No messages yet')).toBeVisible();
  });

  test('revokes the session although polling went on', async ({ page, server }) => {
    const client = await createSessionClient(page, server);
    for (let pollCount = 0; pollCount < 3; pollCount += 1) {
      await page.waitForLoadState('networkidle');
      await Promise.all([page.waitForResponse(/\/worklist/), page.clock.fastForward('04:00')]);
    }
    await page.clock.fastForward('03:01');
    await expect(page.getByText('signed out after 15 minutes')).toBeVisible();
    await expectSessionRevoked(client);
  });

  test('is not restarted by the input that wakes the computer', async ({ page }) => {
    await page.clock.pauseAt(Date.now() + 60_000);
    await page.clock.setSystemTime(Date.now() + 20 * 60_000);
    await page.mouse.move(400, 400);
    await expect(getSignInHeading(page)).toBeVisible();
  });

  test('applies to a console that is reopened later', async ({ page }) => {
    const consoleUrl = page.url();
    await page.goto('about:blank');
    await page.clock.setSystemTime(Date.now() + 20 * 60_000);
    await page.goto(consoleUrl);
    await expect(getSignInHeading(page)).toBeVisible();
  });

  for (const [fieldName, pathPattern] of Object.entries({
    Message: 'inbox/:id',
    Text: 'articles/new',
  })) {
    test(`restores the input of /${pathPattern} after signing in again`, async ({
      page,
      server,
      clinic,
      patient,
    }) => {
      const field = page.getByRole('textbox', { name: fieldName });
      await openConsolePath(page, pathPattern.replace(':id', patient.id));
      await field.fill('Half written');
      await page.clock.fastForward('16:00');
      await submitSignIn(page, server, clinic.staff.email);
      await expect.poll(() => field.ariaSnapshot()).toContain('Half written');
    });
  }

  test.describe('with a half-written prescription', () => {
    test.beforeEach(async ({ page, patient }) => {
      await openConsolePath(page, `patients/${patient.id}/care/new?prescription`);
      await page.getByLabel('Note').fill('Exit site is clean');
      await getButton(page, 'Add medication').click();
      await page.getByLabel('Dose').fill('5 mg');
      await page.clock.fastForward('16:00');
    });

    test('restores it for the same nurse', async ({ page, server, clinic }) => {
      await submitSignIn(page, server, clinic.staff.email);
      await expect(page.getByLabel('Note')).toHaveValue('Exit site is clean');
      await expect(page.getByLabel('Dose')).toHaveValue('5 mg');
    });

    test('hides it from a colleague', async ({ page, server, clinic }) => {
      const email = `colleague-${clinic.staff.email}`;
      await clinic.staff.post('/clinic/staff', { displayName: 'Dr Shah', email });
      await submitSignIn(page, server, email);
      await waitForLiveConnection(page);
      await expect(page.getByLabel('Note')).toHaveValue('');
    });
  });
});
