import { drugLabelSchema } from '@cleartide/core';
import { buildLabelRecord, importLabels } from '../../test/support/labelFiles';
import { startTestServer } from '../../test/support/testServer';

const buildRoutedRecord = (name, ...route) => buildLabelRecord(name, { openfda: { route } });
const buildSubstanceRecord = (name, ...substances) =>
  buildLabelRecord(name, { openfda: { substance_name: substances } });

const ORAL_DRUG_NAMES = [
  'AMLODIPINE BESYLATE',
  'AMLODIPINE BESYLATE AND BENAZEPRIL HYDROCHLORIDE',
  'SULFAMETHOXAZOLE AND TRIMETHOPRIM',
  'CALCIUM ACETATE',
  'POTASSIUM CHLORIDE',
  'LOSARTAN POTASSIUM',
  'FERROUS SULFATE',
  'SEVELAMER CARBONATE',
  'METOPROLOL TARTRATE',
  'PAROXETINE HYDROCHLORIDE',
  'PAROXETINE MESYLATE',
  'NAPROXEN',
  'NAPROXEN SODIUM',
  'NIFEDIPINE',
  'FUROSEMIDE',
  'ISOSORBIDE MONONITRATE',
];

const RECORDS = [
  ...ORAL_DRUG_NAMES.map((name) => buildLabelRecord(name)),
  buildLabelRecord('NIFEDIPINE', { description: ['An extended-release tablet.'] }),
  buildRoutedRecord('FUROSEMIDE', 'INTRAMUSCULAR', 'INTRAVENOUS'),
  buildRoutedRecord('GENTAMICIN SULFATE', 'TOPICAL'),
  buildRoutedRecord('GENTAMICIN SULFATE', 'OPHTHALMIC'),
  buildRoutedRecord('GENTAMICIN SULFATE', 'INTRAMUSCULAR', 'INTRAVENOUS'),
  buildRoutedRecord('DARBEPOETIN ALFA', 'INTRAVENOUS', 'SUBCUTANEOUS'),
  buildRoutedRecord('METRONIDAZOLE', 'VAGINAL'),
  buildRoutedRecord('BACLOFEN', 'INTRATHECAL'),
  buildSubstanceRecord('ATORVASTATIN CALCIUM', 'ATORVASTATIN CALCIUM TRIHYDRATE'),
  buildSubstanceRecord('SLEEP AID', 'DOXYLAMINE SUCCINATE'),
  buildSubstanceRecord('MENTHOL, ZINC OXIDE', 'MENTHOL'),
  buildSubstanceRecord('LISINOPRIL', 'LISINOPRIL', 'HYDROCHLOROTHIAZIDE'),
];

let server;
let user;

beforeAll(async () => {
  server = await startTestServer();
  user = await server.signIn();
  await importLabels(server.pool, RECORDS);
});

afterAll(() => server.close());

function requestLabel(name, route = '') {
  return user.request('GET', `/labels?${new URLSearchParams({ name, route })}`);
}

test('a label has its name, route, date and sections', async () => {
  const { body } = await requestLabel('amlodipine');

  expect(drugLabelSchema.strict().parse(body)).toEqual({
    genericName: 'AMLODIPINE BESYLATE',
    route: 'ORAL',
    effectiveDate: '2024-01-15',
    sections: [{ key: 'indications_and_usage', text: 'Test text for AMLODIPINE BESYLATE.' }],
  });
});

test('a look-up needs a signed-in user', async () => {
  const { status } = await server.anonymous.request('GET', '/labels?name=amlodipine');

  expect(status).toBe(401);
});

test('a blank name is invalid input', async () => {
  expect(await requestLabel(' ')).toMatchObject({
    status: 422,
    body: { error: { fields: { name: expect.any(String) } } },
  });
});

