import type { RecordByKind, RecordInputByKind, RecordKind } from '../schemas/records';
import { computeUf } from './ultrafiltration';

type RecordBuilders = {
  [Kind in RecordKind]: (
    input: RecordInputByKind[Kind] & { patientId: string; deleted: boolean },
    previous: RecordByKind[Kind] | undefined
  ) => RecordByKind[Kind];
};

const RECORD_BUILDERS: RecordBuilders = {
  vitals: (input) => ({ ...input, source: 'manual' }),
  exchanges: (input) => ({ ...input, source: 'manual', ufMl: computeUf(input) }),
  labs: (input, previous) => ({
    ...input,
    photoFileId:
      input.photoFileId === undefined ? (previous?.photoFileId ?? null) : input.photoFileId,
  }),
};

/** Returns the record that results from a manual write, on the phone and on the server alike. */
export function buildRecord<Kind extends RecordKind>(
  kind: Kind,
  input: RecordInputByKind[Kind],
  patientId: string,
  previous?: RecordByKind[Kind]
): RecordByKind[Kind] {
  return RECORD_BUILDERS[kind]({ ...input, patientId, deleted: false }, previous);
}
