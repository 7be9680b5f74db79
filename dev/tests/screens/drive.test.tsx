import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { PALETTES } from '@/theme/palettes';
import { launchOnboardedApp, relaunchApp, changeLocationAccess } from '../support/launch-app';
import { createTestSection, FIRST_SECTION } from '../support/test-sections';
import { pressControl, renderApp, renderOnboardedApp, runAndSettle } from './render-app';
import './setup';

async function renderDriveAt(distanceM, speedKmh, options = {}) {
  const app = await renderOnboardedApp(options);
  await runAndSettle(() => app.vehicle.driveTo(distanceM, speedKmh));
  return app;
}

describe('before a section', () => {
  test('Drive waits for GPS until the first fix', async () => {
    await renderOnboardedApp();
    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
  });

  test('approaching shows the distance to the start', async () => {
    await renderDriveAt(-600, 144);
    expect(screen.getByLabelText('Section starts in, 0.6 kilometres')).toBeOnTheScreen();
  });

  test('approaching shows the first line of the note', async () => {
    const { runtime } = await renderDriveAt(-600, 120);
    await runAndSettle(() =>
      runtime.records.updateRecord(FIRST_SECTION, { note: 'Fog\nIn winter' }),
    );
    expect(screen.getByText('Fog')).toBeOnTheScreen();
  });

  test.each([
    ['positionUnverified', 'Gantries unverified'],
    ['lengthUncertain', 'Average may read high here'],
  ])('a section with %s shows "%s"', async (field, expectedText) => {
    const sections = [{ ...FIRST_SECTION, [field]: true }];
    await renderDriveAt(-600, 120, { sectionsPayload: { version: 1, sections } });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('in a section', () => {
  test('acceptance check 3: a later run offline detects the entry and updates the figures', async () => {
    const { vehicle } = await renderApp(
      await relaunchApp(await launchOnboardedApp(), { isOnline: false }),
    );
    await runAndSettle(() => vehicle.driveTo(1000, 120));
    expect(screen.getByLabelText('Remaining, 9.0 kilometres')).toBeOnTheScreen();
    await runAndSettle(() => vehicle.driveTo(2000, 120));
    expect(screen.getByLabelText('Remaining, 8.0 kilometres')).toBeOnTheScreen();
  });

  test('each figure is labelled with its unit', async () => {
    await renderDriveAt(5000, 144);
    expect(screen.getByLabelText('Average, 144 kilometres per hour')).toBeOnTheScreen();
    expect(screen.getByLabelText('Target speed, 115 kilometres per hour')).toBeOnTheScreen();
    expect(screen.getByLabelText('Limit, 130 kilometres per hour')).toBeOnTheScreen();
    expect(screen.getByLabelText('Remaining, 5.0 kilometres')).toBeOnTheScreen();
  });

  test.each([
    [120, 'Within the limit'],
    [129, 'Close to the limit'],
    [144, '14 km/h over the limit'],
  ])('an average of %i km/h reads "%s"', async (speedKmh, expectedText) => {
    await renderDriveAt(1000, speedKmh);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the average is a dash for the first 10 s', async () => {
    await renderDriveAt(150, 120);
    expect(screen.getByLabelText('Average, not available')).toHaveTextContent(/—/);
  });

  test('a target below 60 km/h is replaced by advice', async () => {
    await renderDriveAt(9300, 160);
    expect(
      screen.getByText('Reduce speed safely; average may remain above limit'),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Target speed/)).toBeNull();
  });

  test.each([
    [30, 'Estimating from last speed'],
    [150, 'GPS signal lost'],
  ])('%i s without GPS shows "%s"', async (durationS, expectedText) => {
    const { vehicle } = await renderDriveAt(1000, 120);
    await runAndSettle(() => vehicle.driveFor(durationS, 120, { hasGps: false }));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['the status', '10 km/h over the limit'],
    ['the limit reason', 'Rain or snow: your limit is 110'],
  ])('the Rain switch changes %s', async (_subject, expectedText) => {
    await renderDriveAt(1000, 120);
    await pressControl('Rain', 'switch');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('every figure stays after a rotation to landscape', async () => {
    await renderDriveAt(5000, 144);
    await fireEvent(screen.getByTestId('drive-content'), 'layout', {
      nativeEvent: { layout: { width: 488, height: 300 } },
    });
    expect(
      screen.getAllByLabelText(/^(Average|Target speed|Limit|Remaining|Elapsed|Current),/),
    ).toHaveLength(6);
  });

  test('a frozen average has no status', async () => {
    const { vehicle } = await renderDriveAt(1000, 120);
    await runAndSettle(() => vehicle.driveFor(150, 120, { hasGps: false }));
    expect(screen.queryByText('Within the limit')).toBeNull();
  });

  test('a current speed over the limit is red while the average is green', async () => {
    const { vehicle } = await renderDriveAt(2000, 110);
    await runAndSettle(() => vehicle.driveFor(10, 135));
    expect(screen.getByText('Within the limit')).toBeOnTheScreen();
    expect(screen.getByText('135')).toHaveStyle({ color: PALETTES.day.tones.red.text });
  });

  test('Italian distances have a decimal comma', async () => {
    await renderDriveAt(3600, 144, { languageTags: ['it-IT'] });
    expect(screen.getByText('6,4')).toBeOnTheScreen();
  });

  test('figures ignore a font scale of 2', async () => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } });
    await renderDriveAt(5000, 144);
    expect(screen.getByText('115')).toHaveStyle({ fontSize: 62 });
    expect(screen.getByText('Target speed')).toHaveStyle({ fontSize: 12 });
  });

  test('joining mid-section shows no average', async () => {
    const { vehicle } = await renderOnboardedApp();
    vehicle.setDistance(3000);
    await runAndSettle(() => vehicle.driveTo(4000, 120));
    expect(screen.getByText('Joined mid-section')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Average/)).toBeNull();
  });
});

