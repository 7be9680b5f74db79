import { isDeepStrictEqual } from 'node:util';
import { formatRowError, type CatalogRow } from '../catalog/catalog-row';
import { calculateOverlapM, formatKmRange, getKmSign } from '../catalog/km-range';
import { quoteValue } from '../input/input-error';
import type { PathFeaturesById } from '../paths/path-feature';
import { findPathError } from './validate-path';

/** Returns the first error of each invalid row. `rows` must be in driving order. */
export function findDatasetErrors(rows: CatalogRow[], featuresById: PathFeaturesById): string[] {
  // Rows that share an id also share a path, which would make every later message misleading.
  const idErrors = findDuplicateIdErrors(rows);
  if (idErrors.length > 0) return idErrors;

  const errors: string[] = [];
  const previousRowByCarriageway = new Map<string, CatalogRow>();
  for (const row of rows) {
    // An inactive section starts no run, so its replacement may overlap it.
    const previous = row.active ? previousRowByCarriageway.get(row.carriageway) : undefined;
    const error =
      findPathError(row, featuresById.get(row.id)) ??
      (previous && findSequenceError(previous, row, featuresById));
    if (error) errors.push(formatRowError(row, `${row.id}: ${error}`));
    else if (row.active) previousRowByCarriageway.set(row.carriageway, row);
  }
  return errors;
}

function findDuplicateIdErrors(rows: CatalogRow[]): string[] {
  const errors: string[] = [];
  const lineNumbersById = new Map<string, number>();
  for (const row of rows.toSorted((first, second) => first.lineNumber - second.lineNumber)) {
    const firstLineNumber = lineNumbersById.get(row.id);
    if (firstLineNumber === undefined) {
      lineNumbersById.set(row.id, row.lineNumber);
    } else {
      const message = `id must be unique, received "${row.id}" as on line ${firstLineNumber}`;
      errors.push(formatRowError(row, message));
    }
  }
  return errors;
}

/** Checks `row` against the section before it on the same carriageway. Both have a valid path. */
function findSequenceError(
  previous: CatalogRow,
  row: CatalogRow,
  featuresById: PathFeaturesById,
): string | undefined {
  if (formatOrientation(previous) !== formatOrientation(row)) {
    return `carriageway ${row.carriageway} is "${formatOrientation(previous)}" in ${previous.id}, received "${formatOrientation(row)}"`;
  }
  if (calculateOverlapM(previous, row) > 0) {
    return `${formatKmRange(row)} overlaps ${previous.id}, ${formatKmRange(previous)}`;
  }
  const previousEnd = featuresById.get(previous.id)?.geometry.coordinates.at(-1)?.slice(0, 2);
  const start = featuresById.get(row.id)?.geometry.coordinates[0]?.slice(0, 2);
  if (previous.end_km === row.start_km && !isDeepStrictEqual(previousEnd, start)) {
    return `the path must start at ${quoteValue(previousEnd)}, where ${previous.id} ends, received ${quoteValue(start)}`;
  }
  return undefined;
}

function formatOrientation(row: CatalogRow): string {
  return `${row.road} ${row.direction}, km ${getKmSign(row) > 0 ? 'ascending' : 'descending'}`;
}
