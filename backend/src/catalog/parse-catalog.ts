import { assertNoErrors, InputError, quoteValue } from '../input/input-error';
import {
  CATALOG_FILE_NAME,
  catalogRowSchema,
  dayFirstCatalogRowSchema,
  formatRowError,
  type CatalogRow,
} from './catalog-row';
import {
  isItalianLayout,
  parseCatalogTable,
  type CatalogLayout,
  type CatalogRecord,
} from './catalog-table';
import { compareDrivingOrder } from './driving-order';

export interface Catalog {
  layout: CatalogLayout;
  /** In driving order, whatever the order of the file. */
  rows: CatalogRow[];
}

/** Throws an `InputError` that lists each invalid cell with its line, column and value. */
export function parseCatalog(text: string): Catalog {
  const { layout, records } = parseCatalogTable(text);
  if (records.length === 0) throw new InputError(`${CATALOG_FILE_NAME} has no section rows`);
  const results = records.map((record) => parseRow(record, layout));
  assertNoErrors(results.flatMap((result) => result.errors));
  return { layout, rows: results.flatMap((result) => result.row ?? []).sort(compareDrivingOrder) };
}

function parseRow(
  record: CatalogRecord,
  layout: CatalogLayout,
): { row?: CatalogRow; errors: string[] } {
  const { cells, lineNumber } = record;
  const { columns, delimiter } = layout;
  if (cells.slice(columns.length).some(Boolean)) {
    const message = `A row must have ${columns.length} cells, received ${cells.length}: quote any value that contains ${quoteValue(delimiter)}`;
    return { errors: [formatRowError(record, message)] };
  }

  const values = Object.fromEntries(columns.map((column, index) => [column, cells[index] ?? '']));
  const schema = isItalianLayout(layout) ? dayFirstCatalogRowSchema : catalogRowSchema;
  const result = schema.safeParse(values);
  if (result.success) return { row: { ...result.data, lineNumber }, errors: [] };

  const errors = result.error.issues.map(({ path, message }) => {
    const column = String(path[0]);
    return formatRowError(record, `${column} ${message}, received ${quoteValue(values[column])}`);
  });
  return { errors };
}
