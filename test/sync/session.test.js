import { setUpSyncScenario } from './support/syncScenario';

const scenario = setUpSyncScenario();

/** Makes the current access token invalid, and applies `refreshFaults` to the next refresh requests. */
function expireAccessToken(refreshFaults = []) {
  const expiredHeader = `Bearer ${scenario.phone.account.getAccessToken()}`;
  scenario.proxy.chooseFault = ({ url, headers }) => {
    if (url === '/auth/refresh') return refreshFaults.shift();
    return headers.authorization === expiredHeader ? 'expiredToken' : undefined;
  };
}

const requestUser = () => scenario.phone.account.api.getUser();

test('many 401s at once share one refresh', async () => {
  expireAccessToken();
  await Promise.all(Array.from({ length: 8 }, requestUser));
  expect(
    scenario.proxy.requests.filter((request) => request === 'POST /auth/refresh')
  ).toHaveLength(1);
});

test.each(['dropRequest', 'dropReply', 'loginPage', 500])(
  'a refresh that meets %s can be repeated',
  async (fault) => {
    expireAccessToken([fault]);
    await expect(requestUser()).rejects.toThrow();
    expect(await requestUser()).toMatchObject({ id: scenario.patient.id });
  }
);

test('a refused refresh signs the user out', async () => {
  await scenario.patient.post('/auth/sign-out-others');
  await expect(requestUser()).rejects.toThrow('status=401');
  expect(scenario.phone.status).toBe('signedOut');
});

test('a second 401 after a refresh signs the user out', async () => {
  scenario.proxy.chooseFault = ({ url }) => (url === '/me' ? 'expiredToken' : undefined);
  await expect(requestUser()).rejects.toThrow('status=401');
  expect(scenario.phone.status).toBe('signedOut');
});

test('a keychain that is locked at start-up does not sign the user out', async () => {
  const { phone } = scenario;
  phone.isKeychainLocked = true;
  await phone.restart();
  expect(phone.status).toBe('unavailable');

  phone.isKeychainLocked = false;
  await phone.session.restore();
  expect(phone.status).toBe('signedIn');
});

test('refreshes that a locked keychain could not store leave the stored session valid', async () => {
  const { phone } = scenario;
  const storedHeader = `Bearer ${phone.account.getAccessToken()}`;
  phone.isKeychainLocked = true;
  for (let refreshCount = 0; refreshCount < 3; refreshCount++) {
    expireAccessToken();
    await requestUser();
  }

  phone.isKeychainLocked = false;
  await phone.restart();
  scenario.proxy.chooseFault = ({ headers }) =>
    headers.authorization === storedHeader ? 'expiredToken' : undefined;
  expect(await requestUser()).toMatchObject({ id: scenario.patient.id });
});

describe('an entry that is unsent at sign-out', () => {
  beforeEach(() => {
    scenario.proxy.chooseFault = () => 'dropRequest';
    scenario.saveVitals({ pulse: 70 });
    return scenario.phone
      .waitForOutbox(([write]) => write.attempts > 0)
      .then(scenario.phone.session.signOut);
  });

  test("is not in the next person's outbox", async () => {
    const { phone, server, clinic } = scenario;
    await phone.signIn(await server.createPatient(clinic));
    expect(phone.account.outbox.listWrites()).toEqual([]);
  });

  test("is sent at its own account's next sign-in", async () => {
    const { phone, server, patient, proxy } = scenario;
    await phone.signIn(await server.signIn(patient.email));
    proxy.chooseFault = () => undefined;
    await phone.waitForOutbox();
    expect(await patient.listItems('/vitals')).toMatchObject([{ pulse: 70 }]);
  });
});

test('a reply in flight at sign-out is dropped', async () => {
  const reply = requestUser();
  scenario.phone.session.signOut();
  await expect(reply).rejects.toThrow('unreachable');
});
