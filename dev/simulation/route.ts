import type { Position, Section } from '@tratta/core';
import { calculateHeadingDeg, translatePosition, type Pose } from './geodesy';
import { createPolyline, getPolylinePosition, slicePolyline, type Polyline } from './polyline';
import { createConnector, createEntryRamp, createExitRamp } from './synthetic-road';

const DEFAULT_LEAD_IN_M = 3000;
const DEFAULT_RUN_OUT_M = 1500;
/** The heading is that of the chord from this far behind to this far ahead, so it is continuous. */
const HEADING_HALF_CHORD_M = 25;

/** Distances along a route. */
export interface Interval {
  startM: number;
  endM: number;
}

/** A section, with the distance of each gantry along the route. */
export interface RouteSection extends Interval {
  section: Section;
}

export interface Route extends Polyline {
  sections: RouteSection[];
  /** The part that is not a ramp. A gantry outside it is not crossed. */
  motorway: Interval;
}

interface RouteOptions {
  /** Length of straight road before the first gantry. */
  leadInM?: number;
  /** Length of straight road after the last gantry. */
  runOutM?: number;
  /** Leaves the last section by a ramp at this fraction of its length. */
  exitRampFraction?: number;
}

function getSectionPositions(section: Section): Position[] {
  return section.path.map(([lat, lon]) => ({ lat, lon }));
}

function getStartPose(section: Section): Pose {
  const [first, second] = getSectionPositions(section);
  return { ...first!, headingDeg: calculateHeadingDeg(first!, second!) };
}

function getEndPose(section: Section): Pose {
  const [penultimate, last] = getSectionPositions(section).slice(-2);
  return { ...last!, headingDeg: calculateHeadingDeg(penultimate!, last!) };
}

/** Joins `sections`, which are in driving order, with synthetic road wherever they do not meet. */
export function createRoute(sections: Section[], options: RouteOptions = {}): Route {
  const { leadInM = DEFAULT_LEAD_IN_M, runOutM = DEFAULT_RUN_OUT_M, exitRampFraction } = options;
  if (sections.length === 0) throw new Error('sections must contain at least one section');

  const start = getStartPose(sections[0]!);
  const positions = [translatePosition(start, start.headingDeg, -leadInM)];
  const routeSections = sections.map((section, index) => {
    const previous = sections[index - 1];
    if (previous) positions.push(...createConnector(getEndPose(previous), getStartPose(section)));
    const path = createPolyline(getSectionPositions(section));
    positions.push(...path.vertices);
    const endM = createPolyline(positions).lengthM;
    return { section, startM: endM - path.lengthM, endM };
  });
  const last = routeSections.at(-1)!;
  const end = getEndPose(last.section);
  const polyline = createPolyline([...positions, translatePosition(end, end.headingDeg, runOutM)]);

  const motorway = { startM: 0, endM: polyline.lengthM };
  const route = { ...polyline, sections: routeSections, motorway };
  if (exitRampFraction === undefined) return route;
  return appendExitRamp(sliceRoute(route, 0, interpolateInterval(last, exitRampFraction)));
}

export function interpolateInterval({ startM, endM }: Interval, fraction: number): number {
  return startM + (endM - startM) * fraction;
}

export function isInInterval({ startM, endM }: Interval, distanceM: number): boolean {
  return distanceM >= startM && distanceM <= endM;
}

/** Returns the pose at `distanceM`, in a lane `laneOffsetM` to the right of the centre line. */
export function getRoutePose(route: Route, distanceM: number, laneOffsetM = 0): Pose {
  const headingDeg = calculateHeadingDeg(
    getPolylinePosition(route, distanceM - HEADING_HALF_CHORD_M),
    getPolylinePosition(route, distanceM + HEADING_HALF_CHORD_M),
  );
  const center = getPolylinePosition(route, distanceM);
  const { lat, lon } = translatePosition(center, headingDeg + 90, laneOffsetM);
  return { lat, lon, headingDeg };
}

function shiftSections(route: Route, shiftM: number): RouteSection[] {
  return route.sections.map(({ section, startM, endM }) => ({
    section,
    startM: startM + shiftM,
    endM: endM + shiftM,
  }));
}

/** Returns the part of a route without ramps from `startM` to `endM`, measured from `startM`. */
export function sliceRoute(route: Route, startM: number, endM: number): Route {
  const polyline = createPolyline(slicePolyline(route, startM, endM));
  return {
    ...polyline,
    sections: shiftSections(route, -startM),
    motorway: { startM: 0, endM: polyline.lengthM },
  };
}

export function appendExitRamp(route: Route): Route {
  const ramp = createExitRamp(getRoutePose(route, route.lengthM));
  return { ...route, ...createPolyline([...route.vertices, ...ramp]) };
}

export function prependEntryRamp(route: Route): Route {
  const polyline = createPolyline([...createEntryRamp(getRoutePose(route, 0)), ...route.vertices]);
  const rampLengthM = polyline.lengthM - route.lengthM;
  return {
    ...polyline,
    sections: shiftSections(route, rampLengthM),
    motorway: { startM: rampLengthM, endM: polyline.lengthM },
  };
}
