import { createHash } from 'node:crypto';

const DIGEST_LENGTH = 16;

/** Returns the truncated hexadecimal SHA-256 of `value` serialised as JSON. */
export function calculateDigest(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, DIGEST_LENGTH);
}
