import { ENGINE_CONFIG } from '../config';
import { calculateDurationS, convertKmhToMps } from '../figures/units';
import { measureDisplacement } from '../geometry/planar';
import type { Fix } from './fix';

const { windowS, minDisplacementM, standstillSpeedMps } = ENGINE_CONFIG.motion;
const MIN_ENTRY_SPEED_MPS = convertKmhToMps(ENGINE_CONFIG.run.minEntrySpeedKmh);

export function isAboveEntrySpeed(fix: Fix): boolean {
  return (fix.speedMps ?? 0) > MIN_ENTRY_SPEED_MPS;
}

/** Returns the speed at which distance advances: 0 when it is unknown or only receiver noise. */
export function getTravelSpeedMps({ speedMps }: Fix): number {
  return speedMps !== null && speedMps >= standstillSpeedMps ? speedMps : 0;
}

/** Fills in the speed and heading that `fix` does not report, from its displacement. */
export function deriveMotion(fix: Fix, baselineFix: Fix, lastFix: Fix | undefined): Fix {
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
