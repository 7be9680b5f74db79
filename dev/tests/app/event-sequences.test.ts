import fc from 'fast-check';
import { flushPromises, launchAppWithServices, setForeground } from '../support/launch-app';
import { actionArbitrary, startAction } from '../support/random-walk/actions';
import {
  copyPhone,
  setStorageFaults,
  startWalk,
  WALK_SPEED_KMH,
} from '../support/random-walk/walk';

const WALK_OPTIONS = { seed: 1, numRuns: 25 };

/** A step waits for a number of microtasks, which leaves work in progress, or with `null` for all. */
const stepArbitrary = fc.tuple(actionArbitrary, fc.option(fc.nat(20), { freq: 2 }));
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' });
const onboardedArbitrary = fc.constantFrom(true, true, true, false);

/** Runs seeded random walks. `checkStep` runs whenever the app has settled, and `checkEnd` last. */
async function assertInvariant({ checkStep, checkEnd }) {
  const property = fc.asyncProperty(
    onboardedArbitrary,
    stepsArbitrary,
    async (isOnboarded, steps) => {
      const walk = await startWalk(isOnboarded);
      for (const [action, microtaskCount] of steps) {
        await startAction(walk, action);
        for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
        if (microtaskCount !== null) continue;
        await flushPromises();
        await checkStep?.(walk);
      }
      await flushPromises();
      await checkEnd?.(walk);
    },
  );
  await fc.assert(property, WALK_OPTIONS);
}

/** Clears every device fault, then does what a user would: opens the app and follows its prompts. */
async function recoverApp(walk) {
  const { runtime, services } = walk;
  setStorageFaults(walk, { isDiskFull: false, shouldFailReads: false });
  services.billing.state.setState({ availability: 'available' });
  services.location.state.setState({ shouldFailStart: false });
  services.location.setAccess({ permission: 'always', isPrecise: true, areServicesEnabled: true });
  services.connectivity.setOnline(true);
  await setForeground(walk, true);
  await runtime.onboarding.completeStep();
  runtime.monitoring.resumeMonitoring();
  await flushPromises();
}

describe('at every step of a random walk', () => {
  test('a shown average is the true one', () =>
    assertInvariant({
      checkStep: ({ runtime }) => {
        const { average, result } = runtime.drive.getState().snapshot;
        expect([WALK_SPEED_KMH, undefined]).toContain((average ?? result?.average)?.displayedKmh);
      },
    }));

  test('location updates run only while monitoring is active', () =>
    assertInvariant({
      checkStep: ({ runtime, services }) => {
        const isActive = runtime.monitoring.getState().status === 'active';
        expect(isActive || services.location.getMode() === null).toBe(true);
      },
    }));

  test('the next launch has every record that is shown as saved', () =>
    assertInvariant({
      checkStep: async (walk) => {
        const state = walk.runtime.records.getState();
        const { runtime } = await launchAppWithServices(copyPhone(walk));
        const expectedState = state.storageError ? { storageError: null } : state;
        expect(runtime.records.getState()).toMatchObject(expectedState);
      },
    }));
});

describe('after a random walk', () => {
  test('every spoken average was the true one', () =>
    assertInvariant({
      checkEnd: ({ services }) => {
        const wrongAveragePattern = new RegExp(`(average|media) (?!${WALK_SPEED_KMH})\\d`);
        expect(services.speech.getSpokenTexts().join()).not.toMatch(wrongAveragePattern);
      },
    }));

  test('the car panel shows no figure while monitoring is paused', () =>
    assertInvariant({
      checkEnd: ({ runtime, services: { carDisplay, clock } }) => {
        carDisplay.setConnected(true);
        runtime.monitoring.pauseMonitoring();
        clock.advanceTime(carDisplay.minRefreshIntervalMs);
        expect(JSON.stringify(carDisplay.getLatestPanel().rows)).not.toMatch(/\d/);
      },
    }));

  test('no tick listener remains when paused in the background with no car', () =>
    assertInvariant({
      checkEnd: ({ runtime, services }) => {
        runtime.monitoring.pauseMonitoring();
        services.lifecycle.setForeground(false);
        services.carDisplay.setConnected(false);
        expect(services.clock.countTickListeners()).toBe(0);
      },
    }));
});

describe('after a random walk and the end of its faults', () => {
  const assertRecovery = (checkApp) =>
    assertInvariant({ checkEnd: (walk) => recoverApp(walk).then(() => checkApp(walk)) });

  test('location updates run in background mode', () =>
    assertRecovery(({ services }) => {
      expect(services.location.getMode()).toBe('background');
    }));

  test('no operation is still in progress', () =>
    assertRecovery(({ runtime: { database, onboarding, premium, records } }) => {
      expect(onboarding.getState()).toEqual({ step: null, isBusy: false });
      expect(records.getState()).toMatchObject({ isSaving: false, storageError: null });
      expect(database.getState().sync.status).not.toBe('downloading');
      expect(premium.getState().transaction).not.toMatch(/buying|restoring/);
    }));

  test('the next launch has the same settings', () =>
    assertRecovery(async (walk) => {
      const services = copyPhone(walk);
      // The entitlement check at launch could change `premium`.
      services.billing.state.setState({ availability: 'unavailable' });
      const { runtime } = await launchAppWithServices(services);
      expect(runtime.settings.getState()).toEqual(walk.runtime.settings.getState());
    }));
});
