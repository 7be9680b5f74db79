import { ENGINE_CONFIG } from '../config';
import { abandonDisprovedRuns, abandonLoggedRuns, removeEndedRuns } from '../events/event-log';
import { calculateDurationS, MS_PER_S } from '../figures/units';
import type { Fix } from '../fixes/fix';
import { filterFix, getLastFix, INITIAL_FIX_FILTER, isSuspectTick } from '../fixes/fix-filter';
import { isGap } from '../fixes/gps-gap';
import { extrapolateTracking } from '../runs/extrapolation';
import { INITIAL_TRACKING, resolveTracking } from '../runs/tracking';
import { applyTracking } from './apply-tracking';
import type { EngineContext, EngineInput, EngineState, EngineUpdate } from './engine.types';
import type { RunEvent } from './run-event.types';
import type { AbandonReason } from './snapshot.types';

export const INITIAL_ENGINE_STATE: EngineState = {
  timeMs: 0,
  filter: INITIAL_FIX_FILTER,
  confirmed: INITIAL_TRACKING,
  estimated: INITIAL_TRACKING,
  target: null,
  eventLog: [],
  outcome: null,
};

/** The engine: a pure function from a state and an input to the next state and its events. */
export function reduceEngine(
  state: EngineState,
  input: EngineInput,
  context: EngineContext,
): EngineUpdate {
  const update = reduceInput(state, input, context);
  const events = update.events.map((event) => finalizeEvent(event, update.state));
  return { state: update.state, events };
}

function reduceInput(state: EngineState, input: EngineInput, context: EngineContext): EngineUpdate {
  switch (input.type) {
    case 'fix':
      return reduceFix(state, input.fix, context);
    case 'tick':
      return reduceTick(state, input.timeMs - state.filter.clockOffsetMs, context);
    case 'interrupt':
      return reduceInterrupt(state, input.reason, context);
  }
}

function reduceFix(state: EngineState, rawFix: Fix, context: EngineContext): EngineUpdate {
  const filter = filterFix(state.filter, rawFix, state.timeMs);
  const fix = getLastFix(filter);
  if (!fix || fix === getLastFix(state.filter)) return { state: { ...state, filter }, events: [] };

  const step = { previousFix: filter.previousFix ?? fix, fix };
  const resolved = resolveTracking(state.confirmed, state.estimated, step, context);
  const { tracking } = resolved;
  const events = [
    ...abandonDisprovedRuns(state.eventLog, resolved, fix.timeMs),
    ...resolved.events,
  ];
  // A fix is often slightly older than the last tick, and the elapsed time must not step back.
  const timeMs = isGap(fix.timeMs, state.timeMs) ? fix.timeMs : Math.max(fix.timeMs, state.timeMs);
  const update = applyTracking(state, { tracking, events }, timeMs, context);
  const eventLog = removeEndedRuns(update.state.eventLog, events);
  return {
    state: { ...update.state, timeMs, filter, confirmed: tracking, eventLog },
    events: update.events,
  };
}

/** Extrapolates in whole seconds from the last fix, so that one late tick equals many. */
function reduceTick(state: EngineState, timeMs: number, context: EngineContext): EngineUpdate {
  const isLater = Number.isFinite(timeMs) && timeMs > state.timeMs;
  if (!isLater || isSuspectTick(state.filter, timeMs, state.timeMs)) return { state, events: [] };

  let nextState = { ...state, timeMs };
  const events: RunEvent[] = [];
  const lastFix = getLastFix(state.filter);
  if (!lastFix) return { state: nextState, events };

  const firstSecond = Math.floor(calculateDurationS(lastFix.timeMs, state.timeMs)) + 1;
  const fixAgeS = calculateDurationS(lastFix.timeMs, timeMs);
  const lastSecond = Math.min(fixAgeS, ENGINE_CONFIG.gap.maxExtrapolationS);
  for (let second = firstSecond; second <= lastSecond; second += 1) {
    const stepTimeMs = lastFix.timeMs + second * MS_PER_S;
    const extrapolated = extrapolateTracking(nextState.estimated, lastFix, stepTimeMs, context);
    const update = applyTracking(nextState, extrapolated, stepTimeMs, context);
    nextState = update.state;
    events.push(...update.events);
  }
  return { state: nextState, events };
}

/** Discards every position, so that no crossing is inferred across the interruption. */
function reduceInterrupt(
  state: EngineState,
  reason: AbandonReason,
  context: EngineContext,
): EngineUpdate {
  const { timeMs } = state;
  const events = abandonLoggedRuns(state.eventLog, reason, timeMs);
  const update = applyTracking(state, { tracking: INITIAL_TRACKING, events }, timeMs, context);
  const filter = { ...INITIAL_FIX_FILTER, clockOffsetMs: state.filter.clockOffsetMs };
  return {
    state: { ...INITIAL_ENGINE_STATE, timeMs, filter, outcome: update.state.outcome },
    events: update.events,
  };
}

/** Marks an event that was detected late, and converts its time to the receiver's clock. */
function finalizeEvent(event: RunEvent, { timeMs, filter }: EngineState): RunEvent {
  const isStale = calculateDurationS(event.timeMs, timeMs) > ENGINE_CONFIG.display.staleEventS;
  return { ...event, isStale, timeMs: event.timeMs + filter.clockOffsetMs };
}
