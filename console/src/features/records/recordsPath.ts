import type { RecordKind } from '@cleartide/core';

/** Returns the address of a patient's records of one kind, limited to one local day when given. */
export function getRecordsPath(patientId: string, kind: RecordKind, day?: string): string {
  return `/patients/${patientId}/records?${new URLSearchParams(day ? { kind, day } : { kind })}`;
}
