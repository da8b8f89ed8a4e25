import type { PatientRecord, RecordKind, UserPatch } from '@cleartide/core';

/**
 * These types are the outbox's stored format. A change that old entries do not satisfy needs a new
 * OUTBOX_FORMAT_VERSION and a migration in outboxStore.ts.
 */
export const OUTBOX_FORMAT_VERSION = 1;

export interface WritePayloads {
  record: { kind: RecordKind; operation: 'create' | 'update' | 'delete'; record: PatientRecord };
  /** With an image it attaches that photo; without one it removes the photo. */
  labPhoto: { patientId: string; labIds: string[] };
  message: { id: string; patientId: string; text: string | null; writtenAt: string };
  acknowledgement: { alertId: string; createdAt: string };
  careRecordRead: { careRecordId: string };
  bookmark: { articleId: string; bookmarked: boolean };
  settings: Pick<UserPatch, 'units' | 'notices'>;
}

export type Entity = keyof WritePayloads;

/** Why the server refused a write. The write is not sent again until the user acts. */
export interface Rejection {
  message: string;
  fields?: Record<string, string>;
  /** After a conflict, the newer version that the server kept. */
  serverRecord?: PatientRecord;
}

export type PendingWrite<WriteEntity extends Entity = Entity> = {
  [Name in WriteEntity]: {
    /** Increases in the order in which writes were made. */
    id: number;
    entity: Name;
    payload: WritePayloads[Name];
    attempts: number;
    hasImage: boolean;
    rejection?: Rejection;
  };
}[WriteEntity];

export function selectWrites<Name extends Entity>(writes: readonly PendingWrite[], entity: Name) {
  return writes.filter((write) => write.entity === entity) as PendingWrite<Name>[];
}

/** Returns whether a write holds something that the user typed or photographed. */
export function isUserEntry(
  write: PendingWrite
): write is PendingWrite<'record' | 'labPhoto' | 'message'> {
  return write.entity === 'record' || write.entity === 'labPhoto' || write.entity === 'message';
}

/** A write that lost a conflict stays only so that the user can be shown what was kept. */
export function hasLostConflict(write: PendingWrite): boolean {
  return write.rejection?.serverRecord !== undefined;
}

/** Returns one write per unsent entry. For a record that is its latest write, with any rejection that blocks it. */
export function listUnsentEntries(writes: readonly PendingWrite[]) {
  const entries = new Map<string | number, PendingWrite<'record' | 'labPhoto' | 'message'>>();
  for (const write of writes.filter(isUserEntry)) {
    const key =
      write.entity === 'record' && !hasLostConflict(write) ? write.payload.record.id : write.id;
    const rejection = entries.get(key)?.rejection;
    entries.set(key, rejection ? { ...write, rejection } : write);
  }
  return [...entries.values()];
}
