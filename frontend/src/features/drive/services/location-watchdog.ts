import type { ClockService } from '@/services/app-services';
import { createStopwatch } from '@/state/stopwatch';
import type { LocationAccessController } from './location-access.store';
import type { LocationSubscription } from './location-subscription';

const ACCESS_CHECK_INTERVAL_MS = 5000;
/** Longer than a receiver's cold start, which a restart would prolong. */
const FIX_TIMEOUT_MS = 60_000;

interface LocationWatchdog {
  /** Called for every batch of fixes, and when monitoring starts. */
  resetTimeouts: () => void;
  /** Called on every tick. While `isEstimating`, as in a tunnel, missing fixes are expected. */
  checkTimeouts: (isEstimating: boolean) => void;
}

/** Recovers from the causes of missing fixes that no platform event reports. */
export function createLocationWatchdog(
  clock: ClockService,
  locationAccess: LocationAccessController,
  subscription: LocationSubscription,
): LocationWatchdog {
  const accessStopwatch = createStopwatch(clock);
  const restartStopwatch = createStopwatch(clock);

  function resetTimeouts(): void {
    accessStopwatch.restart();
    restartStopwatch.restart();
  }

  function checkTimeouts(isEstimating: boolean): void {
    if (accessStopwatch.getElapsedMs() < ACCESS_CHECK_INTERVAL_MS) return;
    accessStopwatch.restart();
    // Android's quick settings switch location on and off with no lifecycle event.
    void locationAccess.refreshAccess();

    const hasStartFailed = subscription.getMode() === null;
    const hasTimedOut = restartStopwatch.getElapsedMs() >= FIX_TIMEOUT_MS && !isEstimating;
    if (!hasStartFailed && !hasTimedOut) return;
    restartStopwatch.restart();
    subscription.restartUpdates();
  }

  return { resetTimeouts, checkTimeouts };
}
