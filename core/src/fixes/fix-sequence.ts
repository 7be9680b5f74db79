import { ENGINE_CONFIG } from '../config';
import { calculateDurationS } from '../figures/units';
import type { Fix } from './fix';
import { deriveMotion } from './motion';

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
