import { fileURLToPath } from 'node:url';

// This module is one directory below server/ both as source (src/) and when bundled (dist/).
const resolveFromServer = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_DIRECTORY = resolveFromServer('migrations');
export const CONSOLE_DIRECTORY = resolveFromServer('../console/dist');
