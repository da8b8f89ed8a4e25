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

/** Adds the photos and returns their paths. Each is read only when the download reaches it. */
async function addPhotos(archive: ZipFile, { database, pool, user }: DownloadSource) {
  const photos = (await selectStoredPhotos(database, user.id)).map((photo) => ({
    ...photo,
    path: `photos/${photo.id}.jpg`,
  }));
  for (const { id, path } of photos) {
    archive.addReadStreamLazy(path, { compress: false }, (provideStream) => {
      selectFileContent(pool, id).then(
        (jpeg) => provideStream(null, Readable.from(jpeg)),
        (error: Error) => (archive.outputStream as Readable).destroy(error)
      );
    });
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
export async function buildExportArchive(source: DownloadSource): Promise<NodeJS.ReadableStream> {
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
  return archive.outputStream;
}
