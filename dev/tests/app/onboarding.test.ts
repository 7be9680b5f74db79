import { createBackingStore } from '../../fakes/backing-store';
import { launchApp, launchOnboardedApp, relaunchApp, setForeground } from '../support/launch-app';

async function completeSteps({ runtime }, stepCount) {
  for (let index = 0; index < stepCount; index += 1) await runtime.onboarding.completeStep();
}

const STEP_BY_COMPLETED_COUNT = [
  [0, 'disclaimer'],
  [1, 'foregroundPermission'],
  [2, 'backgroundPermission'],
  [3, 'download'],
];

test.each(STEP_BY_COMPLETED_COUNT)(
  'after %i steps the step is %s',
  async (stepCount, expectedStep) => {
    const app = await launchApp({ isOnline: false });
    await completeSteps(app, stepCount);
    expect(app.runtime.onboarding.getState().step).toBe(expectedStep);
  },
);

test.each(STEP_BY_COMPLETED_COUNT)(
  'a restart after %i steps resumes at %s',
  async (stepCount, expectedStep) => {
    const app = await launchApp({ isOnline: false });
    await completeSteps(app, stepCount);
    const { runtime } = await relaunchApp(app, { isOnline: false });
    expect(runtime.onboarding.getState().step).toBe(expectedStep);
  },
);

test('a denied foreground permission skips the background step', async () => {
  const app = await launchApp({ isOnline: false });
  app.services.location.state.setState({ foregroundAnswer: 'deny' });
  await completeSteps(app, 2);
  expect(app.runtime.onboarding.getState().step).toBe('download');
});

test('a permission request that rejects does not block first run', async () => {
  const app = await launchApp({ isOnline: false });
  jest
    .spyOn(app.services.location, 'requestForegroundPermission')
    .mockRejectedValue(new Error('No Activity'));
  await completeSteps(app, 2);
  expect(app.runtime.onboarding.getState()).toEqual({ step: 'download', isBusy: false });
});

test('a second tap while a prompt is open requests nothing', async () => {
  const app = await launchApp();
  await completeSteps(app, 1);
  await Promise.all([completeSteps(app, 1), completeSteps(app, 1)]);
  expect(app.services.location.state.getState().permissionRequests).toEqual(['foreground']);
});

test('location updates do not start before a database exists', async () => {
  const app = await launchApp({ isOnline: false });
  await completeSteps(app, 4);
  expect(app.services.location.getMode()).toBeNull();
});

test('a permission revoked later does not reopen first run', async () => {
  const app = await launchOnboardedApp();
  app.services.location.setAccess({ permission: 'denied' });
  await setForeground(app, true);
  expect(app.runtime.onboarding.getState().step).toBeNull();
});

test('a lost database returns to the download step only', async () => {
  const app = await launchOnboardedApp({ locationAccess: { permission: 'whileInUse' } });
  app.services.backingStore.setState({ files: {} });
  const { runtime } = await relaunchApp(app, { isOnline: false });
  expect(runtime.onboarding.getState().step).toBe('download');
});

test('a restored backup with files but no settings finishes first run offline', async () => {
  const { files } = (await launchOnboardedApp()).services.backingStore.getState();
  const app = await launchApp({ backingStore: createBackingStore({ files }), isOnline: false });
  expect(app.runtime.onboarding.getState().step).toBe('disclaimer');
  await completeSteps(app, 3);
  expect(app.runtime.onboarding.getState().step).toBeNull();
});
