import { isDeepStrictEqual } from 'node:util';
import { formatRowProblem, type CatalogRow } from '../catalog/catalog-row';
import { calculateOverlapM, formatKmRange, getKmSign } from '../catalog/km-range';
import { quoteValue } from '../input/input-error';
import type { PathFeaturesById } from '../paths/path-feature';
import { findPathProblem } from './validate-path';

/** Returns the first problem of each invalid row. `rows` must be in driving order. */
export function findDatasetProblems(rows: CatalogRow[], featuresById: PathFeaturesById): string[] {
  // Rows that share an id also share a path, which would make every later message misleading.
  const idProblems = findDuplicateIdProblems(rows);
  if (idProblems.length > 0) return idProblems;

  const problems: string[] = [];
  const previousRowByCarriageway = new Map<string, CatalogRow>();
  for (const row of rows) {
    // An inactive section starts no run, so its replacement may overlap it.
    const previous = row.active ? previousRowByCarriageway.get(row.carriageway) : undefined;
    const problem =
      findPathProblem(row, featuresById.get(row.id)) ??
      (previous && findSequenceProblem(previous, row, featuresById));
    if (problem) problems.push(formatRowProblem(row, `${row.id}: ${problem}`));
    else if (row.active) previousRowByCarriageway.set(row.carriageway, row);
  }
  return problems;
}

function findDuplicateIdProblems(rows: CatalogRow[]): string[] {
  const problems: string[] = [];
  const lineNumbersById = new Map<string, number>();
  for (const row of rows.toSorted((first, second) => first.lineNumber - second.lineNumber)) {
    const firstLineNumber = lineNumbersById.get(row.id);
    if (firstLineNumber === undefined) {
      lineNumbersById.set(row.id, row.lineNumber);
    } else {
      const message = `id must be unique, received "${row.id}" as on line ${firstLineNumber}`;
      problems.push(formatRowProblem(row, message));
    }
  }
  return problems;
}

/** Checks `row` against the section before it on the same carriageway. Both have a valid path. */
function findSequenceProblem(
  previous: CatalogRow,
  row: CatalogRow,
  featuresById: PathFeaturesById,
): string | undefined {
  if (describeOrientation(previous) !== describeOrientation(row)) {
    return `carriageway ${row.carriageway} is "${describeOrientation(previous)}" in ${previous.id}, received "${describeOrientation(row)}"`;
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

function describeOrientation(row: CatalogRow): string {
  return `${row.road} ${row.direction}, km ${getKmSign(row) > 0 ? 'ascending' : 'descending'}`;
}
