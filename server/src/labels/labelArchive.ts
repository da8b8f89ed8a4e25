import { pipeline } from 'node:stream/promises';
import { crc32 } from 'node:zlib';
import pick from 'stream-json/filters/pick.js';
import streamArray from 'stream-json/streamers/stream-array.js';
import yauzl, { type Entry, type ZipFile } from 'yauzl';

/** Far above any real section. It bounds the memory that a broken file can take. */
const MAX_STRING_LENGTH = 16 * 1024 * 1024;
/** Excludes the "._name.json" metadata that macOS adds to an archive. */
const JSON_ENTRY_PATTERN = /(^|\/)[^./][^/]*\.json$/i;

export interface ArchiveListener {
  onRecord(record: unknown): Promise<void>;
  /** Receives the size of each decompressed chunk. */
  onBytesRead(byteCount: number): void;
}

async function* listJsonEntries(zipFile: ZipFile) {
  let entryCount = 0;
  for await (const entry of zipFile.eachEntry()) {
    if (!JSON_ENTRY_PATTERN.test(entry.fileName)) continue;
    entryCount += 1;
    yield entry;
  }
  if (entryCount === 0) throw new Error('the archive holds no .json file');
}

async function readEntry(zipFile: ZipFile, entry: Entry, listener: ArchiveListener): Promise<void> {
  let checksum = 0;
  let hasResults = false;

  await pipeline(
    await zipFile.openReadStreamPromise(entry),
    async function* measureChunks(chunks: AsyncIterable<Buffer>) {
      for await (const chunk of chunks) {
        checksum = crc32(chunk, checksum);
        listener.onBytesRead(chunk.length);
        yield chunk;
      }
    },
    pick.withParserAsStream({
      streamValues: false,
      maxPackedLength: MAX_STRING_LENGTH,
      filter(path) {
        const isResults = path.length === 1 && path[0] === 'results';
        hasResults ||= isResults;
        return isResults;
      },
    }),
    streamArray.asStream(),
    async function handleRecords(items: AsyncIterable<{ value: unknown }>) {
      for await (const { value } of items) await listener.onRecord(value);
    }
  );

  // yauzl checks an entry's size but not its checksum.
  if (checksum !== entry.crc32) throw new Error(`CRC-32 mismatch in ${entry.fileName}`);
  if (!hasResults) throw new Error(`${entry.fileName} has no top-level "results" array`);
}

/** Returns the decompressed size, in bytes, of the JSON in an openFDA download. */
export async function measureLabelArchive(filePath: string): Promise<number> {
  let byteCount = 0;
  for await (const entry of listJsonEntries(await yauzl.openPromise(filePath))) {
    byteCount += entry.uncompressedSize;
  }
  return byteCount;
}

/** Streams the records of an openFDA download. A broken file can throw after its last record. */
export async function readLabelArchive(filePath: string, listener: ArchiveListener): Promise<void> {
  const zipFile = await yauzl.openPromise(filePath);
  for await (const entry of listJsonEntries(zipFile)) await readEntry(zipFile, entry, listener);
}
