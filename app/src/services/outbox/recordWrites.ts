import {
  buildRecord,
  type PatientRecord,
  type RecordByKind,
  type RecordInputByKind,
  type RecordKind,
} from '@cleartide/core';
import type { Outbox } from '../../store/outboxStore';
import type { CorrectedClock } from '../clock';
import { hasLostConflict, selectWrites, type WritePayloads } from './pendingWrite';

export type RecordFields<Kind extends RecordKind> = Omit<
  RecordInputByKind[Kind],
  'id' | 'updatedAt'
>;

/** The one way in which the app creates, edits and deletes records, online or not. */
export function createRecordWrites(outbox: Outbox, clock: CorrectedClock, patientId: string) {
  function listWritesOf(recordId: string) {
    return selectWrites(outbox.listWrites(), 'record').filter(
      (write) => write.payload.record.id === recordId && !hasLostConflict(write)
    );
  }

  /** Removes a record's unsent writes, which leaves the version that the server has, if any. */
  function discard(recordId: string): void {
    outbox.remove(listWritesOf(recordId));
  }

  /** A write to a record that needs fixing replaces the rejected write and those that it blocks. */
  function addWrite(payload: WritePayloads['record']): void {
    const earlierWrites = listWritesOf(payload.record.id);
    const rejected = earlierWrites.find(({ rejection }) => rejection);
    if (!rejected) return outbox.add('record', payload);

    const isOnServer = rejected.payload.operation !== 'create';
    if (isOnServer) outbox.add('record', payload);
    else if (payload.operation !== 'delete')
      outbox.add('record', { ...payload, operation: 'create' });
    outbox.remove(earlierWrites);
  }

  function buildVersion<Kind extends RecordKind>(
    kind: Kind,
    id: string,
    fields: RecordFields<Kind>,
    previous?: RecordByKind[Kind]
  ) {
    const input = { ...fields, id, updatedAt: clock.createUpdatedAt(previous?.updatedAt) };
    return buildRecord(kind, input as RecordInputByKind[Kind], patientId, previous);
  }

  return {
    discard,

    create<Kind extends RecordKind>(kind: Kind, id: string, fields: RecordFields<Kind>): void {
      addWrite({ kind, operation: 'create', record: buildVersion(kind, id, fields) });
    },

    update<Kind extends RecordKind>(
      kind: Kind,
      previous: RecordByKind[Kind],
      fields: RecordFields<Kind>
    ): void {
      addWrite({
        kind,
        operation: 'update',
        record: buildVersion(kind, previous.id, fields, previous),
      });
    },

    delete(kind: RecordKind, previous: PatientRecord): void {
      const updatedAt = clock.createUpdatedAt(previous.updatedAt);
      addWrite({ kind, operation: 'delete', record: { ...previous, deleted: true, updatedAt } });
    },
  };
}
