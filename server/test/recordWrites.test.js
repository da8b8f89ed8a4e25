import { randomUUID } from 'node:crypto';
import {
  buildExchange,
  buildLab,
  buildVitals,
  createTimestamp,
  getTimeHoursAgo,
} from '../../test/support/inputs';
import { deleteRecord, editRecord } from '../../test/support/records';
import { startTestServer } from '../../test/support/testServer';
import { waitForEvent } from '../../test/support/waitUntil';

const INPUT_BUILDERS = { vitals: buildVitals, exchanges: buildExchange, labs: buildLab };

let server, clinic, patient, otherPatient;

beforeAll(async () => {
  server = await startTestServer();
  clinic = await server.createClinic();
  otherPatient = await server.createPatient(clinic);
});
beforeEach(async () => {
  patient = await server.createPatient(clinic);
});
afterAll(() => server.close());

describe('validation', () => {
  test.each([
    ['vitals', { systolic: 120, diastolic: 130 }, 'diastolic'],
    ['vitals', {}, 'systolic'],
    ['vitals', { systolic: 261 }, 'systolic'],
    ['vitals', { pulse: 70.5 }, 'pulse'],
    ['vitals', { weightKg: '62.5' }, 'weightKg'],
    ['vitals', { tempC: 100.4 }, 'tempC'],
    ['vitals', { pulse: 70, takenAt: '2026-03-10T06:30' }, 'takenAt'],
    ['vitals', { pulse: 70, takenAt: '2999-03-10T06:30Z' }, 'takenAt'],
    ['vitals', { pulse: 70, id: '42' }, 'id'],
    ['vitals', { pulse: 70, updatedAt: null }, 'updatedAt'],
    ['exchanges', { drainMl: 5001 }, 'drainMl'],
    ['exchanges', { fillMl: -1 }, 'fillMl'],
    ['exchanges', { drainMl: 2.15 }, 'drainMl'],
    ['exchanges', { strengthPct: 3 }, 'strengthPct'],
    ['exchanges', { effluent: null }, 'effluent'],
    ['labs', { value: 0 }, 'value'],
    ['labs', { sampledOn: '2999-01-01' }, 'sampledOn'],
    ['labs', { test: 'hemoglobin', unit: 'mg/dL' }, 'unit'],
    ['labs', { test: 'urea', unit: 'mg/dL' }, 'unit'],
  ])('refuses %s with %j on the %s field', async (kind, fields, field) => {
    const error = await patient.requestError('POST', `/${kind}`, INPUT_BUILDERS[kind](fields));
    expect([error.status, Object.keys(error.fields)]).toEqual([422, [field]]);
  });

  test('words its errors in the language of the request', async () => {
    patient.headers['Accept-Language'] = 'zh-CN';
    const { fields } = await patient.requestError('POST', '/vitals', buildVitals({ pulse: 10 }));
    expect(fields).toEqual({ pulse: '请输入 30 至 220 之间的数值。' });
  });

  test('ignores the fields that only the server sets', async () => {
    const input = buildExchange({ ufMl: 999, source: 'machine', deleted: true });
    expect(await patient.post('/exchanges', input)).toMatchObject({
      ufMl: 150,
      source: 'manual',
      deleted: false,
    });
  });

  test('monitors a lab that is sent under another name of a listed test', async () => {
    await patient.post('/labs', buildLab({ test: 'K+', value: 6.5 }));
    expect(await patient.listItems('/alerts')).toMatchObject([{ metric: 'potassium' }]);
  });
});

