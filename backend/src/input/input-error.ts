const MAX_LISTED_ERROR_COUNT = 250;
const MAX_QUOTED_LENGTH = 200;

/** An invalid file, argument, setting or environment. It is printed one error per line, with no stack trace. */
export class InputError extends Error {}

export function assertNoErrors(errors: string[]): void {
  if (errors.length === 0) return;
  const lines = errors.slice(0, MAX_LISTED_ERROR_COUNT);
  if (errors.length > lines.length) lines.push(`and ${errors.length - lines.length} more`);
  throw new InputError(lines.join('\n'));
}

/** Formats a received value for an error message: quoted, on one line and of bounded length. */
export function quoteValue(value: unknown): string {
  const json = JSON.stringify(value) ?? 'nothing';
  return json.length > MAX_QUOTED_LENGTH ? `${json.slice(0, MAX_QUOTED_LENGTH)}…` : json;
}

/** Returns the message of the innermost cause, on one line. */
export function describeError(error: unknown): string {
  const { message, cause } = error as Error;
  return (cause ? describeError(cause) : '') || message.replace(/[\s\p{Cc}]+/gu, ' ');
}
