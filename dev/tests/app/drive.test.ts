import { createFakeApiClient } from '../../fakes/fake-api-client';
import { launchOnboardedApp } from '../support/launch-app';
import { FIRST_SECTION, SECOND_SECTION, TEST_PAYLOAD } from '../support/test-sections';

let payload;
let runtime;
let vehicle;

beforeEach(async () => {
  payload = TEST_PAYLOAD;
  ({ runtime, vehicle } = await launchOnboardedApp({
    apiClient: createFakeApiClient(() => payload),
  }));
  vehicle.driveTo(3000, 125);
});

function getSnapshot() {
  return runtime.drive.getState().snapshot;
}

describe('during a run, with no further fix', () => {
  test('a larger margin changes the status', async () => {
    expect(getSnapshot().average.status).toBe('green');
    await runtime.settings.updateSettings({ marginKmh: 10 });
    expect(getSnapshot().average.status).toBe('amber');
  });

  test.each([
    [{ isNewDriver: true }, { limitKmh: 100, reason: 'newDriver' }],
    [{ vehicleClass: 'trailerOrHeavyLorry' }, { limitKmh: 80, reason: 'trailerOrHeavyLorry' }],
  ])('settings %j lower the limit', async (changes, expectedLimit) => {
    await runtime.settings.updateSettings(changes);
    expect(getSnapshot().limit).toEqual(expectedLimit);
  });

  test('rain changes the limit, the status and the target', () => {
    runtime.drive.setRaining(true);
    expect(getSnapshot()).toMatchObject({
      limit: { limitKmh: 110, reason: 'rain' },
      average: { status: 'red' },
      targetKmh: 100,
    });
  });

  test('ticks extrapolate the remaining distance', () => {
    const { remainingM } = getSnapshot();
    vehicle.driveFor(36, 125, { hasGps: false });
    expect(getSnapshot()).toMatchObject({
      gpsStatus: 'estimated',
      remainingM: expect.closeTo(remainingM - 1250, -1),
    });
  });
});

test('rain resets when monitoring stops', () => {
  runtime.drive.setRaining(true);
  runtime.monitoring.pauseMonitoring();
  expect(runtime.drive.getState().isRaining).toBe(false);
});

test('rain that is switched on while paused applies after resuming', () => {
  runtime.monitoring.pauseMonitoring();
  runtime.drive.setRaining(true);
  runtime.monitoring.resumeMonitoring();
  expect(runtime.drive.getState().isRaining).toBe(true);
});

describe('when the database is replaced during a run', () => {
  beforeEach(async () => {
    payload = { version: 2, sections: [{ ...SECOND_SECTION, limitKmh: 90 }] };
    await runtime.database.updateDatabase();
  });

  test('the run ends on its own section', () => {
    vehicle.driveTo(10_200, 125);
    expect(getSnapshot().result).toMatchObject({
      section: FIRST_SECTION,
      average: { displayedKmh: 125 },
    });
  });

  test('the next run uses the new data', () => {
    vehicle.driveTo(16_000, 125);
    expect(getSnapshot().limit.limitKmh).toBe(90);
  });
});
