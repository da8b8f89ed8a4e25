import { randomUUID } from 'node:crypto';
import { createRouteScenario } from '../../test/support/routeScenario';
import { startTestServer } from '../../test/support/testServer';
import { insertExchanges, readCsvRows, readZipFiles } from './support/downloads';

let server, callers, ids, patient;

const downloadFiles = async (caller) => readZipFiles(await caller.get('/me/export'));
const downloadData = async (caller) => JSON.parse((await downloadFiles(caller))['data.json']);
const sendMessage = (caller, text) => caller.post('/messages', { id: randomUUID(), text });

beforeAll(async () => {
  server = await startTestServer();
  const scenario = await createRouteScenario(server);
  ({ callers, ids } = scenario);
  patient = callers.patient;
  await sendMessage(callers.family, 'From the son');
  await sendMessage(callers.revokedFamily, 'From the niece');
  await sendMessage(callers.otherPatient, 'From another patient');
  await scenario.removeAccess();
});
afterAll(() => server.close());

describe("a patient's export", () => {
  test('is a ZIP download', async () => {
    const { headers } = await patient.request('GET', '/me/export');
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/zip',
      'content-disposition': expect.stringContaining('cleartide-export.zip'),
    });
  });

  test('has the account and profile', async () => {
    expect(await downloadData(patient)).toMatchObject({
      account: await patient.get('/me'),
      profile: await patient.get('/profile'),
    });
  });

  test.each([
    ['vitals', '/vitals'],
    ['exchanges', '/exchanges'],
    ['labs', '/labs'],
    ['alerts', '/alerts'],
    ['careRecords', '/care-records'],
    ['messages', '/messages'],
  ])('has the %s that the API lists', async (key, path) => {
    expect((await downloadData(patient))[key]).toEqual(await patient.listItems(path));
  });

  test('has every record in records.csv', async () => {
    const rows = readCsvRows((await downloadFiles(patient))['records.csv']);
    expect(rows.map((row) => row['Record ID']).sort()).toEqual(
      [ids.vitals, ids.exchanges, ids.labs].sort()
    );
  });

  test('has each photo as stored', async () => {
    const files = await downloadFiles(patient);
    expect(files[`photos/${ids.file}.jpg`]).toEqual(await patient.get(`/files/${ids.file}`));
  });

  test('has the bookmarks', async () => {
    await patient.put(`/articles/${ids.article}/bookmark`, { bookmarked: true });
    expect((await downloadData(patient)).bookmarks).toMatchObject([{ articleId: ids.article }]);
  });

  test('has ended family links as well as active ones', async () => {
    expect((await downloadData(patient)).familyLinks).toMatchObject([
      { id: callers.revokedFamily.linkId, state: 'revoked' },
      { id: callers.family.linkId, state: 'active' },
    ]);
  });

  test('omits the code of a pending invite', async () => {
    const { inviteCode } = await callers.otherPatient.post('/family/invite');
    expect(JSON.stringify(await downloadData(callers.otherPatient))).not.toContain(inviteCode);
  });

  test('omits a withdrawn care record', async () => {
    const advice = { patientId: patient.id, type: 'advice', body: 'For someone else' };
    const { id } = await callers.staff.post('/care-records', advice);
    await callers.staff.post(`/care-records/${id}/withdraw`);
    expect((await downloadData(patient)).careRecords).toMatchObject([{ id: ids.careRecord }]);
  });

  test('has more records than one page of the API', async () => {
    await insertExchanges(server.pool, callers.otherPatient.id, 1200);
    expect((await downloadData(callers.otherPatient)).exchanges).toHaveLength(1200);
  });
});

test('an export has every photo, however many there are', async () => {
  const owner = await server.createPatient(await server.createClinic());
  await server.pool.query(
    `INSERT INTO files (patient_id, upload_hash, jpeg)
     SELECT $1, int4send(index), convert_to(repeat('x', 100000), 'UTF8')
       FROM generate_series(1, 300) AS index`,
    [owner.id]
  );
  const files = await downloadFiles(owner);
  const photoSizes = JSON.parse(files['data.json']).photos.map(({ path }) => files[path].length);
  expect(photoSizes).toEqual(Array(300).fill(100_000));
});

test.each([
  ['family', 'active', 'From the son'],
  ['revokedFamily', 'revoked', 'From the niece'],
])('the export of %s has only their account, link and messages', async (name, state, text) => {
  const relative = callers[name];
  expect(await downloadData(relative)).toEqual({
    exportedAt: expect.any(String),
    account: await relative.get('/me'),
    familyLinks: [expect.objectContaining({ id: relative.linkId, state })],
    bookmarks: [],
    messages: [expect.objectContaining({ text })],
  });
});

test.each(['family', 'newUser'])('the export of %s has no records or photos', async (name) => {
  expect(Object.keys(await downloadFiles(callers[name]))).toEqual(['data.json']);
});
