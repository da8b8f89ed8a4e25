import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import yazl from 'yazl';
import { importLabelFiles } from '../../server/src/labels/labelImport';

const FILLER_SENTENCE =
  'Patients with reduced kidney function were observed for adverse reactions. ';
const LARGE_SECTIONS = ['warnings_and_cautions', 'adverse_reactions', 'clinical_pharmacology'];
const LARGE_SECTION_LENGTH = 18_000;

/** Builds an openFDA record of an oral drug. `fields` and `fields.openfda` replace its defaults. */
export function buildLabelRecord(genericName, { openfda, ...fields } = {}) {
  return {
    id: randomUUID(),
    effective_time: '20240115',
    indications_and_usage: [`1 INDICATIONS AND USAGE Test text for ${genericName}.`],
    ...fields,
    openfda: {
      application_number: ['ANDA000001'],
      generic_name: [genericName],
      route: ['ORAL'],
      ...openfda,
    },
  };
}

/** Yields records of distinct drugs, about 55 KB each, until they total `byteCount` as JSON. */
export function* generateLargeLabelRecords(byteCount) {
  const text = ''.padEnd(LARGE_SECTION_LENGTH, FILLER_SENTENCE);
  const sections = Object.fromEntries(LARGE_SECTIONS.map((key) => [key, [text]]));
  const recordCount = Math.ceil(byteCount / JSON.stringify(sections).length);
  for (let index = 0; index < recordCount; index++)
    yield buildLabelRecord(`DRUG${index}`, sections);
}

/** Writes a zip with one entry. `content` is a string or an iterable of strings. */
export async function writeZipFile(
  filePath,
  content,
  { entryName = 'drug-label.json', compress = true } = {}
) {
  const zipFile = new yazl.ZipFile();
  zipFile.addReadStream(Readable.from(content, { objectMode: false }), entryName, { compress });
  zipFile.end();
  await pipeline(zipFile.outputStream, createWriteStream(filePath));
}

function* serializeRecords(records) {
  // As in openFDA's files, meta has a "results" key of its own.
  yield '{\n"meta": { "results": { "skip": 0, "limit": 20000 } },\n"results": [\n';
  let separator = '';
  for (const record of records) {
    yield separator + JSON.stringify(record, null, 2);
    separator = ',\n';
  }
  yield '\n]\n}\n';
}

/** Streams an iterable of records into a zip in openFDA's download format. */
export function writeLabelFile(filePath, records, zipOptions) {
  return writeZipFile(filePath, serializeRecords(records), zipOptions);
}

/** Runs the real importer on a temporary file of `records`, which come from `buildLabelRecord`. */
export async function importLabels(pool, records) {
  const filePath = join(tmpdir(), `drug-label-${randomUUID()}.json.zip`);
  await writeLabelFile(filePath, records);
  return importLabelFiles(pool, [filePath]).finally(() => rm(filePath));
}
