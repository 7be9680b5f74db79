// The one rule for crossing a gantry: trace the road between two fixes, and list the gantries on
// it. The rule is the same for fixes one second apart and for the two ends of a long tunnel.
import { ENGINE_CONFIG } from '../config';
import { calculateDurationS } from '../figures/units';
import type { FixStep } from '../fixes/fix-filter';
import { isAboveEntrySpeed } from '../fixes/motion';
import { calculateMaxTravelM } from '../fixes/plausibility';
import { estimateRoadOffsetM, isBeforeGantry } from '../geometry/gantry';
import { measureDisplacement, type Pose } from '../geometry/planar';
import {
  PATH_START,
  projectOntoPath,
  type PathPoint,
  type Projection,
} from '../geometry/projection';
import type { SectionGeometry } from '../geometry/section-geometry';
import { findSectionsStartingNear, type SectionIndex } from '../sections/section-index';
import { hasPassedEnd, isCrossingRoad, isOnRoute } from './route-match';
import type { Run } from './run.types';

const { radiusM, toleranceM, maxOverlapM } = ENGINE_CONFIG.gantry;
const { maxEntryGapS, maxDetourRatio } = ENGINE_CONFIG.gap;
const { oppositeAngleDeg } = ENGINE_CONFIG.run;

type GantryType = 'start' | 'end';

/** The road driven up to a fix. Distances are measured from the start of the leg. */
export interface Leg {
  gantries: { gantry: GantryType; geometry: SectionGeometry; distanceM: number }[];
  lengthM: number;
  /** The fix on the path of the leg's last section, or `null` if it is beyond that section. */
  projection: Projection | null;
}

interface LegSearch extends FixStep {
  index: SectionIndex;
  maxLengthM: number;
}

/** Traces the leg from the run's anchor. Returns `null` when the fix is off the run's route. */
export function traceLegFromRun(run: Run, step: FixStep, index: SectionIndex): Leg | null {
  const { geometry, anchor } = run;
  const search = { ...step, index, maxLengthM: calculateMaxTravelM(anchor.fix, step.fix) };
  const leg = traceSection(search, geometry, anchor, -anchor.offsetM);
  return leg && anchor.offsetM < 0 ? prependGantry(leg, 'start', geometry, -anchor.offsetM) : leg;
}

/** Traces the leg from outside the sections. Returns `null` when it crosses no start gantry. */
export function traceLegFromRoad(step: FixStep, index: SectionIndex): Leg | null {
  const search = { ...step, index, maxLengthM: calculateMaxTravelM(step.previousFix, step.fix) };
  // A vehicle first seen just past a start gantry can be timed back to it from its speed.
  const maxAlongM = isAboveEntrySpeed(step.fix) ? radiusM : 0;
  return traceNextSection(search, step.previousFix, 0, maxAlongM);
}

/** Follows a section from `origin`. Its start gantry is `startM` along the leg. */
function traceSection(
  search: LegSearch,
  geometry: SectionGeometry,
  origin: PathPoint,
  startM: number,
): Leg | null {
  const { fix, maxLengthM } = search;
  const projection = projectOntoPath(geometry, fix, origin, maxLengthM + maxOverlapM);
  if (startM + projection.offsetM > maxLengthM + radiusM) return null;
  if (!hasPassedEnd(geometry, projection, search.previousFix, fix)) {
    const lengthM = startM + projection.offsetM;
    return isOnRoute(projection, fix) ? { gantries: [], lengthM, projection } : null;
  }

  const endM = startM + geometry.pathLengthM;
  const overlapM = Math.min(maxOverlapM, geometry.pathLengthM / 2);
  const remainder = traceNextSection(search, geometry.end, endM, overlapM) ?? {
    gantries: [],
    lengthM: endM + estimateRoadOffsetM(geometry.end, fix),
    projection: null,
  };
  return prependGantry(remainder, 'end', geometry, endM);
}

/** Follows the nearest section that starts between `pose`, `poseM` along the leg, and the fix. */
function traceNextSection(
  search: LegSearch,
  pose: Pose,
  poseM: number,
  maxAlongM: number,
): Leg | null {
  const { previousFix, fix, index } = search;
  if (calculateDurationS(previousFix.timeMs, fix.timeMs) > maxEntryGapS) return null;

  const maxRoadM = measureDisplacement(pose, fix).distanceM * maxDetourRatio + radiusM;
  const searchRadiusM = Math.min(maxRoadM + maxAlongM, ENGINE_CONFIG.upcoming.searchRadiusM);
  const candidates = findSectionsStartingNear(index, pose, searchRadiusM, oppositeAngleDeg)
    .filter(({ start }) => isBeforeGantry(start, pose, maxAlongM))
    .filter(({ start }) => !isCrossingRoad(start, previousFix, fix))
    .map((geometry) => ({ geometry, approachM: -estimateRoadOffsetM(geometry.start, pose) }))
    .filter(({ approachM }) => approachM <= maxRoadM)
    .sort((first, second) => first.approachM - second.approachM);

  for (const { geometry, approachM } of candidates) {
    const leg = traceSection(search, geometry, PATH_START, poseM + approachM);
    if (!leg || leg.lengthM - poseM > maxRoadM) continue;
    const isStartAhead = approachM > toleranceM && leg.lengthM <= poseM + approachM;
    if (!isStartAhead) return prependGantry(leg, 'start', geometry, poseM + approachM);
  }
  return null;
}

function prependGantry(
  leg: Leg,
  gantry: GantryType,
  geometry: SectionGeometry,
  distanceM: number,
): Leg {
  return { ...leg, gantries: [{ gantry, geometry, distanceM }, ...leg.gantries] };
}
