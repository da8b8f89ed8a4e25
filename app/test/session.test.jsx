import { screen } from '@testing-library/react-native';
import { setAppState } from './doubles/appState';
import { setOnline } from './doubles/network';
import { phone } from './doubles/phone';
import { listRequests } from './doubles/server';
import {
  closeApp,
  getCurrentRoute,
  launchApp,
  launchSignedIn,
  logExchange,
  runAndSettle,
  signIn,
  signOut,
  storeSession,
} from './support/appDriver';
import { buildCredentials, patient } from './support/fixtures';

const OUTBOX_ID = `outbox.${patient.id}`;

function listStoredWrites() {
  return [...phone.mmkvFiles.get(OUTBOX_ID).values]
    .filter(([key]) => key.startsWith('write:'))
    .map(([, json]) => JSON.parse(json));
}

describe('signing in', () => {
  beforeEach(async () => {
    await launchApp();
    await signIn();
  });

  test('leads to Home', () => {
    expect(getCurrentRoute().name).toBe('Home');
    expect(screen.getByRole('heading', { name: patient.displayName })).toBeOnTheScreen();
  });

  test('stores the tokens in the secure store and nowhere else', () => {
    const credentials = buildCredentials(patient);
    const mmkvValues = [...phone.mmkvFiles.values()].flatMap(({ values }) => [...values.values()]);

    expect(JSON.parse(phone.keychain.get('credentials'))).toEqual(credentials);
    expect(mmkvValues.join()).not.toContain(credentials.refreshToken);
  });
});

describe('starting with a stored session', () => {
  beforeEach(() => storeSession());

  test('a locked keychain shows a retry and keeps the tokens and keys', async () => {
    const keychainBefore = new Map(phone.keychain);
    phone.isKeychainLocked = true;
    await launchApp();

    expect(screen.getByText('Cleartide could not open')).toBeOnTheScreen();
    expect(phone.keychain).toEqual(keychainBefore);
  });

  test('Home opens without a new sign-in once the keychain is unlocked', async () => {
    phone.isKeychainLocked = true;
    await launchApp();
    phone.isKeychainLocked = false;
    await runAndSettle(() => setAppState('active'));

    expect(getCurrentRoute().name).toBe('Home');
  });

  test('a reinstalled app ignores the session left in the keychain', async () => {
    phone.mmkvFiles.clear();
    await launchApp();

    expect(getCurrentRoute().name).toBe('SignIn');
  });

  test('files restored without their keys do not block signing in', async () => {
    phone.keychain.clear();
    await launchApp();
    await signIn();

    expect(getCurrentRoute().name).toBe('Home');
  });
});

describe('an exchange logged offline', () => {
  beforeEach(async () => {
    await launchSignedIn();
    await runAndSettle(() => setOnline(false));
    await logExchange(2275);
  });

  test('is stored in the outbox file', () => {
    expect(listStoredWrites()).toMatchObject([
      { entity: 'record', payload: { kind: 'exchanges', record: { drainMl: 2275, ufMl: 275 } } },
    ]);
  });

  test('is encrypted with a key from the secure store', () => {
    const encryptionKey = phone.keychain.get(`encryption-key.${OUTBOX_ID}`);

    expect(encryptionKey).toHaveLength(32);
    expect(phone.mmkvFiles.get(OUTBOX_ID).configuration).toMatchObject({
      encryptionKey,
      encryptionType: 'AES-256',
    });
  });

  test('counts on Home after an offline restart', async () => {
    await closeApp();
    await launchApp();

    expect(screen.getByText('From 2 exchanges so far')).toBeOnTheScreen();
  });

  test('is sent once when the network returns', async () => {
    await runAndSettle(() => setOnline(true));

    expect(listRequests('POST /exchanges')).toMatchObject([{ body: { drainMl: 2275 } }]);
    expect(listStoredWrites()).toEqual([]);
  });

  test('outlives a sign-out, which wipes the cache', async () => {
    await signOut();

    expect(phone.mmkvFiles.get(`cache.${patient.id}`).values.size).toBe(0);
    expect(listStoredWrites()).toHaveLength(1);
  });
});
