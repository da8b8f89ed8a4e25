import { setTimeout as sleep } from 'node:timers/promises';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const POLL_INTERVAL_MS = 250;
const INITIAL_PARENT_PID = process.ppid;

/** Resolves on a stop signal, or when the parent process has exited. */
export function waitForStopRequest(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) process.on(signal, () => resolve());
    // npm forwards SIGTERM to the script's shell, and Debian's shell exits without passing it on.
    setInterval(() => process.ppid !== INITIAL_PARENT_PID && resolve(), POLL_INTERVAL_MS).unref();
  });
}

async function isUrlReady(url: string): Promise<boolean> {
  const response = await fetch(url, { method: 'HEAD' }).catch(() => undefined);
  return response?.ok === true;
}

export async function waitForUrls(urls: string[]): Promise<void> {
  for (const url of urls) {
    while (!(await isUrlReady(url))) await sleep(POLL_INTERVAL_MS);
  }
}
