import { InputError } from '../input/input-error';

/** Not 1, which `sections:diff` returns for a difference. */
export const ERROR_EXIT_CODE = 2;

/** Runs an entry point. Only an unexpected error is printed with its stack trace. */
export async function runCommand(action: () => Promise<unknown>): Promise<void> {
  try {
    await action();
  } catch (error) {
    console.error(error instanceof InputError ? error.message : error);
    process.exitCode = ERROR_EXIT_CODE;
  }
}
