import { ENGINE_CONFIG } from '../config';
import { isValidPosition } from '../geometry/coordinates';
import type { Fix } from './fix';

const { maxAccuracyM, maxSpeedMps } = ENGINE_CONFIG.fix;

/** Returns `null` for an unusable fix. An out-of-range speed or heading becomes unknown. */
export function sanitizeFix(fix: Fix): Fix | null {
  const { lat, lon, timeMs } = fix;
  // Receivers report (0, 0) when they have no position.
  const hasPosition = isValidPosition(lat, lon) && (lat !== 0 || lon !== 0);
  const accuracyM = discardOutOfRange(fix.accuracyM, Infinity);
  if (!hasPosition || !Number.isFinite(timeMs) || (accuracyM ?? 0) > maxAccuracyM) return null;
  return {
    lat,
    lon,
    timeMs,
    accuracyM,
    speedMps: discardOutOfRange(fix.speedMps, maxSpeedMps),
    headingDeg: discardOutOfRange(fix.headingDeg, 360),
  };
}

function discardOutOfRange(value: number | null, max: number): number | null {
  return value !== null && value >= 0 && value <= max ? value : null;
}
