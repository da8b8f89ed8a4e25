import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import { RESIZED_PHOTO_BASE64 } from './doubles/imageManipulator';
import { launchCameraAsync, launchImageLibraryAsync } from './doubles/imagePicker';
import { phone } from './doubles/phone';
import { listRequests, server } from './doubles/server';
import { advanceTime, launchSignedIn, openScreen, pressButton, signOut } from './support/appDriver';
import { invite, lab } from './support/fixtures';
import { describeOnPlatform } from './support/platformTests';
import { createPage } from './support/routes';

beforeEach(() => launchSignedIn());

describe('a lab photo', () => {
  async function takePhoto() {
    await pressButton('Take a photo');
    await advanceTime(1000);
  }

  beforeEach(async () => {
    await openScreen('LabEntry', { id: lab.id });
    await pressButton('Add a photo');
  });

  test.each([
    ['camera', 'Take a photo', /not allowed to use the camera/, launchCameraAsync],
    ['library', 'Choose from library', /not allowed to see your photos/, launchImageLibraryAsync],
  ])(
    'with the %s denied, explains why and links to the settings',
    async (permission, buttonName, explanation, launchPicker) => {
      phone.deniedPermissions.add(permission);
      await pressButton(buttonName);
      await pressButton('Open settings');

      expect(screen.getByText(explanation)).toBeOnTheScreen();
      expect(Linking.openSettings).toHaveBeenCalledTimes(1);
      expect(launchPicker).not.toHaveBeenCalled();
    }
  );

  test("is uploaded as a file part of React Native's FormData", async () => {
    const photoFileId = randomUUID();
    server.routes[`PUT /labs/${lab.id}`] = () => lab;
    server.routes['POST /files'] = () => ({ id: photoFileId });
    server.routes['POST /lab-photos'] = () => createPage({ ...lab, photoFileId });
    await takePhoto();
    await pressButton('Save');
    await advanceTime(1000);
    const [{ body, headers }] = listRequests('POST /files');

    expect(body.getParts()).toMatchObject([
      {
        fieldName: 'file',
        type: 'image/jpeg',
        uri: `data:image/jpeg;base64,${RESIZED_PHOTO_BASE64}`,
      },
    ]);
    // The native layer sets the multipart type and its boundary.
    expect(headers).not.toHaveProperty('content-type');
  });

  test('leaves no unencrypted copy in the cache directory', async () => {
    await takePhoto();

    expect(launchCameraAsync).toHaveBeenCalledTimes(1);
    expect([...phone.files.keys()]).toEqual([]);
  });

  test('opens full screen', async () => {
    await takePhoto();
    await pressButton('Lab report: view full screen');

    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  });

  describeOnPlatform('ios', () => {
    test('keeps its dialog mounted until the system picker has closed', async () => {
      await pressButton('Take a photo');
      expect(screen.getByRole('heading', { name: 'Add a photo' })).toBeOnTheScreen();

      await advanceTime(1000);
      expect(screen.queryByRole('heading', { name: 'Add a photo' })).not.toBeOnTheScreen();
    });
  });
});

describe('a report', () => {
  const pdfBytes = Uint8Array.from(Buffer.from('%PDF-1.7'));

  beforeEach(async () => {
    server.routes['GET /reports/pdf'] = () => pdfBytes.buffer;
    await openScreen('Report');
    await pressButton('Create report');
  });

  test('goes to the share sheet as a file', () => {
    const [uri, options] = shareAsync.mock.lastCall;

    expect(uri).toMatch(/\.pdf$/);
    expect(options).toEqual({ mimeType: 'application/pdf' });
    expect(phone.files.get(uri)).toEqual(pdfBytes);
  });

  test('is deleted from the cache directory at sign-out', async () => {
    await pressButton('Back');
    await signOut();

    expect([...phone.files.keys()]).toEqual([]);
  });
});

test('an invite code goes to the share sheet as text', async () => {
  jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: Share.sharedAction });
  await openScreen('Family');
  await pressButton('Share code');

  expect(Share.share).toHaveBeenCalledWith({ message: expect.stringContaining(invite.inviteCode) });
});
