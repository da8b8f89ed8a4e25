/** Prints `error` for an operator, without a stack trace, and exits with status 1. */
export function exitWithError(summary: string, error: unknown): never {
  console.error(`${summary}: ${error instanceof Error ? error.message : String(error)}`);
  process.exit(1);
}
