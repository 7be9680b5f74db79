import {
  INITIAL_ENGINE_STATE,
  reduceEngine,
  selectSnapshot,
  type DriveSnapshot,
  type EngineContext,
  type EngineInput,
  type Fix,
  type RunEvent,
} from '@tratta/core';
import type { ClockService } from '@/services/app-services';
import { createStopwatch } from '@/state/stopwatch';
import { createReceiverClock } from './receiver-clock';

/** A first fix that no other follows within this time can be a cached one, and is discarded. */
const SECOND_FIX_TIMEOUT_MS = 10_000;
/** A fix that is older than this on arrival is too late for an announcement. */
const MAX_FIX_AGE_MS = 15_000;

interface EngineSession {
  processFixes: (fixes: Fix[]) => RunEvent[];
  processTick: () => RunEvent[];
  /** The first tick after a suspension. */
  resumeSession: () => RunEvent[];
  interruptRun: (reason: 'paused' | 'permissionLost') => RunEvent[];
  getSnapshot: () => DriveSnapshot;
}

function markEventsStale(events: RunEvent[]): RunEvent[] {
  return events.map((event) => ({ ...event, isStale: true }));
}

/** Holds the engine's state for one period of monitoring, and gives it receiver time only. */
export function createEngineSession(
  clock: ClockService,
  getContext: () => EngineContext,
): EngineSession {
  const receiverClock = createReceiverClock(clock);
  const fixStopwatch = createStopwatch(clock);
  let engineState = INITIAL_ENGINE_STATE;

  function dispatchInput(input: EngineInput): RunEvent[] {
    const { state, events } = reduceEngine(engineState, input, getContext());
    engineState = state;
    return events;
  }

  function processFixes(fixes: Fix[]): RunEvent[] {
    const sortedFixes = [...fixes].sort((first, second) => first.timeMs - second.timeMs);
    const newestFix = sortedFixes.at(-1);
    if (!newestFix) return [];
    fixStopwatch.restart();
    receiverClock.recordFixTime(newestFix.timeMs);
    const trustedTimeMs = receiverClock.getTimeMs();
    // Until the receiver's time is trusted, an earlier or late fix can be a cached one.
    if (trustedTimeMs === null) engineState = INITIAL_ENGINE_STATE;

    return sortedFixes.flatMap((fix) => {
      const isLate = (trustedTimeMs ?? newestFix.timeMs) - fix.timeMs > MAX_FIX_AGE_MS;
      if (isLate && trustedTimeMs === null) return [];
      const events = dispatchInput({ type: 'fix', fix });
      return isLate ? markEventsStale(events) : events;
    });
  }

  function processTick(): RunEvent[] {
    const timeMs = receiverClock.getTimeMs();
    if (timeMs !== null) return dispatchInput({ type: 'tick', timeMs });
    // Extrapolating from a cached fix would announce a section that the car is not in.
    if (fixStopwatch.getElapsedMs() > SECOND_FIX_TIMEOUT_MS) engineState = INITIAL_ENGINE_STATE;
    return [];
  }

  return {
    processFixes,
    processTick,
    // The next fix can disprove a crossing that is extrapolated across the suspension.
    resumeSession: () => markEventsStale(processTick()),
    interruptRun: (reason) => dispatchInput({ type: 'interrupt', reason }),
    getSnapshot: () => selectSnapshot(engineState, getContext()),
  };
}
