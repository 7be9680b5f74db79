/** A fault in the developer's environment. Its message is one line that says what to do. */
export class SetupError extends Error {}

/** Ends a command: a `SetupError` prints its message only, any other error its stack too. */
export function reportCommandError(error: unknown): void {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}
