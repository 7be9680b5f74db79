import type { ClockService } from '@/services/app-services';

/** The largest difference in delivery delay between two batches of one stream. */
const MAX_DELIVERY_JITTER_MS = 10_000;
/** Fixes that go further back than this are not late: the receiver's clock was set back. */
const MAX_REORDERING_MS = 60_000;

interface ClockSample {
  fixTimeMs: number;
  /** `fixTimeMs` minus the monotonic time of its arrival. */
  offsetMs: number;
}

interface ReceiverClock {
  /**
   * Takes the newest timestamp of a batch. `isDiscontinuous` is true when the earlier fixes are not
   * on the same timeline: the first one was stale, or the receiver's clock was set back.
   */
  recordFixTime: (fixTimeMs: number) => { isDiscontinuous: boolean };
  /** The last fix's time plus the monotonic time since it arrived, or `null` until it is known. */
  getTimeMs: () => number | null;
}

/**
 * Estimates the receiver's time without the phone's clock, which can be wrong. A timestamp is
 * trusted only when it agrees with the previous batch, so one cached fix never moves the estimate.
 */
export function createReceiverClock(clock: ClockService): ReceiverClock {
  let previousSample: ClockSample | null = null;
  let trustedSample: ClockSample | null = null;

  function recordFixTime(fixTimeMs: number): { isDiscontinuous: boolean } {
    const sample = { fixTimeMs, offsetMs: fixTimeMs - clock.getMonotonicTimeMs() };
    const reference = previousSample;
    previousSample = sample;
    if (!reference || fixTimeMs <= reference.fixTimeMs) return { isDiscontinuous: false };
    if (Math.abs(sample.offsetMs - reference.offsetMs) > MAX_DELIVERY_JITTER_MS) {
      return { isDiscontinuous: trustedSample === null };
    }
    const advanceMs = fixTimeMs - (trustedSample ?? reference).fixTimeMs;
    const isSetBack = advanceMs < -MAX_REORDERING_MS;
    if (advanceMs > 0 || isSetBack) trustedSample = sample;
    return { isDiscontinuous: isSetBack };
  }

  return {
    recordFixTime,
    getTimeMs: () => trustedSample && trustedSample.offsetMs + clock.getMonotonicTimeMs(),
  };
}
