import { formatRowError, type CatalogRow } from '../catalog/catalog-row';
import {
  calculateOverlapM,
  calculateRangeLengthM,
  formatKmRange,
  getKmSign,
} from '../catalog/km-range';
import { readCatalog, readPathFeatures, writePathFeatures } from '../dataset/data-files';
import { findPathError } from '../dataset/validate-path';
import { assertNoErrors } from '../input/input-error';
import { getCarriagewayRange, sliceCarriageway, type Carriageway } from './carriageways';
import { isPathCurrent, PATHS_FILE_NAME, type PathFeature } from './path-feature';

/**
 * Computes the path of each row that has none or whose km changed, and returns those rows.
 * Nothing is written unless every such row succeeds.
 */
export function slicePaths(dataDirectory: string, carriageways: Carriageway[]): CatalogRow[] {
  const featuresById = readPathFeatures(dataDirectory);
  const staleRows = readCatalog(dataDirectory).rows.filter((row) => {
    const feature = featuresById.get(row.id);
    return !feature || !isPathCurrent(feature, row);
  });

  const errors: string[] = [];
  for (const row of staleRows) {
    const result = sliceRow(row, carriageways);
    if ('error' in result) errors.push(formatRowError(row, `${row.id}: ${result.error}`));
    else featuresById.set(row.id, result.feature);
  }
  assertNoErrors(errors);

  if (staleRows.length > 0) writePathFeatures(dataDirectory, featuresById);
  return staleRows;
}

function sliceRow(
  row: CatalogRow,
  carriageways: Carriageway[],
): { feature: PathFeature } | { error: string } {
  const carriageway = carriageways.find(({ id }) => id === row.carriageway);
  if (!carriageway) {
    return {
      error: `carriageway "${row.carriageway}" is not in the carriageway file; correct it, or draw the path in ${PATHS_FILE_NAME}`,
    };
  }

  const range = getCarriagewayRange(carriageway);
  const isWithinRange = calculateOverlapM(row, range) === calculateRangeLengthM(row);
  if (!isWithinRange || getKmSign(row) !== getKmSign(range)) {
    return {
      error: `start_km and end_km must be in driving order within ${formatKmRange(range)} of ${carriageway.id}, received ${formatKmRange(row)}`,
    };
  }

  const { id, start_km, end_km } = row;
  const feature: PathFeature = {
    type: 'Feature',
    properties: { id, carriageway: carriageway.id, start_km, end_km },
    geometry: { type: 'LineString', coordinates: sliceCarriageway(carriageway, row) },
  };
  const error = findPathError(row, feature);
  return error ? { error } : { feature };
}
