import { buildExchange, createTimestamp, getTimeHoursAgo } from '../../test/support/inputs';
import { listEventPayloads } from '../../test/support/records';
import { startTestServer } from '../../test/support/testServer';
import { waitForEvent } from '../../test/support/waitUntil';

const SERIAL = 'HC-100';
const MARCH_FIRST = '2026-03-01T00:00Z';

let server, clinic, patient;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  clinic = await server.createClinic();
  patient = await server.createPatient(clinic, { modality: 'APD', timeZone: 'Asia/Shanghai' });
});
afterAll(() => server.close());

const linkMachine = ({ id }, since, machineSerial = SERIAL) =>
  clinic.staff.requestError('PUT', `/patients/${id}/machine`, { machineSerial, since });

function uploadNight(startedAt, fields, machine = clinic.machine) {
  const night = { machineSerial: SERIAL, startedAt, fillMl: 10_000, drainMl: 11_166 };
  return machine.request('POST', '/ingest/sessions', { ...night, ...fields });
}

/** Returns the id of the patient who gets the session, or else the status of the refusal. */
async function findHolderHoursAgo(hours) {
  const { status, body } = await uploadNight(getTimeHoursAgo(hours));
  return body.patientId ?? status;
}

describe('a machine session', () => {
  const NIGHT_START = '2026-03-10T22:00+08:00';
  beforeEach(() => linkMachine(patient, MARCH_FIRST));

  test('is a whole night, and may lack strength and effluent', async () => {
    expect((await uploadNight(NIGHT_START)).status).toBe(201);
    expect(await patient.listItems('/exchanges')).toMatchObject([
      { source: 'machine', ufMl: 1166, strengthPct: null, effluent: null },
    ]);
  });

  test.each([
    [{ fillMl: 30_000, drainMl: 30_000 }, 201],
    [{ drainMl: 30_001 }, 422],
    [{ startedAt: '2999-01-01T00:00Z' }, 422],
    [{ machineSerial: ' hc-100 ' }, 201],
    [{ machineSerial: 'HC-999' }, 404],
  ])('with %j answers %d', async (fields, status) => {
    expect((await uploadNight(NIGHT_START, fields)).status).toBe(status);
  });

  test('is stored once for one instant in any spelling, even when sent at once', async () => {
    const spellings = [NIGHT_START, '2026-03-10T14:00Z', '2026-03-10T14:00:00.000+00:00'];
    const replies = await Promise.all(spellings.map((startedAt) => uploadNight(startedAt)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect(await patient.listItems('/exchanges')).toHaveLength(1);
  });

  test('is not changed by a repeat with other volumes', async () => {
    await uploadNight(NIGHT_START);
    expect((await uploadNight(NIGHT_START, { drainMl: 9000 })).body.ufMl).toBe(1166);
  });

  test('is still recognized as a repeat after its link is shortened', async () => {
    await uploadNight(NIGHT_START);
    await linkMachine(patient, '2026-04-01T00:00Z');
    expect((await uploadNight(NIGHT_START)).status).toBe(200);
  });

  test.each([
    ['Asia/Shanghai', '2026-03-09T16:30Z', '2026-03-10T00:30:00+08:00'],
    ['America/Los_Angeles', '2026-03-08T07:30Z', '2026-03-07T23:30:00-08:00'],
    ['America/Los_Angeles', '2026-03-09T07:30Z', '2026-03-09T00:30:00-07:00'],
  ])('in %s that starts at %s is dated %s', async (timeZone, startedAt, expected) => {
    await patient.patch('/profile', { timeZone });
    expect((await uploadNight(startedAt)).body.startedAt).toBe(expected);
    expect(await patient.listItems('/uf/daily')).toMatchObject([{ day: expected.slice(0, 10) }]);
  });

  test('raises an alert in the open app', async () => {
    const socket = await patient.connectSocket();
    await uploadNight(NIGHT_START, { drainMl: 9700 });
    const alert = await waitForEvent(socket, 'alert:new');
    expect(alert).toMatchObject({ metric: 'dailyUf', value: -300 });
  });

  test('without effluent does not resolve a cloudy alert', async () => {
    await uploadNight(NIGHT_START, { effluent: 'cloudy' });
    await uploadNight('2026-03-11T22:00+08:00');
    expect(await patient.listItems('/alerts')).toMatchObject([{ urgent: true, state: 'open' }]);
  });

  test('cannot be edited, overwritten or deleted', async () => {
    const { body: session } = await uploadNight(NIGHT_START);
    const input = buildExchange({ id: session.id });
    const replies = [
      await patient.request('PUT', `/exchanges/${session.id}`, session),
      await patient.request('POST', '/exchanges', input),
      await patient.request('DELETE', `/exchanges/${session.id}?updatedAt=${createTimestamp()}`),
    ];
    expect(replies.map(({ status }) => status)).toEqual([403, 403, 403]);
    expect(await patient.listItems('/exchanges')).toEqual([session]);
  });

  test('sets the last upload in the profile', async () => {
    await uploadNight(NIGHT_START);
    const { machine } = await patient.get('/profile');
    expect(machine).toMatchObject({ machineSerial: SERIAL, lastUploadAt: expect.any(String) });
  });

  test("is neither stored nor revealed for another clinic's key", async () => {
    await uploadNight(NIGHT_START);
    const { machine } = await server.createClinic();
    expect((await uploadNight(NIGHT_START, {}, machine)).status).toBe(404);
  });
});

describe('a machine link', () => {
  test('starts 24 hours ago by default', async () => {
    await linkMachine(patient);
    expect([await findHolderHoursAgo(25), await findHolderHoursAgo(23)]).toEqual([404, patient.id]);
  });

  test('keeps its start when the request is repeated without one', async () => {
    await linkMachine(patient, MARCH_FIRST);
    await linkMachine(patient);
    expect(await findHolderHoursAgo(100)).toBe(patient.id);
  });

  test("to a replacement machine still accepts the old one's last night", async () => {
    await linkMachine(patient);
    await linkMachine(patient, undefined, 'HC-200');
    expect(await findHolderHoursAgo(10)).toBe(patient.id);
  });
});

describe('a machine that changes hands', () => {
  let nextPatient;
  beforeEach(async () => {
    nextPatient = await server.createPatient(clinic);
    await linkMachine(patient, MARCH_FIRST);
  });

  const unlinkMachine = () => clinic.staff.delete(`/patients/${patient.id}/machine`);

  test('gives each session to whoever held it when the session started', async () => {
    await linkMachine(nextPatient, getTimeHoursAgo(48));
    expect(await findHolderHoursAgo(49)).toBe(patient.id);
    expect(await findHolderHoursAgo(47)).toBe(nextPatient.id);
  });

  test("disappears live from the former holder's profile", async () => {
    const socket = await patient.connectSocket();
    await linkMachine(nextPatient, getTimeHoursAgo(48));
    const changes = await listEventPayloads(patient, socket, 'resource:changed');
    expect(changes).toContainEqual({ resource: 'profile', patientId: patient.id });
    expect((await patient.get('/profile')).machine).toBeNull();
  });

  test('starts by default no earlier than the last holder gave it up', async () => {
    await unlinkMachine();
    await linkMachine(nextPatient);
    expect(await findHolderHoursAgo(10)).toBe(patient.id);
    expect(await findHolderHoursAgo(0)).toBe(nextPatient.id);
  });

  test('cannot be stated to start before the last holder gave it up', async () => {
    await unlinkMachine();
    expect((await linkMachine(nextPatient, getTimeHoursAgo(10))).fields).toHaveProperty('since');
  });

  test("cannot be stated to start before the last holder's last session", async () => {
    await uploadNight(getTimeHoursAgo(10));
    expect((await linkMachine(nextPatient, getTimeHoursAgo(11))).fields).toHaveProperty('since');
  });

  test('is not taken from its holder without a stated time', async () => {
    expect((await linkMachine(nextPatient)).fields).toHaveProperty('machineSerial');
  });

  test('has no holder between two links', async () => {
    await unlinkMachine();
    expect(await findHolderHoursAgo(0)).toBe(404);
  });
});
