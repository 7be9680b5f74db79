import { createStore } from 'zustand/vanilla';
import { LANGUAGES, type Language } from '@/i18n/language';
import type { AppServices } from '@/services/app-services';
import type { LanguageStore, SettingsStore } from '../types/settings.types';

const FALLBACK_LANGUAGE: Language = 'en';

function findSupportedLanguage(languageTags: string[]): Language {
  for (const languageTag of languageTags) {
    const [primarySubtag] = languageTag.toLowerCase().split('-');
    const language = LANGUAGES.find((candidate) => candidate === primarySubtag);
    if (language) return language;
  }
  return FALLBACK_LANGUAGE;
}

export function createLanguageStore(
  { lifecycle, locale }: AppServices,
  settings: SettingsStore,
): LanguageStore {
  function resolveLanguage(): Language {
    const { language } = settings.getState();
    return language === 'auto' ? findSupportedLanguage(locale.getLanguageTags()) : language;
  }

  const store = createStore(() => ({ language: resolveLanguage() }));

  function updateLanguage(): void {
    const language = resolveLanguage();
    if (language !== store.getState().language) store.setState({ language });
  }

  settings.subscribe(updateLanguage);
  lifecycle.subscribeToForeground((isForeground) => {
    if (isForeground) updateLanguage();
  });
  return store;
}
