import { AppState } from 'react-native';
import type { LifecycleService } from '../app-services';

/** On iOS `AppState` covers all scenes, so the app is also in the foreground while CarPlay shows it. */
export function createDeviceLifecycle(): LifecycleService {
  return {
    isForeground: () => AppState.currentState !== 'background',
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') listener(true);
        if (appState === 'background') listener(false);
      });
      return () => subscription.remove();
    },
  };
}
