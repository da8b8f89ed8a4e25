import { expect } from '@playwright/test';
import { createImage, uploadPhoto } from '../../support/photos';
import {
  getButton,
  openConsolePath,
  pressDialogButton,
  replyInInbox,
} from '../support/consolePage';
import {
  dropNextReply,
  openSection,
  raiseWeightAlert,
  sendMessage,
  setTabVisibility,
  test,
} from './fixtures';

/** Several times the delay after which the console reports a message as read. */
const RECEIPT_TIMEOUT_MS = 2500;

const getComposer = (page) => page.getByRole('textbox', { name: 'Message' });
const getNewestState = async (patient) => (await patient.listItems('/messages'))[0].state;

async function sendNumberedMessages(sender, count, fields) {
  for (let number = 1; number <= count; number += 1)
    await sendMessage(sender, `Message ${number}.`, fields);
}

function attachFile(page, buffer) {
  return page
    .locator('input[type=file]')
    .setInputFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

test('lists threads live, longest wait first', async ({ page, server, clinic, patient }) => {
  await openSection(page, 'Inbox');
  await sendMessage(await server.createPatient(clinic, { displayName: 'Zed Ray' }), 'First');
  await sendMessage(patient, 'Second');
  await expect(
    page.getByRole('navigation', { name: 'Conversations' }).getByRole('link')
  ).toHaveText([/Zed Ray/, /Ann Lee/]);
});

test('shows when the patient has read a reply', async ({ page, patient }) => {
  await replyInInbox(page, patient.id, 'Please call us');
  const [reply] = await patient.listItems('/messages');
  await expect(page.getByRole('article')).toContainText('Sent');
  await patient.post('/messages/read', { messageId: reply.id });
  await expect(page.getByRole('article')).toContainText('Read');
});

test('loads older messages', async ({ page, clinic, patient }) => {
  await sendNumberedMessages(clinic.staff, 55, { patientId: patient.id });
  await openConsolePath(page, `inbox/${patient.id}`);
  await expect(page.getByRole('log').getByText('Message 55.')).toBeInViewport();
  await getButton(page, 'Show older messages').click();
  await expect(page.getByRole('article')).toHaveCount(55);
});

test('opens at the oldest unread message and leaves those off screen unread', async ({
  page,
  patient,
}) => {
  await sendNumberedMessages(patient, 55);
  await openConsolePath(page, `inbox/${patient.id}`);
  await expect(page.getByRole('log').getByText('Message 1.')).toBeInViewport();
  await expect(page.getByRole('button', { name: /^4\d unread messages$/ })).toBeVisible();
  expect(await getNewestState(patient)).toBe('sent');
});

test.describe('an open thread', () => {
  test.beforeEach(async ({ page, patient }) => {
    await openConsolePath(page, `inbox/${patient.id}`);
    await getComposer(page).waitFor();
  });

  test("has the patient's latest figures beside it", async ({ page, patient }) => {
    await raiseWeightAlert(patient);
    await expect(page.getByRole('list', { name: 'Latest figures' })).toContainText(
      '2.5 kg above dry weight'
    );
  });

  test("marks a relative's message as family", async ({ page, server, patient }) => {
    await sendMessage(await server.createRelative(patient), 'Hello', { patientId: patient.id });
    await expect(page.getByRole('article')).toContainText('Ben Lee (family)');
  });

  test('marks a message read only once the tab is visible', async ({ page, patient }) => {
    await setTabVisibility(page, 'hidden');
    await sendMessage(patient, 'Hello');
    await page.getByRole('article').waitFor();
    await page.waitForTimeout(RECEIPT_TIMEOUT_MS);
    expect(await getNewestState(patient)).toBe('sent');
    await setTabVisibility(page, 'visible');
    await expect.poll(() => getNewestState(patient)).toBe('read');
  });

  test('leaves the worklist when no reply is needed', async ({ page, clinic, patient }) => {
    await sendMessage(patient, 'Thank you');
    await getButton(page, 'No reply needed').click();
    await expect.poll(() => clinic.staff.listItems('/worklist')).toEqual([]);
  });

  test('keeps the text of a failed send, and delivers it once', async ({ page, patient }) => {
    await dropNextReply(page, '/messages');
    await getComposer(page).fill('Please call us');
    await getButton(page, 'Send').click();
    await expect(page.getByText('Not sent.')).toBeVisible();
    await expect(getComposer(page)).toHaveValue('Please call us');
    await getButton(page, 'Send').click();
    await expect(getComposer(page)).toHaveValue('');
    expect(await patient.listItems('/messages')).toHaveLength(1);
  });

  test('does not carry a draft over to another patient', async ({ page, server, clinic }) => {
    await sendMessage(await server.createPatient(clinic, { displayName: 'Bo Chen' }), 'Hello');
    await getComposer(page).fill('For Ann only');
    await page.getByRole('link', { name: 'Bo Chen' }).click();
    await pressDialogButton(page, 'Discard');
    await page.getByRole('heading', { name: 'Bo Chen' }).waitFor();
    await expect(getComposer(page)).toHaveValue('');
  });

  test("shows a patient's photo", async ({ page, patient }) => {
    await sendMessage(patient, null, { imageFileId: await uploadPhoto(patient) });
    await expect(page.getByRole('img', { name: 'Photo from Ann Lee' })).toHaveJSProperty(
      'naturalWidth',
      40
    );
  });

  test('sends a photo', async ({ page, patient }) => {
    await attachFile(page, await createImage().png().toBuffer());
    await getButton(page, 'Send').click();
    await expect
      .poll(() => patient.listItems('/messages'))
      .toMatchObject([{ imageFileId: expect.any(String) }]);
  });

  test('refuses a file that is not a photo', async ({ page }) => {
    await attachFile(page, Buffer.from('plain text'));
    await getButton(page, 'Send').click();
    await expect(page.getByText('Not sent. Use a JPEG, PNG or WebP photo.')).toBeVisible();
  });
});
