import { createFixes, createSteadyFixes, removeFixes } from './support/road';
import { runFixes } from './support/run-engine';

/** Approaches for 10 s, then drives `durationS` into a 10,000 m section with a limit of 130. */
function driveIntoSection(speedKmh, durationS) {
  const start = { northM: (-speedKmh / 3.6) * 10 };
  return runFixes(createFixes(start, { speedKmh, durationS: 10 + durationS })).snapshot;
}

describe('acceptance check 3: later run offline', () => {
  const { snapshots, stateNames } = runFixes(createSteadyFixes(200));

  test('entry is detected from the stored sections alone', () => {
    expect(stateNames).toEqual(['approaching', 'inSection']);
  });

  test('the figures update', () => {
    expect(snapshots[100].remainingM).toBeCloseTo(8000, 0);
    expect(snapshots[200].remainingM).toBeCloseTo(5000, 0);
  });
});

test('acceptance check 4: 5,000 m in 150 s reads an average of 120 km/h', () => {
  const { average } = driveIntoSection(120, 150);

  expect(average).toEqual({ exactKmh: expect.closeTo(120, 2), displayedKmh: 120, status: 'green' });
});

test('acceptance check 5: 5,000 m of 10,000 m in 125 s reads a target of 115 km/h', () => {
  expect(driveIntoSection(144, 125).targetKmh).toBe(115);
});

test('acceptance check 6: at an average of 100 km/h the target is the limit, never higher', () => {
  expect(driveIntoSection(100, 180).targetKmh).toBe(130);
});

describe('acceptance check 7: GPS removed for 150 s', () => {
  const { snapshots } = runFixes(removeFixes(createSteadyFixes(), 100, 250));

  test('the figures extrapolate for 120 s', () => {
    expect(snapshots[220]).toMatchObject({
      gpsStatus: 'estimated',
      remainingM: expect.closeTo(4400, 0),
    });
  });

  test('then the signal is lost and every figure freezes', () => {
    expect(snapshots[221].gpsStatus).toBe('lost');
    expect(snapshots[249]).toEqual({ ...snapshots[220], gpsStatus: 'lost', currentSpeedKmh: null });
  });

  test('projection resumes on the next good fix', () => {
    expect(snapshots[250]).toMatchObject({
      gpsStatus: 'good',
      remainingM: expect.closeTo(3500, 0),
    });
  });
});
