import { ENGINE_CONFIG } from '../config';
import { calculateDurationS } from '../figures/units';
import { isAheadOfClock, isLateDelivery, measureClockJumpMs } from './clock-jump';
import { blendWithDeadReckoning } from './dead-reckoning';
import type { Fix } from './fix';
import {
  appendFix,
  calculateSequenceDurationS,
  appendRejectedFix,
  isContinuation,
  type FixSequence,
} from './fix-sequence';
import { isGap } from './gps-gap';
import { isPossibleStep } from './plausibility';
import { sanitizeFix } from './sanitize-fix';

const { secondFixTimeoutS, minAgreementS, positionJumpTimeoutS } = ENGINE_CONFIG.fix;

/** Its fixes are on the engine's clock, which stays continuous when the receiver's jumps. */
export interface FixFilter {
  /** The accepted fixes since the last gap or rejected fix. */
  accepted: FixSequence | null;
  /** The last accepted fix before that sequence. */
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
  /** True when the step spans a gap or a rejected fix. */
  isSequenceStart?: boolean;
  /** True when the step replaces the accepted sequence, which consisted of outliers. */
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
  const { accepted, rejected } = filter;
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
  const candidate = appendRejectedFix(rejected, lastFix, fix);
  if (isContinuation(lastFix, candidate, rejected) && !isAheadOfClock(lastFix, fix, timeMs)) {
    return acceptFix(filter, accepted, fix);
  }

  const clockJumpMs = measureClockJumpMs(lastFix, candidate.firstFix, timeMs);
  if (clockJumpMs === 0) return resolveContradiction(filter, accepted, candidate);
  if (calculateSequenceDurationS(candidate) < minAgreementS) {
    return { filter: { ...filter, rejected: candidate }, step: null };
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

function acceptFix(filter: FixFilter, sequence: FixSequence, fix: Fix): FilterUpdate {
  const previousFix = sequence.lastFix;
  const accepted = appendFix(sequence, blendWithDeadReckoning(previousFix, fix));
  const isSequenceStart = filter.rejected !== null || isGap(previousFix.timeMs, fix.timeMs);
  const changes = isSequenceStart
    ? { accepted: { ...accepted, firstFix: accepted.lastFix }, checkpointFix: previousFix }
    : { accepted };
  return {
    filter: { ...filter, ...changes, rejected: null },
    step: { previousFix, fix: accepted.lastFix, isSequenceStart },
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
  const { checkpointFix } = filter;
  const isSupported = checkpointFix
    ? isContinuation(checkpointFix, appendFix(null, firstFix), null)
    : durationS >= minAgreementS;
  return isSupported && durationS > calculateSequenceDurationS(accepted)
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
