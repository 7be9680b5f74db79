import type { Position } from '../fixes/fix';
import type { Section } from '../sections/section';
import type { Gantry } from './gantry';
import { calculatePlaneScale, measureDisplacement, type PlaneScale } from './planar';

/** The bearing of a shorter segment is dominated by the rounding of its coordinates. */
const MIN_SEGMENT_LENGTH_M = 10;

export interface Segment {
  index: number;
  from: Position;
  to: Position;
  scale: PlaneScale;
  /** Distance along the path to `from`. */
  offsetM: number;
  lengthM: number;
  bearingDeg: number;
}

export interface SectionGeometry {
  section: Section;
  segments: Segment[];
  /** Can differ from `section.lengthM`, to which the displayed figures are scaled. */
  pathLengthM: number;
  start: Gantry;
  end: Gantry;
}

/** Returns `null` for a path with no length. */
export function createSectionGeometry(section: Section): SectionGeometry | null {
  const vertices = section.path.map((vertex) => ({ lat: vertex[0], lon: vertex[1] }));
  const segments = createSegments(vertices);
  const first = segments[0];
  const last = segments.at(-1);
  if (!first || !last) return null;
  return {
    section,
    segments,
    pathLengthM: last.offsetM + last.lengthM,
    start: { ...first.from, headingDeg: first.bearingDeg },
    end: { ...last.to, headingDeg: last.bearingDeg },
  };
}

function createSegments(vertices: Position[]): Segment[] {
  const segments: Segment[] = [];
  vertices.forEach((vertex, vertexIndex) => {
    const last = segments.at(-1);
    const segment = createSegment(last?.to ?? vertices[0] ?? vertex, vertex, last);
    if (segment.lengthM >= MIN_SEGMENT_LENGTH_M) {
      segments.push(segment);
    } else if (last && vertexIndex === vertices.length - 1) {
      // The final vertex is the end gantry, so the last segment is extended to it.
      segments[last.index] = createSegment(last.from, vertex, segments[last.index - 1]);
    }
  });
  return segments;
}

function createSegment(from: Position, to: Position, previous: Segment | undefined): Segment {
  const { distanceM, bearingDeg } = measureDisplacement(from, to);
  return {
    index: previous ? previous.index + 1 : 0,
    from,
    to,
    scale: calculatePlaneScale((from.lat + to.lat) / 2),
    offsetM: previous ? previous.offsetM + previous.lengthM : 0,
    lengthM: distanceM,
    bearingDeg,
  };
}
