import { parse } from 'csv-parse/sync';
import { assertNoErrors, describeError, InputError } from '../input/input-error';
import { CATALOG_FILE_NAME, catalogRowSchema, formatRowError } from './catalog-row';

const REQUIRED_COLUMNS = Object.keys(catalogRowSchema.shape);

/** A km column name and the delimiter after it. Title rows above the header do not match. */
const HEADER_PATTERN = /(?:start|end)[ _-]km[" ]*([,;\t|])/i;

export interface CatalogLayout {
  delimiter: string;
  /** Normalised header cells in file order, including columns that the server ignores. */
  columns: string[];
}

export interface CatalogRecord {
  cells: string[];
  lineNumber: number;
}

/** Splits the catalog into cells, skipping title rows and empty rows. */
export function parseCatalogTable(text: string): {
  layout: CatalogLayout;
  records: CatalogRecord[];
} {
  const lines = text.split(/\r\n|\r|\n/);
  const headerIndex = lines.findIndex((line) => HEADER_PATTERN.test(line));
  const delimiter = lines[headerIndex]?.match(HEADER_PATTERN)?.[1];
  if (!delimiter) {
    throw new InputError(
      `${CATALOG_FILE_NAME} must be UTF-8 CSV with the header ${REQUIRED_COLUMNS.join(',')}`,
    );
  }
  // Title rows are emptied rather than removed, so line numbers stay those of the file.
  const csv = lines.fill('', 0, headerIndex).join('\n');
  const [header, ...records] = parseRecords(csv, delimiter);
  const columns = header?.cells.map((cell) => cell.toLowerCase().replace(/[ -]/g, '_')) ?? [];
  assertNoErrors(findHeaderErrors(columns, headerIndex + 1));
  return { layout: { delimiter, columns }, records };
}

/** Spreadsheets delimit with semicolons in locales with decimal commas and day-first dates. */
export function isItalianLayout(layout: CatalogLayout): boolean {
  return layout.delimiter === ';';
}

function parseRecords(csv: string, delimiter: string): CatalogRecord[] {
  const records: CatalogRecord[] = [];
  try {
    parse(csv, {
      delimiter,
      trim: true,
      relax_column_count: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      on_record: (cells, { lines }) => {
        records.push({ cells: cells.map(normalizeCell), lineNumber: lines });
        return null;
      },
    });
  } catch (error) {
    const lineNumber = (records.at(-1)?.lineNumber ?? 0) + 1;
    throw new InputError(formatRowError({ lineNumber }, `Invalid CSV: ${describeError(error)}`));
  }
  return records;
}

function normalizeCell(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function findHeaderErrors(columns: string[], lineNumber: number): string[] {
  return REQUIRED_COLUMNS.flatMap((name) => {
    const matchCount = columns.filter((column) => column === name).length;
    const message = `The header must have one ${name} column, received ${matchCount}`;
    return matchCount === 1 ? [] : [formatRowError({ lineNumber }, message)];
  });
}
