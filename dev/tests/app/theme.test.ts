import { launchApp, launchOnboardedApp, setForeground } from '../support/launch-app';
import { HOUR_MS, MINUTE_MS } from '../support/time-units';

/** On the test road the sun sets at about 15:57 UTC on this day. */
const BEFORE_SUNSET_MS = Date.parse('2027-01-08T15:50:00Z');

function getMode({ runtime }) {
  return runtime.theme.getState().mode;
}

test.each([
  ['06:59', 'night'],
  ['07:00', 'day'],
  ['18:59', 'day'],
  ['19:00', 'night'],
])('without a position, local time %s is %s', async (localTime, expectedMode) => {
  const app = await launchApp({ wallTimeMs: Date.parse(`2027-01-08T${localTime}`) });
  expect(getMode(app)).toBe(expectedMode);
});

test.each([
  ['2027-01-08T06:45Z', 'night'],
  ['2027-01-08T07:15Z', 'day'],
  ['2027-01-08T16:30Z', 'night'],
  ['2027-01-08T23:45Z', 'night'],
  ['2027-06-21T04:00Z', 'day'],
  ['2027-06-21T19:05Z', 'day'],
])('from the first fix, %s is %s', async (isoTime, expectedMode) => {
  const app = await launchOnboardedApp({ wallTimeMs: Date.parse(isoTime) });
  app.vehicle.driveFor(1, 100);
  expect(getMode(app)).toBe(expectedMode);
});

describe('shortly before sunset', () => {
  let app;

  beforeEach(async () => {
    app = await launchOnboardedApp({ wallTimeMs: BEFORE_SUNSET_MS });
    app.vehicle.driveFor(2, 100);
  });

  test('the theme switches once during a drive', () => {
    const modes = [];
    app.runtime.theme.subscribe(({ mode }) => modes.push(mode));
    app.vehicle.driveFor(15 * 60, 100);
    expect(modes).toEqual(['night']);
  });

  test('the theme switches while monitoring is paused', () => {
    app.runtime.monitoring.pauseMonitoring();
    app.services.clock.advanceTime(15 * MINUTE_MS);
    expect(getMode(app)).toBe('night');
  });

  test('the theme is current on return to the foreground', async () => {
    await setForeground(app, false);
    app.services.clock.skipTime(HOUR_MS);
    await setForeground(app, true);
    expect(getMode(app)).toBe('night');
  });

  test('a fixed theme ignores the sunset', async () => {
    await app.runtime.settings.updateSettings({ theme: 'day' });
    app.services.clock.skipTime(HOUR_MS);
    expect(getMode(app)).toBe('day');
  });
});

test('an invalid first position does not change the theme', async () => {
  const app = await launchOnboardedApp({ wallTimeMs: Date.parse('2027-06-21T22:00Z') });
  app.services.location.emitFixes([{ ...app.vehicle.createFix(100), lat: 0, lon: 540 }]);
  app.vehicle.driveFor(1, 100);
  expect(getMode(app)).toBe('night');
});
