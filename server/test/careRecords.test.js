import { randomUUID } from 'node:crypto';
import { listEventPayloads } from '../../test/support/records';
import { startTestServer } from '../../test/support/testServer';

const MEDICATION = { name: 'Norvasc', genericName: 'amlodipine', dose: '5 mg', frequency: 'daily' };
const MORNING_EXCHANGE = { time: '07:00', strengthPct: 1.5, fillMl: 2000 };
const NIGHT_EXCHANGE = { time: '22:00', strengthPct: 7.5, fillMl: 2000 };

let server, clinic, patient;

beforeAll(async () => {
  server = await startTestServer();
  clinic = await server.createClinic();
});
beforeEach(async () => {
  patient = await server.createPatient(clinic);
});
afterAll(() => server.close());

const buildAdvice = (fields) => ({
  patientId: patient.id,
  type: 'advice',
  body: 'Rest',
  ...fields,
});
const postCareRecord = (fields) => clinic.staff.post('/care-records', buildAdvice(fields));
const listCareRecords = (reader = patient) =>
  reader.listItems(`/care-records?patientId=${patient.id}`);

test('care records of all four types are listed newest first, with their author', async () => {
  const types = ['followup', 'assessment', 'prescription', 'advice'];
  for (const type of types) await postCareRecord({ type, authorName: 'Someone else' });
  const expected = types.toReversed().map((type) => ({ type, authorName: 'Nurse Okafor' }));
  expect(await listCareRecords()).toMatchObject(expected);
});

test('a prescription has its regimen, medications and exchanges in time order', async () => {
  const prescription = {
    type: 'prescription',
    regimen: 'CAPD, 2 × 2 L',
    medications: [MEDICATION, { ...MEDICATION, route: 'oral' }],
  };
  await postCareRecord({ ...prescription, exchanges: [NIGHT_EXCHANGE, MORNING_EXCHANGE] });
  expect(await listCareRecords()).toMatchObject([
    { ...prescription, exchanges: [MORNING_EXCHANGE, NIGHT_EXCHANGE] },
  ]);
});

test.each([
  ['type', { type: 'letter' }],
  ['body', { body: ' ' }],
  ['medications', { medications: [MEDICATION] }],
  ['regimen', { type: 'prescription', body: '' }],
  ['medications.0.dose', { type: 'prescription', medications: [{ ...MEDICATION, dose: '' }] }],
  ['exchanges', { type: 'prescription', exchanges: [NIGHT_EXCHANGE, NIGHT_EXCHANGE] }],
])('an invalid %s is refused', async (field, fields) => {
  const error = await clinic.staff.requestError('POST', '/care-records', buildAdvice(fields));
  expect(Object.keys(error.fields)).toEqual([field]);
});

test('a patient cannot post a care record', async () => {
  expect((await patient.request('POST', '/care-records', buildAdvice())).status).toBe(403);
});

test('a repeated post with an id is stored once', async () => {
  const id = randomUUID();
  await Promise.all([postCareRecord({ id }), postCareRecord({ id })]);
  expect(await listCareRecords()).toHaveLength(1);
});

test("another clinic gets nothing by reusing a care record's id", async () => {
  const { id } = await postCareRecord();
  const otherClinic = await server.createClinic();
  const input = buildAdvice({ id, patientId: (await server.createPatient(otherClinic)).id });
  expect((await otherClinic.staff.request('POST', '/care-records', input)).status).toBe(404);
});

test('a new care record is announced to the open app', async () => {
  const socket = await patient.connectSocket();
  await postCareRecord();
  const changes = await listEventPayloads(patient, socket, 'resource:changed');
  expect(changes).toContainEqual({ resource: 'careRecords', patientId: patient.id });
});

test('a withdrawn care record is shown to staff only', async () => {
  await clinic.staff.post(`/care-records/${(await postCareRecord()).id}/withdraw`);
  expect(await listCareRecords()).toEqual([]);
  expect(await listCareRecords(clinic.staff)).toMatchObject([{ withdrawnAt: expect.any(String) }]);
});

test("each reader has their own unread mark, and staff see the patient's", async () => {
  const relative = await server.createRelative(patient);
  await patient.post(`/care-records/${(await postCareRecord()).id}/read`);
  const lists = await Promise.all([patient, relative, clinic.staff].map(listCareRecords));
  expect(lists.map(([{ read }]) => read)).toEqual([true, false, true]);
});