test.each([
  [' Amlodipine  Besilate ', 'AMLODIPINE BESYLATE'],
  ['Amlodipine 2.5mg tablets, USP', 'AMLODIPINE BESYLATE'],
  ['ａｍｌｏｄｉｐｉｎｅ', 'AMLODIPINE BESYLATE'],
  ['benazepril HCl + amlodipine', 'AMLODIPINE BESYLATE AND BENAZEPRIL HYDROCHLORIDE'],
  ['trimethoprim/sulfamethoxazole 160/800 mg', 'SULFAMETHOXAZOLE AND TRIMETHOPRIM'],
  ['sulfamethoxazole-trimethoprim', 'SULFAMETHOXAZOLE AND TRIMETHOPRIM'],
  ['calcium acetate', 'CALCIUM ACETATE'],
  ['KCl 20 mEq', 'POTASSIUM CHLORIDE'],
  ['losartan', 'LOSARTAN POTASSIUM'],
  ['ferrous sulphate heptahydrate', 'FERROUS SULFATE'],
  ['metoprolol tartrate', 'METOPROLOL TARTRATE'],
  ['paroxetine mesylate', 'PAROXETINE MESYLATE'],
  ['naproxen', 'NAPROXEN'],
  ['atorvastatin', 'ATORVASTATIN CALCIUM'],
  ['doxylamine', 'DOXYLAMINE SUCCINATE'],
  ['nifedipine', 'NIFEDIPINE'],
  ['nifedipine XL', 'NIFEDIPINE EXTENDED-RELEASE'],
  ['Nifedipine extended-release 30 mg', 'NIFEDIPINE EXTENDED-RELEASE'],
])('"%s" finds %s', async (name, genericName) => {
  expect(await requestLabel(name)).toMatchObject({ status: 200, body: { genericName } });
});

test.each([
  ['furosemide', 'by mouth', 'ORAL'],
  ['furosemide', 'P.O.', 'ORAL'],
  ['frusemide tablets', '', 'ORAL'],
  ['furosemide', 'IV', 'INTRAVENOUS'],
  ['gentamicin', 'cream', 'TOPICAL'],
  ['gentamicin', 'Apply to the exit site', 'TOPICAL'],
  ['gentamicin 0.1% cream', '', 'TOPICAL'],
  ['gentamicin ointment', 'both eyes', 'OPHTHALMIC'],
  ['gentamicin', 'injection', 'INTRAMUSCULAR, INTRAVENOUS'],
  ['darbepoetin alfa', 'injection under the skin', 'SUBCUTANEOUS'],
  ['darbepoetin alfa', 's/c', 'SUBCUTANEOUS'],
  ['darbepoetin alfa', '', 'INTRAVENOUS, SUBCUTANEOUS'],
  ['baclofen', 'intrathecal', 'INTRATHECAL'],
])('"%s" with route "%s" finds the %s label', async (name, route, expectedRoute) => {
  expect(await requestLabel(name, route)).toMatchObject({
    status: 200,
    body: { route: expectedRoute },
  });
});

test.each([
  ['an unknown drug', 'cinacalcet', ''],
  ['part of a word', 'amlo', ''],
  ['a wildcard', '%', ''],
  ['one ingredient of a combination', 'trimethoprim', ''],
  ['a combination with another ingredient', 'amlodipine and valsartan', ''],
  ['a combination whose substance list is incomplete', 'menthol', ''],
  ['a combination whose generic name is incomplete', 'lisinopril', ''],
  ['another salt', 'amlodipine maleate', ''],
  ['another salt of a mineral', 'calcium carbonate', ''],
  ['another salt of sevelamer', 'sevelamer hydrochloride', ''],
  ['calcium without a salt', 'calcium', ''],
  ['potassium without a salt', 'potassium', ''],
  ['a salt without a drug', 'acetate', ''],
  ['metoprolol without a salt, when one salt is stored', 'metoprolol', 'oral'],
  ['a drug without a salt, when two salts are stored', 'paroxetine', ''],
  ['the first word of a two-word drug', 'isosorbide', ''],
  ['a release form that is not stored', 'amlodipine ER', ''],
  ['no route, when routes differ', 'gentamicin', ''],
  ['no route, when one of the routes is oral', 'furosemide', ''],
  ['no route, when only a local form of an oral drug is stored', 'metronidazole', ''],
  ['a route that is not stored', 'gentamicin', 'intraperitoneal'],
  ['a dosage form that contradicts the route', 'gentamicin cream', 'IV'],
  ['two routes', 'furosemide', 'PO/IV'],
  ['a negated route', 'furosemide', 'not by mouth'],
])('no label for %s', async (_description, name, route) => {
  expect(await requestLabel(name, route)).toMatchObject({
    status: 404,
    body: { error: { code: 'label_unavailable' } },
  });
});
