import { expect } from '@playwright/test';

const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** Requests a code on the sign-in page and submits it. */
export async function submitSignIn(page, server, email) {
  await page.getByLabel('Work e-mail').fill(email);
  await getButton(page, 'Send code').click();
  const codeInput = page.getByLabel('Code', { exact: true });
  await codeInput.waitFor();
  await codeInput.fill(await server.readSignInCode(email));
  await getButton(page, 'Sign in').click();
}

export async function waitForLiveConnection(page) {
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
}

/** Signs `staff` in, in a new browser context, and returns the page on the worklist. */
export async function openConsole(browser, server, staff) {
  const context = await browser.newContext({
    viewport: DESKTOP_VIEWPORT,
    isMobile: false,
    hasTouch: false,
  });
  const page = await context.newPage();
  await page.goto(`${server.url}/console/`);
  await submitSignIn(page, server, staff.email);
  await waitForLiveConnection(page);
  return page;
}

/** Loads a path below /console/ in a page that already shows the console. */
export async function openConsolePath(page, path) {
  await page.goto(new URL(`/console/${path}`, page.url()).href);
  await waitForLiveConnection(page);
}

/** Fills inputs by their exact labels. An `undefined` value is skipped. */
export async function fillFields(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    if (value !== undefined) await scope.getByLabel(label, { exact: true }).fill(String(value));
  }
}

/** Presses a button of the topmost dialog. */
export async function pressDialogButton(page, name) {
  await getButton(page.getByRole('dialog').last(), name).click();
}

async function submitDialog(page, valuesByLabel, submitLabel) {
  await fillFields(page.getByRole('dialog'), valuesByLabel);
  await pressDialogButton(page, submitLabel);
  await expect(page.getByRole('dialog')).toBeHidden();
}

/**
 * A medication is `{ name, genericName?, dose, frequency, route? }` and an exchange is
 * `{ time, strengthPct, fillMl }`.
 */
export async function postPrescription(
  page,
  patientId,
  { regimen, medications = [], exchanges = [] }
) {
  await openConsolePath(page, `patients/${patientId}/care/new`);
  await page.getByRole('radio', { name: 'Prescription' }).check();
  await fillFields(page, { Regimen: regimen });
  for (const [index, { time, strengthPct, fillMl }] of exchanges.entries()) {
    await getButton(page, 'Add exchange').click();
    const row = page.getByRole('group', { name: `Exchange ${index + 1}`, exact: true });
    await fillFields(row, { Time: time, Fill: fillMl });
    await row.getByLabel('Bag').selectOption(String(strengthPct));
  }
  for (const [index, { name, genericName, dose, frequency, route }] of medications.entries()) {
    await getButton(page, 'Add medication').click();
    const row = page.getByRole('group', { name: `Medication ${index + 1}`, exact: true });
    await fillFields(row, {
      Name: name,
      'Generic name': genericName,
      Dose: dose,
      Frequency: frequency,
      Route: route,
    });
  }
  await getButton(page, 'Post prescription').click();
  await expect(page.getByText('Prescription posted')).toBeVisible();
}

/** `measureName` is the name that the console shows, such as "Systolic". An empty string removes a limit. */
export async function changeLimits(page, patientId, measureName, { low, high }) {
  await openConsolePath(page, `patients/${patientId}/limits`);
  await getButton(page, `Edit ${measureName} limits`).click();
  await submitDialog(page, { 'Low limit': low, 'High limit': high }, 'Save limits');
}

export async function changeDryWeight(page, patientId, dryWeightKg) {
  await openConsolePath(page, `patients/${patientId}/limits`);
  await getButton(page, 'Change dry weight').click();
  await submitDialog(page, { 'Dry weight': dryWeightKg }, 'Save dry weight');
}

export async function linkMachine(page, patientId, machineSerial) {
  await openConsolePath(page, `patients/${patientId}`);
  await getButton(page, 'Link machine').click();
  await submitDialog(page, { 'Serial number': machineSerial }, 'Link machine');
}

export async function replyInInbox(page, patientId, text) {
  await openConsolePath(page, `inbox/${patientId}`);
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await getButton(page, 'Send').click();
  await expect(page.getByRole('log').getByText(text, { exact: true })).toBeVisible();
}
