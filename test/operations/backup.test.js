import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { createDeployment } from '../support/deployment';
import { createRouteScenario } from '../support/routeScenario';

const runProgram = promisify(execFile);

let original, restored, scenario, photo;

async function readAllTables({ pool }) {
  const { rows: tables } = await pool.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
      WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = (
      await pool.query(`SELECT stored::text FROM ${name} AS stored ORDER BY 1`)
    ).rows;
  }
  return rowsByTable;
}

// The options are those of docs/deployment.md.
beforeAll(async () => {
  [original, restored] = await Promise.all([createDeployment(), createDeployment()]);
  const server = await original.startServer();
  scenario = await createRouteScenario({ ...server, anonymous: server.createClient() });
  photo = await scenario.callers.patient.get(`/files/${scenario.ids.file}`);
  await server.stop('SIGTERM');

  const dump = await runProgram('pg_dump', ['--format=custom', original.databaseUrl], {
    encoding: 'buffer',
  });
  const restore = runProgram('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${restored.databaseUrl}`,
  ]);
  restore.child.stdin.end(dump.stdout);
  await restore;
});
afterAll(() => Promise.all([original.close(), restored.close()]));

test('a restored database has every row of every table', async () => {
  const originalRows = await readAllTables(original);
  expect(originalRows['public.vitals']).toHaveLength(1);
  expect(await readAllTables(restored)).toEqual(originalRows);
});

describe('a server on the restored database', () => {
  let patient;
  beforeAll(async () => {
    const server = await restored.startServer();
    patient = await server.signIn(scenario.callers.patient.email);
  });

  test('serves the same photo', async () => {
    expect(await patient.get(`/files/${scenario.ids.file}`)).toEqual(photo);
  });

  test('sends the notice that was queued before the backup', async () => {
    await restored.ageJobs();
    expect((await restored.waitForAlertMail(patient)).subject).toBe('New alert in Cleartide');
  });
});
