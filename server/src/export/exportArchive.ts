import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import { selectAlertPage } from '../alerts/alertQueries';
import { selectCareRecordPage } from '../care/careQueries';
import { selectMessagePage } from '../consult/messageQueries';
import { selectFileContent } from '../files/fileQueries';
import { selectProfile } from '../patients/patientQueries';
import { loadRecords, type DownloadSource } from '../reports/download';
import { renderRecordsCsv } from '../reports/recordsCsv';
import {
  selectBookmarks,
  selectSentMessagePage,
  selectStoredPhotos,
  selectUserLinks,
} from './exportQueries';

/** The archive is built in memory, so it holds the newest photos up to this total size. */
export const MAX_PHOTO_BYTES = 100_000_000;

/** Adds the photos that fit, and returns every photo with its `path` in the archive or `null`. */
async function addPhotos(archive: ZipFile, { database, user, formatter }: DownloadSource) {
  let totalBytes = 0;
  const photos = (await selectStoredPhotos(database, user.id)).map((photo) => {
    totalBytes += photo.byteCount;
    return { ...photo, path: totalBytes <= MAX_PHOTO_BYTES ? `photos/${photo.id}.jpg` : null };
  });

  const omittedLines: string[] = [];
  for (const { id, path, uploadedAt } of photos) {
    if (path) archive.addBuffer(await selectFileContent(database, id), path, { compress: false });
    else omittedLines.push(`${uploadedAt} ${id}`);
  }
  if (omittedLines.length > 0) {
    const notice = formatter.translateReport('omittedPhotos', { megabytes: MAX_PHOTO_BYTES / 1e6 });
    const text = [notice, '', ...omittedLines].join('\r\n');
    archive.addBuffer(Buffer.from(text), 'photos-not-included.txt');
  }
  return photos;
}

/** Adds records.csv and the photos, and returns the patient's part of data.json. */
async function addPatientData(archive: ZipFile, source: DownloadSource) {
  const { database, actor, user, formatter, collectItems } = source;
  const records = await loadRecords(source, user.id);
  archive.addBuffer(await renderRecordsCsv(records, formatter), 'records.csv');
  return {
    profile: await selectProfile(database, user.id),
    ...records,
    alerts: await collectItems((query) => selectAlertPage(database, user.id, query, false)),
    careRecords: await collectItems((query) =>
      selectCareRecordPage(database, user.id, actor, query)
    ),
    messages: await collectItems((query) => selectMessagePage(database, user.id, query)),
    photos: await addPhotos(archive, source),
  };
}

/** Builds the ZIP archive of the caller's own data. A relative's holds nothing of the patient's. */
export async function buildExportArchive(source: DownloadSource): Promise<Buffer> {
  const { database, user, collectItems } = source;
  const archive = new ZipFile();
  const data = {
    exportedAt: new Date().toISOString(),
    account: user,
    familyLinks: await selectUserLinks(database, user.id),
    bookmarks: await selectBookmarks(database, user.id),
    ...(user.patientId === user.id
      ? await addPatientData(archive, source)
      : {
          messages: await collectItems((query) => selectSentMessagePage(database, user.id, query)),
        }),
  };
  archive.addBuffer(Buffer.from(JSON.stringify(data, null, 2)), 'data.json');
  archive.end();
  return Buffer.concat(await Readable.from(archive.outputStream).toArray());
}
