import type { Section } from '@tratta/core';
import { calculateDistanceM, type Pose } from './geodesy';
import { createRoute, getRoutePose, type Interval, type Route } from './route';

const SAMPLE_SPACING_M = 25;
/** The 60 m detection radius, plus a lane offset and the receiver error. */
const GANTRY_RADIUS_M = 80;

interface OverlapTolerance {
  distanceM: number;
  angleDeg: number;
}

const DEFAULT_TOLERANCE: OverlapTolerance = { distanceM: 35, angleDeg: 45 };

export function sampleRoutePoses(
  route: Route,
  { startM, endM }: Interval,
  laneOffsetM = 0,
): Pose[] {
  return Array.from({ length: Math.ceil((endM - startM) / SAMPLE_SPACING_M) }, (_, index) =>
    getRoutePose(route, startM + index * SAMPLE_SPACING_M, laneOffsetM),
  );
}

function arePosesOverlapping(left: Pose, right: Pose, tolerance: OverlapTolerance): boolean {
  const angleDeg = Math.abs(left.headingDeg - right.headingDeg);
  return (
    Math.min(angleDeg, 360 - angleDeg) <= tolerance.angleDeg &&
    calculateDistanceM(left, right) <= tolerance.distanceM
  );
}

/** True when `interval` of `route` runs on the path of a section, in that section's direction. */
export function isOverlappingSection(
  route: Route,
  interval: Interval,
  sections: Section[],
  tolerance = DEFAULT_TOLERANCE,
): boolean {
  const roadPoses = sampleRoutePoses(route, interval);
  const origin = roadPoses[0]!;
  const radiusM = interval.endM - interval.startM + tolerance.distanceM;
  return sections
    .filter(
      ({ startLat: lat, startLon: lon, lengthM }) =>
        calculateDistanceM(origin, { lat, lon }) <= radiusM + lengthM,
    )
    .map((section) => createRoute([section]))
    .flatMap((sectionRoute) => sampleRoutePoses(sectionRoute, sectionRoute.sections[0]!))
    .filter((sectionPose) => calculateDistanceM(origin, sectionPose) <= radiusM)
    .some((sectionPose) =>
      roadPoses.some((roadPose) => arePosesOverlapping(roadPose, sectionPose, tolerance)),
    );
}

export function isPassingEndGantry(route: Route, interval: Interval, section: Section): boolean {
  const gantry = { lat: section.endLat, lon: section.endLon };
  return sampleRoutePoses(route, interval).some(
    (pose) => calculateDistanceM(pose, gantry) <= GANTRY_RADIUS_M,
  );
}
