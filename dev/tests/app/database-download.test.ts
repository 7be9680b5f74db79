import { createApiClient } from '@/api/client';
import { startFakeServer } from '../../fake-server/fake-server';
import { waitForState } from '../../fakes/wait-for-state';
import { launchApp, launchOnboardedApp } from '../support/launch-app';
import { FIRST_SECTION, TEST_PAYLOAD } from '../support/test-sections';

const INVALID_RESPONSE_MODES = [
  'serverError',
  'captivePortal',
  'truncatedBody',
  'emptyList',
  'invalidSection',
  'duplicateIds',
  'oversizedBody',
];
const NEW_PAYLOAD = { version: 2, sections: [FIRST_SECTION] };

let server;
let apiClient;

beforeEach(async () => {
  server = await startFakeServer(TEST_PAYLOAD);
  apiClient = createApiClient(server.url);
});

afterEach(async () => {
  jest.useRealTimers();
  await server.stopServer();
});

/** Accepts the disclaimer, and resolves to the database state at the end of the download. */
async function runFirstDownload({ runtime }) {
  await runtime.onboarding.completeStep();
  return waitForState(runtime.database, ({ sync }) => sync.status !== 'downloading');
}

describe('first download', () => {
  test('stores the sections with their version, etag and count', async () => {
    const { database } = await runFirstDownload(await launchApp({ apiClient }));
    expect(database).toEqual({
      meta: {
        version: 1,
        etag: 'W/"1"',
        sectionCount: 2,
        downloadedAt: '2027-01-08T11:00:00.000Z',
      },
      sections: TEST_PAYLOAD.sections,
    });
  });

  test('does not start before the disclaimer is accepted', async () => {
    const { runtime } = await launchApp({ apiClient });
    expect(runtime.database.getState().sync.status).toBe('idle');
  });

  test('reports indeterminate progress, then a fraction', async () => {
    const app = await launchApp({ apiClient });
    const progressValues = [];
    app.runtime.database.subscribe(({ sync }) => {
      if (sync.status === 'downloading') progressValues.push(sync.progress);
    });
    await runFirstDownload(app);
    expect([progressValues[0], progressValues.at(-1)]).toEqual([null, 1]);
  });

  test('ignores unknown fields', async () => {
    const sections = [{ ...FIRST_SECTION, laneCount: 3 }];
    server.state.setState({ payload: { version: 1, region: 'north', sections } });
    const { database } = await runFirstDownload(await launchApp({ apiClient }));
    expect(database.sections).toEqual([FIRST_SECTION]);
  });

  test.each([...INVALID_RESPONSE_MODES, 'notModified'])('fails on a %s response', async (mode) => {
    server.state.setState({ mode });
    const state = await runFirstDownload(await launchApp({ apiClient }));
    expect(state).toMatchObject({ database: null, sync: { status: 'networkFailed' } });
  });

  test.each(['hang', 'slowBody'])('fails within 30 s on a %s', async (mode) => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'setInterval', 'clearInterval'] });
    server.state.setState({ mode });
    const download = runFirstDownload(await launchApp({ apiClient }));
    await waitForState(server.state, ({ requests }) => requests.length > 0);
    await jest.advanceTimersByTimeAsync(29_000);
    expect((await download).sync.status).toBe('networkFailed');
  });

  test('reports a full disk', async () => {
    const app = await launchApp({ apiClient });
    app.services.files.state.setState({ isDiskFull: true });
    expect(await runFirstDownload(app)).toMatchObject({
      database: null,
      sync: { status: 'storageFailed' },
    });
  });

  test('is retried when connectivity returns', async () => {
    const app = await launchApp({ apiClient, isOnline: false });
    expect((await runFirstDownload(app)).sync.status).toBe('networkFailed');
    app.services.connectivity.setOnline(true);
    const state = await waitForState(
      app.runtime.database,
      ({ sync }) => sync.status !== 'downloading',
    );
    expect(state.sync.status).toBe('updated');
  });
});

describe('manual update', () => {
  let database;

  beforeEach(async () => {
    ({ database } = (await launchOnboardedApp({ apiClient })).runtime);
    server.state.setState({ requests: [] });
  });

  test('sends the stored etag unchanged', async () => {
    await database.updateDatabase();
    expect(server.state.getState().requests[0].headers['if-none-match']).toBe('W/"1"');
  });

  test('reports a 304 response as up to date', async () => {
    await database.updateDatabase();
    expect(database.getState().sync.status).toBe('upToDate');
  });

  test('replaces the database with a new version', async () => {
    server.state.setState({ payload: NEW_PAYLOAD });
    await database.updateDatabase();
    expect(database.getState()).toMatchObject({
      database: { meta: { version: 2, sectionCount: 1 }, sections: NEW_PAYLOAD.sections },
      sync: { status: 'updated' },
    });
  });

  test.each(INVALID_RESPONSE_MODES)('keeps the old data on a %s response', async (mode) => {
    const previousState = database.getState();
    server.state.setState({ mode, payload: NEW_PAYLOAD });
    await database.updateDatabase();
    expect(database.getState()).toEqual({ ...previousState, sync: { status: 'networkFailed' } });
  });

  test('sends one request for concurrent calls', async () => {
    await Promise.all([database.updateDatabase(), database.updateDatabase()]);
    expect(server.state.getState().requests).toHaveLength(1);
  });
});
