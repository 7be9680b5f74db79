import { ENGINE_CONFIG } from '../config';
import type { EngineContext } from '../engine/engine.types';
import type { RunEvent } from '../engine/run-event.types';
import { calculateDurationS } from '../figures/units';
import type { Fix } from '../fixes/fix';
import { isAlignedWithGantry } from '../geometry/gantry';
import { UNKNOWN_CARRIAGEWAY, updateCarriageway } from './carriageway';
import type { FixStep } from './leg';
import { advanceRun, type RunUpdate } from './run';
import type { Tracking, Upcoming } from './run.types';
import { updateUpcoming } from './upcoming';

const { finalApproachM, finalApproachTimeoutS } = ENGINE_CONFIG.run;

export const INITIAL_TRACKING: Tracking = {
  run: null,
  upcoming: null,
  carriageway: UNKNOWN_CARRIAGEWAY,
  approachFix: null,
};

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
  if (confirmed.run || !estimated.run) return update;

  // A fix that is neither before nor in an extrapolated run can be an outlier at a tunnel's exit,
  // so that run gets the off-route timeout like any other.
  const { run, upcoming } = update.tracking;
  const isUnexplained =
    run === null &&
    update.events.length === 0 &&
    upcoming?.geometry.section.id !== confirmed.upcoming?.geometry.section.id;
  return isUnexplained ? advanceTracking(estimated, step, context) : update;
}

function advanceTracking(
  tracking: Tracking,
  step: FixStep,
  context: EngineContext,
): TrackingUpdate {
  const { run, events } = tracking.run
    ? advanceRun(tracking.run, step, context)
    : startRun(tracking.approachFix, step, context);
  const carriageway = updateCarriageway(tracking.carriageway, run, step);
  const upcoming = run
    ? null
    : updateUpcoming(getApproachedSection(tracking), step.fix, carriageway, context.index);
  const approachFix = upcoming && isFinalApproach(upcoming) ? step.fix : tracking.approachFix;
  return { tracking: { run, upcoming, carriageway, approachFix }, events };
}

/** Position error can lead the fixes around a gantry, so a join is retraced from the approach. */
function startRun(approachFix: Fix | null, step: FixStep, context: EngineContext): RunUpdate {
  const update = advanceRun(null, step, context);
  if (update.run?.state !== 'joined' || !approachFix) return update;
  const isRecent = calculateDurationS(approachFix.timeMs, step.fix.timeMs) <= finalApproachTimeoutS;
  return isRecent ? advanceRun(null, { ...step, previousFix: approachFix }, context) : update;
}

function isFinalApproach({ geometry, pose, distanceM }: Upcoming): boolean {
  return distanceM <= finalApproachM && isAlignedWithGantry(geometry.start, pose);
}

/** A pending run that position noise has undone leaves its section ahead of the vehicle. */
function getApproachedSection({ run, upcoming }: Tracking): Upcoming | null {
  if (run?.state !== 'pending') return upcoming;
  const { fix } = run.anchor;
  return { geometry: run.geometry, pose: fix, distanceM: 0, lastAheadTimeMs: fix.timeMs };
}
