import type { Fix } from '@tratta/core';
import type { DeliveredFix } from '../replay/replay-fixes';
import { translatePosition } from './geodesy';
import type { Random } from './random';

const SPARSE_INTERVAL_S = 5;
const STANDSTILL_SPEED_MPS = 1;
const OUTLIER_BURST_PROBABILITY = 0.02;
const MAX_OUTLIER_BURST_LENGTH = 3;
const MIN_OUTLIER_DISTANCE_M = 50;
const MAX_OUTLIER_DISTANCE_M = 2000;
const MAX_BATCH_SIZE = 5;
const DUPLICATE_PROBABILITY = 0.1;
const REVERSED_BATCH_PROBABILITY = 0.3;

export type FixFault = (fixes: Fix[], random: Random) => DeliveredFix[];

export function downsampleFixes(fixes: Fix[]): Fix[] {
  return fixes.filter((_, index) => index % SPARSE_INTERVAL_S === 0);
}

export function removeVelocity(fixes: Fix[]): Fix[] {
  return fixes.map((fix) => ({ ...fix, speedMps: null, headingDeg: null }));
}

export function dropStandstillFixes(fixes: Fix[]): Fix[] {
  return fixes.filter(({ speedMps }) => speedMps === null || speedMps >= STANDSTILL_SPEED_MPS);
}

/** Displaces bursts of fixes by a log-uniform distance. Their reported accuracy stays good. */
export function injectOutliers(fixes: Fix[], random: Random): Fix[] {
  let burst = { endIndex: 0, headingDeg: 0, distanceM: 0 };
  return fixes.map((fix, index) => {
    if (index > burst.endIndex && random.sampleBoolean(OUTLIER_BURST_PROBABILITY)) {
      const distanceRatio = MAX_OUTLIER_DISTANCE_M / MIN_OUTLIER_DISTANCE_M;
      burst = {
        endIndex: index + random.sampleInteger(1, MAX_OUTLIER_BURST_LENGTH),
        headingDeg: random.sampleUniform(0, 360),
        distanceM: MIN_OUTLIER_DISTANCE_M * distanceRatio ** random.sampleUniform(0, 1),
      };
    }
    if (index >= burst.endIndex) return fix;
    return { ...fix, ...translatePosition(fix, burst.headingDeg, burst.distanceM) };
  });
}

/** Delivers fixes late in batches, some with duplicates and some in reverse order. */
export function batchFixes(fixes: Fix[], random: Random): DeliveredFix[] {
  const pendingFixes = [...fixes];
  const deliveredFixes: DeliveredFix[] = [];
  while (pendingFixes.length > 0) {
    const batch = pendingFixes
      .splice(0, random.sampleInteger(1, MAX_BATCH_SIZE))
      .flatMap((fix) => (random.sampleBoolean(DUPLICATE_PROBABILITY) ? [fix, fix] : [fix]));
    const deliveryTimeMs = batch.at(-1)!.timeMs;
    if (random.sampleBoolean(REVERSED_BATCH_PROBABILITY)) batch.reverse();
    deliveredFixes.push(...batch.map((fix) => ({ ...fix, deliveryTimeMs })));
  }
  return deliveredFixes;
}
