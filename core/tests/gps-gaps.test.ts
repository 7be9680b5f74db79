import {
  changeFixes,
  createFixes,
  createSection,
  createSteadyFixes,
  displaceFixes,
  removeFixes,
} from './support/road';
import { runFixes } from './support/run-engine';

test('one fix every 5 s is not a gap', () => {
  const { snapshots } = runFixes(createSteadyFixes().filter((_, index) => index % 5 === 0));

  expect(new Set(snapshots.map(({ gpsStatus }) => gpsStatus))).toEqual(new Set(['good']));
});

describe('a start gantry in a tunnel', () => {
  const slowingFixes = removeFixes(
    createFixes(
      { northM: -1000 },
      { speedKmh: 108, durationS: 10 },
      { speedKmh: 36, durationS: 100 },
    ),
    10,
    50,
  );

  test('is entered by extrapolation, before the next fix', () => {
    const { events } = runFixes(createSteadyFixes(10), { endS: 34 });

    expect(events).toMatchObject([{ type: 'entered', timeMs: 33_333, isStale: false }]);
  });

  test('is approached again when the next fix is still before it', () => {
    expect(runFixes(slowingFixes).stateNames).toEqual([
      'approaching',
      'inSection',
      'approaching',
      'inSection',
    ]);
  });

  test('is announced once although it is crossed twice', () => {
    expect(runFixes(slowingFixes).eventTypes).toEqual(['entered']);
  });

  test('is timed from the measured crossing, not the extrapolated one', () => {
    expect(runFixes(slowingFixes).snapshot.average.exactKmh).toBeCloseTo(36, 1);
  });

  test('is abandoned when the vehicle turned off in the tunnel', () => {
    const fixes = createFixes(
      { northM: -1000 },
      { speedKmh: 108, durationS: 15 },
      { speedKmh: 72, durationS: 80, headingDeg: 90 },
    );

    expect(runFixes(removeFixes(fixes, 10, 50)).eventTypes).toEqual(['entered', 'abandoned']);
  });

  test('keeps its run when the first fix after the tunnel is an outlier', () => {
    const fixes = displaceFixes(removeFixes(createSteadyFixes(), 10, 45), 45, 45, { eastM: 400 });

    expect(runFixes(fixes).transitionTypes).toEqual(['entered', 'exited']);
  });

  test('is timed with the speeds at both ends of the tunnel', () => {
    // 1 m/s² from 20 m/s: the gantry, 250 m ahead, is crossed after 10 s.
    const approachFixes = createFixes({ northM: -270 }, { speedKmh: 72, durationS: 1 });
    const [lastFix] = createFixes({ northM: 350 }, { speedKmh: 144 });

    const { snapshot } = runFixes([...approachFixes, { ...lastFix, timeMs: 21_000 }]);

    expect(snapshot.elapsedS).toBeCloseTo(10, 1);
  });

  test('is timed without the error of an inaccurate last fix', () => {
    const displacedFixes = displaceFixes(removeFixes(createSteadyFixes(), 30, 60), 30, 30, {
      northM: 35,
    });
    const fixes = changeFixes(displacedFixes, 30, 30, () => ({ accuracyM: 45 }));

    expect(runFixes(fixes).results[0].average.exactKmh).toBeCloseTo(108, 1);
  });
});

describe('an end gantry in a tunnel', () => {
  test('waits for the next fix until 300 m past the gantry', () => {
    const { snapshots } = runFixes(createSteadyFixes(350), { endS: 400 });

    expect(snapshots.findIndex(({ state }) => state === 'exited')).toBe(377);
  });

  test('holds the average while it waits', () => {
    const { snapshot } = runFixes(createSteadyFixes(350), { endS: 376 });

    expect(snapshot).toMatchObject({
      remainingM: 0,
      average: { exactKmh: expect.closeTo(108, 2) },
    });
  });

  test('is exited although the next fix is far from the path, beyond a bend', () => {
    const fixes = createFixes(
      { northM: -1000 },
      { speedKmh: 108, durationS: 370 },
      { speedKmh: 108, durationS: 60, headingDeg: 30 },
    );

    const { results } = runFixes(removeFixes(fixes, 200, 400));

    expect(results).toMatchObject([{ isEstimated: true, average: { displayedKmh: 108 } }]);
  });
});

describe('a section kilometres inside a tunnel', () => {
  const fixes = createFixes({ northM: -8200 }, { speedKmh: 63, durationS: 700 });
  const { events, results } = runFixes(removeFixes(fixes, 10, 690), {
    sections: [createSection({ endM: 2500 })],
  });

  test('gets an estimated result', () => {
    expect(results).toMatchObject([
      { isEstimated: true, average: { exactKmh: expect.closeTo(63, 1) } },
    ]);
  });

  test('has only stale events', () => {
    expect(events.map(({ isStale }) => isStale)).toEqual([true, true]);
  });
});

describe('a receiver that emits nothing at a standstill', () => {
  const fixes = removeFixes(
    createFixes(
      { northM: -205 },
      { speedKmh: 36, durationS: 20 },
      { speedKmh: 0, durationS: 300 },
      { speedKmh: 36, durationS: 20 },
    ),
    21,
    322,
  );

  test('does not move the vehicle', () => {
    expect(runFixes(fixes).snapshots[300].upcoming.distanceM).toBeCloseTo(5, 1);
  });

  test('crosses the gantry at the end of the stop', () => {
    expect(Math.abs(runFixes(fixes).events[0].timeMs - 320_500)).toBeLessThan(1000);
  });
});
