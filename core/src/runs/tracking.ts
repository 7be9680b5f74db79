import { ENGINE_CONFIG } from '../config';
import type { EngineContext } from '../engine/engine.types';
import type { RunEvent } from '../engine/run-event.types';
import { calculateDurationS, convertMpsToKmh } from '../figures/units';
import { measureDeadReckoningOffsetM } from '../fixes/dead-reckoning';
import type { Fix } from '../fixes/fix';
import type { FixStep } from '../fixes/fix-filter';
import { UNKNOWN_CARRIAGEWAY, updateCarriageway } from './carriageway';
import { advanceRun } from './run';
import type { Run, Tracking, TrackingHistory, Upcoming } from './run.types';
import { updateUpcoming } from './upcoming';

export const INITIAL_TRACKING: Tracking = {
  run: null,
  upcoming: null,
  carriageway: UNKNOWN_CARRIAGEWAY,
};

export interface TrackingUpdate {
  tracking: Tracking;
  events: RunEvent[];
}

/**
 * Applies an accepted fix to the tracking at the previous fix, so that measured
 * crossings replace those that were extrapolated since then.
 */
export function resolveTracking(
  history: TrackingHistory,
  step: FixStep,
  context: EngineContext,
): TrackingUpdate {
  const { estimated } = history;
  const confirmed = step.isRollback ? history.checkpoint : history.confirmed;
  if (step.jumpFix) return applyPositionJump(confirmed, step, step.jumpFix, context);
  const update = advanceTracking(confirmed, step, context);
  const approached = confirmed.upcoming?.geometry;
  if (step.isRollback || !approached || approached !== estimated.run?.geometry) return update;

  // A fix that is neither before nor in an extrapolated run can be an outlier at a tunnel's exit,
  // so that run gets the off-route timeout like any other.
  const { run, upcoming } = update.tracking;
  const isOffRoute =
    run === null &&
    update.events.length === 0 &&
    upcoming?.geometry.section.id !== approached.section.id;
  return isOffRoute ? advanceTracking(estimated, step, context) : update;
}

/** The positions on one side of a jump are wrong, so tracking restarts unless the error is small. */
function applyPositionJump(
  tracking: Tracking,
  step: FixStep,
  jumpFix: Fix,
  context: EngineContext,
): TrackingUpdate {
  const { run } = tracking;
  const jumpM = measureDeadReckoningOffsetM(step.previousFix, jumpFix);
  if (run && isTolerableJump(run, jumpM, step.fix.timeMs)) {
    // If the fix is off the route, the vehicle has been off it since the jump.
    const offRouteRun = { ...run, offRouteSinceMs: jumpFix.timeMs };
    return advanceTracking({ ...tracking, run: offRouteRun }, step, context);
  }
  return advanceTracking(INITIAL_TRACKING, { ...step, previousFix: jumpFix }, context);
}

function isTolerableJump(run: Run, jumpM: number, timeMs: number): boolean {
  if (jumpM <= ENGINE_CONFIG.run.offRouteDistanceM) return true;
  if (run.state === 'joined') return false;
  const averageJumpKmh = convertMpsToKmh(jumpM / calculateDurationS(run.entry.timeMs, timeMs));
  return averageJumpKmh <= ENGINE_CONFIG.run.maxAverageJumpKmh;
}

function advanceTracking(
  tracking: Tracking,
  step: FixStep,
  context: EngineContext,
): TrackingUpdate {
  const { run, events } = advanceRun(tracking.run, step, context);
  const carriageway = updateCarriageway(tracking.carriageway, run, step);
  const upcoming = run
    ? null
    : updateUpcoming(getApproachedSection(tracking), step.fix, carriageway, context.index);
  return { tracking: { run, upcoming, carriageway }, events };
}

/** A pending run that position noise has cancelled leaves its section ahead of the vehicle. */
function getApproachedSection({ run, upcoming }: Tracking): Upcoming | null {
  if (run?.state !== 'pending') return upcoming;
  const { fix } = run.anchor;
  return { geometry: run.geometry, pose: fix, distanceM: 0, lastAheadTimeMs: fix.timeMs };
}
