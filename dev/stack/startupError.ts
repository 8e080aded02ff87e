/** A failure that the developer can fix. `message` is one sentence that says how. */
export class StartupError extends Error {}

/** Prints a `StartupError` without its stack trace, and exits. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