describe.each([
  ['vitals', 'pulse'],
  ['exchanges', 'drainMl'],
  ['labs', 'value'],
])('a record in %s', (kind, field) => {
  let input, record;
  beforeEach(async () => {
    input = INPUT_BUILDERS[kind]({ [field]: 70, updatedAt: getTimeHoursAgo(5) });
    record = await patient.post(`/${kind}`, input);
  });

  const listValues = async () => (await patient.listItems(`/${kind}`)).map((item) => item[field]);
  const sendEdit = (value, updatedAt, caller = patient) =>
    caller.requestError('PUT', `/${kind}/${input.id}`, { ...input, [field]: value, updatedAt });
  const sendDeletion = (updatedAt, caller = patient) =>
    caller.requestError('DELETE', `/${kind}/${input.id}?updatedAt=${updatedAt}`);

  test('is read back as it was sent', async () => {
    expect(await patient.get(`/${kind}/${input.id}`)).toMatchObject(input);
  });

  test('is stored once when it is sent several times at once', async () => {
    const newInput = { ...input, id: randomUUID() };
    const requests = [1, 2, 3].map(() => patient.request('POST', `/${kind}`, newInput));
    const statuses = (await Promise.all(requests)).map(({ status }) => status);
    expect(statuses.sort()).toEqual([200, 200, 201]);
    expect(await listValues()).toHaveLength(2);
  });

  test('keeps its edit when its creation is repeated', async () => {
    await sendEdit(80, createTimestamp());
    await patient.post(`/${kind}`, input);
    expect(await listValues()).toEqual([80]);
  });

  test('stays deleted when a creation stamped in the future is repeated', async () => {
    const futureInput = { ...input, id: randomUUID(), updatedAt: getTimeHoursAgo(-1) };
    const stored = await patient.post(`/${kind}`, futureInput);
    await deleteRecord(patient, kind, stored, getTimeHoursAgo(-2));
    await patient.post(`/${kind}`, futureInput);
    expect((await patient.request('GET', `/${kind}/${stored.id}`)).status).toBe(404);
  });

  test('accepts a repeated edit', async () => {
    const updatedAt = getTimeHoursAgo(1);
    await sendEdit(80, updatedAt);
    expect((await sendEdit(80, updatedAt)).status).toBe(200);
  });

  test('accepts a repeated deletion', async () => {
    const updatedAt = getTimeHoursAgo(1).replace('Z', '+00:00');
    await sendDeletion(updatedAt);
    expect((await sendDeletion(updatedAt)).status).toBe(200);
  });

  test('keeps the later edit, and shows it to the loser', async () => {
    await sendEdit(90, getTimeHoursAgo(1));
    expect(await sendEdit(80, getTimeHoursAgo(2))).toMatchObject({
      status: 409,
      code: 'stale_write',
      current: { [field]: 90 },
    });
  });

  test('survives a deletion that is older than its last edit', async () => {
    await sendEdit(90, getTimeHoursAgo(1));
    expect((await sendDeletion(getTimeHoursAgo(2))).code).toBe('stale_write');
    expect(await listValues()).toEqual([90]);
  });

  test('stays deleted after an edit that is older than the deletion', async () => {
    await sendDeletion(getTimeHoursAgo(1));
    expect((await sendEdit(80, getTimeHoursAgo(2))).current.deleted).toBe(true);
    expect(await listValues()).toEqual([]);
  });

  test('is restored by an edit that is later than the deletion', async () => {
    await sendDeletion(getTimeHoursAgo(2));
    await sendEdit(80, getTimeHoursAgo(1));
    expect(await listValues()).toEqual([80]);
  });

  test('can still be edited after a write stamped a year ahead', async () => {
    await sendEdit(80, getTimeHoursAgo(-24 * 365));
    await sendEdit(90, getTimeHoursAgo(-0.001));
    expect(await listValues()).toEqual([90]);
  });

  test("reaches the patient's other phone when it changes", async () => {
    const socket = await (await server.signIn(patient.email)).connectSocket();
    const edited = await editRecord(patient, kind, record, { [field]: 80 });
    expect(await waitForEvent(socket, 'record:changed')).toEqual({ kind, record: edited });
  });

  test('cannot be read or changed by another patient who reuses its id', async () => {
    const reusedInput = { ...input, [field]: 80, updatedAt: createTimestamp() };
    const errors = [
      await otherPatient.requestError('GET', `/${kind}/${input.id}`),
      await otherPatient.requestError('POST', `/${kind}`, input),
      await otherPatient.requestError('POST', `/${kind}`, reusedInput),
      await otherPatient.requestError('POST', `/${kind}`, { ...record, ...reusedInput }),
      await sendEdit(80, getTimeHoursAgo(9), otherPatient),
      await sendDeletion(createTimestamp(), otherPatient),
    ];
    const notFound = { status: 404, code: 'not_found', message: 'This was not found.' };
    expect(errors).toEqual(errors.map(() => notFound));
    expect(await patient.listItems(`/${kind}`)).toEqual([record]);
  });
});
