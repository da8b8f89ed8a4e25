import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { createPool, migrateDatabase } from '@cleartide/server';
import { createTemporaryDatabase } from '../../dev/backend/database';
import {
  buildLabelRecord,
  generateLargeLabelRecords,
  importLabels,
  writeLabelFile,
  writeZipFile,
} from '../../test/support/labelFiles';
import { importLabelFiles } from '../src/labels/labelImport';
import { findLabel } from '../src/labels/labelMatching';

const OLDER_RECORD = buildLabelRecord('ATENOLOL', { effective_time: '20200301' });
const NEWER_RECORD = buildLabelRecord('ATENOLOL', { effective_time: '20250301' });

let database;
let pool;
let temporaryDirectory;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  pool = createPool(database.url);
  await migrateDatabase(pool);
  temporaryDirectory = await mkdtemp(join(tmpdir(), 'cleartide-labels-'));
});

beforeEach(() => pool.query('TRUNCATE drug_labels'));

afterAll(async () => {
  await pool.end();
  await database.drop();
  await rm(temporaryDirectory, { recursive: true });
});

const findAtenolol = (route = 'oral') => findLabel(pool, { name: 'atenolol', route });
const readLabelTable = async () =>
  (await pool.query('SELECT * FROM drug_labels ORDER BY 1, 2')).rows;

function runImportCommand(...filePaths) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/admin.ts', 'import-labels', ...filePaths],
    {
      env: { ...process.env, DATABASE_URL: database.url },
    }
  );
}

test.each([
  ['first', [NEWER_RECORD, OLDER_RECORD]],
  ['last', [OLDER_RECORD, NEWER_RECORD]],
])('keeps the newest label when it comes %s', async (_position, records) => {
  await importLabels(pool, records);

  expect(await findAtenolol()).toMatchObject({ effectiveDate: '2025-03-01' });
});

test('keeps an older label of another route', async () => {
  const injection = buildLabelRecord('ATENOLOL', {
    effective_time: '20100101',
    openfda: { route: ['INTRAVENOUS'] },
  });

  await importLabels(pool, [injection, NEWER_RECORD]);

  expect(await findAtenolol('IV')).toMatchObject({ effectiveDate: '2010-01-01' });
});

test('a repeated import in another order changes nothing, even between labels of one date', async () => {
  const records = [buildLabelRecord('ATENOLOL'), buildLabelRecord('ATENOLOL')];
  await importLabels(pool, records);
  const expectedRows = await readLabelTable();

  await importLabels(pool, records.toReversed());

  expect(await readLabelTable()).toEqual(expectedRows);
});

test('a later import keeps the drugs of an earlier one', async () => {
  await importLabels(pool, [NEWER_RECORD]);

  await importLabels(pool, [buildLabelRecord('NADOLOL')]);

  expect(await findAtenolol()).toMatchObject({ genericName: 'ATENOLOL' });
});

test.each([
  ['keeps multi-byte characters across chunks', '≥µ肾'.repeat(30_000), '≥µ肾'.repeat(30_000)],
  ['drops characters that PostgreSQL cannot store', 'A\0B\ud800C', 'ABC'],
])('%s', async (_description, text, expectedText) => {
  await importLabels(pool, [buildLabelRecord('ATENOLOL', { indications_and_usage: [text] })]);

  expect((await findAtenolol()).sections[0].text).toBe(expectedText);
});

describe('a broken file', () => {
  const recordJson = JSON.stringify(buildLabelRecord('NADOLOL'));

  async function writeDamagedZip(filePath, compress, damageBytes) {
    await writeLabelFile(filePath, generateLargeLabelRecords(1_000_000), { compress });
    await writeFile(filePath, damageBytes(await readFile(filePath)));
  }

  const removeSecondHalf = (bytes) => bytes.subarray(0, bytes.length / 2);
  const corruptDeflateStream = (bytes) => bytes.fill(0xff, 2000, 2400);
  const changeOneLetter = (bytes) => bytes.with(bytes.indexOf('kidney'), 'K'.charCodeAt(0));

  test.each([
    ['is missing', (path) => rm(path, { force: true })],
    ['is not a zip', (path) => writeFile(path, '<html>Not found</html>')],
    ['is half downloaded', (path) => writeDamagedZip(path, true, removeSecondHalf)],
    ['has corrupt compressed data', (path) => writeDamagedZip(path, true, corruptDeflateStream)],
    ['has a wrong checksum', (path) => writeDamagedZip(path, false, changeOneLetter)],
    ['holds no JSON file', (path) => writeZipFile(path, 'text', { entryName: 'notes.txt' })],
    ['holds an empty JSON file', (path) => writeZipFile(path, '')],
    ['ends between two records', (path) => writeZipFile(path, `{"results": [${recordJson},`)],
    ['ends after its results', (path) => writeZipFile(path, `{"results": [${recordJson}]`)],
    ['has no results', (path) => writeZipFile(path, '{"meta": {"results": []}}')],
    ['has results that are not a list', (path) => writeZipFile(path, '{"results": {}}')],
    [
      'has a result that is not a record',
      (path) => writeLabelFile(path, [42, ...generateLargeLabelRecords(1_000_000)]),
    ],
  ])(
    'that %s is named, and the valid file before it is rolled back',
    async (_problem, writeBrokenFile) => {
      await importLabels(pool, [OLDER_RECORD]);
      const expectedRows = await readLabelTable();
      const filePaths = ['valid.zip', 'broken.zip'].map((name) => join(temporaryDirectory, name));
      await writeLabelFile(filePaths[0], [NEWER_RECORD]);
      await writeBrokenFile(filePaths[1]);

      await expect(importLabelFiles(pool, filePaths)).rejects.toThrow(filePaths[1]);

      expect(await readLabelTable()).toEqual(expectedRows);
    }
  );
});

describe('the import-labels command', () => {
  test('imports a relative path and reports its progress and counts', async () => {
    const filePath = join(temporaryDirectory, 'labels.zip');
    await writeLabelFile(filePath, [OLDER_RECORD, NEWER_RECORD, { openfda: {} }]);

    const { stdout, stderr } = await runImportCommand(relative('.', filePath));

    expect(stderr).toContain('100%');
    expect(stdout).toBe('Records read: 3. Skipped: 1. Labels now stored: 1.\n');
  });

  test('exits with status 1 when no file is named', async () => {
    await expect(runImportCommand()).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('at least one'),
    });
  });
});
