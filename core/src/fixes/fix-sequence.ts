import { ENGINE_CONFIG } from '../config';
import { calculateDurationS } from '../figures/units';
import type { Fix } from './fix';
import { isGap } from './gps-gap';
import { deriveMotion } from './motion';
import {
  isFartherThanExpected,
  isMarginalStep,
  isPlausibleStep,
  isPossibleStep,
} from './plausibility';

/** Consecutive fixes, each a plausible step from the one before it. */
export interface FixSequence {
  firstFix: Fix;
  lastFix: Fix;
  /** The fixes of the last few seconds, oldest first. */
  recentFixes: readonly Fix[];
}

/** Appends `fix` with its derived speed and heading. A `sequence` of `null` starts a new one. */
export function appendFix(sequence: FixSequence | null, fix: Fix): FixSequence {
  const windowFixes = (sequence?.recentFixes ?? []).filter(
    ({ timeMs }) => calculateDurationS(timeMs, fix.timeMs) <= ENGINE_CONFIG.motion.windowS,
  );
  const lastFix = deriveMotion(fix, windowFixes[0] ?? sequence?.lastFix ?? fix, sequence?.lastFix);
  return {
    firstFix: sequence?.firstFix ?? lastFix,
    lastFix,
    recentFixes: [...windowFixes, lastFix],
  };
}

export function calculateSequenceDurationS({ firstFix, lastFix }: FixSequence): number {
  return calculateDurationS(firstFix.timeMs, lastFix.timeMs);
}

/** Appends `fix` if it agrees with `rejected`, whose velocity defaults to that of `acceptedFix`. */
export function appendRejectedFix(
  rejected: FixSequence | null,
  acceptedFix: Fix,
  fix: Fix,
): FixSequence {
  const from = rejected && deriveMotion(rejected.lastFix, rejected.lastFix, acceptedFix);
  return appendFix(from && isPlausibleStep(from, fix) ? rejected : null, fix);
}

/** True when the last fix of `candidate` can follow `lastFix`. `rejected` precedes that fix. */
export function isContinuation(
  lastFix: Fix,
  candidate: FixSequence,
  rejected: FixSequence | null,
): boolean {
  const { firstFix, lastFix: fix } = candidate;
  if (!isGap(lastFix.timeMs, fix.timeMs)) return isPlausibleStep(lastFix, fix);
  // A gap that consists of the candidate's own rejected fixes explains only a marginal offset.
  if (!isGap(lastFix.timeMs, firstFix.timeMs)) return isMarginalStep(lastFix, firstFix);
  if (!isPossibleStep(lastFix, firstFix)) return false;
  // A fix far ahead, or among outliers, needs a second one that agrees with it.
  return rejected ? isPossibleStep(rejected.lastFix, fix) : !isFartherThanExpected(lastFix, fix);
}
