import { runCreateClinic } from './src/admin/createClinicCommand';
import { runImportLabels } from './src/admin/importLabelsCommand';
import { migrateDatabase } from './src/db/migrate';
import { createPool } from './src/db/pool';
import { exitWithError } from './src/exitWithError';
import { readDatabaseUrl } from './src/settings';

const USAGE = `Usage: npm run admin -- COMMAND
  create-clinic --name NAME --phone PHONE --staff-name NAME --staff-email EMAIL [--json]
  import-labels FILE...`;

const COMMANDS = new Map([
  ['create-clinic', runCreateClinic],
  ['import-labels', runImportLabels],
]);

const [commandName = '', ...commandArguments] = process.argv.slice(2);
const runCommand = COMMANDS.get(commandName);
if (!runCommand) {
  console.error(USAGE);
  process.exit(commandName === '--help' ? 0 : 2);
}

try {
  const pool = createPool(readDatabaseUrl(process.env));
  await migrateDatabase(pool);
  await runCommand(pool, commandArguments);
  await pool.end();
} catch (error) {
  exitWithError(`${commandName} failed`, error);
}
