import { expect } from '@playwright/test';
import { buildLabelRecord, importLabels } from '../../support/labelFiles';
import {
  fillFields,
  getButton,
  openConsolePath,
  postPrescription,
  pressDialogButton,
} from '../support/consolePage';
import { dropNextReply, openSection, recordRequests, test, UNREACHABLE_MESSAGE } from './fixtures';

const PRESCRIPTION = {
  regimen: 'CAPD, two exchanges',
  exchanges: [
    { time: '07:00', strengthPct: 1.5, fillMl: 2000 },
    { time: '22:00', strengthPct: 7.5, fillMl: 1500 },
  ],
  medications: [
    { name: 'Norvasc', genericName: 'amlodipine', dose: '5 mg', frequency: 'Daily', route: 'oral' },
  ],
};

test.describe('the form', () => {
  test.beforeEach(async ({ page, patient }) => {
    await openConsolePath(page, `patients/${patient.id}/care/new`);
    await page.getByLabel('Note').fill('Doing well');
  });

  for (const [type, label] of Object.entries({
    followup: 'Follow-up',
    assessment: 'Assessment',
    advice: 'Advice',
  })) {
    test(`posts a record of type ${type}`, async ({ page, patient }) => {
      await page.getByRole('radio', { name: label }).check();
      await getButton(page, `Post ${label.toLowerCase()}`).click();
      await expect(page.getByRole('region', { name: label })).toContainText('Doing well');
      expect(await patient.listItems('/care-records')).toMatchObject([
        { type, body: 'Doing well' },
      ]);
    });
  }

  test('previews the label of a medication as it is typed', async ({ page, server }) => {
    await importLabels(server.pool, [buildLabelRecord('AMLODIPINE BESYLATE')]);
    await page.getByRole('radio', { name: 'Prescription' }).check();
    await getButton(page, 'Add medication').click();
    await fillFields(page, { Name: 'Pressure tablet' });
    await expect(page.getByText('Label not available')).toBeVisible();
    await fillFields(page, { 'Generic name': 'amlodipine' });
    await expect(page.getByRole('button', { name: 'amlodipine besylate (oral)' })).toBeVisible();
  });

  test('leaves out prescription fields after a change of type', async ({ page, patient }) => {
    await page.getByRole('radio', { name: 'Prescription' }).check();
    await getButton(page, 'Add medication').click();
    await page.getByRole('radio', { name: 'Advice' }).check();
    await getButton(page, 'Post advice').click();
    await expect
      .poll(() => patient.listItems('/care-records'))
      .toMatchObject([{ medications: [] }]);
  });

  test('submits once on a double click', async ({ page }) => {
    const requests = recordRequests(page, 'POST', '/care-records');
    await getButton(page, 'Post follow-up').dblclick();
    await expect(page.getByText('Follow-up posted')).toBeVisible();
    expect(requests).toHaveLength(1);
  });

  test('stores one record when a lost reply is retried', async ({ page, patient }) => {
    await dropNextReply(page, '/care-records');
    await getButton(page, 'Post follow-up').click();
    await expect(page.getByText(UNREACHABLE_MESSAGE)).toBeVisible();
    await getButton(page, 'Post follow-up').click();
    await expect(page.getByText('Follow-up posted')).toBeVisible();
    expect(await patient.listItems('/care-records')).toHaveLength(1);
  });

  test('keeps its text when leaving is declined', async ({ page }) => {
    await openSection(page, 'Inbox');
    await pressDialogButton(page, 'Keep editing');
    await expect(page.getByLabel('Note')).toHaveValue('Doing well');
  });

  test('is left once discarding is confirmed', async ({ page }) => {
    await openSection(page, 'Inbox');
    await pressDialogButton(page, 'Discard');
    await expect(page).toHaveURL(/\/inbox$/);
  });

  test('asks before the tab is closed', async ({ page }) => {
    const [dialog] = await Promise.all([
      page.waitForEvent('dialog'),
      page.close({ runBeforeUnload: true }),
    ]);
    expect(dialog.type()).toBe('beforeunload');
    await dialog.dismiss();
  });
});

test('posts a prescription with its exchanges and medications', async ({ page, patient }) => {
  await postPrescription(page, patient.id, PRESCRIPTION);
  expect(await patient.listItems('/care-records')).toMatchObject([PRESCRIPTION]);
});

test.describe('with a current prescription', () => {
  test.beforeEach(async ({ page, clinic, patient }) => {
    await clinic.staff.post('/care-records', {
      ...PRESCRIPTION,
      type: 'prescription',
      patientId: patient.id,
    });
    await openConsolePath(page, `patients/${patient.id}/care`);
  });

  test('revises it as a new prescription', async ({ page, patient }) => {
    await page.getByRole('link', { name: 'Revise' }).click();
    await fillFields(page, { Dose: '10 mg' });
    await getButton(page, 'Post prescription').click();
    await expect(page.getByRole('region', { name: 'Earlier prescription' })).toContainText('5 mg');
    const [revised] = await patient.listItems('/care-records');
    expect(revised).toMatchObject({
      ...PRESCRIPTION,
      medications: [{ name: 'Norvasc', dose: '10 mg' }],
    });
  });

  test('copies it into a blank form', async ({ page }) => {
    await page.getByRole('link', { name: 'New care record' }).click();
    await page.getByLabel('Note').waitFor();
    await page.getByRole('radio', { name: 'Prescription' }).check();
    await getButton(page, 'Start from the current one').click();
    await expect(page.getByLabel('Dose')).toHaveValue('5 mg');
  });

  test('refuses two exchanges at one time', async ({ page }) => {
    await page.getByRole('link', { name: 'Revise' }).click();
    await fillFields(page.getByRole('group', { name: 'Exchange 2' }), { Time: '07:00' });
    await getButton(page, 'Post prescription').click();
    await expect(page.getByText('Each exchange needs its own time.')).toBeInViewport();
  });

  test('withdraws it from the patient', async ({ page, patient }) => {
    await getButton(page, 'Withdraw').click();
    await pressDialogButton(page, 'Withdraw');
    await expect(page.getByText('Withdrawn · Today')).toBeVisible();
    expect(await patient.listItems('/care-records')).toEqual([]);
  });
});
