import { expect } from '@playwright/test';
import { ApiClient } from '../../support/apiClient';
import { createEmailAddress } from '../../support/inputs';
import { fillFields, getButton, openConsole, pressDialogButton } from '../support/consolePage';
import { getSignInHeading, openSection, test } from './fixtures';

async function addStaff(page, email) {
  await getButton(page, 'Add staff').click();
  await fillFields(page, { Name: 'Dr Shah', 'Work e-mail': email });
  await pressDialogButton(page, 'Add staff');
}

async function pressAndConfirm(page, name) {
  await getButton(page, name).click();
  await pressDialogButton(page, name);
}

test.beforeEach(({ page }) => openSection(page, 'Settings'));

test('changes the name and number that patients see', async ({ page, patient }) => {
  await getButton(page, 'Edit clinic').click();
  await fillFields(page, { 'Clinic name': 'Harbour Unit', 'Phone number': '020 7946 0000' });
  await pressDialogButton(page, 'Save');
  await expect
    .poll(() => patient.get('/profile'))
    .toMatchObject({ clinicName: 'Harbour Unit', clinicPhone: '020 7946 0000' });
});

test('replaces the join code', async ({ page, clinic }) => {
  await pressAndConfirm(page, 'Replace code');
  await expect(page.getByText(clinic.joinCode)).toBeHidden();
  await expect(page.getByText((await clinic.staff.get('/clinic')).joinCode)).toBeVisible();
});

test('shows a working ingest key once', async ({ page, server }) => {
  await pressAndConfirm(page, 'Replace key');
  const machine = new ApiClient(server.url, await page.getByText(/^ingest_/).textContent());
  const { body } = await machine.request('POST', '/ingest/sessions', {});
  expect(body.error.code).toBe('invalid_input');
  await page.reload();
  await expect(page.getByRole('region', { name: 'Ingest key' })).not.toContainText('ingest_');
});

test('signs a removed staff member out at once', async ({ page, browser, server }) => {
  const email = createEmailAddress();
  await addStaff(page, email);
  await getButton(page, 'Remove Dr Shah').click();
  const colleaguePage = await openConsole(browser, server, { email });
  await pressDialogButton(page, 'Remove');
  await expect(getSignInHeading(colleaguePage)).toBeVisible();
  await colleaguePage.context().close();
});

test("refuses a patient's address as staff", async ({ page, patient }) => {
  await addStaff(page, patient.email);
  await expect(page.getByLabel('Work e-mail')).toHaveAccessibleDescription(
    'This e-mail address already has an account.'
  );
});

test('lists a change in the audit trail', async ({ page }) => {
  await pressAndConfirm(page, 'Replace code');
  await page.getByText('Join code replaced.').waitFor();
  await openSection(page, 'Audit trail');
  await expect(page.getByRole('row', { name: 'join code' })).toContainText('Nurse Okafor');
});
