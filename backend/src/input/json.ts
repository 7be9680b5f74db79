import { z } from 'zod';
import { assertNoErrors, describeError, InputError, quoteValue } from './input-error';

/** Parses and validates JSON. `sourceName` is the file path or URL that error messages cite. */
export function parseJson<T>(text: string, schema: z.ZodType<T>, sourceName: string): T {
  const result = schema.safeParse(parseJsonSyntax(text, sourceName), { reportInput: true });
  const issues = result.error?.issues ?? [];
  assertNoErrors(issues.map((issue) => `${formatIssue(issue)} (${sourceName})`));
  return result.data as T;
}

/** Formats an array with one element per line, so that a git diff shows the changed elements. */
export function formatJsonArray(elements: unknown[]): string {
  return `[\n${elements.map((element) => JSON.stringify(element)).join(',\n')}\n]`;
}

function parseJsonSyntax(text: string, sourceName: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InputError(`${sourceName} is not valid UTF-8 JSON: ${describeError(error)}`);
  }
}

function formatIssue({ path, message, input }: z.core.$ZodIssue): string {
  const location = z.core.toDotPath(path) || 'The root value';
  return `${location} is ${input === undefined ? 'missing' : quoteValue(input)}. ${message}`;
}
