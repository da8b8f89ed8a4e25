import type { Pool, PoolClient, QueryResultRow } from 'pg';

/** The pool, or the connection of a transaction. */
export type Database = Pool | PoolClient;

const statementNames = new Map<string, string>();

/** Names a statement, so that each connection parses it once. `sql` must not contain values. */
function getStatementName(sql: string): string {
  let name = statementNames.get(sql);
  if (!name) {
    name = `statement_${statementNames.size}`;
    statementNames.set(sql, name);
  }
  return name;
}

function runStatement<Row extends QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[]
) {
  return database.query<Row>({ name: getStatementName(sql), text: sql, values });
}

export async function queryRows<Row extends QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[] = []
): Promise<Row[]> {
  return (await runStatement<Row>(database, sql, values)).rows;
}

export async function queryOptionalRow<Row extends QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[] = []
): Promise<Row | undefined> {
  return (await runStatement<Row>(database, sql, values)).rows[0];
}

export async function queryRow<Row extends QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[] = []
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, sql, values);
  if (!row) throw new Error(`Expected one row and got none from: ${sql}`);
  return row;
}

/** Returns the `id` column of every row. */
export async function queryIds(database: Database, sql: string, values: unknown[] = []) {
  return (await queryRows<{ id: string }>(database, sql, values)).map(({ id }) => id);
}

/** Runs a statement and returns the number of rows that it affected. */
export async function executeStatement(database: Database, sql: string, values: unknown[] = []) {
  return (await runStatement(database, sql, values)).rowCount ?? 0;
}
