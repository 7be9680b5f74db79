import { createBackingStore } from '../../fakes/backing-store';
import { createFakeServices } from '../../fakes/create-fake-services';
import {
  launchApp,
  launchAppWithServices,
  relaunchApp,
  setForeground,
} from '../support/launch-app';

const DEFAULT_PREFERENCES = {
  voiceOn: true,
  marginKmh: 3,
  theme: 'auto',
  language: 'auto',
  vehicleClass: 'car',
  isNewDriver: false,
};

function createBackingStoreWithSettings(content) {
  return createBackingStore({ keyValues: { 'tratta.settings': content } });
}

async function openSettings(content) {
  const { runtime } = await launchApp({ backingStore: createBackingStoreWithSettings(content) });
  return runtime.settings.getState();
}

test.each([undefined, 'not JSON', 'null', '[]'])(
  'stored value %p gives the defaults',
  async (content) => {
    expect(await openSettings(content)).toMatchObject(DEFAULT_PREFERENCES);
  },
);

test('settings without language or vehicle fields open', async () => {
  const storedFields = { voiceOn: false, marginKmh: 7, theme: 'night', disclaimerAccepted: true };
  const settings = await openSettings(JSON.stringify({ formatVersion: 1, ...storedFields }));
  expect(settings).toMatchObject({ ...DEFAULT_PREFERENCES, ...storedFields });
});

test.each([11, -1, 2.5, '5'])(
  'marginKmh %p falls back without resetting other fields',
  async (marginKmh) => {
    const settings = await openSettings(
      JSON.stringify({ formatVersion: 1, marginKmh, theme: 'day' }),
    );
    expect(settings).toMatchObject({ marginKmh: 3, theme: 'day' });
  },
);

test('concurrent changes survive a restart in order', async () => {
  const app = await launchApp();
  const changes = [{ marginKmh: 4 }, { voiceOn: false }, { marginKmh: 5 }];
  await Promise.all(changes.map(app.runtime.settings.updateSettings));
  const { runtime } = await relaunchApp(app);
  expect(runtime.settings.getState()).toMatchObject({ marginKmh: 5, voiceOn: false });
});

test('a change that cannot be stored applies in memory and is reported', async () => {
  const { runtime, services } = await launchApp();
  services.keyValues.state.setState({ isDiskFull: true });
  await runtime.settings.updateSettings({ marginKmh: 8 });
  expect(runtime.settings.getState()).toMatchObject({ marginKmh: 8, hasSaveFailed: true });
});

test('the next save includes a change that could not be stored', async () => {
  const app = await launchApp();
  app.services.keyValues.state.setState({ isDiskFull: true });
  await app.runtime.settings.updateSettings({ marginKmh: 8 });
  app.services.keyValues.state.setState({ isDiskFull: false });
  await app.runtime.settings.updateSettings({ voiceOn: false });
  expect((await relaunchApp(app)).runtime.settings.getState().marginKmh).toBe(8);
});

test('a change that could not be stored is saved on return to the foreground', async () => {
  const app = await launchApp();
  app.services.keyValues.state.setState({ isDiskFull: true });
  await app.runtime.settings.updateSettings({ marginKmh: 8 });
  app.services.keyValues.state.setState({ isDiskFull: false });
  await setForeground(app, true);
  expect((await relaunchApp(app)).runtime.settings.getState().marginKmh).toBe(8);
});

describe('after a read error at launch', () => {
  let app;

  beforeEach(async () => {
    const backingStore = createBackingStoreWithSettings('{"formatVersion":1,"marginKmh":9}');
    const services = createFakeServices({ backingStore });
    services.keyValues.state.setState({ shouldFailReads: true });
    app = await launchAppWithServices(services);
    services.keyValues.state.setState({ shouldFailReads: false });
  });

  test('a save does not replace the stored settings with defaults', async () => {
    await app.runtime.settings.updateSettings({ voiceOn: false });
    const { runtime } = await relaunchApp(app);
    expect(runtime.settings.getState()).toMatchObject({ marginKmh: 9, voiceOn: false });
  });

  test('the stored settings load on return to the foreground', async () => {
    await setForeground(app, true);
    expect(app.runtime.settings.getState().marginKmh).toBe(9);
  });

  test('a save that fails still loads the stored settings', async () => {
    app.services.keyValues.state.setState({ isDiskFull: true });
    await app.runtime.settings.updateSettings({ voiceOn: false });
    expect(app.runtime.settings.getState().marginKmh).toBe(9);
  });
});
