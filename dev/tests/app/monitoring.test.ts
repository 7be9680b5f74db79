import {
  flushPromises,
  launchOnboardedApp,
  relaunchApp,
  setForeground,
} from '../support/launch-app';
import { HOUR_MS } from '../support/time-units';

function getMonitoring({ runtime, services }) {
  return { status: runtime.monitoring.getState().status, mode: services.location.getMode() };
}

function getSnapshot({ runtime }) {
  return runtime.drive.getState().snapshot;
}

test.each([
  [{ permission: 'always' }, { status: 'active', mode: 'background' }],
  [{ permission: 'whileInUse' }, { status: 'active', mode: 'foreground' }],
  [{ permission: 'denied' }, { status: 'permissionDenied', mode: null }],
  [
    { permission: 'denied', areServicesEnabled: false },
    { status: 'servicesDisabled', mode: null },
  ],
  [
    { permission: 'always', isPrecise: false },
    { status: 'preciseLocationDisabled', mode: null },
  ],
])('access %j gives %j', async (locationAccess, expectedMonitoring) => {
  expect(getMonitoring(await launchOnboardedApp({ locationAccess }))).toEqual(expectedMonitoring);
});

describe('with the always permission', () => {
  let app;

  beforeEach(async () => {
    app = await launchOnboardedApp();
    app.vehicle.driveTo(2000, 120);
  });

  test('going to the background and back keeps the one subscription', async () => {
    await setForeground(app, false);
    expect(getMonitoring(app)).toEqual({ status: 'active', mode: 'background' });
    await setForeground(app, true);
    expect(app.services.location.state.getState().startCount).toBe(1);
  });

  test('a revoked permission abandons the run on return to the foreground', async () => {
    app.services.location.setAccess({ permission: 'denied' });
    await setForeground(app, true);
    expect(getSnapshot(app)).toMatchObject({ state: 'abandoned', reason: 'permissionLost' });
  });

  test('a downgrade to while-in-use changes the mode and keeps the run', async () => {
    app.services.location.setAccess({ permission: 'whileInUse' });
    await setForeground(app, true);
    expect(getMonitoring(app).mode).toBe('foreground');
    expect(getSnapshot(app).state).toBe('inSection');
  });

  test('a failure to read the access keeps the run', async () => {
    jest.spyOn(app.services.location, 'getAccess').mockRejectedValue(new Error('No Activity'));
    await setForeground(app, true);
    expect(getSnapshot(app).state).toBe('inSection');
  });

  test('a launch in the background with no car does not start monitoring', async () => {
    const relaunchedApp = await relaunchApp(app, { isForeground: false });
    expect(getMonitoring(relaunchedApp)).toEqual({ status: 'suspended', mode: null });
  });
});

describe('pause', () => {
  let app;
  let onFixes;

  beforeEach(async () => {
    app = await launchOnboardedApp();
    app.vehicle.driveTo(2000, 120);
    ({ onFixes } = app.services.location.state.getState().subscription);
    app.runtime.monitoring.pauseMonitoring();
  });

  test('abandons the run', () => {
    expect(getSnapshot(app)).toMatchObject({ state: 'abandoned', reason: 'paused' });
  });

  test('keeps location updates stopped across a return to the foreground', async () => {
    await setForeground(app, false);
    await setForeground(app, true);
    expect(getMonitoring(app)).toEqual({ status: 'paused', mode: null });
  });

  test('discards a fix that was already in transit', () => {
    const previousState = app.runtime.drive.getState();
    onFixes(app.vehicle.driveFor(1, 120));
    expect(app.runtime.drive.getState()).toBe(previousState);
  });

  test('leaves no tick listener in the background', async () => {
    await setForeground(app, false);
    expect(app.services.clock.countTickListeners()).toBe(0);
  });

  test('is followed by a join when monitoring resumes inside the section', () => {
    app.runtime.monitoring.resumeMonitoring();
    app.vehicle.driveFor(30, 120);
    expect(getSnapshot(app).state).toBe('joined');
  });
});

describe('with the while-in-use permission', () => {
  let app;

  beforeEach(async () => {
    app = await launchOnboardedApp({ locationAccess: { permission: 'whileInUse' } });
    app.runtime.drive.setRaining(true);
    app.vehicle.driveTo(2000, 100);
  });

  test('location updates and ticks stop in the background', async () => {
    await setForeground(app, false);
    expect(getMonitoring(app)).toEqual({ status: 'suspended', mode: null });
    expect(app.services.clock.countTickListeners()).toBe(0);
  });

  test('a run and its rain limit survive 3 minutes in the background', async () => {
    await setForeground(app, false);
    app.vehicle.driveFor(180, 100);
    await setForeground(app, true);
    app.vehicle.driveFor(3, 100);
    expect(getSnapshot(app)).toMatchObject({
      average: { displayedKmh: 100 },
      limit: { reason: 'rain' },
    });
  });

  test('an hour in the background ends the run and resets rain', async () => {
    await setForeground(app, false);
    app.services.clock.skipTime(HOUR_MS);
    await setForeground(app, true);
    expect(app.runtime.drive.getState()).toMatchObject({
      snapshot: { state: 'idle' },
      isRaining: false,
    });
  });

  test('a connected car keeps monitoring active in the background until it disconnects', async () => {
    app.services.carDisplay.setConnected(true);
    await setForeground(app, false);
    expect(getMonitoring(app).status).toBe('active');
    app.services.carDisplay.setConnected(false);
    expect(getMonitoring(app).status).toBe('suspended');
  });
});

describe('after the user closes the app and its process survives', () => {
  let app;

  beforeEach(async () => {
    app = await launchOnboardedApp();
    await setForeground(app, false);
    app.services.location.state.getState().subscription.onInterrupt();
  });

  test('monitoring is suspended', () => {
    expect(getMonitoring(app)).toEqual({ status: 'suspended', mode: null });
  });

  test('a launch from the car subscribes again', () => {
    app.services.carDisplay.setConnected(true);
    expect(app.services.location.getMode()).not.toBeNull();
  });

  test('reopening the app restores background mode', async () => {
    await setForeground(app, true);
    expect(getMonitoring(app)).toEqual({ status: 'active', mode: 'background' });
  });
});

describe('on a launch from the car, where background mode is refused', () => {
  let app;

  beforeEach(async () => {
    app = await relaunchApp(await launchOnboardedApp(), { isForeground: false });
    jest
      .spyOn(app.services.location, 'startUpdates')
      .mockRejectedValueOnce(new Error('No Activity'));
    app.services.carDisplay.setConnected(true);
    await flushPromises();
  });

  test('monitoring starts in foreground mode', () => {
    expect(getMonitoring(app)).toEqual({ status: 'active', mode: 'foreground' });
  });

  test('opening the app switches to background mode', async () => {
    await setForeground(app, true);
    expect(getMonitoring(app)).toEqual({ status: 'active', mode: 'background' });
  });

  test('disconnecting the car stops monitoring', () => {
    app.services.carDisplay.setConnected(false);
    expect(getMonitoring(app)).toEqual({ status: 'suspended', mode: null });
  });
});
