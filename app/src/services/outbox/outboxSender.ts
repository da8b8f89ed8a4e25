import type { PatientRecord } from '@cleartide/core';
import type { Outbox } from '../../store/outboxStore';
import { isRefusal, type ServerError } from '../http/requestError';
import { hasLostConflict, isUserEntry, type PendingWrite } from './pendingWrite';

/** Lets the screen show a new write before the server's reply takes up the JavaScript thread. */
const NEW_WRITE_DELAY_MS = 200;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Each queue is sent oldest first. They are separate so that nothing else can delay a record. */
const QUEUES = ['record', 'labPhoto', 'message', 'other'] as const;
type Queue = (typeof QUEUES)[number];

function getQueue(write: PendingWrite): Queue {
  return isUserEntry(write) ? write.entity : 'other';
}

function listRecordIds(write: PendingWrite): string[] {
  if (write.entity === 'record') return [write.payload.record.id];
  return write.entity === 'labPhoto' ? write.payload.labIds : [];
}

/** A write waits for earlier writes to its record, and a photo for its labs to be created. */
function isBlocked(write: PendingWrite, writes: PendingWrite[]): boolean {
  const recordIds = listRecordIds(write);
  return writes.some((other) => {
    if (other.entity !== 'record' || hasLostConflict(other)) return false;
    const isPrerequisite =
      write.entity === 'labPhoto' ? other.payload.operation === 'create' : other.id < write.id;
    return isPrerequisite && recordIds.includes(other.payload.record.id);
  });
}

/** Returns the earlier refused writes to the same target, which `sentWrite` makes obsolete. */
function listSupersededWrites(sentWrite: PendingWrite, writes: PendingWrite[]): PendingWrite[] {
  const recordIds = listRecordIds(sentWrite);
  return writes.filter(
    (write) =>
      write.id < sentWrite.id &&
      write.entity === sentWrite.entity &&
      write.rejection &&
      listRecordIds(write).some((id) => recordIds.includes(id))
  );
}

/** Exponential with jitter, so that phones do not all return at once after an outage. */
function getRetryDelayMs(attempts: number): number {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** attempts, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Drains the outbox. A write leaves it only when the server has stored it or the user discards it. */
export function startOutboxSender(
  outbox: Outbox,
  sendWrite: (write: PendingWrite) => Promise<void>
) {
  const activeQueues = new Set<Queue>();
  const retryTimers = new Map<Queue, ReturnType<typeof setTimeout>>();
  let isStopped = false;

  function findNextWrite(queue: Queue): PendingWrite | undefined {
    const writes = outbox.listWrites();
    return writes.find(
      (write) => getQueue(write) === queue && !write.rejection && !isBlocked(write, writes)
    );
  }

  function rejectWrite(write: PendingWrite, { reply }: ServerError): void {
    // A refused bookmark or read mark holds nothing that the user could fix.
    if (!isUserEntry(write)) return outbox.remove([write]);
    const serverRecord = reply.current as PatientRecord | undefined;
    outbox.replace({
      ...write,
      rejection: { message: reply.message, fields: reply.fields, serverRecord },
    });
  }

  /** Returns `false` when the write must be tried again later. */
  async function attemptWrite(write: PendingWrite): Promise<boolean> {
    try {
      await sendWrite(write);
      if (!isStopped) outbox.remove([...listSupersededWrites(write, outbox.listWrites()), write]);
      return true;
    } catch (error) {
      if (isStopped) return false;
      if (isRefusal(error)) rejectWrite(write, error);
      else outbox.replace({ ...write, attempts: write.attempts + 1 });
      return isRefusal(error);
    }
  }

  async function drainQueue(queue: Queue): Promise<void> {
    if (activeQueues.has(queue)) return;
    activeQueues.add(queue);
    clearTimeout(retryTimers.get(queue));
    retryTimers.delete(queue);

    let write = findNextWrite(queue);
    try {
      while (write && !isStopped && (await attemptWrite(write))) write = findNextWrite(queue);
    } finally {
      activeQueues.delete(queue);
      if (write && !isStopped) {
        retryTimers.set(
          queue,
          setTimeout(() => void drainQueue(queue), getRetryDelayMs(write.attempts))
        );
      }
    }
  }

  /** Sends without waiting for a retry delay to pass. */
  function drainQueues(): void {
    for (const queue of QUEUES) void drainQueue(queue);
  }

  const unsubscribe = outbox.store.subscribe(({ writes }, previous) => {
    if (writes.length > previous.writes.length)
      return void setTimeout(drainQueues, NEW_WRITE_DELAY_MS);
    // Any other change can release a blocked write.
    for (const queue of QUEUES) if (!retryTimers.has(queue)) void drainQueue(queue);
  });
  drainQueues();

  return {
    drainQueues,
    stop(): void {
      isStopped = true;
      unsubscribe();
      retryTimers.forEach((timer) => clearTimeout(timer));
    },
  };
}
