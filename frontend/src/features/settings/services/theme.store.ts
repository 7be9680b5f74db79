import type { Position } from '@tratta/core';
import { getTimes } from 'suncalc';
import { createStore } from 'zustand/vanilla';
import type { DriveStore } from '@/features/drive/types/drive.types';
import type { AppServices } from '@/services/app-services';
import { createTickSubscription } from '@/state/tick-subscription';
import type { ThemeMode } from '@/theme/palettes';
import type { SettingsStore, ThemeStore } from '../types/settings.types';

const DEFAULT_SUNRISE_HOUR = 7;
const DEFAULT_SUNSET_HOUR = 19;
const UPDATE_INTERVAL_MS = 30_000;

function isNight(date: Date, position: Position | null): boolean {
  if (!position) {
    return date.getHours() < DEFAULT_SUNRISE_HOUR || date.getHours() >= DEFAULT_SUNSET_HOUR;
  }
  const { sunrise, sunset, alwaysDown } = getTimes(date, position.lat, position.lon);
  return sunrise && sunset ? date < sunrise || date >= sunset : alwaysDown === true;
}

export function createThemeStore(
  { clock, lifecycle }: AppServices,
  { settings, drive }: { settings: SettingsStore; drive: DriveStore },
): ThemeStore {
  let updateTimeMs = clock.getWallTimeMs();

  function resolveMode(): ThemeMode {
    const { theme } = settings.getState();
    if (theme !== 'auto') return theme;
    return isNight(new Date(updateTimeMs), drive.getState().position) ? 'night' : 'day';
  }

  const store = createStore(() => ({ mode: resolveMode() }));
  const ticks = createTickSubscription(clock, () => {
    if (Math.abs(clock.getWallTimeMs() - updateTimeMs) >= UPDATE_INTERVAL_MS) updateMode();
  });

  function updateMode(): void {
    updateTimeMs = clock.getWallTimeMs();
    const mode = resolveMode();
    if (mode !== store.getState().mode) store.setState({ mode });
    ticks.setEnabled(settings.getState().theme === 'auto' && lifecycle.isForeground());
  }

  settings.subscribe(updateMode);
  lifecycle.subscribeToForeground(updateMode);
  drive.subscribe((state, previousState) => {
    if (state.position && !previousState.position) updateMode();
  });
  updateMode();
  return store;
}
