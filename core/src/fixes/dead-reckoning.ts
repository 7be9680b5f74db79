import { ENGINE_CONFIG } from '../config';
import { calculateDurationS } from '../figures/units';
import { calculateDeviationDeg, measureDisplacement, translatePosition } from '../geometry/planar';
import type { Fix, Position } from './fix';

/** Returns the position at the time of `fix`, from `lastFix` and their mean speed and heading. */
function predictPosition(lastFix: Fix, fix: Fix): Position {
  const lastSpeedMps = lastFix.speedMps ?? 0;
  const meanSpeedMps = (lastSpeedMps + (fix.speedMps ?? lastSpeedMps)) / 2;
  const headingDeg = fix.headingDeg ?? lastFix.headingDeg ?? 0;
  return translatePosition(lastFix, {
    distanceM: meanSpeedMps * calculateDurationS(lastFix.timeMs, fix.timeMs),
    bearingDeg: headingDeg + calculateDeviationDeg(lastFix.headingDeg, headingDeg) / 2,
  });
}

export function measureDeadReckoningOffsetM(lastFix: Fix, fix: Fix): number {
  return measureDisplacement(predictPosition(lastFix, fix), fix).distanceM;
}

/**
 * Accuracy degrades within seconds at a tunnel's entrance, and the last of those fixes positions
 * the whole gap. A fix that is less accurate than dead reckoning from `lastFix` is therefore
 * averaged with it, each weighted by its inverse variance. Any other fix is returned unchanged.
 */
export function blendWithDeadReckoning(lastFix: Fix, fix: Fix): Fix {
  if (lastFix.speedMps === null || lastFix.accuracyM === null) return fix;
  if (fix.speedMps === null || fix.headingDeg === null || fix.accuracyM === null) return fix;
  const durationS = calculateDurationS(lastFix.timeMs, fix.timeMs);
  const accuracyM = lastFix.accuracyM + ENGINE_CONFIG.motion.deadReckoningErrorMps * durationS;
  if (fix.accuracyM <= accuracyM) return fix;

  const predicted = predictPosition(lastFix, fix);
  const fixWeight = accuracyM ** 2 / (accuracyM ** 2 + fix.accuracyM ** 2);
  return {
    ...fix,
    lat: predicted.lat + fixWeight * (fix.lat - predicted.lat),
    lon: predicted.lon + fixWeight * (fix.lon - predicted.lon),
    accuracyM,
  };
}
