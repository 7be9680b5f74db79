import type { RunEvent } from '@tratta/core';
import type { DriveController } from '@/features/drive/services/drive.store';
import type { RecordsStore } from '@/features/records/types/records.types';
import type { LanguageStore, SettingsStore } from '@/features/settings/types/settings.types';
import type { Language } from '@/i18n/language';
import { voiceMessages } from '@/i18n/messages/voice.messages';
import type { SpeechService } from '@/services/app-services';
import { ignoreError } from '@/services/ignore-error';
import { formatPhrase } from './format-phrase';

interface VoiceDependencies {
  drive: DriveController;
  language: LanguageStore;
  records: RecordsStore;
  settings: SettingsStore;
}

export function startVoiceAlerts(speech: SpeechService, stores: VoiceDependencies): void {
  const { drive, records, settings } = stores;
  /** Events whose phrase is queued or being spoken. */
  const queuedEvents = new Set<RunEvent>();

  function isMuted({ section }: RunEvent): boolean {
    const record = records.getState().records.get(section.id);
    return !settings.getState().voiceOn || record?.muted === true;
  }

  async function announceEvent(event: RunEvent): Promise<void> {
    const { language } = stores.language.getState();
    const phrase = formatPhrase(event, language);
    if (phrase === null || event.isStale || isMuted(event)) return;
    queuedEvents.add(event);
    // A failed phrase is not retried: its figures would be out of date.
    await speech.speakText(phrase, language).catch(ignoreError);
    queuedEvents.delete(event);
  }

  drive.subscribeToRunEvents((event) => void announceEvent(event));
  settings.subscribe(({ voiceOn }, previousState) => {
    if (previousState.voiceOn && !voiceOn) speech.stopSpeech();
  });
  records.subscribe((state, previousState) => {
    const hasChanged = state.records !== previousState.records;
    if (hasChanged && [...queuedEvents].some(isMuted)) speech.stopSpeech();
  });
}

/** Resolves to whether speech worked. */
export async function speakTestPhrase(speech: SpeechService, language: Language): Promise<boolean> {
  try {
    await speech.speakText(voiceMessages[language].testPhrase, language);
    return true;
  } catch {
    return false;
  }
}
