import { z } from 'zod';
import { parseJson } from './parse-json';

export const FIRST_SEQUENCE = 1;

export interface DocumentFormat<Data> {
  /** The document is stored in `<name>.a.json` and `<name>.b.json`. */
  name: string;
  formatVersion: number;
  schema: z.ZodType<Data>;
}

export type DocumentCopy<Data> =
  | { status: 'valid'; sequence: number; data: Data }
  /** `incomplete` is missing or not JSON, which an interrupted save can cause. */
  | { status: 'incomplete' | 'unreadable' | 'newerFormat' };

const versionSchema = z.object({ formatVersion: z.int() });
const envelopeSchema = versionSchema.extend({ sequence: z.int(), data: z.unknown() });

/** A write that stops inside a multi-byte character leaves a file that iOS cannot read as text. */
function escapeNonAscii(json: string): string {
  return json.replace(
    /[\u0080-\uffff]/g,
    (codeUnit) => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function serializeCopy<Data>(
  { formatVersion }: DocumentFormat<Data>,
  sequence: number,
  data: Data,
): string {
  return escapeNonAscii(JSON.stringify({ formatVersion, sequence, data }));
}

export function parseCopy<Data>(
  format: DocumentFormat<Data>,
  content: string | null,
): DocumentCopy<Data> {
  const json = parseJson(content);
  if (json === undefined) return { status: 'incomplete' };

  const storedVersion = versionSchema.safeParse(json).data?.formatVersion ?? 0;
  if (storedVersion > format.formatVersion) return { status: 'newerFormat' };

  const envelope = envelopeSchema.safeParse(json);
  const body = format.schema.safeParse(envelope.data?.data);
  if (!envelope.success || !body.success) return { status: 'unreadable' };
  return { status: 'valid', sequence: envelope.data.sequence, data: body.data };
}

/** Returns whether `content` can be the start of what the document's first save writes. */
export function isPrefixOfFirstSave<Data>(format: DocumentFormat<Data>, content: string): boolean {
  const header = `{"formatVersion":${format.formatVersion},"sequence":${FIRST_SEQUENCE},`;
  return header.startsWith(content) || content.startsWith(header);
}
