import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import cliProgress from 'cli-progress';
import type { Pool } from 'pg';
import { importLabelFiles, type ImportProgress } from '../labels/labelImport';

export async function runImportLabels(pool: Pool, commandArguments: string[]): Promise<void> {
  const { positionals } = parseArgs({ args: commandArguments, allowPositionals: true });
  if (positionals.length === 0) throw new Error('name at least one drug-label-*.json.zip file');
  // npm runs a script in the package's root, and sets INIT_CWD to the caller's directory.
  const { npm_lifecycle_event: scriptName, INIT_CWD = '' } = process.env;
  const filePaths = positionals.map((path) =>
    resolve(scriptName === 'admin' ? INIT_CWD : '', path)
  );

  const progressBar = new cliProgress.SingleBar({
    format: 'Importing [{bar}] {percentage}% | {duration_formatted} elapsed',
    noTTYOutput: true,
  });
  function showProgress({ totalBytes, readBytes }: ImportProgress) {
    if (progressBar.isActive) progressBar.update(readBytes);
    else progressBar.start(totalBytes, readBytes);
  }

  const result = await importLabelFiles(pool, filePaths, showProgress).finally(() =>
    progressBar.stop()
  );
  console.log(
    `Records read: ${result.recordCount}. Skipped: ${result.skippedCount}. Labels now stored: ${result.storedCount}.`
  );
}
