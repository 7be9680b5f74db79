import { z } from 'zod';
import { convertKmToM, METRES_PER_KM } from './km-range';

export const CATALOG_FILE_NAME = 'catalog.csv';

const MIN_LIMIT_KMH = 30;
const MAX_LIMIT_KMH = 150;
const MAX_NAME_LENGTH = 60;
const DIRECTIONS = ['north', 'south', 'east', 'west'] as const;
const SOURCES = ['register', 'operator', 'other'] as const;
const FLAGS = [
  'anchor_over_5km',
  'km_conflict',
  'length_mismatch',
  'limit_mixed',
  'not_on_police_list',
  'position_unverified',
] as const;

/** U+FFFD replaces a byte that is not UTF-8. The others are UTF-8 decoded as Windows-1252. */
const ENCODING_ERROR_PATTERN = /[\uFFFDÃÂ]|â€/;
const DAY_FIRST_DATE_PATTERN = /^(\d{1,2})[/.-](\d{1,2})[/.-](\d{4})$/;

const lowerCaseSchema = z.string().toLowerCase();

const identifierSchema = lowerCaseSchema.regex(
  /^[a-z0-9]+(-[a-z0-9]+)*$/,
  'must be letters and digits joined by hyphens',
);

const nameSchema = z
  .string()
  .max(MAX_NAME_LENGTH, `must have at most ${MAX_NAME_LENGTH} characters`)
  .regex(/^[\p{L}\d]\P{Cc}*$/u, 'must start with a letter or digit and have no control character')
  .refine(
    (name) => !ENCODING_ERROR_PATTERN.test(name),
    'must be UTF-8 text (import and save the file as "CSV UTF-8")',
  );

/** Three integer digits at most, so 158528 (158.528 with a thousands separator) is rejected. */
const kmSchema = z
  .string()
  .regex(
    /^\d{1,3}([.,]\d+)?$/,
    'must be a number in [0, 1000) such as 158.528 or 158,528, with no thousands separator',
  )
  .transform((text) => convertKmToM(Number(text.replace(',', '.'))) / METRES_PER_KM);

const LIMIT_MESSAGE = `must be an integer in [${MIN_LIMIT_KMH}, ${MAX_LIMIT_KMH}]`;
const limitSchema = z
  .string()
  .regex(/^\d+([.,]0+)?$/, LIMIT_MESSAGE)
  .transform((text) => Number.parseInt(text, 10))
  .pipe(z.number(LIMIT_MESSAGE).min(MIN_LIMIT_KMH).max(MAX_LIMIT_KMH));

const flagsSchema = lowerCaseSchema
  .transform((text) => text.split(/[ ,;]+/).filter(Boolean))
  .pipe(z.array(z.enum(FLAGS, `must be empty or a list of ${FLAGS.join(', ')}`)));

const isoDateSchema = z.iso.date('must be a date in the form YYYY-MM-DD');

/** Validates the cells of one row. The keys are the column names. */
export const catalogRowSchema = z.object({
  id: identifierSchema,
  road: z
    .string()
    .toUpperCase()
    .regex(/^(A|T|RA)\d{1,2}$/, 'must be a motorway code such as A1, T1 or RA2'),
  direction: lowerCaseSchema.pipe(z.enum(DIRECTIONS, `must be one of ${DIRECTIONS.join(', ')}`)),
  start_name: nameSchema,
  end_name: nameSchema,
  carriageway: identifierSchema,
  start_km: kmSchema,
  end_km: kmSchema,
  limit_kmh: limitSchema,
  active: z.stringbool({
    truthy: ['true', 'vero', '1'],
    falsy: ['false', 'falso', '0'],
    error: 'must be true or false',
  }),
  updated_at: isoDateSchema,
  source: lowerCaseSchema.pipe(z.enum(SOURCES, `must be one of ${SOURCES.join(', ')}`)),
  flags: flagsSchema,
});

/** `catalogRowSchema` for a file in which 09/01/2027 is known to mean 9 January. */
export const dayFirstCatalogRowSchema = catalogRowSchema.extend({
  updated_at: z.string().transform(convertDayFirstDate).pipe(isoDateSchema),
});

export type CatalogValues = z.infer<typeof catalogRowSchema>;
export type CatalogRow = CatalogValues & { lineNumber: number };
export type Direction = CatalogValues['direction'];

export function formatRowError(row: { lineNumber: number }, message: string): string {
  return `${message} (${CATALOG_FILE_NAME} line ${row.lineNumber})`;
}

function convertDayFirstDate(text: string): string {
  return text.replace(
    DAY_FIRST_DATE_PATTERN,
    (_match, day: string, month: string, year: string) =>
      `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
  );
}
