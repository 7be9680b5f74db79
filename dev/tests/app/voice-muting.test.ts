import { launchOnboardedApp } from '../support/launch-app';
import { FIRST_SECTION, SECOND_SECTION } from '../support/test-sections';

let runtime;
let speech;
let vehicle;

beforeEach(async () => {
  const app = await launchOnboardedApp();
  ({ runtime, vehicle } = app);
  ({ speech } = app.services);
});

function startUnfinishedPhrase() {
  jest.spyOn(speech, 'speakText').mockReturnValue(new Promise(() => undefined));
  vehicle.driveTo(200, 120);
}

test('a muted section has figures and no voice', async () => {
  await runtime.records.updateRecord(FIRST_SECTION, { muted: true });
  vehicle.driveTo(6000, 140);
  expect(runtime.drive.getState().snapshot.average.displayedKmh).toBe(140);
  vehicle.driveTo(10_500, 140);
  expect(speech.getSpokenTexts()).toEqual([]);
});

test('a muted section does not silence the next one', async () => {
  await runtime.records.updateRecord(FIRST_SECTION, { muted: true });
  vehicle.driveTo(15_500, 100);
  expect(speech.getSpokenTexts()).toEqual(['Section started, limit 110']);
});

test('switching voice on replays nothing', async () => {
  await runtime.settings.updateSettings({ voiceOn: false });
  vehicle.driveTo(6000, 140);
  await runtime.settings.updateSettings({ voiceOn: true });
  vehicle.driveTo(10_500, 140);
  expect(speech.getSpokenTexts()).toEqual(['Section ended, average 140']);
});

test('switching voice off stops the current phrase synchronously', () => {
  startUnfinishedPhrase();
  void runtime.settings.updateSettings({ voiceOn: false });
  expect(speech.state.getState().stopCount).toBe(1);
});

test('muting the section stops its phrase synchronously', () => {
  startUnfinishedPhrase();
  void runtime.records.updateRecord(FIRST_SECTION, { muted: true });
  expect(speech.state.getState().stopCount).toBe(1);
});

test('muting another section does not stop the phrase', async () => {
  startUnfinishedPhrase();
  await runtime.records.updateRecord(SECOND_SECTION, { muted: true });
  expect(speech.state.getState().stopCount).toBe(0);
});
