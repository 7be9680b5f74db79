import { createFakeServices } from '../../fakes/create-fake-services';
import { launchAppWithServices, launchOnboardedApp } from '../support/launch-app';

const CARPLAY_REFRESH_INTERVAL_MS = 10_000;

let app;
let carDisplay;

beforeEach(async () => {
  app = await launchOnboardedApp({ carRefreshIntervalMs: CARPLAY_REFRESH_INTERVAL_MS });
  ({ carDisplay } = app.services);
  carDisplay.setConnected(true);
});

function getStatusValue() {
  return carDisplay.getLatestPanel().rows[3].value;
}

function countUpdates(runAction) {
  const previousCount = carDisplay.state.getState().panels.length;
  runAction();
  return carDisplay.state.getState().panels.length - previousCount;
}

/** Drives through the first section, and returns the status row at the instant `state` began. */
function captureStatusValue(state) {
  const values = [];
  app.runtime.drive.subscribe(({ snapshot }) => {
    if (snapshot.state === state) values.push(getStatusValue());
  });
  app.vehicle.driveTo(10_500, 110);
  return values[0];
}

test('figures are updated once per refresh interval', () => {
  app.vehicle.driveTo(1000, 120);
  expect(countUpdates(() => app.vehicle.driveFor(100, 120))).toBe(10);
});

test('an unchanged panel is not sent again', () => {
  expect(countUpdates(() => app.services.clock.advanceTime(60_000))).toBe(0);
});

test('an entry is shown at once', () => {
  expect(captureStatusValue('inSection')).toContain('Limit 130');
});

test('an exit is shown at once', () => {
  expect(captureStatusValue('exited')).toContain('Section ended');
});

test('a mute is shown at once', () => {
  carDisplay.pressMuteAction();
  expect(getStatusValue()).toContain('Voice muted');
});

test('the mute action toggles voiceOn', () => {
  carDisplay.pressMuteAction();
  expect(app.runtime.settings.getState().voiceOn).toBe(false);
  carDisplay.pressMuteAction();
  expect(app.runtime.settings.getState().voiceOn).toBe(true);
});

test('a change within the refresh interval is shown at its end, with no further input', () => {
  app.runtime.monitoring.pauseMonitoring();
  app.services.clock.advanceTime(CARPLAY_REFRESH_INTERVAL_MS - 1);
  expect(getStatusValue()).not.toMatch(/paused/i);
  app.services.clock.advanceTime(1);
  expect(getStatusValue()).toMatch(/paused/i);
});

test('nothing is sent after the car disconnects', () => {
  app.vehicle.driveFor(3, 120);
  carDisplay.setConnected(false);
  expect(countUpdates(() => app.vehicle.driveTo(2000, 120))).toBe(0);
});

test('a new connection takes the current language for its titles', async () => {
  await app.runtime.settings.updateSettings({ language: 'it' });
  carDisplay.setConnected(false);
  carDisplay.setConnected(true);
  expect(carDisplay.getLatestPanel().muteActionTitle).toBe('Silenzia voce');
});

test('a car that is connected before the launch gets a panel', async () => {
  const services = createFakeServices({
    backingStore: app.services.backingStore,
    isForeground: false,
  });
  services.carDisplay.setConnected(true);
  await launchAppWithServices(services);
  expect(services.carDisplay.getLatestPanel().rows[3].value).toContain('Waiting for GPS');
});
