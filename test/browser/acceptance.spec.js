import { expect } from '@playwright/test';
import { buildExchange, buildVitals, createEmailAddress, getTimeHoursAgo } from '../support/inputs';
import { buildLabelRecord, importLabels } from '../support/labelFiles';
import { test } from './support/appFixtures';
import {
  fillFields,
  getButton,
  getField,
  getText,
  listCacheKeys,
  logExchange,
  logVitals,
  openMePage,
  openRecords,
  openTab,
  pickDate,
  saveForm,
  sendMessage,
  signIn,
  tapButton,
  tapDialogButton,
  tapRadio,
} from './support/appPage';
import {
  changeLimits,
  linkMachine,
  postPrescription,
  pressDialogButton,
  replyInInbox,
} from './support/consolePage';

const WRITE_CONTROLS = /^(\+ |Add (vitals|exchange|lab)|Edit|Delete|Acknowledge)/;

test('acceptance 1: a new patient registers and sees an empty Home', async ({
  openApp,
  server,
  clinic,
}) => {
  const app = await openApp();
  await signIn(app, server, createEmailAddress());
  await tapButton(app, /^Patient/);
  await fillFields(app, {
    'Your name': 'Ann Lee',
    'Dry weight': '60',
    'Clinic code': clinic.joinCode.toLowerCase(),
  });
  await pickDate(app, 'Birth date', '1956-04-12');
  await pickDate(app, 'Dialysis start date', '2024-02-01');
  await tapRadio(app, 'Female');
  await tapRadio(app, /^CAPD/);
  await saveForm(app);

  await expect(getText(app, 'No records yet — add your first exchange')).toBeVisible();
  await openRecords(app, 'Dialysis');
  await expect(getText(app, 'No exchanges yet')).toBeVisible();
});

test('acceptance 2: fill 2000 and drain 2150 show UF +150 and are listed', async ({
  app,
  patient,
}) => {
  await tapButton(app, '+ Exchange');
  await fillFields(app, { Fill: '2000', Drain: '2150' });
  await expect(getText(app, '+150 mL removed')).toBeVisible();
  await tapRadio(app, 'Clear');
  await tapRadio(app, '1.5%');
  await saveForm(app);

  await openRecords(app, 'Dialysis');
  await expect(getButton(app, /\+150 mL removed.*2000 in, 2150 out/)).toBeVisible();
  await expect.poll(() => patient.listItems('/exchanges')).toMatchObject([{ ufMl: 150 }]);
});

test('acceptance 3: a weight of 62.5 opens an alert and a push notice', async ({ app }) => {
  await logVitals(app, { Weight: '62.5' });
  await tapButton(app, /^New Cleartide alert/);

  await expect(app.getByRole('heading', { name: 'Alerts' })).toBeVisible();
  await expect(getButton(app, /^Weight is high Open 62.5 kg/)).toBeVisible();
});

test('acceptance 4: cloudy effluent puts an urgent alert at the top of Home', async ({ app }) => {
  await logExchange(app, { effluent: 'Cloudy' });

  const urgentCard = await getButton(app, /^Urgent .*Cloudy effluent/).boundingBox();
  const greeting = await app.getByRole('heading', { name: 'Ann Lee' }).boundingBox();
  expect(urgentCard.y).toBeLessThan(greeting.y);
});

test('acceptance 5: 120 over 130 is blocked on the diastolic field', async ({ app, patient }) => {
  await tapButton(app, '+ Vitals');
  await fillFields(app, { Systolic: '120', Diastolic: '130' });
  await tapButton(app, 'Save');

  const diastolicField = getField(app, 'Diastolic').locator('../..');
  await expect(diastolicField.getByRole('alert')).toHaveText(
    'Diastolic must be lower than systolic.'
  );
  expect(await patient.listItems('/vitals')).toEqual([]);
});

for (const isReloaded of [false, true]) {
  test(`acceptance 6: offline vitals are pending until they sync${isReloaded ? ', across a reload' : ''}`, async ({
    app,
    patient,
  }) => {
    await app.context().setOffline(true);
    await logVitals(app, { Pulse: '72' });
    if (isReloaded) await app.reload();
    await openRecords(app, 'Vitals');
    await expect(getText(app, 'Offline — alerts will check after sync')).toBeVisible();
    await expect(getButton(app, /72 bpm/)).toContainText('Pending');

    await app.context().setOffline(false);
    await expect(getButton(app, /72 bpm/)).not.toContainText('Pending');
    expect(await patient.listItems('/vitals')).toMatchObject([{ pulse: 72 }]);
  });
}

test('acceptance 7: an invited relative sees the records without write controls', async ({
  app,
  openApp,
  server,
  patient,
}) => {
  await patient.post('/vitals', buildVitals({ weightKg: 62.5 }));
  await openMePage(app, 'Family');
  await tapButton(app, 'Invite a family member');
  const inviteCode = await getText(app, /^[A-Z0-9]{6}$/).textContent();

  const relativeApp = await openApp();
  await signIn(relativeApp, server, createEmailAddress());
  await tapButton(relativeApp, /^Family/);
  await fillFields(relativeApp, {
    'Invite code': inviteCode,
    'Your name': 'Ben Lee',
    Relationship: 'Son',
  });
  await tapButton(relativeApp, 'Link');

  await expect(getText(app, 'Ben Lee is now linked to you')).toBeVisible();
  await expect(getButton(relativeApp, /^Weight is high/)).toBeVisible();
  await expect(getButton(relativeApp, WRITE_CONTROLS)).toHaveCount(0);
  await openRecords(relativeApp, 'Vitals');
  await expect(getButton(relativeApp, WRITE_CONTROLS)).toHaveCount(0);
  await tapButton(relativeApp, /62.5 kg/);
  await expect(getText(relativeApp, 'In the clinic record')).toBeVisible();
  await expect(getButton(relativeApp, WRITE_CONTROLS)).toHaveCount(0);
});

