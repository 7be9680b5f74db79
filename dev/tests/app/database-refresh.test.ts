import { createFakeApiClient } from '../../fakes/fake-api-client';
import {
  flushPromises,
  launchOnboardedApp,
  relaunchApp,
  setForeground,
} from '../support/launch-app';
import { FIRST_SECTION, SECOND_SECTION, TEST_PAYLOAD } from '../support/test-sections';
import { DAY_MS, HOUR_MS } from '../support/time-units';

const NEW_PAYLOAD = { version: 2, sections: [SECOND_SECTION] };

let app;
/** Called once per request. Returning `undefined` fails the request. */
let getPayload;

beforeEach(async () => {
  getPayload = jest.fn(() => TEST_PAYLOAD);
  app = await launchOnboardedApp({ apiClient: createFakeApiClient(getPayload) });
  getPayload.mockClear().mockReturnValue(NEW_PAYLOAD);
});

function shiftWallTime(offsetMs) {
  const { clock } = app.services;
  clock.setWallTimeMs(clock.getWallTimeMs() + offsetMs);
}

async function restartApp() {
  app = await relaunchApp(app, { apiClient: createFakeApiClient(getPayload) });
}

async function setOnline(isOnline) {
  app.services.connectivity.setOnline(isOnline);
  await flushPromises();
}

describe.each([
  ['launch', restartApp],
  ['return to the foreground', () => setForeground(app, true)],
  ['return of connectivity', () => setOnline(true)],
])('on %s', (_name, triggerRefresh) => {
  test('the database is refreshed after 6 h', async () => {
    shiftWallTime(6 * HOUR_MS);
    await triggerRefresh();
    expect(app.runtime.database.getState().database.meta.version).toBe(2);
  });

  test('no request is sent before 6 h', async () => {
    shiftWallTime(6 * HOUR_MS - 1);
    await triggerRefresh();
    expect(getPayload).not.toHaveBeenCalled();
  });
});

test('a failed refresh changes no state', async () => {
  const previousState = app.runtime.database.getState();
  getPayload.mockReturnValue(undefined);
  shiftWallTime(DAY_MS);
  await setForeground(app, true);
  expect(getPayload).toHaveBeenCalledTimes(1);
  expect(app.runtime.database.getState()).toBe(previousState);
});

test('a failed refresh counts toward the 6 h limit across a restart', async () => {
  getPayload.mockReturnValue(undefined);
  shiftWallTime(DAY_MS);
  await restartApp();
  shiftWallTime(5 * HOUR_MS);
  await restartApp();
  expect(getPayload).toHaveBeenCalledTimes(1);
});

test('a trigger while offline does not count toward the 6 h limit', async () => {
  await setOnline(false);
  shiftWallTime(DAY_MS);
  await setForeground(app, true);
  await setOnline(true);
  expect(getPayload).toHaveBeenCalledTimes(1);
});

test('a clock that was set back allows exactly one refresh', async () => {
  shiftWallTime(-365 * DAY_MS);
  await restartApp();
  await restartApp();
  expect(getPayload).toHaveBeenCalledTimes(1);
});

test('simultaneous triggers send one request', async () => {
  shiftWallTime(DAY_MS);
  await Promise.all([setForeground(app, true), setOnline(true)]);
  expect(getPayload).toHaveBeenCalledTimes(1);
});

test('the time of a 304 response is the last sync time after a restart', async () => {
  getPayload.mockReturnValue(TEST_PAYLOAD);
  shiftWallTime(DAY_MS);
  await setForeground(app, true);
  await restartApp();
  expect(app.runtime.database.getState().lastSyncedAt).toBe('2027-01-09T11:00:00.000Z');
});

test('the launch does not wait for a refresh', async () => {
  const apiClient = createFakeApiClient(getPayload);
  const request = jest.spyOn(apiClient, 'get').mockReturnValue(new Promise(() => undefined));
  jest.useFakeTimers();
  shiftWallTime(DAY_MS);
  const { runtime } = await relaunchApp(app, { apiClient });
  jest.useRealTimers();
  expect(request).toHaveBeenCalled();
  expect(runtime.monitoring.getState().status).toBe('active');
});

test('the record of a delisted section keeps its road and names', async () => {
  await app.runtime.records.updateRecord(FIRST_SECTION, { favourite: true });
  await app.runtime.database.updateDatabase();
  await restartApp();
  expect(app.runtime.records.getState().records.get(FIRST_SECTION.id)).toMatchObject({
    road: 'A1',
    startName: 'Alfa',
    endName: 'Bravo',
  });
});
