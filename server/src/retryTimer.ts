interface RetryTimerOptions {
  delayMs: number;
  /** Called every `delayMs` until it resolves. */
  checkReady: () => Promise<unknown>;
  onReady: () => void;
}

/** Creates a timer that calls `onReady` once `checkReady` resolves. Waiting calls are merged. */
export function createRetryTimer({ delayMs, checkReady, onReady }: RetryTimerOptions) {
  let timer: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function runNow(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    try {
      await checkReady();
    } catch {
      return schedule();
    }
    if (!isStopped) onReady();
  }

  function schedule(): void {
    if (!isStopped) timer ??= setTimeout(runNow, delayMs);
  }

  function stop(): void {
    isStopped = true;
    clearTimeout(timer);
  }

  return { runNow, schedule, stop };
}
