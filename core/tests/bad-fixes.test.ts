import {
  changeFixes,
  createFixes,
  createSteadyFixes,
  displaceFixes,
  removeFixes,
} from './support/road';
import { createInputs, runFixes, runInputs } from './support/run-engine';

const EXPECTED_RESULTS = [{ average: { exactKmh: expect.closeTo(108, 1) } }];

function runWithoutTicks(fixes) {
  return runInputs(fixes.map((fix) => ({ type: 'fix', fix })));
}

test.each([
  { lat: NaN },
  { lat: 91 },
  { lon: 137_071 },
  { lat: 0, lon: 0 },
  { timeMs: NaN },
  { accuracyM: 50.1 },
])('a fix with %p is dropped', (changes) => {
  const [fix] = createSteadyFixes(0);

  expect(runWithoutTicks([{ ...fix, ...changes }]).snapshot.gpsStatus).toBe('waiting');
});

test.each([50, null])('a fix with accuracyM %p is accepted', (accuracyM) => {
  const [fix] = createSteadyFixes(0);

  expect(runWithoutTicks([{ ...fix, accuracyM }]).snapshot.gpsStatus).toBe('good');
});

test.each([null, -1, NaN, 900])(
  'speedMps %p is replaced by the speed between positions',
  (speedMps) => {
    const fixes = changeFixes(createSteadyFixes(5), 0, 5, () => ({ speedMps }));

    expect(runFixes(fixes).snapshot.currentSpeedKmh).toBe(108);
  },
);

test('a bad first fix does not cause the next one to be dropped', () => {
  const fixes = displaceFixes(createSteadyFixes(1), 0, 0, { eastM: 50_000 });

  expect(runFixes(fixes).snapshot.upcoming.distanceM).toBeCloseTo(970, 0);
});

test('a bad first fix before the start gantry does not turn a join into an entry', () => {
  const fixes = createFixes({ northM: 2000 }, { speedKmh: 108, durationS: 20 });

  expect(runFixes(displaceFixes(fixes, 0, 0, { northM: -2500 })).events).toEqual([]);
});

test('a cached first fix before the start gantry does not turn a join into an entry', () => {
  expect(runFixes(removeFixes(createSteadyFixes(), 0, 200)).events).toEqual([]);
});

test('a trace with one fix every 30 s is timed', () => {
  const fixes = createSteadyFixes().filter((_, index) => index % 30 === 0);

  expect(runFixes(fixes).results).toMatchObject(EXPECTED_RESULTS);
});

test.each([
  ['duplicated', (fixes) => fixes.flatMap((fix) => [fix, fix])],
  [
    'swapped in pairs',
    (fixes) => fixes.map((fix, index) => fixes[index + (index % 2 ? -1 : 1)] ?? fix),
  ],
  ['delivered again for the last 90 s', (fixes) => [...fixes.slice(0, 100), ...fixes.slice(10)]],
])('fixes that are %s give the same result', (_, reorderFixes) => {
  expect(runWithoutTicks(reorderFixes(createSteadyFixes())).results).toMatchObject(
    EXPECTED_RESULTS,
  );
});

test('a fix slightly older than the last tick does not decrease the elapsed time', () => {
  const fixes = createSteadyFixes(100);
  const before = runInputs([
    ...createInputs(fixes.slice(0, 100)),
    { type: 'tick', timeMs: 100_300 },
  ]);

  const after = runInputs([{ type: 'fix', fix: fixes[100] }], before);

  expect(after.snapshot.elapsedS).toBe(before.snapshot.elapsedS);
});

describe("the receiver's clock", () => {
  /** Shifts the fixes from `fromS` to `toS`, each followed by a tick that continues from it. */
  function runWithClockJump(jumpS, fromS, toS) {
    const fixes = changeFixes(createSteadyFixes(), fromS, toS, ({ timeMs }) => ({
      timeMs: timeMs + jumpS * 1000,
    }));
    return runInputs(
      fixes.flatMap((fix) => [
        { type: 'fix', fix },
        { type: 'tick', timeMs: fix.timeMs + 500 },
      ]),
    );
  }

  test.each([3600, -3600, 18, -18])('can jump by %i s during a run', (jumpS) => {
    expect(runWithClockJump(jumpS, 300, 400).results).toMatchObject(EXPECTED_RESULTS);
  });

  test.each([3600, -3600])('can be %i s off for one fix', (jumpS) => {
    expect(runWithClockJump(jumpS, 300, 300).results).toMatchObject(EXPECTED_RESULTS);
  });

  test('times the events after a jump', () => {
    expect(runWithClockJump(3600, 300, 400).transitions[1].timeMs).toBe(3_966_667);
  });
});
