import { ENGINE_CONFIG } from '../config';
import type { EngineContext } from '../engine/engine.types';
import { createEnteredEvent, createExitedEvent } from '../events/run-events';
import type { Fix } from '../fixes/fix';
import { extrapolateArrivalTimeMs, extrapolateDistanceM, isGap } from '../fixes/gps-gap';
import { isAboveEntrySpeed } from '../fixes/motion';
import { isAlignedWithGantry } from '../geometry/gantry';
import type { SectionGeometry } from '../geometry/section-geometry';
import { createAnchor } from './anchor';
import type { Crossing, Run, Tracking } from './run.types';
import type { TrackingUpdate } from './tracking';
import { findUpcoming } from './upcoming';

/** Crosses the gantries that the vehicle reaches by `timeMs` at the speed of `lastFix`. */
export function extrapolateTracking(
  tracking: Tracking,
  lastFix: Fix,
  timeMs: number,
  context: EngineContext,
): TrackingUpdate {
  if (!isGap(lastFix.timeMs, timeMs)) return { tracking, events: [] };
  const travelledM = extrapolateDistanceM(lastFix, timeMs);
  const exit = extrapolateExit(tracking, lastFix, travelledM, context);
  const entry = extrapolateEntry(exit.tracking, lastFix, travelledM, context);
  return { tracking: entry.tracking, events: [...exit.events, ...entry.events] };
}

function extrapolateExit(
  tracking: Tracking,
  lastFix: Fix,
  travelledM: number,
  context: EngineContext,
): TrackingUpdate {
  const { run } = tracking;
  if (!run || run.offRouteSinceMs !== null) return { tracking, events: [] };
  const endM = run.geometry.pathLengthM - run.anchor.offsetM;
  // A fix shortly after the gantry gives a better average than extrapolation, so a run waits.
  const overrunM = run.state === 'inSection' ? ENGINE_CONFIG.gap.overrunM : 0;
  if (travelledM <= endM + overrunM) return { tracking, events: [] };

  const exit = createCrossing(run.geometry, lastFix, endM);
  const { end: pose, section: knownSection } = run.geometry;
  const next = findUpcoming({ pose, timeMs: lastFix.timeMs, knownSection, index: context.index });
  const upcoming = next && { ...next, distanceM: endM + next.distanceM };
  const isStale = endM / run.geometry.pathLengthM > ENGINE_CONFIG.gap.maxExtrapolatedFraction;
  return {
    tracking: { ...tracking, run: null, upcoming },
    events:
      run.state === 'inSection'
        ? [{ ...createExitedEvent(run.entry, exit, context), isStale }]
        : [],
  };
}

function extrapolateEntry(
  tracking: Tracking,
  lastFix: Fix,
  travelledM: number,
  context: EngineContext,
): TrackingUpdate {
  const { upcoming } = tracking;
  const isEntered =
    upcoming !== null &&
    travelledM >= upcoming.distanceM &&
    isAboveEntrySpeed(lastFix) &&
    isAlignedWithGantry(upcoming.geometry.start, upcoming.pose);
  if (!isEntered) return { tracking, events: [] };

  const { geometry, distanceM } = upcoming;
  const entry = createCrossing(geometry, lastFix, distanceM);
  const anchor = createAnchor(lastFix, { segmentIndex: 0, offsetM: -distanceM });
  const run: Run = { state: 'inSection', geometry, entry, anchor, offRouteSinceMs: null };
  return {
    tracking: { ...tracking, run, upcoming: null },
    events: [createEnteredEvent(entry, context)],
  };
}

function createCrossing(geometry: SectionGeometry, lastFix: Fix, distanceM: number): Crossing {
  const timeMs = Math.round(extrapolateArrivalTimeMs(lastFix, distanceM));
  return { geometry, timeMs, isEstimated: true };
}
