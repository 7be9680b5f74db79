import { InputError, quoteValue } from '@tratta/backend';

const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const UNKNOWN_PATTERN = /^(|null|nan|[+-]?inf(inity)?)$/i;

/** Returns `null` for an unknown value. `location` is the file and line that an error cites. */
export function parseOptionalNumber(
  text: string | undefined,
  fieldName: string,
  location: string,
): number | null {
  const trimmedText = text?.trim() ?? '';
  if (UNKNOWN_PATTERN.test(trimmedText)) return null;
  if (DECIMAL_PATTERN.test(trimmedText)) return Number(trimmedText.replace(',', '.'));
  throw new InputError(
    `${fieldName} must be a number or empty, received ${quoteValue(text)} (${location})`,
  );
}
