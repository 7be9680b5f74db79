import { ENGINE_CONFIG } from '../config';
import type { RunMeasurement } from './run-measurement';
import { convertKmhToMps, convertMpsToKmh } from './units';

const { minKmh, stepKmh, riseDelayS, endZoneM } = ENGINE_CONFIG.target;
/** Keeps numerical error from rounding a target of exactly 120 km/h down to 115. */
const ROUNDING_TOLERANCE_KMH = 0.01;

/** The rounded target and its hysteresis. */
export interface Target {
  speedKmh: number;
  /** The limit for which `speedKmh` was computed. */
  limitKmh: number;
  /** The lowest of the higher values that have held since `sinceS` into the run. */
  rise: { speedKmh: number; sinceS: number } | null;
}

/** Returns the shortest time in which `lengthM` can be driven with an average within `limitKmh`. */
export function calculateAllowedTimeS(lengthM: number, limitKmh: number): number {
  return lengthM / convertKmhToMps(limitKmh);
}

/** The target falls at once, and rises only after a higher value has held for `riseDelayS`. */
export function updateTarget(previous: Target | null, measurement: RunMeasurement): Target {
  const { limitKmh } = measurement.limit;
  const speedKmh = calculateRoundedTargetKmh(measurement);
  if (previous?.limitKmh !== limitKmh) return { speedKmh, limitKmh, rise: null };

  if (speedKmh <= previous.speedKmh) {
    const isKept =
      measurement.remainingM <= endZoneM && isSufficientTarget(previous.speedKmh, measurement);
    return { speedKmh: isKept ? previous.speedKmh : speedKmh, limitKmh, rise: null };
  }
  const rise = {
    speedKmh: Math.min(speedKmh, previous.rise?.speedKmh ?? speedKmh),
    sinceS: previous.rise?.sinceS ?? measurement.elapsedS,
  };
  return measurement.elapsedS - rise.sinceS >= riseDelayS
    ? { speedKmh: rise.speedKmh, limitKmh, rise: null }
    : { ...previous, rise };
}

export function getDisplayedTargetKmh({ speedKmh }: Target): number | null {
  return speedKmh >= minKmh ? speedKmh : null;
}

function calculateRoundedTargetKmh(measurement: RunMeasurement): number {
  const { section, limit, remainingM, elapsedS } = measurement;
  const remainingS = calculateAllowedTimeS(section.lengthM, limit.limitKmh) - elapsedS;
  if (remainingS <= 0) return limit.limitKmh;
  const exactKmh = convertMpsToKmh(remainingM / remainingS) + ROUNDING_TOLERANCE_KMH;
  return exactKmh >= limit.limitKmh ? limit.limitKmh : Math.floor(exactKmh / stepKmh) * stepKmh;
}

/** True when holding `speedKmh` to the end gives a displayed average within the limit. */
function isSufficientTarget(speedKmh: number, measurement: RunMeasurement): boolean {
  const { section, limit, remainingM, elapsedS } = measurement;
  const totalS = elapsedS + remainingM / convertKmhToMps(speedKmh);
  return Math.round(convertMpsToKmh(section.lengthM / totalS)) <= limit.limitKmh;
}
