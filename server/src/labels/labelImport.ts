import type { Pool } from 'pg';
import { runTransaction } from '../db/transaction';
import { measureLabelArchive, readLabelArchive, type ArchiveListener } from './labelArchive';
import {
  countLabelRows,
  deleteProvisionalLabels,
  lockLabelsForImport,
  upsertLabel,
} from './labelQueries';
import { convertOpenFdaRecord } from './openFdaRecord';

export interface ImportProgress {
  totalBytes: number;
  readBytes: number;
  recordCount: number;
  skippedCount: number;
}

function addFileNameToError<Result>(filePath: string, work: Promise<Result>): Promise<Result> {
  return work.catch((cause: Error) => {
    throw new Error(`${filePath}: ${cause.message}\nNo label was changed.`, { cause });
  });
}

/** Imports openFDA downloads in one transaction, so that one broken file changes nothing. */
export async function importLabelFiles(
  pool: Pool,
  filePaths: string[],
  onProgress?: (progress: ImportProgress) => void
) {
  const progress: ImportProgress = { totalBytes: 0, readBytes: 0, recordCount: 0, skippedCount: 0 };
  // This also finds a missing or incomplete file before the long part starts.
  for (const filePath of filePaths) {
    progress.totalBytes += await addFileNameToError(filePath, measureLabelArchive(filePath));
  }

  return runTransaction(pool, async (connection) => {
    const listener: ArchiveListener = {
      async onRecord(record) {
        progress.recordCount += 1;
        const label = convertOpenFdaRecord(record);
        if (label) await upsertLabel(connection, label);
        else progress.skippedCount += 1;
      },
      onBytesRead(byteCount) {
        progress.readBytes += byteCount;
        onProgress?.(progress);
      },
    };

    await lockLabelsForImport(connection);
    await deleteProvisionalLabels(connection);
    for (const filePath of filePaths) {
      await addFileNameToError(filePath, readLabelArchive(filePath, listener));
    }
    return { ...progress, storedCount: await countLabelRows(connection) };
  });
}
