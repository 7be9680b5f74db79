import { z } from 'zod';
import type { KmRange } from '../catalog/km-range';
import { parseJson } from '../input/json';

/** 6 decimals are about 0.1 m. */
const COORDINATE_DECIMAL_COUNT = 6;

interface Vertex {
  lat: number;
  lon: number;
  km: number;
}

const vertexSchema = z
  .tuple([z.number(), z.number(), z.number()])
  .transform(([lat, lon, km]): Vertex => ({ lat, lon, km }));

const carriagewaySchema = z.object({
  id: z.string(),
  /** In driving order. */
  vertices: z
    .array(vertexSchema)
    .min(2)
    .refine(isKmMonotonic, 'km must be strictly ascending or strictly descending'),
});

export type Carriageway = z.infer<typeof carriagewaySchema>;

export function parseCarriageways(text: string, sourceName: string): Carriageway[] {
  return parseJson(text, z.array(carriagewaySchema), sourceName);
}

export function getCarriagewayRange({ vertices }: Carriageway): KmRange {
  return { start_km: vertices[0]!.km, end_km: vertices.at(-1)!.km };
}

/** Returns the `[lon, lat]` positions of `range`, which must lie within the carriageway. */
export function sliceCarriageway({ vertices }: Carriageway, range: KmRange): [number, number][] {
  const lowKm = Math.min(range.start_km, range.end_km);
  const highKm = Math.max(range.start_km, range.end_km);
  return [
    interpolateVertex(vertices, range.start_km),
    ...vertices.filter(({ km }) => km > lowKm && km < highKm),
    interpolateVertex(vertices, range.end_km),
  ].map(({ lat, lon }) => [roundCoordinate(lon), roundCoordinate(lat)]);
}

function interpolateVertex(vertices: Vertex[], km: number): Vertex {
  for (const [index, end] of vertices.slice(1).entries()) {
    const start = vertices[index]!;
    const fraction = (km - start.km) / (end.km - start.km);
    if (fraction < 0 || fraction > 1) continue;
    return {
      lat: start.lat + fraction * (end.lat - start.lat),
      lon: start.lon + fraction * (end.lon - start.lon),
      km,
    };
  }
  throw new RangeError(`km must lie within the carriageway, received ${km}`);
}

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
}

function isKmMonotonic(vertices: Vertex[]): boolean {
  const stepsKm = vertices.slice(1).map((vertex, index) => vertex.km - vertices[index]!.km);
  return stepsKm.every((stepKm) => stepKm > 0) || stepsKm.every((stepKm) => stepKm < 0);
}
