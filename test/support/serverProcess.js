import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { ApiClient } from './apiClient';
import { waitUntil } from './waitUntil';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export const SERVER_COMMAND = [process.execPath, 'server/dist/main.js'];

/** Runs a command in the project's root. `outputLines` collects both stdout and stderr. */
export function spawnCommand([file, ...commandArguments], environment) {
  const child = spawn(file, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, npm_config_update_notifier: 'false', ...environment },
  });
  const outputLines = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => outputLines.push(line));
  }
  const exitCode = once(child, 'close').then(([code]) => code);

  return {
    outputLines,
    waitForExit: () => exitCode,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    /** Sends `signal` and returns the exit code. */
    stop(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** Waits until a spawned server listens, and adds its `url` and log helpers to it. */
export async function waitForServer(command) {
  const listLogEntries = (message) =>
    command.outputLines
      .filter((line) => line.startsWith('{'))
      .map((line) => JSON.parse(line))
      .filter(({ msg }) => msg === message);

  const { url } = await waitUntil(() => {
    if (!command.isRunning()) throw new Error(`Server exited: ${command.outputLines.join('\n')}`);
    return listLogEntries('server started')[0];
  });
  return {
    ...command,
    url,
    listLogEntries,
    waitForLogEntry: (message) => waitUntil(() => listLogEntries(message)[0]),
    /** Returns a client that calls this process, with the token of `caller` when one is given. */
    createClient: (caller) => new ApiClient(url, caller?.token),
  };
}
