import type { ClockService } from '@/services/app-services';

/** The largest difference in delivery delay between two batches of one stream. */
const MAX_DELIVERY_JITTER_MS = 10_000;

interface ClockSample {
  fixTimeMs: number;
  /** `fixTimeMs` minus the monotonic time of its arrival. */
  offsetMs: number;
}

interface ReceiverClock {
  /** Takes the newest timestamp of a batch. */
  recordFixTime: (fixTimeMs: number) => void;
  /** The last fix's time plus the monotonic time since it arrived, or `null` until it is trusted. */
  getTimeMs: () => number | null;
}

/**
 * Estimates the receiver's time without the phone's clock, which can be wrong. A timestamp is
 * trusted only when it continues from the previous batch, so a cached fix never moves the estimate.
 */
export function createReceiverClock(clock: ClockService): ReceiverClock {
  let previousSample: ClockSample | null = null;
  let trustedSample: ClockSample | null = null;

  function recordFixTime(fixTimeMs: number): void {
    const sample = { fixTimeMs, offsetMs: fixTimeMs - clock.getMonotonicTimeMs() };
    const isContinuous =
      previousSample !== null &&
      fixTimeMs > previousSample.fixTimeMs &&
      Math.abs(sample.offsetMs - previousSample.offsetMs) <= MAX_DELIVERY_JITTER_MS;
    if (isContinuous) trustedSample = sample;
    previousSample = sample;
  }

  return {
    recordFixTime,
    getTimeMs: () => trustedSample && trustedSample.offsetMs + clock.getMonotonicTimeMs(),
  };
}
