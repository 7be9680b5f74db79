import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ScreenService } from '@/services/app-services';
import type { ThemeMode } from '@/theme/palettes';

interface FakeScreenState {
  wakeLockTags: string[];
  isMaxBrightness: boolean;
  themeMode: ThemeMode | null;
  isSplashVisible: boolean;
}

export interface FakeScreen extends ScreenService {
  state: StoreApi<FakeScreenState>;
}

export function createFakeScreen(): FakeScreen {
  const state = createStore<FakeScreenState>(() => ({
    wakeLockTags: [],
    isMaxBrightness: false,
    themeMode: null,
    isSplashVisible: true,
  }));
  const getOtherTags = (tag: string): string[] =>
    state.getState().wakeLockTags.filter((heldTag) => heldTag !== tag);

  return {
    state,
    acquireWakeLock: (tag) => {
      state.setState({ wakeLockTags: [...getOtherTags(tag), tag] });
      return () => state.setState({ wakeLockTags: getOtherTags(tag) });
    },
    acquireMaxBrightness: () => {
      state.setState({ isMaxBrightness: true });
      return () => state.setState({ isMaxBrightness: false });
    },
    applyThemeMode: (themeMode) => state.setState({ themeMode }),
    hideSplashScreen: () => state.setState({ isSplashVisible: false }),
  };
}
