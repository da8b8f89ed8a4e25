import { buildExchange, buildLab, buildVitals } from '../../test/support/inputs';
import { deleteRecord, editRecord, listPages } from '../../test/support/records';
import { startTestServer } from '../../test/support/testServer';

let server, patient;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  const clinic = await server.createClinic();
  patient = await server.createPatient(clinic, { timeZone: 'America/Los_Angeles' });
});
afterAll(() => server.close());

const saveUf = (startedAt, ufMl = 150) =>
  patient.post('/exchanges', buildExchange({ startedAt, drainMl: 2000 + ufMl }));
const listStartTimes = async (query = '') =>
  (await patient.listItems(`/exchanges?${query}`)).map(({ startedAt }) => startedAt);

describe('a list of records', () => {
  test('is empty for a new patient', async () => {
    expect(await patient.get('/vitals')).toEqual({ items: [], nextCursor: null });
  });

  test('is newest first by instant, with each time as it was written', async () => {
    const times = ['2026-03-09T20:00:30.5-07:00', '2026-03-10T01:00:00Z', '2026-03-10T06:30+08:00'];
    for (const index of [1, 0, 2]) await saveUf(times[index]);
    expect(await listStartTimes()).toEqual(times);
  });

  test('has 50 items a page by default', async () => {
    await Promise.all(Array.from({ length: 51 }, () => patient.post('/vitals', buildVitals())));
    expect((await listPages(patient, '/vitals')).map((page) => page.length)).toEqual([50, 1]);
  });

  test('pages through records with one time without a gap or a repeat', async () => {
    const inputs = Array.from({ length: 6 }, () => buildLab());
    for (const input of inputs) await patient.post('/labs', input);
    const labs = (await listPages(patient, '/labs', { limit: 2 })).flat();
    expect(labs.map(({ id }) => id).sort()).toEqual(inputs.map(({ id }) => id).sort());
  });

  test('continues at the same record when a newer one is added between pages', async () => {
    await saveUf('2026-03-10T07:00+08:00');
    await saveUf('2026-03-10T12:00+08:00');
    const { nextCursor } = await patient.get('/exchanges?limit=1');
    await saveUf('2026-03-10T17:00+08:00');
    expect(await listStartTimes(`cursor=${nextCursor}`)).toEqual(['2026-03-10T07:00+08:00']);
  });

  test('is filtered by the date as written, inclusive, at any offset', async () => {
    const included = ['2026-03-11T23:59:59-12:00', '2026-03-10T00:00+14:00'];
    const excluded = ['2026-03-12T00:00+14:00', '2026-03-09T23:59-12:00'];
    for (const time of [...included, ...excluded]) await saveUf(time);
    expect(await listStartTimes('from=2026-03-10&to=2026-03-11')).toEqual(included);
  });

  test.each([
    ['from=2026-03-10', ['2026-03-11', '2026-03-10']],
    ['to=2026-03-10', ['2026-03-10', '2026-03-09']],
  ])('of labs with %s has the sample dates %j', async (query, expected) => {
    for (const day of ['09', '10', '11']) {
      await patient.post('/labs', buildLab({ sampledOn: `2026-03-${day}` }));
    }
    const labs = await patient.listItems(`/labs?${query}`);
    expect(labs.map(({ sampledOn }) => sampledOn)).toEqual(expected);
  });

  test.each([
    ['limit=501', 'limit'],
    ['limit=0', 'limit'],
    ['cursor=abc', 'cursor'],
    ['from=2026-02-30', 'from'],
    ['from=2026-03-11&to=2026-03-10', 'to'],
  ])('refuses %s', async (query, field) => {
    const { fields } = await patient.requestError('GET', `/vitals?${query}`);
    expect(Object.keys(fields)).toEqual([field]);
  });
});

describe('daily UF', () => {
  test('is summed by the date as written, for a relative too', async () => {
    await saveUf('2026-03-10T06:30+08:00', 150);
    await saveUf('2026-03-10T23:30+08:00', -50);
    await saveUf('2026-03-08T12:00+08:00', 0);
    const relative = await server.createRelative(patient);
    expect(await relative.listItems('/uf/daily?from=2026-03-08&to=2026-03-10')).toEqual([
      { day: '2026-03-10', ufMl: 100 },
      { day: '2026-03-08', ufMl: 0 },
    ]);
  });

  test('follows an exchange that is moved to another day', async () => {
    const record = await saveUf('2026-03-10T06:30+08:00');
    await editRecord(patient, 'exchanges', record, { startedAt: '2026-03-09T22:00+08:00' });
    expect(await patient.listItems('/uf/daily')).toEqual([{ day: '2026-03-09', ufMl: 150 }]);
  });

  test('leaves out a deleted exchange', async () => {
    await deleteRecord(patient, 'exchanges', await saveUf('2026-03-10T06:30+08:00'));
    expect(await patient.listItems('/uf/daily')).toEqual([]);
  });

  test('is paged by day', async () => {
    for (const day of [10, 11, 12]) await saveUf(`2026-03-${day}T07:00Z`, day);
    const pages = await listPages(patient, '/uf/daily', { limit: 2 });
    expect(pages).toMatchObject([[{ ufMl: 12 }, { ufMl: 11 }], [{ ufMl: 10 }]]);
  });
});
