import {
  INITIAL_ENGINE_STATE,
  MS_PER_S,
  reduceEngine,
  selectClockOffsetMs,
  selectSnapshot,
  type DriveSnapshot,
  type EngineContext,
  type EngineInput,
  type Fix,
  type RunEvent,
} from '@tratta/core';

/** The rest of a longer gap is skipped. The figures froze after its first two minutes. */
const MAX_TICK_COUNT_PER_GAP = 6 * 3600;
/** A timestamp is invalid when one of the next few fixes is this much earlier. */
const MAX_REORDERING_MS = 60_000;
const LOOKAHEAD_FIX_COUNT = 5;

export interface DeliveredFix extends Fix {
  /** When the app receives the fix, if that is later than `timeMs`. */
  deliveryTimeMs?: number;
}

export interface TimedSnapshot {
  timeMs: number;
  snapshot: DriveSnapshot;
}

export type ReplayRecord = RunEvent | ({ type: 'snapshot' } & TimedSnapshot);

export interface Replay {
  events: RunEvent[];
  snapshots: TimedSnapshot[];
}

export function replayFixes(fixes: readonly DeliveredFix[], context: EngineContext): Replay {
  const replay: Replay = { events: [], snapshots: [] };
  for (const record of generateReplayRecords(fixes, context)) {
    if (record.type === 'snapshot') replay.snapshots.push(record);
    else replay.events.push(record);
  }
  return replay;
}

/**
 * Passes `fixes` to a new engine in the given order, and yields events as they are detected. Each
 * second from the first fix gets a tick and a snapshot, after the fixes delivered by then.
 */
export function* generateReplayRecords(
  fixes: readonly DeliveredFix[],
  context: EngineContext,
): Generator<ReplayRecord> {
  let state = INITIAL_ENGINE_STATE;
  let tickTimeMs = -Infinity;
  let lastFixTimeMs = -Infinity;

  function dispatchInput(input: EngineInput): RunEvent[] {
    const update = reduceEngine(state, input, context);
    const clockJumpMs = selectClockOffsetMs(update.state) - selectClockOffsetMs(state);
    tickTimeMs += clockJumpMs;
    lastFixTimeMs += clockJumpMs;
    state = update.state;
    return update.events;
  }

  function* generateTicks(tickCount: number): Generator<ReplayRecord> {
    for (let index = 0; index < Math.min(tickCount, MAX_TICK_COUNT_PER_GAP); index += 1) {
      const timeMs = tickTimeMs + index * MS_PER_S;
      yield* dispatchInput({ type: 'tick', timeMs });
      yield { type: 'snapshot', timeMs, snapshot: selectSnapshot(state, context) };
    }
    if (tickCount > 0) tickTimeMs += tickCount * MS_PER_S;
  }

  for (const [index, fix] of fixes.entries()) {
    const nextFixes = fixes.slice(index + 1, index + 1 + LOOKAHEAD_FIX_COUNT);
    if (hasValidTimestamp(fix, nextFixes, lastFixTimeMs)) {
      if (tickTimeMs === -Infinity) tickTimeMs = fix.timeMs;
      lastFixTimeMs = Math.max(lastFixTimeMs, fix.timeMs);
      const deliveryTimeMs = fix.deliveryTimeMs ?? fix.timeMs;
      yield* generateTicks(Math.ceil((deliveryTimeMs - tickTimeMs) / MS_PER_S));
    }
    yield* dispatchInput({ type: 'fix', fix });
  }
  yield* generateTicks(Math.floor((lastFixTimeMs - tickTimeMs) / MS_PER_S) + 1);
  // Flushes the deferred events. A run that the trace stops in has no end.
  yield* dispatchInput({ type: 'interrupt', reason: 'paused' }).filter(
    ({ type }) => type !== 'abandoned',
  );
}

/** False for a timestamp in the future, after which the trace continues from `lastFixTimeMs`. */
function hasValidTimestamp(fix: Fix, nextFixes: Fix[], lastFixTimeMs: number): boolean {
  return (
    Number.isFinite(fix.timeMs) &&
    !nextFixes.some(
      ({ timeMs }) => timeMs > lastFixTimeMs && timeMs < fix.timeMs - MAX_REORDERING_MS,
    )
  );
}
