import type { Position } from '@tratta/core';
import { calculateDistanceM, interpolatePosition } from './geodesy';

interface Vertex extends Position {
  /** Distance from the first vertex. */
  distanceM: number;
}

export interface Polyline {
  vertices: Vertex[];
  lengthM: number;
}

/** Measures `positions` and removes consecutive duplicates. */
export function createPolyline(positions: Position[]): Polyline {
  const vertices: Vertex[] = [];
  let lengthM = 0;
  for (const position of positions) {
    const previous = vertices.at(-1);
    const segmentLengthM = previous ? calculateDistanceM(previous, position) : 0;
    if (previous && segmentLengthM === 0) continue;
    lengthM += segmentLengthM;
    vertices.push({ lat: position.lat, lon: position.lon, distanceM: lengthM });
  }
  return { vertices, lengthM };
}

/** Outside [0, lengthM], the first or last segment is extrapolated. */
export function getPolylinePosition({ vertices }: Polyline, distanceM: number): Position {
  let lowIndex = 0;
  let highIndex = vertices.length - 1;
  while (highIndex - lowIndex > 1) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (vertices[middleIndex]!.distanceM <= distanceM) lowIndex = middleIndex;
    else highIndex = middleIndex;
  }
  const from = vertices[lowIndex]!;
  const to = vertices[highIndex]!;
  const fraction = (distanceM - from.distanceM) / (to.distanceM - from.distanceM);
  return interpolatePosition(from, to, fraction);
}

export function slicePolyline(polyline: Polyline, startM: number, endM: number): Position[] {
  return [
    getPolylinePosition(polyline, startM),
    ...polyline.vertices.filter(({ distanceM }) => distanceM > startM && distanceM < endM),
    getPolylinePosition(polyline, endM),
  ];
}
