import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The synthetic road follows the meridian 11° E southwards from 45° N. */
const KM_PER_LATITUDE_DEG = 111.12;

const DEFAULT_ROW = {
  id: 'first',
  road: 'A1',
  direction: 'south',
  start_name: 'Alfa',
  end_name: 'Città Beta',
  carriageway: 'a1-south',
  start_km: '10.500',
  end_km: '20.000',
  limit_kmh: '130',
  active: 'true',
  updated_at: '2027-01-09',
  source: 'register',
  flags: '',
};

export const CATALOG_HEADER = Object.keys(DEFAULT_ROW).join(',');

const temporaryDirectories = [];

afterAll(() => {
  for (const directory of temporaryDirectories) rmSync(directory, { recursive: true });
});

export function createRow(overrides = {}) {
  return { ...DEFAULT_ROW, ...overrides };
}

export function formatCatalog(rows, delimiter = ',') {
  return [Object.keys(DEFAULT_ROW), ...rows.map(Object.values)]
    .map((cells) => `${cells.join(delimiter)}\n`)
    .join('');
}

/** Returns `[lon, lat]`. */
export function calculatePosition(km) {
  return [11, Number((45 - km / KM_PER_LATITUDE_DEG).toFixed(6))];
}

export function createFeature(
  row,
  coordinates = [row.start_km, row.end_km].map(calculatePosition),
) {
  return {
    type: 'Feature',
    properties: { id: row.id, start_km: Number(row.start_km), end_km: Number(row.end_km) },
    geometry: { type: 'LineString', coordinates },
  };
}

export function createCarriageway(id, vertexKms) {
  return { id, vertices: vertexKms.map((km) => [45 - km / KM_PER_LATITUDE_DEG, 11, km]) };
}

export function writeCatalog(dataDirectory, rows, delimiter = ',') {
  writeFileSync(join(dataDirectory, 'catalog.csv'), formatCatalog(rows, delimiter));
}

/** Creates unpublished data files (version 0), by default with a straight path for each row. */
export function createDataDirectory(rows, features = rows.map((row) => createFeature(row))) {
  const directory = mkdtempSync(join(tmpdir(), 'tratta-data-'));
  temporaryDirectories.push(directory);
  writeCatalog(directory, rows);
  writeFileSync(
    join(directory, 'paths.geojson'),
    JSON.stringify({ type: 'FeatureCollection', features }),
  );
  writeFileSync(join(directory, 'version.json'), '{"version":0,"digest":"","sections":[]}');
  return directory;
}

export function readDataFiles(directory) {
  return Object.fromEntries(
    readdirSync(directory).map((name) => [name, readFileSync(join(directory, name), 'utf8')]),
  );
}

export function readFeatures(directory) {
  return JSON.parse(readDataFiles(directory)['paths.geojson']).features;
}
