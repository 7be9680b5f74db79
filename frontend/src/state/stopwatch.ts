import type { ClockService } from '@/services/app-services';

interface Stopwatch {
  restart: () => void;
  getElapsedMs: () => number;
}

/** Measures monotonic time since its creation or its latest restart. */
export function createStopwatch(clock: ClockService): Stopwatch {
  let startTimeMs = clock.getMonotonicTimeMs();
  return {
    restart: () => {
      startTimeMs = clock.getMonotonicTimeMs();
    },
    getElapsedMs: () => clock.getMonotonicTimeMs() - startTimeMs,
  };
}
