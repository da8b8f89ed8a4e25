import { expect } from '@playwright/test';
import { buildExchange, buildLab, buildVitals, getTimeHoursAgo } from '../../support/inputs';
import { test } from '../support/appFixtures';
import {
  fillFields,
  fillLabRow,
  getButton,
  getField,
  getRadio,
  getText,
  logVitals,
  openMePage,
  openRecords,
  pickDate,
  saveForm,
  tapButton,
  tapDialogButton,
  tapRadio,
} from '../support/appPage';

const getClockTimeHoursAgo = (hours) => getTimeHoursAgo(hours).slice(11, 16);

test('a routine exchange takes exactly three taps and one number', async ({
  openApp,
  clinic,
  patient,
}) => {
  await clinic.staff.post('/care-records', {
    patientId: patient.id,
    type: 'prescription',
    exchanges: [
      { time: getClockTimeHoursAgo(5), strengthPct: 2.5, fillMl: 2200 },
      { time: getClockTimeHoursAgo(0), strengthPct: 1.5, fillMl: 2000 },
    ],
  });
  const app = await openApp(patient);
  await app.evaluate(() => {
    window.gestures = [];
    for (const type of ['touchend', 'scroll'])
      document.addEventListener(type, () => window.gestures.push(type), true);
  });

  await tapButton(app, '+ Exchange');
  await expect(getField(app, 'Drain')).toBeFocused();
  await app.keyboard.type('2400');
  await tapRadio(app, 'Clear');
  await saveForm(app);

  expect(await app.evaluate(() => window.gestures)).toEqual(['touchend', 'touchend', 'touchend']);
  await expect
    .poll(() => patient.listItems('/exchanges'))
    .toMatchObject([{ strengthPct: 2.5, fillMl: 2200, drainMl: 2400, effluent: 'clear' }]);
});

test('without a prescription, bag and fill follow habit, and drain and effluent stay empty', async ({
  openApp,
  patient,
}) => {
  await patient.post(
    '/exchanges',
    buildExchange({ startedAt: getTimeHoursAgo(24), strengthPct: 7.5, fillMl: 1500 })
  );
  await patient.post('/exchanges', buildExchange({ startedAt: getTimeHoursAgo(6) }));
  const app = await openApp(patient);
  await tapButton(app, '+ Exchange');

  await expect(getField(app, 'Fill')).toHaveValue('1500');
  await expect(getField(app, 'Drain')).toHaveValue('');
  await expect(app.getByRole('radio', { checked: true })).toHaveText([
    'Other bag',
    'Icodextrin 7.5%',
  ]);
});

test('a double tap on Save saves once', async ({ app, patient }) => {
  await tapButton(app, '+ Vitals');
  await fillFields(app, { Pulse: '72' });
  await getButton(app, 'Save').evaluate((button) => [button.click(), button.click()]);
  await logVitals(app, { Pulse: '80' });
  await expect
    .poll(async () => (await patient.listItems('/vitals')).map(({ pulse }) => pulse).sort())
    .toEqual([72, 80]);
});

test('leaving a half-filled form asks first', async ({ app }) => {
  await tapButton(app, '+ Vitals');
  await fillFields(app, { Pulse: '72' });
  await tapButton(app, 'Back');
  await tapDialogButton(app, 'Keep editing');
  await expect(getField(app, 'Pulse')).toHaveValue('72');
});

test('focus moves from field to field in Vitals', async ({ app, patient }) => {
  await tapButton(app, '+ Vitals');
  for (const [label, text] of Object.entries({
    Systolic: '128',
    Diastolic: '82',
    Pulse: '70',
    Weight: '61\n',
    Temperature: '36.8',
  })) {
    await expect(getField(app, label)).toBeFocused();
    await app.keyboard.type(text);
  }
  await saveForm(app);
  await expect
    .poll(() => patient.listItems('/vitals'))
    .toMatchObject([{ systolic: 128, diastolic: 82, pulse: 70, weightKg: 61, tempC: 36.8 }]);
});

test('a weight with a decimal comma raises its alert', async ({ app }) => {
  await logVitals(app, { Weight: '62,5' });
  await expect(getButton(app, /^Weight is high Open 62.5 kg/)).toBeVisible();
});

test('an unlikely drain asks once before it saves', async ({ app, patient }) => {
  await tapButton(app, '+ Exchange');
  await fillFields(app, { Fill: '2000', Drain: '215' });
  await tapRadio(app, '1.5%');
  await tapRadio(app, 'Clear');
  await tapButton(app, 'Save');
  await expect(app.getByRole('dialog')).toContainText(
    'A drain of 215 mL is far from the fill of 2000 mL.'
  );
  await tapDialogButton(app, 'Yes, save it');
  await expect.poll(() => patient.listItems('/exchanges')).toMatchObject([{ ufMl: -1785 }]);
});

test('cloudy effluent chosen offline says that the clinic has not received it', async ({ app }) => {
  await app.context().setOffline(true);
  await tapButton(app, '+ Exchange');
  await tapRadio(app, 'Cloudy');
  await expect(getText(app, 'your clinic has not received this')).toBeVisible();
  await expect(getButton(app, 'Call clinic')).toBeVisible();
});

