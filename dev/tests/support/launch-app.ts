import { setImmediate } from 'node:timers/promises';
import { createAppRuntime } from '@/runtime/create-app-runtime';
import { createFakeServices } from '../../fakes/create-fake-services';
import { TEST_PAYLOAD } from './test-sections';
import { createTestVehicle } from './test-vehicle';

type LaunchOptions = Parameters<typeof createFakeServices>[0];

export type TestApp = Awaited<ReturnType<typeof launchApp>>;

/** Resolves once every promise that waits only on in-memory fakes has settled. Ignores fake timers. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}

/** Starts the runtime on fakes. By default it is a fresh install whose server has `TEST_PAYLOAD`. */
export async function launchApp(options: LaunchOptions = {}) {
  const services = createFakeServices({ sectionsPayload: TEST_PAYLOAD, ...options });
  return launchAppWithServices(services);
}

export async function launchAppWithServices(services: ReturnType<typeof createFakeServices>) {
  const runtime = await createAppRuntime(services);
  await flushPromises();
  return { services, runtime, vehicle: createTestVehicle(services) };
}

/** Starts the runtime and completes first run. `options.locationAccess` is the access afterwards. */
export async function launchOnboardedApp(options: LaunchOptions = {}): Promise<TestApp> {
  const app = await launchApp(options);
  const { onboarding } = app.runtime;
  if (options.locationAccess?.permission === 'whileInUse') {
    app.services.location.state.setState({ backgroundAnswer: 'deny' });
  }
  while (onboarding.getState().step !== null) {
    const { step } = onboarding.getState();
    await onboarding.completeStep();
    if (onboarding.getState().step === step) throw new Error(`First run failed at step "${step}"`);
  }
  await flushPromises();
  return app;
}

/** Starts a new process on the same phone, by default at the same wall time. */
export function relaunchApp({ services }: TestApp, options: LaunchOptions = {}): Promise<TestApp> {
  const { backingStore, clock } = services;
  return launchApp({ backingStore, wallTimeMs: clock.getWallTimeMs(), ...options });
}

export async function setForeground({ services }: TestApp, isForeground: boolean): Promise<void> {
  services.lifecycle.setForeground(isForeground);
  await flushPromises();
}

/** Changes the access in the system settings, and returns to the app. */
export async function changeLocationAccess(app: TestApp, changes): Promise<void> {
  app.services.location.setAccess(changes);
  await setForeground(app, true);
}
