import { isEndEvent, isNewEvent } from '../events/event-log';
import { listAlertEvents } from '../events/run-events';
import { measureRun } from '../figures/run-measurement';
import { getDisplayedTargetKmh, updateTarget } from '../figures/target';
import { getTravelSpeedMps } from '../fixes/motion';
import type { TrackingUpdate } from '../runs/tracking';
import type { EngineContext, EngineState, EngineUpdate } from './engine.types';
import type { RunEvent } from './run-event.types';

/** Stores the tracking at `timeMs`, and updates the target and the alerts that depend on it. */
export function applyTracking(
  state: EngineState,
  { tracking, events }: TrackingUpdate,
  timeMs: number,
  context: EngineContext,
): EngineUpdate {
  const { run } = tracking;
  if (run?.state !== 'inSection') {
    return emitEvents({ ...state, estimated: tracking, target: null }, events, timeMs);
  }
  const measurement = measureRun(run, timeMs, context);
  const isSameSection = state.estimated.run?.geometry === run.geometry;
  const target = updateTarget(isSameSection ? state.target : null, measurement);
  const speedMps = getTravelSpeedMps(run.anchor.fix);
  const alerts = listAlertEvents(measurement, getDisplayedTargetKmh(target), speedMps, timeMs);
  return emitEvents({ ...state, estimated: tracking, target }, [...events, ...alerts], timeMs);
}

/** Emits and logs those of `candidates` that have not been emitted before. */
function emitEvents(state: EngineState, candidates: RunEvent[], timeMs: number): EngineUpdate {
  let { eventLog, outcome } = state;
  const events: RunEvent[] = [];
  for (const event of candidates) {
    const isNew = isNewEvent(eventLog, event);
    if (isNew) {
      events.push(event);
      eventLog = [...eventLog, event];
    }
    // A measured exit is displayed even after an extrapolated one was emitted.
    if (event.type === 'exited' || (isNew && isEndEvent(event)))
      outcome = { event, sinceMs: timeMs };
  }
  return { state: { ...state, eventLog, outcome }, events };
}
