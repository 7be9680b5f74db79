import { createApiClient } from '@/api/client';
import { startFakeServer } from '../../fake-server/fake-server';
import { waitForState } from '../../fakes/wait-for-state';
import { flushPromises, launchOnboardedApp, setForeground } from '../support/launch-app';
import { TEST_PAYLOAD } from '../support/test-sections';
import { DAY_MS } from '../support/time-units';

const CONSOLE_METHODS = ['debug', 'error', 'info', 'log', 'trace', 'warn'];

// Each test compares everything that left memory with a fixed value, so no encoding can hide a leak.
describe('acceptance check 12: over a whole drive with a refresh in the middle of a run', () => {
  let server;
  let services;
  let consoleSpies;

  beforeAll(async () => {
    server = await startFakeServer(TEST_PAYLOAD);
    const app = await launchOnboardedApp({ apiClient: createApiClient(server.url) });
    ({ services } = app);
    const { runtime, vehicle } = app;
    const { lastSyncedAt } = runtime.database.getState();
    server.state.setState({ requests: [] });
    consoleSpies = CONSOLE_METHODS.map((method) => jest.spyOn(console, method));
    jest.spyOn(globalThis, 'fetch');
    jest.spyOn(services.files, 'writeFile');
    jest.spyOn(services.keyValues, 'setItem');

    services.carDisplay.setConnected(true);
    vehicle.driveTo(3000, 143);
    services.clock.setWallTimeMs(Date.parse(lastSyncedAt) + DAY_MS);
    services.connectivity.setOnline(true);
    await waitForState(runtime.database, (state) => state.lastSyncedAt !== lastSyncedAt);
    await setForeground(app, false);
    vehicle.driveTo(4000, 143, { hasGps: false });
    vehicle.driveTo(16_000, 143);
    await setForeground(app, true);
    runtime.monitoring.pauseMonitoring();
    await flushPromises();
  });

  afterAll(async () => {
    jest.restoreAllMocks();
    await server.stopServer();
  });

  test('a run was completed', () => {
    expect(services.speech.getSpokenTexts()).toContain('Section ended, average 143');
  });

  test('the only request is the database request, and its only variable is the etag', () => {
    expect(globalThis.fetch).not.toHaveBeenCalled();
    expect(server.state.getState().requests).toEqual([
      {
        method: 'GET',
        url: '/sections',
        headers: {
          accept: 'application/json, text/plain, */*',
          'if-none-match': 'W/"1"',
          // The transport adds the remaining headers.
          'accept-encoding': expect.stringMatching(/^[a-z, ]+$/),
          connection: 'keep-alive',
          host: new URL(server.url).host,
          'user-agent': expect.stringMatching(/^axios\/[\d.]+$/),
        },
      },
    ]);
  });

  test('no file is written', () => {
    expect(services.files.writeFile).not.toHaveBeenCalled();
  });

  test('the only key written holds the sync times', () => {
    const syncTime = expect.stringMatching(/^2027-01-0[89]T11:00:00.000Z$/);
    const expectedWrite = [
      'tratta.sync',
      { formatVersion: 1, lastAttemptedAt: syncTime, lastSyncedAt: syncTime },
    ];
    const writes = services.keyValues.setItem.mock.calls.map(([key, value]) => [
      key,
      JSON.parse(value),
    ]);
    expect(writes).toEqual([expectedWrite, expectedWrite]);
  });

  test('nothing is logged', () => {
    expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  test('the app store is not contacted', () => {
    expect(services.billing.state.getState().calls).toEqual([]);
  });
});
