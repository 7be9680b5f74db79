import { ENGINE_CONFIG } from '../config';
import { createGrid, findItems, insertItem, type Grid } from '../geometry/grid';
import { calculatePlaneScale, isWithinAngle, type Pose } from '../geometry/planar';
import {
  createSectionGeometry,
  type SectionGeometry,
  type Segment,
} from '../geometry/section-geometry';
import type { Section } from './section';

const START_CELL_SIZE_DEG = 0.1;
const SEGMENT_CELL_SIZE_DEG = 0.02;
/** A long segment is indexed in parts, so that it occupies only the cells along it. */
const MAX_PART_LENGTH_M = 2000;

interface SegmentEntry {
  geometry: SectionGeometry;
  segment: Segment;
}

/** The active sections, indexed so that the cost of a fix does not depend on their count. */
export interface SectionIndex {
  geometries: Set<SectionGeometry>;
  starts: Grid<SectionGeometry>;
  segments: Grid<SegmentEntry>;
}

export function createSectionIndex(sections: readonly Section[]): SectionIndex {
  const index: SectionIndex = {
    geometries: new Set(),
    starts: createGrid(START_CELL_SIZE_DEG),
    segments: createGrid(SEGMENT_CELL_SIZE_DEG),
  };
  for (const section of sections) {
    const geometry = section.active ? createSectionGeometry(section) : null;
    if (!geometry) continue;
    index.geometries.add(geometry);
    insertItem(index.starts, geometry, geometry.start, 0);
    for (const segment of geometry.segments) insertSegment(index.segments, { geometry, segment });
  }
  return index;
}

/** Returns the sections that start within `radiusM` of `pose` and `maxAngleDeg` of its heading. */
export function findSectionsStartingNear(
  index: SectionIndex,
  pose: Pose,
  radiusM: number,
  maxAngleDeg: number,
): SectionGeometry[] {
  const { mPerDegreeLat, mPerDegreeLon } = calculatePlaneScale(pose.lat);
  return findItems(index.starts, pose, radiusM).filter(({ start }) => {
    const northM = (start.lat - pose.lat) * mPerDegreeLat;
    const eastM = (start.lon - pose.lon) * mPerDegreeLon;
    return (
      northM * northM + eastM * eastM <= radiusM * radiusM &&
      isWithinAngle(pose.headingDeg, start.headingDeg, maxAngleDeg)
    );
  });
}

function insertSegment(grid: Grid<SegmentEntry>, entry: SegmentEntry): void {
  const { from, to, lengthM } = entry.segment;
  const partCount = Math.ceil(lengthM / MAX_PART_LENGTH_M);
  const radiusM = lengthM / partCount / 2 + ENGINE_CONFIG.run.joinRadiusM;
  for (let partIndex = 0; partIndex < partCount; partIndex += 1) {
    const fraction = (partIndex + 0.5) / partCount;
    const center = {
      lat: from.lat + fraction * (to.lat - from.lat),
      lon: from.lon + fraction * (to.lon - from.lon),
    };
    insertItem(grid, entry, center, radiusM);
  }
}
