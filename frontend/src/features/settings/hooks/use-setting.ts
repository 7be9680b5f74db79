import { useStore } from 'zustand';
import { useRuntime } from '@/runtime/runtime.context';
import type { Settings } from '../types/settings.types';

/** Returns one setting and a function that changes and stores it. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const { settings } = useRuntime();
  const value = useStore(settings, (state: Settings) => state[key]);
  return [value, (newValue) => void settings.updateSettings({ [key]: newValue })];
}
