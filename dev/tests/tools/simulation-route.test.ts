import { loadSectionsPayload } from '@tratta/backend';
import { calculatePathLengthM } from '@tratta/core';
import { calculateDistanceM } from '../../simulation/geodesy';
import { createRoute, getRoutePose } from '../../simulation/route';
import {
  findCarriagewaySections,
  findMilanToRomeSections,
  findOncomingSections,
  findSectionChain,
  getSectionById,
} from '../../simulation/section-chain';

const { sections } = loadSectionsPayload();
const milanToRome = createRoute(findMilanToRomeSections(sections));

describe('createRoute', () => {
  test('reports the distance of each gantry along the route', () => {
    for (const { section, startM, endM } of milanToRome.sections) {
      const start = { lat: section.startLat, lon: section.startLon };
      const end = { lat: section.endLat, lon: section.endLon };
      expect(calculateDistanceM(getRoutePose(milanToRome, startM), start)).toBeLessThan(0.01);
      expect(calculateDistanceM(getRoutePose(milanToRome, endM), end)).toBeLessThan(0.01);
    }
  });

  test('agrees with the geodesic length of every real path', () => {
    for (const section of sections) {
      const [{ startM, endM }] = createRoute([section]).sections;
      expect(Math.abs(endM - startM - calculatePathLengthM(section.path))).toBeLessThan(0.1);
    }
  });

  test('joins separate sections without a sharp corner', () => {
    let maxTurnDeg = 0;
    for (let distanceM = 0; distanceM < milanToRome.lengthM; distanceM += 50) {
      const changeDeg = Math.abs(
        getRoutePose(milanToRome, distanceM + 50).headingDeg -
          getRoutePose(milanToRome, distanceM).headingDeg,
      );
      maxTurnDeg = Math.max(maxTurnDeg, Math.min(changeDeg, 360 - changeDeg));
    }
    expect(maxTurnDeg).toBeLessThan(20);
  });

  test('leads away from the end gantry after an exit ramp', () => {
    const section = getSectionById(sections, 'a1-south-012300');
    const route = createRoute([section], { leadInM: 1000, exitRampFraction: 0.5 });
    const rampEnd = getRoutePose(route, route.lengthM);
    const motorwayPose = getRoutePose(createRoute([section], { leadInM: 1000 }), route.lengthM);

    expect(calculateDistanceM(rampEnd, motorwayPose)).toBeGreaterThan(2000);
  });

  test('rejects an empty list of sections', () => {
    expect(() => createRoute([])).toThrow('sections must contain at least one section');
  });
});

test('getRoutePose displaces the position by laneOffsetM', () => {
  const center = getRoutePose(milanToRome, 5000);

  expect(calculateDistanceM(center, getRoutePose(milanToRome, 5000, 4))).toBeCloseTo(4, 3);
});

describe('section lists', () => {
  test('a chain stops at the first gap', () => {
    const chain = findSectionChain(sections, 'a1-south-021200');

    expect(chain.map(({ id }) => id)).toEqual([
      'a1-south-021200',
      'a1-south-036100',
      'a1-south-048100',
    ]);
  });

  test('a carriageway with descending km posts is in driving order', () => {
    const latitudes = findCarriagewaySections(sections, 'a1-north-024000').map(
      ({ startLat }) => startLat,
    );

    expect(latitudes).toEqual(latitudes.toSorted((left, right) => left - right));
  });

  test('a carriageway excludes the branches of its road', () => {
    const sectionIds = findCarriagewaySections(sections, 'a1-south-012300').map(({ id }) => id);

    expect(sectionIds).toContain('a1-south-727950');
    expect(sectionIds).not.toContain('a1-roma-sud-south-011880');
  });

  test('oncoming sections are those of the same branch', () => {
    const oncoming = findOncomingSections(
      sections,
      getSectionById(sections, 'a1-variante-south-019000'),
    );

    expect(oncoming.map(({ id }) => id)).toEqual(['a1-variante-north-027620']);
  });

  test('an unknown section id is named in the error', () => {
    expect(() => findSectionChain(sections, 'a99')).toThrow('sectionId "a99"');
  });
});
