import type { Section } from '@tratta/core';
import type { Random } from './random';
import { createRoute, sliceRoute, type Route, type RouteSection } from './route';
import { findCarriagewaySections, findOncomingSections, findSectionChain } from './section-chain';

const LEAD_IN_M = 2500;
const RUN_OUT_M = 1500;
/** A drive neither starts nor ends this close to a gantry, where a crossing would be ambiguous. */
const GANTRY_CLEARANCE_M = 700;

/** The road of a drive, and the section database that goes with it. */
export interface Course {
  route: Route;
  listedSections: Section[];
  /** The sections of the carriageway that runs against the drive. */
  oncomingSections: Section[];
}

export type CourseFactory = (sections: Section[], section: Section, random: Random) => Course;

const carriagewayRouteCache = new WeakMap<Section, Route>();

/** Every course is cut from the whole carriageway, so it follows the real path of adjoining sections. */
function getCarriagewayRoute(sections: Section[], section: Section): Route {
  const cachedRoute = carriagewayRouteCache.get(section);
  if (cachedRoute) return cachedRoute;
  const route = createRoute(findCarriagewaySections(sections, section.id));
  for (const routeSection of route.sections) carriagewayRouteCache.set(routeSection.section, route);
  return route;
}

export function getRouteSection(route: Route, section: Section): RouteSection {
  const routeSection = route.sections.find((candidate) => candidate.section.id === section.id);
  if (!routeSection) throw new Error(`section "${section.id}" is not on the route`);
  return routeSection;
}

/** Moves `distanceM` in `direction` until it is clear of every gantry. */
function findClearDistanceM(route: Route, distanceM: number, direction: 1 | -1): number {
  const isNearGantry = route.sections
    .flatMap(({ startM, endM }) => [startM, endM])
    .some((gantryM) => Math.abs(gantryM - distanceM) < GANTRY_CLEARANCE_M);
  if (!isNearGantry) return distanceM;
  return findClearDistanceM(route, distanceM + direction * GANTRY_CLEARANCE_M, direction);
}

function createMotorwayCourse(sections: Section[], first: Section, last: Section): Course {
  const route = getCarriagewayRoute(sections, first);
  const startM = findClearDistanceM(route, getRouteSection(route, first).startM - LEAD_IN_M, -1);
  const endM = findClearDistanceM(route, getRouteSection(route, last).endM + RUN_OUT_M, 1);
  return {
    route: sliceRoute(route, startM, endM),
    listedSections: sections,
    oncomingSections: findOncomingSections(sections, first),
  };
}

/** Drives all of `chain`, which is in driving order. */
export function createChainCourse(sections: Section[], chain: Section[]): Course {
  const oncomingSections = new Set(
    chain.flatMap((section) => findOncomingSections(sections, section)),
  );
  return {
    route: createRoute(chain),
    listedSections: sections,
    oncomingSections: [...oncomingSections],
  };
}

export function createSectionCourse(sections: Section[], section: Section): Course {
  return createMotorwayCourse(sections, section, section);
}

/** Drives `section` and the one that starts at its end gantry, if there is one. */
export function createConsecutiveCourse(sections: Section[], section: Section): Course {
  const [, next = section] = findSectionChain(sections, section.id);
  return createMotorwayCourse(sections, section, next);
}

/** Removes `section` from the database, so that its real bends are driven outside any section. */
export function createUnlistedCourse(sections: Section[], section: Section): Course {
  const { route, oncomingSections } = createSectionCourse(sections, section);
  return {
    route: { ...route, sections: route.sections.filter((other) => other.section !== section) },
    listedSections: sections.filter((other) => other !== section),
    oncomingSections,
  };
}
