import { convertKmhToMps } from '@tratta/core';

const MAX_ACCELERATION_MPS2 = 1.5;
const MAX_DECELERATION_MPS2 = 2.5;
const SLOWDOWN_PERIOD_S = 45;

/** A speed that oscillates between `minKmh` and `maxKmh`. */
interface SpeedRange {
  minKmh: number;
  maxKmh: number;
}

/** The vehicle brakes so as to reach `minKmh` at about `startM`. */
export interface Slowdown extends SpeedRange {
  startM: number;
  durationS: number;
}

export interface SpeedPlan {
  cruise: SpeedRange & { periodS: number; phaseS: number };
  slowdown?: Slowdown;
}

/** Samples are 1 s apart, so an index is the elapsed seconds. Acceleration is constant in between. */
export interface MotionSample {
  distanceM: number;
  speedMps: number;
}

function calculateOscillationMps({ minKmh, maxKmh }: SpeedRange, cycleCount: number): number {
  const fraction = (1 - Math.cos(2 * Math.PI * cycleCount)) / 2;
  return convertKmhToMps(minKmh + (maxKmh - minKmh) * fraction);
}

function isBrakingDue(slowdown: Slowdown, { distanceM, speedMps }: MotionSample): boolean {
  const brakingDistanceM =
    (speedMps ** 2 - convertKmhToMps(slowdown.minKmh) ** 2) / (2 * MAX_DECELERATION_MPS2);
  return distanceM + brakingDistanceM >= slowdown.startM;
}

function advanceSample(sample: MotionSample, desiredSpeedMps: number): MotionSample {
  const speedMps = Math.min(
    Math.max(desiredSpeedMps, sample.speedMps - MAX_DECELERATION_MPS2),
    sample.speedMps + MAX_ACCELERATION_MPS2,
  );
  return { distanceM: sample.distanceM + (sample.speedMps + speedMps) / 2, speedMps };
}

export function simulateMotion(lengthM: number, { cruise, slowdown }: SpeedPlan): MotionSample[] {
  const calculateCruiseMps = (elapsedS: number): number =>
    calculateOscillationMps(cruise, (elapsedS + cruise.phaseS) / cruise.periodS);

  const samples: MotionSample[] = [];
  let sample = { distanceM: 0, speedMps: calculateCruiseMps(0) };
  let slowdownEndS: number | undefined;
  while (sample.distanceM <= lengthM) {
    samples.push(sample);
    const elapsedS = samples.length;
    if (slowdown && isBrakingDue(slowdown, sample)) slowdownEndS ??= elapsedS + slowdown.durationS;
    const desiredSpeedMps =
      slowdown && slowdownEndS !== undefined && elapsedS < slowdownEndS
        ? calculateOscillationMps(slowdown, elapsedS / SLOWDOWN_PERIOD_S)
        : calculateCruiseMps(elapsedS);
    sample = advanceSample(sample, desiredSpeedMps);
  }
  return samples;
}

/** Returns the exact elapsed time at `distanceM`, which must lie after the first sample. */
export function calculateCrossingTimeS(samples: MotionSample[], distanceM: number): number {
  const afterIndex = samples.findIndex((sample) => sample.distanceM >= distanceM);
  const before = samples[afterIndex - 1];
  const after = samples[afterIndex];
  if (!before || !after) throw new RangeError(`distanceM ${distanceM} is outside the drive`);

  const remainingM = distanceM - before.distanceM;
  const accelerationMps2 = after.speedMps - before.speedMps;
  const crossingSpeedMps = Math.sqrt(before.speedMps ** 2 + 2 * accelerationMps2 * remainingM);
  return afterIndex - 1 + remainingM / ((before.speedMps + crossingSpeedMps) / 2);
}
