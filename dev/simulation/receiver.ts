import type { Fix } from '@tratta/core';
import { applyOffset, normalizeHeadingDeg, type Pose } from './geodesy';
import { createRandom, type Random, type Seed } from './random';
import { RECEIVER_SETTINGS, type ReceiverSettings } from './receiver-settings';
import { createTunnelEffects } from './tunnel-effects';

const MIN_CORRELATION_TIME_MS = 30_000;
const MAX_CORRELATION_TIME_MS = 170_000;
const COARSE_ACCURACY_M = 50;
const MIN_SPEED_FOR_HEADING_MPS = 1;

/** The ground truth at one instant. */
interface VehicleState extends Pose {
  timeMs: number;
  speedMps: number;
  isInTunnel?: boolean;
}

export interface Receiver {
  /** Returns `null` when the signal is lost. `state.timeMs` must not decrease between calls. */
  readFix: (state: VehicleState) => Fix | null;
}

/** Returns the position error of one axis: a first-order Gauss-Markov process plus white noise. */
function createAxisError(
  random: Random,
  settings: ReceiverSettings,
  correlationTimeMs: number,
): (timeMs: number) => number {
  let previousTimeMs = -Infinity;
  let correlatedErrorM = 0;
  return (timeMs) => {
    const correlation = Math.exp(-(timeMs - previousTimeMs) / correlationTimeMs);
    const innovationSdM = settings.correlatedPositionSdM * Math.sqrt(1 - correlation ** 2);
    correlatedErrorM = correlation * correlatedErrorM + random.sampleNormal(innovationSdM);
    previousTimeMs = timeMs;
    return correlatedErrorM + random.sampleNormal(settings.uncorrelatedPositionSdM);
  };
}

/** Creates a model of a phone's GPS receiver. Equal arguments and states give equal fixes. */
export function createReceiver(
  seed: Seed,
  settings: ReceiverSettings = RECEIVER_SETTINGS.calibrated,
): Receiver {
  const random = createRandom(seed);
  const correlationTimeMs = random.sampleUniform(MIN_CORRELATION_TIME_MS, MAX_CORRELATION_TIME_MS);
  const sampleEastErrorM = createAxisError(random, settings, correlationTimeMs);
  const sampleNorthErrorM = createAxisError(random, settings, correlationTimeMs);
  const applyTunnelEffects = createTunnelEffects(random);

  /** The heading error is the angle of the lateral velocity error. */
  function sampleHeadingDeg({ headingDeg, speedMps }: VehicleState): number | null {
    if (speedMps < MIN_SPEED_FOR_HEADING_MPS) return null;
    const errorRad = Math.atan2(random.sampleNormal(settings.speedSdMps), speedMps);
    return normalizeHeadingDeg(headingDeg + (errorRad * 180) / Math.PI);
  }

  function readFix(state: VehicleState): Fix | null {
    const { timeMs, isInTunnel = false } = state;
    const error = { eastM: sampleEastErrorM(timeMs), northM: sampleNorthErrorM(timeMs) };
    const { lat, lon } = applyOffset(state, error);
    const isCoarse = random.sampleBoolean(settings.coarseAccuracyProbability);
    const fix = {
      lat,
      lon,
      speedMps: Math.abs(state.speedMps + random.sampleNormal(settings.speedSdMps)),
      headingDeg: sampleHeadingDeg(state),
      accuracyM: isCoarse ? COARSE_ACCURACY_M : settings.reportedAccuracyM,
      timeMs,
    };
    return applyTunnelEffects(fix, isInTunnel);
  }

  return { readFix };
}
