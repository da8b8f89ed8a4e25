import { buildVitals, createTimestamp } from './inputs';
import { waitUntil } from './waitUntil';

export function editRecord(patient, kind, record, fields) {
  return patient.put(`/${kind}/${record.id}`, {
    ...record,
    updatedAt: createTimestamp(),
    ...fields,
  });
}

export function deleteRecord(patient, kind, record, updatedAt = createTimestamp()) {
  return patient.delete(`/${kind}/${record.id}?updatedAt=${updatedAt}`);
}

/**
 * Returns the payload of every `name` event sent to `socket` so far. Events arrive in order, so it
 * saves a marker record for `patient`, whom the socket's user can read, and waits for its event.
 */
export async function listEventPayloads(patient, socket, name) {
  const marker = await patient.post('/vitals', buildVitals({ urineMl: 500 }));
  await waitUntil(() => socket.received.some(({ payload }) => payload.record?.id === marker.id));
  return socket.received.filter((event) => event.name === name).map(({ payload }) => payload);
}

/** Follows `nextCursor` and returns the items of each page. */
export async function listPages(caller, path, query = {}) {
  const { items, nextCursor: cursor } = await caller.get(`${path}?${new URLSearchParams(query)}`);
  return cursor ? [items, ...(await listPages(caller, path, { ...query, cursor }))] : [items];
}
