import { BackgroundTimer } from '../../../modules/background-timer';
import type { ClockService } from '../app-services';

export function createDeviceClock(): ClockService {
  return {
    getWallTimeMs: () => Date.now(),
    // `performance.now()` can stop while the phone sleeps.
    getMonotonicTimeMs: () => BackgroundTimer.getMonotonicTimeMs(),
    subscribeToTicks(listener) {
      const subscription = BackgroundTimer.addListener('onTick', listener);
      return () => subscription.remove();
    },
  };
}
