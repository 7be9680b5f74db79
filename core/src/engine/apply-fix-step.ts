import { ENGINE_CONFIG } from '../config';
import { abandonDisprovedRuns, removeEndedRuns } from '../events/event-log';
import { calculateDurationS } from '../figures/units';
import type { FixStep } from '../fixes/fix-filter';
import { isGap } from '../fixes/gps-gap';
import { resolveTracking } from '../runs/tracking';
import { applyTracking } from './apply-tracking';
import type { EngineContext, EngineState, EngineUpdate } from './engine.types';

/** Applies an accepted fix. The crossings that it measures replace the deferred events. */
export function applyFixStep(
  state: EngineState,
  step: FixStep,
  context: EngineContext,
): EngineUpdate {
  const { fix, isSequenceStart } = step;
  const resolved = resolveTracking(state, step, context);
  const { tracking } = resolved;
  const { eventLog, unconfirmedEvents } = discardReplacedEvents(state, step);
  const events = [
    ...abandonDisprovedRuns(eventLog, state.confirmed.run, resolved, fix.timeMs),
    ...resolved.events,
  ];
  // A fix is often slightly older than the last tick, and the elapsed time must not decrease.
  const timeMs = isGap(fix.timeMs, state.timeMs) ? fix.timeMs : Math.max(fix.timeMs, state.timeMs);
  const checkpoint = isSequenceStart ? state.confirmed : state.checkpoint;
  const update = applyTracking(
    {
      ...state,
      timeMs,
      checkpoint,
      confirmed: tracking,
      eventLog,
      deferredEvents: [],
      unconfirmedEvents,
    },
    { tracking, events },
    timeMs,
    context,
  );
  return { state: pruneEventLog(update.state), events: update.events };
}

function discardReplacedEvents(
  { eventLog, deferredEvents, unconfirmedEvents }: EngineState,
  { isRollback }: FixStep,
): Pick<EngineState, 'eventLog' | 'unconfirmedEvents'> {
  const replacedEvents = isRollback ? [...deferredEvents, ...unconfirmedEvents] : deferredEvents;
  return {
    eventLog: eventLog.filter((event) => !replacedEvents.includes(event)),
    unconfirmedEvents: isRollback ? [] : unconfirmedEvents,
  };
}

function pruneEventLog(state: EngineState): EngineState {
  const { outcome, timeMs, eventLog, confirmed } = state;
  const ageS = outcome ? calculateDurationS(outcome.sinceMs, timeMs) : 0;
  if (ageS < ENGINE_CONFIG.display.eventRetentionS) return state;
  return { ...state, eventLog: removeEndedRuns(eventLog, confirmed) };
}
