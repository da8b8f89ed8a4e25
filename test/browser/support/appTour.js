import { randomUUID } from 'node:crypto';
import { i18n } from './appI18n';
import {
  buildExchange,
  buildLab,
  buildVitals,
  createEmailAddress,
  getTimeHoursAgo,
} from '../../support/inputs';
import { buildLabelRecord, importLabels } from '../../support/labelFiles';
import { uploadPhoto } from '../../support/photos';
import { getText, signIn } from './appPage';

const ARTICLE_TITLE = 'Cloudy fluid: act at once';

/** Gives a patient something to show on every screen, with the widest numbers that occur. */
export async function fillPatientHistory({ server, clinic: { staff, machine }, patient }) {
  const patientId = patient.id;
  const photoFileId = await uploadPhoto(patient);
  await server.createRelative(patient);
  await patient.post('/family/invite');
  await staff.put(`/patients/${patientId}/machine`, { machineSerial: 'HC-1001' });
  await machine.post('/ingest/sessions', {
    machineSerial: 'HC-1001',
    startedAt: getTimeHoursAgo(0.01),
    fillMl: 10_000,
    drainMl: 11_166,
  });
  await patient.post(
    '/exchanges',
    buildExchange({ effluent: 'cloudy', strengthPct: 7.5, notes: 'Slow drain' })
  );
  await patient.post(
    '/vitals',
    buildVitals({
      systolic: 188,
      diastolic: 100,
      pulse: 104,
      weightKg: 61.85,
      tempC: 37.2,
      urineMl: 1250,
      glucoseMmol: 10.4,
    })
  );
  await patient.post(
    '/labs',
    buildLab({
      sampledOn: getTimeHoursAgo(48).slice(0, 10),
      test: 'creatinine',
      value: 1088,
      unit: 'µmol/L',
      photoFileId,
    })
  );
  await importLabels(server.pool, [
    buildLabelRecord('FUROSEMIDE', { boxed_warning: ['Test warning.'] }),
  ]);
  await staff.post('/care-records', {
    patientId,
    type: 'prescription',
    regimen: 'Four exchanges a day',
    exchanges: ['07:00', '12:00', '17:00', '22:00'].map((time) => ({
      time,
      strengthPct: 4.25,
      fillMl: 2000,
    })),
    medications: [{ name: 'Furosemide', dose: '80 mg', frequency: 'Daily' }],
  });
  await patient.post('/messages', {
    id: randomUUID(),
    text: 'Is this normal?',
    imageFileId: photoFileId,
  });
  await staff.post('/messages', { id: randomUUID(), patientId, text: 'Please come in today.' });
  const article = (await staff.listItems('/articles')).find(({ title }) => title === ARTICLE_TITLE);
  await staff.put(`/articles/${article.id}/published`, { published: true });
}

function createTourActions(page, language, inspectScreen) {
  const t = i18n.getFixedT(language);
  const tapControl = (role, name) => page.getByRole(role, { name }).last().tap();
  const goBack = () => page.getByRole('button', { name: t('common.back'), exact: true }).tap();

  /** Taps a control and inspects the screen that results. */
  async function visitScreen(role, name) {
    await tapControl(role, name);
    await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
    await inspectScreen(name);
  }

  async function visitAndReturn(buttonName) {
    await visitScreen('button', buttonName);
    await goBack();
  }
  return { t, tapControl, goBack, visitScreen, visitAndReturn };
}

/** Opens every screen before Home and calls `inspectScreen(name)` on each. */
export async function tourOnboarding(page, server, language, inspectScreen) {
  const { t, tapControl, goBack, visitScreen, visitAndReturn } = createTourActions(
    page,
    language,
    inspectScreen
  );
  await visitScreen('button', t('auth.sendCode'));
  await visitScreen('button', t('me.language'));
  await tapControl('button', t('common.cancel'));

  const email = createEmailAddress();
  await page.getByRole('textbox').fill(email);
  await tapControl('button', t('auth.sendCode'));
  await page.getByRole('textbox', { name: t('auth.code') }).fill('1234');
  await inspectScreen('code');
  await goBack();

  await signIn(page, server, email);
  await getText(page, t('role.title')).waitFor();
  await inspectScreen('role');
  await visitAndReturn(t('role.familyDescription'));
  await visitScreen('button', t('role.patientDescription'));
  await visitScreen('button', t('common.save'));
}

/** Opens every screen of a patient from `fillPatientHistory` and calls `inspectScreen(name)` on each. */
export async function tourMainScreens(page, language, inspectScreen) {
  const { t, tapControl, goBack, visitScreen, visitAndReturn } = createTourActions(
    page,
    language,
    inspectScreen
  );
  await visitScreen('tab', t('tabs.Home'));
  await visitAndReturn(t('home.alertsButton', { openCount: 2 }));
  await visitScreen('button', t('records.quickAdd.labs'));
  await visitScreen('button', t('lab.chooseTest'));
  await tapControl('button', t('common.cancel'));
  await visitScreen('button', t('photo.add'));
  await tapControl('button', t('common.cancel'));
  await goBack();

  await tapControl('tab', t('tabs.Records'));
  for (const [kind, rowText] of Object.entries({
    vitals: '188/100',
    exchanges: '2150',
    labs: '1088',
  })) {
    await visitScreen('radio', t(`records.kind.${kind}`));
    await visitScreen('button', rowText);
    await visitAndReturn(t('common.edit'));
    if (kind === 'labs') {
      await visitScreen('button', t('lab.photo'));
      await tapControl('button', t('common.close'));
    }
    await goBack();
  }

  await visitScreen('tab', t('tabs.Care'));
  await visitScreen('button', t('care.currentPrescription'));
  await visitAndReturn('Furosemide');
  await goBack();
  await visitScreen('tab', t('tabs.Consult'));
  await visitScreen('tab', t('tabs.Articles'));
  await visitAndReturn(ARTICLE_TITLE);

  await visitScreen('tab', t('tabs.Me'));
  for (const name of [
    'Ann Lee',
    'Ben Lee',
    t('report.title'),
    t('notifications.title'),
    t('units.title'),
    t('data.title'),
  ]) {
    await visitAndReturn(name);
  }

  await page.context().setOffline(true);
  await tapControl('tab', t('tabs.Home'));
  await tapControl('button', t('records.quickAdd.vitals'));
  await page.getByRole('textbox', { name: t('measure.pulse') }).fill('72');
  await visitScreen('button', t('common.back'));
  await tapControl('button', t('form.keepEditing'));
  await tapControl('button', t('common.save'));
  await visitScreen('button', t('unsent.waitingCount', { count: 1 }));
}
