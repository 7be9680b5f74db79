import { InputError } from '@tratta/backend';

/** Ends a command: an `InputError` prints its message only, any other error its stack too. */
export function reportCommandError(error: unknown): void {
  console.error(error instanceof InputError ? error.message : error);
  process.exitCode = 1;
}
