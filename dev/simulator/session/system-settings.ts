import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Language } from '@/i18n/language';
import type { ThemeMode } from '@/theme/palettes';
import type { FakeServices } from '../../fakes/create-fake-services';

/** Daylight and darkness anywhere in Italy, in every season. */
const UTC_HOURS: Record<ThemeMode, number> = { day: 11, night: 21 };

/** The simulated phone's own settings. They persist across a reinstall of the app. */
export interface SystemSettings {
  isOnline: boolean;
  language: Language;
  timeOfDay: ThemeMode | 'now';
}

export function createSystemSettingsStore(): StoreApi<SystemSettings> {
  return createStore<SystemSettings>(() => ({ isOnline: true, language: 'en', timeOfDay: 'now' }));
}

function getWallTimeMs(timeOfDay: SystemSettings['timeOfDay']): number {
  return timeOfDay === 'now' ? Date.now() : new Date().setUTCHours(UTC_HOURS[timeOfDay], 0, 0, 0);
}

/** Applies `store` to the fakes, now and on every change. */
export function connectSystemSettings(store: StoreApi<SystemSettings>, fakes: FakeServices): void {
  const { backingStore, clock, connectivity, lifecycle, locale, location } = fakes;

  /** A phone reports no change of a system setting: the app reads it when it becomes active. */
  function reactivateApp(): void {
    if (lifecycle.isForeground()) lifecycle.setForeground(true);
  }

  function applySettings(settings: SystemSettings, previous?: SystemSettings): void {
    const { isOnline, language, timeOfDay } = settings;
    if (isOnline !== previous?.isOnline) connectivity.setOnline(isOnline);
    if (language !== previous?.language) {
      locale.setLanguageTags([language]);
      reactivateApp();
    }
    if (timeOfDay !== previous?.timeOfDay) {
      clock.setWallTimeMs(getWallTimeMs(timeOfDay));
      reactivateApp();
    }
  }

  applySettings(store.getState());
  store.subscribe(applySettings);
  backingStore.subscribe(({ locationAccess }, previous) => {
    if (locationAccess !== previous.locationAccess) reactivateApp();
  });
  location.state.subscribe(({ openSettingsCount }, previous) => {
    if (openSettingsCount > previous.openSettingsCount) lifecycle.setForeground(false);
  });
}
