import {
  calculatePathLengthM,
  MAX_PAYLOAD_SIZE_BYTES,
  sectionsPayloadSchema,
  type Section,
  type SectionsPayload,
} from '@tratta/core';
import type { CatalogRow } from '../catalog/catalog-row';
import { calculateRangeLengthM } from '../catalog/km-range';
import { assertNoErrors, InputError } from '../input/input-error';
import { parseJson } from '../input/json';
import { convertToSectionPath, type PathFeature } from '../paths/path-feature';
import { DEFAULT_DATA_DIRECTORY, readCatalog, readManifest, readPathFeatures } from './data-files';
import { findDatasetErrors } from './validate-dataset';

const MAX_RANGE_TO_PATH_LENGTH_RATIO = 1.03;

/** Builds the body of `GET /sections`, or throws an `InputError` that lists each invalid row. */
export function loadSectionsPayload(dataDirectory = DEFAULT_DATA_DIRECTORY): SectionsPayload {
  const { rows } = readCatalog(dataDirectory);
  const featuresById = readPathFeatures(dataDirectory);
  assertNoErrors(findDatasetErrors(rows, featuresById));
  return validatePayload({
    version: readManifest(dataDirectory).version,
    sections: rows.map((row) => createSection(row, featuresById.get(row.id)!)),
  });
}

function createSection(row: CatalogRow, feature: PathFeature): Section {
  const path = convertToSectionPath(feature);
  const [startLat, startLon] = path[0]!;
  const [endLat, endLon] = path.at(-1)!;
  const pathLengthM = calculatePathLengthM(path);
  const rangeLengthM = calculateRangeLengthM(row);
  return {
    id: row.id,
    road: row.road,
    direction: row.direction,
    startName: row.start_name,
    endName: row.end_name,
    startLat,
    startLon,
    endLat,
    endLon,
    path,
    ...selectLength(pathLengthM, rangeLengthM),
    limitKmh: row.limit_kmh,
    active: row.active,
    updatedAt: row.updated_at,
    ...(row.flags.includes('position_unverified') && { positionUnverified: true }),
  };
}

/** Prefers `rangeLengthM` when it is clearly longer, so that the average is never underestimated. */
function selectLength(
  pathLengthM: number,
  rangeLengthM: number,
): Pick<Section, 'lengthM' | 'lengthUncertain'> {
  if (rangeLengthM / pathLengthM > MAX_RANGE_TO_PATH_LENGTH_RATIO) {
    return { lengthM: rangeLengthM, lengthUncertain: true };
  }
  return { lengthM: Number(pathLengthM.toFixed(1)) };
}

/** Applies the checks that the app applies to a download. */
function validatePayload(payload: SectionsPayload): SectionsPayload {
  const json = JSON.stringify(payload);
  const sizeBytes = Buffer.byteLength(json);
  if (sizeBytes > MAX_PAYLOAD_SIZE_BYTES) {
    throw new InputError(
      `The payload must be at most ${MAX_PAYLOAD_SIZE_BYTES} bytes, received ${sizeBytes}: simplify the paths`,
    );
  }
  return parseJson(json, sectionsPayloadSchema, 'sections payload');
}
