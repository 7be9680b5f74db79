import { stringify } from 'csv-stringify/sync';
import type { CatalogValues } from './catalog-row';
import { isItalianLayout, type CatalogLayout } from './catalog-table';
import { formatKm } from './km-range';

/** A row whose limit may still have to be filled in. */
export type DraftRow = Omit<CatalogValues, 'limit_kmh'> & { limit_kmh?: number };

/** Formats a row with the delimiter, column order and decimal separator of the catalog file. */
export function formatCatalogRow(row: DraftRow, layout: CatalogLayout): string {
  const decimalSeparator = isItalianLayout(layout) ? ',' : '.';
  const record = {
    ...row,
    start_km: formatKm(row.start_km).replace('.', decimalSeparator),
    end_km: formatKm(row.end_km).replace('.', decimalSeparator),
    active: String(row.active),
    flags: row.flags.join(' '),
  };
  // Names come from the register, and a spreadsheet must not evaluate one as a formula.
  return stringify([record], { ...layout, escape_formulas: true, eof: false });
}
