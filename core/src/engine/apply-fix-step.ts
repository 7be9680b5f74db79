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
  const { previousFix, fix, isRollback } = step;
  const resolved = resolveTracking(state, step, context);
  const { tracking } = resolved;
  const eventLog = state.eventLog.filter((event) => !state.deferredEvents.includes(event));
  const events = [
    ...abandonDisprovedRuns(eventLog, state.confirmed.run, resolved, fix.timeMs),
    ...resolved.events,
  ];
  // A fix is often slightly older than the last tick, and the elapsed time must not decrease.
  const timeMs = isGap(fix.timeMs, state.timeMs) ? fix.timeMs : Math.max(fix.timeMs, state.timeMs);
  const isNewGap = !isRollback && isGap(previousFix.timeMs, fix.timeMs);
  const checkpoint = isNewGap ? state.confirmed : state.checkpoint;
  const update = applyTracking(
    { ...state, timeMs, checkpoint, confirmed: tracking, eventLog, deferredEvents: [] },
    { tracking, events },
    timeMs,
    context,
  );
  return { state: pruneEventLog(update.state), events: update.events };
}

function pruneEventLog(state: EngineState): EngineState {
  const { outcome, timeMs, eventLog, confirmed } = state;
  const ageS = outcome ? calculateDurationS(outcome.sinceMs, timeMs) : 0;
  if (ageS < ENGINE_CONFIG.display.eventRetentionS) return state;
  return { ...state, eventLog: removeEndedRuns(eventLog, confirmed) };
}
