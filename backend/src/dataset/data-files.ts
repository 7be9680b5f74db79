import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { CATALOG_FILE_NAME } from '../catalog/catalog-row';
import { parseCatalog, type Catalog } from '../catalog/parse-catalog';
import { readTextFile, writeTextFile } from '../input/files';
import {
  formatPathFeatures,
  parsePathFeatures,
  PATHS_FILE_NAME,
  type PathFeaturesById,
} from '../paths/path-feature';
import { formatManifest, MANIFEST_FILE_NAME, parseManifest, type Manifest } from './manifest';

export const DEFAULT_DATA_DIRECTORY = join(__dirname, '..', '..', 'data');

export function readCatalog(dataDirectory: string): Catalog {
  return parseCatalog(readTextFile(join(dataDirectory, CATALOG_FILE_NAME)));
}

/** A missing file has no paths, so `sections:slice` can recompute all of them. */
export function readPathFeatures(dataDirectory: string): PathFeaturesById {
  const filePath = join(dataDirectory, PATHS_FILE_NAME);
  if (!existsSync(filePath)) return new Map();
  return parsePathFeatures(readTextFile(filePath));
}

export function writePathFeatures(dataDirectory: string, featuresById: PathFeaturesById): void {
  writeTextFile(join(dataDirectory, PATHS_FILE_NAME), formatPathFeatures(featuresById));
}

export function readManifest(dataDirectory: string): Manifest {
  return parseManifest(readTextFile(join(dataDirectory, MANIFEST_FILE_NAME)));
}

export function writeManifest(dataDirectory: string, manifest: Manifest): void {
  writeTextFile(join(dataDirectory, MANIFEST_FILE_NAME), formatManifest(manifest));
}
