import type { RecordByKind, RecordKind } from '@cleartide/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useAccount } from '../../hooks/contexts';
import { useRecordsReader } from '../../hooks/queries/useRecords';
import { queryKeys } from '../../services/account/queryKeys';
import type { RecordFields } from '../../services/outbox/recordWrites';

/** Returns the record that a form edits, as it was when the form opened. Without `id`, the entry is new. */
export function useEditedRecord<Kind extends RecordKind>(kind: Kind, id: string | undefined) {
  const { recordWrites, queryClient } = useAccount();
  const readRecords = useRecordsReader(kind);
  const [{ original, rejection }] = useState(() => {
    if (id === undefined) return {};
    const { records, syncStates } = readRecords();
    return {
      // A record older than the loaded pages was fetched by its detail screen.
      original:
        records.find((record) => record.id === id) ??
        queryClient.getQueryData<RecordByKind[Kind]>(queryKeys.record(id)),
      rejection: syncStates.get(id)?.rejection,
    };
  });

  return {
    original,
    rejectedFields: rejection && (rejection.fields ?? {}),
    saveRecord(fields: RecordFields<Kind>, newId = randomUUID()) {
      if (original) recordWrites.update(kind, original, fields);
      else recordWrites.create(kind, newId, fields);
    },
  };
}
