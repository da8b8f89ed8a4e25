import { expect } from '@playwright/test';
import sharp from 'sharp';
import { buildLab } from '../../support/inputs';
import { createImage, uploadPhoto } from '../../support/photos';
import { test } from '../support/appFixtures';
import {
  attachPhoto,
  fillLabRow,
  getButton,
  openRecords,
  openTab,
  saveForm,
  sendMessage,
  tapButton,
  tapDialogButton,
} from '../support/appPage';

const createCameraPhoto = () => createImage({ width: 3000, height: 4000 }).jpeg().toBuffer();

async function saveLabWithPhoto(app) {
  await tapButton(app, '+ Lab');
  await fillLabRow(app, 'Potassium', '6.5');
  await attachPhoto(app, await createCameraPhoto());
  await saveForm(app);
}

test('a lab photo taken offline survives a restart and is uploaded resized', async ({
  app,
  patient,
}) => {
  await app.context().setOffline(true);
  await saveLabWithPhoto(app);
  await app.reload();
  await app.context().setOffline(false);

  await expect
    .poll(() => patient.listItems('/labs'))
    .toMatchObject([{ photoFileId: expect.any(String) }]);
  const [{ photoFileId }] = await patient.listItems('/labs');
  expect(await sharp(await patient.get(`/files/${photoFileId}`)).metadata()).toMatchObject({
    width: 1650,
    height: 2200,
  });
});

test('a failing photo does not hold back its lab value', async ({ app, server }) => {
  await app.route(`${server.url}/files*`, (route) => route.abort());
  await saveLabWithPhoto(app);
  await expect(getButton(app, /^Potassium is high/)).toBeVisible();
});

test('a stored lab photo opens full screen and zooms', async ({ app, patient }) => {
  await patient.post('/labs', buildLab({ photoFileId: await uploadPhoto(patient) }));
  await openRecords(app, 'Labs');
  await tapButton(app, /^Potassium/);
  await expect(app.getByAltText('Lab report')).toBeVisible();
  await tapButton(app, 'Lab report: view full screen');
  await tapDialogButton(app, 'Zoom in');

  const photo = app.getByRole('dialog').getByAltText('Lab report');
  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBe(2 * app.viewportSize().width);
});

test('a denied camera explains why and links to settings', async ({ openApp, patient }) => {
  const app = await openApp(patient, { settings: { deniedPermissions: ['camera'] } });
  await tapButton(app, '+ Lab');
  await tapButton(app, 'Add a photo');
  await tapDialogButton(app, 'Take a photo');
  await expect(app.getByRole('alert')).toContainText('not allowed to use the camera');
  await expect(getButton(app, 'Open settings')).toBeVisible();
});

test('chat messages and their photo survive a restart and arrive in order', async ({
  app,
  patient,
}) => {
  await openTab(app, 'Consult');
  await app.context().setOffline(true);
  await attachPhoto(app, await createCameraPhoto());
  await sendMessage(app, 'First');
  await sendMessage(app, 'Second');
  await app.reload();
  await app.context().setOffline(false);

  await expect
    .poll(() => patient.listItems('/messages'))
    .toMatchObject([
      { text: 'Second', imageFileId: null },
      { text: 'First', imageFileId: expect.any(String) },
    ]);
});
