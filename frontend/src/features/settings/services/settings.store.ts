import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { AppServices } from '@/services/app-services';
import type { Settings, SettingsState, SettingsStore } from '../types/settings.types';
import { DEFAULT_SETTINGS, readSettings, writeSettings } from './settings.storage';

export async function createSettingsStore({
  keyValues,
  lifecycle,
}: AppServices): Promise<SettingsStore> {
  const store = createStore<SettingsState>(() => ({ ...DEFAULT_SETTINGS, hasSaveFailed: false }));
  const storageMutex = new Mutex();
  let changesSinceLaunch: Partial<Settings> | null = null;
  let shouldRetry = false;

  /** Reads before it writes: after a failed read the state holds defaults, which must not be stored. */
  function synchronizeStorage(): Promise<void> {
    return storageMutex.runExclusive(async () => {
      try {
        const storedSettings = await readSettings(keyValues);
        const settings = { ...storedSettings, ...changesSinceLaunch };
        store.setState(settings);
        if (changesSinceLaunch) await writeSettings(keyValues, settings);
        shouldRetry = false;
      } catch {
        shouldRetry = true;
      }
      store.setState({ hasSaveFailed: shouldRetry && changesSinceLaunch !== null });
    });
  }

  function updateSettings(changes: Partial<Settings>): Promise<void> {
    changesSinceLaunch = { ...changesSinceLaunch, ...changes };
    store.setState(changes);
    return synchronizeStorage();
  }

  await synchronizeStorage();
  lifecycle.subscribeToForeground(() => {
    if (shouldRetry) void synchronizeStorage();
  });
  return { ...store, updateSettings };
}
