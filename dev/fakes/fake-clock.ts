import type { ClockService } from '@/services/app-services';
import { createEmitter } from './emitter';

const TICK_INTERVAL_MS = 1000;

/** Daylight in Italy. */
const DEFAULT_WALL_TIME_MS = Date.parse('2027-01-08T11:00:00Z');

export interface FakeClock extends ClockService {
  /** Advances both clocks, with a tick at every whole second of monotonic time. */
  advanceTime: (durationMs: number) => void;
  /** Advances both clocks with one late tick at the end, as after a suspension. */
  skipTime: (durationMs: number) => void;
  /** Changes the phone's clock only, with no tick. */
  setWallTimeMs: (wallTimeMs: number) => void;
  countTickListeners: () => number;
}

export function createFakeClock(initialWallTimeMs = DEFAULT_WALL_TIME_MS): FakeClock {
  const ticks = createEmitter();
  let monotonicTimeMs = 0;
  let wallOffsetMs = initialWallTimeMs;

  const getNextTickTimeMs = (): number =>
    (Math.floor(monotonicTimeMs / TICK_INTERVAL_MS) + 1) * TICK_INTERVAL_MS;

  return {
    getWallTimeMs: () => wallOffsetMs + monotonicTimeMs,
    getMonotonicTimeMs: () => monotonicTimeMs,
    subscribeToTicks: ticks.subscribe,
    advanceTime: (durationMs) => {
      const endTimeMs = monotonicTimeMs + durationMs;
      while (getNextTickTimeMs() <= endTimeMs) {
        monotonicTimeMs = getNextTickTimeMs();
        ticks.emit();
      }
      monotonicTimeMs = endTimeMs;
    },
    skipTime: (durationMs) => {
      monotonicTimeMs += durationMs;
      ticks.emit();
    },
    setWallTimeMs: (wallTimeMs) => {
      wallOffsetMs = wallTimeMs - monotonicTimeMs;
    },
    countTickListeners: ticks.countListeners,
  };
}
