import { ENGINE_CONFIG } from '../config';
import { calculateDurationS } from '../figures/units';
import type { Fix } from '../fixes/fix';
import {
  calculateMaxTurnDeg,
  estimateRoadOffsetM,
  isBeforeGantry,
  type Gantry,
} from '../geometry/gantry';
import {
  isWithinAngle,
  measureDisplacement,
  translatePosition,
  type Pose,
} from '../geometry/planar';
import type { Section } from '../sections/section';
import { findSectionsStartingNear, type SectionIndex } from '../sections/section-index';
import type { Carriageway, Upcoming } from './run.types';

const { searchRadiusM, maxQueryRadiusM, approachDistanceM } = ENGINE_CONFIG.upcoming;
const { selectAngleDeg, bendAngleDeg, sharpBendDeg } = ENGINE_CONFIG.upcoming;
const { keepAngleDeg, keepTimeoutS, keepTimeoutSPerM, keepRadiusM } = ENGINE_CONFIG.upcoming;
const { straightZoneM, toleranceM } = ENGINE_CONFIG.gantry;

interface UpcomingQuery {
  pose: Pose;
  timeMs: number;
  /** A section of the carriageway that the vehicle is on, if one is known. */
  knownSection: Section | null;
  index: SectionIndex;
}

/** Keeps the current section through bends, and replaces it only with a nearer one. */
export function updateUpcoming(
  current: Upcoming | null,
  fix: Fix,
  { lastDriven, bendDeg }: Carriageway,
  index: SectionIndex,
): Upcoming | null {
  const kept =
    current && index.geometries.has(current.geometry) ? keepUpcoming(current, fix) : null;
  const knownSection = lastDriven?.section ?? null;
  // In a hairpin bend, the heading alone can point at the opposite carriageway.
  if (!knownSection && Math.abs(bendDeg) > sharpBendDeg) return kept;

  const query = { pose: fix, timeMs: fix.timeMs, knownSection, index };
  const nearer = findUpcoming(query, kept?.distanceM);
  if (!nearer || knownSection) return nearer ?? kept;
  // The selected section identifies a carriageway, which can have a nearer one beyond a bend.
  return (
    findUpcoming({ ...query, knownSection: nearer.geometry.section }, nearer.distanceM) ?? nearer
  );
}

/** Returns the nearest section whose start gantry is ahead of the pose and faces the same way. */
export function findUpcoming(
  { pose, timeMs, knownSection, index }: UpcomingQuery,
  maxDistanceM: number = searchRadiusM,
): Upcoming | null {
  if (pose.headingDeg === null) return null;
  const radiusM = Math.min(maxDistanceM, maxQueryRadiusM);
  const shift = { distanceM: maxDistanceM - radiusM, bearingDeg: pose.headingDeg };
  const center = { ...translatePosition(pose, shift), headingDeg: pose.headingDeg };

  let nearest: Upcoming | null = null;
  for (const geometry of findSectionsStartingNear(index, center, radiusM, keepAngleDeg)) {
    const isSameRoad = geometry.section.road === knownSection?.road;
    if (isSameRoad && geometry.section.direction !== knownSection.direction) continue;
    const maxAngleDeg = isSameRoad ? bendAngleDeg : selectAngleDeg;
    if (!isLeadingToGantry(pose, geometry.start, maxAngleDeg)) continue;

    const distanceM = -estimateRoadOffsetM(geometry.start, pose);
    // The database does not say which roads connect, so another road counts only when it is near.
    if (knownSection && !isSameRoad && distanceM > approachDistanceM) continue;
    if (distanceM < (nearest?.distanceM ?? maxDistanceM)) {
      nearest = { geometry, pose, distanceM, lastAheadTimeMs: timeMs };
    }
  }
  return nearest;
}

function isLeadingToGantry(pose: Pose, gantry: Gantry, maxAngleDeg: number): boolean {
  const bearingDeg = measureApproachBearingDeg(pose, gantry);
  return (
    isWithinAngle(pose.headingDeg, bearingDeg, maxAngleDeg) &&
    isWithinAngle(gantry.headingDeg, bearingDeg, maxAngleDeg) &&
    isBeforeGantry(gantry, pose, toleranceM) &&
    isWithinAngle(
      pose.headingDeg,
      gantry.headingDeg,
      Math.max(maxAngleDeg, calculateMaxTurnDeg(pose, gantry)),
    )
  );
}

function keepUpcoming(upcoming: Upcoming, fix: Fix): Upcoming | null {
  const { geometry } = upcoming;
  if (!isBeforeGantry(geometry.start, fix, toleranceM)) return null;
  const bearingDeg = measureApproachBearingDeg(fix, geometry.start);
  const isAhead = isWithinAngle(fix.headingDeg, bearingDeg, keepAngleDeg);
  const lastAheadTimeMs = isAhead ? fix.timeMs : upcoming.lastAheadTimeMs;
  const distanceM = -estimateRoadOffsetM(geometry.start, fix);
  const timeoutS = keepTimeoutS + keepTimeoutSPerM * Math.max(distanceM - approachDistanceM, 0);
  return calculateDurationS(lastAheadTimeMs, fix.timeMs) <= timeoutS && distanceM <= keepRadiusM
    ? { geometry, pose: fix, distanceM, lastAheadTimeMs }
    : null;
}

/** Near the gantry the bearing to it depends on the lane, so its direction is used. */
function measureApproachBearingDeg(pose: Pose, gantry: Gantry): number {
  const { distanceM, bearingDeg } = measureDisplacement(pose, gantry);
  return distanceM <= straightZoneM ? gantry.headingDeg : bearingDeg;
}
