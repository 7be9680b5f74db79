import { getMessages } from '@/i18n/catalog';
import { launchApp, launchOnboardedApp, changeLocationAccess } from '../support/launch-app';
import { createTestSection, FIRST_SECTION } from '../support/test-sections';

const NO_FIGURES = ['—', '—', '—'];

function driveFrom({ vehicle }, startM, endM) {
  vehicle.setDistance(startM);
  vehicle.driveTo(endM, 90);
}

function driveIntoTunnel({ vehicle }, durationS) {
  vehicle.driveTo(2000, 90);
  vehicle.driveFor(durationS, 90, { hasGps: false });
}

function getValuesOnConnection({ services }) {
  services.carDisplay.setConnected(true);
  return services.carDisplay.getLatestPanel().rows.map((row) => row.value);
}

/** Each state's name, how to reach it, and its expected row values. */
const STATES = [
  ['waiting for GPS', () => undefined, [...NO_FIGURES, 'Waiting for GPS · Voice on']],
  [
    'idle',
    (app) => driveFrom(app, -5000, -4000),
    [...NO_FIGURES, 'Next section in 4.0 km · Voice on'],
  ],
  [
    'no section ahead',
    (app) => driveFrom(app, 30_000, 31_000),
    [...NO_FIGURES, 'No section ahead · Voice on'],
  ],
  [
    'approaching',
    ({ vehicle }) => vehicle.driveTo(-500, 90),
    [...NO_FIGURES, 'Section starts in 0.5 km · Voice on'],
  ],
  [
    'first 10 s',
    ({ vehicle }) => vehicle.driveTo(200, 90),
    ['—', '130 km/h', '9.8 km', 'Limit 130 · Voice on'],
  ],
  [
    'green',
    ({ vehicle }) => vehicle.driveTo(5000, 90),
    ['90 km/h', '130 km/h', '5.0 km', 'Limit 130 · Voice on'],
  ],
  [
    'amber',
    ({ vehicle }) => vehicle.driveTo(5000, 129),
    ['129 km/h · Close to the limit', '130 km/h', '5.0 km', 'Limit 130 · Voice on'],
  ],
  [
    'red',
    ({ vehicle }) => vehicle.driveTo(5000, 144),
    ['144 km/h · Over the limit', '115 km/h', '5.0 km', 'Limit 130 · Voice on'],
  ],
  [
    'target below 60',
    ({ vehicle }) => vehicle.driveTo(9600, 144),
    [
      '144 km/h · Over the limit',
      'Reduce speed safely; average may remain above limit',
      '0.4 km',
      'Limit 130 · Voice on',
    ],
  ],
  [
    'estimated',
    (app) => driveIntoTunnel(app, 40),
    ['90 km/h', '130 km/h', '7.0 km', 'Estimated · Limit 130 · Voice on'],
  ],
  [
    'signal lost',
    (app) => driveIntoTunnel(app, 150),
    ['90 km/h', '130 km/h', '5.0 km', 'GPS signal lost · Voice on'],
  ],
  [
    'result',
    ({ vehicle }) => vehicle.driveTo(10_150, 90),
    ['90 km/h', '—', '—', 'Section ended · Voice on'],
  ],
  [
    'joined',
    (app) => driveFrom(app, 3000, 4000),
    ['—', '—', '6.0 km', 'Joined mid-section · Limit 130 · Voice on'],
  ],
  [
    'paused',
    ({ runtime }) => runtime.monitoring.pauseMonitoring(),
    [...NO_FIGURES, 'Monitoring paused · Voice on'],
  ],
  [
    'location off',
    (app) => changeLocationAccess(app, { permission: 'denied' }),
    [...NO_FIGURES, 'Location is off · Voice on'],
  ],
  [
    'precise location off',
    (app) => changeLocationAccess(app, { isPrecise: false }),
    [...NO_FIGURES, 'Precise location is off · Voice on'],
  ],
  [
    'voice muted',
    ({ runtime }) => runtime.settings.updateSettings({ voiceOn: false }),
    [...NO_FIGURES, 'Waiting for GPS · Voice muted'],
  ],
  [
    'section muted',
    async ({ runtime, vehicle }) => {
      await runtime.records.updateRecord(FIRST_SECTION, { muted: true });
      vehicle.driveTo(5000, 90);
    },
    ['90 km/h', '130 km/h', '5.0 km', 'Limit 130 · Section muted'],
  ],
  [
    'language changed to Italian',
    async ({ runtime, vehicle }) => {
      await runtime.settings.updateSettings({ language: 'it' });
      vehicle.driveTo(3600, 90);
    },
    ['90 km/h', '130 km/h', '6,4 km', 'Limite 130 · Voce attiva'],
  ],
];

describe.each(STATES)('%s', (_name, reachState, expectedValues) => {
  test('has its row values', async () => {
    const app = await launchOnboardedApp();
    await reachState(app);
    expect(getValuesOnConnection(app)).toEqual(expectedValues);
  });

  test('keeps the title, the row titles and the action title of the connection', async () => {
    const app = await launchOnboardedApp();
    const { carDisplay, clock } = app.services;
    carDisplay.setConnected(true);
    await reachState(app);
    clock.advanceTime(carDisplay.minRefreshIntervalMs);
    const titleLists = carDisplay.state
      .getState()
      .panels.map(({ title, rows, muteActionTitle }) =>
        [title, ...rows.map((row) => row.title), muteActionTitle].join('|'),
      );
    expect(new Set(titleLists)).toEqual(
      new Set(['Tratta|Average|Target speed|Remaining|Status|Mute voice']),
    );
  });
});

test('the status row reports a missing database', async () => {
  expect(getValuesOnConnection(await launchApp())).toEqual([
    ...NO_FIGURES,
    'Sections not downloaded yet · Voice on',
  ]);
});

test('the status row reports an unfinished first run', async () => {
  const app = await launchApp();
  await app.runtime.database.updateDatabase();
  expect(getValuesOnConnection(app)).toEqual([...NO_FIGURES, 'Setup not finished · Voice on']);
});

test('a consecutive section shows the previous average', async () => {
  const sections = [FIRST_SECTION, createTestSection(10_000, 14_000, { limitKmh: 110 })];
  const app = await launchOnboardedApp({ sectionsPayload: { version: 1, sections } });
  app.vehicle.driveTo(10_150, 90);
  expect(getValuesOnConnection(app)[3]).toBe('Limit 110 · Previous average 90 · Voice on');
});

test('the status row reports positionUnverified', async () => {
  const sections = [{ ...FIRST_SECTION, positionUnverified: true }];
  const app = await launchOnboardedApp({ sectionsPayload: { version: 1, sections } });
  app.vehicle.driveTo(1000, 90);
  expect(getValuesOnConnection(app)[3]).toContain(getMessages('en').common.positionUnverified);
});

test('the status row gives the reason for a lowered limit', async () => {
  const app = await launchOnboardedApp();
  app.vehicle.driveTo(1000, 90);
  app.runtime.drive.setRaining(true);
  expect(getValuesOnConnection(app)[3]).toBe('Limit 110 · Rain or snow · Voice on');
});