describe('after a section', () => {
  test('the final average is shown', async () => {
    await renderDriveAt(10_100, 120);
    expect(screen.getByLabelText('Final average, 120 kilometres per hour')).toBeOnTheScreen();
  });

  test('the result is a banner over a consecutive section', async () => {
    const sections = [FIRST_SECTION, createTestSection(10_000, 15_000)];
    await renderDriveAt(10_150, 120, { sectionsPayload: { version: 1, sections } });
    expect(screen.getByText('Section ended · Average 120 km/h')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Target speed/)).toBeOnTheScreen();
  });

  test('no section is ahead after the last one', async () => {
    await renderDriveAt(20_000, 120);
    expect(screen.getByText('No section ahead')).toBeOnTheScreen();
  });
});

describe('monitoring', () => {
  test('Pause stops location updates', async () => {
    const { services } = await renderOnboardedApp();
    await pressControl('Pause');
    expect(screen.getByText('Monitoring paused')).toBeOnTheScreen();
    expect(services.location.getMode()).toBeNull();
  });

  test.each([
    ['Cancel', 'inSection'],
    ['Pause anyway', 'abandoned'],
  ])('Pause during a run, then %s, leaves the run %s', async (button, expectedState) => {
    const { runtime } = await renderDriveAt(1000, 120);
    await pressControl('Pause');
    await pressControl(button);
    expect(runtime.drive.getState().snapshot.state).toBe(expectedState);
  });

  test('Resume restarts location updates', async () => {
    const { services } = await renderOnboardedApp();
    await pressControl('Pause');
    await pressControl('Resume');
    expect(services.location.getMode()).toBe('background');
  });

  test.each([
    [{ permission: 'denied' }, 'Location is off'],
    [{ areServicesEnabled: false }, 'Location is off'],
    [{ isPrecise: false }, 'Precise location is off'],
    [{ permission: 'whileInUse' }, 'Tracking stops in the background'],
  ])('access %j shows "%s"', async (access, expectedText) => {
    const app = await renderOnboardedApp();
    await runAndSettle(() => changeLocationAccess(app, access));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('Open Settings opens the system settings', async () => {
    const app = await renderOnboardedApp();
    await runAndSettle(() => changeLocationAccess(app, { permission: 'denied' }));
    await pressControl('Open Settings');
    expect(app.services.location.state.getState().openSettingsCount).toBe(1);
  });

  test('the wake lock is held only while Drive is shown', async () => {
    const { services } = await renderOnboardedApp();
    expect(services.screen.state.getState().wakeLockTags).toEqual(['drive']);
    await pressControl('Settings', 'tab');
    expect(services.screen.state.getState().wakeLockTags).toEqual([]);
  });
});
