import { launchOnboardedApp } from '../support/launch-app';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../support/time-units';

const RUN_AT_120_KMH = { state: 'inSection', average: { displayedKmh: 120 } };

let runtime;
let services;
let vehicle;

beforeEach(async () => {
  ({ runtime, services, vehicle } = await launchOnboardedApp());
});

function getSnapshot() {
  return runtime.drive.getState().snapshot;
}

/** Drives 30 s at 120 km/h without GPS, and returns the distance that the app extrapolated. */
function measureExtrapolatedDistanceM() {
  const { remainingM } = getSnapshot();
  vehicle.driveFor(30, 120, { hasGps: false });
  return remainingM - getSnapshot().remainingM;
}

function shiftFixTime(fix, offsetMs) {
  return { ...fix, timeMs: fix.timeMs + offsetMs };
}

describe.each([-DAY_MS, DAY_MS])('a phone clock that is wrong by %i ms', (offsetMs) => {
  const shiftWallTime = () =>
    services.clock.setWallTimeMs(services.clock.getWallTimeMs() + offsetMs);

  test('from the start does not affect extrapolation', () => {
    shiftWallTime();
    vehicle.driveTo(2000, 120);
    expect(measureExtrapolatedDistanceM()).toBeCloseTo(1000, -1);
  });

  test('from the middle of a run does not affect the result', () => {
    vehicle.driveTo(2000, 120);
    shiftWallTime();
    vehicle.driveTo(3000, 120, { hasGps: false });
    vehicle.driveTo(10_200, 120);
    expect(getSnapshot().result.average.exactKmh).toBeCloseTo(120, 1);
  });
});

describe('a cached first fix from just before a gantry', () => {
  let cachedFix;

  beforeEach(() => {
    vehicle.setDistance(-200);
    cachedFix = shiftFixTime(vehicle.createFix(120), -HOUR_MS);
  });

  test('is not extrapolated into the section', () => {
    services.location.emitFixes([cachedFix]);
    services.clock.advanceTime(30_000);
    expect(getSnapshot()).toMatchObject({ state: 'idle', gpsStatus: 'waiting' });
  });

  test('starts no run when the next fix is inside the section', () => {
    services.location.emitFixes([cachedFix]);
    vehicle.setDistance(2000);
    vehicle.driveFor(30, 120);
    expect(getSnapshot().state).toBe('joined');
  });

  test('starts no run when it shares a batch with a fix inside the section', () => {
    vehicle.setDistance(2000);
    services.location.emitFixes([cachedFix, vehicle.createFix(120)]);
    vehicle.driveFor(30, 120);
    expect(getSnapshot().state).toBe('joined');
  });

  test('does not affect a later run', () => {
    services.location.emitFixes([cachedFix]);
    vehicle.driveTo(2000, 120);
    expect(getSnapshot()).toMatchObject(RUN_AT_120_KMH);
  });
});

test('an old fix that is delivered again does not set the tick time back', () => {
  const [oldFix] = vehicle.driveTo(2000, 120);
  services.location.emitFixes([oldFix]);
  expect(measureExtrapolatedDistanceM()).toBeCloseTo(1000, -1);
});

test.each([-5 * MINUTE_MS, 5 * MINUTE_MS])(
  'coarse fixes on a clock that is wrong by %i ms do not affect extrapolation',
  (offsetMs) => {
    vehicle.driveFor(90, 120);
    for (let second = 0; second < 30; second += 1) {
      const [fix] = vehicle.driveFor(1, 120, { hasGps: false });
      services.location.emitFixes([{ ...shiftFixTime(fix, offsetMs), accuracyM: 800 }]);
    }
    expect(getSnapshot().remainingM).toBeCloseTo(7000, -1);
  },
);

test('reversed batches with duplicates give the true average', () => {
  for (let batchIndex = 0; batchIndex < 20; batchIndex += 1) {
    const fixes = vehicle.driveFor(5, 120, { hasGps: false });
    services.location.emitFixes([...fixes, ...fixes].reverse());
  }
  expect(getSnapshot()).toMatchObject(RUN_AT_120_KMH);
});

test('a backlog that is delivered one fix at a time keeps the run', () => {
  vehicle.driveTo(2000, 120);
  for (const fix of vehicle.driveFor(90, 120, { hasGps: false }))
    services.location.emitFixes([fix]);
  vehicle.driveFor(2, 120);
  expect(getSnapshot()).toMatchObject({ ...RUN_AT_120_KMH, gpsStatus: 'good' });
});

test.each([-HOUR_MS, HOUR_MS])(
  'a run survives a step of %i ms in the fix timestamps',
  (offsetMs) => {
    vehicle.driveTo(2000, 120);
    for (let second = 0; second < 60; second += 1) {
      const [fix] = vehicle.driveFor(1, 120, { hasGps: false });
      services.location.emitFixes([shiftFixTime(fix, offsetMs)]);
    }
    expect(getSnapshot()).toMatchObject({ ...RUN_AT_120_KMH, gpsStatus: 'good' });
    expect(services.speech.getSpokenTexts()).toEqual(['Section started, limit 130']);
  },
);

test('one fix with a future timestamp does not block the fixes after it', () => {
  vehicle.driveFor(5, 120);
  services.location.emitFixes([shiftFixTime(vehicle.createFix(120), DAY_MS)]);
  vehicle.driveTo(2000, 120);
  expect(getSnapshot()).toMatchObject({ ...RUN_AT_120_KMH, gpsStatus: 'good' });
});

test('an empty batch changes nothing', () => {
  vehicle.driveTo(2000, 120);
  const previousState = runtime.drive.getState();
  services.location.emitFixes([]);
  expect(runtime.drive.getState()).toEqual(previousState);
});
