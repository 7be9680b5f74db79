import { getLocales } from 'expo-localization';
import type { LocaleService } from '../app-services';

export function createDeviceLocale(): LocaleService {
  return { getLanguageTags: () => getLocales().map((locale) => locale.languageTag) };
}