test('acceptance 8: a revoked relative sees "Access removed" on Link Patient', async ({
  app,
  openApp,
  server,
  patient,
}) => {
  const relativeApp = await openApp(await server.createRelative(patient));
  await openMePage(app, 'Family');
  await tapButton(app, 'Remove access: Ben Lee');
  await tapDialogButton(app, 'Remove access');

  await expect(getText(relativeApp, 'Access removed')).toBeVisible();
  await expect(getText(relativeApp, 'Link Patient')).toBeVisible();
  expect(
    (await listCacheKeys(relativeApp)).filter((key) => !/user|formatVersion/.test(key))
  ).toEqual([]);
});

test('acceptance 9: a prescription from the console opens its labels', async ({
  app,
  consolePage,
  server,
  patient,
}) => {
  await importLabels(server.pool, [buildLabelRecord('AMLODIPINE BESYLATE')]);
  await openTab(app, 'Care');
  await expect(getText(app, 'Your care team has not posted yet')).toBeVisible();
  await postPrescription(consolePage, patient.id, {
    regimen: 'Four exchanges a day',
    medications: [
      { name: 'Amlodipine', dose: '5 mg', frequency: 'Daily' },
      { name: 'Calcitriol', dose: '0.25 µg', frequency: 'Daily' },
    ],
  });

  await tapButton(app, /^Current prescription New/);
  await tapButton(app, /^Amlodipine/);
  await expect(getText(app, 'Test text for AMLODIPINE BESYLATE.')).toBeVisible();
  await tapButton(app, 'Back');
  await tapButton(app, /^Calcitriol/);
  await expect(getText(app, 'Label not available')).toBeVisible();
});

test('acceptance 10: an offline message waits, is sent, and gets a live reply', async ({
  app,
  consolePage,
  patient,
}) => {
  await openTab(app, 'Consult');
  await app.context().setOffline(true);
  await sendMessage(app, 'My drain was slow today.');
  await expect(getText(app, 'waiting', { exact: true })).toBeVisible();

  await app.context().setOffline(false);
  await expect(getText(app, 'sent', { exact: true })).toBeVisible();

  await replyInInbox(consolePage, patient.id, 'Try standing up while you drain.');
  await expect(getText(app, 'Try standing up while you drain.')).toBeVisible();
  await expect(getText(app, 'read', { exact: true })).toBeVisible();
});

test('acceptance 11: a machine upload has the Machine badge and cannot be edited', async ({
  app,
  consolePage,
  clinic,
  patient,
}) => {
  await linkMachine(consolePage, patient.id, 'HC-1001');
  await openRecords(app, 'Dialysis');
  await clinic.machine.post('/ingest/sessions', {
    machineSerial: 'HC-1001',
    startedAt: getTimeHoursAgo(9),
    fillMl: 10_000,
    drainMl: 11_166,
  });

  await tapButton(app, /Machine \+1166 mL removed/);
  await expect(getText(app, 'It cannot be edited or deleted.')).toBeVisible();
  await expect(getButton(app, WRITE_CONTROLS)).toHaveCount(0);
});

test('acceptance 12: deleting the weight record resolves its alert', async ({ app }) => {
  await logVitals(app, { Weight: '62.5' });
  await tapButton(app, 'Alerts, 1 open');
  await tapButton(app, /^Weight is high Open/);
  await tapButton(app, 'Delete');
  await tapDialogButton(app, 'Delete');

  await expect(getButton(app, /^Weight is high Resolved.*Record deleted/)).toBeVisible();
});

test('a limit changed in the console opens and resolves the alert on the phone', async ({
  app,
  consolePage,
  patient,
}) => {
  await patient.post('/vitals', buildVitals({ systolic: 150 }));
  await changeLimits(consolePage, patient.id, 'Systolic', { high: 140 });
  await expect(getButton(app, /^Systolic is high Open/)).toBeVisible();

  await changeLimits(consolePage, patient.id, 'Systolic', { high: 155 });
  await expect(getButton(app, 'Alerts, 0 open')).toBeVisible();
});

test('the urgent card names a reviewer only once a nurse has reviewed it', async ({
  app,
  consolePage,
  patient,
}) => {
  await patient.post('/exchanges', buildExchange({ effluent: 'cloudy' }));
  await expect(getText(app, 'The care team has not reviewed this yet.')).toBeVisible();

  await consolePage.getByRole('button', { name: 'Mark reviewed' }).click();
  await pressDialogButton(consolePage, 'Mark reviewed');
  await expect(getText(app, 'Reviewed by Nurse Okafor.')).toBeVisible();
});
