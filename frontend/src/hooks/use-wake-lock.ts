import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRuntime } from '@/runtime/runtime.context';

/** Keeps the display on while the screen is focused. Tabs stay mounted, so unmounting is too late. */
export function useWakeLock(tag: string): void {
  const { screen } = useRuntime();
  useFocusEffect(useCallback(() => screen.acquireWakeLock(tag), [screen, tag]));
}
