import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { EXPO_ENVIRONMENT } from '../expoExport';

export interface Bundler {
  name: string;
  /** Resolves when the process has exited. */
  exited: Promise<unknown>;
  stop(): Promise<unknown>;
}

interface BundlerCommand {
  workspace: string;
  /** The package, which also names its executable. */
  packageName: string;
  commandArguments: string[];
  environment?: NodeJS.ProcessEnv;
}

/** Runs a package's executable without a shell or npx in between, so that signals reach it. */
function startBundler(name: string, command: BundlerCommand): Bundler {
  const { workspace, packageName, commandArguments, environment } = command;
  const workspaceDirectory = new URL(`../../${workspace}/`, import.meta.url);
  const requireFromWorkspace = createRequire(workspaceDirectory);
  const manifestPath = requireFromWorkspace.resolve(`${packageName}/package.json`);
  const { bin } = requireFromWorkspace(manifestPath) as { bin: Record<string, string> };
  const executablePath = join(dirname(manifestPath), String(bin[packageName]));

  const child = spawn(process.execPath, [executablePath, ...commandArguments], {
    cwd: workspaceDirectory,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      if (line.trim()) console.log(`[${name}] ${line}`);
    });
  }

  const exited = once(child, 'exit');
  return {
    name,
    exited,
    stop() {
      child.kill();
      return exited;
    },
  };
}

/** Rebuilds console/dist, which the server serves, whenever a source file changes. */
export function startConsoleBundler(): Bundler {
  return startBundler('console', {
    workspace: 'console',
    packageName: 'vite',
    commandArguments: ['build', '--watch', '--logLevel', 'warn'],
  });
}

/** Serves the app's web build with live reload. */
export function startAppBundler(port: number, serverUrl: string): Bundler {
  return startBundler('app', {
    workspace: 'dev',
    packageName: 'expo',
    commandArguments: ['start', '--web', '--localhost', '--port', String(port)],
    environment: {
      EXPO_PUBLIC_API_URL: serverUrl,
      ...EXPO_ENVIRONMENT,
      // Expo disables file watching when CI is set.
      CI: undefined,
    },
  });
}
