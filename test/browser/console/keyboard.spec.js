import { expect } from '@playwright/test';
import { buildVitals, getTimeHoursAgo } from '../../support/inputs';
import { getButton, openConsolePath } from '../support/consolePage';
import { raiseUrgentAlert, sendMessage, test } from './fixtures';

const MAX_TAB_PRESSES = 40;

async function tabTo(locator) {
  await locator.waitFor();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount += 1) {
    if (await locator.evaluate((element) => element === document.activeElement)) return;
    await locator.page().keyboard.press('Tab');
  }
  throw new Error(`${locator} was not focused after MAX_TAB_PRESSES=${MAX_TAB_PRESSES}`);
}

async function activateByKeyboard(locator) {
  await tabTo(locator);
  await locator.page().keyboard.press('Enter');
}

test('reviews an urgent alert', async ({ page, patient }) => {
  await raiseUrgentAlert(patient);
  await activateByKeyboard(page.getByRole('button', { name: 'Mark reviewed' }));
  await activateByKeyboard(getButton(page.getByRole('dialog'), 'Mark reviewed'));
  await expect(page.getByText('Nobody is waiting')).toBeVisible();
});

test('replies to a message', async ({ page, patient }) => {
  await sendMessage(patient, 'Hello');
  await activateByKeyboard(page.getByRole('link', { name: 'Reply' }));
  await tabTo(page.getByRole('textbox', { name: 'Message' }));
  await page.keyboard.type('On my way');
  await page.keyboard.press('Control+Enter');
  await expect(page.getByRole('log')).toContainText('On my way');
});

test('reads chart values with the arrow keys', async ({ page, patient }) => {
  await patient.post('/vitals', buildVitals({ pulse: 70, takenAt: getTimeHoursAgo(24) }));
  await patient.post('/vitals', buildVitals({ pulse: 88 }));
  await openConsolePath(page, `patients/${patient.id}/trends`);
  await tabTo(page.getByRole('application', { name: 'Pulse chart' }));
  await page.keyboard.press('ArrowRight');
  await expect(page.getByText('Pulse: 88 bpm')).toBeVisible();
});

test.describe('a dialog', () => {
  test.beforeEach(async ({ page }) => {
    await openConsolePath(page, 'settings');
    await activateByKeyboard(getButton(page, 'Add staff'));
    await expect(page.getByLabel('Name', { exact: true })).toBeFocused();
  });

  test('returns the focus to its button on Escape', async ({ page }) => {
    await page.keyboard.press('Escape');
    await expect(getButton(page, 'Add staff')).toBeFocused();
  });

  test('keeps typed text however often Escape is pressed', async ({ page }) => {
    await page.keyboard.type('Dr Shah');
    for (let pressCount = 0; pressCount < 4; pressCount += 1) await page.keyboard.press('Escape');
    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Dr Shah');
  });
});
