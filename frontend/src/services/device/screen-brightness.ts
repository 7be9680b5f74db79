import { Mutex } from 'async-mutex';
import * as Brightness from 'expo-brightness';
import { AppState, Platform } from 'react-native';
import type { ScreenService } from '../app-services';
import { ignoreError } from '../ignore-error';

const MAX_BRIGHTNESS = 1;

/** Android overrides the brightness of one window. iOS changes the device's own setting. */
function restoreBrightness(savedBrightness: number): Promise<void> {
  return Platform.OS === 'android'
    ? Brightness.restoreSystemBrightnessAsync()
    : Brightness.setBrightnessAsync(savedBrightness);
}

export function createBrightnessControl(): Pick<ScreenService, 'acquireMaxBrightness'> {
  const mutex = new Mutex();
  /** Not `null` while the override applies. */
  let savedBrightness: number | null = null;

  async function applyOverride(): Promise<void> {
    savedBrightness ??= await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(MAX_BRIGHTNESS);
  }

  async function removeOverride(): Promise<void> {
    if (savedBrightness === null) return;
    await restoreBrightness(savedBrightness);
    savedBrightness = null;
  }

  function setOverride(isEnabled: boolean): void {
    mutex.runExclusive(isEnabled ? applyOverride : removeOverride).catch(ignoreError);
  }

  return {
    acquireMaxBrightness() {
      setOverride(AppState.currentState === 'active');
      const subscription = AppState.addEventListener('change', (appState) =>
        setOverride(appState === 'active'),
      );
      return () => {
        subscription.remove();
        setOverride(false);
      };
    },
  };
}
