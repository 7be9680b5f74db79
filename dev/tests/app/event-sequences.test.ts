import fc from 'fast-check';
import { flushPromises, launchOnboardedApp } from '../support/launch-app';
import { HOUR_MS } from '../support/time-units';

const ACTIONS = {
  openApp: ({ services }) => services.lifecycle.setForeground(true),
  leaveApp: ({ services }) => services.lifecycle.setForeground(false),
  connectCar: ({ services }) => services.carDisplay.setConnected(true),
  disconnectCar: ({ services }) => services.carDisplay.setConnected(false),
  pauseMonitoring: ({ runtime }) => runtime.monitoring.pauseMonitoring(),
  resumeMonitoring: ({ runtime }) => runtime.monitoring.resumeMonitoring(),
  denyPermission: ({ services }) => services.location.setAccess({ permission: 'denied' }),
  grantWhileInUse: ({ services }) => services.location.setAccess({ permission: 'whileInUse' }),
  grantAlways: ({ services }) => services.location.setAccess({ permission: 'always' }),
  rejectStarts: ({ services }) => services.location.state.setState({ shouldFailStart: true }),
  acceptStarts: ({ services }) => services.location.state.setState({ shouldFailStart: false }),
  changeLanguage: ({ services }) => services.locale.setLanguageTags(['it-IT']),
  driveVehicle: ({ vehicle }) => vehicle.driveFor(20, 120),
  skipHours: ({ services }) => services.clock.skipTime(3 * HOUR_MS),
  flushPromises,
};

/** Runs seeded random sequences of `ACTIONS`, and calls `checkInvariant` after each sequence. */
async function assertInvariant(checkInvariant) {
  const sequences = fc.array(fc.constantFrom(...Object.keys(ACTIONS)), {
    maxLength: 25,
    size: 'max',
  });
  const property = fc.asyncProperty(sequences, async (actionNames) => {
    const app = await launchOnboardedApp();
    for (const actionName of actionNames) await ACTIONS[actionName](app);
    await flushPromises();
    await checkInvariant(app);
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
}

test('location updates run only while monitoring is active', () =>
  assertInvariant(({ runtime, services }) => {
    const isActive = runtime.monitoring.getState().status === 'active';
    expect(isActive || services.location.getMode() === null).toBe(true);
  }));

test('no tick listener remains when paused in the background with no car', () =>
  assertInvariant((app) => {
    ACTIONS.pauseMonitoring(app);
    ACTIONS.leaveApp(app);
    ACTIONS.disconnectCar(app);
    expect(app.services.clock.countTickListeners()).toBe(0);
  }));

test('opening the app with full access always restores background mode', () =>
  assertInvariant(async (app) => {
    ACTIONS.grantAlways(app);
    ACTIONS.acceptStarts(app);
    ACTIONS.openApp(app);
    ACTIONS.resumeMonitoring(app);
    await flushPromises();
    expect(app.services.location.getMode()).toBe('background');
  }));
