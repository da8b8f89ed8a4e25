import { buildExchange, buildLab, buildVitals } from '../../test/support/inputs';
import { startTestServer } from '../../test/support/testServer';
import { readCsvRows } from './support/downloads';

const CSV_PATH = '/reports/csv?from=2026-03-01&to=2026-03-31';
const RECORD_TIME = '2026-03-10T06:30+08:00';

let server, clinic, patient;

beforeAll(async () => {
  server = await startTestServer();
  clinic = await server.createClinic();
});
beforeEach(async () => (patient = await server.createPatient(clinic)));
afterAll(() => server.close());

const downloadFirstRow = async (caller = patient) => readCsvRows(await caller.get(CSV_PATH))[0];
const saveExchange = (fields) =>
  patient.post('/exchanges', buildExchange({ startedAt: RECORD_TIME, ...fields }));

test('an empty period is a BOM and a header that ends in CRLF', async () => {
  expect((await patient.get(CSV_PATH)).toString()).toMatch(
    /^\uFEFF"Record","Date",.*"Record ID"\r\n$/
  );
});

test("the date and clock time are the patient's own", async () => {
  await saveExchange();
  expect(await downloadFirstRow()).toMatchObject({
    Date: '2026-03-10',
    Time: '06:30',
    'Time zone': 'UTC+08:00',
  });
});

test('negative UF is a number', async () => {
  await saveExchange({ drainMl: 1800 });
  expect((await downloadFirstRow())['UF (mL)']).toBe(-200);
});

test.each([
  '=1+1',
  '+44 20',
  '-ve',
  '@SUM(A1)',
  '＝1+1',
  '007',
  '1/2',
  '1e5',
  '(5)',
  '$5',
  '#N/A',
  'TRUE',
  'May 5',
  'dic-25',
  '三月十日',
  "'quoted'",
])('the note %s is marked as text', async (notes) => {
  await saveExchange({ notes });
  expect((await downloadFirstRow()).Notes).toBe(`'${notes}`);
});

test.each([
  'Slow, then "fine";\nbetter lying down',
  '¿Está turbio? Mañana',
  '引流较慢',
  'Maybe 5 minutes late',
])('the note %j is unchanged', async (notes) => {
  await saveExchange({ notes });
  expect((await downloadFirstRow()).Notes).toBe(notes);
});

test('the name and unit of an unlisted lab are marked as text', async () => {
  await patient.post('/labs', buildLab({ test: '=A1', value: 6.2, unit: '10^9/L' }));
  expect(await downloadFirstRow()).toMatchObject({ Test: "'=A1", Value: 6.2, Unit: "'10^9/L" });
});

test('a lab keeps its value and unit as typed', async () => {
  await patient.post('/labs', buildLab({ test: 'hemoglobin', value: 11.2, unit: 'g/dL' }));
  expect(await downloadFirstRow()).toMatchObject({ Test: 'Hemoglobin', Value: 11.2, Unit: 'g/dL' });
});

test('a measured zero differs from a missing measurement', async () => {
  await patient.post('/vitals', buildVitals({ takenAt: RECORD_TIME, urineMl: 0 }));
  expect(await downloadFirstRow()).toMatchObject({ 'Urine output (mL)': 0, 'Weight (kg)': '' });
});

test("values are in the caller's units, not the patient's", async () => {
  await patient.post('/vitals', buildVitals({ takenAt: RECORD_TIME, weightKg: 60, tempC: 38 }));
  const relative = await server.createRelative(patient);
  await relative.patch('/me', { units: { weight: 'lb', temperature: '°F' } });
  expect(await downloadFirstRow(relative)).toMatchObject({
    'Weight (lb)': 132.3,
    'Temperature (°F)': 100.4,
  });
});

test("the strength is the one printed on the caller's bags", async () => {
  await saveExchange();
  await patient.patch('/me', { units: { bagLabels: 'uk' } });
  expect(await downloadFirstRow()).toMatchObject({ Solution: 'Glucose', 'Strength (%)': 1.36 });
});

test.each([
  ['es-MX', { 'Líquido drenado': 'Claro', 'Concentración (%)': 1.5 }],
  ['zh-CN', { 引流液: '清亮', '浓度 (%)': 1.5 }],
])('Accept-Language %s translates words and leaves numbers', async (languageTag, expectedCells) => {
  await saveExchange();
  patient.headers = { 'Accept-Language': languageTag };
  expect(await downloadFirstRow()).toMatchObject(expectedCells);
});
