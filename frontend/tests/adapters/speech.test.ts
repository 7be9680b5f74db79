import * as Speech from 'expo-speech';
import { createDeviceSpeech } from '@/services/device/speech.service';
import { AudioFocus } from '../../modules/audio-focus';
import { describePlatform } from './support/platform';

jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: jest.fn(),
}));
jest.mock('../../modules/audio-focus', () => ({
  AudioFocus: { requestFocus: jest.fn(), releaseFocus: jest.fn() },
}));
jest.mock('../../modules/background-timer', () => ({
  BackgroundTimer: {
    waitForDuration: (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
  },
}));

const AUDIO_ROUTE_DELAY_MS = 400;
const PHRASE_TIMEOUT_MS = 20_000;
let hasFocus, speech;

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const getSpokenTexts = () => Speech.speak.mock.calls.map(([text]) => text);
const getSpeechOptions = () => Speech.speak.mock.lastCall[1];

function mockVoices(languagesByIdentifier) {
  const voices = Object.entries(languagesByIdentifier).map(([identifier, language]) => ({
    identifier,
    language,
  }));
  Speech.getAvailableVoicesAsync.mockResolvedValue(voices);
}

/** Resolves to `'resolved'`, or to the message of the rejection. */
function queuePhrase(text, language = 'it') {
  return speech.speakText(text, language).then(
    () => 'resolved',
    (error) => error.message,
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  hasFocus = false;
  AudioFocus.requestFocus.mockImplementation(async () => (hasFocus = true));
  AudioFocus.releaseFocus.mockImplementation(async () => (hasFocus = false));
  Speech.stop.mockResolvedValue();
  mockVoices({ 'it-it-x-itb-local': 'it-IT' });
  speech = createDeviceSpeech();
});

afterEach(() => jest.useRealTimers());

test('speech waits for a Bluetooth route to open after taking focus', async () => {
  queuePhrase('uno');
  await advanceTime(AUDIO_ROUTE_DELAY_MS - 1);
  expect({ hasFocus, texts: getSpokenTexts() }).toEqual({ hasFocus: true, texts: [] });
  await advanceTime(1);
  expect({ hasFocus, texts: getSpokenTexts() }).toEqual({ hasFocus: true, texts: ['uno'] });
});

describe.each([
  ['finishes', () => getSpeechOptions().onDone(), 'resolved'],
  ['fails', () => getSpeechOptions().onError(new Error('Engine failure')), 'Engine failure'],
  ['is stopped', () => speech.stopSpeech(), 'resolved'],
  ['reports no end', () => advanceTime(PHRASE_TIMEOUT_MS), 'Speech did not finish within 20000 ms'],
])('a phrase that %s', (_description, endPhrase, expectedOutcome) => {
  let outcomePromise;

  beforeEach(async () => {
    outcomePromise = queuePhrase('uno');
    await advanceTime(AUDIO_ROUTE_DELAY_MS);
  });

  test(`settles as "${expectedOutcome}"`, async () => {
    await endPhrase();
    expect(await outcomePromise).toBe(expectedOutcome);
  });

  test('releases focus, so that music resumes', async () => {
    await endPhrase();
    await outcomePromise;
    expect(hasFocus).toBe(false);
  });

  test('does not block the next phrase', async () => {
    await endPhrase();
    queuePhrase('due');
    await advanceTime(AUDIO_ROUTE_DELAY_MS);
    expect(getSpokenTexts()).toEqual(['uno', 'due']);
  });
});

test('a queued phrase waits for the current one', async () => {
  queuePhrase('uno');
  queuePhrase('due');
  await advanceTime(5000);
  expect(getSpokenTexts()).toEqual(['uno']);
});

test('stopSpeech stops the engine with no delay', async () => {
  queuePhrase('uno');
  await advanceTime(AUDIO_ROUTE_DELAY_MS);
  speech.stopSpeech();
  await advanceTime(0);
  expect(Speech.stop).toHaveBeenCalled();
});

test('stopSpeech cancels phrases that have not started', async () => {
  queuePhrase('uno');
  queuePhrase('due');
  await advanceTime(AUDIO_ROUTE_DELAY_MS / 2);
  speech.stopSpeech();
  await advanceTime(PHRASE_TIMEOUT_MS);
  expect(getSpokenTexts()).toEqual([]);
});

test('nothing is spoken when focus is refused during a call', async () => {
  AudioFocus.requestFocus.mockRejectedValue(new Error('Focus refused'));
  expect(await queuePhrase('uno')).toBe('Focus refused');
  expect(getSpokenTexts()).toEqual([]);
});

test('a failure to release focus does not fail a spoken phrase', async () => {
  AudioFocus.releaseFocus.mockRejectedValue(new Error('Session is busy'));
  const outcomePromise = queuePhrase('uno');
  await advanceTime(AUDIO_ROUTE_DELAY_MS);
  getSpeechOptions().onDone();
  expect(await outcomePromise).toBe('resolved');
});

describePlatform('ios', () => {
  test.each([
    ['it', 'it-IT'],
    ['en', 'en-GB'],
  ])('language %s uses the %s voice', async (language, expectedLocale) => {
    queuePhrase('130', language);
    await advanceTime(AUDIO_ROUTE_DELAY_MS);
    expect(getSpeechOptions().language).toBe(expectedLocale);
  });
});

describePlatform('android', () => {
  test.each([
    [
      'a local voice',
      'it',
      { 'it-it-x-ita-network': 'it-IT', 'it-IT-language': 'it-IT', 'it-it-x-itb-local': 'it-IT' },
      'it-it-x-itb-local',
    ],
    [
      'the preferred region',
      'en',
      { 'en-au-x-aua-local': 'en-AU', 'en-gb-x-gba-local': 'en-GB' },
      'en-gb-x-gba-local',
    ],
    [
      'another region of the language',
      'en',
      { 'de-de-x-dea-local': 'de-DE', 'en-us-x-sfg-local': 'en-US' },
      'en-us-x-sfg-local',
    ],
    ['the voice of an engine with no suffixes', 'it', { 'it-IT-SMTf00': 'it-IT' }, 'it-IT-SMTf00'],
  ])('selects %s', async (_description, language, voices, expectedVoice) => {
    mockVoices(voices);
    queuePhrase('130', language);
    await advanceTime(AUDIO_ROUTE_DELAY_MS);
    expect(getSpeechOptions()).toMatchObject({ language, voice: expectedVoice });
  });

  test('rejects when the language has only a network voice', async () => {
    mockVoices({ 'it-it-x-ita-network': 'it-IT', 'en-gb-x-gba-local': 'en-GB' });
    expect(await queuePhrase('130')).toBe('No offline voice is installed for language "it"');
  });

  test('an engine that initialises after the timeout speaks no stale phrase', async () => {
    const voices = [{ identifier: 'it-it-x-itb-local', language: 'it-IT' }];
    Speech.getAvailableVoicesAsync.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, PHRASE_TIMEOUT_MS + 1, voices)),
    );
    queuePhrase('uno');
    await advanceTime(2 * PHRASE_TIMEOUT_MS);
    expect({ hasFocus, texts: getSpokenTexts() }).toEqual({ hasFocus: false, texts: [] });
  });
});
