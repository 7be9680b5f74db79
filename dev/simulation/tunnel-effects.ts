import { MS_PER_S, type Fix } from '@tratta/core';
import { applyOffset, type Offset } from './geodesy';
import type { Random } from './random';

/** How long a phone keeps reporting inside a tunnel, and the accuracy of its last fix. */
const PIXEL_6A_FADE = { durationS: 30, finalAccuracyM: 43 };
const PIXEL_9_FADE = { durationS: 8, finalAccuracyM: 250 };
const FADE_SPEED_DRIFT_SD_MPS2 = 0.05;
const RECOVERY_DURATION_S = 5;
const RECOVERY_INITIAL_ACCURACY_M = 15;
const MAX_FIRST_SPEED_ERROR_MPS = 6;
/** Accuracy is the radius of the 68% circle, which is 1.51 standard deviations per axis. */
const SD_PER_ACCURACY = 1 / 1.51;

/** The random errors of one tunnel entry or exit. */
interface Transition {
  timeMs: number;
  isInTunnel: boolean;
  fade: typeof PIXEL_6A_FADE;
  /** Position error per metre of reported accuracy. */
  unitError: Offset;
  speedDriftMps2: number;
  firstSpeedErrorMps: number;
}

function sampleTransition(random: Random, timeMs: number, isInTunnel: boolean): Transition {
  return {
    timeMs,
    isInTunnel,
    fade: random.sampleBoolean(0.5) ? PIXEL_6A_FADE : PIXEL_9_FADE,
    unitError: {
      eastM: random.sampleNormal(SD_PER_ACCURACY),
      northM: random.sampleNormal(SD_PER_ACCURACY),
    },
    speedDriftMps2: random.sampleNormal(FADE_SPEED_DRIFT_SD_MPS2),
    firstSpeedErrorMps: random.sampleUniform(-1, 1) * MAX_FIRST_SPEED_ERROR_MPS,
  };
}

function degradeFix(fix: Fix, unitError: Offset, accuracyM: number, speedErrorMps: number): Fix {
  const error = { eastM: unitError.eastM * accuracyM, northM: unitError.northM * accuracyM };
  return {
    ...fix,
    ...applyOffset(fix, error),
    accuracyM: Math.max(accuracyM, fix.accuracyM ?? 0),
    speedMps: Math.max(0, (fix.speedMps ?? 0) + speedErrorMps),
  };
}

function applyFade(fix: Fix, entry: Transition, elapsedS: number): Fix | null {
  if (elapsedS > entry.fade.durationS) return null;
  const accuracyM = entry.fade.finalAccuracyM * (elapsedS / entry.fade.durationS) ** 2;
  return degradeFix(fix, entry.unitError, accuracyM, entry.speedDriftMps2 * elapsedS);
}

function applyRecovery(fix: Fix, exit: Transition, elapsedS: number): Fix {
  if (elapsedS >= RECOVERY_DURATION_S) return fix;
  const accuracyM = RECOVERY_INITIAL_ACCURACY_M / 2 ** elapsedS;
  return degradeFix(fix, exit.unitError, accuracyM, elapsedS === 0 ? exit.firstSpeedErrorMps : 0);
}

/** Returns a stateful function that degrades fixes at tunnel portals and drops those in between. */
export function createTunnelEffects(random: Random): (fix: Fix, isInTunnel: boolean) => Fix | null {
  let transition = sampleTransition(random, -Infinity, false);
  return (fix, isInTunnel) => {
    if (isInTunnel !== transition.isInTunnel) {
      transition = sampleTransition(random, fix.timeMs, isInTunnel);
    }
    const elapsedS = (fix.timeMs - transition.timeMs) / MS_PER_S;
    return isInTunnel
      ? applyFade(fix, transition, elapsedS)
      : applyRecovery(fix, transition, elapsedS);
  };
}
