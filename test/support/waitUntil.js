import { setTimeout as sleep } from 'node:timers/promises';

/** Polls `condition` and returns its first truthy result. */
export async function waitUntil(condition, timeoutMs = 20_000) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const result = await condition();
    if (result) return result;
    await sleep(20);
  }
  throw new Error(`Condition still false after timeoutMs=${timeoutMs}: ${condition}`);
}

/** Waits for the first `name` event of a socket from `ApiClient.connectSocket` and returns its payload. */
export async function waitForEvent(socket, name) {
  return (await waitUntil(() => socket.received.find((event) => event.name === name))).payload;
}
