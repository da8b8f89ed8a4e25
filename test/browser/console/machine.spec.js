import { expect } from '@playwright/test';
import { getTimeHoursAgo } from '../../support/inputs';
import {
  fillFields,
  getButton,
  linkMachine,
  openConsolePath,
  pressDialogButton,
} from '../support/consolePage';
import { test } from './fixtures';

const getMachine = async (patient) => (await patient.get('/profile')).machine;

test("shows a linked machine's upload live", async ({ page, clinic, patient }) => {
  await linkMachine(page, patient.id, 'CY-100');
  await page.getByRole('link', { name: 'Records', exact: true }).click();
  await clinic.machine.post('/ingest/sessions', {
    machineSerial: 'CY-100',
    startedAt: getTimeHoursAgo(9),
    fillMl: 10_000,
    drainMl: 11_166,
  });
  await expect(page.getByRole('row', { name: 'Machine' })).toContainText('+1166 mL removed');
});

test('unlinks a machine', async ({ page, patient }) => {
  await linkMachine(page, patient.id, 'CY-100');
  await getButton(page, 'Unlink machine').click();
  await pressDialogButton(page, 'Unlink machine');
  await expect.poll(() => getMachine(patient)).toBeNull();
});

test.describe('with a serial that another patient holds', () => {
  let holder;

  test.beforeEach(async ({ server, clinic }) => {
    holder = await server.createPatient(clinic, { displayName: 'Bo Chen' });
    await clinic.staff.put(`/patients/${holder.id}/machine`, { machineSerial: 'CY-100' });
  });

  async function startHandover(page, patient) {
    await openConsolePath(page, `patients/${patient.id}`);
    await getButton(page, 'Link machine').click();
    await fillFields(page, { 'Serial number': 'cy-100' });
    await pressDialogButton(page, 'Link machine');
    return page.getByRole('dialog', { name: 'Take this machine from Bo Chen?' });
  }

  test('hands it over once confirmed by name', async ({ page, patient }) => {
    await getButton(await startHandover(page, patient), 'Hand over machine').click();
    await expect.poll(() => getMachine(patient)).toMatchObject({ machineSerial: 'cy-100' });
    expect(await getMachine(holder)).toBeNull();
  });

  test('changes nothing when the handover is declined', async ({ page, patient }) => {
    await getButton(await startHandover(page, patient), 'Cancel').click();
    await expect(page.getByLabel('Serial number')).toHaveValue('cy-100');
    expect(await getMachine(holder)).toMatchObject({ machineSerial: 'CY-100' });
  });

  test('links a serial that is only a prefix of it without asking', async ({ page, patient }) => {
    await linkMachine(page, patient.id, 'CY-10');
    expect(await getMachine(patient)).toMatchObject({ machineSerial: 'CY-10' });
  });
});
