import { ENGINE_CONFIG } from '../config';
import type { EngineContext } from '../engine/engine.types';
import type { RunEvent } from '../engine/run-event.types';
import { createAbandonedEvent, createEnteredEvent, createExitedEvent } from '../events/run-events';
import { calculateDurationS } from '../figures/units';
import type { Fix } from '../fixes/fix';
import type { FixStep } from '../fixes/fix-filter';
import { isGap } from '../fixes/gps-gap';
import { PATH_START, type Projection } from '../geometry/projection';
import { advanceAnchor, createAnchor } from './anchor';
import { interpolateCrossingTimeMs } from './crossing-time';
import { findJoinedRun } from './join';
import { traceLegFromRoad, traceLegFromRun, type Leg } from './leg';
import { isDrivingAlongPath } from './route-match';
import type { Crossing, Run } from './run.types';

const { maxEntryAngleDeg, offRouteTimeoutS } = ENGINE_CONFIG.run;
const { radiusM } = ENGINE_CONFIG.gantry;

interface RunUpdate {
  run: Run | null;
  events: RunEvent[];
}

/** Applies an accepted fix to the run, or to the road outside the sections if `run` is `null`. */
export function advanceRun(run: Run | null, step: FixStep, context: EngineContext): RunUpdate {
  if (!run) {
    const leg = traceLegFromRoad(step, context.index);
    if (leg) return applyLeg(null, leg, step.previousFix, step.fix, context);
    return { run: findJoinedRun(step.fix, context.index), events: [] };
  }
  const leg = traceLegFromRun(run, step, context.index);
  // A pending run can be in a service area beside the gantry, so its corridor is narrower.
  const isOutsideRadius =
    run.state === 'pending' && (leg?.projection?.distanceFromPathM ?? 0) > radiusM;
  return leg && !isOutsideRadius
    ? applyLeg(run, leg, run.anchor.fix, step.fix, context)
    : applyOffRouteFix(run, step, context);
}

function applyLeg(
  initialRun: Run | null,
  leg: Leg,
  from: Fix,
  fix: Fix,
  context: EngineContext,
): RunUpdate {
  const events: RunEvent[] = [];
  let run = initialRun;
  for (const { gantry, geometry, distanceM } of leg.gantries) {
    const timeMs = interpolateCrossingTimeMs(from, fix, distanceM, leg.lengthM);
    const crossing = { geometry, timeMs, isEstimated: isGap(from.timeMs, fix.timeMs) };
    if (gantry === 'end' && run) events.push(...listExitEvents(run, crossing, context));
    run = gantry === 'start' ? createPendingRun(crossing, fix) : null;
  }
  if (!run || !leg.projection) return { run: null, events };

  const anchor = advanceAnchor(run.anchor, fix, leg.projection);
  const update = confirmEntry({ ...run, anchor, offRouteSinceMs: null }, leg.projection, context);
  return { run: update.run, events: [...events, ...update.events] };
}

function createPendingRun(entry: Crossing, fix: Fix): Run {
  const anchor = createAnchor({ ...fix, timeMs: entry.timeMs }, PATH_START);
  return { state: 'pending', geometry: entry.geometry, entry, anchor, offRouteSinceMs: null };
}

/** Starts a pending run once the vehicle drives along the path, timed from the crossing. */
function confirmEntry(run: Run, projection: Projection, context: EngineContext): RunUpdate {
  if (run.state !== 'pending') return { run, events: [] };
  if (isDrivingAlongPath(projection, run.anchor.fix, radiusM, maxEntryAngleDeg)) {
    return {
      run: { ...run, state: 'inSection' },
      events: [createEnteredEvent(run.entry, context)],
    };
  }
  // In a queue, position noise can cross the gantry before the vehicle does.
  return { run: projection.offsetM > 0 ? run : null, events: [] };
}

function listExitEvents(run: Run, exit: Crossing, context: EngineContext): RunEvent[] {
  if (run.state === 'inSection') return [createExitedEvent(run.entry, exit, context)];
  // A section that lies wholly within a gap has no fix that could confirm its entry.
  if (run.state === 'pending' && exit.isEstimated) {
    return [createEnteredEvent(run.entry, context), createExitedEvent(run.entry, exit, context)];
  }
  return [];
}

/** The run survives until the timeout, unless the vehicle enters another section first. */
function applyOffRouteFix(run: Run, step: FixStep, context: EngineContext): RunUpdate {
  const { timeMs } = step.fix;
  const offRouteSinceMs = run.offRouteSinceMs ?? timeMs;
  const next = advanceRun(null, step, context);
  const hasTimedOut = calculateDurationS(offRouteSinceMs, timeMs) >= offRouteTimeoutS;
  if (!hasTimedOut && next.events.length === 0) {
    return { run: { ...run, offRouteSinceMs }, events: [] };
  }
  const { section } = run.geometry;
  const isSameSection = next.events[0]?.section.id === section.id;
  if (run.state !== 'inSection' || isSameSection) return next;
  return { ...next, events: [createAbandonedEvent(section, 'offRoute', timeMs), ...next.events] };
}
