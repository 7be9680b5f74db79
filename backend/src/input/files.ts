import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { describeError, InputError } from './input-error';

export const MAX_INPUT_SIZE_BYTES = 50_000_000;

/** npm runs a script in the package directory and passes the caller's directory as INIT_CWD. */
export function resolveUserPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

/** Reads a UTF-8 file without its byte order mark. An invalid byte becomes U+FFFD. */
export function readTextFile(filePath: string): string {
  try {
    const sizeBytes = statSync(filePath).size;
    if (sizeBytes > MAX_INPUT_SIZE_BYTES) {
      throw new Error(`size must be at most ${MAX_INPUT_SIZE_BYTES} bytes, received ${sizeBytes}`);
    }
    return new TextDecoder().decode(readFileSync(filePath));
  } catch (error) {
    throw new InputError(`Cannot read ${filePath}: ${describeError(error)}`);
  }
}

export function writeTextFile(filePath: string, text: string): void {
  try {
    writeFileAtomic.sync(filePath, text);
  } catch (error) {
    throw new InputError(`Cannot write ${filePath}: ${describeError(error)}`);
  }
}
