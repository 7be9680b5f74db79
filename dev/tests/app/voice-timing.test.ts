import { launchOnboardedApp, setForeground } from '../support/launch-app';

test.each([
  ['as one batch', (fixes) => [fixes]],
  ['one at a time', (fixes) => fixes.map((fix) => [fix])],
])('fixes that arrive a minute late, %s, announce no entry', async (_name, createBatches) => {
  const { services, vehicle } = await launchOnboardedApp();
  vehicle.driveFor(10, 0);
  const lateFixes = vehicle.driveTo(100, 50, { hasGps: false });
  vehicle.driveFor(60, 50, { hasGps: false });

  createBatches(lateFixes).forEach(services.location.emitFixes);

  expect(services.speech.getSpokenTexts()).toEqual([]);
});

test('an entry that is extrapolated across a suspension is not announced', async () => {
  const app = await launchOnboardedApp({ locationAccess: { permission: 'whileInUse' } });
  app.vehicle.driveTo(-400, 120);
  await setForeground(app, false);
  app.vehicle.driveFor(20, 5);

  await setForeground(app, true);

  expect(app.services.speech.getSpokenTexts()).toEqual([]);
});
