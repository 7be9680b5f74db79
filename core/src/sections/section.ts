import { z } from 'zod';
import { isValidPosition, MAX_LATITUDE_DEG, MAX_LONGITUDE_DEG } from '../geometry/coordinates';

export const MAX_PAYLOAD_SIZE_BYTES = 5_000_000;
const MAX_SECTION_COUNT = 5000;

const latitudeSchema = z.number().min(-MAX_LATITUDE_DEG).max(MAX_LATITUDE_DEG);
const longitudeSchema = z.number().min(-MAX_LONGITUDE_DEG).max(MAX_LONGITUDE_DEG);

// A schema per vertex would take half of the time that loading the database takes without a JIT.
const pathSchema = z.custom<[number, number][]>(
  (path) => Array.isArray(path) && path.length >= 2 && path.every(isValidVertex),
  'Expected at least 2 [lat, lon] vertices, with lat in [-90, 90] and lon in [-180, 180]',
);

function isValidVertex(vertex: unknown): boolean {
  if (!Array.isArray(vertex) || vertex.length !== 2) return false;
  const lat: unknown = vertex[0];
  const lon: unknown = vertex[1];
  return typeof lat === 'number' && typeof lon === 'number' && isValidPosition(lat, lon);
}

const sectionSchema = z.object({
  id: z.string().min(1),
  road: z.string().min(1),
  direction: z.string(),
  startName: z.string(),
  endName: z.string(),
  startLat: latitudeSchema,
  startLon: longitudeSchema,
  endLat: latitudeSchema,
  endLon: longitudeSchema,
  /** `[lat, lon]` vertices in driving order. */
  path: pathSchema,
  lengthM: z.number().positive(),
  limitKmh: z.number().positive(),
  active: z.boolean(),
  updatedAt: z.union([z.iso.datetime({ offset: true }), z.iso.date()]),
  /** True when the gantry positions rest on a single source. */
  positionUnverified: z.boolean().optional(),
  /** True when `lengthM` is longer than `path`, so that the average can read high. */
  lengthUncertain: z.boolean().optional(),
});

/** The body of `GET /sections`. Unknown fields are ignored. */
export const sectionsPayloadSchema = z.object({
  version: z.int().nonnegative(),
  sections: z.array(sectionSchema).min(1).max(MAX_SECTION_COUNT),
});

export type Section = z.infer<typeof sectionSchema>;
export type SectionsPayload = z.infer<typeof sectionsPayloadSchema>;
