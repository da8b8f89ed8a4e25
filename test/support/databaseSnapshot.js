const UNTRACKED_TABLES = ['migrations', 'socket_io_attachments'];

/** Copies every application table, so that each request of a test can start from the same rows. */
export async function createDatabaseSnapshot(pool) {
  const { rows } = await pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL($1)",
    [UNTRACKED_TABLES]
  );
  const tables = rows.map(({ tablename }) => tablename);
  await pool.query('CREATE SCHEMA snapshot');
  for (const table of tables) await pool.query(`CREATE TABLE snapshot.${table} AS TABLE ${table}`);

  // Foreign keys are checked at the end of a statement, so one statement needs no table order.
  const combineStatements = (buildSql) =>
    `WITH ${tables.map((table) => `${table}_result AS (${buildSql(table)})`)} SELECT;`;
  const restoreSql =
    'SET LOCAL synchronous_commit = off;' +
    combineStatements((table) => `DELETE FROM ${table}`) +
    combineStatements((table) => `INSERT INTO ${table} TABLE snapshot.${table}`);
  const differenceSql = tables
    .map(
      (table) => `SELECT '${table}' AS name
                   WHERE EXISTS (TABLE ${table} EXCEPT TABLE snapshot.${table})
                      OR EXISTS (TABLE snapshot.${table} EXCEPT TABLE ${table})`
    )
    .join(' UNION ALL ');

  return {
    restore: () => pool.query(restoreSql),
    async listChangedTables() {
      const result = await pool.query({ name: 'list_changed_tables', text: differenceSql });
      return result.rows.map(({ name }) => name);
    },
  };
}
