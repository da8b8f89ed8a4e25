import { expect } from '@playwright/test';

export const getButton = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });
export const getField = (page, name) => page.getByRole('textbox', { name });
export const getRadio = (page, name) =>
  page.getByRole('radio', { name, exact: typeof name === 'string' });

/** Screens below the current one stay mounted, so only visible text is matched. */
export const getText = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true });

export const tapButton = (page, name) => getButton(page, name).tap();
export const tapRadio = (page, name) => getRadio(page, name).tap();
export const tapDialogButton = (page, name) => tapButton(page.getByRole('dialog'), name);
export const openTab = (page, name) =>
  page.getByRole('tab', { name: new RegExp(`^${name}`) }).tap();

/** Signs in by e-mail, in any language. */
export async function signIn(page, server, email) {
  await page.getByRole('textbox').fill(email);
  await page.keyboard.press('Enter');
  const codeInput = page.locator('[autocomplete="one-time-code"]');
  await codeInput.waitFor();
  await codeInput.fill(server.readSignInCode(email));
  await expect(codeInput).toHaveCount(0);
}

export async function signOut(page) {
  await openTab(page, 'Me');
  await tapButton(page, 'Sign out');
  await tapDialogButton(page, 'Sign out');
  await expect(getText(page, 'Welcome to Cleartide')).toBeVisible();
}

export async function openRecords(page, segment) {
  await openTab(page, 'Records');
  await tapRadio(page, segment);
}

export async function openMePage(page, name) {
  await openTab(page, 'Me');
  await tapButton(page, new RegExp(`^${name}`));
}

/** `values` maps field labels to the text to enter. */
export async function fillFields(page, values) {
  for (const [label, text] of Object.entries(values)) await getField(page, label).last().fill(text);
}

export async function pickDate(page, label, value) {
  await tapButton(page, new RegExp(`^${label}:`));
  await page.getByRole('dialog').locator('input').fill(value);
  await tapDialogButton(page, 'Done');
}

export async function saveForm(page) {
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Save')).toHaveCount(0);
}

export async function logVitals(page, values) {
  await openTab(page, 'Home');
  await tapButton(page, '+ Vitals');
  await fillFields(page, values);
  await saveForm(page);
}

export async function logExchange(page, { drain = '2150', effluent = 'Clear' } = {}) {
  await openTab(page, 'Home');
  await tapButton(page, '+ Exchange');
  await fillFields(page, { Fill: '2000', Drain: drain });
  await tapRadio(page, '1.5%');
  await tapRadio(page, effluent);
  await saveForm(page);
}

/** Fills the last row of the lab form. */
export async function fillLabRow(page, test, value) {
  await tapButton(page, 'Test: Choose a test');
  await tapRadio(page, test);
  await fillFields(page, { Value: value });
}

export async function attachPhoto(page, buffer) {
  await tapButton(page, 'Add a photo');
  const fileChooser = page.waitForEvent('filechooser');
  await tapDialogButton(page, 'Choose from library');
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function sendMessage(page, text) {
  await getField(page, 'Message').fill(text);
  await tapButton(page, 'Send');
}

/** Returns the keys of the signed-in account's offline cache. */
export function listCacheKeys(page) {
  return page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('cache.'))
      .map(decodeURIComponent)
  );
}

/** Waits until everything that the app keeps for offline use has been loaded. */
export async function waitForCache(page) {
  const names = [
    'vitals',
    'exchanges',
    'labs',
    'active',
    'history',
    'careRecords',
    'articles',
    'thread',
  ];
  await expect
    .poll(() => listCacheKeys(page))
    .toEqual(expect.arrayContaining(names.map((name) => expect.stringContaining(name))));
}
