/** Prints the message of `error` without a stack trace, and exits with status 1. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
