import { ENGINE_CONFIG } from '../config';
import type { EngineContext } from '../engine/engine.types';
import type { RunFigures, SectionProgress } from '../engine/snapshot.types';
import {
  extrapolateArrivalTimeMs,
  extrapolateDistanceM,
  limitExtrapolationTimeMs,
} from '../fixes/gps-gap';
import { clampValue } from '../geometry/clamp';
import type { Run, TimedRun } from '../runs/run.types';
import { calculateAverage } from './average';
import { calculateEffectiveLimit } from './effective-limit';
import { calculateDurationS } from './units';

export type RunMeasurement = Omit<RunFigures, 'targetKmh' | 'previousResult'>;

export function measureProgress(run: Run, timeMs: number, context: EngineContext): SectionProgress {
  const { section, pathLengthM } = run.geometry;
  const { fix, smoothedOffsetM } = run.anchor;
  const offsetM = smoothedOffsetM + extrapolateDistanceM(fix, limitFigureTimeMs(run, timeMs));
  const progress = clampValue(offsetM / pathLengthM, 0, 1);
  return {
    section,
    limit: calculateEffectiveLimit(section.limitKmh, context.profile),
    remainingM: section.lengthM * (1 - progress),
    progress,
  };
}

export function measureRun(run: TimedRun, timeMs: number, context: EngineContext): RunMeasurement {
  const { section, limit, remainingM, progress } = measureProgress(run, timeMs, context);
  const elapsedS = Math.max(
    calculateDurationS(run.entry.timeMs, limitFigureTimeMs(run, timeMs)),
    0,
  );
  const average =
    elapsedS >= ENGINE_CONFIG.display.averageDelayS
      ? calculateAverage(section.lengthM * progress, elapsedS, limit.limitKmh, context.marginKmh)
      : null;
  return { section, limit, remainingM, progress, elapsedS, average };
}

/**
 * Time stops wherever distance does, so that the average does not fall: off the route, at the
 * extrapolation limit, and at the end gantry.
 */
function limitFigureTimeMs({ geometry, anchor, offRouteSinceMs }: Run, timeMs: number): number {
  if (offRouteSinceMs !== null) return anchor.fix.timeMs;
  const remainingPathM = Math.max(geometry.pathLengthM - anchor.smoothedOffsetM, 0);
  return Math.min(
    limitExtrapolationTimeMs(anchor.fix, timeMs),
    extrapolateArrivalTimeMs(anchor.fix, remainingPathM),
  );
}
