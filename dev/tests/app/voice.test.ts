import { flushPromises, launchOnboardedApp, setForeground } from '../support/launch-app';
import { createTestSection, FIRST_SECTION } from '../support/test-sections';

const PHRASES_AT_120_KMH = [
  'Section started, limit 130',
  'Halfway, average 120',
  'Section ended, average 120',
];

let app;
let runtime;
let speech;
let vehicle;

beforeEach(async () => {
  app = await launchOnboardedApp();
  ({ runtime, vehicle } = app);
  ({ speech } = app.services);
});

describe('phrases', () => {
  test('acceptance check 8: entry, halfway and exit are spoken', () => {
    vehicle.driveTo(10_500, 120);
    expect(speech.getSpokenTexts()).toEqual(PHRASES_AT_120_KMH);
  });

  test('the alerts are spoken in the background', async () => {
    await setForeground(app, false);
    vehicle.driveTo(10_500, 120);
    expect(speech.getSpokenTexts()).toEqual(PHRASES_AT_120_KMH);
  });

  test('amber and red are each announced once', () => {
    vehicle.driveTo(1000, 129);
    vehicle.driveTo(1500, 140);
    vehicle.driveTo(2500, 110);
    vehicle.driveTo(4800, 150);
    expect(speech.getSpokenTexts().slice(1)).toEqual([
      'Average close to the limit',
      'Over the limit, average 131. Target 125',
    ]);
  });

  test('halfway gives the target when it is below the limit', () => {
    vehicle.driveTo(5100, 144);
    expect(speech.getSpokenTexts().at(-1)).toBe('Halfway, average 144. Target 115');
  });

  test('a target below 60 km/h is not spoken', async () => {
    await runtime.settings.updateSettings({ vehicleClass: 'trailerOrHeavyLorry' });
    vehicle.driveTo(5100, 130);
    expect(speech.getSpokenTexts().at(-1)).toBe('Halfway, average 130. Reduce speed safely');
  });

  test('between consecutive sections the exit precedes the entry', async () => {
    const sections = [FIRST_SECTION, createTestSection(10_000, 14_000, { limitKmh: 110 })];
    const chainApp = await launchOnboardedApp({ sectionsPayload: { version: 1, sections } });
    chainApp.vehicle.driveTo(10_500, 100);
    expect(chainApp.services.speech.getSpokenTexts().slice(-2)).toEqual([
      'Section ended, average 100',
      'Section started, limit 110',
    ]);
  });

  test('an exit that is detected long after the gantry is silent', () => {
    vehicle.driveTo(5200, 120);
    vehicle.driveTo(12_500, 120, { hasGps: false });
    vehicle.driveFor(3, 120);
    expect(runtime.drive.getState().snapshot.state).toBe('exited');
    expect(speech.getSpokenTexts()).toEqual(PHRASES_AT_120_KMH.slice(0, 2));
  });

  test('an entry early in a delayed batch is silent', () => {
    vehicle.setDistance(-8000);
    vehicle.driveFor(5, 120);
    app.services.location.emitFixes(vehicle.driveTo(3000, 120, { hasGps: false }));
    expect(runtime.drive.getState().snapshot.state).toBe('inSection');
    expect(speech.getSpokenTexts()).toEqual([]);
  });

  test('a whole drive is spoken in Italian', async () => {
    await runtime.settings.updateSettings({ language: 'it' });
    vehicle.driveTo(5100, 144);
    vehicle.driveTo(19_500, 109);
    const expectedTexts = [
      'Inizio tratta, limite 130',
      'Limite superato, velocità media 144. Massimo 125',
      'Metà tratta, velocità media 144. Massimo 115',
      'Fine tratta, velocità media 124',
      'Inizio tratta, limite 110',
      'Velocità media vicina al limite',
      'Metà tratta, velocità media 109',
      'Fine tratta, velocità media 109',
    ];
    expect(speech.state.getState().phrases).toEqual(
      expectedTexts.map((text) => ({ text, language: 'it' })),
    );
  });

  test('a speech failure does not affect later phrases', async () => {
    speech.state.setState({ shouldFail: true });
    vehicle.driveTo(1000, 120);
    await flushPromises();
    speech.state.setState({ shouldFail: false });
    vehicle.driveTo(10_500, 120);
    expect(speech.getSpokenTexts()).toEqual(PHRASES_AT_120_KMH.slice(1));
  });
});

describe('test phrase', () => {
  test('the test phrase is spoken with voice off', async () => {
    await runtime.settings.updateSettings({ voiceOn: false });
    expect(await runtime.speakTestPhrase()).toBe(true);
    expect(speech.getSpokenTexts()).toHaveLength(1);
  });

  test('a speech failure is reported', async () => {
    speech.state.setState({ shouldFail: true });
    expect(await runtime.speakTestPhrase()).toBe(false);
  });
});
