import { buildExchange, buildLab, buildVitals } from '../../test/support/inputs';
import { deleteRecord } from '../../test/support/records';
import { startTestServer } from '../../test/support/testServer';
import { readPdfPages } from './support/downloads';

let server, clinic, patient;

beforeAll(async () => {
  server = await startTestServer();
  clinic = await server.createClinic();
});
beforeEach(async () => (patient = await server.createPatient(clinic)));
afterAll(() => server.close());

async function downloadPages(query, caller = patient) {
  const defaults = { from: '2026-03-09', to: '2026-03-11', patientId: patient.id };
  return readPdfPages(
    await caller.get(`/reports/pdf?${new URLSearchParams({ ...defaults, ...query })}`)
  );
}
const downloadLines = async (query, caller) => (await downloadPages(query, caller)).flat();
const saveExchange = (fields) =>
  patient.post('/exchanges', buildExchange({ startedAt: '2026-03-10T06:30+08:00', ...fields }));
const saveVitals = (fields) =>
  patient.post('/vitals', buildVitals({ takenAt: '2026-03-10T07:00+08:00', ...fields }));
const postPrescription = (fields) =>
  clinic.staff.post('/care-records', { patientId: patient.id, type: 'prescription', ...fields });

/** PDF.js returns µ as the Greek μ, and lines can break anywhere in Chinese. */
const normalizeText = (text) => text.normalize('NFKC').replace(/\s/g, '');
const downloadText = async () => normalizeText((await downloadLines()).join(''));

describe('the day table', () => {
  test('a missed day is blank, and a day that totals zero is not', async () => {
    await saveExchange({ drainMl: 2000 });
    expect(await downloadLines()).toEqual(
      expect.arrayContaining(['9 Mar 2026', '10 Mar 2026 Clear 1 2000 2000 0', '11 Mar 2026'])
    );
  });

  test('a clear bag does not hide a cloudy one on the same day', async () => {
    await saveExchange({ effluent: 'cloudy' });
    await saveExchange({ startedAt: '2026-03-10T12:00+08:00' });
    expect(await downloadLines()).toContain('10 Mar 2026 Cloudy 2 4000 4300 +300');
  });

  test('every reading of a day is shown', async () => {
    await saveVitals({ systolic: 180, diastolic: 95 });
    await saveVitals({ systolic: 130, diastolic: 80, takenAt: '2026-03-10T19:00+08:00' });
    expect((await downloadLines()).join('\n')).toContain('10 Mar 2026 180/95\n130/80\n');
  });

  test("values are in the caller's units", async () => {
    await saveVitals({ weightKg: 60, tempC: 37 });
    await patient.patch('/me', { units: { weight: 'lb', temperature: '°F' } });
    expect(await downloadLines()).toContain('10 Mar 2026 132.3 98.6');
  });

  test('a gap of more than 31 days takes one row', async () => {
    await saveExchange();
    expect(await downloadLines({ from: '2026-01-01' })).toContain(
      '1 Jan 2026 to 9 Mar 2026: 68 days without a record'
    );
  });
});

describe('a table that spans pages', () => {
  let pages;
  beforeEach(async () => {
    for (const month of ['01', '02', '03'])
      await saveExchange({ startedAt: `2026-${month}-10T07:00Z` });
    pages = await downloadPages({ from: '2026-01-01' });
  });

  test('has its header on each page', () => {
    const tablePages = pages.filter((lines) => lines.some((line) => /^\d+ \w+ 2026$/.test(line)));
    const header = expect.stringContaining('Date Effluent Exchanges Fill Drain UF');
    expect(tablePages.map((lines) => lines.join('\n'))).toEqual([header, header, header]);
  });

  test('has the patient and the page number on each page', () => {
    expect(pages.map((lines) => lines.join(' '))).toEqual(
      [1, 2, 3].map((pageNumber) => expect.stringMatching(`Ann Lee.*Page ${pageNumber} of 3$`))
    );
  });
});

test('days before dialysis began are not counted as missed', async () => {
  await patient.patch('/profile', { dialysisStart: '2026-03-10' });
  await saveExchange();
  expect(await downloadLines()).toEqual(
    expect.arrayContaining(['1 of 2', '1 day without a record'])
  );
});

