import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';

const CACHE_DIRECTORY = new URL('../.cache/', import.meta.url);
const SECRET_FILE = new URL('auth-secret', CACHE_DIRECTORY);

/** Returns a random secret that is stored on first use, so that sign-ins survive a restart. */
export function loadAuthSecret(): string {
  if (!existsSync(SECRET_FILE)) {
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    writeFileSync(SECRET_FILE, randomBytes(48).toString('base64'), { mode: 0o600 });
  }
  return readFileSync(SECRET_FILE, 'utf8');
}
