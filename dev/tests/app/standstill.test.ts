import { launchOnboardedApp, setForeground } from '../support/launch-app';
import { HOUR_MS, MINUTE_MS } from '../support/time-units';

let app;
let monitoring;

beforeEach(async () => {
  app = await launchOnboardedApp();
  ({ monitoring } = app.runtime);
  app.vehicle.setDistance(-5000);
  await setForeground(app, false);
});

/** Reports a standstill with one fix and one tick every 30 s. */
function simulateStandstill(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 30_000) {
    app.vehicle.driveFor(1, 0);
    app.services.clock.skipTime(29_000);
  }
}

test('monitoring continues for just under 2 hours', () => {
  simulateStandstill(2 * HOUR_MS - MINUTE_MS);
  expect(monitoring.getState().status).toBe('active');
});

test('driving restarts the timeout', () => {
  simulateStandstill(1.5 * HOUR_MS);
  app.vehicle.driveFor(10, 30);
  simulateStandstill(1.5 * HOUR_MS);
  expect(monitoring.getState().status).toBe('active');
});

test('monitoring stops after 2 hours with no fix, as in a garage', () => {
  app.vehicle.driveFor(10, 30);
  app.services.clock.skipTime(2 * HOUR_MS);
  expect(monitoring.getState().status).toBe('stoppedAtStandstill');
});

test.each([
  ['in the foreground', () => setForeground(app, true)],
  ['with a car connected', () => app.services.carDisplay.setConnected(true)],
  ['during a run', () => app.vehicle.driveTo(1000, 50)],
])('monitoring does not stop %s', async (_name, setUpCondition) => {
  await setUpCondition();
  simulateStandstill(2 * HOUR_MS + MINUTE_MS);
  expect(monitoring.getState().status).toBe('active');
});

describe('after 2 hours at a standstill', () => {
  beforeEach(() => simulateStandstill(2 * HOUR_MS));

  test('location updates and ticks are stopped', () => {
    expect(app.services.location.getMode()).toBeNull();
    expect(app.services.clock.countTickListeners()).toBe(0);
  });

  test('opening the app restarts monitoring and shows the notice', async () => {
    await setForeground(app, true);
    expect(monitoring.getState()).toEqual({ status: 'active', hasStandstillNotice: true });
  });

  test('connecting a car restarts monitoring', () => {
    app.services.carDisplay.setConnected(true);
    expect(monitoring.getState().status).toBe('active');
  });

  test('the notice can be dismissed', () => {
    monitoring.dismissStandstillNotice();
    expect(monitoring.getState().hasStandstillNotice).toBe(false);
  });

  test('entering a section clears the notice', async () => {
    await setForeground(app, true);
    app.vehicle.driveTo(200, 120);
    expect(monitoring.getState().hasStandstillNotice).toBe(false);
  });
});
