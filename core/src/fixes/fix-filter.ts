import { ENGINE_CONFIG } from '../config';
import { isAheadOfClock, isLateDelivery, measureClockJumpMs } from './clock-jump';
import { blendWithDeadReckoning } from './dead-reckoning';
import type { Fix } from './fix';
import { appendRecentFix } from './motion';
import { isPlausibleStep, isPossibleStep } from './plausibility';
import { sanitizeFix } from './sanitize-fix';

/** Its fixes are on the engine's clock, which stays continuous when the receiver's jumps. */
export interface FixFilter {
  /** The accepted fixes of the last few seconds, oldest first. */
  recentFixes: readonly Fix[];
  /** The accepted fix before the last one, or `null` while there is only a first fix. */
  previousFix: Fix | null;
  /** Consecutive rejected fixes that agree with each other. */
  rejectedFixes: readonly Fix[];
  /** The receiver's clock minus the engine's. */
  clockOffsetMs: number;
}

export const INITIAL_FIX_FILTER: FixFilter = {
  recentFixes: [],
  previousFix: null,
  rejectedFixes: [],
  clockOffsetMs: 0,
};

export function getLastFix(filter: FixFilter): Fix | undefined {
  return filter.recentFixes.at(-1);
}

/** The filter's last fix changes only if `rawFix` is accepted. `timeMs` is the engine's time. */
export function filterFix(filter: FixFilter, rawFix: Fix, timeMs: number): FixFilter {
  const fix = sanitizeFix(shiftFixTime(rawFix, -filter.clockOffsetMs));
  if (!fix) return filter;
  const lastFix = getLastFix(filter);
  if (!lastFix) return acceptFix(filter, fix);
  if (isLateDelivery(lastFix, fix)) return filter;

  // A first fix has no support from other fixes, so one that contradicts it replaces it.
  if (!filter.previousFix) {
    return acceptFix(isPossibleStep(lastFix, fix) ? filter : { ...filter, recentFixes: [] }, fix);
  }
  return isPlausibleStep(lastFix, fix) && !isAheadOfClock(lastFix, fix, timeMs)
    ? acceptFix(filter, blendWithDeadReckoning(lastFix, fix))
    : rejectFix(filter, lastFix, fix, timeMs);
}

/** True when `tickTimeMs` continues from a rejected fix whose timestamp is in the future. */
export function isSuspectTick(filter: FixFilter, tickTimeMs: number, timeMs: number): boolean {
  const lastFix = getLastFix(filter);
  const rejectedFix = filter.rejectedFixes[0];
  if (!lastFix || !rejectedFix) return false;
  return tickTimeMs >= rejectedFix.timeMs && isAheadOfClock(lastFix, rejectedFix, timeMs);
}

function acceptFix(filter: FixFilter, fix: Fix): FixFilter {
  return {
    recentFixes: appendRecentFix(filter.recentFixes, fix),
    previousFix: getLastFix(filter) ?? null,
    rejectedFixes: [],
    clockOffsetMs: filter.clockOffsetMs,
  };
}

/** Once enough rejected fixes agree, the position or the clock did jump, and they are accepted. */
function rejectFix(filter: FixFilter, lastFix: Fix, fix: Fix, timeMs: number): FixFilter {
  const lastRejectedFix = filter.rejectedFixes.at(-1);
  const isConsistent = lastRejectedFix !== undefined && isPossibleStep(lastRejectedFix, fix);
  const rejectedFixes = isConsistent ? [...filter.rejectedFixes, fix] : [fix];
  if (rejectedFixes.length < ENGINE_CONFIG.fix.recoveryFixCount) {
    return { ...filter, rejectedFixes };
  }

  const jumpMs = measureClockJumpMs(lastFix, rejectedFixes[0] ?? fix, timeMs);
  return {
    recentFixes: rejectedFixes
      .map((rejectedFix) => shiftFixTime(rejectedFix, -jumpMs))
      .reduce<Fix[]>(appendRecentFix, []),
    previousFix: lastFix,
    rejectedFixes: [],
    clockOffsetMs: filter.clockOffsetMs + jumpMs,
  };
}

function shiftFixTime(fix: Fix, shiftMs: number): Fix {
  return { ...fix, timeMs: fix.timeMs + shiftMs };
}
