import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { Appearance } from 'react-native';
import { PALETTES } from '@/theme/palettes';
import type { ScreenService } from '../app-services';
import { ignoreError } from '../ignore-error';
import { createBrightnessControl } from './screen-brightness';
import { createWakeLockControl } from './screen-wake-lock';

export function createDeviceScreen(): ScreenService {
  SplashScreen.preventAutoHideAsync().catch(ignoreError);

  return {
    ...createWakeLockControl(),
    ...createBrightnessControl(),
    applyThemeMode(mode) {
      Appearance.setColorScheme(mode === 'night' ? 'dark' : 'light');
      SystemUI.setBackgroundColorAsync(PALETTES[mode].page).catch(ignoreError);
    },
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
