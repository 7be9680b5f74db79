import { ENGINE_CONFIG } from '../config';
import type { EndEvent } from '../events/event-log';
import { calculateEffectiveLimit } from '../figures/effective-limit';
import { measureProgress, measureRun } from '../figures/run-measurement';
import { getDisplayedTargetKmh, updateTarget } from '../figures/target';
import { calculateDurationS, convertMpsToKmh } from '../figures/units';
import { extrapolateDistanceM, getGpsStatus } from '../fixes/gps-gap';
import { getTravelSpeedMps, isAboveEntrySpeed } from '../fixes/motion';
import type { TimedRun } from '../runs/run.types';
import type { EngineContext, EngineState } from './engine.types';
import type { DriveSnapshot, RunFigures, UpcomingSection } from './snapshot.types';

type ReceiverFigures = Pick<DriveSnapshot, 'gpsStatus' | 'currentSpeedKmh'>;

/** A change of `context`, such as a lower limit, shows at once, with no further input. */
export function selectSnapshot(state: EngineState, context: EngineContext): DriveSnapshot {
  const receiver = selectReceiverFigures(state);
  const { run } = state.estimated;
  if (run?.state === 'inSection') {
    return { ...selectRunFigures(state, run, context), ...receiver, state: 'inSection' };
  }

  const outcome = selectOutcome(state);
  if (outcome?.type === 'abandoned') {
    return { ...receiver, state: 'abandoned', section: outcome.section, reason: outcome.reason };
  }
  const upcoming = selectUpcoming(state, context);
  if (outcome) return { ...receiver, state: 'exited', result: outcome.result, upcoming };
  if (run?.state === 'joined') {
    return { ...measureProgress(run, state.timeMs, context), ...receiver, state: 'joined' };
  }
  return upcoming && upcoming.distanceM <= ENGINE_CONFIG.upcoming.approachDistanceM
    ? { ...receiver, state: 'approaching', upcoming }
    : { ...receiver, state: 'idle', upcoming };
}

/** Returns the sum of the jumps of the receiver's clock that the engine has compensated. */
export function selectClockOffsetMs(state: EngineState): number {
  return state.filter.clockOffsetMs;
}

function selectReceiverFigures({ filter, timeMs }: EngineState): ReceiverFigures {
  const lastFix = filter.accepted?.lastFix;
  const gpsStatus = getGpsStatus(lastFix, timeMs);
  if (!lastFix || lastFix.speedMps === null || gpsStatus === 'lost') {
    return { gpsStatus, currentSpeedKmh: null };
  }
  return { gpsStatus, currentSpeedKmh: Math.round(convertMpsToKmh(getTravelSpeedMps(lastFix))) };
}

function selectRunFigures(state: EngineState, run: TimedRun, context: EngineContext): RunFigures {
  const measurement = measureRun(run, state.timeMs, context);
  const outcome = selectOutcome(state);
  // The outcome is this run's own when a fix has disproved its extrapolated exit.
  const hasPreviousResult =
    outcome?.type === 'exited' && outcome.section.id !== measurement.section.id;
  return {
    ...measurement,
    targetKmh: getDisplayedTargetKmh(updateTarget(state.target, measurement)),
    previousResult: hasPreviousResult ? outcome.result : null,
  };
}

function selectOutcome({ outcome, timeMs }: EngineState): EndEvent | null {
  if (!outcome) return null;
  // The age is negative when the receiver's clock was set back during an interruption.
  const ageS = Math.abs(calculateDurationS(outcome.sinceMs, timeMs));
  return ageS < ENGINE_CONFIG.display.outcomeDurationS ? outcome.event : null;
}

function selectUpcoming(state: EngineState, context: EngineContext): UpcomingSection | null {
  const { run, upcoming } = state.estimated;
  const lastFix = state.filter.accepted?.lastFix;
  if (!lastFix) return null;
  // In a queue past the start gantry, the section stays 0 m ahead until its run begins.
  const isQueued = run?.state === 'pending' && !isAboveEntrySpeed(lastFix);
  const section = (isQueued ? run : upcoming)?.geometry.section;
  if (!section) return null;
  const distanceM = (upcoming?.distanceM ?? 0) - extrapolateDistanceM(lastFix, state.timeMs);
  return {
    section,
    limit: calculateEffectiveLimit(section.limitKmh, context.profile),
    distanceM: Math.max(distanceM, 0),
  };
}
