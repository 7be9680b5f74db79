import type { CatalogRow } from '../catalog/catalog-row';
import { formatCatalogRow } from '../catalog/format-catalog-row';
import { calculateOverlapM, formatKmRange } from '../catalog/km-range';
import type { Catalog } from '../catalog/parse-catalog';
import { hasDifferences, type RegisterDiff } from './compare-register';
import type { RegisterSection } from './parse-note';
import { proposeAddedRow, proposeMovedRow, type ProposalContext } from './propose-rows';

type ReportContext = Catalog & ProposalContext;

/** Returns one paragraph for each difference, with the row to paste, and then a summary. */
export function formatDiff(diff: RegisterDiff, catalog: Catalog, currentDate: string): string {
  const { added, moved, removed, inactive } = diff;
  const context = { ...catalog, currentDate };
  return [
    ...added.map((section) => formatAdded(section, context)),
    ...moved.map(({ row, section }) => formatMoved(row, section, context)),
    ...removed.map(
      (row) => `removed ${formatRowSummary(row)}\nDelete its row (line ${row.lineNumber}).`,
    ),
    ...inactive.map((row) => `Note: ${row.id} is in the register, but its row has active=false.`),
    hasDifferences(diff)
      ? `${added.length} added, ${moved.length} moved, ${removed.length} removed.`
      : 'No difference: the catalog matches the register.',
  ].join('\n\n');
}

function formatAdded(section: RegisterSection, context: ReportContext): string {
  const { row, nearestRow } = proposeAddedRow(section, context);
  const overlappingRows = context.rows.filter(
    (other) =>
      (other.source !== 'register' || !other.active) &&
      other.carriageway === row.carriageway &&
      calculateOverlapM(other, row) > 0,
  );
  return [
    `added ${formatRowSummary(row)}`,
    ...overlappingRows.map(
      (other) => `It overlaps ${other.id}. If they are one section, edit that row to keep its id.`,
    ),
    nearestRow
      ? `Append this row, and check limit_kmh, which is copied from ${nearestRow.id}:`
      : 'Append this row, and fill in limit_kmh:',
    formatCatalogRow(row, context.layout),
  ].join('\n');
}

function formatMoved(row: CatalogRow, section: RegisterSection, context: ReportContext): string {
  return [
    `moved ${formatRowSummary(row)}, now ${formatKmRange(section)}`,
    `Replace its row (line ${row.lineNumber}) with:`,
    formatCatalogRow(proposeMovedRow(row, section, context), context.layout),
  ].join('\n');
}

function formatRowSummary(row: RegisterSection & { id: string }): string {
  return `${row.id}: ${row.road} ${row.start_name} → ${row.end_name}, ${formatKmRange(row)}`;
}
