import { ENGINE_CONFIG } from '../config';
import type { EngineContext } from '../engine/engine.types';
import type { RunEvent } from '../engine/run-event.types';
import { calculateDurationS } from '../figures/units';
import type { Fix } from '../fixes/fix';
import { isAboveEntrySpeed } from '../fixes/motion';
import type { FixStep } from './leg';
import { advanceRun } from './run';
import type { Run, Tracking } from './run.types';
import { updateUpcoming } from './upcoming';

export interface TrackingUpdate {
  tracking: Tracking;
  events: RunEvent[];
}

/**
 * Applies an accepted fix to `confirmed`, the tracking at the previous fix, so that measured
 * crossings replace those that were extrapolated into `estimated` since then.
 */
export function resolveTracking(
  confirmed: Tracking,
  estimated: Tracking,
  step: FixStep,
  context: EngineContext,
): TrackingUpdate {
  const update = advanceTracking(confirmed, step, context);
  if (!estimated.run || estimated.run === confirmed.run) return update;

  // A fix that is neither before nor in an extrapolated run can be an outlier at a tunnel's exit,
  // so that run gets the off-route timeout like any other.
  const { run, upcoming } = update.tracking;
  const isUnexplained =
    run === null &&
    update.events.length === 0 &&
    upcoming?.geometry.section.id !== confirmed.upcoming?.geometry.section.id;
  return isUnexplained && !confirmed.run ? advanceTracking(estimated, step, context) : update;
}

function advanceTracking(
  tracking: Tracking,
  step: FixStep,
  context: EngineContext,
): TrackingUpdate {
  const { run, events } = advanceRun(tracking.run, step, context);
  const lastDriven = updateLastDriven(tracking.lastDriven, run, step.fix);
  const upcoming = run
    ? null
    : updateUpcoming(tracking.upcoming, step.fix, lastDriven?.section ?? null, context.index);
  return { tracking: { run, upcoming, lastDriven }, events };
}

/** A vehicle that leaves the route or slows down, as at a toll gate, may change carriageway. */
function updateLastDriven(
  lastDriven: Tracking['lastDriven'],
  run: Run | null,
  fix: Fix,
): Tracking['lastDriven'] {
  if (!isAboveEntrySpeed(fix)) return null;
  if (run && run.state !== 'pending') {
    return run.offRouteSinceMs === null
      ? { section: run.geometry.section, timeMs: fix.timeMs }
      : null;
  }
  const ageS = lastDriven ? calculateDurationS(lastDriven.timeMs, fix.timeMs) : 0;
  return ageS <= ENGINE_CONFIG.upcoming.carriagewayTimeoutS ? lastDriven : null;
}
