import { useRef } from 'react';

/** `crypto.randomUUID` exists only on HTTPS and localhost, and a clinic may trial on plain HTTP. */
function generateUuid(): string {
  const hex = Array.from(crypto.getRandomValues(new Uint8Array(30)), (byte) =>
    (byte % 16).toString(16)
  ).join('');
  return hex.replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
}

/**
 * Returns a function that runs a create request with a client id. A retry of the same `content`
 * reuses the id, so a lost reply creates no duplicate. Edited content gets a new id, because the
 * server ignores the body of a repeated one.
 */
export function useIdempotencyKey() {
  const attemptRef = useRef<{ id: string; fingerprint: string }>(undefined);

  return async function sendOnce(content: unknown, send: (id: string) => Promise<unknown>) {
    const fingerprint = JSON.stringify(content);
    if (attemptRef.current?.fingerprint !== fingerprint)
      attemptRef.current = { id: generateUuid(), fingerprint };
    await send(attemptRef.current.id);
    attemptRef.current = undefined;
  };
}
