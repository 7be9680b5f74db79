import type { Section } from '@tratta/core';
import { z } from 'zod';
import type { CatalogValues } from '../catalog/catalog-row';
import { InputError, quoteValue } from '../input/input-error';
import { formatJsonArray, parseJson } from '../input/json';

export const PATHS_FILE_NAME = 'paths.geojson';

/** Loose objects keep the members that a GIS editor adds when the file is rewritten. */
const pathFeatureSchema = z.looseObject({
  type: z.literal('Feature'),
  /** The section, and the catalog values for which the path was sliced or drawn. */
  properties: z.looseObject({
    id: z.string(),
    carriageway: z.string().nullish(),
    start_km: z.number(),
    end_km: z.number(),
  }),
  geometry: z.looseObject({
    type: z.literal('LineString'),
    /** `[lon, lat]`, optionally followed by an altitude. */
    coordinates: z.array(z.tuple([z.number(), z.number()], z.number())).min(2),
  }),
});

const featureCollectionSchema = z.object({ features: z.array(pathFeatureSchema) });

export type PathFeature = z.infer<typeof pathFeatureSchema>;
export type PathFeaturesById = Map<string, PathFeature>;

export function parsePathFeatures(text: string): PathFeaturesById {
  const featuresById: PathFeaturesById = new Map();
  for (const feature of parseJson(text, featureCollectionSchema, PATHS_FILE_NAME).features) {
    const { id } = feature.properties;
    if (featuresById.has(id)) {
      throw new InputError(`${PATHS_FILE_NAME} has two features with the id ${quoteValue(id)}`);
    }
    featuresById.set(id, feature);
  }
  return featuresById;
}

/** Sorts by id, so that the file does not depend on the order of edits. */
export function formatPathFeatures(featuresById: PathFeaturesById): string {
  const features = [...featuresById.keys()].sort().map((id) => featuresById.get(id));
  return `{"type":"FeatureCollection","features":${formatJsonArray(features)}}\n`;
}

/** A drawn path has no `carriageway` property, so only its km are compared. */
export function isPathCurrent({ properties }: PathFeature, row: CatalogValues): boolean {
  return (
    properties.start_km === row.start_km &&
    properties.end_km === row.end_km &&
    (!properties.carriageway || properties.carriageway === row.carriageway)
  );
}

/** Returns `[lat, lon]` vertices. A repeated vertex is dropped: its segment has no bearing. */
export function convertToSectionPath({ geometry: { coordinates } }: PathFeature): Section['path'] {
  return coordinates
    .filter(([lon, lat], index) => {
      const previous = coordinates[index - 1];
      return lon !== previous?.[0] || lat !== previous[1];
    })
    .map(([lon, lat]) => [lat, lon]);
}
