import { expect } from '@playwright/test';
import { test } from '../support/appFixtures';
import { getButton, openMePage, tapButton } from '../support/appPage';

const HOUR_MS = 3_600_000;

test('a reminder works offline and keeps its clock time when the clocks change', async ({
  openApp,
  clinic,
  patient,
}) => {
  const exchanges = [{ time: '07:00', strengthPct: 1.5, fillMl: 2000 }];
  await clinic.staff.post('/care-records', {
    patientId: patient.id,
    type: 'prescription',
    exchanges,
  });
  const app = await openApp(patient, { timezoneId: 'Europe/Madrid' });
  await app.context().setOffline(true);
  // Madrid's clocks go back that night, so 07:00 is ten hours after 22:00.
  await app.clock.install({ time: '2026-10-24T22:00+02:00' });
  await openMePage(app, 'Notifications');
  await app.getByRole('switch', { name: 'Exchange reminders' }).tap();

  const reminder = /Your 7:00 am exchange is due/;
  await app.clock.fastForward(9.5 * HOUR_MS);
  await expect(getButton(app, reminder)).toHaveCount(0);
  await app.clock.fastForward(0.5 * HOUR_MS);
  await tapButton(app, reminder);
  await expect(app.getByRole('heading', { name: 'Add exchange' })).toBeVisible();
});
