import type { ClockService } from '@/services/app-services';

/** The largest difference in delivery delay between two batches of one stream. */
const MAX_DELIVERY_JITTER_MS = 10_000;

interface ClockSample {
  fixTimeMs: number;
  /** The monotonic time at which the fix was delivered. */
  arrivalTimeMs: number;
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

  function getTimeMs(): number | null {
    if (!trustedSample) return null;
    return trustedSample.fixTimeMs + (clock.getMonotonicTimeMs() - trustedSample.arrivalTimeMs);
  }

  function shouldTrustSample({ fixTimeMs, arrivalTimeMs }: ClockSample): boolean {
    if (!previousSample) return false;
    const fixIntervalMs = fixTimeMs - previousSample.fixTimeMs;
    const arrivalIntervalMs = arrivalTimeMs - previousSample.arrivalTimeMs;
    const isContinuous =
      fixIntervalMs > 0 && Math.abs(fixIntervalMs - arrivalIntervalMs) <= MAX_DELIVERY_JITTER_MS;
    // Queued fixes arrive much faster than they were taken, and must not set the estimate back.
    const isBacklog =
      arrivalIntervalMs < fixIntervalMs / 2 && fixTimeMs < (getTimeMs() ?? fixTimeMs);
    return isContinuous && !isBacklog;
  }

  function recordFixTime(fixTimeMs: number): void {
    const sample = { fixTimeMs, arrivalTimeMs: clock.getMonotonicTimeMs() };
    if (shouldTrustSample(sample)) trustedSample = sample;
    previousSample = sample;
  }

  return { recordFixTime, getTimeMs };
}
