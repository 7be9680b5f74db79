import { getPreciseDistance } from 'geolib';
import { calculatePathLengthM } from '../src';
import { estimateRoadOffsetM } from '../src/geometry/gantry';
import { calculateDeviationDeg, measureDisplacement } from '../src/geometry/planar';
import { createPosition } from './support/road';

test('a path length is measured on the ellipsoid, from [lat, lon] vertices', () => {
  // One degree of the meridian at 45° N.
  expect(
    calculatePathLengthM([
      [44.5, 9],
      [45, 9],
      [45.5, 9],
    ]),
  ).toBeCloseTo(111_131.8, 0);
});

test.each([37, 46])(
  'the planar distance over 11 km at %i° N matches the ellipsoidal one',
  (lat) => {
    const from = { lat, lon: 12 };
    const to = { lat: lat + 0.07, lon: 12.1 };

    expect(measureDisplacement(from, to).distanceM).toBeCloseTo(
      getPreciseDistance(from, to, 0.001),
      1,
    );
  },
);

test.each([
  [350, 10, -20],
  [10, 350, 20],
  [270, -90, 0],
])('heading %i deviates from bearing %i by %i degrees', (headingDeg, bearingDeg, expectedDeg) => {
  expect(calculateDeviationDeg(headingDeg, bearingDeg)).toBe(expectedDeg);
});

test('the road distance beyond a gantry follows the arc, not the chord', () => {
  const gantry = { ...createPosition(0), headingDeg: 0 };
  // 60° along a circle of radius 1,000 m: the chord is 1,000 m and the arc 1,047 m.
  const pose = { ...createPosition(866, 500), headingDeg: 60 };

  expect(estimateRoadOffsetM(gantry, pose)).toBeCloseTo(1047, -1);
});
