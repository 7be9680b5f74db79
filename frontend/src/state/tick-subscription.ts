import type { ClockService, Unsubscribe } from '@/services/app-services';

interface TickSubscription {
  /** Idempotent. */
  setEnabled: (isEnabled: boolean) => void;
}

/** The native timer runs while it has a subscriber, so a consumer subscribes only while it has work. */
export function createTickSubscription(clock: ClockService, onTick: () => void): TickSubscription {
  let unsubscribe: Unsubscribe | null = null;

  return {
    setEnabled: (isEnabled) => {
      if (isEnabled) {
        unsubscribe ??= clock.subscribeToTicks(onTick);
      } else {
        unsubscribe?.();
        unsubscribe = null;
      }
    },
  };
}
