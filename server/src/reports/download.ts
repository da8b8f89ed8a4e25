import {
  collectPages,
  type DayRange,
  type PatientRecords,
  type RecordKind,
  type User,
} from '@cleartide/core';
import pLimit from 'p-limit';
import type { Actor } from '../access/policy';
import { selectUser } from '../account/accountQueries';
import type { Database } from '../db/query';
import { runTransaction } from '../db/transaction';
import { ApiError } from '../http/errors';
import type { RequestInfo } from '../http/route';
import { selectRecordPage } from '../records/recordQueries';
import { createReportFormatter, type ReportFormatter } from './reportFormatter';

/** The most that one download reads, in characters of JSON. Ten years of CAPD take 6 million. */
export const MAX_DATA_LENGTH = 25_000_000;
/** Per process. Further requests wait, which bounds memory and database connections. */
const MAX_CONCURRENT_DOWNLOADS = 2;

const limitConcurrency = pLimit(MAX_CONCURRENT_DOWNLOADS);

export interface DownloadSource {
  /** A read-only snapshot, so that a record edited between two pages is listed exactly once. */
  database: Database;
  /** For what is read after the snapshot has ended. */
  pool: Database;
  actor: Actor;
  user: User;
  /** In the language of the request and the units of the caller. */
  formatter: ReportFormatter;
  /** Like `collectPages`, but throws 413 once all lists together exceed `MAX_DATA_LENGTH`. */
  collectItems: typeof collectPages;
}

function createBoundedCollector(): typeof collectPages {
  let dataLength = 0;
  return (fetchPage) =>
    collectPages(async (query) => {
      const page = await fetchPage(query);
      dataLength += JSON.stringify(page.items).length;
      if (dataLength > MAX_DATA_LENGTH) throw new ApiError('too_large');
      return page;
    });
}

/** Builds a report or an export within the rate, concurrency and size limits that they share. */
export async function buildDownload<Content>(
  { context, actor, formatter: { language } }: RequestInfo & { actor: Actor },
  buildContent: (source: DownloadSource) => Promise<Content>
): Promise<Content> {
  await context.rateLimits.countAttempt('reportsByUser', actor.userId);
  return limitConcurrency(() =>
    runTransaction(context.pool, async (database) => {
      await database.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ READ ONLY');
      const user = await selectUser(database, actor.userId);
      const formatter = createReportFormatter(language, user.units);
      const collectItems = createBoundedCollector();
      return buildContent({ database, pool: context.pool, actor, user, formatter, collectItems });
    })
  );
}

/** Returns each kind of record newest first; without a `range`, the patient's whole history. */
export async function loadRecords(
  { database, collectItems }: DownloadSource,
  patientId: string,
  range?: DayRange
): Promise<PatientRecords> {
  const loadKind = <Kind extends RecordKind>(kind: Kind) =>
    collectItems((query) => selectRecordPage(database, kind, patientId, { ...query, ...range }));
  return {
    vitals: await loadKind('vitals'),
    exchanges: await loadKind('exchanges'),
    labs: await loadKind('labs'),
  };
}
