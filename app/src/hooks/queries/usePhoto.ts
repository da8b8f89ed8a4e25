import { MINUTE_MS, type LabResult } from '@cleartide/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryKeys } from '../../services/account/queryKeys';
import { useAccount } from '../contexts';
import { usePendingWrites } from '../useOutbox';

/** A photo on the server, in the outbox, or just picked. */
export type PhotoSource = { fileId: string } | { writeId: number } | { dataUri: string };

function readAsDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Returns a photo as a data URI. A downloaded photo is held in memory only, never on disk. */
export function usePhoto(source: PhotoSource) {
  const { api, outbox } = useAccount();
  const fileId = 'fileId' in source ? source.fileId : '';
  const writeId = 'writeId' in source ? source.writeId : undefined;
  const query = useQuery({
    queryKey: queryKeys.photo(fileId),
    queryFn: async () => readAsDataUri(await api.downloadImage(fileId)),
    enabled: fileId !== '',
    staleTime: Infinity,
    gcTime: 5 * MINUTE_MS,
    meta: { memoryOnly: true, ignoresServerChanges: true },
  });
  const unsentUri = useMemo(
    () => (writeId === undefined ? undefined : outbox.readImage(writeId)),
    [outbox, writeId]
  );
  return { uri: 'dataUri' in source ? source.dataUri : (unsentUri ?? query.data), query };
}

/** Returns a lab result's photo, taking an unsent change of photo into account. */
export function useLabPhoto(lab: LabResult | undefined): PhotoSource | undefined {
  const writes = usePendingWrites('labPhoto');
  if (!lab) return undefined;
  const unsent = writes.filter(({ payload }) => payload.labIds.includes(lab.id)).at(-1);
  if (unsent) return unsent.hasImage ? { writeId: unsent.id } : undefined;
  return lab.photoFileId ? { fileId: lab.photoFileId } : undefined;
}
