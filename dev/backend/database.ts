import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { createPool } from '@cleartide/server';
import pg from 'pg';

const DEFAULT_DATABASE_NAME = 'cleartide_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const UNKNOWN_DATABASE_CODE = '3D000';
/** Where Debian, Fedora and Homebrew put the socket on which the OS user needs no password. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** Returns DATABASE_URL, or else the address of cleartide_dev on the local server as the OS user. */
export function getDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const url = new URL(`postgres://localhost/${DEFAULT_DATABASE_NAME}`);
  url.username = userInfo().username;
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.5432`)
  );
  if (socketDirectory) url.searchParams.set('host', socketDirectory);
  return url.href;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

async function runStatement(databaseUrl: string, sql: string): Promise<void> {
  const pool = createPool(databaseUrl, 1);
  await pool.query(sql).finally(() => pool.end());
}

function runMaintenanceStatement(databaseUrl: string, sql: string): Promise<void> {
  return runStatement(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), sql);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNKNOWN_DATABASE_CODE) throw error;
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runMaintenanceStatement(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
}

/** Creates an empty database, for a test or benchmark, on the server of `getDatabaseUrl`. */
export async function createTemporaryDatabase() {
  const name = `cleartide_temporary_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await runMaintenanceStatement(url, `CREATE DATABASE ${name}`);
  return { url, drop: () => runMaintenanceStatement(url, `DROP DATABASE ${name} WITH (FORCE)`) };
}
