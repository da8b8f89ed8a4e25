import { expect } from '@playwright/test';
import { buildVitals } from '../../support/inputs';
import {
  changeDryWeight,
  changeLimits,
  fillFields,
  getButton,
  openConsolePath,
  pressDialogButton,
} from '../support/consolePage';
import { test } from './fixtures';

async function getThreshold(patient, metric) {
  return (await patient.get('/profile')).thresholds.find(
    (threshold) => threshold.metric === metric
  );
}

test('a lowered limit opens an alert for the latest reading', async ({ page, patient }) => {
  await patient.post('/vitals', buildVitals({ systolic: 150, diastolic: 80 }));
  await changeLimits(page, patient.id, 'Systolic', { high: 140 });
  expect(await patient.listItems('/alerts')).toMatchObject([
    { metric: 'systolic', limit: 140, state: 'open' },
  ]);
});

test('reads a decimal comma and an empty side', async ({ page, patient }) => {
  await changeLimits(page, patient.id, 'Potassium', { low: '', high: '5,8' });
  expect(await getThreshold(patient, 'potassium')).toMatchObject({ low: null, high: 5.8 });
});

test('reads signed and grouped millilitres', async ({ page, patient }) => {
  await changeLimits(page, patient.id, 'Daily UF', { low: '−200', high: '2,500' });
  expect(await getThreshold(patient, 'dailyUf')).toMatchObject({ low: -200, high: 2500 });
});

test('refuses a limit typed in another unit', async ({ page, patient }) => {
  await openConsolePath(page, `patients/${patient.id}/limits`);
  await getButton(page, 'Edit Hemoglobin limits').click();
  await fillFields(page, { 'Low limit': 10 });
  await pressDialogButton(page, 'Save limits');
  await expect(page.getByLabel('Low limit')).toHaveAccessibleDescription(
    /Enter a value from 30 to 220/
  );
});

test('resets a changed limit to the default shown beside it', async ({ page, patient }) => {
  await changeLimits(page, patient.id, 'Diastolic', { high: 95 });
  await expect(page.getByRole('row', { name: 'Diastolic' })).toContainText(
    /Above 95 mmHg.*Above 100 mmHg/
  );
  await getButton(page, 'Reset Diastolic limits').click();
  await pressDialogButton(page, 'Reset to default');
  await expect
    .poll(() => getThreshold(patient, 'diastolic'))
    .toMatchObject({ high: 100, setBy: 'default' });
});

test('sets the dry weight', async ({ page, patient }) => {
  await changeDryWeight(page, patient.id, '62,4');
  expect(await patient.get('/profile')).toMatchObject({
    dryWeightKg: 62.4,
    dryWeightSetBy: 'clinic',
  });
});

test('asks before saving an unlikely change of dry weight', async ({ page, patient }) => {
  await openConsolePath(page, `patients/${patient.id}/limits`);
  await getButton(page, 'Change dry weight').click();
  await fillFields(page, { 'Dry weight': 160 });
  await pressDialogButton(page, 'Save dry weight');
  await expect(page.getByText('160 kg is a big change from 60 kg.')).toBeVisible();
});
