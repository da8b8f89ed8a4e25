import { execFile } from 'node:child_process';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { createClinic, createPool, migrateDatabase } from '@cleartide/server';
import { waitUntil } from '../../test/support/waitUntil';
import { createTemporaryDatabase } from '../backend/database';
import { listenOnLoopback } from '../backend/ports';
import { startBackend } from '../backend/startBackend';
import { CLINIC, NURSE, PATIENTS } from '../sample/clinic';

function runNode(commandArguments, environment) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', ...commandArguments], {
    env: { ...process.env, ...environment },
  });
}

test('an unreachable database is reported in one line that names DATABASE_URL', async () => {
  await expect(
    startBackend({ databaseUrl: 'postgres:///cleartide?host=/nonexistent' })
  ).rejects.toThrow(/^Cannot open the database .*set DATABASE_URL.*$/);
});

test('a port in use is reported with the variable that changes it', async () => {
  const otherServer = createServer();
  const port = await listenOnLoopback(otherServer, 0);

  const result = runNode(['dev/main.ts'], { PORT: String(port) }).finally(() =>
    otherServer.close()
  );

  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`Port ${port} is in use: free it, or set PORT`),
  });
});

describe('seeding', () => {
  let database;
  let pool;

  beforeEach(async () => {
    database = await createTemporaryDatabase();
    pool = createPool(database.url, 2);
    await migrateDatabase(pool);
  });

  afterEach(() => pool.end().then(database.drop));

  async function runSeed() {
    const backend = await startBackend({ databaseUrl: database.url });
    await backend.close();
    return backend.sampleClinic;
  }

  test('completes after a first seed was killed', async () => {
    const script = `import('./dev/backend/startBackend.ts').then(({ startBackend }) =>
      startBackend({ databaseUrl: process.env.DATABASE_URL }))`;
    const firstRun = runNode(['--eval', script], { DATABASE_URL: database.url });
    await waitUntil(
      async () => (await pool.query('SELECT FROM patients')).rowCount,
      45_000
    ).finally(() => firstRun.child.kill('SIGKILL'));
    await expect(firstRun).rejects.toMatchObject({ signal: 'SIGKILL' });

    const { joinCode } = await runSeed();

    const { rows } = await pool.query(
      `SELECT join_code, count(*) FROM patients JOIN users USING (id)
         JOIN clinics ON clinics.id = clinic_id WHERE closed_at IS NULL GROUP BY join_code`
    );
    expect(rows).toEqual([{ join_code: joinCode, count: PATIENTS.length }]);
  });

  test('adds nothing when another account has a sample address', async () => {
    await createClinic(pool, CLINIC, NURSE);

    expect(await runSeed()).toBeUndefined();

    expect((await pool.query('SELECT email FROM users')).rows).toEqual([{ email: NURSE.email }]);
  });
});
