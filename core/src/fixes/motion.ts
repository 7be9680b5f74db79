import { ENGINE_CONFIG } from '../config';
import { calculateDurationS, convertKmhToMps } from '../figures/units';
import { measureDisplacement } from '../geometry/planar';
import type { Fix } from './fix';

const { windowS, minDisplacementM, standstillSpeedMps } = ENGINE_CONFIG.motion;
const MIN_ENTRY_SPEED_MPS = convertKmhToMps(ENGINE_CONFIG.run.minEntrySpeedKmh);

/**
 * Appends `fix` to the recent fixes, deriving its speed and heading from them where the receiver
 * reports none, and removes the fixes that have left the window.
 */
export function appendRecentFix(recentFixes: readonly Fix[], fix: Fix): Fix[] {
  const windowFixes = recentFixes.filter(
    ({ timeMs }) => calculateDurationS(timeMs, fix.timeMs) <= windowS,
  );
  const lastFix = recentFixes.at(-1);
  return [...windowFixes, deriveMotion(fix, windowFixes[0] ?? lastFix ?? fix, lastFix)];
}

export function isAboveEntrySpeed(fix: Fix): boolean {
  return (fix.speedMps ?? 0) > MIN_ENTRY_SPEED_MPS;
}

/** Returns the speed at which distance advances: 0 when it is unknown or only receiver noise. */
export function getTravelSpeedMps({ speedMps }: Fix): number {
  return speedMps !== null && speedMps >= standstillSpeedMps ? speedMps : 0;
}

function deriveMotion(fix: Fix, baselineFix: Fix, lastFix: Fix | undefined): Fix {
  const { distanceM, bearingDeg } = measureDisplacement(baselineFix, fix);
  const durationS = calculateDurationS(baselineFix.timeMs, fix.timeMs);
  const hasMoved = distanceM >= minDisplacementM;
  const derivedSpeedMps = hasMoved || durationS >= windowS / 2 ? distanceM / durationS : null;
  const speedMps = fix.speedMps ?? derivedSpeedMps ?? lastFix?.speedMps ?? null;

  // A heading reported at a standstill is arbitrary, so the last one is kept.
  const isStationary = speedMps !== null && speedMps < standstillSpeedMps;
  const reportedHeadingDeg = isStationary ? null : fix.headingDeg;
  const derivedHeadingDeg = hasMoved ? bearingDeg : null;
  const headingDeg = reportedHeadingDeg ?? derivedHeadingDeg ?? lastFix?.headingDeg ?? null;
  return { ...fix, speedMps, headingDeg };
}
