import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/services/app-services';
import type { Settings, SettingsState, SettingsStore } from '../types/settings.types';
import { DEFAULT_SETTINGS, readSettings, writeSettings } from './settings.storage';

export async function createSettingsStore(keyValues: KeyValueStorage): Promise<SettingsStore> {
  const initialSettings = await readSettings(keyValues).catch(() => DEFAULT_SETTINGS);
  const store = createStore<SettingsState>(() => ({ ...initialSettings, hasSaveFailed: false }));
  const saveMutex = new Mutex();
  const changesSinceLaunch: Partial<Settings> = {};

  async function saveSettings(): Promise<void> {
    try {
      // If the read at launch failed, the state holds defaults that must not replace stored values.
      const storedSettings = await readSettings(keyValues);
      await writeSettings(keyValues, { ...storedSettings, ...changesSinceLaunch });
      store.setState({ ...storedSettings, ...changesSinceLaunch, hasSaveFailed: false });
    } catch {
      store.setState({ hasSaveFailed: true });
    }
  }

  function updateSettings(changes: Partial<Settings>): Promise<void> {
    Object.assign(changesSinceLaunch, changes);
    store.setState(changes);
    return saveMutex.runExclusive(saveSettings);
  }

  return { ...store, updateSettings };
}
