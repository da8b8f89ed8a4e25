import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { buildVitals } from './inputs';
import { waitUntil } from './waitUntil';

const MAX_WRITES_PER_CLIENT = 1500;
const WRITE_INTERVAL_MS = 5;

export const RECONNECTION_OPTIONS = {
  reconnection: true,
  reconnectionDelay: 20,
  reconnectionDelayMax: 100,
};

/** Repeats a POST after a network error or 503, as the app's outbox does, and returns the reply body. */
export async function postUntilAcknowledged(caller, path, body) {
  const reply = await waitUntil(async () => {
    const attempt = await caller.request('POST', path, body).catch(() => undefined);
    return attempt?.status !== 503 && attempt;
  });
  if (reply.status >= 300) throw new Error(`POST ${path} failed: status=${reply.status}`);
  return reply.body;
}

function emitUntilAcknowledged(socket, message) {
  return waitUntil(async () => {
    const reply = await socket.emitWithAck('message:send', message).catch(() => undefined);
    return reply?.id && reply;
  });
}

/**
 * Writes alerting vitals, machine sessions and chat messages for `patient` at the same time.
 * `acknowledgedIds` has the ids that the server confirmed, by the path that lists them.
 */
export async function startWriteLoad(clinic, patient) {
  const machineSerial = randomUUID();
  await clinic.staff.put(`/patients/${patient.id}/machine`, { machineSerial });
  const socket = await patient.connectSocket(RECONNECTION_OPTIONS);
  const startMs = Date.now();

  const writers = {
    '/vitals': () => postUntilAcknowledged(patient, '/vitals', buildVitals({ systolic: 180 })),
    '/messages': () => emitUntilAcknowledged(socket, { id: randomUUID(), text: 'Hello' }),
    '/exchanges': (index) =>
      postUntilAcknowledged(clinic.machine, '/ingest/sessions', {
        machineSerial,
        startedAt: new Date(startMs - index * 1000).toISOString(),
        fillMl: 2000,
        drainMl: 2100,
      }),
  };

  let isStopped = false;
  const acknowledgedIds = {};
  const results = Promise.allSettled(
    Object.entries(writers).map(async ([path, write]) => {
      const ids = (acknowledgedIds[path] = []);
      while (!isStopped && ids.length < MAX_WRITES_PER_CLIENT) {
        ids.push((await write(ids.length)).id);
        await sleep(WRITE_INTERVAL_MS);
      }
    })
  );

  return {
    patient,
    acknowledgedIds,
    /** Waits until the writes in progress are acknowledged, and throws a writer's error. */
    async stop() {
      isStopped = true;
      const failure = (await results).find(({ status }) => status === 'rejected');
      socket.close();
      if (failure) throw failure.reason;
    },
  };
}
