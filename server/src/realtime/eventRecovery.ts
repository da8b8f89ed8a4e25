import type { Resource } from '@cleartide/core';

const RETRY_INTERVAL_MS = 500;

const RESOURCES: Resource[] = [
  'alerts',
  'messages',
  'profile',
  'careRecords',
  'family',
  'articles',
];

interface EventRecoveryOptions {
  /** Rejects while events cannot travel between processes. */
  confirmListening: () => Promise<void>;
  /** Tells every client of every process to read `resource` again. */
  announceChange: (resource: Resource) => void;
}

/**
 * A committed change loses its socket event when the process dies before publishing it, when the
 * reply to COMMIT is lost, or while a LISTEN connection is down. Clients stay connected in all
 * three cases, so they are told to read everything again once the database is back.
 */
export function createEventRecovery({ confirmListening, announceChange }: EventRecoveryOptions) {
  let timer: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function runRecovery(): Promise<void> {
    timer = undefined;
    await confirmListening().then(() => RESOURCES.forEach(announceChange), scheduleRecovery);
  }

  function scheduleRecovery(): void {
    if (!isStopped) timer ??= setTimeout(runRecovery, RETRY_INTERVAL_MS);
  }

  function stopRecovery(): void {
    isStopped = true;
    clearTimeout(timer);
  }

  return { runRecovery, scheduleRecovery, stopRecovery };
}
