import { flushPromises, launchOnboardedApp, setForeground } from '../support/launch-app';
import { MINUTE_MS } from '../support/time-units';

let app;
let location;

beforeEach(async () => {
  app = await launchOnboardedApp();
  ({ location } = app.services);
  location.state.setState({ startCount: 0 });
});

async function advanceTime(durationMs) {
  app.services.clock.advanceTime(durationMs);
  await flushPromises();
}

function getRestartCount() {
  return location.state.getState().startCount;
}

test('a subscription that delivers no fix is restarted once a minute', async () => {
  await advanceTime(3 * MINUTE_MS);
  expect(getRestartCount()).toBe(3);
});

test('a subscription that delivers fixes is not restarted', () => {
  app.vehicle.driveFor(180, 120);
  expect(getRestartCount()).toBe(0);
});

test('a subscription is not restarted while figures are estimated', () => {
  app.vehicle.driveTo(1000, 120);
  app.vehicle.driveFor(110, 120, { hasGps: false });
  expect(getRestartCount()).toBe(0);
});

test('a restart in a long tunnel keeps the run', () => {
  app.vehicle.driveTo(1000, 120);
  app.vehicle.driveFor(200, 120, { hasGps: false });
  app.vehicle.driveTo(10_200, 120);
  expect(getRestartCount()).toBeGreaterThan(0);
  expect(app.runtime.drive.getState().snapshot.result.average.displayedKmh).toBe(120);
});

test('background mode is not restarted from the background', async () => {
  await setForeground(app, false);
  await advanceTime(3 * MINUTE_MS);
  expect(getRestartCount()).toBe(0);
});

test('a failed start is retried after 5 s', async () => {
  app.runtime.monitoring.pauseMonitoring();
  location.state.setState({ shouldFailStart: true });
  app.runtime.monitoring.resumeMonitoring();
  await flushPromises();
  location.state.setState({ shouldFailStart: false });
  await advanceTime(5000);
  expect(location.getMode()).toBe('background');
});

test('location services that change with no lifecycle event are detected within 5 s', async () => {
  location.setAccess({ areServicesEnabled: false });
  await advanceTime(5000);
  expect(app.runtime.monitoring.getState().status).toBe('servicesDisabled');
  location.setAccess({ areServicesEnabled: true });
  await advanceTime(5000);
  expect(app.runtime.monitoring.getState().status).toBe('active');
});