test('a back-dated time gets the UTC offset of its own day', async ({ openApp, patient }) => {
  const app = await openApp(patient, { timezoneId: 'Europe/Madrid' });
  for (const day of ['2026-01-15', '2026-07-15']) {
    await tapButton(app, '+ Vitals');
    await fillFields(app, { Pulse: '72' });
    await pickDate(app, 'Date', day);
    await pickDate(app, 'Time', '06:30');
    await saveForm(app);
  }
  await expect
    .poll(() => patient.listItems('/vitals'))
    .toMatchObject([
      { takenAt: '2026-07-15T06:30:00+02:00' },
      { takenAt: '2026-01-15T06:30:00+01:00' },
    ]);
});

test('an edit shows in the list', async ({ app, patient }) => {
  await patient.post('/exchanges', buildExchange());
  await openRecords(app, 'Dialysis');
  await tapButton(app, /2150 out/);
  await tapButton(app, 'Edit');
  await fillFields(app, { Drain: '2.300' });
  await saveForm(app);
  await tapButton(app, 'Back');
  await expect(getButton(app, /\+300 mL removed/)).toBeVisible();
});

test('several lab rows are saved, each in the unit last used for its test', async ({
  openApp,
  patient,
}) => {
  await patient.post('/labs', buildLab({ test: 'hemoglobin', value: 11, unit: 'g/dL' }));
  const app = await openApp(patient);
  await tapButton(app, '+ Lab');
  await fillLabRow(app, 'Hemoglobin', '9,5');
  await tapButton(app, 'Add another test');
  await fillLabRow(app, 'Potassium', '4.1');
  await saveForm(app);

  await expect(getButton(app, /^Hemoglobin is low Open 9.5 g\/dL/)).toBeVisible();
  await expect.poll(() => patient.listItems('/labs')).toHaveLength(3);
});

test('an "other" lab that names a listed test is steered to it', async ({ app }) => {
  await tapButton(app, '+ Lab');
  await fillLabRow(app, 'Other', '6.1');
  await fillFields(app, { 'Name of the test': 'K' });
  await tapButton(app, 'Use Potassium');
  await saveForm(app);
  await expect(getButton(app, /^Potassium is high/)).toBeVisible();
});

test('pounds and Fahrenheit are stored as kilograms and Celsius', async ({ app, patient }) => {
  await openMePage(app, 'Units');
  await tapRadio(app, 'lb');
  await tapRadio(app, '°F');
  await tapButton(app, 'Back');
  await logVitals(app, { 'Weight, lb': '132', 'Temperature, °F': '100.4' });
  await expect
    .poll(() => patient.listItems('/vitals'))
    .toMatchObject([{ weightKg: 59.8742, tempC: 38 }]);
});

test('the bag strengths are those printed on the bags', async ({ openApp, patient }) => {
  await patient.patch('/me', { units: { bagLabels: 'uk' } });
  const app = await openApp(patient);
  await tapButton(app, '+ Exchange');
  await expect(getRadio(app, /%$/)).toHaveText(['1.36%', '2.27%', '3.86%']);
});

test('saving a record unchanged changes nothing, in other units too', async ({
  openApp,
  patient,
}) => {
  await patient.patch('/me', { units: { weight: 'lb' } });
  const record = await patient.post('/vitals', buildVitals({ weightKg: 61.37 }));
  const app = await openApp(patient);
  await openRecords(app, 'Vitals');
  await tapButton(app, /135.3 lb/);
  await tapButton(app, 'Edit');
  await saveForm(app);
  await tapButton(app, 'Back');

  // The outbox is sent in order, so any write of the first record precedes this one.
  await logVitals(app, { Pulse: '72' });
  await expect.poll(() => patient.listItems('/vitals')).toHaveLength(2);
  expect(await patient.get(`/vitals/${record.id}`)).toEqual(record);
});

test('an untouched form takes the current time when the app returns', async ({ app }) => {
  await app.context().setOffline(true);
  await app.clock.setSystemTime('2026-03-10T07:00Z');
  await tapButton(app, '+ Exchange');
  await expect(getButton(app, 'Time: 7:00 am')).toBeVisible();

  await app.clock.setSystemTime('2026-03-10T12:00Z');
  await app.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(getButton(app, 'Time: 12:00 pm')).toBeVisible();
});

test('an unlikely dry weight asks before it saves', async ({ app }) => {
  await openMePage(app, 'Ann Lee');
  await fillFields(app, { 'Dry weight': '160' });
  await tapButton(app, 'Save');
  await expect(app.getByRole('dialog')).toContainText('160 kg is a big change from 60 kg.');
});

test('a patient who signs in by e-mail can give the clinic a number to call', async ({
  app,
  clinic,
}) => {
  await openMePage(app, 'Ann Lee');
  await fillFields(app, { 'Phone number': '020 7946 0123' });
  await saveForm(app);
  expect(await clinic.staff.listItems('/patients')).toMatchObject([{ phone: '020 7946 0123' }]);
});
