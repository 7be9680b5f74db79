import type { Position } from '../fixes/fix';
import { clampValue } from './clamp';
import type { SectionGeometry, Segment } from './section-geometry';

export interface PathPoint {
  segmentIndex: number;
  /** Distance along the path, in [0, pathLengthM]. */
  offsetM: number;
}

/** The point of a path that is nearest to a position. */
export interface Projection extends PathPoint {
  distanceFromPathM: number;
  bearingDeg: number;
}

export const PATH_START: PathPoint = { segmentIndex: 0, offsetM: 0 };

export function projectOntoSegment(segment: Segment, position: Position): Projection {
  const { from, to, scale, lengthM } = segment;
  const segmentEastM = (to.lon - from.lon) * scale.mPerDegreeLon;
  const segmentNorthM = (to.lat - from.lat) * scale.mPerDegreeLat;
  const eastM = (position.lon - from.lon) * scale.mPerDegreeLon;
  const northM = (position.lat - from.lat) * scale.mPerDegreeLat;
  const dotProduct = eastM * segmentEastM + northM * segmentNorthM;
  const fraction = clampValue(dotProduct / (lengthM * lengthM), 0, 1);
  return {
    segmentIndex: segment.index,
    offsetM: segment.offsetM + fraction * lengthM,
    distanceFromPathM: Math.hypot(
      eastM - fraction * segmentEastM,
      northM - fraction * segmentNorthM,
    ),
    bearingDeg: segment.bearingDeg,
  };
}

/**
 * Projects onto the segments within `rangeM` of `origin` along the path. The range keeps the cost
 * independent of the path's length, and excludes the other side of a hairpin bend.
 */
export function projectOntoPath(
  { segments }: SectionGeometry,
  position: Position,
  origin: PathPoint,
  rangeM: number,
): Projection {
  let index = origin.segmentIndex;
  while (index > 0 && (segments[index]?.offsetM ?? 0) > origin.offsetM - rangeM) index -= 1;

  let nearest: Projection = { ...PATH_START, distanceFromPathM: Infinity, bearingDeg: 0 };
  let segment = segments[index];
  while (segment && segment.offsetM <= origin.offsetM + rangeM) {
    const projection = projectOntoSegment(segment, position);
    if (projection.distanceFromPathM < nearest.distanceFromPathM) nearest = projection;
    segment = segments[segment.index + 1];
  }
  return nearest;
}
