import { launchOnboardedApp } from '../support/launch-app';

let runtime;
let services;
let vehicle;

beforeEach(async () => {
  ({ runtime, services, vehicle } = await launchOnboardedApp());
});

test('a section that is joined from a ramp has no voice', () => {
  vehicle.setDistance(3000);
  vehicle.driveTo(10_500, 150);
  expect(services.speech.getSpokenTexts()).toEqual([]);
});

test('seven tunnels in a row add no phrase', () => {
  for (let tunnelIndex = 0; tunnelIndex < 7; tunnelIndex += 1) {
    vehicle.driveTo(1000 + tunnelIndex * 1200, 120);
    vehicle.driveFor(30, 120, { hasGps: false });
  }
  vehicle.driveTo(10_500, 120);
  expect(services.speech.getSpokenTexts()).toEqual([
    'Section started, limit 130',
    'Halfway, average 120',
    'Section ended, average 120',
  ]);
});

test('a gantry inside a tunnel is announced', () => {
  vehicle.driveTo(-500, 120);
  vehicle.driveTo(300, 120, { hasGps: false });
  vehicle.driveTo(1000, 120);
  expect(services.speech.getSpokenTexts()).toEqual(['Section started, limit 130']);
});

test('2 km/h over the limit with margin 0 is announced', async () => {
  await runtime.settings.updateSettings({ marginKmh: 0 });
  vehicle.driveTo(2000, 132);
  expect(services.speech.getSpokenTexts().at(-1)).toBe('Over the limit, average 132. Target 125');
});

test('in rain the entry phrase gives the rain limit', () => {
  runtime.drive.setRaining(true);
  vehicle.driveTo(500, 90);
  expect(services.speech.getSpokenTexts()).toEqual(['Section started, limit 110']);
});

test('in a heavy camper the entry phrase gives its limit', async () => {
  await runtime.settings.updateSettings({ vehicleClass: 'camperOrCoach' });
  vehicle.driveTo(500, 90);
  expect(services.speech.getSpokenTexts()).toEqual(['Section started, limit 100']);
});

test('a subscription that stops delivering fixes is reported as lost GPS', () => {
  vehicle.setDistance(30_000);
  vehicle.driveFor(5, 120);
  vehicle.driveFor(150, 120, { hasGps: false });
  expect(runtime.drive.getState().snapshot.gpsStatus).toBe('lost');
});
