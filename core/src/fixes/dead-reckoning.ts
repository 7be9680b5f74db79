import { ENGINE_CONFIG } from '../config';
import { calculateDurationS } from '../figures/units';
import { calculateDeviationDeg, translatePosition } from '../geometry/planar';
import type { Fix } from './fix';

/**
 * Accuracy collapses within seconds at a tunnel's entrance, and the last of those fixes positions
 * the whole gap. A fix that is less accurate than dead reckoning from `lastFix` is therefore
 * averaged with it, each weighted by its inverse variance. Any other fix is returned unchanged.
 */
export function blendWithDeadReckoning(lastFix: Fix, fix: Fix): Fix {
  if (lastFix.speedMps === null || lastFix.accuracyM === null) return fix;
  if (fix.speedMps === null || fix.headingDeg === null || fix.accuracyM === null) return fix;
  const durationS = calculateDurationS(lastFix.timeMs, fix.timeMs);
  const accuracyM = lastFix.accuracyM + ENGINE_CONFIG.motion.deadReckoningErrorMps * durationS;
  if (fix.accuracyM <= accuracyM) return fix;

  const predicted = translatePosition(lastFix, {
    distanceM: ((lastFix.speedMps + fix.speedMps) / 2) * durationS,
    bearingDeg: fix.headingDeg + calculateDeviationDeg(lastFix.headingDeg, fix.headingDeg) / 2,
  });
  const fixWeight = accuracyM ** 2 / (accuracyM ** 2 + fix.accuracyM ** 2);
  return {
    ...fix,
    lat: predicted.lat + fixWeight * (fix.lat - predicted.lat),
    lon: predicted.lon + fixWeight * (fix.lon - predicted.lon),
    accuracyM,
  };
}
