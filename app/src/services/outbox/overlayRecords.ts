import {
  getLocalDay,
  getRecordTime,
  type PatientRecord,
  type RecordByKind,
  type RecordKind,
} from '@cleartide/core';
import { hasLostConflict, selectWrites, type PendingWrite, type Rejection } from './pendingWrite';

/** The state of a record that has unsent writes. With a rejection, it needs fixing. */
export interface SyncState {
  rejection?: Rejection;
}

export interface RecordView<Kind extends RecordKind> {
  /** Newest first. */
  records: RecordByKind[Kind][];
  syncStates: Map<string, SyncState>;
}

export function selectRecordWrites(writes: readonly PendingWrite[], kind: RecordKind) {
  return selectWrites(writes, 'record').filter(
    (write) => write.payload.kind === kind && !hasLostConflict(write)
  );
}

/** Orders by local day first, so that a day's records stay together after travel across zones. */
function sortNewestFirst(records: PatientRecord[]): PatientRecord[] {
  return records
    .map((record) => {
      const time = getRecordTime(record);
      return { record, day: getLocalDay(time), epochMs: Date.parse(time) };
    })
    .sort((first, second) => {
      if (first.day !== second.day) return first.day < second.day ? 1 : -1;
      return (
        second.epochMs - first.epochMs ||
        (first.record.updatedAt < second.record.updatedAt ? 1 : -1)
      );
    })
    .map(({ record }) => record);
}

/** Applies the writes from `selectRecordWrites` to the server's records. */
export function overlayRecords<Kind extends RecordKind>(
  serverRecords: readonly RecordByKind[Kind][],
  writes: readonly PendingWrite<'record'>[]
): RecordView<Kind> {
  const recordsById = new Map<string, PatientRecord>(
    serverRecords.map((record) => [record.id, record])
  );
  const syncStates = new Map<string, SyncState>();

  for (const { payload, rejection } of writes) {
    const { record } = payload;
    syncStates.set(record.id, { rejection: rejection ?? syncStates.get(record.id)?.rejection });
    if (!record.deleted) recordsById.set(record.id, record);
    else if (!rejection) recordsById.delete(record.id);
  }
  return {
    records: sortNewestFirst([...recordsById.values()]) as RecordByKind[Kind][],
    syncStates,
  };
}
