import {
  createFixes,
  createSteadyFixes,
  displaceFixes,
  removeFixes,
  removeVelocity,
} from './support/road';
import { runFixes } from './support/run-engine';

const EXPECTED_RESULTS = [{ average: { exactKmh: expect.closeTo(108, 1) } }];

function findMaxAverageErrorKmh({ snapshots }) {
  return Math.max(
    ...snapshots.map(({ average }) => (average ? Math.abs(average.exactKmh - 108) : 0)),
  );
}

describe('a burst of outliers', () => {
  test.each([
    { northM: 60 },
    { northM: -60 },
    { northM: 2000 },
    { northM: 20_000 },
    { eastM: 500 },
  ])('displaced by %p for 25 s does not change the average', (displacement) => {
    const run = runFixes(displaceFixes(createSteadyFixes(), 50, 75, displacement));

    expect(run.results).toMatchObject(EXPECTED_RESULTS);
    expect(findMaxAverageErrorKmh(run)).toBeLessThan(0.1);
  });

  test.each([2, 9])('of %i fixes around the start gantry does not lose the run', (fixCount) => {
    const fixes = displaceFixes(createSteadyFixes(), 35 - fixCount, 34, { eastM: 70 });

    expect(runFixes(fixes).results).toMatchObject(EXPECTED_RESULTS);
  });

  test('beyond the end gantry does not end the run', () => {
    const fixes = displaceFixes(createSteadyFixes(), 200, 209, { northM: 5100 });

    expect(runFixes(fixes).results).toMatchObject(EXPECTED_RESULTS);
  });
});

describe('a position jump that lasts for 30 s', () => {
  function runWithJump(displacement) {
    return runFixes(displaceFixes(createSteadyFixes(130), 100, 130, displacement));
  }

  test('is accepted when it changes the average by under 20 km/h', () => {
    expect(runWithJump({ northM: 200 }).snapshot).toMatchObject({
      state: 'inSection',
      remainingM: expect.closeTo(6900, 0),
    });
  });

  test.each([1500, -1500])('of %i m along the path abandons the run', (northM) => {
    expect(runWithJump({ northM }).eventTypes).toEqual(['entered', 'abandoned']);
  });

  test('counts towards the off-route timeout', () => {
    expect(runWithJump({ eastM: 300 }).snapshot.state).toBe('abandoned');
  });
});

describe('an outlier as the first fix after a tunnel', () => {
  test('does not determine the entry time', () => {
    const fixes = displaceFixes(removeFixes(createSteadyFixes(), 10, 45), 45, 45, { northM: -200 });

    expect(runFixes(fixes).results).toMatchObject(EXPECTED_RESULTS);
  });

  test('does not determine the announced average', () => {
    const fixes = displaceFixes(removeFixes(createSteadyFixes(), 345, 375), 375, 375, {
      northM: -200,
    });

    expect(runFixes(fixes).results).toMatchObject(EXPECTED_RESULTS);
  });

  test('does not end the run from beyond the end gantry', () => {
    const fixes = displaceFixes(removeFixes(createSteadyFixes(), 280, 340), 340, 340, {
      northM: 900,
    });

    expect(runFixes(fixes).results).toMatchObject(EXPECTED_RESULTS);
  });
});

test('an abrupt stop with no reported speed is not a burst of outliers', () => {
  const fixes = createFixes(
    { northM: -300 },
    { speedKmh: 108, durationS: 60 },
    { speedKmh: 0, durationS: 20 },
  );

  expect(runFixes(removeVelocity(fixes)).snapshot.remainingM).toBeCloseTo(8500, -1.5);
});

test('an S-bend between two fixes 5 s apart is not a burst of outliers', () => {
  const fixes = displaceFixes(createSteadyFixes(110), 105, 110, { eastM: 70 }).filter(
    (_, index) => index % 5 === 0,
  );

  expect(runFixes(fixes).snapshot.gpsStatus).toBe('good');
});

test('a run with an impossible average has no alert and no result', () => {
  const fixes = createFixes({ northM: -1000 }, { speedKmh: 340, durationS: 130 });

  expect(runFixes(fixes).eventTypes).toEqual(['entered', 'abandoned']);
});
