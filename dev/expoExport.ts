import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

/** Keeps Expo from downloading its DevTools and from calling its services. */
export const EXPO_ENVIRONMENT = {
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** Runs `expo export` in a workspace. The bundles are written to that workspace's dist/. */
export function exportExpoProject(
  workspace: 'app' | 'dev',
  commandArguments: string[],
  environment?: NodeJS.ProcessEnv
): void {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expoCliPath, 'export', ...commandArguments], {
    cwd: new URL(`../${workspace}/`, import.meta.url),
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
    stdio: 'inherit',
  });
}
