// On a winding motorway a synthetic side road can land on a section's own path. Such a drive has
// no ground truth, so each factory samples its road again until it has no overlap.
import type { Position, Section } from '@tratta/core';
import { createSectionCourse, getRouteSection, type Course } from './courses';
import { translatePosition } from './geodesy';
import { createPolyline } from './polyline';
import type { Random } from './random';
import { isOverlappingSection, isPassingEndGantry, sampleRoutePoses } from './road-overlap';
import {
  appendExitRamp,
  getRoutePose,
  interpolateInterval,
  prependEntryRamp,
  sliceRoute,
  type Route,
} from './route';
import { findCarriagewaySections } from './section-chain';

/** The part of a ramp that is allowed to overlap the motorway. */
const JUNCTION_LENGTH_M = 450;
/** The end of an exit ramp is far from the section for long enough to abandon the run. */
const OFF_ROUTE_LENGTH_M = 1000;
const OFF_ROUTE_TOLERANCE = { distanceM: 200, angleDeg: 180 };
const MIN_CARRIAGEWAY_SEPARATION_M = 12;
const MAX_CARRIAGEWAY_SEPARATION_M = 20;
const MIN_CROSSING_ANGLE_DEG = 50;
const CROSSING_HALF_LENGTH_M = 2000;

function createRouteWithoutSections(positions: Position[]): Route {
  const polyline = createPolyline(positions);
  return { ...polyline, sections: [], motorway: { startM: 0, endM: polyline.lengthM } };
}

function sampleJunctionM(route: Route, section: Section, random: Random): number {
  return interpolateInterval(getRouteSection(route, section), random.sampleUniform(0.3, 0.7));
}

export function createExitRampCourse(
  sections: Section[],
  section: Section,
  random: Random,
): Course {
  const course = createSectionCourse(sections, section);
  const junctionM = sampleJunctionM(course.route, section, random);
  const route = appendExitRamp(sliceRoute(course.route, 0, junctionM));
  const ramp = { startM: route.motorway.endM + JUNCTION_LENGTH_M, endM: route.lengthM };
  const rampEnd = { startM: route.lengthM - OFF_ROUTE_LENGTH_M, endM: route.lengthM };
  const hasOverlap =
    isOverlappingSection(route, ramp, sections) ||
    isPassingEndGantry(route, ramp, section) ||
    isOverlappingSection(route, rampEnd, [section], OFF_ROUTE_TOLERANCE);
  return hasOverlap ? createExitRampCourse(sections, section, random) : { ...course, route };
}

export function createEntryRampCourse(
  sections: Section[],
  section: Section,
  random: Random,
): Course {
  const course = createSectionCourse(sections, section);
  const junctionM = sampleJunctionM(course.route, section, random);
  const route = prependEntryRamp(sliceRoute(course.route, junctionM, course.route.lengthM));
  const ramp = { startM: 0, endM: route.motorway.startM - JUNCTION_LENGTH_M };
  return isOverlappingSection(route, ramp, sections)
    ? createEntryRampCourse(sections, section, random)
    : { ...course, route };
}

/** Drives a straight road through the start gantry of `section`, from either side. */
export function createCrossingCourse(
  sections: Section[],
  section: Section,
  random: Random,
): Course {
  const course = createSectionCourse(sections, section);
  const gantry = getRoutePose(course.route, getRouteSection(course.route, section).startM);
  const angleDeg = random.sampleUniform(MIN_CROSSING_ANGLE_DEG, 180 - MIN_CROSSING_ANGLE_DEG);
  const headingDeg = gantry.headingDeg + (random.sampleBoolean(0.5) ? angleDeg : -angleDeg);
  const route = createRouteWithoutSections([
    translatePosition(gantry, headingDeg, -CROSSING_HALF_LENGTH_M),
    translatePosition(gantry, headingDeg, CROSSING_HALF_LENGTH_M),
  ]);
  return isOverlappingSection(route, route.motorway, sections)
    ? createCrossingCourse(sections, section, random)
    : { ...course, route, oncomingSections: [] };
}

/**
 * Drives parallel to `section` against its direction. That line only approximates the real opposite
 * carriageway, whose sections therefore have no ground truth and are removed from the database.
 */
export function createOppositeCourse(
  sections: Section[],
  section: Section,
  random: Random,
): Course {
  const { route, oncomingSections } = createSectionCourse(sections, section);
  const offsetM = -random.sampleUniform(MIN_CARRIAGEWAY_SEPARATION_M, MAX_CARRIAGEWAY_SEPARATION_M);
  return {
    route: createRouteWithoutSections(sampleRoutePoses(route, route.motorway, offsetM).reverse()),
    listedSections: sections.filter((other) => !oncomingSections.includes(other)),
    oncomingSections: findCarriagewaySections(sections, section.id),
  };
}
