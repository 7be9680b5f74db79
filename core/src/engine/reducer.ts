import { ENGINE_CONFIG } from '../config';
import { countDueEvents, withholdUnconfirmedEvents } from '../events/deferral';
import { abandonLoggedRuns } from '../events/event-log';
import { calculateDurationS, MS_PER_S } from '../figures/units';
import type { Fix } from '../fixes/fix';
import {
  filterFix,
  INITIAL_FIX_FILTER,
  isAwaitingSecondFix,
  isSuspectTick,
} from '../fixes/fix-filter';
import { extrapolateTracking } from '../runs/extrapolation';
import { INITIAL_TRACKING } from '../runs/tracking';
import { applyFixStep } from './apply-fix-step';
import { applyTracking } from './apply-tracking';
import type { EngineContext, EngineInput, EngineState, EngineUpdate } from './engine.types';
import type { RunEvent } from './run-event.types';
import type { AbandonReason } from './snapshot.types';

export const INITIAL_ENGINE_STATE: EngineState = {
  timeMs: 0,
  filter: INITIAL_FIX_FILTER,
  checkpoint: INITIAL_TRACKING,
  confirmed: INITIAL_TRACKING,
  estimated: INITIAL_TRACKING,
  target: null,
  eventLog: [],
  deferredEvents: [],
  unconfirmedEvents: [],
  outcome: null,
};

/** The engine: a pure function from a state and an input to the next state and its events. */
export function reduceEngine(
  state: EngineState,
  input: EngineInput,
  context: EngineContext,
): EngineUpdate {
  const update = withholdUnconfirmedEvents(reduceInput(state, input, context));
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
  const { filter, step } = filterFix(state.filter, rawFix, state.timeMs);
  const nextState = { ...state, filter };
  return step ? applyFixStep(nextState, step, context) : { state: nextState, events: [] };
}

/** Extrapolates in whole seconds from the last fix, so that one late tick equals many. */
function reduceTick(state: EngineState, timeMs: number, context: EngineContext): EngineUpdate {
  const isLater = Number.isFinite(timeMs) && timeMs > state.timeMs;
  if (!isLater || isSuspectTick(state.filter, timeMs, state.timeMs)) return { state, events: [] };

  let nextState = { ...state, timeMs };
  const events: RunEvent[] = [];
  const lastFix = state.filter.accepted?.lastFix;
  if (!lastFix || isAwaitingSecondFix(state.filter)) return { state: nextState, events };

  const firstSecond = Math.floor(calculateDurationS(lastFix.timeMs, state.timeMs)) + 1;
  const fixAgeS = calculateDurationS(lastFix.timeMs, timeMs);
  const lastSecond = Math.min(fixAgeS, ENGINE_CONFIG.gap.maxExtrapolationS);
  for (let second = firstSecond; second <= lastSecond; second += 1) {
    const stepTimeMs = lastFix.timeMs + second * MS_PER_S;
    const extrapolated = extrapolateTracking(nextState.estimated, lastFix, stepTimeMs, context);
    const update = applyTracking(nextState, extrapolated, stepTimeMs, context);
    const candidates = [...nextState.deferredEvents, ...update.events];
    const dueCount = countDueEvents(candidates, stepTimeMs);
    events.push(...candidates.slice(0, dueCount));
    nextState = { ...update.state, deferredEvents: candidates.slice(dueCount) };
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
    events: [...state.unconfirmedEvents, ...state.deferredEvents, ...update.events],
  };
}

/** Marks an event that was detected late, and converts its time to the receiver's clock. */
function finalizeEvent(event: RunEvent, { timeMs, filter }: EngineState): RunEvent {
  const isStale =
    event.isStale || calculateDurationS(event.timeMs, timeMs) > ENGINE_CONFIG.display.staleEventS;
  return { ...event, isStale, timeMs: event.timeMs + filter.clockOffsetMs };
}
