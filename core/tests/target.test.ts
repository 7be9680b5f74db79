import { calculateAllowedTimeS } from '../src';
import { updateTarget } from '../src/figures/target';
import { createFixes, createSection } from './support/road';
import { runFixes } from './support/run-engine';

const SECTION = createSection();

/** Returns the target after each second, for the given exact values of the formula. */
function listTargetsKmh(exactTargetsKmh) {
  let target = null;
  return exactTargetsKmh.map((exactKmh, elapsedS) => {
    const remainingM = (exactKmh / 3.6) * (calculateAllowedTimeS(10_000, 130) - elapsedS);
    target = updateTarget(target, {
      section: SECTION,
      limit: { limitKmh: 130 },
      remainingM,
      elapsedS,
    });
    return target.speedKmh;
  });
}

function driveSection(speedKmh, durationS) {
  return runFixes(createFixes({ northM: 0 }, { speedKmh, durationS })).snapshot;
}

test('the allowed time is the length at the limit', () => {
  expect(calculateAllowedTimeS(10_000, 120)).toBeCloseTo(300, 6);
});

test.each([
  [119.9, 115],
  [120, 120],
  [145, 130],
])('an exact target of %d km/h is displayed as %i', (exactKmh, expectedKmh) => {
  expect(listTargetsKmh([exactKmh])).toEqual([expectedKmh]);
});

test('the target falls at once', () => {
  expect(listTargetsKmh([121, 119])).toEqual([120, 115]);
});

test('the target rises after the higher value has held for 4 s', () => {
  expect(listTargetsKmh([119, 121, 121, 121, 121, 121])).toEqual([115, 115, 115, 115, 115, 120]);
});

test('the target does not flicker at a boundary', () => {
  expect(new Set(listTargetsKmh([119, 121, 121, 119, 121, 121, 119, 121]))).toEqual(new Set([115]));
});

test('a target below 60 km/h is not shown', () => {
  expect(driveSection(180, 175).targetKmh).toBeNull();
});

test('the target is the limit once the allowed time has elapsed', () => {
  expect(driveSection(60, 300).targetKmh).toBe(130);
});

test('the target does not fall in the last metres of a run that ends within the limit', () => {
  expect(driveSection(130.3, 276)).toMatchObject({
    remainingM: expect.closeTo(10, 0),
    targetKmh: 120,
  });
});
