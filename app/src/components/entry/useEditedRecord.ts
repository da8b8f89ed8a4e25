import type { RecordKind } from '@cleartide/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useAccount } from '../../hooks/contexts';
import { useRecord } from '../../hooks/queries/useRecords';
import type { RecordFields } from '../../services/outbox/recordWrites';

/** Returns the record that a form edits, as it was when the form opened. Without `id`, the entry is new. */
export function useEditedRecord<Kind extends RecordKind>(kind: Kind, id: string | undefined) {
  const { recordWrites } = useAccount();
  const { record, syncState } = useRecord(kind, id);
  const [{ original, rejection }] = useState({ original: record, rejection: syncState?.rejection });

  return {
    original,
    rejectedFields: rejection && (rejection.fields ?? {}),
    saveRecord(fields: RecordFields<Kind>, newId = randomUUID()) {
      if (original) recordWrites.update(kind, original, fields);
      else recordWrites.create(kind, newId, fields);
    },
  };
}
