import { Mutex } from 'async-mutex';
import * as Speech from 'expo-speech';
import type { Language } from '@/i18n/language';
import { AudioFocus } from '../../../modules/audio-focus';
import { BackgroundTimer } from '../../../modules/background-timer';
import type { SpeechService } from '../app-services';
import { ignoreError } from '../ignore-error';
import { getVoiceOptions } from './speech-voice';

/** A Bluetooth route needs this long to open, or it truncates the first word. */
const AUDIO_ROUTE_DELAY_MS = 400;
/** iOS reports no speech error, so only a timeout ends an interrupted phrase. */
const PHRASE_TIMEOUT_MS = 20_000;

async function playPhrase(text: string, language: Language, signal: AbortSignal): Promise<void> {
  const voiceOptions = await getVoiceOptions(language);
  if (signal.aborted) return;
  await AudioFocus.requestFocus();
  await BackgroundTimer.waitForDuration(AUDIO_ROUTE_DELAY_MS);
  if (signal.aborted) return;
  await new Promise<void>((resolve, reject) => {
    Speech.speak(text, { ...voiceOptions, onDone: resolve, onStopped: resolve, onError: reject });
  });
}

function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve()));
}

async function rejectAfterTimeout(): Promise<never> {
  await BackgroundTimer.waitForDuration(PHRASE_TIMEOUT_MS);
  throw new Error(`Speech did not finish within ${PHRASE_TIMEOUT_MS} ms`);
}

/** Releases the engine and the audio focus however the phrase ends. */
async function speakPhrase(
  text: string,
  language: Language,
  controller: AbortController,
): Promise<void> {
  const { signal } = controller;
  if (signal.aborted) return;
  try {
    await Promise.race([
      playPhrase(text, language, signal),
      waitForAbort(signal),
      rejectAfterTimeout(),
    ]);
  } finally {
    // After a timeout `playPhrase` is still pending, and must not speak late.
    controller.abort();
    await Speech.stop().catch(ignoreError);
    await AudioFocus.releaseFocus().catch(ignoreError);
  }
}

export function createDeviceSpeech(): SpeechService {
  const mutex = new Mutex();
  const phraseControllers = new Set<AbortController>();

  return {
    speakText(text, language) {
      const controller = new AbortController();
      phraseControllers.add(controller);
      return mutex
        .runExclusive(() => speakPhrase(text, language, controller))
        .finally(() => phraseControllers.delete(controller));
    },
    stopSpeech() {
      phraseControllers.forEach((controller) => controller.abort());
    },
  };
}
