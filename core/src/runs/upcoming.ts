import { ENGINE_CONFIG } from '../config';
import { calculateDurationS } from '../figures/units';
import type { Fix } from '../fixes/fix';
import { estimateRoadOffsetM, isBeforeGantry, type Gantry } from '../geometry/gantry';
import { findItems } from '../geometry/grid';
import { isWithinAngle, measureDisplacement, type Pose } from '../geometry/planar';
import type { SectionIndex } from '../sections/section-index';
import type { Upcoming } from './run.types';

const { searchRadiusM, selectAngleDeg, keepAngleDeg, keepTimeoutS } = ENGINE_CONFIG.upcoming;
const { radiusM, toleranceM } = ENGINE_CONFIG.gantry;

/** Keeps the current section through bends, and replaces it only with a nearer one. */
export function updateUpcoming(
  current: Upcoming | null,
  fix: Fix,
  index: SectionIndex,
): Upcoming | null {
  const kept =
    current && index.geometries.has(current.geometry) ? keepUpcoming(current, fix) : null;
  const nearest = findUpcoming(fix, fix.timeMs, index);
  return kept && (!nearest || kept.distanceM <= nearest.distanceM) ? kept : nearest;
}

/** Returns the nearest section whose start gantry is ahead of `pose` and faces the same way. */
export function findUpcoming(pose: Pose, timeMs: number, index: SectionIndex): Upcoming | null {
  if (pose.headingDeg === null) return null;
  let nearest: Upcoming | null = null;
  for (const geometry of findItems(index.starts, pose, searchRadiusM)) {
    if (!isLeadingToGantry(pose, geometry.start)) continue;
    const distanceM = -estimateRoadOffsetM(geometry.start, pose);
    if (distanceM < (nearest?.distanceM ?? searchRadiusM)) {
      nearest = { geometry, distanceM, lastAheadTimeMs: timeMs };
    }
  }
  return nearest;
}

function isLeadingToGantry(pose: Pose, gantry: Gantry): boolean {
  if (!isWithinAngle(pose.headingDeg, gantry.headingDeg, keepAngleDeg)) return false;
  const bearingDeg = measureApproachBearingDeg(pose, gantry);
  return (
    isWithinAngle(pose.headingDeg, bearingDeg, selectAngleDeg) &&
    isWithinAngle(gantry.headingDeg, bearingDeg, selectAngleDeg) &&
    isBeforeGantry(gantry, pose, toleranceM)
  );
}

function keepUpcoming(upcoming: Upcoming, fix: Fix): Upcoming | null {
  const { geometry } = upcoming;
  if (!isBeforeGantry(geometry.start, fix, toleranceM)) return null;
  const bearingDeg = measureApproachBearingDeg(fix, geometry.start);
  const isAhead = isWithinAngle(fix.headingDeg, bearingDeg, keepAngleDeg);
  const lastAheadTimeMs = isAhead ? fix.timeMs : upcoming.lastAheadTimeMs;
  if (calculateDurationS(lastAheadTimeMs, fix.timeMs) > keepTimeoutS) return null;
  return { geometry, distanceM: -estimateRoadOffsetM(geometry.start, fix), lastAheadTimeMs };
}

/** Within the gantry's radius the bearing to it depends on the lane, so its direction is used. */
function measureApproachBearingDeg(pose: Pose, gantry: Gantry): number {
  const { distanceM, bearingDeg } = measureDisplacement(pose, gantry);
  return distanceM <= radiusM ? gantry.headingDeg : bearingDeg;
}
