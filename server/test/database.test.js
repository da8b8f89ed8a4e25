import { createTemporaryDatabase } from '../../dev/backend/database';
import { isDatabaseUnavailable } from '../src/db/connectionErrors';
import { createPool } from '../src/db/pool';
import { runTransaction } from '../src/db/transaction';

let database, pool;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  pool = createPool(database.url, 1);
  await pool.query('CREATE TABLE items (id integer)');
});
afterAll(async () => {
  await pool.end();
  await database.drop();
});

const INSERT_SQL = 'INSERT INTO items VALUES (1)';
const FAILING_SQL = 'SELECT 1 / 0';

describe('runTransaction', () => {
  test('rejects when its work ignored a failed statement', async () => {
    const result = runTransaction(pool, async (connection) => {
      await connection.query(INSERT_SQL);
      await connection.query(FAILING_SQL).catch(() => undefined);
    });
    await expect(result).rejects.toThrow('did not commit');
  });

  test('stores nothing from a branch that continues after a parallel statement failed', async () => {
    let branch;
    const result = runTransaction(pool, (connection) => {
      const failure = connection.query(FAILING_SQL);
      branch = result.catch(() => connection.query(INSERT_SQL));
      return failure;
    });
    await expect(result).rejects.toThrow('division by zero');
    await Promise.allSettled([branch]);
    expect((await pool.query('TABLE items')).rows).toEqual([]);
  });
});

describe('isDatabaseUnavailable', () => {
  async function catchError(databaseUrl, sql, queryTimeoutMs) {
    const failingPool = createPool(databaseUrl, 1, queryTimeoutMs);
    const error = await failingPool.query(sql).catch((rejection) => rejection);
    await failingPool.end();
    return error;
  }

  test('is true when no server listens', async () => {
    const error = await catchError('postgres:///cleartide?host=/nonexistent', 'SELECT 1');
    expect(isDatabaseUnavailable(error)).toBe(true);
  });

  test('is true when the server ends the connection', async () => {
    const error = await catchError(database.url, 'SELECT pg_terminate_backend(pg_backend_pid())');
    expect(isDatabaseUnavailable(error)).toBe(true);
  });

  test('is true when a statement exceeds the query timeout', async () => {
    const error = await catchError(database.url, 'SELECT pg_sleep(60)', 50);
    expect(isDatabaseUnavailable(error)).toBe(true);
  });

  test('is false for an error in the statement', async () => {
    expect(isDatabaseUnavailable(await catchError(database.url, FAILING_SQL))).toBe(false);
  });
});
