import { ENGINE_CONFIG } from '../config';
import { calculateDurationS } from '../figures/units';
import type { Fix } from '../fixes/fix';
import type { FixStep } from '../fixes/fix-filter';
import { getTravelSpeedMps, isAboveEntrySpeed } from '../fixes/motion';
import { calculateDeviationDeg } from '../geometry/planar';
import type { Carriageway, Run } from './run.types';

const { carriagewayTimeoutS, meanHeadingDistanceM } = ENGINE_CONFIG.upcoming;

export const UNKNOWN_CARRIAGEWAY: Carriageway = { lastDriven: null, bendDeg: 0 };

export function updateCarriageway(
  { lastDriven, bendDeg }: Carriageway,
  run: Run | null,
  { previousFix, fix }: FixStep,
): Carriageway {
  const travelledM = getTravelSpeedMps(fix) * calculateDurationS(previousFix.timeMs, fix.timeMs);
  const turnDeg = calculateDeviationDeg(previousFix.headingDeg, fix.headingDeg ?? 0);
  return {
    lastDriven: updateLastDriven(lastDriven, run, fix),
    bendDeg: (bendDeg + turnDeg) * Math.exp(-travelledM / meanHeadingDistanceM),
  };
}

/** A vehicle that leaves the route or slows down, as at a toll gate, may change carriageway. */
function updateLastDriven(
  lastDriven: Carriageway['lastDriven'],
  run: Run | null,
  fix: Fix,
): Carriageway['lastDriven'] {
  if (!isAboveEntrySpeed(fix)) return null;
  if (run && run.state !== 'pending') {
    return run.offRouteSinceMs === null
      ? { section: run.geometry.section, timeMs: fix.timeMs }
      : null;
  }
  const ageS = lastDriven ? calculateDurationS(lastDriven.timeMs, fix.timeMs) : 0;
  return ageS <= carriagewayTimeoutS ? lastDriven : null;
}
