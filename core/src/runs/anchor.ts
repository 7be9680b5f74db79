import { ENGINE_CONFIG } from '../config';
import { calculateDurationS } from '../figures/units';
import type { Fix } from '../fixes/fix';
import { isGap } from '../fixes/gps-gap';
import { getTravelSpeedMps } from '../fixes/motion';
import { clampValue } from '../geometry/clamp';
import type { PathPoint } from '../geometry/projection';
import type { RunAnchor } from './run.types';

const { smoothingDistanceM, maxSmoothingErrorM } = ENGINE_CONFIG.run;

export function createAnchor(fix: Fix, { segmentIndex, offsetM }: PathPoint): RunAnchor {
  return { fix, segmentIndex, offsetM, smoothedOffsetM: offsetM };
}

/**
 * Moves the anchor to `fix` through a complementary filter. After 10 s, 3 m of position noise is
 * 1 km/h of average, whereas the integrated speed is exact to a fraction of a metre.
 */
export function advanceAnchor(anchor: RunAnchor, fix: Fix, point: PathPoint): RunAnchor {
  if (isGap(anchor.fix.timeMs, fix.timeMs)) return createAnchor(fix, point);

  const { segmentIndex, offsetM } = point;
  const meanSpeedMps = (getTravelSpeedMps(anchor.fix) + getTravelSpeedMps(fix)) / 2;
  const travelledM = meanSpeedMps * calculateDurationS(anchor.fix.timeMs, fix.timeMs);
  const decay = Math.exp(-travelledM / smoothingDistanceM);
  const residualM = (anchor.smoothedOffsetM + travelledM - offsetM) * decay;
  const smoothedOffsetM = offsetM + clampValue(residualM, -maxSmoothingErrorM, maxSmoothingErrorM);
  return { fix, segmentIndex, offsetM, smoothedOffsetM };
}