test('an empty period is one page that says so', async () => {
  expect(await downloadPages()).toEqual([
    expect.arrayContaining([
      'No exchanges, vitals or lab results were recorded in this period.',
      'The care team has not posted a prescription.',
    ]),
  ]);
});

test('a lab keeps its value and unit as typed', async () => {
  await patient.post('/labs', buildLab({ test: 'hemoglobin', value: 11.2, unit: 'g/dL' }));
  expect(await downloadLines()).toContain('10 Mar 2026 Hemoglobin 11.2 g/dL');
});

test('alerts are those whose reading lies in the period', async () => {
  await saveVitals({ systolic: 175, takenAt: '2026-03-08T23:30-08:00' });
  await saveVitals({ systolic: 180 });
  const alertRows = (await downloadLines()).filter((line) => line.includes('Systolic is high'));
  expect(alertRows).toEqual(['10 Mar 2026, 7:00 am Systolic is high 180 mmHg Open']);
});

test('an urgent alert stays listed after its record is deleted', async () => {
  await deleteRecord(patient, 'exchanges', await saveExchange({ effluent: 'cloudy' }));
  expect((await downloadLines()).join('\n')).toContain(
    'Urgent: Cloudy effluent Resolved\nReading deleted or corrected'
  );
});

test('the prescription lists its exchanges and medications', async () => {
  await postPrescription({
    exchanges: [{ time: '22:00', strengthPct: 7.5, fillMl: 1500 }],
    medications: [{ name: 'Norvasc', genericName: 'amlodipine', dose: '5 mg', frequency: 'daily' }],
  });
  expect(await downloadLines()).toEqual(
    expect.arrayContaining(['10:00 pm Icodextrin 7.5% 1500 mL', 'Norvasc (amlodipine) 5 mg daily'])
  );
});

test('a withdrawn prescription is not the current one, even for staff', async () => {
  await postPrescription({ regimen: 'Regimen A' });
  const withdrawn = await postPrescription({ regimen: 'Regimen B' });
  await clinic.staff.post(`/care-records/${withdrawn.id}/withdraw`);
  const lines = await downloadLines({}, clinic.staff);
  expect(lines.filter((line) => line.startsWith('Regimen '))).toEqual(['Regimen A']);
});

// A character without a glyph is read back as NUL, so these also check the fonts' coverage.
describe.each([
  ['en', 'Peritoneal dialysis report'],
  ['es', 'Informe de diálisis peritoneal'],
  ['zh', '腹膜透析报告'],
])('a report in %s', (language, title) => {
  beforeEach(() => (patient.headers = { 'Accept-Language': language }));

  test('has its title in that language', async () => {
    expect(await downloadText()).toContain(normalizeText(title));
  });

  test('prints notes in every script', async () => {
    const notes =
      '¿Está turbio? ¡Mañana! ÁÉÍÓÚü didn’t 5 µg −200 mL 38 °C ≥ 引流较慢，腹痛。Łukasz 😀 ✔';
    await saveExchange({ notes });
    expect(await downloadText()).toContain(normalizeText(notes));
  });

  test('prints the longest name in full', async () => {
    const displayName = 'Núñez欧阳陈美玲'.repeat(10);
    await patient.patch('/me', { displayName });
    expect(await downloadText()).toContain(displayName);
  });
});

test.each([
  ['one long word', 'W'.repeat(2000), /^W+$|am W+$/],
  ['Chinese without spaces', '腹'.repeat(2000), /腹/],
  ['more lines than a page', 'Q\n'.repeat(200).trim(), /^Q$|am Q$/],
])('a note of %s wraps and is not cut', async (_description, notes, linePattern) => {
  await saveExchange({ notes });
  // PDF.js omits text that lies outside the page.
  const noteLines = (await downloadLines()).filter((line) => linePattern.test(line));
  expect(normalizeText(noteLines.join(''))).toBe(normalizeText(`10 Mar 2026, 6:30 am ${notes}`));
});
