import type { VehicleClass } from '@tratta/core';
import type { Language } from '@/i18n/language';
import type { ReadableStore } from '@/state/readable-store';
import type { ThemeMode } from '@/theme/palettes';

export const MARGIN_RANGE_KMH = { min: 0, max: 10 } as const;

export interface Settings {
  voiceOn: boolean;
  marginKmh: number;
  theme: ThemeMode | 'auto';
  language: Language | 'auto';
  vehicleClass: VehicleClass;
  isNewDriver: boolean;
  disclaimerAccepted: boolean;
  /** True once first run has passed its permission steps, whatever the user answered. */
  permissionsRequested: boolean;
  premium: boolean;
  /** ISO start time of a purchase that can still complete, or `null`. */
  purchaseStartedAt: string | null;
}

export interface SettingsState extends Settings {
  /** True while the latest change applies in memory but could not be stored. */
  hasSaveFailed: boolean;
}

export interface SettingsStore extends ReadableStore<SettingsState> {
  /** Applies `changes` at once, and stores every setting. Never rejects. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

/** The language in use, with `auto` resolved. */
export type LanguageStore = ReadableStore<{ language: Language }>;

/** The theme in use, with `auto` resolved. */
export type ThemeStore = ReadableStore<{ mode: ThemeMode }>;
