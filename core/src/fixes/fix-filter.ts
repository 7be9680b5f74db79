import { ENGINE_CONFIG } from '../config';
import { calculateDurationS } from '../figures/units';
import { isAheadOfClock, isLateDelivery, measureClockJumpMs } from './clock-jump';
import { blendWithDeadReckoning } from './dead-reckoning';
import type { Fix } from './fix';
import { appendFix, calculateSequenceDurationS, type FixSequence } from './fix-sequence';
import { isGap } from './gps-gap';
import { isFartherThanExpected, isPlausibleStep, isPossibleStep } from './plausibility';
import { sanitizeFix } from './sanitize-fix';

const { secondFixTimeoutS, clockJumpTimeoutS, positionJumpTimeoutS } = ENGINE_CONFIG.fix;

/** Its fixes are on the engine's clock, which stays continuous when the receiver's jumps. */
export interface FixFilter {
  /** The accepted fixes since the last gap. */
  accepted: FixSequence | null;
  /** The last accepted fix before that gap. */
  checkpointFix: Fix | null;
  /** The latest fixes, if they contradict `accepted`. */
  rejected: FixSequence | null;
  /** The receiver's clock minus the engine's. */
  clockOffsetMs: number;
}

/** Two consecutive accepted fixes. For a first fix, both are the same. */
export interface FixStep {
  previousFix: Fix;
  fix: Fix;
  /** True when the step replaces the fixes accepted since the last gap, which were outliers. */
  isRollback?: boolean;
  /** The first fix after a position jump that the step spans. */
  jumpFix?: Fix;
}

interface FilterUpdate {
  filter: FixFilter;
  /** `null` unless the fix was accepted. */
  step: FixStep | null;
}

export const INITIAL_FIX_FILTER: FixFilter = {
  accepted: null,
  checkpointFix: null,
  rejected: null,
  clockOffsetMs: 0,
};

/** True until a second fix has been accepted. The first can be a cached one, or an outlier. */
export function isAwaitingSecondFix({ accepted, checkpointFix }: FixFilter): boolean {
  return checkpointFix === null && accepted?.firstFix === accepted?.lastFix;
}

/** `timeMs` is the engine's time. */
export function filterFix(filter: FixFilter, rawFix: Fix, timeMs: number): FilterUpdate {
  const fix = sanitizeFix({ ...rawFix, timeMs: rawFix.timeMs - filter.clockOffsetMs });
  const { accepted } = filter;
  if (!fix || (accepted && isLateDelivery(accepted.lastFix, fix))) return { filter, step: null };
  if (!accepted) return replaceAccepted(filter, appendFix(null, fix));

  const { lastFix } = accepted;
  if (isAwaitingSecondFix(filter)) {
    if (!isPossibleStep(lastFix, fix)) return replaceAccepted(filter, appendFix(null, fix));
    // The checkpoint limits this to one replacement, so that a sparse trace can still start.
    if (calculateDurationS(lastFix.timeMs, fix.timeMs) > secondFixTimeoutS) {
      return replaceAccepted({ ...filter, checkpointFix: fix }, appendFix(null, fix));
    }
  }
  const rejected = appendRejectedFix(filter.rejected, fix);
  const isAcceptable = isGap(lastFix.timeMs, fix.timeMs)
    ? isAcceptableAfterGap(lastFix, rejected, filter.rejected)
    : isPlausibleStep(lastFix, fix);
  if (isAcceptable && !isAheadOfClock(lastFix, fix, timeMs))
    return acceptFix(filter, accepted, fix);

  const clockJumpMs = measureClockJumpMs(lastFix, rejected.firstFix, timeMs);
  if (clockJumpMs === 0) return resolveContradiction(filter, accepted, rejected);
  if (calculateSequenceDurationS(rejected) < clockJumpTimeoutS) {
    return { filter: { ...filter, rejected }, step: null };
  }
  const clockOffsetMs = filter.clockOffsetMs + clockJumpMs;
  return filterFix({ ...filter, rejected: null, clockOffsetMs }, rawFix, timeMs);
}

/** True when `tickTimeMs` continues from a rejected fix whose timestamp is in the future. */
export function isSuspectTick(filter: FixFilter, tickTimeMs: number, timeMs: number): boolean {
  const { accepted, rejected } = filter;
  if (!accepted || !rejected || tickTimeMs < rejected.firstFix.timeMs) return false;
  return isAheadOfClock(accepted.lastFix, rejected.firstFix, timeMs);
}

function appendRejectedFix(rejected: FixSequence | null, fix: Fix): FixSequence {
  return appendFix(rejected && isPlausibleStep(rejected.lastFix, fix) ? rejected : null, fix);
}

/** `candidate` ends with the new fix, and `rejected` with the rejected fix before it. */
function isAcceptableAfterGap(
  lastFix: Fix,
  candidate: FixSequence,
  rejected: FixSequence | null,
): boolean {
  const { firstFix, lastFix: fix } = candidate;
  // A sequence that began with no gap was rejected as implausible, and is the cause of the gap.
  if (!isGap(lastFix.timeMs, firstFix.timeMs) || !isPossibleStep(lastFix, firstFix)) return false;
  // An outlier far ahead would end the run, so such a fix needs a second one.
  return (
    !isFartherThanExpected(lastFix, fix) ||
    (rejected !== null && isPossibleStep(rejected.lastFix, fix))
  );
}

function acceptFix(filter: FixFilter, sequence: FixSequence, fix: Fix): FilterUpdate {
  const previousFix = sequence.lastFix;
  const accepted = appendFix(sequence, blendWithDeadReckoning(previousFix, fix));
  const changes = isGap(previousFix.timeMs, fix.timeMs)
    ? { accepted: { ...accepted, firstFix: accepted.lastFix }, checkpointFix: previousFix }
    : { accepted };
  return {
    filter: { ...filter, ...changes, rejected: null },
    step: { previousFix, fix: accepted.lastFix },
  };
}

/** Accepts `rejected` once it has lasted longer than `accepted`, or for `positionJumpTimeoutS`. */
function resolveContradiction(
  filter: FixFilter,
  accepted: FixSequence,
  rejected: FixSequence,
): FilterUpdate {
  const { firstFix, lastFix: fix } = rejected;
  const durationS = calculateSequenceDurationS(rejected);
  if (durationS >= positionJumpTimeoutS) {
    return {
      filter: { ...filter, accepted: rejected, rejected: null },
      step: { previousFix: accepted.lastFix, fix, jumpFix: firstFix },
    };
  }
  const isReachable = filter.checkpointFix === null || isPossibleStep(filter.checkpointFix, fix);
  return isReachable && durationS > calculateSequenceDurationS(accepted)
    ? replaceAccepted(filter, rejected)
    : { filter: { ...filter, rejected }, step: null };
}

function replaceAccepted(filter: FixFilter, accepted: FixSequence): FilterUpdate {
  const previousFix = filter.checkpointFix ?? accepted.firstFix;
  return {
    filter: { ...filter, accepted, rejected: null },
    step: { previousFix, fix: accepted.lastFix, isRollback: true },
  };
}
