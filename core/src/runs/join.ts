import { ENGINE_CONFIG } from '../config';
import type { Fix } from '../fixes/fix';
import { findItems } from '../geometry/grid';
import { isWithinAngle } from '../geometry/planar';
import { projectOntoSegment } from '../geometry/projection';
import type { SectionIndex } from '../sections/section-index';
import { createAnchor } from './anchor';
import { isDrivingAlongPath } from './route-match';
import type { Run } from './run.types';

const { joinRadiusM, maxJoinAngleDeg } = ENGINE_CONFIG.run;

/** Returns a run for the section along which `fix` drives without having crossed its start. */
export function findJoinedRun(fix: Fix, index: SectionIndex): Run | null {
  for (const { geometry, segment } of findItems(index.segments, fix, 0)) {
    // Excludes most segments at a fraction of the cost of a projection.
    if (!isWithinAngle(fix.headingDeg, segment.bearingDeg, maxJoinAngleDeg)) continue;
    const projection = projectOntoSegment(segment, fix);
    // Nearer to a gantry than this, the fix can be outside the section.
    const isInside =
      projection.offsetM > joinRadiusM && projection.offsetM < geometry.pathLengthM - joinRadiusM;
    if (isInside && isDrivingAlongPath(projection, fix, joinRadiusM, maxJoinAngleDeg)) {
      const anchor = createAnchor(fix, projection);
      return { state: 'joined', geometry, anchor, offRouteSinceMs: null };
    }
  }
  return null;
}
