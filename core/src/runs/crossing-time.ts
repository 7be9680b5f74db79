import { ENGINE_CONFIG } from '../config';
import { calculateDurationS, MS_PER_S } from '../figures/units';
import type { Fix } from '../fixes/fix';
import { isGap } from '../fixes/gps-gap';
import { getTravelSpeedMps } from '../fixes/motion';

const { firstSpeedErrorMps, maxFirstSpeedErrorMps, speedDriftMps2 } = ENGINE_CONFIG.motion;

/** A cubic Hermite curve is monotonic while its end slopes are at most 3 times its mean slope. */
const MAX_SLOPE_RATIO = 3;
const BISECTION_STEP_COUNT = 24;

/**
 * Returns when the vehicle was `distanceM` along the `lengthM` of road between two fixes. Distance
 * over time is the cubic that matches both positions and both speeds.
 */
export function interpolateCrossingTimeMs(
  from: Fix,
  to: Fix,
  distanceM: number,
  lengthM: number,
): number {
  if (distanceM <= 0) {
    const speedMps = getTravelSpeedMps(to);
    return Math.round(from.timeMs + (speedMps > 0 ? (distanceM / speedMps) * MS_PER_S : 0));
  }
  if (distanceM >= lengthM) return to.timeMs;

  const durationS = calculateDurationS(from.timeMs, to.timeMs);
  const startSpeedMps = from.speedMps ?? lengthM / durationS;
  const endSpeedMps = estimateEndSpeedMps(from, to, 2 * (lengthM / durationS) - startSpeedMps);
  const maxMovingS = (MAX_SLOPE_RATIO * lengthM) / Math.max(startSpeedMps, endSpeedMps);
  const movingS = Math.min(durationS, maxMovingS);
  const distanceFraction = distanceM / lengthM;
  const timeFraction = invertHermiteCurve(
    distanceFraction,
    (startSpeedMps * movingS) / lengthM,
    (endSpeedMps * movingS) / lengthM,
  );

  // Time that the two speeds cannot explain was a stop, nearer to the slower fix.
  const isAfterStop = distanceFraction * (startSpeedMps + endSpeedMps) > startSpeedMps;
  const stoppedS = isAfterStop ? durationS - movingS : 0;
  return Math.round(from.timeMs + (timeFraction * movingS + stoppedS) * MS_PER_S);
}

/**
 * The first speed after a gap can be several m/s off. It is averaged with `impliedSpeedMps`, the end
 * speed under constant acceleration, whose own error grows with the duration of the gap.
 */
function estimateEndSpeedMps(from: Fix, to: Fix, impliedSpeedMps: number): number {
  if (to.speedMps === null) return Math.max(impliedSpeedMps, 0);
  const differenceMps = impliedSpeedMps - to.speedMps;
  const isCorrectable = Math.abs(differenceMps) <= Math.min(maxFirstSpeedErrorMps, to.speedMps);
  if (!isCorrectable || !isGap(from.timeMs, to.timeMs)) return to.speedMps;

  const impliedErrorMps = speedDriftMps2 * calculateDurationS(from.timeMs, to.timeMs);
  const weight = firstSpeedErrorMps ** 2 / (firstSpeedErrorMps ** 2 + impliedErrorMps ** 2);
  return to.speedMps + weight * differenceMps;
}

/** Solves h(x) = `value` for the monotonic cubic h with h(0) = 0, h(1) = 1 and the given slopes. */
function invertHermiteCurve(value: number, startSlope: number, endSlope: number): number {
  let low = 0;
  let high = 1;
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const x = (low + high) / 2;
    const y = x * x * (3 - 2 * x) + x * (1 - x) * (startSlope * (1 - x) - endSlope * x);
    if (y < value) low = x;
    else high = x;
  }
  return (low + high) / 2;
}
