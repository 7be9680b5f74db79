import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import type { Language } from '@/i18n/language';

const PREFERRED_LOCALES: Record<Language, string> = { it: 'it-IT', en: 'en-GB' };

/** A network voice would upload the phrase, which contains a speed. */
function isOfflineVoice(voice: Speech.Voice): boolean {
  return !voice.identifier.endsWith('-network');
}

/** Google's engine names its on-device voices `-local`. Other engines use no suffix. */
function findAndroidVoice(voices: Speech.Voice[], language: Language): Speech.Voice | undefined {
  const offlineVoices = voices
    .filter((voice) => voice.language.split('-')[0] === language && isOfflineVoice(voice))
    .sort((first, second) => first.identifier.localeCompare(second.identifier));
  const localVoices = offlineVoices.filter((voice) => voice.identifier.endsWith('-local'));
  const candidates = localVoices.length > 0 ? localVoices : offlineVoices;
  return (
    candidates.find((voice) => voice.language === PREFERRED_LOCALES[language]) ?? candidates[0]
  );
}

/** Selects an on-device voice for `language`, and rejects when the phone has none. */
export async function getVoiceOptions(language: Language): Promise<Speech.SpeechOptions> {
  // Every iOS voice runs on the device.
  if (Platform.OS === 'ios') return { language: PREFERRED_LOCALES[language] };

  const voice = findAndroidVoice(await Speech.getAvailableVoicesAsync(), language);
  if (!voice) throw new Error(`No offline voice is installed for language "${language}"`);
  // On Android a tag with a region, such as `it-IT`, selects the device language.
  return { language, voice: voice.identifier };
}
