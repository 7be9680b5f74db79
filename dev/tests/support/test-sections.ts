import type { Position, Section, SectionsPayload } from '@tratta/core';
import { translatePosition } from '../../simulation/geodesy';

const ROAD_ORIGIN = { lat: 45.2, lon: 9.5 };

export const ROAD_HEADING_DEG = 180;

/** Returns the position on a straight synthetic road. `FIRST_SECTION` starts at `distanceM` 0. */
export function getRoadPosition(distanceM: number): Position {
  return translatePosition(ROAD_ORIGIN, ROAD_HEADING_DEG, distanceM);
}

export function createTestSection(
  startM: number,
  endM: number,
  overrides: Partial<Section> = {},
): Section {
  const start = getRoadPosition(startM);
  const end = getRoadPosition(endM);
  return {
    id: `test-south-${startM}`,
    road: 'A1',
    direction: 'south',
    startName: 'Alfa',
    endName: 'Bravo',
    startLat: start.lat,
    startLon: start.lon,
    endLat: end.lat,
    endLon: end.lon,
    path: [
      [start.lat, start.lon],
      [end.lat, end.lon],
    ],
    lengthM: endM - startM,
    limitKmh: 130,
    active: true,
    updatedAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

/** 10 km at 130 km/h. */
export const FIRST_SECTION = createTestSection(0, 10_000);

/** 4 km at 110 km/h, starting 5 km after the end of `FIRST_SECTION`. */
export const SECOND_SECTION = createTestSection(15_000, 19_000, {
  startName: 'Città Nord',
  endName: 'Delta',
  limitKmh: 110,
});

export const TEST_PAYLOAD: SectionsPayload = {
  version: 1,
  sections: [FIRST_SECTION, SECOND_SECTION],
};
