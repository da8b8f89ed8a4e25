import { listCatalogEntries } from '../../test/support/catalogs';
import { buildExchange, buildLab, buildVitals } from '../../test/support/inputs';
import { deleteRecord, listPages } from '../../test/support/records';
import { startTestServer } from '../../test/support/testServer';
import { MAX_DATA_LENGTH } from '../src/reports/download';
import { reportCatalogs } from '../src/reports/reportFormatter';
import { insertExchanges, readCsvRows, readPdfPages } from './support/downloads';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const TEN_YEARS = { from: '2016-01-01', to: '2026-04-30' };
const DAY_ROW_PATTERN = /^(\d+ \w+ \d{4}) (?:Clear |Cloudy )?\d+ \d+ \d+ ([+−]?\d+)/;
/** Parsing ten years of pages and rows is slow inside Jest. */
const READ_BACK_TIMEOUT_MS = 180_000;

let server, clinic;

beforeAll(async () => {
  server = await startTestServer();
  clinic = await server.createClinic();
});
afterAll(() => server.close());

const getReportPath = (format, query) => `/reports/${format}?${new URLSearchParams(query)}`;
const parseSignedNumber = (text) => Number(text.replace('−', '-'));
const sumField = (items, field) => items.reduce((sum, item) => sum + item[field], 0);

/** Adds records on both sides of each end of March, a deleted one and a machine's night. */
async function addMonthOfRecords(patient) {
  const saveExchange = (startedAt, fields) =>
    patient.post('/exchanges', buildExchange({ startedAt, ...fields }));
  await saveExchange('2026-02-28T23:30-08:00');
  await saveExchange('2026-03-01T00:30+08:00');
  await saveExchange('2026-03-10T07:00+08:00', { drainMl: 1700, effluent: 'cloudy' });
  await saveExchange('2026-03-10T12:00+08:00', { drainMl: 2100 });
  await saveExchange('2026-03-31T23:30-08:00', { drainMl: 2000 });
  await saveExchange('2026-04-01T00:30+08:00');
  await deleteRecord(patient, 'exchanges', await saveExchange('2026-03-11T07:00+08:00'));
  await patient.post('/vitals', buildVitals({ takenAt: '2026-03-10T07:10+08:00', weightKg: 61 }));
  await patient.post('/labs', buildLab());

  const machine = { machineSerial: 'APD-1', since: '2026-03-01T00:00Z' };
  await clinic.staff.put(`/patients/${patient.id}/machine`, machine);
  const night = { startedAt: '2026-03-20T22:00Z', fillMl: 10_000, drainMl: 11_166 };
  await clinic.machine.post('/ingest/sessions', { ...machine, ...night });
}

describe.each([
  { name: 'a month', range: MARCH, exchangeCount: 5, addRecords: addMonthOfRecords },
  {
    name: 'ten years',
    range: TEN_YEARS,
    exchangeCount: 15_000,
    addRecords: (patient) => insertExchanges(server.pool, patient.id, 15_000),
  },
])('a report of $name agrees with the API', ({ range, exchangeCount, addRecords }) => {
  let exchanges, records, dailyTotals, pdfLines, csvRows;

  beforeAll(async () => {
    const patient = await server.createPatient(clinic);
    await addRecords(patient);
    const listAll = async (path) =>
      (await listPages(patient, path, { ...range, limit: 500 })).flat().reverse();
    exchanges = await listAll('/exchanges');
    records = [...exchanges, ...(await listAll('/vitals')), ...(await listAll('/labs'))];
    dailyTotals = await listAll('/uf/daily');
    pdfLines = (await readPdfPages(await patient.get(getReportPath('pdf', range)))).flat();
    csvRows = readCsvRows(await patient.get(getReportPath('csv', range)));
  }, READ_BACK_TIMEOUT_MS);

  test('the PDF has the same daily UF', () => {
    const pdfTotals = pdfLines
      .map((line) => DAY_ROW_PATTERN.exec(line))
      .filter(Boolean)
      .map(([, date, uf]) => ({
        day: new Date(`${date} UTC`).toISOString().slice(0, 10),
        ufMl: parseSignedNumber(uf),
      }));
    expect(pdfTotals).toEqual(dailyTotals);
  });

  test('the PDF has the same exchange count, fill, drain and UF in total', () => {
    const totalRow = pdfLines.find((line) => /^Total \d/.test(line));
    const sums = ['fillMl', 'drainMl', 'ufMl'].map((field) => sumField(exchanges, field));
    expect(totalRow.split(' ').slice(1).map(parseSignedNumber)).toEqual([exchangeCount, ...sums]);
  });

  test("the PDF's average UF is over the days that have sessions", () => {
    const averageMl = Math.round(sumField(dailyTotals, 'ufMl') / dailyTotals.length);
    expect(pdfLines[pdfLines.indexOf('Average daily UF') + 1]).toBe(`+${averageMl} mL`);
  });

  test('the CSV has each record once', () => {
    expect(csvRows.map((row) => row['Record ID']).sort()).toEqual(
      records.map(({ id }) => id).sort()
    );
  });

  test('the CSV has the same volumes, oldest first', () => {
    const csvVolumes = csvRows
      .filter((row) => row.Record === 'Exchange')
      .map((row) => [row['Fill (mL)'], row['Drain (mL)'], row['UF (mL)']]);
    expect(csvVolumes).toEqual(
      exchanges.map(({ fillMl, drainMl, ufMl }) => [fillMl, drainMl, ufMl])
    );
  });
});

describe.each([
  ['pdf', 'application/pdf'],
  ['csv', 'text/csv; charset=utf-8'],
])('GET /reports/%s', (format, contentType) => {
  let patient;
  beforeAll(async () => (patient = await server.createPatient(clinic)));

  test('is a download named after its period', async () => {
    const { headers } = await patient.request('GET', getReportPath(format, MARCH));
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': contentType,
      'content-disposition': expect.stringContaining(
        `cleartide-2026-03-01-to-2026-03-31.${format}`
      ),
    });
  });

  test.each([
    ['reversed', { from: MARCH.to, to: MARCH.from }, 'to'],
    ['too long', { from: '2000-01-01', to: MARCH.to }, 'from'],
    ['without an end', { from: MARCH.from }, 'to'],
  ])('refuses a period that is %s', async (_description, range, field) => {
    const { body } = await patient.request('GET', getReportPath(format, range));
    expect(Object.keys(body.error.fields)).toEqual([field]);
  });

  test('is audited for staff', async () => {
    await clinic.staff.get(getReportPath(format, { ...MARCH, patientId: patient.id }));
    expect(await clinic.staff.listItems(`/audit?patientId=${patient.id}`)).toMatchObject([
      { action: 'viewed', description: 'Report' },
    ]);
  });
});

test('reports and exports share a limit of 200 an hour', async () => {
  const patient = await server.createPatient(clinic);
  for (let count = 0; count < 200; count += 1) await patient.get(getReportPath('csv', MARCH));
  expect((await patient.request('GET', '/me/export')).status).toBe(429);
});

test('a period with more data than the size limit is refused, not truncated', async () => {
  const patient = await server.createPatient(clinic);
  const notes = 'x'.repeat(2000);
  await insertExchanges(server.pool, patient.id, MAX_DATA_LENGTH / notes.length, notes);
  const { body } = await patient.request('GET', getReportPath('csv', TEN_YEARS));
  expect(body.error.code).toBe('too_large');
});

test.each(['es', 'zh'])('the %s catalog has every key and placeholder', (language) => {
  expect(listCatalogEntries(reportCatalogs[language])).toEqual(
    listCatalogEntries(reportCatalogs.en)
  );
});
