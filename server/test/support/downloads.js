import { buffer as readBuffer } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import { extractText } from 'unpdf';
import yauzl from 'yauzl';

/** Returns the lines of each page. The cells of a table row are joined by single spaces. */
export async function readPdfPages(content) {
  const { text: pageTexts } = await extractText(new Uint8Array(content));
  return pageTexts.map((text) => text.split('\n').map((line) => line.replace(/\s+/g, ' ').trim()));
}

/** Returns an object for each row, keyed by header. Only an unquoted cell becomes a number. */
export function readCsvRows(content) {
  const cast = (value, { quoting }) => (quoting || value === '' ? value : Number(value));
  return parse(content, { bom: true, columns: true, record_delimiter: '\r\n', cast });
}

/** Returns the content of each file by its path. */
export async function readZipFiles(content) {
  const archive = await yauzl.fromBufferPromise(content);
  const files = {};
  for await (const entry of archive.eachEntry()) {
    files[entry.fileName] = await readBuffer(await archive.openReadStreamPromise(entry));
  }
  return files;
}

/** Inserts four exchanges a day from 1 January 2016, which would take minutes through the API. */
export async function insertExchanges(pool, patientId, exchangeCount, notes = null) {
  await pool.query(
    `INSERT INTO exchanges (id, patient_id, measured_at, updated_at, first_updated_at, local_day,
                            written_time, strength_pct, fill_ml, drain_ml, uf_ml, effluent, notes)
     SELECT gen_random_uuid(), $1, time AT TIME ZONE 'UTC', now(), now(), time::date,
            to_char(time, 'YYYY-MM-DD"T"HH24:MI"Z"'), 1.5, 2000, 2000 + uf_ml, uf_ml, 'clear', $3
       FROM (SELECT timestamp '2016-01-01 03:00' + index * interval '6 hours' AS time,
                    index * 37 % 600 - 200 AS uf_ml
               FROM generate_series(0, $2 - 1) AS index) AS series`,
    [patientId, exchangeCount, notes]
  );
}
